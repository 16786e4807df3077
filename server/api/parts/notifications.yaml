paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: The caller's activity of the last 180 days, newest first.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { description: A page of notifications., content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NotificationsRead' } } } }
      responses:
        '204': { description: They are read. }
        default: { $ref: '#/components/responses/Error' }
  /me/mail-settings:
    get:
      operationId: getMailSettings
      responses:
        '200': { description: The caller's settings., content: { application/json: { schema: { $ref: '#/components/schemas/MailSettings' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/mail-settings/{category}:
    put:
      operationId: setMailSetting
      parameters: [{ name: category, in: path, required: true, schema: { $ref: '#/components/schemas/NotificationCategory' } }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/MailSetting' } } } }
      responses:
        '200': { description: The caller's settings., content: { application/json: { schema: { $ref: '#/components/schemas/MailSettings' } } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    NotificationCategory:
      type: string
      description: The mail of every category but account can be switched off.
      enum: [join_requests, request_answers, outing_changes, team_gear, bookings, comments, account]
    NotificationSubjectType: { type: string, enum: [outing, team_gear, booking, post, guide_application] }
    Notification:
      type: object
      description: Also the data of the socket's notification event. actor is absent if there is none or that account is gone.
      required: [id, kind, category, text, detail, subjectType, subjectId, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, example: outing_cancelled }
        category: { $ref: '#/components/schemas/NotificationCategory' }
        actor: { $ref: '#/components/schemas/PublicUser' }
        text: { type: string }
        detail: { type: string, description: 'A second line, or empty.' }
        subjectType: { $ref: '#/components/schemas/NotificationSubjectType' }
        subjectId: { type: string, format: uuid, description: The outing's id for team_gear. }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
        unreadCount: { type: integer, description: Across all pages. }
    NotificationsRead:
      type: object
      additionalProperties: false
      required: [throughId]
      properties:
        throughId: { type: string, format: uuid, description: This notification and all older ones. }
    MailSettings:
      type: object
      required: [disabledCategories]
      properties:
        disabledCategories: { type: array, items: { $ref: '#/components/schemas/NotificationCategory' } }
    MailSetting:
      type: object
      additionalProperties: false
      required: [isEnabled]
      properties:
        isEnabled: { type: boolean }
    SocketError:
      type: object
      description: The data of the socket's error event. status is the HTTP status of the same refusal.
      required: [status, code, message]
      properties:
        status: { type: integer }
        code: { type: string }
        message: { type: string }
