paths:
  /guides:
    get:
      operationId: listGuides
      summary: Verified guides, nearest to lat and lng first. Without them, nearest to the caller's home area, or else by name.
      parameters:
        - { name: lat, in: query, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
        - { name: lng, in: query, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
        - { name: specialty, in: query, schema: { $ref: '#/components/schemas/ActivityType' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { description: A page of guides., content: { application/json: { schema: { $ref: '#/components/schemas/GuidePage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /guides/{id}:
    get:
      operationId: getGuide
      summary: A verified guide, by user id. The distance is measured as in listGuides.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: lat, in: query, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
        - { name: lng, in: query, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
      responses:
        '200': { description: The guide., content: { application/json: { schema: { $ref: '#/components/schemas/Guide' } } } }
        default: { $ref: '#/components/responses/Error' }
  /guide-pins:
    get:
      operationId: listGuidePins
      summary: Up to 200 verified guides in a box, nearest to its center first. west exceeds east in a box across the antimeridian.
      parameters:
        - { name: south, in: query, required: true, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
        - { name: west, in: query, required: true, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
        - { name: north, in: query, required: true, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
        - { name: east, in: query, required: true, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
      responses:
        '200': { description: The pins., content: { application/json: { schema: { $ref: '#/components/schemas/GuidePinList' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/guide-application:
    get:
      operationId: getOwnGuideApplication
      responses:
        '200': { description: The caller's application., content: { application/json: { schema: { $ref: '#/components/schemas/OwnGuideApplication' } } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: submitGuideApplication
      summary: Applies for the first time or after a rejection. Safe to repeat.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GuideApplicationSubmission' } } } }
      responses:
        '200': { description: The application., content: { application/json: { schema: { $ref: '#/components/schemas/GuideApplication' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/guide-profile:
    put:
      operationId: updateGuideProfile
      summary: Verified guides only. Existing bookings keep their amount.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GuideProfile' } } } }
      responses:
        '200': { description: The application., content: { application/json: { schema: { $ref: '#/components/schemas/GuideApplication' } } } }
        default: { $ref: '#/components/responses/Error' }
  /guide-applications:
    get:
      operationId: listGuideApplications
      summary: Moderators only. Oldest first.
      parameters:
        - { name: status, in: query, required: true, schema: { $ref: '#/components/schemas/GuideStatus' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { description: A page of applications., content: { application/json: { schema: { $ref: '#/components/schemas/GuideApplicationPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /guide-applications/{id}:
    get:
      operationId: getGuideApplication
      summary: Moderators only. The id is the applicant's.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The application., content: { application/json: { schema: { $ref: '#/components/schemas/GuideApplication' } } } }
        default: { $ref: '#/components/responses/Error' }
  /guide-applications/{id}/review:
    post:
      operationId: reviewGuideApplication
      summary: Moderators only, never on their own application. Safe to repeat. Revoking cancels and refunds the guide's open bookings.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GuideReview' } } } }
      responses:
        '200': { description: The application., content: { application/json: { schema: { $ref: '#/components/schemas/GuideApplication' } } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    GuideStatus: { type: string, enum: [pending, verified, rejected] }
    GuideDecision: { type: string, enum: [verify, reject, revoke] }
    Currency: { type: string, enum: [CHF, EUR, GBP, NOK, SEK, PLN, CZK, USD, CAD, NZD, AUD, JPY, NPR, INR, PEN, CLP, ARS] }
    Language: { type: string, description: An ISO 639-1 code., enum: [en, de, fr, it, es, pt, nl, 'no', sv, pl, cs, sl, ru, ja, zh, ko, hi, ne] }
    GuideProfile:
      type: object
      additionalProperties: false
      required: [bio, specialties, languages, dayRateCents, currency, areaName, lat, lng, radiusKm]
      properties:
        bio: { type: string, minLength: 1, maxLength: 1000, pattern: '[^\s\p{Z}]' }
        specialties: { type: array, minItems: 1, maxItems: 5, uniqueItems: true, items: { $ref: '#/components/schemas/ActivityType' } }
        languages: { type: array, minItems: 1, maxItems: 8, uniqueItems: true, items: { $ref: '#/components/schemas/Language' } }
        dayRateCents: { type: integer, minimum: 1, maximum: 1000000000, description: 'In the minor unit of the currency. JPY and CLP have none.' }
        currency: { $ref: '#/components/schemas/Currency' }
        areaName: { type: string, minLength: 1, maxLength: 200, pattern: '[^\s\p{Z}]' }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        radiusKm: { type: integer, minimum: 1, maximum: 500 }
    Guide:
      type: object
      required: [user, profile]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
        profile: { $ref: '#/components/schemas/GuideProfile' }
        distanceKm: { type: number, format: double, description: Great-circle distance. Absent without a position or home area. }
    GuidePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Guide' } }
        nextCursor: { type: string, nullable: true }
    GuidePin:
      type: object
      required: [id, displayName, photoUrl, lat, lng]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        photoUrl: { type: string, nullable: true }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    GuidePinList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GuidePin' } }
    GuideApplication:
      type: object
      description: Only the applicant and moderators see this.
      required: [user, profile, status, rejectionReason, submittedAt]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
        profile: { $ref: '#/components/schemas/GuideProfile' }
        certificate: { $ref: '#/components/schemas/Media' }
        status: { $ref: '#/components/schemas/GuideStatus' }
        rejectionReason: { type: string, description: Empty unless the status is rejected. }
        submittedAt: { type: string, format: date-time }
    OwnGuideApplication:
      type: object
      description: application is absent if the caller has never applied.
      properties:
        application: { $ref: '#/components/schemas/GuideApplication' }
    GuideApplicationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GuideApplication' } }
        nextCursor: { type: string, nullable: true }
    GuideApplicationSubmission:
      type: object
      additionalProperties: false
      required: [profile, certificateId]
      properties:
        profile: { $ref: '#/components/schemas/GuideProfile' }
        certificateId: { type: string, format: uuid, description: The caller's upload with the purpose certificate. }
    GuideReview:
      type: object
      additionalProperties: false
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/GuideDecision' }
        reason: { type: string, maxLength: 500, description: Required to reject or revoke. The applicant sees it. }
