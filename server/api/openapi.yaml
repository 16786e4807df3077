openapi: 3.0.3
info:
  title: Firnline API
  version: 1.1.0
  description: >-
    Instants are RFC 3339 and calendar dates are YYYY-MM-DD. Text limits count Unicode code points. The client generates
    the id of what it creates, so repeating a create returns the stored resource. A resource that the caller may not see
    answers 404.
# Limits that the server and the app share, and that no field's schema can state.
x-limits:
  maxInventoryItemCount: 5000
  maxGearEventCount: 200
  maxKitCount: 100
  maxKitEntryCount: 1000
  maxChecklistEntryCount: 1000
  maxRequiredGearCount: 100
  maxGuestEntryCount: 100
  maxOutingDurationDays: 120
  # A safety plan's alarmAt is at most this long after the outing's last day.
  maxAlarmDelayDays: 3
  maxPersonalSummitCount: 200
  maxPhotoBytes: 2097152
  maxCertificateBytes: 8388608
  # A booking's refundDeadline is this long before its day begins.
  refundNoticeHours: 48
  maxBookingYearsAhead: 2
security: [ { bearerAuth: [] } ]
paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 while PostgreSQL is reachable, with or without Redis.
      security: []
      responses:
        '200':
          {
            description: The server can serve.,
            content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
          }
        default: { $ref: '#/components/responses/Error' }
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
      requestBody:
        {
          required: true,
          content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetConfirmation' } } }
        }
      responses:
        '200': { description: A new session., content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/email:
    put:
      operationId: changeEmail
      summary: Replaces the address with an unverified one, and mails it a code. A wrong password answers 422.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/EmailChange' } } } }
      responses:
        '200': { description: The caller., content: { application/json: { schema: { $ref: '#/components/schemas/User' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/email-verification:
    post:
      operationId: requestEmailVerification
      summary: Mails a code that replaces the one from sign-up, unless the address is verified.
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Error' }
  /me/email-verification/confirm:
    post:
      operationId: confirmEmailVerification
      summary: Verifies the address. A code lasts 24 hours and 5 attempts. A repeat succeeds.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/EmailVerification' } } } }
      responses:
        '200': { description: The caller., content: { application/json: { schema: { $ref: '#/components/schemas/User' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: changePassword
      summary: Signs out the caller's other sessions. A wrong currentPassword answers 422. A repeat from the same session succeeds.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChange' } } } }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportMyData
      summary: Returns the caller's records by table. The shape of a row follows the database, and is not a stable interface.
      responses:
        '200':
          description: The records.
          content:
            application/json:
              schema: { type: object, additionalProperties: { type: array, items: { type: object }, x-go-type: json.RawMessage } }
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
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200':
          {
            description: The profile.,
            content: { application/json: { schema: { $ref: '#/components/schemas/ClimberProfile' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /summits:
    get:
      operationId: listSummits
      summary: With q, the best matches by name or alternate name, or the summits around pasted coordinates. Without q, the
        summits nearest to lat and lng, or else all summits by name.
      parameters:
        - { name: q, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/OriginLat' }
        - { $ref: '#/components/parameters/OriginLng' }
        - {
            name: isArchived,
            in: query,
            description: Lists archived summits instead. Moderators only.,
            schema: { type: boolean }
          }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          {
            description: A page of summits.,
            content: { application/json: { schema: { $ref: '#/components/schemas/SummitPage' } } }
          }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSummit
      summary: Adds a personal summit, or a moderator's to the catalog.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SummitCreate' } } } }
      responses:
        '201': { description: The stored summit., content: { application/json: { schema: { $ref: '#/components/schemas/Summit' } } } }
        default: { $ref: '#/components/responses/Error' }
  /summits/{id}:
    get:
      operationId: getSummit
      summary: A summit that the caller may see. The id of a merged summit answers with the summit that replaced it.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The summit., content: { application/json: { schema: { $ref: '#/components/schemas/Summit' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateSummit
      summary: For a moderator, or the owner of a personal summit. A new time zone keeps planned outings at their local time.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SummitPatch' } } } }
      responses:
        '200': { description: The summit., content: { application/json: { schema: { $ref: '#/components/schemas/Summit' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSummit
      summary: Deletes a summit, or archives it if an outing, post or booking refers to it. For a moderator, or the owner
        of a personal summit.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200':
          {
            description: What became of the summit.,
            content: { application/json: { schema: { $ref: '#/components/schemas/SummitRemoval' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /me/summits:
    get:
      operationId: listPersonalSummits
      summary: All of the caller's personal summits, by name.
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/SummitPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/summit-proposals:
    get:
      operationId: listSummitProposals
      summary: The personal summits proposed for the catalog, oldest first. Moderators only.
      parameters: [ { $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' } ]
      responses:
        '200': { description: A page., content: { application/json: { schema: { $ref: '#/components/schemas/SummitPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/summit-proposals/{id}/decision:
    put:
      operationId: decideSummitProposal
      summary: Adopts a proposed summit, merges it into one of the catalog, or declines it. Moderators only.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody:
        { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SummitProposalDecision' } } } }
      responses:
        '204': { description: Decided. }
        default: { $ref: '#/components/responses/Error' }
  /map/summits:
    get:
      operationId: listViewportSummits
      summary: The 200 highest summits in a viewport. West is greater than east across the antimeridian.
      parameters:
        - { name: west, in: query, required: true, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
        - { name: south, in: query, required: true, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
        - { name: east, in: query, required: true, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
        - { name: north, in: query, required: true, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
        - {
            name: difficulty,
            in: query,
            schema: { type: array, maxItems: 6, items: { $ref: '#/components/schemas/Difficulty' } }
          }
        - { name: isHikeOnly, in: query, description: Keeps the three route types that are hikes., schema: { type: boolean } }
        - { name: minAltitudeM, in: query, schema: { type: integer, minimum: 0, maximum: 9000 } }
        - { name: maxAltitudeM, in: query, schema: { type: integer, minimum: 0, maximum: 9000 } }
      responses:
        '200':
          {
            description: 'The summits, highest first.',
            content: { application/json: { schema: { $ref: '#/components/schemas/ViewportSummits' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /map/center:
    get:
      operationId: getCatalogCenter
      summary: The densest part of the summit catalog.
      responses:
        '200': { description: The center., content: { application/json: { schema: { $ref: '#/components/schemas/CatalogCenter' } } } }
        default: { $ref: '#/components/responses/Error' }
  /map/surroundings:
    get:
      operationId: getNearbyPlaceAndSummits
      summary: The place nearest to a position, and the 5 nearest summits within 2 km of it.
      parameters:
        - { name: lat, in: query, required: true, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
        - { name: lng, in: query, required: true, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
      responses:
        '200':
          {
            description: The nearest place and summits.,
            content: { application/json: { schema: { $ref: '#/components/schemas/NearbyPlaceAndSummits' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /geocode:
    get:
      operationId: searchPlaces
      summary: Up to 8 towns and villages, best match first. q may add a region or country, or be coordinates.
      parameters:
        - { name: q, in: query, required: true, allowEmptyValue: true, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/OriginLat' }
        - { $ref: '#/components/parameters/OriginLng' }
      responses:
        '200':
          {
            description: The matching places.,
            content: { application/json: { schema: { $ref: '#/components/schemas/PlacePage' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /sync:
    post:
      operationId: findChangedResources
      summary: Says which GET requests would now answer the caller with another ETag, or with an error, and answers several at once. It changes nothing.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ResourceCheck' } } } }
      responses:
        '200':
          description: The URLs to fetch again.
          content: { application/json: { schema: { $ref: '#/components/schemas/ResourceChanges' } } }
        default: { $ref: '#/components/responses/Error' }
  /gear:
    get:
      operationId: listGearItems
      summary: The caller's inventory in id order, 500 items a page by default.
      parameters: [ { $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' } ]
      responses:
        '200':
          {
            description: A page of items.,
            content: { application/json: { schema: { $ref: '#/components/schemas/GearItemPage' } } }
          }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createGearItem
      summary: An inventory holds up to 5,000 items. The id of a deleted item answers 404.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GearItemCreate' } } } }
      responses:
        '201': { description: The stored item., content: { application/json: { schema: { $ref: '#/components/schemas/GearItem' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateGearItems
      summary: Changes fields and adds events, for all items or none. A deleted item is skipped.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GearItemBatchUpdate' } } } }
      responses:
        '204': { description: The changes are stored. }
        default: { $ref: '#/components/responses/Error' }
  /gear/changes:
    get:
      operationId: listGearChanges
      summary: What changed in the caller's inventory since a version, up to 1,000 items at a time.
      parameters:
        - { name: since, in: query, description: The version of this session's last response., schema: { type: string, maxLength: 64 } }
      responses:
        '200': { description: The changes., content: { application/json: { schema: { $ref: '#/components/schemas/GearChanges' } } } }
        default: { $ref: '#/components/responses/Error' }
  /gear/batch:
    post:
      operationId: createGearItems
      summary: Creates all items or none. Stored and deleted items stay as they are.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GearItemBatchCreate' } } } }
      responses:
        '204': { description: The items are stored. }
        default: { $ref: '#/components/responses/Error' }
  /gear/batch-delete:
    post:
      operationId: deleteGearItems
      summary: Is deleteGearItem for all items or none. A deleted or unknown item is skipped.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GearItemIdList' } } } }
      responses:
        '204': { description: The items are deleted. }
        default: { $ref: '#/components/responses/Error' }
  /gear/batch-revert:
    post:
      operationId: revertGearItems
      summary: Takes back updateGearItems, except for the fields that were edited since. A deleted item is skipped.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GearItemBatchRevert' } } } }
      responses:
        '204': { description: The changes are stored. }
        default: { $ref: '#/components/responses/Error' }
  /gear/outings:
    get:
      operationId: listGearOutings
      summary: The caller's completed outings with the items packed for each, oldest first, 50 a page by default.
      parameters: [ { $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' } ]
      responses:
        '200':
          {
            description: A page of outings.,
            content: { application/json: { schema: { $ref: '#/components/schemas/GearOutingPage' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /gear/{id}:
    get:
      operationId: getGearItem
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The item., content: { application/json: { schema: { $ref: '#/components/schemas/GearItem' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateGearItem
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GearItemPatch' } } } }
      responses:
        '200': { description: The item., content: { application/json: { schema: { $ref: '#/components/schemas/GearItem' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteGearItem
      summary: Also removes the item from the checklists of planned outings.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '204': { description: The item is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /gear/{id}/events:
    post:
      operationId: addGearEvent
      summary: An item holds up to 200 events. A repeat changes nothing, and never revives a deleted event.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GearEvent' } } } }
      responses:
        '201':
          { description: The item with its events., content: { application/json: { schema: { $ref: '#/components/schemas/GearItem' } } } }
        default: { $ref: '#/components/responses/Error' }
  /gear/{id}/events/{eventId}:
    delete:
      operationId: deleteGearEvent
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: eventId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          { description: The item with its events., content: { application/json: { schema: { $ref: '#/components/schemas/GearItem' } } } }
        default: { $ref: '#/components/responses/Error' }
  /kits:
    get:
      operationId: listKits
      summary: The caller's kits in id order, 20 a page.
      parameters: [ { $ref: '#/components/parameters/Cursor' } ]
      responses:
        '200': { description: A page of kits., content: { application/json: { schema: { $ref: '#/components/schemas/KitPage' } } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createKit
      summary: A user has up to 100 kits. Entries of deleted items are skipped. The id of a deleted kit answers 404.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/KitCreate' } } } }
      responses:
        '201': { description: The stored kit., content: { application/json: { schema: { $ref: '#/components/schemas/Kit' } } } }
        default: { $ref: '#/components/responses/Error' }
  /kits/{id}:
    patch:
      operationId: updateKit
      summary: Changes only the named entries. A kit holds up to 1,000.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/KitPatch' } } } }
      responses:
        '204': { description: The kit is changed. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteKit
      summary: Keeps the kit's items in the inventory and on checklists.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '204': { description: The kit is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /outings:
    get:
      operationId: listOutings
      summary: >-
        Upcoming: the caller's planned outings through their last day, and those that they asked to join until the
        start, soonest first. Past: the caller's other outings, latest first. Open: other people's open outings that
        have not started, soonest first.
      parameters:
        - { name: scope, in: query, description: Defaults to upcoming., schema: { $ref: '#/components/schemas/OutingScope' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          {
            description: A page of outings.,
            content: { application/json: { schema: { $ref: '#/components/schemas/OutingPage' } } }
          }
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
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateOuting
      summary: Organizer only, while the outing is planned.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/OutingPatch' } } } }
      responses:
        '200': { description: The outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/cancel:
    post:
      operationId: cancelOuting
      summary: >-
        Organizer only. Final, and safe to repeat. Cancels the linked booking. With expectsRefund, answers 409
        refund_unavailable in place of keeping its payment.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: expectsRefund, in: query, schema: { type: boolean } }
      responses:
        '200': { description: The outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/complete:
    post:
      operationId: completeOuting
      summary: Organizer only, after startAt. Final, and safe to repeat.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/participations:
    post:
      operationId: createParticipation
      summary: Asks to join, or joins if the caller is invited. Safe to repeat. A full outing answers 409 with the code outing_full.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '201':
          {
            description: The caller's participation.,
            content: { application/json: { schema: { $ref: '#/components/schemas/Participation' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/participations/{userId}:
    patch:
      operationId: updateParticipation
      summary: >-
        The organizer sets accepted on a request, invited on a past partner, or declined on a request, an invitation or a
        participant. Anyone else sets left on their own. Safe to repeat.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ParticipationPatch' } } } }
      responses:
        '200':
          {
            description: The participation.,
            content: { application/json: { schema: { $ref: '#/components/schemas/Participation' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/guests/{guestId}:
    put:
      operationId: putGuest
      summary: Organizer only. Adds a guest, or renames one. A full outing answers 409 with the code outing_full.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: guestId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GuestPut' } } } }
      responses:
        '200': { description: The outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteGuest
      summary: Organizer only. Also removes the gear that the guest brings. Safe to repeat.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: guestId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200': { description: The outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }

  /me/partners:
    get:
      operationId: listPastPartners
      summary: The latest 50 climbers who shared a started outing with the caller, who can invite them by name.
      responses:
        '200': { description: The partners., content: { application/json: { schema: { $ref: '#/components/schemas/PartnerList' } } } }
        default: { $ref: '#/components/responses/Error' }

  /outings/{id}/invitation:
    put:
      operationId: createInvitation
      summary: Organizer only. Gives the outing a random invitationCode, unless it has one.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeInvitation
      summary: Organizer only. Requests already made with the code remain.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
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
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: Both lists., content: { application/json: { schema: { $ref: '#/components/schemas/SummitOutings' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/result:
    patch:
      operationId: updateOutingResult
      summary: Completes the outing as completeOuting does, and sets the fields that are sent.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/OutingResult' } } } }
      responses:
        '200': { description: The outing., content: { application/json: { schema: { $ref: '#/components/schemas/Outing' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/debrief:
    patch:
      operationId: updateDebrief
      summary: Sets outcomes on the caller's entries of a completed outing, with no deadline. An outcome also ticks its entry.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/DebriefPatch' } } } }
      responses:
        '204': { description: The listed entries are changed. }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/suggestions:
    patch:
      operationId: updateSuggestions
      summary: Dismisses or restores the caller's suggestions for the outing.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SuggestionPatch' } } } }
      responses:
        '204': { description: The suggestions are changed. }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/gear:
    get:
      operationId: getChecklist
      summary: The caller's entries, up to 1,000, in one page. Accepted participants only.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200':
          description: The checklist.
          headers:
            ETag:
              description: While the outing is planned, it ignores each entry's item, which the inventory has too.
              required: true
              schema: { type: string }
          content: { application/json: { schema: { $ref: '#/components/schemas/Checklist' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addChecklistEntries
      summary: Adds the items that are not listed yet. Listed items stay unchanged, and deleted items are skipped.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistAddition' } } } }
      responses:
        '200':
          {
            description: The listed entries of the request's items.,
            content: { application/json: { schema: { $ref: '#/components/schemas/Checklist' } } }
          }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateChecklist
      summary: Sets packed on all of the caller's entries.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistPatch' } } } }
      responses:
        '204': { description: The entries are changed. }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/gear-removals:
    post:
      operationId: deleteChecklistEntries
      summary: Removes entries from the caller's checklist. An item that is not listed is skipped.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GearItemIdList' } } } }
      responses:
        '204': { description: The entries are removed. }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/packing:
    patch:
      operationId: updatePacking
      summary: Ticks and unticks entries of the caller's checklist. An id in both lists is ticked.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PackingPatch' } } } }
      responses:
        '200':
          description: The listed entries are changed.
          content: { application/json: { schema: { $ref: '#/components/schemas/PackingResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/gear/{gearItemId}:
    put:
      operationId: putChecklistEntry
      summary: Adds or replaces an entry.
      parameters: [ { $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/GearItemId' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistEntryPut' } } } }
      responses:
        '200': { description: The entry., content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistEntry' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateChecklistEntry
      parameters: [ { $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/GearItemId' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistEntryPatch' } } } }
      responses:
        '200': { description: The entry., content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistEntry' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteChecklistEntry
      parameters: [ { $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/GearItemId' } ]
      responses:
        '204': { description: The entry is removed. }
        default: { $ref: '#/components/responses/Error' }
  /me/safety-plans:
    get:
      operationId: listSafetyPlans
      summary: The caller's safety plans, each until 7 days after its outing.
      responses:
        '200': { description: The plans., content: { application/json: { schema: { $ref: '#/components/schemas/SafetyOverview' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/safety-plan:
    put:
      operationId: saveSafetyPlan
      summary: Sets the caller's home contact and arms the alarm. A new contact is mailed the trip plan.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SafetyPlanSave' } } } }
      responses:
        '200': { description: The plan., content: { application/json: { schema: { $ref: '#/components/schemas/SafetyPlan' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: extendSafetyPlan
      summary: Postpones the caller's alarm. An alarmAt that is not later changes nothing.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SafetyPlanExtension' } } } }
      responses:
        '200': { description: The plan., content: { application/json: { schema: { $ref: '#/components/schemas/SafetyPlan' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeSafetyPlan
      summary: Ends the caller's alarm, revokes its page and forgets the contact.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '204': { description: The plan is removed. }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/safety-plan/details:
    patch:
      operationId: updateSafetyPlan
      summary: >-
        Sets the fields that are sent, and shares the outing's current route, meeting point and party. Without an armed
        alarm it answers 409 with the code alarm_not_set.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SafetyPlanPatch' } } } }
      responses:
        '200': { description: The plan., content: { application/json: { schema: { $ref: '#/components/schemas/SafetyPlan' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/check-in:
    post:
      operationId: createCheckIn
      summary: Reports that the caller, or the whole party, is down.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/CheckIn' } } } }
      responses:
        '200': { description: The caller's plans., content: { application/json: { schema: { $ref: '#/components/schemas/SafetyOverview' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/shared-lists:
    get:
      operationId: listSharedLists
      summary: The pages that the caller has shared of this outing.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The lists., content: { application/json: { schema: { $ref: '#/components/schemas/SharedLists' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/shared-lists/{kind}:
    put:
      operationId: shareList
      summary: Publishes the content as a page. A repeat replaces the content and keeps the address.
      parameters: [ { $ref: '#/components/parameters/Id' }, { name: kind, in: path, required: true, schema: { $ref: '#/components/schemas/SharedListKind' } } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SharedListContent' } } } }
      responses:
        '200': { description: The list., content: { application/json: { schema: { $ref: '#/components/schemas/SharedList' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeSharedList
      summary: Deletes the page.
      parameters: [ { $ref: '#/components/parameters/Id' }, { name: kind, in: path, required: true, schema: { $ref: '#/components/schemas/SharedListKind' } } ]
      responses:
        '204': { description: The page is gone. }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/calendar-file:
    get:
      operationId: exportOutingEvent
      summary: The outing as a calendar event. Accepted participants only.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The file., content: { application/json: { schema: { $ref: '#/components/schemas/CalendarFile' } } } }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/calendar-file:
    get:
      operationId: exportBookingEvent
      summary: The booking as an all-day calendar event.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The file., content: { application/json: { schema: { $ref: '#/components/schemas/CalendarFile' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/guest-gear/{gearItemId}:
    put:
      operationId: putGuestEntry
      summary: Organizer only. Adds or replaces team gear that a guest brings. The client chooses gearItemId.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: gearItemId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GuestEntryPut' } } } }
      responses:
        '204': { description: Saved. }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateGuestEntry
      summary: Organizer only. Sets the fields that are sent.
      parameters: [ { $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/GearItemId' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GuestEntryPatch' } } } }
      responses:
        '204': { description: Saved. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteGuestEntry
      summary: Organizer only. Safe to repeat.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: gearItemId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }

  /outings/{id}/required-gear:
    patch:
      operationId: updateRequiredGear
      summary: Organizer or booked guide only. Changes the named types and keeps the others. Safe to repeat.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/RequiredGearPatch' } } } }
      responses:
        '204': { description: Saved. }
        default: { $ref: '#/components/responses/Error' }

  /outings/{id}/required-gear/reminders:
    post:
      operationId: sendRequiredGearReminders
      summary: Organizer only. Notifies the participants who lack personal required gear, at most once an hour.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: How many were notified., content: { application/json: { schema: { $ref: '#/components/schemas/ReminderResult' } } } }
        default: { $ref: '#/components/responses/Error' }

  /outings/{id}/team-gear:
    get:
      operationId: getTeamGear
      summary: The entries marked for the team, and each participant's totals. Accepted participants only.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The team's gear., content: { application/json: { schema: { $ref: '#/components/schemas/TeamGear' } } } }
        default: { $ref: '#/components/responses/Error' }
  /notifications:
    get:
      operationId: listNotifications
      summary: The caller's activity of the last 180 days, newest first.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          {
            description: A page of notifications.,
            content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } }
          }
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
        '200':
          {
            description: The caller's settings.,
            content: { application/json: { schema: { $ref: '#/components/schemas/MailSettings' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /me/mail-settings/{category}:
    put:
      operationId: setMailSetting
      parameters: [ { name: category, in: path, required: true, schema: { $ref: '#/components/schemas/NotificationCategory' } } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/MailSetting' } } } }
      responses:
        '200':
          {
            description: The caller's settings.,
            content: { application/json: { schema: { $ref: '#/components/schemas/MailSettings' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /media:
    post:
      operationId: uploadMedia
      summary: Stores a JPEG or PNG of up to 2 MB, or for a certificate a JPEG, PNG or PDF of up to 8 MB. An upload that
        nothing attaches is deleted after a week.
      parameters:
        - { name: purpose, in: query, required: true, schema: { $ref: '#/components/schemas/MediaPurpose' } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [ file ]
              properties:
                file: { type: string, format: binary }
      responses:
        '201': { description: The stored upload., content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } } }
        default: { $ref: '#/components/responses/Error' }
  /media/{id}:
    get:
      operationId: downloadMedia
      summary: The upload's purpose decides who may download it.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: thumbnail, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: A JPEG or a PDF.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
            Vary: { required: true, schema: { type: string } }
          content: { '*/*': { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /threads:
    get:
      operationId: listThreads
      summary: The caller's threads that have a message, most recently active first.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          {
            description: A page of threads.,
            content: { application/json: { schema: { $ref: '#/components/schemas/ThreadPage' } } }
          }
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
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The thread., content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateThreadMembership
      summary: Mutes a thread for the caller, or leaves or rejoins that of a closed outing. A thread that the caller has left
        answers 404 with the code thread_left to every other operation.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ThreadMembershipPatch' } } } }
      responses:
        '204': { description: The change is stored. }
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
        '200':
          {
            description: A page of messages.,
            content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /posts:
    get:
      operationId: listPosts
      summary: The posts that the caller may see, newest first, 20 a page by default.
      parameters:
        - { name: authorId, in: query, schema: { type: string, format: uuid } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { description: A page of posts., content: { application/json: { schema: { $ref: '#/components/schemas/PostPage' } } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPost
      summary: The id of a deleted post answers 404.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PostCreate' } } } }
      responses:
        '201': { description: The stored post., content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } } }
        default: { $ref: '#/components/responses/Error' }
  /posts/{id}:
    get:
      operationId: getPost
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The post., content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePost
      summary: Deletes the caller's post with its photos, likes and comments.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '204': { description: The post is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /posts/{id}/like:
    put:
      operationId: setPostLike
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PostLikeUpdate' } } } }
      responses:
        '200': { description: The post., content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } } }
        default: { $ref: '#/components/responses/Error' }
  /posts/{id}/comments:
    get:
      operationId: listComments
      summary: Newest first, 30 a page by default.
      parameters:
        [
          { $ref: '#/components/parameters/Id' },
          { $ref: '#/components/parameters/Cursor' },
          { $ref: '#/components/parameters/Limit' }
        ]
      responses:
        '200':
          {
            description: A page of comments.,
            content: { application/json: { schema: { $ref: '#/components/schemas/CommentPage' } } }
          }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createComment
      summary: Notifies the post's author. The id of a deleted comment answers 404.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/CommentCreate' } } } }
      responses:
        '201':
          {
            description: The stored comment and its post.,
            content: { application/json: { schema: { $ref: '#/components/schemas/CommentResult' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /comments/{id}:
    delete:
      operationId: deleteComment
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '204': { description: The comment is deleted. Its author and the post's author may delete it. }
        default: { $ref: '#/components/responses/Error' }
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
        '200':
          {
            description: A page of guides.,
            content: { application/json: { schema: { $ref: '#/components/schemas/GuidePage' } } }
          }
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
  /guides/{id}/unavailable-days:
    get:
      operationId: listUnavailableDays
      summary: The coming days that a verified guide has blocked or is booked on, without saying which.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The days., content: { application/json: { schema: { $ref: '#/components/schemas/DayList' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/blocked-days:
    get:
      operationId: listBlockedDays
      summary: The coming days that the caller has blocked.
      responses:
        '200': { description: The days., content: { application/json: { schema: { $ref: '#/components/schemas/DayList' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: setDayBlocked
      summary: Verified guides only. A blocked day takes no new request, and keeps those that it has. Safe to repeat.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/BlockedDayChange' } } } }
      responses:
        '204': { description: Stored. }
        default: { $ref: '#/components/responses/Error' }
  /guide-pins:
    get:
      operationId: listGuidePins
      summary: Up to 200 verified guides in a box, nearest to its center first. west exceeds east in a box across the
        antimeridian.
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
        '200':
          {
            description: The caller's application.,
            content: { application/json: { schema: { $ref: '#/components/schemas/OwnGuideApplication' } } }
          }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: submitGuideApplication
      summary: Applies for the first time or after a rejection. Safe to repeat.
      requestBody:
        {
          required: true,
          content: { application/json: { schema: { $ref: '#/components/schemas/GuideApplicationSubmission' } } }
        }
      responses:
        '200':
          {
            description: The application.,
            content: { application/json: { schema: { $ref: '#/components/schemas/GuideApplication' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /me/guide-profile:
    patch:
      operationId: updateGuideProfile
      summary: Verified guides only. Sets the fields that are sent. Existing bookings keep their amount and party.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GuideProfilePatch' } } } }
      responses:
        '200':
          {
            description: The application.,
            content: { application/json: { schema: { $ref: '#/components/schemas/GuideApplication' } } }
          }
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
        '200':
          {
            description: A page of applications.,
            content: { application/json: { schema: { $ref: '#/components/schemas/GuideApplicationPage' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /guide-applications/{id}:
    get:
      operationId: getGuideApplication
      summary: Moderators only. The id is the applicant's.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200':
          {
            description: The application.,
            content: { application/json: { schema: { $ref: '#/components/schemas/GuideApplication' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /guide-applications/{id}/review:
    post:
      operationId: reviewGuideApplication
      summary: Moderators only, never on their own application. Safe to repeat. Revoking cancels and refunds the guide's open
        bookings.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GuideReview' } } } }
      responses:
        '200':
          {
            description: The application.,
            content: { application/json: { schema: { $ref: '#/components/schemas/GuideApplication' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /payments/availability:
    get:
      operationId: getPaymentAvailability
      responses:
        '200':
          {
            description: Whether a card processor is configured.,
            content: { application/json: { schema: { $ref: '#/components/schemas/PaymentAvailability' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /bookings:
    get:
      operationId: listBookings
      summary: >-
        The caller's bookings, without drafts. Open: requested, accepted, confirmed or paid, soonest first. Closed: the
        others, latest first.
      parameters:
        - { name: month, in: query, description: 'Only bookings with a day in this month, as YYYY-MM.', schema: { type: string, maxLength: 7, pattern: '^2[0-9]{3}-(0[1-9]|1[0-2])$' } }
        - { name: side, in: query, description: Defaults to client., schema: { $ref: '#/components/schemas/BookingSide' } }
        - { name: scope, in: query, description: Defaults to open., schema: { $ref: '#/components/schemas/BookingScope' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          {
            description: A page of bookings.,
            content: { application/json: { schema: { $ref: '#/components/schemas/BookingPage' } } }
          }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createBooking
      summary: >-
        Without a card processor, sends the request to the guide. With one, stores a draft in place of the caller's other
        drafts, which the guide sees once authorizeBooking has succeeded. Safe to repeat.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/BookingCreate' } } } }
      responses:
        '201':
          {
            description: The stored booking.,
            content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}:
    get:
      operationId: getBooking
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The booking., content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } } }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/authorize:
    post:
      operationId: authorizeBooking
      summary: >-
        Client only. Places a hold unless there is one. Safe to repeat. Answers 402 card_declined, or 503
        payment_unconfirmed if the processor's answer is unknown.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/CardAuthorization' } } } }
      responses:
        '200': { description: The booking., content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } } }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/capture:
    post:
      operationId: captureBooking
      summary: >-
        Client only, once accepted. Charges the hold, after authorizing a lapsed one again. Safe to repeat. Fails like
        authorizeBooking.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The booking., content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } } }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/accept:
    post:
      operationId: acceptBooking
      summary: >-
        Guide only. Confirms a direct booking, and declines the requests that share a day with it. Safe to repeat.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The booking., content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } } }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/outing:
    put:
      operationId: linkBookingOuting
      summary: Client only, once accepted. Links a planned outing that they organize, and invites the guide to it. Safe to repeat.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/BookingOutingLink' } } } }
      responses:
        '200': { description: The booking., content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } } }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/decline:
    post:
      operationId: declineBooking
      summary: >-
        Guide only, on a request. Safe to repeat.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The booking., content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } } }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      summary: >-
        Either side. Safe to repeat. With expectsRefund, answers 409 refund_unavailable in place of keeping a payment.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/BookingCancellation' } } } }
      responses:
        '200': { description: The booking., content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } } }
        default: { $ref: '#/components/responses/Error' }
  /assistant:
    post:
      operationId: askAssistant
      summary: Streams the answer to a question. After 30 questions in a UTC day it answers 429 with Retry-After, except to an
        emergency or a question on first aid or rescue.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssistantQuestion' } } }
      responses:
        '200':
          description: 'Server-sent events with JSON data: one start (AssistantStartEvent), any number of delta
            (AssistantDeltaEvent), one end (AssistantEndEvent).'
          content: { text/event-stream: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /assistant/quota:
    get:
      operationId: getAssistantQuota
      responses:
        '200':
          {
            description: The caller's quota.,
            content: { application/json: { schema: { $ref: '#/components/schemas/AssistantQuota' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /assistant/turns:
    get:
      operationId: listAssistantTurns
      summary: The caller's conversation, newest first.
      parameters: [ { $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' } ]
      responses:
        '200':
          {
            description: A page of turns.,
            content: { application/json: { schema: { $ref: '#/components/schemas/AssistantTurnPage' } } }
          }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAssistantTurns
      summary: Deletes the caller's conversation. The quota is unchanged.
      responses:
        '204': { description: The conversation is empty. }
        default: { $ref: '#/components/responses/Error' }
  /blocks:
    get:
      operationId: listBlockedUsers
      summary: The users whom the caller has blocked, by name, on one page.
      responses:
        '200':
          {
            description: The blocked users.,
            content: { application/json: { schema: { $ref: '#/components/schemas/BlockedUserPage' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /blocks/{id}:
    put:
      operationId: blockUser
      summary: Hides the two users' posts and comments from each other, and stops direct messages and join requests between
        them. A user can block up to 1,000 others.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '204': { description: The user is blocked. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockUser
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '204': { description: The caller no longer blocks the user. }
        default: { $ref: '#/components/responses/Error' }
  /blocks/{id}/exceptions:
    get:
      operationId: getBlockExceptions
      summary: The chats with the user that a block leaves open.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '200': { description: The exceptions., content: { application/json: { schema: { $ref: '#/components/schemas/BlockExceptions' } } } }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    post:
      operationId: createReport
      summary: A repeat while the case is open changes nothing. Three first-time reporters hide a post pending review.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ReportCreate' } } } }
      responses:
        '204': { description: The report is stored. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/reports:
    get:
      operationId: listReportCases
      summary: Open reports grouped by target, oldest first, except those about the caller. Moderators only.
      parameters: [ { $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' } ]
      responses:
        '200':
          {
            description: A page of cases.,
            content: { application/json: { schema: { $ref: '#/components/schemas/ReportCasePage' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /moderation/reports/{id}/resolution:
    post:
      operationId: resolveReportCase
      summary: A case that is no longer open answers 409, and one about the caller 403. Moderators only.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ReportResolution' } } } }
      responses:
        '204': { description: The case is closed. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/suspensions:
    get:
      operationId: listSuspensions
      summary: Latest first. Moderators only.
      parameters: [ { $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' } ]
      responses:
        '200':
          {
            description: A page of suspensions.,
            content: { application/json: { schema: { $ref: '#/components/schemas/SuspensionPage' } } }
          }
        default: { $ref: '#/components/responses/Error' }
  /moderation/suspensions/{id}:
    delete:
      operationId: liftSuspension
      summary: Takes the id of the suspended user. Moderators only.
      parameters: [ { $ref: '#/components/parameters/Id' } ]
      responses:
        '204': { description: The user can sign in again. }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    OriginLat:
      name: lat
      in: query
      description: With lng, the position that results should be near, such as the map's center. It is not stored.
      schema: { type: number, format: double, minimum: -90, maximum: 90 }
    OriginLng: { name: lng, in: query, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      {
        name: cursor,
        in: query,
        description: The nextCursor of the previous page.,
        schema: { type: string, maxLength: 1000 }
      }
    Limit: { name: limit, in: query, description: The page size., schema: { type: integer, minimum: 1, maximum: 500 } }
    GearItemId: { name: gearItemId, in: path, required: true, schema: { type: string, format: uuid } }
  responses:
    Error:
      {
        description: A refusal or failure.,
        content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }
      }
  schemas:
    ErrorBody:
      type: object
      required: [ code, message ]
      properties:
        code: { type: string, description: 'A stable snake_case identifier, such as not_found.' }
        message: { type: string, description: Shown to the user as is. }
        fields: { type: object, description: A message for each invalid field., additionalProperties: { type: string } }
    Health:
      type: object
      required: [ status ]
      properties:
        status: { type: string, example: ok }
    Level: { type: string, enum: [ beginner, intermediate, advanced, expert ] }
    Role: { type: string, enum: [ climber, guide, moderator ] }
    SignUpRequest:
      type: object
      additionalProperties: false
      required: [ email, password, displayName, level ]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes of UTF-8. }
        displayName: { type: string, minLength: 1, maxLength: 60, pattern: '[^\s\p{Z}]' }
        level: { $ref: '#/components/schemas/Level' }
    LogInRequest:
      type: object
      additionalProperties: false
      required: [ email, password ]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 1, maxLength: 200 }
    Session:
      type: object
      required: [ token, user ]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      description: The caller's own account. Other people see a PublicUser.
      required: [ id, email, displayName, level, role, photoUrl, homeLat, homeLng, homeName, createdAt ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        needsEmailVerification: { type: boolean, description: Absent once the address is verified. }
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
      required: [ id, displayName, level, photoUrl ]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        level: { $ref: '#/components/schemas/Level' }
        photoUrl: { type: string, nullable: true }
    AccountDeletion:
      type: object
      additionalProperties: false
      required: [ password ]
      properties:
        password: { type: string, minLength: 1, maxLength: 200 }
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [ email ]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
    PasswordResetConfirmation:
      type: object
      additionalProperties: false
      required: [ email, code, password ]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        code: { type: string, minLength: 1, maxLength: 20, description: Eight digits. }
        password: { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes of UTF-8. }
    EmailChange:
      type: object
      additionalProperties: false
      required: [ email, password ]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 1, maxLength: 200 }
    EmailVerification:
      type: object
      additionalProperties: false
      required: [ code ]
      properties:
        code: { type: string, minLength: 1, maxLength: 20, description: Eight digits. }
    PasswordChange:
      type: object
      additionalProperties: false
      required: [ currentPassword, newPassword ]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 200 }
        newPassword: { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes of UTF-8. }
    ProfilePhotoChange:
      type: object
      additionalProperties: false
      required: [ mediaId ]
      properties:
        mediaId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: An upload with the purpose profile. Null removes the photo.
          }
    ClimberProfile:
      type: object
      description: The figures and climbs cover the completed outings that the caller may see.
      required: [ user, isGuide, completedOutingCount, summitCount, highestAltitudeM, recentClimbs ]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
        isGuide: { type: boolean }
        completedOutingCount: { type: integer }
        summitCount: { type: integer }
        highestAltitudeM: { type: integer, nullable: true }
        recentClimbs: { type: array, description: 'The latest 5, newest first.', items: { $ref: '#/components/schemas/Climb' } }
    Climb:
      type: object
      required: [ outingId, startAt, summit ]
      properties:
        outingId: { type: string, format: uuid }
        startAt: { type: string, format: date-time }
        summit: { $ref: '#/components/schemas/Summit' }
        outcome: { $ref: '#/components/schemas/OutingOutcome' }
    Difficulty: { type: string, enum: [ F, PD, AD, D, TD, ED ] }
    RouteType: { type: string, enum: [ hike, exposed_hike, high_altitude_hike, mountaineering ] }
    Summit:
      type: object
      required: [ id, name, altitudeM, difficulty, lat, lng, region, description, timeZone, routeType ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        alternateNames: { type: array, items: { type: string }, description: Absent if there are none. }
        altitudeM: { type: integer }
        difficulty: { nullable: true, allOf: [ { $ref: '#/components/schemas/Difficulty' } ] }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        region: { type: string }
        description: { type: string }
        timeZone: { type: string, description: An IANA time zone name. }
        routeType: { nullable: true, allOf: [ { $ref: '#/components/schemas/RouteType' } ] }
        countryCode: { type: string, description: The ISO 3166-1 alpha-2 code of the position. Absent far from any place. }
        isArchived: { type: boolean, description: Present only when true. }
        isPersonal: { type: boolean, description: 'Present only when true: a climber added it, and it is not in the catalog.' }
        proposalStatus: { $ref: '#/components/schemas/SummitProposalStatus' }
    MatchQuality:
      type: string
      enum: [ exact, equivalent, partial, approximate ]
      description: How the first result of a search matches its text. By a whole name, by one but for word order and
        words such as "Mount", by a part of one, or with a typo.
    SummitPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Summit' } }
        nextCursor: { type: string, nullable: true }
        matchQuality: { $ref: '#/components/schemas/MatchQuality' }
    SummitCreate:
      type: object
      additionalProperties: false
      description: An absent or empty region is that of the nearest place.
      required: [ name, altitudeM, lat, lng ]
      properties:
        id: { type: string, format: uuid, description: Generated by the server if absent. }
        name: { type: string, minLength: 1, maxLength: 100, pattern: '[^\s\p{Z}]' }
        altitudeM: { type: integer, minimum: 1, maximum: 9000 }
        difficulty: { nullable: true, allOf: [ { $ref: '#/components/schemas/Difficulty' } ] }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        region: { type: string, maxLength: 120 }
        routeType: { nullable: true, allOf: [ { $ref: '#/components/schemas/RouteType' } ] }
        description: { type: string, maxLength: 2000 }
        timeZone: { type: string, maxLength: 60, description: That of the position if absent or empty. }
        isPersonal: { type: boolean, description: 'Defaults to false for a moderator, and must be true for anyone else.' }
    SummitPatch:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 100, pattern: '[^\s\p{Z}]' }
        altitudeM: { type: integer, minimum: 1, maximum: 9000 }
        difficulty: { nullable: true, allOf: [ { $ref: '#/components/schemas/Difficulty' } ] }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        region: { type: string, minLength: 1, maxLength: 120, pattern: '[^\s\p{Z}]' }
        routeType: { nullable: true, allOf: [ { $ref: '#/components/schemas/RouteType' } ] }
        description: { type: string, maxLength: 2000 }
        timeZone: { type: string, minLength: 1, maxLength: 60 }
        isArchived: { type: boolean, description: Moderators only. }
        isProposed: { type: boolean, description: 'Proposes a personal summit for the catalog, or withdraws it. Its owner only.' }
    SummitProposalStatus: { type: string, enum: [ pending, declined ] }
    SummitProposalAction: { type: string, enum: [ adopt, merge, decline ] }
    SummitProposalDecision:
      type: object
      additionalProperties: false
      required: [ action ]
      properties:
        action: { $ref: '#/components/schemas/SummitProposalAction' }
        mergeIntoId: { type: string, format: uuid, description: 'The catalog summit, which a merge requires.' }
    SummitRemoval:
      type: object
      required: [ isArchived ]
      properties:
        isArchived: { type: boolean, description: False if the summit no longer exists. }
    ViewportSummits:
      type: object
      required: [ items, isTruncated ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Summit' } }
        isTruncated: { type: boolean, description: True if lower summits were left out. }
        sample:
          type: array
          description: Present if isTruncated. Up to 36 of the lower summits, from the parts of the viewport without an item.
          items: { $ref: '#/components/schemas/Summit' }
    CatalogCenter:
      type: object
      required: [ center ]
      properties:
        center:
          {
            nullable: true,
            description: Null while the catalog is empty.,
            allOf: [ { $ref: '#/components/schemas/MapCenter' } ]
          }
    MapCenter:
      type: object
      required: [ lat, lng ]
      properties:
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    NearbyPlaceAndSummits:
      type: object
      required: [ nearestPlace, summits ]
      properties:
        nearestPlace: { $ref: '#/components/schemas/Place' }
        summits: { type: array, description: 'Nearest first, archived ones included.', items: { $ref: '#/components/schemas/Summit' } }
    Place:
      type: object
      required: [ name, region, country, lat, lng, timeZone ]
      properties:
        name: { type: string }
        region: { type: string, description: Empty if unknown. }
        country: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        timeZone: { type: string }
    PlacePage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Place' } }
        nextCursor: { type: string, nullable: true, description: Always null. }
        matchQuality: { $ref: '#/components/schemas/MatchQuality' }
    GearCategory: { type: string, enum: [ protection, rope, clothing, camping, navigation, other ] }
    GearCondition: { type: string, enum: [ new, good, worn, retire ] }
    UsageFrequency: { type: string, enum: [ rarely, monthly, several_times_a_month, weekly ] }
    GearEventKind:
      type: string
      description: inspection_requested asks for an inspection without naming a cause, as when an imported status is unclear.
      enum: [ fall, damage, inspection_passed, inspection_failed, repair, inspection_requested ]
    GearEvent:
      type: object
      additionalProperties: false
      required: [ id, kind, occurredOn ]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/GearEventKind' }
        occurredOn: { type: string, format: date, description: Not in the future. }
        note: { type: string, maxLength: 500 }
        outingId: { type: string, format: uuid, description: The outing whose debrief logged the event. }
        clearedEventIds:
          type: array
          maxItems: 200
          items: { type: string, format: uuid }
          description: A passed inspection clears the incidents of earlier days, and of its own day only those named here.
    GearItem:
      type: object
      description: An optional field is left out while it is unset, false or empty.
      required:
        [
          id,
          name,
          category,
          weightG,
          quantity,
          condition,
          expiresOn,
          gearType,
          isConsumable,
          isWeightEstimated,
          notes,
          completedOutingCount
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/GearCategory' }
        weightG: { type: integer }
        quantity: { type: integer }
        condition: { $ref: '#/components/schemas/GearCondition' }
        expiresOn: { type: string, format: date, nullable: true }
        gearType: { type: string, nullable: true, description: An id from the app's gear catalog. }
        isConsumable: { type: boolean }
        isWeightEstimated: { type: boolean }
        notes: { type: string }
        manufacturedOn: { type: string, format: date, nullable: true }
        firstUsedOn: { type: string, format: date, nullable: true }
        usageFrequency: { allOf: [ { $ref: '#/components/schemas/UsageFrequency' } ], nullable: true }
        serialNumber: { type: string, nullable: true }
        lentTo: { type: string, nullable: true }
        lentUntil: { type: string, format: date, nullable: true, description: Set while the item is lent out. }
        overriddenCondition:
          allOf: [ { $ref: '#/components/schemas/GearCondition' } ]
          description: The condition that the owner set, while a failed inspection overrides it. Read only.
        needsInspection: { type: boolean, description: An incident has no passed inspection after it. Read only. }
        events:
          type: array
          items: { $ref: '#/components/schemas/GearEvent' }
          description: Oldest first. While one is a failed inspection, condition reads retire.
        completedOutingCount: { type: integer, description: Completed outings for which the item was packed. Read only. }
        revision: { type: integer, format: int64, x-go-type: uint32, description: A hash of the other fields. Read only. }
    GearItemCreate:
      type: object
      additionalProperties: false
      required: [ name, category, weightG, quantity, condition ]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: 'Generated by the server if absent, in which case a repeat creates a second item.'
          }
        name: { type: string, minLength: 1, maxLength: 120, pattern: '[^\s\p{Z}]' }
        category: { $ref: '#/components/schemas/GearCategory' }
        weightG: { type: integer, minimum: 0, maximum: 50000 }
        quantity: { type: integer, minimum: 1, maximum: 999 }
        condition: { $ref: '#/components/schemas/GearCondition' }
        expiresOn: { type: string, format: date, nullable: true }
        gearType: { type: string, nullable: true, minLength: 1, maxLength: 60 }
        isConsumable: { type: boolean }
        isWeightEstimated: { type: boolean }
        notes: { type: string, maxLength: 1000 }
        manufacturedOn: { type: string, format: date, nullable: true }
        firstUsedOn: { type: string, format: date, nullable: true }
        usageFrequency: { allOf: [ { $ref: '#/components/schemas/UsageFrequency' } ], nullable: true }
        serialNumber: { type: string, nullable: true, maxLength: 60 }
        lentTo: { type: string, nullable: true, maxLength: 60 }
        lentUntil: { type: string, format: date, nullable: true }
        events: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/GearEvent' } }
    GearItemBatchCreate:
      type: object
      additionalProperties: false
      required: [ items ]
      properties:
        items: { type: array, minItems: 1, maxItems: 1000, items: { $ref: '#/components/schemas/GearItemCreate' } }
    GearItemBatchUpdate:
      type: object
      additionalProperties: false
      required: [ updates ]
      properties:
        updates: { type: array, minItems: 1, maxItems: 250, items: { $ref: '#/components/schemas/GearItemUpdate' } }
    GearItemUpdate:
      type: object
      additionalProperties: false
      required: [ id, changes, events ]
      properties:
        id: { type: string, format: uuid }
        changes: { $ref: '#/components/schemas/GearItemPatch' }
        events: { type: array, maxItems: 2, items: { $ref: '#/components/schemas/GearEvent' } }
    GearItemIdList:
      type: object
      additionalProperties: false
      required: [ ids ]
      properties:
        ids: { type: array, minItems: 1, maxItems: 1000, items: { type: string, format: uuid } }
    GearItemBatchRevert:
      type: object
      additionalProperties: false
      required: [ reverts ]
      properties:
        reverts: { type: array, minItems: 1, maxItems: 250, items: { $ref: '#/components/schemas/GearItemRevert' } }
    GearItemRevert:
      type: object
      additionalProperties: false
      required: [ id, patches, deletedEventIds ]
      properties:
        id: { type: string, format: uuid }
        patches: { type: array, maxItems: 16, items: { $ref: '#/components/schemas/ConditionalGearItemPatch' } }
        deletedEventIds: { type: array, maxItems: 2, items: { type: string, format: uuid } }
    ConditionalGearItemPatch:
      type: object
      description: The changes apply only if the item has every expected value.
      additionalProperties: false
      required: [ expected, changes ]
      properties:
        expected: { $ref: '#/components/schemas/GearItemPatch' }
        changes: { $ref: '#/components/schemas/GearItemPatch' }
    GearItemPatch:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 120, pattern: '[^\s\p{Z}]' }
        category: { $ref: '#/components/schemas/GearCategory' }
        weightG: { type: integer, minimum: 0, maximum: 50000 }
        quantity: { type: integer, minimum: 1, maximum: 999 }
        condition: { $ref: '#/components/schemas/GearCondition' }
        expiresOn: { type: string, format: date, nullable: true }
        gearType: { type: string, nullable: true, minLength: 1, maxLength: 60 }
        isConsumable: { type: boolean }
        isWeightEstimated: { type: boolean }
        notes: { type: string, maxLength: 1000 }
        manufacturedOn: { type: string, format: date, nullable: true }
        firstUsedOn: { type: string, format: date, nullable: true }
        usageFrequency: { allOf: [ { $ref: '#/components/schemas/UsageFrequency' } ], nullable: true }
        serialNumber: { type: string, nullable: true, maxLength: 60 }
        lentTo: { type: string, nullable: true, maxLength: 60 }
        lentUntil: { type: string, format: date, nullable: true }
    GearChanges:
      type: object
      required: [ version, isReset, items, deletedIds, hasMore, checksum ]
      properties:
        version: { type: string, description: The since of the next request. }
        isReset: { type: boolean, description: 'The version since is absent or unknown, so the changes apply to an empty list.' }
        items: { type: array, description: The added and changed items., items: { $ref: '#/components/schemas/GearItem' } }
        deletedIds: { type: array, items: { type: string, format: uuid } }
        hasMore: { type: boolean }
        checksum: { type: integer, format: int64, description: The sum of the revisions of all items once the changes are applied. }
    GearItemPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GearItem' } }
        nextCursor: { type: string, nullable: true }
    Kit:
      type: object
      required: [ id, name, entries ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        entries: { type: array, items: { $ref: '#/components/schemas/KitEntry' } }
    KitEntry:
      type: object
      required: [ gearItemId, quantity, wornQuantity ]
      properties:
        gearItemId: { type: string, format: uuid }
        quantity: { type: integer }
        wornQuantity: { type: integer }
    KitEntryInput:
      type: object
      additionalProperties: false
      required: [ gearItemId, quantity ]
      properties:
        gearItemId: { type: string, format: uuid, description: 'If an item is listed twice, its last entry counts.' }
        quantity: { type: integer, minimum: 1, maximum: 999 }
        wornQuantity: { type: integer, minimum: 0, maximum: 999, description: Capped at quantity. }
    KitCreate:
      type: object
      additionalProperties: false
      required: [ id, name, entries ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 80, pattern: '[^\s\p{Z}]' }
        entries: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/KitEntryInput' } }
    KitPatch:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 80, pattern: '[^\s\p{Z}]' }
        changedEntries:
          {
            type: array,
            maxItems: 1000,
            description: Entries to add or replace.,
            items: { $ref: '#/components/schemas/KitEntryInput' }
          }
        removedItemIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
        expectedEntries:
          type: array
          maxItems: 1000
          description: If sent, an item is changed or removed only while the kit and this list have the same entry for it, or none.
          items: { $ref: '#/components/schemas/KitEntryInput' }
    KitPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Kit' } }
        nextCursor: { type: string, nullable: true }
    ActivityType: { type: string, enum: [ alpinism, rock, ice, ski-touring, hiking ] }
    OutingScope: { type: string, enum: [ upcoming, past, open ] }
    OutingStatus: { type: string, enum: [ planned, completed, cancelled ] }
    OutingVisibility: { type: string, enum: [ private, open ] }
    Overnight: { type: string, enum: [ none, hut, tent, bivouac ] }
    ParticipationStatus: { type: string, enum: [ invited, requested, accepted, declined, left ] }
    Guest:
      type: object
      required: [ id, name ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    GuestPut:
      type: object
      additionalProperties: false
      required: [ name ]
      properties:
        name: { type: string, minLength: 1, maxLength: 60, pattern: '[\p{L}\p{N}]' }
    PartnerList:
      type: object
      required: [ items ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PublicUser' } }
    RequiredGear:
      type: object
      additionalProperties: false
      required: [ gearType, quantity ]
      properties:
        gearType: { type: string, maxLength: 60, pattern: '^[a-z][a-z0-9-]*$' }
        alternativeGearTypes:
          { type: array, maxItems: 10, description: Other types that count., items: { type: string, minLength: 1, maxLength: 60 } }
        quantity: { type: integer, minimum: 1, maximum: 999 }
        isTeam: { type: boolean, description: 'True if quantity is for the whole party, and not for each participant.' }
    RequiredGearPatch:
      type: object
      additionalProperties: false
      required: [ changedItems, removedGearTypes ]
      properties:
        changedItems:
          { type: array, maxItems: 100, description: Types to add or replace., items: { $ref: '#/components/schemas/RequiredGear' } }
        removedGearTypes: { type: array, maxItems: 100, items: { type: string, minLength: 1, maxLength: 60 } }
    ReminderResult:
      type: object
      required: [ recipientCount ]
      properties:
        recipientCount: { type: integer }
    Outing:
      type: object
      description: organizer is absent once that account is deleted. participationStatus is the caller's own, and absent if
        they never asked to join. A null difficulty means the summit's. The app assumes a null hasSnow, hasGlacier,
        hasAvalancheTerrain or overnight from the summit and the season.
      required:
        [
          id,
          summitId,
          summit,
          startAt,
          endsOn,
          activityType,
          routeName,
          difficulty,
          expectedReturnTime,
          hasSnow,
          hasGlacier,
          hasAvalancheTerrain,
          overnight,
          meetingPoint,
          maxParticipants,
          participantCount,
          participants,
          joinRequests,
          visibility,
          status,
          notes
        ]
      properties:
        id: { type: string, format: uuid }
        summitId: { type: string, format: uuid }
        summit: { $ref: '#/components/schemas/Summit' }
        organizer: { $ref: '#/components/schemas/PublicUser' }
        startAt: { type: string, format: date-time }
        endsOn:
          {
            type: string,
            format: date,
            nullable: true,
            description: The last day in the summit's time zone. Null means the day of startAt.
          }
        activityType: { $ref: '#/components/schemas/ActivityType' }
        routeName: { type: string }
        difficulty: { nullable: true, allOf: [ { $ref: '#/components/schemas/Difficulty' } ] }
        expectedReturnTime:
          {
            type: string,
            nullable: true,
            description: HH:mm on the last day in the summit's time zone. Null unless the caller is an accepted participant.
          }
        hasSnow: { type: boolean, nullable: true }
        hasGlacier: { type: boolean, nullable: true }
        hasAvalancheTerrain: { type: boolean, nullable: true }
        overnight: { nullable: true, allOf: [ { $ref: '#/components/schemas/Overnight' } ] }
        meetingPoint: { type: string, description: Empty unless the caller is an accepted participant. }
        maxParticipants: { type: integer }
        participantCount: { type: integer, description: 'The taken seats: the organizer, accepted participants and guests.' }
        guestCount: { type: integer, description: Absent if there are no guests. }
        guideId: { type: string, format: uuid, description: The guide who accepted its open booking. Only for accepted participants and that guide. }
        guests: { type: array, description: Only for accepted participants., items: { $ref: '#/components/schemas/Guest' } }
        invitees: { type: array, description: Only for the organizer., items: { $ref: '#/components/schemas/PublicUser' } }
        requiredGear: { type: array, description: Only for accepted participants., items: { $ref: '#/components/schemas/RequiredGear' } }
        wasRemoved: { type: boolean, description: True if participationStatus went from accepted to declined. }
        participants:
          {
            type: array,
            description: 'Accepted participants, organizer first, without deleted or suspended accounts.',
            items: { $ref: '#/components/schemas/PublicUser' }
          }
        joinRequests:
          {
            type: array,
            description: 'Oldest first. Empty unless the caller is the organizer and the outing is planned.',
            items: { $ref: '#/components/schemas/PublicUser' }
          }
        invitationCode: { type: string, description: 'Absent unless the caller is the organizer and has created one.' }
        participationStatus: { $ref: '#/components/schemas/ParticipationStatus' }
        visibility: { $ref: '#/components/schemas/OutingVisibility' }
        status: { $ref: '#/components/schemas/OutingStatus' }
        notes: { type: string, description: Empty unless the caller is an accepted participant. }
        outcome: { $ref: '#/components/schemas/OutingOutcome' }
        conditionsNote: { type: string }
    OutingCreate:
      type: object
      description: activityType defaults to hiking or alpinism, from the summit's routeType. endsOn is at most 120 days after
        startAt.
      additionalProperties: false
      required: [ id, summitId, startAt, meetingPoint, maxParticipants, visibility ]
      properties:
        id: { type: string, format: uuid }
        summitId: { type: string, format: uuid }
        startAt: { type: string, format: date-time }
        endsOn: { type: string, format: date, nullable: true }
        activityType: { $ref: '#/components/schemas/ActivityType' }
        routeName: { type: string, maxLength: 100 }
        difficulty: { nullable: true, allOf: [ { $ref: '#/components/schemas/Difficulty' } ] }
        expectedReturnTime: { type: string, nullable: true, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        hasSnow: { type: boolean, nullable: true }
        hasGlacier: { type: boolean, nullable: true }
        hasAvalancheTerrain: { type: boolean, nullable: true }
        overnight: { nullable: true, allOf: [ { $ref: '#/components/schemas/Overnight' } ] }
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
        routeName: { type: string, maxLength: 100 }
        difficulty: { nullable: true, allOf: [ { $ref: '#/components/schemas/Difficulty' } ] }
        expectedReturnTime: { type: string, nullable: true, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        hasSnow: { type: boolean, nullable: true }
        hasGlacier: { type: boolean, nullable: true }
        hasAvalancheTerrain: { type: boolean, nullable: true }
        overnight: { nullable: true, allOf: [ { $ref: '#/components/schemas/Overnight' } ] }
        meetingPoint: { type: string, maxLength: 200 }
        maxParticipants: { type: integer, minimum: 1, maximum: 20 }
        visibility: { $ref: '#/components/schemas/OutingVisibility' }
        notes: { type: string, maxLength: 2000 }
    OutingPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Outing' } }
        nextCursor: { type: string, nullable: true }
    RecentOuting:
      type: object
      description: >-
        A caller who may see the outing gets outingId, its organizer as climber, participantCount and the result. Anyone
        else gets only postId, the post's author as climber, and date.
      required: [ date ]
      properties:
        date: { type: string, format: date, description: The first day in the summit's time zone. }
        climber: { $ref: '#/components/schemas/PublicUser' }
        outingId: { type: string, format: uuid }
        participantCount: { type: integer }
        postId: { type: string, format: uuid }
        outcome: { $ref: '#/components/schemas/OutingOutcome' }
        conditionsNote: { type: string }
    SummitOutings:
      type: object
      required: [ open, recent ]
      properties:
        open: { type: array, items: { $ref: '#/components/schemas/Outing' } }
        recent: { type: array, items: { $ref: '#/components/schemas/RecentOuting' } }
    Participation:
      type: object
      description: outing is absent once the caller may no longer see it.
      required: [ outingId, userId, status ]
      properties:
        outingId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ParticipationStatus' }
        outing: { $ref: '#/components/schemas/Outing' }
    ParticipationPatch:
      type: object
      additionalProperties: false
      required: [ status ]
      properties:
        status: { $ref: '#/components/schemas/ParticipationStatus' }
    InvitationRedemption:
      type: object
      additionalProperties: false
      required: [ code ]
      properties:
        code: { type: string, maxLength: 40, description: 'Case, spaces and punctuation are ignored.' }
    OutingChange:
      type: object
      description: The data of the outing_changed event, which participants and requesters receive.
      required: [ outingId, status ]
      properties:
        outingId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/OutingStatus' }
    SafetyPlanSave:
      type: object
      additionalProperties: false
      required: [ contactName, contactEmail, alarmAt ]
      properties:
        contactName: { type: string, minLength: 1, maxLength: 60, pattern: '[^\s\p{Z}]' }
        contactEmail: { type: string, minLength: 1, maxLength: 254 }
        alarmAt: { type: string, format: date-time }
        contactPhone: { type: string, maxLength: 30 }
        climberPhone: { type: string, maxLength: 30 }
        car: { type: string, maxLength: 120 }
        note: { type: string, maxLength: 1000 }
    SafetyPlanPatch:
      type: object
      additionalProperties: false
      properties:
        contactName: { type: string, minLength: 1, maxLength: 60, pattern: '[^\s\p{Z}]' }
        contactEmail: { type: string, minLength: 1, maxLength: 254 }
        alarmAt: { type: string, format: date-time }
        contactPhone: { type: string, maxLength: 30 }
        climberPhone: { type: string, maxLength: 30 }
        car: { type: string, maxLength: 120 }
        note: { type: string, maxLength: 1000 }
    SafetyPlanExtension:
      type: object
      additionalProperties: false
      required: [ alarmAt ]
      properties:
        alarmAt: { type: string, format: date-time }
    CheckIn:
      type: object
      additionalProperties: false
      required: [ coversParty ]
      properties:
        coversParty: { type: boolean }
        madeAt: { type: string, format: date-time, description: A partner's alarm that was set or extended later stays armed. }
    HomeContact:
      type: object
      required: [ contactName, contactEmail, contactPhone, climberPhone, car ]
      properties:
        contactName: { type: string }
        contactEmail: { type: string }
        contactPhone: { type: string }
        climberPhone: { type: string }
        car: { type: string }
    SafetyPlanStatus:
      type: string
      description: Only armed and alerted are cover. alerted means that the mail server has accepted the overdue mail.
      enum: [ armed, alerted, checked_in, declined, mail_refused, ended ]
    SafetyPlan:
      type: object
      required: [ outingId, summitName, timeZone, contact, note, alarmAt, status, isMailPending, isPageOutdated, pageUrl ]
      properties:
        outingId: { type: string, format: uuid }
        summitName: { type: string }
        timeZone: { type: string, description: The summit's. }
        contact: { $ref: '#/components/schemas/HomeContact' }
        note: { type: string }
        alarmAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/SafetyPlanStatus' }
        isMailPending: { type: boolean, description: The mail server has not yet accepted a mail that the contact is owed. }
        isPageOutdated: { type: boolean, description: 'The page withholds a route, meeting point or name that is newer than the last save.' }
        pageUrl: { type: string }
    SafetyOverview:
      type: object
      required: [ plans, partnerAlarmOutingIds ]
      properties:
        plans: { type: array, items: { $ref: '#/components/schemas/SafetyPlan' } }
        rememberedContact: { $ref: '#/components/schemas/HomeContact' }
        partnerAlarmOutingIds:
          type: array
          description: The caller's outings on which another participant's alarm is armed.
          items: { type: string, format: uuid }
    SafetyPlanChange:
      type: object
      required: [ outingId ]
      properties:
        outingId: { type: string, format: uuid }
    SharedListKind: { type: string, enum: [ checklist, team_gear ] }
    SharedListRow:
      type: object
      additionalProperties: false
      required: [ text, figure ]
      properties:
        text: { type: string, maxLength: 200 }
        figure: { type: string, maxLength: 40 }
        detail: { type: string, maxLength: 200 }
        warning: { type: string, maxLength: 200 }
        isHeading: { type: boolean, description: A heading starts a section. }
    SharedListContent:
      type: object
      description: The page's text, as the sharer previewed it.
      additionalProperties: false
      required: [ title, subtitle, total, summary, rows ]
      properties:
        title: { type: string, minLength: 1, maxLength: 130 }
        subtitle: { type: string, maxLength: 200 }
        total: { type: string, maxLength: 40 }
        summary: { type: string, maxLength: 100 }
        rows: { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/SharedListRow' } }
    SharedList:
      type: object
      required: [ kind, pageUrl, sharedAt ]
      properties:
        kind: { $ref: '#/components/schemas/SharedListKind' }
        pageUrl: { type: string }
        sharedAt: { type: string, format: date-time }
    SharedLists:
      type: object
      required: [ lists ]
      properties:
        lists: { type: array, description: At most one of each kind., items: { $ref: '#/components/schemas/SharedList' } }
    CalendarFile:
      type: object
      required: [ content ]
      properties:
        content: { type: string, description: The text of an .ics file. }
    GearOuting:
      type: object
      required: [ id, summitName, firstDay, lastDay, packedItemIds ]
      properties:
        id: { type: string, format: uuid }
        summitName: { type: string }
        firstDay: { type: string, format: date, description: In the summit's time zone. }
        lastDay: { type: string, format: date }
        packedItemIds: { type: array, items: { type: string, format: uuid } }
        outcome: { $ref: '#/components/schemas/OutingOutcome' }
        entryOutcomes: { type: object, description: By item id., additionalProperties: { $ref: '#/components/schemas/EntryOutcome' } }
    GearOutingPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GearOuting' } }
        nextCursor: { type: string, nullable: true }
    OutingOutcome: { type: string, enum: [ summited, turned_back ] }
    OutingResult:
      type: object
      additionalProperties: false
      properties:
        outcome: { $ref: '#/components/schemas/OutingOutcome' }
        conditionsNote: { type: string, maxLength: 500 }
    EntryOutcome: { type: string, enum: [ unused, damaged, fall, lost, used_up ] }
    DebriefEntry:
      type: object
      description: Without an outcome, the item was used as planned.
      additionalProperties: false
      required: [ gearItemId ]
      properties:
        gearItemId: { type: string, format: uuid }
        outcome: { $ref: '#/components/schemas/EntryOutcome' }
        packed: { type: boolean, description: Corrects whether the item went along. An outcome implies true. }
    DebriefPatch:
      type: object
      additionalProperties: false
      required: [ entries ]
      properties:
        entries: { type: array, minItems: 1, maxItems: 1000, items: { $ref: '#/components/schemas/DebriefEntry' } }
    SuggestionPatch:
      type: object
      additionalProperties: false
      required: [ essentialIds, isDismissed ]
      properties:
        essentialIds: { type: array, minItems: 1, maxItems: 100, items: { type: string, minLength: 1, maxLength: 60 } }
        isDismissed: { type: boolean }
    Acquisition: { type: string, enum: [ rent, borrow, buy ] }
    UnownedItem:
      type: object
      description: >-
        The item of an entry whose gearItemId is not in the inventory. Creating a gear item with that id moves the entry
        into the inventory.
      additionalProperties: false
      required: [ acquisition, name, category, weightG, gearType, isConsumable, isWeightEstimated ]
      properties:
        acquisition: { $ref: '#/components/schemas/Acquisition' }
        name: { type: string, minLength: 1, maxLength: 120, pattern: '[^\s\p{Z}]' }
        category: { $ref: '#/components/schemas/GearCategory' }
        weightG: { type: integer, minimum: 0, maximum: 50000 }
        gearType: { type: string, nullable: true, minLength: 1, maxLength: 60 }
        isConsumable: { type: boolean }
        isWeightEstimated: { type: boolean }
    UnownedItemPatch:
      type: object
      additionalProperties: false
      properties:
        acquisition: { $ref: '#/components/schemas/Acquisition' }
        name: { type: string, minLength: 1, maxLength: 120, pattern: '[^\s\p{Z}]' }
        category: { $ref: '#/components/schemas/GearCategory' }
        weightG: { type: integer, minimum: 0, maximum: 50000 }
        gearType: { type: string, nullable: true, minLength: 1, maxLength: 60 }
        isConsumable: { type: boolean }
        isWeightEstimated: { type: boolean }
    ChecklistItem:
      type: object
      description: The item as it is now while the outing is planned, and as it was once the outing is completed or cancelled.
      required: [ name, category, weightG, gearType, isConsumable, condition, expiresOn ]
      properties:
        name: { type: string }
        category: { $ref: '#/components/schemas/GearCategory' }
        weightG: { type: integer }
        gearType: { type: string, nullable: true }
        isConsumable: { type: boolean }
        condition: { $ref: '#/components/schemas/GearCondition' }
        expiresOn: { type: string, format: date, nullable: true }
        manufacturedOn: { type: string, format: date, nullable: true }
        firstUsedOn: { type: string, format: date, nullable: true }
        usageFrequency: { allOf: [ { $ref: '#/components/schemas/UsageFrequency' } ], nullable: true }
        lentUntil: { type: string, format: date, nullable: true }
        needsInspection: { type: boolean }
        isWeightEstimated: { type: boolean }
        acquisition: { $ref: '#/components/schemas/Acquisition' }
    ChecklistEntry:
      type: object
      description: Entries change until 14 days after the outing is completed or cancelled. A write after that answers 409.
      required: [ gearItemId, quantity, packed, wornQuantity, isTeam, carrierId, item ]
      properties:
        gearItemId: { type: string, format: uuid }
        quantity: { type: integer }
        packed: { type: boolean }
        wornQuantity: { type: integer, description: Capped at quantity. }
        isTeam: { type: boolean }
        carrierId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: 'The accepted participant or guest who carries a team item. Null means its owner, and so does a former participant in a write.'
          }
        item: { $ref: '#/components/schemas/ChecklistItem' }
        outcome: { $ref: '#/components/schemas/EntryOutcome' }
    Checklist:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChecklistEntry' } }
        nextCursor: { type: string, nullable: true }
        dismissedEssentialIds: { type: array, description: Only in the answer to GET., items: { type: string } }
    ChecklistEntryCreate:
      type: object
      additionalProperties: false
      required: [ gearItemId, quantity ]
      properties:
        gearItemId: { type: string, format: uuid }
        quantity: { type: integer, minimum: 1, maximum: 999 }
        wornQuantity: { type: integer, minimum: 0, maximum: 999 }
        isTeam: { type: boolean }
        unownedItem: { $ref: '#/components/schemas/UnownedItem' }
    ChecklistAddition:
      type: object
      additionalProperties: false
      required: [ entries ]
      properties:
        entries: { type: array, minItems: 1, maxItems: 1000, items: { $ref: '#/components/schemas/ChecklistEntryCreate' } }
    ChecklistPatch:
      type: object
      additionalProperties: false
      required: [ packed ]
      properties:
        packed: { type: boolean }
    PackingPatch:
      type: object
      additionalProperties: false
      required: [ packedIds, unpackedIds ]
      properties:
        packedIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
        unpackedIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
    PackingResult:
      type: object
      required: [ unlistedIds ]
      properties:
        unlistedIds: { type: array, description: The request's ids that are not on the checklist., items: { type: string, format: uuid } }
    ChecklistEntryPut:
      type: object
      additionalProperties: false
      required: [ quantity, packed ]
      properties:
        quantity: { type: integer, minimum: 1, maximum: 999 }
        packed: { type: boolean }
        wornQuantity: { type: integer, minimum: 0, maximum: 999 }
        isTeam: { type: boolean }
        carrierId: { type: string, format: uuid, nullable: true }
        unownedItem: { $ref: '#/components/schemas/UnownedItem' }
    ChecklistEntryPatch:
      type: object
      additionalProperties: false
      properties:
        quantity: { type: integer, minimum: 1, maximum: 999 }
        packed: { type: boolean }
        wornQuantity: { type: integer, minimum: 0, maximum: 999 }
        isTeam: { type: boolean }
        carrierId: { type: string, format: uuid, nullable: true }
        unownedItem: { $ref: '#/components/schemas/UnownedItemPatch' }
    GuestEntryPut:
      type: object
      additionalProperties: false
      required: [ guestId, name, category, weightG, gearType, isWeightEstimated, quantity, packed ]
      properties:
        guestId: { type: string, format: uuid }
        carrierId: { type: string, format: uuid, description: A participant or guest. Defaults to guestId. }
        name: { type: string, minLength: 1, maxLength: 120, pattern: '[^\s\p{Z}]' }
        category: { $ref: '#/components/schemas/GearCategory' }
        weightG: { type: integer, minimum: 0, maximum: 50000 }
        gearType: { type: string, nullable: true, minLength: 1, maxLength: 60 }
        isWeightEstimated: { type: boolean }
        quantity: { type: integer, minimum: 1, maximum: 999 }
        packed: { type: boolean }
    GuestEntryPatch:
      type: object
      additionalProperties: false
      properties:
        guestId: { type: string, format: uuid }
        carrierId: { type: string, format: uuid, description: A participant or guest. }
        name: { type: string, minLength: 1, maxLength: 120, pattern: '[^\s\p{Z}]' }
        category: { $ref: '#/components/schemas/GearCategory' }
        weightG: { type: integer, minimum: 0, maximum: 50000 }
        gearType: { type: string, nullable: true, minLength: 1, maxLength: 60 }
        isWeightEstimated: { type: boolean }
        quantity: { type: integer, minimum: 1, maximum: 999 }
        packed: { type: boolean }
    PartyMember:
      type: object
      description: A PublicUser, or a guest, who has no level.
      required: [ id, displayName, photoUrl ]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        level: { $ref: '#/components/schemas/Level' }
        photoUrl: { type: string, nullable: true }
    TeamMember:
      type: object
      description: The figures cover the member's whole checklist, whose personal entries are never listed.
      required: [ user, entryCount, packedCount, totalWeightG ]
      properties:
        user: { $ref: '#/components/schemas/PartyMember' }
        isGuest: { type: boolean, description: A guest's figures cover only the team gear that they bring. }
        coveredGear:
          {
            type: array,
            description: The personal required gear that the member lists in full and without a warning.,
            items: { $ref: '#/components/schemas/RequiredGear' }
          }
        entryCount: { type: integer }
        packedCount: { type: integer }
        totalWeightG: { type: integer }
        isWeightEstimated: { type: boolean, description: True if totalWeightG includes an estimate. }
    TeamEntry:
      type: object
      required: [ ownerId, carrierId, gearItemId, quantity, packed, item ]
      properties:
        ownerId: { type: string, format: uuid }
        carrierId: { type: string, format: uuid, description: Always a member. The owner unless the entry was handed over. }
        gearItemId: { type: string, format: uuid }
        quantity: { type: integer }
        packed: { type: boolean }
        item: { $ref: '#/components/schemas/ChecklistItem' }
    TeamGear:
      type: object
      required: [ members, entries ]
      properties:
        members: { type: array, items: { $ref: '#/components/schemas/TeamMember' } }
        entries: { type: array, items: { $ref: '#/components/schemas/TeamEntry' } }
    TeamProgressChange:
      type: object
      description: The data of the socket event team_progress_changed, which follows a partner's tick of personal gear.
      required: [ outingId, userId, packedCount ]
      properties:
        outingId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        packedCount: { type: integer }
    TeamGearChange:
      type: object
      description: The data of the socket event team_gear_changed, which tells a participant to reload the outing's team gear.
      required: [ outingId ]
      properties:
        outingId: { type: string, format: uuid }
    NotificationCategory:
      type: string
      description: The mail of every category but account can be switched off.
      enum: [ join_requests, request_answers, outing_changes, team_gear, bookings, comments, messages, account ]
    NotificationSubjectType: { type: string, enum: [ outing, team_gear, booking, post, guide_application, guide_review ] }
    Notification:
      type: object
      description: Also the data of the socket's notification event. actor is absent if there is none or that account is gone.
      required: [ id, kind, category, text, detail, subjectType, subjectId, isRead, createdAt ]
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
      required: [ items, nextCursor, unreadCount ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
        unreadCount: { type: integer, description: Across all pages. }
    NotificationsRead:
      type: object
      additionalProperties: false
      required: [ throughId ]
      properties:
        throughId: { type: string, format: uuid, description: This notification and all older ones. }
    MailSettings:
      type: object
      required: [ disabledCategories ]
      properties:
        disabledCategories: { type: array, items: { $ref: '#/components/schemas/NotificationCategory' } }
    MailSetting:
      type: object
      additionalProperties: false
      required: [ isEnabled ]
      properties:
        isEnabled: { type: boolean }
    ResourceCheck:
      type: object
      additionalProperties: false
      required: [ etags ]
      properties:
        etags:
          type: object
          description: Maps the path and query of each GET request to the ETag of its last response.
          maxProperties: 100
          additionalProperties: { type: string, minLength: 1, maxLength: 100 }
        loadUrls:
          type: array
          description: The path and query of each GET request to answer in responses.
          maxItems: 100
          items: { type: string }
    ResourceResponse:
      type: object
      required: [ url, etag, body ]
      properties:
        url: { type: string }
        etag: { type: string }
        body: { description: The JSON body., x-go-type: json.RawMessage }
    ResourceChanges:
      type: object
      required: [ changedUrls ]
      properties:
        changedUrls: { type: array, items: { type: string } }
        responses:
          type: array
          description: The loadUrls that answer 200 with at most 50 kB of JSON. The others need a request of their own.
          items: { $ref: '#/components/schemas/ResourceResponse' }
    OwnWrite:
      type: object
      description: The data of the socket event own_write, which follows each successful HTTP write of the socket's user.
      required: [ clientId ]
      properties:
        clientId: { type: string, description: "The write's X-Client-Id header, by which an app recognizes its own writes." }
    SocketEvents:
      type: object
      description: Maps the type of each event that the server publishes to the schema of its data.
      properties:
        own_write: { $ref: '#/components/schemas/OwnWrite' }
        outing_changed: { $ref: '#/components/schemas/OutingChange' }
        safety_plan_changed: { $ref: '#/components/schemas/SafetyPlanChange' }
        team_progress_changed: { $ref: '#/components/schemas/TeamProgressChange' }
        team_gear_changed: { $ref: '#/components/schemas/TeamGearChange' }
        notification: { $ref: '#/components/schemas/Notification' }
        message: { $ref: '#/components/schemas/Message' }
        read: { $ref: '#/components/schemas/ReadEvent' }
        typing: { $ref: '#/components/schemas/TypingEvent' }
        thread_changed: { $ref: '#/components/schemas/ThreadReference' }
        post_changed: { $ref: '#/components/schemas/PostReference' }
    SocketError:
      type: object
      description: The data of the socket's error event. status is the HTTP status of the same refusal.
      required: [ status, code, message ]
      properties:
        status: { type: integer }
        code: { type: string }
        message: { type: string }
    MediaPurpose: { type: string, enum: [ post, chat, profile, certificate ] }
    Media:
      type: object
      description: >-
        URLs are relative to the API and need the bearer token. An operation that attaches an expired upload answers 422
        media_missing, with the ids to upload again as the keys of fields.
      required: [ id, url, thumbnailUrl, contentType, width, height ]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        thumbnailUrl: { type: string, description: The same as url for a PDF. }
        contentType: { type: string }
        width: { type: integer, description: 'In pixels, or 0 for a PDF.' }
        height: { type: integer, description: 'In pixels, or 0 for a PDF.' }
    ThreadKind: { type: string, enum: [ direct, outing ] }
    Thread:
      type: object
      description: Deleted and suspended accounts are absent from members, and so are their messages.
      required: [ id, kind, members, lastSequence, unreadCount, canSend ]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ThreadKind' }
        outing: { $ref: '#/components/schemas/ThreadOuting' }
        members: { type: array, description: Includes the caller., items: { $ref: '#/components/schemas/ThreadMember' } }
        lastSequence: { type: integer }
        lastMessage: { $ref: '#/components/schemas/Message' }
        unreadCount: { type: integer, description: Counted up to 100. }
        canSend: { type: boolean, description: 'False in a direct thread whose other member is gone, or blocked without an open booking.' }
        isMuted: { type: boolean, description: Present when the caller has muted the thread. }
    ThreadMembershipPatch:
      type: object
      additionalProperties: false
      properties:
        isMuted: { type: boolean }
        hasLeft: { type: boolean }
    BlockExceptions:
      type: object
      required: [ summitNames, hasOpenBooking ]
      properties:
        summitNames: { type: array, description: The summits of the planned outings that both users are on., items: { type: string } }
        hasOpenBooking: { type: boolean }
    PostReference:
      type: object
      required: [ postId ]
      properties:
        postId: { type: string, format: uuid }
    ThreadOuting:
      type: object
      required: [ id, startAt, summit ]
      properties:
        id: { type: string, format: uuid }
        startAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time, description: The end of the last day. }
        status: { $ref: '#/components/schemas/OutingStatus' }
        summit: { $ref: '#/components/schemas/Summit' }
    ThreadMember:
      type: object
      required: [ user, readSequence ]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
        readSequence: { type: integer, description: 'The last message that this member has read, or 0.' }
    ThreadPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        olderUnreadCount:
          {
            type: integer,
            description: 'The unread messages of the threads after this page, up to 100. Absent on the last page.'
          }
        nextCursor: { type: string, nullable: true }
    DirectThreadRequest:
      type: object
      additionalProperties: false
      required: [ userId ]
      properties:
        userId: { type: string, format: uuid }
    Message:
      type: object
      description: Also the data of the server's message and message_ack events.
      required: [ id, threadId, sequence, author, body, sentAt ]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        sequence: { type: integer, description: Counts from 1 in each thread. }
        author: { $ref: '#/components/schemas/PublicUser' }
        body: { type: string }
        media: { $ref: '#/components/schemas/Media' }
        sentAt: { type: string, format: date-time, description: When the server stored it. }
        writtenAt: { type: string, format: date-time, description: Present when the message was delayed by 2 minutes or more. }
    MessagePage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
    MessageCreate:
      type: object
      description: The data of the app's message frame. It needs a body, a mediaUrl or both.
      required: [ id, threadId, body ]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        body: { type: string, maxLength: 4000 }
        mediaUrl: { type: string, description: The url of the author's own upload for chat. }
        delaySeconds: { type: integer, description: 'How long the message waited on the phone. A duration, because the clock of a phone can be wrong.' }
    ThreadReference:
      type: object
      description: The data of the app's join_thread and typing frames, and of the thread_changed event.
      required: [ threadId ]
      properties:
        threadId: { type: string, format: uuid }
    ThreadRead:
      type: object
      description: The data of the app's read frame.
      required: [ threadId, sequence ]
      properties:
        threadId: { type: string, format: uuid }
        sequence: { type: integer }
    ReadEvent:
      type: object
      description: The data of the server's read event.
      required: [ threadId, userId, sequence ]
      properties:
        threadId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        sequence: { type: integer }
    TypingEvent:
      type: object
      description: The data of the server's typing event.
      required: [ threadId, userId ]
      properties:
        threadId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
    Post:
      type: object
      required:
        [
          id,
          author,
          summit,
          outingId,
          caption,
          photoUrls,
          thumbnailUrl,
          likeCount,
          commentCount,
          isLiked,
          hidden,
          createdAt
        ]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/PublicUser' }
        summit: { $ref: '#/components/schemas/PostSummit' }
        outingId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: Null also for a private outing that the caller is not on.
          }
        caption: { type: string }
        photoUrls: { type: array, items: { type: string } }
        thumbnailUrl: { type: string, description: The thumbnail of the first photo. }
        likeCount: { type: integer }
        commentCount: { type: integer, description: The comments that the caller may see. }
        isLiked: { type: boolean, description: Whether the caller likes the post. }
        hidden: { type: boolean, description: Hidden by reports pending review. Only its author sees such a post. }
        createdAt: { type: string, format: date-time }
    PostSummit:
      type: object
      required: [ id, name, altitudeM, difficulty ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        altitudeM: { type: integer }
        difficulty: { nullable: true, allOf: [ { $ref: '#/components/schemas/Difficulty' } ] }
    PostCreate:
      type: object
      additionalProperties: false
      required: [ id, summitId, caption, photoIds ]
      properties:
        id: { type: string, format: uuid }
        summitId: { type: string, format: uuid }
        outingId:
          {
            type: string,
            format: uuid,
            description: 'An outing to the same summit that the caller is on, and that has started.'
          }
        caption: { type: string, maxLength: 2000 }
        photoIds:
          {
            type: array,
            description: The caller's uploads with the purpose post.,
            minItems: 1,
            maxItems: 10,
            uniqueItems: true,
            items: { type: string, format: uuid }
          }
    PostLikeUpdate:
      type: object
      additionalProperties: false
      required: [ isLiked ]
      properties:
        isLiked: { type: boolean }
    PostPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { type: string, nullable: true }
    Comment:
      type: object
      required: [ id, postId, author, body, createdAt ]
      properties:
        id: { type: string, format: uuid }
        postId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/PublicUser' }
        body: { type: string }
        createdAt: { type: string, format: date-time }
    CommentCreate:
      type: object
      additionalProperties: false
      required: [ id, body ]
      properties:
        id: { type: string, format: uuid }
        body: { type: string, minLength: 1, maxLength: 1000, pattern: '[^\s\p{Z}]' }
    CommentResult:
      type: object
      required: [ comment, post ]
      properties:
        comment: { $ref: '#/components/schemas/Comment' }
        post: { $ref: '#/components/schemas/Post' }
    CommentPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        nextCursor: { type: string, nullable: true }
    GuideStatus: { type: string, enum: [ pending, verified, rejected, revoked ] }
    GuideDecision: { type: string, enum: [ verify, reject, revoke ] }
    Currency: { type: string, enum: [ CHF, EUR, GBP, NOK, SEK, PLN, CZK, USD, CAD, NZD, AUD, JPY, NPR, INR, PEN, CLP, ARS ] }
    Language:
      {
        type: string,
        description: An ISO 639-1 code.,
        enum: [ en, de, fr, it, es, pt, nl, 'no', sv, pl, cs, sl, ru, ja, zh, ko, hi, ne ]
      }
    GuideProfile:
      type: object
      additionalProperties: false
      required: [ bio, specialties, languages, dayRateCents, currency, areaName, lat, lng, radiusKm ]
      properties:
        bio: { type: string, minLength: 1, maxLength: 1000, pattern: '[^\s\p{Z}]' }
        specialties: { type: array, minItems: 1, maxItems: 5, uniqueItems: true, items: { $ref: '#/components/schemas/ActivityType' } }
        languages: { type: array, minItems: 1, maxItems: 8, uniqueItems: true, items: { $ref: '#/components/schemas/Language' } }
        dayRateCents:
          {
            type: integer,
            minimum: 1,
            maximum: 1000000000,
            description: 'In the minor unit of the currency. JPY and CLP have none.'
          }
        currency: { $ref: '#/components/schemas/Currency' }
        areaName: { type: string, minLength: 1, maxLength: 200, pattern: '[^\s\p{Z}]' }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        radiusKm: { type: integer, minimum: 1, maximum: 500 }
        maxPartySize: { type: integer, minimum: 1, maximum: 20, description: Absent if the guide has set none. }
    GuideProfilePatch:
      type: object
      additionalProperties: false
      properties:
        bio: { type: string, minLength: 1, maxLength: 1000, pattern: '[^\s\p{Z}]' }
        specialties: { type: array, minItems: 1, maxItems: 5, uniqueItems: true, items: { $ref: '#/components/schemas/ActivityType' } }
        languages: { type: array, minItems: 1, maxItems: 8, uniqueItems: true, items: { $ref: '#/components/schemas/Language' } }
        dayRateCents: { type: integer, minimum: 1, maximum: 1000000000 }
        currency: { $ref: '#/components/schemas/Currency' }
        areaName: { type: string, minLength: 1, maxLength: 200, pattern: '[^\s\p{Z}]' }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        radiusKm: { type: integer, minimum: 1, maximum: 500 }
        maxPartySize: { type: integer, minimum: 1, maximum: 20 }
    DayList:
      type: object
      required: [ dates ]
      properties:
        dates: { type: array, description: Earliest first., items: { type: string, format: date } }
    BlockedDayChange:
      type: object
      additionalProperties: false
      required: [ date, isBlocked ]
      properties:
        date: { type: string, format: date }
        isBlocked: { type: boolean }
    Guide:
      type: object
      required: [ user, profile ]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
        profile: { $ref: '#/components/schemas/GuideProfile' }
        distanceKm: { type: number, format: double, description: Great-circle distance. Absent without a position or home area. }
    GuidePage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Guide' } }
        nextCursor: { type: string, nullable: true }
    GuidePin:
      type: object
      required: [ id, displayName, photoUrl, areaName, lat, lng ]
      properties:
        areaName: { type: string }
        id: { type: string, format: uuid }
        displayName: { type: string }
        photoUrl: { type: string, nullable: true }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    GuidePinList:
      type: object
      required: [ items ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GuidePin' } }
    GuideApplication:
      type: object
      description: Only the applicant and moderators see this.
      required: [ user, profile, status, rejectionReason, submittedAt ]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
        profile: { $ref: '#/components/schemas/GuideProfile' }
        certificate: { $ref: '#/components/schemas/Media' }
        status: { $ref: '#/components/schemas/GuideStatus' }
        rejectionReason: { type: string, description: Empty unless the status is rejected or revoked. }
        submittedAt: { type: string, format: date-time }
    OwnGuideApplication:
      type: object
      description: application is absent if the caller has never applied.
      properties:
        application: { $ref: '#/components/schemas/GuideApplication' }
    GuideApplicationPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GuideApplication' } }
        nextCursor: { type: string, nullable: true }
    GuideApplicationSubmission:
      type: object
      additionalProperties: false
      required: [ profile, certificateId ]
      properties:
        profile: { $ref: '#/components/schemas/GuideProfile' }
        certificateId: { type: string, format: uuid, description: The caller's upload with the purpose certificate. }
    GuideReview:
      type: object
      additionalProperties: false
      required: [ decision, submittedAt ]
      properties:
        decision: { $ref: '#/components/schemas/GuideDecision' }
        submittedAt: { type: string, format: date-time, description: That of the application which the moderator read. Another answers 409. }
        reason: { type: string, maxLength: 500, description: Required to reject or revoke. The applicant sees it. }
    BookingStatus:
      type: string
      description: accepted and paid belong to the payment mode card, and confirmed to direct.
      enum: [ requested, accepted, confirmed, declined, paid, cancelled, completed ]
    PaymentMode:
      type: string
      description: With direct, the client pays the guide outside the app.
      enum: [ card, direct ]
    BookingSide: { type: string, enum: [ client, guide ] }
    BookingScope: { type: string, enum: [ open, closed ] }
    BookingCloseReason:
      type: string
      description: Why a booking was declined or cancelled. guide and client name the side that did it.
      enum: [ guide, client, expired, unpaid, outing_cancelled, guide_unavailable, day_taken ]
    PaymentStatus:
      type: string
      description: processing means that the processor's answer is still unknown. The guide sees none in place of declined.
      enum: [ none, processing, held, declined, lapsed, charged, releasing, released, refunding, refunded ]
    PaymentAvailability:
      type: object
      required: [ isAvailable ]
      properties:
        isAvailable: { type: boolean }
    Booking:
      type: object
      description: guide and client are absent once that account is deleted or suspended. An instant is absent until its step
        has happened.
      required: [ id, side, summit, date, dayCount, partySize, message, amountCents, currency, status, paymentMode, paymentStatus, refundDeadline ]
      properties:
        id: { type: string, format: uuid }
        side: { $ref: '#/components/schemas/BookingSide' }
        guide: { $ref: '#/components/schemas/PublicUser' }
        client: { $ref: '#/components/schemas/PublicUser' }
        summit: { $ref: '#/components/schemas/Summit' }
        outingId: { type: string, format: uuid, description: The linked outing. The guide sees it once they have accepted. }
        date: { type: string, format: date, description: 'The first day, in the summit''s time zone.' }
        dayCount: { type: integer }
        paymentMode: { $ref: '#/components/schemas/PaymentMode' }
        partySize: { type: integer }
        message: { type: string }
        amountCents: { type: integer, description: 'The day rate at request time times dayCount, in the minor unit of the currency.' }
        currency: { $ref: '#/components/schemas/Currency' }
        status: { $ref: '#/components/schemas/BookingStatus' }
        closeReason: { $ref: '#/components/schemas/BookingCloseReason' }
        paymentStatus: { $ref: '#/components/schemas/PaymentStatus' }
        refundDeadline: { type: string, format: date-time, description: The last instant at which the client's cancellation refunds a card payment. }
        dueAt:
          {
            type: string,
            format: date-time,
            description: 'When an open booking expires, is cancelled as unpaid, or completes.'
          }
        authorizedAt: { type: string, format: date-time, description: When the request reached the guide. }
        acceptedAt: { type: string, format: date-time }
        paidAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
    BookingPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        nextCursor: { type: string, nullable: true }
    BookingCreate:
      type: object
      additionalProperties: false
      required: [ id, guideId, summitId, date, partySize ]
      properties:
        id: { type: string, format: uuid }
        guideId: { type: string, format: uuid }
        summitId: { type: string, format: uuid }
        outingId: { type: string, format: uuid, description: A planned outing that the caller organizes. }
        date: { type: string, format: date, description: 'From tomorrow to two years ahead, in the summit''s time zone.' }
        partySize: { type: integer, minimum: 1, maximum: 20 }
        message: { type: string, maxLength: 1000 }
        dayCount: { type: integer, minimum: 1, maximum: 14, description: Consecutive days from date. Defaults to 1. }
        expectedTerms: { $ref: '#/components/schemas/BookingTerms' }
    BookingTerms:
      type: object
      description: What the client was shown. If the current terms differ, the request answers 409 terms_changed.
      additionalProperties: false
      required: [ dayRateCents, currency, paymentMode ]
      properties:
        dayRateCents: { type: integer, minimum: 1, maximum: 1000000000 }
        currency: { $ref: '#/components/schemas/Currency' }
        paymentMode: { $ref: '#/components/schemas/PaymentMode' }
    BookingOutingLink:
      type: object
      additionalProperties: false
      required: [ outingId ]
      properties:
        outingId: { type: string, format: uuid }
    CardAuthorization:
      type: object
      additionalProperties: false
      required: [ cardToken ]
      properties:
        cardToken:
          {
            type: string,
            maxLength: 500,
            pattern: '[A-Za-z]',
            description: The processor's token. The pattern refuses a card number.
          }
    BookingCancellation:
      type: object
      additionalProperties: false
      properties:
        expectsRefund: { type: boolean }
    AssistantAnswerKind:
      type: string
      enum: [ answer, emergency, refuse_off_topic, refuse_dangerous, no_match ]
    AssistantQuestion:
      type: object
      additionalProperties: false
      required: [ text ]
      properties:
        id: { type: string, format: uuid, description: Repeating an id streams the stored answer and does not count. }
        text: { type: string, minLength: 1, maxLength: 1000 }
        summitId: { type: string, format: uuid, description: The summit that the user asks from. An unknown id is ignored. }
        outingId: { type: string, format: uuid, description: The outing that the user chose on the previous answer's card. }
    AssistantIntent:
      type: string
      enum: [ gear_warnings, missing_essentials, unpacked_items, pack_weight, team_gear, meeting, daylight, packing_list ]
    AssistantCard:
      type: object
      description: Asks the app to answer from the user's own data. Without outingId, the app asks which outing is meant.
      required: [ intent ]
      properties:
        intent: { $ref: '#/components/schemas/AssistantIntent' }
        outingId: { type: string, format: uuid }
        summitId: { type: string, format: uuid, description: Present for packing_list. }
        month: { type: integer, description: 'From 1 to 12, if a packing_list question names one.' }
    AssistantQuota:
      type: object
      required: [ limit, remainingCount, resetsAt ]
      properties:
        limit: { type: integer }
        remainingCount: { type: integer }
        resetsAt: { type: string, format: date-time }
    AssistantStartEvent:
      type: object
      required: [ kind, quota ]
      properties:
        kind: { $ref: '#/components/schemas/AssistantAnswerKind' }
        quota: { $ref: '#/components/schemas/AssistantQuota' }
        card: { $ref: '#/components/schemas/AssistantCard' }
        situationIds: { type: array, items: { type: string } }
    AssistantDeltaEvent:
      type: object
      required: [ text ]
      properties:
        text: { type: string }
    AssistantEndEvent:
      type: object
      required: [ question, answer ]
      properties:
        question: { $ref: '#/components/schemas/AssistantTurn' }
        answer: { $ref: '#/components/schemas/AssistantTurn' }
    AssistantTurn:
      type: object
      required: [ id, userId, role, text, followUps, createdAt ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        role: { type: string, enum: [ user, assistant ] }
        text: { type: string, description: "An answer is Markdown, limited to paragraphs, '# ' headings and '- ' list items." }
        kind: { $ref: '#/components/schemas/AssistantAnswerKind' }
        followUps: { type: array, items: { type: string } }
        card: { $ref: '#/components/schemas/AssistantCard' }
        situationIds:
          { type: array, items: { type: string }, description: 'The situations of first_aid.json that an emergency reply offers, likeliest first.' }
        createdAt: { type: string, format: date-time }
    AssistantTurnPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AssistantTurn' } }
        nextCursor: { type: string, nullable: true }
    BlockedUserPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PublicUser' } }
        nextCursor: { type: string, nullable: true }
    ReportTargetType: { type: string, enum: [ post, comment, message, user ] }
    ReportAction:
      type: string
      description: dismiss restores a post that reports hid. remove deletes a post, comment or message. suspend does too, and suspends
        the user.
      enum: [ dismiss, remove, suspend ]
    ReportCreate:
      type: object
      additionalProperties: false
      required: [ targetType, targetId, reason ]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { type: string, minLength: 1, maxLength: 500, pattern: '[^\s\p{Z}]' }
    ReportResolution:
      type: object
      additionalProperties: false
      required: [ action ]
      properties:
        action: { $ref: '#/components/schemas/ReportAction' }
    ReportCase:
      type: object
      required: [ id, targetType, targetId, user, text, photoUrls, hidden, reportCount, reasons, createdAt ]
      properties:
        id: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/PublicUser' }
        text: { type: string, description: The post's caption or the body of the comment or message. }
        photoUrls: { type: array, items: { type: string } }
        hidden: { type: boolean, description: Whether reports hide the post. }
        reportCount: { type: integer }
        reasons: { type: array, description: The 10 most frequent reasons., items: { $ref: '#/components/schemas/ReportReason' } }
        createdAt: { type: string, format: date-time }
    ReportReason:
      type: object
      required: [ reason, count ]
      properties:
        reason: { type: string }
        count: { type: integer }
    ReportCasePage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportCase' } }
        nextCursor: { type: string, nullable: true }
    Suspension:
      type: object
      required: [ user, suspendedAt ]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
        suspendedAt: { type: string, format: date-time }
    SuspensionPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Suspension' } }
        nextCursor: { type: string, nullable: true }
