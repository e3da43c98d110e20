paths:
  /sites:
    get:
      operationId: listSites
      summary: The attendance sites, by name
      x-roles: [admin, manager, employee]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of sites
          content: { application/json: { schema: { $ref: '#/components/schemas/SiteList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSite
      summary: Add a site, with a new secret
      x-roles: [admin]
      x-module: [attendance]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SiteCreate' } } }
      responses:
        '201':
          description: The site
          content: { application/json: { schema: { $ref: '#/components/schemas/Site' } } }
        default: { $ref: '#/components/responses/Error' }
  /sites/{id}:
    get:
      operationId: getSite
      summary: One site, with its secret
      x-roles: [admin]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The site
          content: { application/json: { schema: { $ref: '#/components/schemas/Site' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateSite
      summary: Rename a site, or switch it on or off
      x-roles: [admin]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SiteUpdate' } } }
      responses:
        '200':
          description: The site
          content: { application/json: { schema: { $ref: '#/components/schemas/Site' } } }
        default: { $ref: '#/components/responses/Error' }
  /sites/{id}/replace-secret:
    post:
      operationId: replaceSiteSecret
      summary: Replace the secret, so that the codes of every existing display are refused
      x-roles: [admin]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The site, with its new secret
          content: { application/json: { schema: { $ref: '#/components/schemas/Site' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Site:
      type: object
      required: [id, name, active, updatedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        active: { type: boolean }
        qrSecret: { type: string, description: Only for admins }
        updatedAt: { type: string, format: date-time }
        overwroteEdit: { type: boolean }
    SiteCreate:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
    SiteUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        active: { type: boolean }
        updatedAt: { type: string, format: date-time }
        previousValues: { $ref: '#/components/schemas/PreviousValues' }
    SiteList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Site' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
