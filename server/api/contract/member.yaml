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
  /members/{id}:
    patch:
      operationId: updateMember
      summary: Rename a member, change their role, or deactivate them
      description: The last active admin cannot be demoted or deactivated (422 `last_admin`).
      x-roles: [admin]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberUpdate' } } }
      responses:
        '200':
          description: The member
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: eraseMember
      summary: Erase a member's personal data, and keep their hours, days and quantities
      x-roles: [admin]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Erased }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    MemberUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
    ProfileUpdate:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
    Member:
      type: object
      required: [id, name, role, active, updatedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
        email: { type: string, description: Only for the member and for admins }
        erasedAt: { type: string, format: date-time, description: Only for an erased member }
        erasureRequestedAt:
          type: string
          format: date-time
          description: When they asked for erasure. Only for the member and for admins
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
