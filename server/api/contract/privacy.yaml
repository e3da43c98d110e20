paths:
  /members/{id}/export:
    get:
      operationId: exportMember
      summary: Every record that refers to a member
      description: An admin may export anyone; other members only themselves.
      x-roles: [admin, manager, employee]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The member's data
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberExport' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/erasure-request:
    post:
      operationId: requestErasure
      summary: Ask the admins to erase the caller's account
      x-roles: [admin, manager, employee]
      x-module: []
      responses:
        '200':
          description: The member
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: withdrawErasureRequest
      summary: Withdraw the caller's request for erasure
      x-roles: [admin, manager, employee]
      x-module: []
      responses:
        '200':
          description: The member
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
  /audit-logs:
    get:
      operationId: listAuditLogs
      summary: Who changed what, newest first
      x-roles: [admin]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - name: memberId
          in: query
          description: Only what this member did
          schema: { type: string, format: uuid }
        - name: before
          in: query
          description: Only entries before this instant
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: A page of entries
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditLogList' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    MemberExport:
      type: object
      required: [exportedAt, companyName, member, records]
      properties:
        exportedAt: { type: string, format: date-time }
        companyName: { type: string }
        member: { $ref: '#/components/schemas/Member' }
        records:
          type: object
          description: The rows of each kind of record, such as `workSessions`
          additionalProperties: { type: array, items: { type: object } }
    AuditLog:
      type: object
      required: [id, memberId, action, entity, entityId, at]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid, nullable: true, description: Null for a job }
        action: { type: string }
        entity: { type: string }
        entityId: { type: string, format: uuid }
        at: { type: string, format: date-time }
    AuditLogList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditLog' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
