paths:
  /assistant:
    post:
      operationId: askAssistant
      summary: Streams the answer to a question. After 30 questions in a UTC day it answers 429 with Retry-After, except to an emergency.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssistantQuestion' } } }
      responses:
        '200':
          description: 'Server-sent events with JSON data: one start (AssistantStartEvent), any number of delta (AssistantDeltaEvent), one end (AssistantEndEvent).'
          content: { text/event-stream: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /assistant/quota:
    get:
      operationId: getAssistantQuota
      responses:
        '200': { description: The caller's quota., content: { application/json: { schema: { $ref: '#/components/schemas/AssistantQuota' } } } }
        default: { $ref: '#/components/responses/Error' }
  /assistant/turns:
    get:
      operationId: listAssistantTurns
      summary: The caller's conversation, newest first.
      parameters: [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200': { description: A page of turns., content: { application/json: { schema: { $ref: '#/components/schemas/AssistantTurnPage' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAssistantTurns
      summary: Deletes the caller's conversation. The quota is unchanged.
      responses:
        '204': { description: The conversation is empty. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AssistantAnswerKind:
      type: string
      enum: [answer, emergency, refuse_off_topic, refuse_dangerous, no_match]
    AssistantQuestion:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        id: { type: string, format: uuid, description: Repeating an id streams the stored answer and does not count. }
        text: { type: string, minLength: 1, maxLength: 1000 }
        summitId: { type: string, format: uuid }
    AssistantQuota:
      type: object
      required: [limit, remainingCount, resetsAt]
      properties:
        limit: { type: integer }
        remainingCount: { type: integer }
        resetsAt: { type: string, format: date-time }
    AssistantStartEvent:
      type: object
      required: [kind, quota]
      properties:
        kind: { $ref: '#/components/schemas/AssistantAnswerKind' }
        quota: { $ref: '#/components/schemas/AssistantQuota' }
    AssistantDeltaEvent:
      type: object
      required: [text]
      properties:
        text: { type: string }
    AssistantEndEvent:
      type: object
      required: [question, answer]
      properties:
        question: { $ref: '#/components/schemas/AssistantTurn' }
        answer: { $ref: '#/components/schemas/AssistantTurn' }
    AssistantTurn:
      type: object
      required: [id, userId, role, text, followUps, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        role: { type: string, enum: [user, assistant] }
        text: { type: string, description: "An answer is Markdown, limited to paragraphs, '# ' headings and '- ' list items." }
        kind: { $ref: '#/components/schemas/AssistantAnswerKind' }
        followUps: { type: array, items: { type: string } }
        createdAt: { type: string, format: date-time }
    AssistantTurnPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AssistantTurn' } }
        nextCursor: { type: string, nullable: true }
