paths:
  /reports:
    post:
      operationId: createReport
      summary: A repeat by the same reporter changes nothing. Three reporters hide a post pending review.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ReportCreate' } } } }
      responses:
        '204': { description: The report is stored. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/reports:
    get:
      operationId: listReportCases
      summary: Open reports grouped by target, oldest first. Moderators only.
      parameters: [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200': { description: A page of cases., content: { application/json: { schema: { $ref: '#/components/schemas/ReportCasePage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/reports/{id}/resolution:
    post:
      operationId: resolveReportCase
      summary: A case that is no longer open answers 409. Moderators only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ReportResolution' } } } }
      responses:
        '204': { description: The case is closed. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/suspensions:
    get:
      operationId: listSuspensions
      summary: Latest first. Moderators only.
      parameters: [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200': { description: A page of suspensions., content: { application/json: { schema: { $ref: '#/components/schemas/SuspensionPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/suspensions/{id}:
    delete:
      operationId: liftSuspension
      summary: Takes the id of the suspended user. Moderators only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The user can sign in again. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ReportTargetType: { type: string, enum: [post, comment, user] }
    ReportAction:
      type: string
      description: dismiss restores a post that reports hid. remove deletes a post or comment. suspend does too, and suspends the user.
      enum: [dismiss, remove, suspend]
    ReportCreate:
      type: object
      additionalProperties: false
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { type: string, minLength: 1, maxLength: 500, pattern: '[^\s\p{Z}]' }
    ReportResolution:
      type: object
      additionalProperties: false
      required: [action]
      properties:
        action: { $ref: '#/components/schemas/ReportAction' }
    ReportCase:
      type: object
      required: [id, targetType, targetId, user, text, photoUrls, hidden, reportCount, reasons, createdAt]
      properties:
        id: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/PublicUser' }
        text: { type: string, description: The post's caption or the comment's body. }
        photoUrls: { type: array, items: { type: string } }
        hidden: { type: boolean, description: Whether reports hide the post. }
        reportCount: { type: integer }
        reasons: { type: array, description: The 10 most frequent reasons., items: { $ref: '#/components/schemas/ReportReason' } }
        createdAt: { type: string, format: date-time }
    ReportReason:
      type: object
      required: [reason, count]
      properties:
        reason: { type: string }
        count: { type: integer }
    ReportCasePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportCase' } }
        nextCursor: { type: string, nullable: true }
    Suspension:
      type: object
      required: [user, suspendedAt]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
        suspendedAt: { type: string, format: date-time }
    SuspensionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Suspension' } }
        nextCursor: { type: string, nullable: true }
