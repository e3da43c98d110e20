paths:
  /me:
    get:
      operationId: getMe
      summary: The signed-in member and their company
      x-roles: [admin, manager, employee]
      x-module: []
      responses:
        '200':
          description: The member and the company
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Me:
      type: object
      required: [member, company]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        company: { $ref: '#/components/schemas/Company' }
    Company:
      type: object
      required: [id, name, modules, timeZone, currency, leaveDaysPerYear, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        modules: { type: array, items: { $ref: '#/components/schemas/Module' } }
        timeZone: { type: string }
        currency: { type: string }
        leaveDaysPerYear: { type: integer }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
