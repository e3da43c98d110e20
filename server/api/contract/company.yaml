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
    patch:
      operationId: updateMe
      summary: Change the caller's name
      x-roles: [admin, manager, employee]
      x-module: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileUpdate' } } }
      responses:
        '200':
          description: The member
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
  /company:
    patch:
      operationId: updateCompany
      summary: Change the company's settings or module switches
      x-roles: [admin]
      x-module: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CompanyUpdate' } } }
      responses:
        '200':
          description: The company
          content: { application/json: { schema: { $ref: '#/components/schemas/Company' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    TimeZone: { type: string, description: An IANA name, maxLength: 64, x-binding: timezone }
    Currency: { type: string, description: An ISO 4217 code, x-binding: iso4217 }
    CompanyUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        modules:
          type: array
          description: Every module that is to be on
          maxItems: 20
          items: { $ref: '#/components/schemas/Module' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        currency: { $ref: '#/components/schemas/Currency' }
        leaveDaysPerYear: { type: integer, minimum: 0, maximum: 366 }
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
