paths:
  /customers:
    get:
      operationId: listCustomers
      summary: Customers, by name. Search covers name, phone and e-mail
      x-roles: [admin, manager, employee]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Search'
        - { name: stage, in: query, schema: { $ref: '#/components/schemas/CustomerStage' } }
      responses:
        '200':
          description: A page of customers
          content: { application/json: { schema: { $ref: '#/components/schemas/CustomerList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCustomer
      summary: Add a customer
      x-roles: [admin, manager]
      x-module: [crm]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CustomerCreate' } } }
      responses:
        '201':
          description: The customer
          content: { application/json: { schema: { $ref: '#/components/schemas/Customer' } } }
        default: { $ref: '#/components/responses/Error' }
  /customers/{id}:
    get:
      operationId: getCustomer
      summary: One customer
      x-roles: [admin, manager, employee]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The customer
          content: { application/json: { schema: { $ref: '#/components/schemas/Customer' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCustomer
      summary: Edit a customer, or set its deal stage
      x-roles: [admin, manager]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CustomerUpdate' } } }
      responses:
        '200':
          description: The customer
          content: { application/json: { schema: { $ref: '#/components/schemas/Customer' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCustomer
      summary: Delete a customer without projects, with its contacts and interactions
      x-roles: [admin, manager]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }
  /customer-counts:
    get:
      operationId: countCustomers
      summary: The number of customers in each stage
      x-roles: [admin, manager, employee]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The counts
          content: { application/json: { schema: { $ref: '#/components/schemas/CustomerCounts' } } }
        default: { $ref: '#/components/responses/Error' }
  /contacts:
    get:
      operationId: listContacts
      summary: The contact persons of a customer, by name
      x-roles: [admin, manager, employee]
      x-module: [crm]
      parameters:
        - { name: customerId, in: query, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of contacts
          content: { application/json: { schema: { $ref: '#/components/schemas/ContactList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createContact
      summary: Add a contact person
      x-roles: [admin, manager]
      x-module: [crm]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ContactCreate' } } }
      responses:
        '201':
          description: The contact
          content: { application/json: { schema: { $ref: '#/components/schemas/Contact' } } }
        default: { $ref: '#/components/responses/Error' }
  /contacts/{id}:
    patch:
      operationId: updateContact
      summary: Edit a contact person
      x-roles: [admin, manager]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ContactUpdate' } } }
      responses:
        '200':
          description: The contact
          content: { application/json: { schema: { $ref: '#/components/schemas/Contact' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteContact
      summary: Delete a contact person
      x-roles: [admin, manager]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }
  /interactions:
    get:
      operationId: listInteractions
      summary: The notes, calls and meetings of a customer, latest first
      x-roles: [admin, manager, employee]
      x-module: [crm]
      parameters:
        - { name: customerId, in: query, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of interactions
          content: { application/json: { schema: { $ref: '#/components/schemas/InteractionList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInteraction
      summary: Add a note, call or meeting
      x-roles: [admin, manager, employee]
      x-module: [crm]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InteractionCreate' } } }
      responses:
        '201':
          description: The interaction
          content: { application/json: { schema: { $ref: '#/components/schemas/Interaction' } } }
        default: { $ref: '#/components/responses/Error' }
  /interactions/{id}:
    patch:
      operationId: updateInteraction
      summary: Edit a note, call or meeting
      x-roles: [admin, manager]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InteractionUpdate' } } }
      responses:
        '200':
          description: The interaction
          content: { application/json: { schema: { $ref: '#/components/schemas/Interaction' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteInteraction
      summary: Delete a note, call or meeting
      x-roles: [admin, manager]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    CustomerStage: { type: string, enum: [lead, prospect, active, lost] }
    InteractionKind: { type: string, enum: [note, call, meeting] }
    ContactPhone: { type: string, nullable: true, maxLength: 50 }
    ContactEmail: { type: string, nullable: true, maxLength: 254, x-binding: address }
    ContactJobTitle: { type: string, nullable: true, maxLength: 200 }
    CustomerAddress: { type: string, nullable: true, maxLength: 500 }
    InteractionText: { type: string, minLength: 1, maxLength: 5000 }
    Customer:
      type: object
      required: [id, name, phone, email, address, stage, updatedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string, nullable: true, x-go-pointer-to: string }
        email: { type: string, nullable: true, x-go-pointer-to: string }
        address: { type: string, nullable: true, x-go-pointer-to: string }
        stage: { $ref: '#/components/schemas/CustomerStage' }
        lastInteraction: { $ref: '#/components/schemas/LastInteraction' }
        updatedAt: { type: string, format: date-time }
        overwroteEdit: { type: boolean }
    LastInteraction:
      type: object
      required: [kind, at]
      properties:
        kind: { $ref: '#/components/schemas/InteractionKind' }
        at: { type: string, format: date-time }
    CustomerCreate:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        phone: { $ref: '#/components/schemas/ContactPhone' }
        email: { $ref: '#/components/schemas/ContactEmail' }
        address: { $ref: '#/components/schemas/CustomerAddress' }
        stage: { $ref: '#/components/schemas/CustomerStage' }
    CustomerUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        phone: { $ref: '#/components/schemas/ContactPhone' }
        email: { $ref: '#/components/schemas/ContactEmail' }
        address: { $ref: '#/components/schemas/CustomerAddress' }
        stage: { $ref: '#/components/schemas/CustomerStage' }
        updatedAt: { type: string, format: date-time }
        previousValues: { $ref: '#/components/schemas/PreviousValues' }
    CustomerList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Customer' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
    CustomerCounts:
      type: object
      required: [lead, prospect, active, lost]
      properties:
        lead: { type: integer }
        prospect: { type: integer }
        active: { type: integer }
        lost: { type: integer }
    Contact:
      type: object
      required: [id, customerId, name, jobTitle, phone, email, updatedAt]
      properties:
        id: { type: string, format: uuid }
        customerId: { type: string, format: uuid }
        name: { type: string }
        jobTitle: { type: string, nullable: true }
        phone: { type: string, nullable: true }
        email: { type: string, nullable: true }
        updatedAt: { type: string, format: date-time }
        overwroteEdit: { type: boolean }
    ContactCreate:
      type: object
      required: [customerId, name]
      properties:
        id: { type: string, format: uuid }
        customerId: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        jobTitle: { $ref: '#/components/schemas/ContactJobTitle' }
        phone: { $ref: '#/components/schemas/ContactPhone' }
        email: { $ref: '#/components/schemas/ContactEmail' }
    ContactUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        jobTitle: { $ref: '#/components/schemas/ContactJobTitle' }
        phone: { $ref: '#/components/schemas/ContactPhone' }
        email: { $ref: '#/components/schemas/ContactEmail' }
        updatedAt: { type: string, format: date-time }
        previousValues: { $ref: '#/components/schemas/PreviousValues' }
    ContactList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Contact' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
    Interaction:
      type: object
      required: [id, customerId, memberId, kind, text, at, updatedAt]
      properties:
        id: { type: string, format: uuid }
        customerId: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/InteractionKind' }
        text: { type: string }
        at: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        overwroteEdit: { type: boolean }
    InteractionCreate:
      type: object
      required: [customerId, kind, text]
      properties:
        id: { type: string, format: uuid }
        customerId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/InteractionKind' }
        text: { $ref: '#/components/schemas/InteractionText' }
        at:
          type: string
          format: date-time
          description: When it happened; defaults to, and is capped at, the server's clock
    InteractionUpdate:
      type: object
      properties:
        kind: { $ref: '#/components/schemas/InteractionKind' }
        text: { $ref: '#/components/schemas/InteractionText' }
        updatedAt: { type: string, format: date-time }
        previousValues: { $ref: '#/components/schemas/PreviousValues' }
    InteractionList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Interaction' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
