paths:
  /me/password:
    put:
      operationId: changePassword
      summary: Signs out the caller's other sessions. A wrong currentPassword answers 422.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChange' } } } }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: '#/components/responses/Error' }
  /me/photo:
    put:
      operationId: setProfilePhoto
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ProfilePhotoChange' } } } }
      responses:
        '200': { description: The caller., content: { application/json: { schema: { $ref: '#/components/schemas/User' } } } }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}:
    get:
      operationId: getClimberProfile
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The profile., content: { application/json: { schema: { $ref: '#/components/schemas/ClimberProfile' } } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PasswordChange:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 200 }
        newPassword: { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes of UTF-8. }
    ProfilePhotoChange:
      type: object
      additionalProperties: false
      required: [mediaId]
      properties:
        mediaId: { type: string, format: uuid, nullable: true, description: An upload with the purpose profile. Null removes the photo. }
    ClimberProfile:
      type: object
      description: The figures and climbs cover the completed outings that the caller may see.
      required: [user, isGuide, completedOutingCount, summitCount, highestAltitudeM, recentClimbs]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
        isGuide: { type: boolean }
        completedOutingCount: { type: integer }
        summitCount: { type: integer }
        highestAltitudeM: { type: integer, nullable: true }
        recentClimbs: { type: array, description: 'The latest 5, newest first.', items: { $ref: '#/components/schemas/Climb' } }
    Climb:
      type: object
      required: [outingId, startAt, summit]
      properties:
        outingId: { type: string, format: uuid }
        startAt: { type: string, format: date-time }
        summit: { $ref: '#/components/schemas/Summit' }
