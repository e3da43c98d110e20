paths:
  /pay-rates:
    get:
      operationId: listPayRates
      summary: Pay rates, by `validFrom`
      x-roles: [admin]
      x-module: [attendance]
      parameters:
        - { name: memberId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of pay rates
          content: { application/json: { schema: { $ref: '#/components/schemas/PayRateList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPayRate
      summary: Set a member's hourly cost from a date on
      x-roles: [admin]
      x-module: [attendance]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PayRateCreate' } } }
      responses:
        '201':
          description: The pay rate
          content: { application/json: { schema: { $ref: '#/components/schemas/PayRate' } } }
        default: { $ref: '#/components/responses/Error' }
  /pay-rates/{id}:
    patch:
      operationId: updatePayRate
      summary: Correct a pay rate
      x-roles: [admin]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PayRateUpdate' } } }
      responses:
        '200':
          description: The pay rate
          content: { application/json: { schema: { $ref: '#/components/schemas/PayRate' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePayRate
      summary: Delete a pay rate; the previous one applies in its place
      x-roles: [admin]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PayRate:
      type: object
      required: [id, memberId, hourlyCost, validFrom, updatedAt]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        hourlyCost: { $ref: '#/components/schemas/Decimal' }
        validFrom: { $ref: '#/components/schemas/Date' }
        updatedAt: { type: string, format: date-time }
        overwroteEdit: { type: boolean }
    PayRateCreate:
      type: object
      required: [memberId, hourlyCost, validFrom]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        hourlyCost: { $ref: '#/components/schemas/MoneyInput' }
        validFrom: { $ref: '#/components/schemas/Date' }
    PayRateUpdate:
      type: object
      properties:
        hourlyCost: { $ref: '#/components/schemas/MoneyInput' }
        validFrom: { $ref: '#/components/schemas/Date' }
        updatedAt: { type: string, format: date-time }
        previousValues: { $ref: '#/components/schemas/PreviousValues' }
    PayRateList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PayRate' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
