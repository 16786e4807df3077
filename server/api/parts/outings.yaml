paths:
  /outings:
    get:
      operationId: listOutings
      summary: >-
        Outings in which the caller is an accepted participant. Upcoming ones are planned and not past
        their last day, soonest first. All others are past, latest first.
      parameters:
        - { name: scope, in: query, description: Defaults to upcoming., schema: { $ref: '#/components/schemas/OutingScope' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { description: A page of outings., content: { application/json: { schema: { $ref: '#/components/schemas/OutingPage' } } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createOuting
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/OutingCreate' } } } }
      responses:
        '201': { description: The stored outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}:
    get:
      operationId: getOuting
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateOuting
      summary: Organizer only, while the outing is planned.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/OutingPatch' } } } }
      responses:
        '200': { description: The outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/cancel:
    post:
      operationId: cancelOuting
      summary: Organizer only. Final, and safe to repeat.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/complete:
    post:
      operationId: completeOuting
      summary: Organizer only, after startAt. Final, and safe to repeat.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ActivityType: { type: string, enum: [alpinism, rock, ice, ski-touring, hiking] }
    OutingScope: { type: string, enum: [upcoming, past] }
    OutingStatus: { type: string, enum: [planned, completed, cancelled] }
    OutingVisibility: { type: string, enum: [private, open] }
    ParticipationStatus: { type: string, enum: [requested, accepted, declined, left] }
    Outing:
      type: object
      description: organizer is absent once that account is deleted. participationStatus is the caller's own, and absent if they never asked to join.
      required: [id, summitId, summit, startAt, endsOn, activityType, meetingPoint, maxParticipants, participantCount, visibility, status, notes]
      properties:
        id: { type: string, format: uuid }
        summitId: { type: string, format: uuid }
        summit: { $ref: '#/components/schemas/Summit' }
        organizer: { $ref: '#/components/schemas/PublicUser' }
        startAt: { type: string, format: date-time }
        endsOn: { type: string, format: date, nullable: true, description: The last day in the summit's time zone. Null means the day of startAt. }
        activityType: { $ref: '#/components/schemas/ActivityType' }
        meetingPoint: { type: string, description: Empty unless the caller is an accepted participant. }
        maxParticipants: { type: integer }
        participantCount: { type: integer, description: 'Accepted participants, including the organizer.' }
        participationStatus: { $ref: '#/components/schemas/ParticipationStatus' }
        visibility: { $ref: '#/components/schemas/OutingVisibility' }
        status: { $ref: '#/components/schemas/OutingStatus' }
        notes: { type: string, description: Empty unless the caller is an accepted participant. }
    OutingCreate:
      type: object
      description: activityType defaults to hiking or alpinism, from the summit's routeType. endsOn is at most 120 days after startAt.
      additionalProperties: false
      required: [id, summitId, startAt, meetingPoint, maxParticipants, visibility]
      properties:
        id: { type: string, format: uuid }
        summitId: { type: string, format: uuid }
        startAt: { type: string, format: date-time }
        endsOn: { type: string, format: date, nullable: true }
        activityType: { $ref: '#/components/schemas/ActivityType' }
        meetingPoint: { type: string, maxLength: 200 }
        maxParticipants: { type: integer, minimum: 1, maximum: 20 }
        visibility: { $ref: '#/components/schemas/OutingVisibility' }
        notes: { type: string, maxLength: 2000 }
    OutingPatch:
      type: object
      additionalProperties: false
      properties:
        summitId: { type: string, format: uuid }
        startAt: { type: string, format: date-time }
        endsOn: { type: string, format: date, nullable: true }
        activityType: { $ref: '#/components/schemas/ActivityType' }
        meetingPoint: { type: string, maxLength: 200 }
        maxParticipants: { type: integer, minimum: 1, maximum: 20 }
        visibility: { $ref: '#/components/schemas/OutingVisibility' }
        notes: { type: string, maxLength: 2000 }
    OutingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Outing' } }
        nextCursor: { type: string, nullable: true }
