paths:
  /summits:
    get:
      operationId: listSummits
      summary: Summits by name. With q, those that contain it, ignoring case, accents and punctuation; names that start with it come first.
      parameters:
        - { name: q, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { description: A page of summits., content: { application/json: { schema: { $ref: '#/components/schemas/SummitPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /summits/{id}:
    get:
      operationId: getSummit
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The summit., content: { application/json: { schema: { $ref: '#/components/schemas/Summit' } } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Difficulty: { type: string, enum: [F, PD, AD, D, TD, ED] }
    RouteType: { type: string, enum: [hike, exposed_hike, high_altitude_hike, mountaineering] }
    Summit:
      type: object
      required: [id, name, altitudeM, difficulty, lat, lng, region, description, timeZone, routeType]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        altitudeM: { type: integer }
        difficulty: { $ref: '#/components/schemas/Difficulty' }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        region: { type: string }
        description: { type: string }
        timeZone: { type: string, description: An IANA time zone name. }
        routeType: { $ref: '#/components/schemas/RouteType' }
    SummitPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Summit' } }
        nextCursor: { type: string, nullable: true }
