paths:
  /auth/signup:
    post:
      operationId: signUp
      security: []
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SignUpRequest' } } } }
      responses:
        '201': { description: The new session., content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: logIn
      summary: Wrong credentials answer 401 invalid_credentials, and repeated failures 429.
      security: []
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/LogInRequest' } } } }
      responses:
        '200': { description: The new session., content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logOut
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      responses:
        '200': { description: The caller., content: { application/json: { schema: { $ref: '#/components/schemas/User' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/UserPatch' } } } }
      responses:
        '200': { description: The caller., content: { application/json: { schema: { $ref: '#/components/schemas/User' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMe
      summary: Signs the caller out everywhere, hides their content, and schedules the purge. A wrong password answers 422.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/AccountDeletion' } } } }
      responses:
        '204': { description: The deletion is recorded. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Level: { type: string, enum: [beginner, intermediate, advanced, expert] }
    Role: { type: string, enum: [climber, guide, moderator] }
    SignUpRequest:
      type: object
      additionalProperties: false
      required: [email, password, displayName, level]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes of UTF-8. }
        displayName: { type: string, minLength: 1, maxLength: 60, pattern: '[^\s\p{Z}]' }
        level: { $ref: '#/components/schemas/Level' }
    LogInRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 1, maxLength: 200 }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      description: The caller's own account. Other people see a PublicUser.
      required: [id, email, displayName, level, role, photoUrl, homeLat, homeLng, homeName, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        level: { $ref: '#/components/schemas/Level' }
        role: { $ref: '#/components/schemas/Role' }
        photoUrl: { type: string, nullable: true }
        homeLat: { type: number, format: double, nullable: true }
        homeLng: { type: number, format: double, nullable: true }
        homeName: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
    UserPatch:
      type: object
      description: homeLat and homeLng are set or cleared together, and stored to 2 decimals.
      additionalProperties: false
      properties:
        displayName: { type: string, minLength: 1, maxLength: 60, pattern: '[^\s\p{Z}]' }
        level: { $ref: '#/components/schemas/Level' }
        homeLat: { type: number, format: double, nullable: true, minimum: -90, maximum: 90 }
        homeLng: { type: number, format: double, nullable: true, minimum: -180, maximum: 180 }
        homeName: { type: string, nullable: true, maxLength: 200 }
    PublicUser:
      type: object
      required: [id, displayName, level, photoUrl]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        level: { $ref: '#/components/schemas/Level' }
        photoUrl: { type: string, nullable: true }
    AccountDeletion:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        password: { type: string, minLength: 1, maxLength: 200 }
