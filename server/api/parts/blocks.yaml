paths:
  /blocks:
    get:
      operationId: listBlockedUsers
      summary: The users whom the caller has blocked, by name, on one page.
      responses:
        '200': { description: The blocked users., content: { application/json: { schema: { $ref: '#/components/schemas/BlockedUserPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /blocks/{id}:
    put:
      operationId: blockUser
      summary: Hides the two users' posts and comments from each other, and stops direct messages and join requests between them. A user can block up to 1,000 others.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The user is blocked. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockUser
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The caller no longer blocks the user. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BlockedUserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PublicUser' } }
        nextCursor: { type: string, nullable: true }
