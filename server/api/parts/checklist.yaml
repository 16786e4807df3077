paths:
  /outings/{id}/gear:
    get:
      operationId: getChecklist
      summary: The caller's entries, up to 1,000, in one page. Accepted participants only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The checklist., content: { application/json: { schema: { $ref: '#/components/schemas/Checklist' } } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addChecklistEntries
      summary: Adds the items that are not listed yet. Listed items stay unchanged, and deleted items are skipped.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistAddition' } } } }
      responses:
        '200': { description: The whole checklist., content: { application/json: { schema: { $ref: '#/components/schemas/Checklist' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateChecklist
      summary: Sets packed on all of the caller's entries.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistPatch' } } } }
      responses:
        '200': { description: The whole checklist., content: { application/json: { schema: { $ref: '#/components/schemas/Checklist' } } } }
        default: { $ref: '#/components/responses/Error' }
  /outings/{id}/gear/{gearItemId}:
    put:
      operationId: putChecklistEntry
      summary: Adds or replaces an entry.
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/GearItemId' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistEntryPut' } } } }
      responses:
        '200': { description: The entry., content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistEntry' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateChecklistEntry
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/GearItemId' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistEntryPatch' } } } }
      responses:
        '200': { description: The entry., content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistEntry' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteChecklistEntry
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/GearItemId' }]
      responses:
        '204': { description: The entry is removed. }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    GearItemId: { name: gearItemId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    ChecklistItem:
      type: object
      description: The item as it is now while the outing is planned, and as it was once the outing is completed or cancelled.
      required: [name, category, weightG, gearType, isConsumable, condition, expiresOn]
      properties:
        name: { type: string }
        category: { $ref: '#/components/schemas/GearCategory' }
        weightG: { type: integer }
        gearType: { type: string, nullable: true }
        isConsumable: { type: boolean }
        condition: { $ref: '#/components/schemas/GearCondition' }
        expiresOn: { type: string, format: date, nullable: true }
    ChecklistEntry:
      type: object
      description: Entries change only while the outing is planned. A write after that answers 409.
      required: [gearItemId, quantity, packed, wornQuantity, isTeam, carrierId, item]
      properties:
        gearItemId: { type: string, format: uuid }
        quantity: { type: integer }
        packed: { type: boolean }
        wornQuantity: { type: integer, description: Capped at quantity. }
        isTeam: { type: boolean }
        carrierId: { type: string, format: uuid, nullable: true, description: The accepted participant who carries a team item. Null means its owner. }
        item: { $ref: '#/components/schemas/ChecklistItem' }
    Checklist:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChecklistEntry' } }
        nextCursor: { type: string, nullable: true }
    ChecklistEntryCreate:
      type: object
      additionalProperties: false
      required: [gearItemId, quantity]
      properties:
        gearItemId: { type: string, format: uuid }
        quantity: { type: integer, minimum: 1, maximum: 999 }
        wornQuantity: { type: integer, minimum: 0, maximum: 999 }
        isTeam: { type: boolean }
    ChecklistAddition:
      type: object
      additionalProperties: false
      required: [entries]
      properties:
        entries: { type: array, minItems: 1, maxItems: 1000, items: { $ref: '#/components/schemas/ChecklistEntryCreate' } }
    ChecklistPatch:
      type: object
      additionalProperties: false
      required: [packed]
      properties:
        packed: { type: boolean }
    ChecklistEntryPut:
      type: object
      additionalProperties: false
      required: [quantity, packed]
      properties:
        quantity: { type: integer, minimum: 1, maximum: 999 }
        packed: { type: boolean }
        wornQuantity: { type: integer, minimum: 0, maximum: 999 }
        isTeam: { type: boolean }
        carrierId: { type: string, format: uuid, nullable: true }
    ChecklistEntryPatch:
      type: object
      additionalProperties: false
      properties:
        quantity: { type: integer, minimum: 1, maximum: 999 }
        packed: { type: boolean }
        wornQuantity: { type: integer, minimum: 0, maximum: 999 }
        isTeam: { type: boolean }
        carrierId: { type: string, format: uuid, nullable: true }
