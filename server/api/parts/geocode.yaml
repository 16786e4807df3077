paths:
  /geocode:
    get:
      operationId: searchPlaces
      summary: Up to 8 towns and villages, best match first. Text after a comma narrows by region or country.
      parameters:
        - { name: q, in: query, required: true, allowEmptyValue: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200': { description: The matching places., content: { application/json: { schema: { $ref: '#/components/schemas/PlacePage' } } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Place:
      type: object
      required: [name, region, country, lat, lng, timeZone]
      properties:
        name: { type: string }
        region: { type: string, description: Empty if unknown. }
        country: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        timeZone: { type: string }
    PlacePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Place' } }
        nextCursor: { type: string, nullable: true, description: Always null. }
