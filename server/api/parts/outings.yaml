paths:
  /outings:
    get:
      operationId: listOutings
      summary: >-
        Upcoming: the caller's planned outings through their last day, and those that they asked to join
        until the start, soonest first. Past: the caller's other outings, latest first. Open: other
        people's open outings that have not started, soonest first.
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
  /outings/{id}/participations:
    post:
      operationId: createParticipation
      summary: Asks to join. Safe to repeat. A full outing answers 409 with the code outing_full.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '201': { description: The caller's participation., content: { application/json: { schema: { $ref: '#/components/schemas/Participation' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/participations/{userId}:
    patch:
      operationId: updateParticipation
      summary: >-
        The organizer sets accepted on a request, or declined on a request or a participant. Anyone else
        sets left on their own. Safe to repeat.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ParticipationPatch' } } } }
      responses:
        '200': { description: The participation., content: { application/json: { schema: { $ref: '#/components/schemas/Participation' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/invitation:
    put:
      operationId: createInvitation
      summary: Organizer only. Gives the outing a random invitationCode, unless it has one.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeInvitation
      summary: Organizer only. Requests already made with the code remain.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }
  /invitations/redeem:
    post:
      operationId: redeemInvitation
      summary: Asks to join the outing that has this code. Unknown codes are rate limited.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/InvitationRedemption' } } } }
      responses:
        '200': { description: The outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }
  /summits/{id}/outings:
    get:
      operationId: listSummitOutings
      summary: The summit's next 20 open outings, and its latest 20 that are completed or shared by a post.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: Both lists., content: { application/json: { schema: { $ref: '#/components/schemas/SummitOutings' } } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ActivityType: { type: string, enum: [alpinism, rock, ice, ski-touring, hiking] }
    OutingScope: { type: string, enum: [upcoming, past, open] }
    OutingStatus: { type: string, enum: [planned, completed, cancelled] }
    OutingVisibility: { type: string, enum: [private, open] }
    ParticipationStatus: { type: string, enum: [requested, accepted, declined, left] }
    Outing:
      type: object
      description: organizer is absent once that account is deleted. participationStatus is the caller's own, and absent if they never asked to join.
      required: [id, summitId, summit, startAt, endsOn, activityType, meetingPoint, maxParticipants, participantCount, participants, joinRequests, visibility, status, notes]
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
        participants: { type: array, description: 'Accepted participants, organizer first, without deleted or suspended accounts.', items: { $ref: '#/components/schemas/PublicUser' } }
        joinRequests: { type: array, description: 'Oldest first. Empty unless the caller is the organizer and the outing is planned.', items: { $ref: '#/components/schemas/PublicUser' } }
        invitationCode: { type: string, description: 'Absent unless the caller is the organizer and has created one.' }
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
    RecentOuting:
      type: object
      description: >-
        A caller who may see the outing gets outingId, its organizer as climber, and participantCount.
        Anyone else gets only postId, the post's author as climber, and date.
      required: [date]
      properties:
        date: { type: string, format: date, description: The first day in the summit's time zone. }
        climber: { $ref: '#/components/schemas/PublicUser' }
        outingId: { type: string, format: uuid }
        participantCount: { type: integer }
        postId: { type: string, format: uuid }
    SummitOutings:
      type: object
      required: [open, recent]
      properties:
        open: { type: array, items: { $ref: '#/components/schemas/Outing' } }
        recent: { type: array, items: { $ref: '#/components/schemas/RecentOuting' } }
    Participation:
      type: object
      description: outing is absent once the caller may no longer see it.
      required: [outingId, userId, status]
      properties:
        outingId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ParticipationStatus' }
        outing: { $ref: '#/components/schemas/Outing' }
    ParticipationPatch:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/ParticipationStatus' }
    InvitationRedemption:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { type: string, maxLength: 40, description: 'Case, spaces and punctuation are ignored.' }
    OutingChange:
      type: object
      description: The data of the outing_changed event, which participants and requesters receive.
      required: [outingId, status]
      properties:
        outingId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/OutingStatus' }
