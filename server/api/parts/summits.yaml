paths:
  /summits:
    get:
      operationId: listSummits
      summary: Summits by name. With q, those that contain it, ignoring case, accents and punctuation; names that start with it come first. A q under 3 characters matches only the start.
      parameters:
        - { name: q, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 100 } }
        - { name: isArchived, in: query, description: Lists archived summits instead. Moderators only., schema: { type: boolean } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { description: A page of summits., content: { application/json: { schema: { $ref: '#/components/schemas/SummitPage' } } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSummit
      summary: Moderators only.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SummitCreate' } } } }
      responses:
        '201': { description: The stored summit., content: { application/json: { schema: { $ref: '#/components/schemas/Summit' } } } }
        default: { $ref: '#/components/responses/Error' }
  /summits/{id}:
    get:
      operationId: getSummit
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The summit., content: { application/json: { schema: { $ref: '#/components/schemas/Summit' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateSummit
      summary: Moderators only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SummitPatch' } } } }
      responses:
        '200': { description: The summit., content: { application/json: { schema: { $ref: '#/components/schemas/Summit' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSummit
      summary: Deletes a summit, or archives it if an outing, post or booking refers to it. Moderators only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: What became of the summit., content: { application/json: { schema: { $ref: '#/components/schemas/SummitRemoval' } } } }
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
        - { name: difficulty, in: query, schema: { type: array, maxItems: 6, items: { $ref: '#/components/schemas/Difficulty' } } }
        - { name: minAltitudeM, in: query, schema: { type: integer, minimum: 0, maximum: 9000 } }
        - { name: maxAltitudeM, in: query, schema: { type: integer, minimum: 0, maximum: 9000 } }
      responses:
        '200': { description: 'The summits, highest first.', content: { application/json: { schema: { $ref: '#/components/schemas/ViewportSummits' } } } }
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
      operationId: getSurroundings
      summary: The place nearest to a position, and the summits within 200 m of it. Moderators only.
      parameters:
        - { name: lat, in: query, required: true, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
        - { name: lng, in: query, required: true, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
      responses:
        '200': { description: The surroundings., content: { application/json: { schema: { $ref: '#/components/schemas/Surroundings' } } } }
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
        isArchived: { type: boolean, description: Present only when true. }
    SummitPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Summit' } }
        nextCursor: { type: string, nullable: true }
    SummitCreate:
      type: object
      additionalProperties: false
      required: [name, altitudeM, difficulty, lat, lng, region, routeType]
      properties:
        id: { type: string, format: uuid, description: Generated by the server if absent. }
        name: { type: string, minLength: 1, maxLength: 100, pattern: '[^\s\p{Z}]' }
        altitudeM: { type: integer, minimum: 1, maximum: 9000 }
        difficulty: { $ref: '#/components/schemas/Difficulty' }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        region: { type: string, minLength: 1, maxLength: 120, pattern: '[^\s\p{Z}]' }
        routeType: { $ref: '#/components/schemas/RouteType' }
        description: { type: string, maxLength: 2000 }
        timeZone: { type: string, maxLength: 60, description: That of the nearest place if absent or empty. }
    SummitPatch:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 100, pattern: '[^\s\p{Z}]' }
        altitudeM: { type: integer, minimum: 1, maximum: 9000 }
        difficulty: { $ref: '#/components/schemas/Difficulty' }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        region: { type: string, minLength: 1, maxLength: 120, pattern: '[^\s\p{Z}]' }
        routeType: { $ref: '#/components/schemas/RouteType' }
        description: { type: string, maxLength: 2000 }
        timeZone: { type: string, minLength: 1, maxLength: 60 }
        isArchived: { type: boolean }
    SummitRemoval:
      type: object
      required: [isArchived]
      properties:
        isArchived: { type: boolean, description: False if the summit no longer exists. }
    ViewportSummits:
      type: object
      required: [items, isTruncated]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Summit' } }
        isTruncated: { type: boolean, description: True if lower summits were left out. }
    CatalogCenter:
      type: object
      required: [center]
      properties:
        center: { nullable: true, description: Null while the catalog is empty., allOf: [{ $ref: '#/components/schemas/MapCenter' }] }
    MapCenter:
      type: object
      required: [lat, lng]
      properties:
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    Surroundings:
      type: object
      required: [nearestPlace, summits]
      properties:
        nearestPlace: { $ref: '#/components/schemas/Place' }
        summits: { type: array, description: Includes archived summits., items: { $ref: '#/components/schemas/Summit' } }
