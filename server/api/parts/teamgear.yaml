paths:
  /outings/{id}/team-gear:
    get:
      operationId: getTeamGear
      summary: The entries marked for the team, and each participant's totals. Accepted participants only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The team's gear., content: { application/json: { schema: { $ref: '#/components/schemas/TeamGear' } } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    TeamMember:
      type: object
      description: The figures cover the member's whole checklist, whose personal entries are never listed.
      required: [user, entryCount, packedCount, totalWeightG]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
        entryCount: { type: integer }
        packedCount: { type: integer }
        totalWeightG: { type: integer }
    TeamEntry:
      type: object
      required: [ownerId, carrierId, gearItemId, quantity, packed, item]
      properties:
        ownerId: { type: string, format: uuid }
        carrierId: { type: string, format: uuid, description: Always a member. The owner unless the entry was handed over. }
        gearItemId: { type: string, format: uuid }
        quantity: { type: integer }
        packed: { type: boolean }
        item: { $ref: '#/components/schemas/ChecklistItem' }
    TeamGear:
      type: object
      required: [members, entries]
      properties:
        members: { type: array, items: { $ref: '#/components/schemas/TeamMember' } }
        entries: { type: array, items: { $ref: '#/components/schemas/TeamEntry' } }
    TeamGearChange:
      type: object
      description: The data of the socket event team_gear_changed, which tells a participant to reload the outing's team gear.
      required: [outingId]
      properties:
        outingId: { type: string, format: uuid }
