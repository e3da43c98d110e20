paths:
  /invites:
    get:
      operationId: listInvites
      summary: The invites that can still be redeemed, newest first
      x-roles: [admin]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of invites
          content: { application/json: { schema: { $ref: '#/components/schemas/InviteList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInvite
      summary: Issue a code that one person can redeem within 7 days
      x-roles: [admin]
      x-module: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InviteInput' } } }
      responses:
        '201':
          description: The invite
          content: { application/json: { schema: { $ref: '#/components/schemas/Invite' } } }
        default: { $ref: '#/components/responses/Error' }
  /invites/{id}:
    delete:
      operationId: revokeInvite
      summary: Revoke an invite that has not been redeemed
      x-roles: [admin]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Revoked }
        default: { $ref: '#/components/responses/Error' }
  /invite-batches:
    post:
      operationId: createInviteBatch
      summary: Issue a code for each e-mail address in a pasted text
      description: An address with an unredeemed invite keeps its code, and gets 7 more days.
      x-roles: [admin]
      x-module: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InviteBatchInput' } } }
      responses:
        '201':
          description: The invites, in the order of the text
          content: { application/json: { schema: { $ref: '#/components/schemas/InviteBatch' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    InviteInput:
      type: object
      required: [role]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
    InviteBatchInput:
      type: object
      required: [role, addresses]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        addresses:
          type: string
          description: At most 200 addresses. Names and separators around them are ignored
          minLength: 1
          maxLength: 50000
    Invite:
      type: object
      required: [id, code, role, email, expiresAt, usedBy, updatedAt]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        email: { type: string, nullable: true }
        expiresAt: { type: string, format: date-time }
        usedBy: { type: string, format: uuid, nullable: true }
        updatedAt: { type: string, format: date-time }
    InviteList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invite' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
    InviteBatch:
      type: object
      required: [invites, memberAddresses, isEmailEnabled]
      properties:
        invites: { type: array, items: { $ref: '#/components/schemas/Invite' } }
        memberAddresses:
          type: array
          description: The addresses that got no invite, because they belong to members
          items: { type: string }
        isEmailEnabled: { type: boolean, description: Whether each code is sent by e-mail }
