paths:
  /threads:
    get:
      operationId: listThreads
      summary: The caller's threads that have a message, most recently active first.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { description: A page of threads., content: { application/json: { schema: { $ref: '#/components/schemas/ThreadPage' } } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: openDirectThread
      summary: Returns the one thread of the caller and userId, and creates it if there is none.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/DirectThreadRequest' } } } }
      responses:
        '200': { description: The thread., content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } } }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}:
    get:
      operationId: getThread
      summary: An outing's thread has the outing's id, and its accepted participants as members.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The thread., content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } } }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/messages:
    get:
      operationId: listMessages
      summary: The history, newest first. Messages are sent over the WebSocket at /socket.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { description: A page of messages., content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ThreadKind: { type: string, enum: [direct, outing] }
    Thread:
      type: object
      description: Deleted and suspended accounts are absent from members, and so are their messages.
      required: [id, kind, members, lastSequence, unreadCount, canSend]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ThreadKind' }
        outing: { $ref: '#/components/schemas/ThreadOuting' }
        members: { type: array, description: Includes the caller., items: { $ref: '#/components/schemas/ThreadMember' } }
        lastSequence: { type: integer }
        lastMessage: { $ref: '#/components/schemas/Message' }
        unreadCount: { type: integer, description: Counted up to 100. }
        canSend: { type: boolean, description: False in a direct thread whose other member is blocked or gone. }
    ThreadOuting:
      type: object
      required: [id, startAt, summit]
      properties:
        id: { type: string, format: uuid }
        startAt: { type: string, format: date-time }
        summit: { $ref: '#/components/schemas/Summit' }
    ThreadMember:
      type: object
      required: [user, readSequence]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
        readSequence: { type: integer, description: 'The last message that this member has read, or 0.' }
    ThreadPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        olderUnreadCount: { type: integer, description: 'The unread messages of the threads after this page, up to 100. Absent on the last page.' }
        nextCursor: { type: string, nullable: true }
    DirectThreadRequest:
      type: object
      additionalProperties: false
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    Message:
      type: object
      description: Also the data of the server's message and message_ack events.
      required: [id, threadId, sequence, author, body, sentAt]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        sequence: { type: integer, description: Counts from 1 in each thread. }
        author: { $ref: '#/components/schemas/PublicUser' }
        body: { type: string }
        media: { $ref: '#/components/schemas/Media' }
        sentAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
    MessageCreate:
      type: object
      description: The data of the app's message frame. It needs a body, a mediaUrl or both.
      required: [id, threadId, body]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        body: { type: string, maxLength: 4000 }
        mediaUrl: { type: string, description: The url of the author's own upload for chat. }
    ThreadReference:
      type: object
      description: The data of the app's join_thread and typing frames, and of the thread_changed event.
      required: [threadId]
      properties:
        threadId: { type: string, format: uuid }
    ThreadRead:
      type: object
      description: The data of the app's read frame.
      required: [threadId, sequence]
      properties:
        threadId: { type: string, format: uuid }
        sequence: { type: integer }
    ReadEvent:
      type: object
      description: The data of the server's read event.
      required: [threadId, userId, sequence]
      properties:
        threadId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        sequence: { type: integer }
    TypingEvent:
      type: object
      description: The data of the server's typing event.
      required: [threadId, userId]
      properties:
        threadId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
