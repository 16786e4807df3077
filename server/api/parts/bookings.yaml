paths:
  /payments/availability:
    get:
      operationId: getPaymentAvailability
      responses:
        '200': { description: Whether a card processor is configured., content: { application/json: { schema: { $ref: '#/components/schemas/PaymentAvailability' } } } }
        default: { $ref: '#/components/responses/Error' }
  /bookings:
    get:
      operationId: listBookings
      summary: >-
        The caller's bookings whose card was authorized. Open: requested, accepted or paid, soonest first.
        Closed: the others, latest first.
      parameters:
        - { name: side, in: query, description: Defaults to client., schema: { $ref: '#/components/schemas/BookingSide' } }
        - { name: scope, in: query, description: Defaults to open., schema: { $ref: '#/components/schemas/BookingScope' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { description: A page of bookings., content: { application/json: { schema: { $ref: '#/components/schemas/BookingPage' } } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createBooking
      summary: Stores a draft, in place of the caller's other drafts. The guide sees it once authorizeBooking has succeeded.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/BookingCreate' } } } }
      responses:
        '201': { description: The stored booking., content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } } }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}:
    get:
      operationId: getBooking
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The booking., content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } } }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/authorize:
    post:
      operationId: authorizeBooking
      summary: >-
        Client only. Places a hold unless there is one. Safe to repeat. Answers 402 card_declined, or 503 payment_unconfirmed if the processor's answer is unknown.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/CardAuthorization' } } } }
      responses:
        '200': { description: The booking., content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } } }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/capture:
    post:
      operationId: captureBooking
      summary: >-
        Client only, once accepted. Charges the hold, after authorizing a lapsed one again. Safe to repeat. Fails like authorizeBooking.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The booking., content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } } }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/accept:
    post:
      operationId: acceptBooking
      summary: >-
        Guide only. Safe to repeat.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The booking., content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } } }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/decline:
    post:
      operationId: declineBooking
      summary: >-
        Guide only, on a request. Safe to repeat.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The booking., content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } } }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      summary: >-
        Either side. Safe to repeat. With expectsRefund, answers 409 refund_unavailable in place of keeping a payment.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/BookingCancellation' } } } }
      responses:
        '200': { description: The booking., content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BookingStatus: { type: string, enum: [requested, accepted, declined, paid, cancelled, completed] }
    BookingSide: { type: string, enum: [client, guide] }
    BookingScope: { type: string, enum: [open, closed] }
    BookingCloseReason:
      type: string
      description: Why a booking was declined or cancelled. guide and client name the side that did it.
      enum: [guide, client, expired, unpaid, outing_cancelled, guide_unavailable]
    PaymentStatus:
      type: string
      description: processing means that the processor's answer is still unknown. The guide sees none in place of declined.
      enum: [none, processing, held, declined, lapsed, charged, releasing, released, refunding, refunded]
    PaymentAvailability:
      type: object
      required: [isAvailable]
      properties:
        isAvailable: { type: boolean }
    Booking:
      type: object
      description: guide and client are absent once that account is deleted or suspended. An instant is absent until its step has happened.
      required: [id, side, summit, date, partySize, message, amountCents, currency, status, paymentStatus, refundDeadline]
      properties:
        id: { type: string, format: uuid }
        side: { $ref: '#/components/schemas/BookingSide' }
        guide: { $ref: '#/components/schemas/PublicUser' }
        client: { $ref: '#/components/schemas/PublicUser' }
        summit: { $ref: '#/components/schemas/Summit' }
        outingId: { type: string, format: uuid, description: The linked outing. Only the client sees it. }
        date: { type: string, format: date, description: In the summit's time zone. }
        partySize: { type: integer }
        message: { type: string }
        amountCents: { type: integer, description: 'The day rate at request time, in the minor unit of the currency.' }
        currency: { $ref: '#/components/schemas/Currency' }
        status: { $ref: '#/components/schemas/BookingStatus' }
        closeReason: { $ref: '#/components/schemas/BookingCloseReason' }
        paymentStatus: { $ref: '#/components/schemas/PaymentStatus' }
        refundDeadline: { type: string, format: date-time, description: The last instant at which the client's cancellation refunds. }
        dueAt: { type: string, format: date-time, description: 'When an open booking expires, is cancelled as unpaid, or completes.' }
        authorizedAt: { type: string, format: date-time }
        acceptedAt: { type: string, format: date-time }
        paidAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
    BookingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        nextCursor: { type: string, nullable: true }
    BookingCreate:
      type: object
      additionalProperties: false
      required: [id, guideId, summitId, date, partySize]
      properties:
        id: { type: string, format: uuid }
        guideId: { type: string, format: uuid }
        summitId: { type: string, format: uuid }
        outingId: { type: string, format: uuid, description: A planned outing that the caller organizes. }
        date: { type: string, format: date, description: 'From tomorrow to two years ahead, in the summit''s time zone.' }
        partySize: { type: integer, minimum: 1, maximum: 20 }
        message: { type: string, maxLength: 1000 }
    CardAuthorization:
      type: object
      additionalProperties: false
      required: [cardToken]
      properties:
        cardToken: { type: string, maxLength: 500, pattern: '[A-Za-z]', description: The processor's token. The pattern refuses a card number. }
    BookingCancellation:
      type: object
      additionalProperties: false
      properties:
        expectsRefund: { type: boolean }
