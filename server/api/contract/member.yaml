paths:
  /members:
    get:
      operationId: listMembers
      summary: The member directory, by name
      x-roles: [admin, manager, employee]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of members
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberList' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Member:
      type: object
      required: [id, name, role, active, updatedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
        email: { type: string, description: Only for the member and for admins }
        points: { type: integer, description: Only for the member and for admins }
        updatedAt: { type: string, format: date-time }
    MemberList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
