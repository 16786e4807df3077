paths:
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a code that replaces any earlier one. An unknown address gets the same answer.
      security: []
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequest' } } } }
      responses:
        '204': { description: The request is queued. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Sets the password and revokes all sessions. A code lasts 30 minutes, 5 attempts and one use.
      security: []
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetConfirmation' } } } }
      responses:
        '200': { description: A new session., content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
    PasswordResetConfirmation:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        code: { type: string, minLength: 1, maxLength: 20, description: Eight digits. }
        password: { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes of UTF-8. }
