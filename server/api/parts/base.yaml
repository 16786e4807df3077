openapi: 3.0.3
info:
  title: Firnline API
  version: 1.0.0
  description: >-
    Instants are RFC 3339 and calendar dates are YYYY-MM-DD. Text limits count Unicode code points.
    The client generates the id of what it creates, so repeating a create returns the stored resource.
    A resource that the caller may not see answers 404.
security: [{ bearerAuth: [] }]
paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 while PostgreSQL is reachable, with or without Redis.
      security: []
      responses:
        '200': { description: The server can serve., content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } } }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, description: The nextCursor of the previous page., schema: { type: string, maxLength: 1000 } }
    Limit: { name: limit, in: query, description: The page size., schema: { type: integer, minimum: 1, maximum: 500 } }
  responses:
    Error: { description: A refusal or failure., content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } } }
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: 'A stable snake_case identifier, such as not_found.' }
        message: { type: string, description: Shown to the user as is. }
        fields: { type: object, description: A message for each invalid field., additionalProperties: { type: string } }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, example: ok }
