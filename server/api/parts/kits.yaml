paths:
  /kits:
    get:
      operationId: listKits
      summary: The caller's kits in id order, 20 a page.
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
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
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/KitPatch' } } } }
      responses:
        '200': { description: The kit., content: { application/json: { schema: { $ref: '#/components/schemas/Kit' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteKit
      summary: Keeps the kit's items in the inventory and on checklists.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The kit is deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Kit:
      type: object
      required: [id, name, entries]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        entries: { type: array, items: { $ref: '#/components/schemas/KitEntry' } }
    KitEntry:
      type: object
      required: [gearItemId, quantity, wornQuantity]
      properties:
        gearItemId: { type: string, format: uuid }
        quantity: { type: integer }
        wornQuantity: { type: integer }
    KitEntryInput:
      type: object
      additionalProperties: false
      required: [gearItemId, quantity]
      properties:
        gearItemId: { type: string, format: uuid, description: 'If an item is listed twice, its last entry counts.' }
        quantity: { type: integer, minimum: 1, maximum: 999 }
        wornQuantity: { type: integer, minimum: 0, maximum: 999, description: Capped at quantity. }
    KitCreate:
      type: object
      additionalProperties: false
      required: [id, name, entries]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 80, pattern: '[^\s\p{Z}]' }
        entries: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/KitEntryInput' } }
    KitPatch:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 80, pattern: '[^\s\p{Z}]' }
        changedEntries: { type: array, maxItems: 1000, description: Entries to add or replace., items: { $ref: '#/components/schemas/KitEntryInput' } }
        removedItemIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
    KitPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Kit' } }
        nextCursor: { type: string, nullable: true }
