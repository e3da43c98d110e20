paths:
  /assets:
    get:
      operationId: listAssets
      summary: Vehicles and equipment, by name
      x-roles: [admin, manager, employee]
      x-module: [assets]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Search'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/AssetStatus' } }
      responses:
        '200':
          description: A page of assets
          content: { application/json: { schema: { $ref: '#/components/schemas/AssetList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAsset
      summary: Add an asset
      x-roles: [admin, manager]
      x-module: [assets]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssetCreate' } } }
      responses:
        '201':
          description: The asset
          content: { application/json: { schema: { $ref: '#/components/schemas/Asset' } } }
        default: { $ref: '#/components/responses/Error' }
  /assets/{id}:
    get:
      operationId: getAsset
      summary: One asset
      x-roles: [admin, manager, employee]
      x-module: [assets]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The asset
          content: { application/json: { schema: { $ref: '#/components/schemas/Asset' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAsset
      summary: Edit an asset, or record a service with `lastServicedOn` and the next `serviceDue`
      x-roles: [admin, manager]
      x-module: [assets]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssetUpdate' } } }
      responses:
        '200':
          description: The asset
          content: { application/json: { schema: { $ref: '#/components/schemas/Asset' } } }
        default: { $ref: '#/components/responses/Error' }
  /asset-bookings:
    get:
      operationId: listNextAssetBookings
      summary: The current or next booking of each asset that has one within 7 days
      x-roles: [admin, manager, employee]
      x-module: [assets]
      responses:
        '200':
          description: One item for each booked asset; none while `resources` is off
          content:
            application/json: { schema: { $ref: '#/components/schemas/NextAssetBookingList' } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AssetKind: { type: string, enum: [vehicle, equipment, other] }
    AssetStatus: { type: string, enum: [available, in_use, maintenance, retired] }
    AssetServiceState:
      type: string
      description: '`due` from 7 days before `serviceDue`, `overdue` after it; `ok` when retired'
      enum: [ok, due, overdue]
    Asset:
      type: object
      required: [id, name, tag, kind, status, serviceDue, lastServicedOn, serviceState, updatedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        tag: { type: string, nullable: true, description: An inventory tag or a number plate }
        kind: { $ref: '#/components/schemas/AssetKind' }
        status: { $ref: '#/components/schemas/AssetStatus' }
        serviceDue: { $ref: '#/components/schemas/NullableDate' }
        lastServicedOn: { $ref: '#/components/schemas/NullableDate' }
        serviceState: { $ref: '#/components/schemas/AssetServiceState' }
        updatedAt: { type: string, format: date-time }
        overwroteEdit: { type: boolean }
    AssetList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Asset' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
    AssetCreate:
      type: object
      required: [name, kind]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        tag: { type: string, nullable: true, maxLength: 200 }
        kind: { $ref: '#/components/schemas/AssetKind' }
        status: { $ref: '#/components/schemas/AssetStatus' }
        serviceDue: { $ref: '#/components/schemas/NullableDate' }
    AssetUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        tag: { type: string, nullable: true, maxLength: 200 }
        kind: { $ref: '#/components/schemas/AssetKind' }
        status: { $ref: '#/components/schemas/AssetStatus' }
        serviceDue: { $ref: '#/components/schemas/NullableDate' }
        lastServicedOn: { $ref: '#/components/schemas/NullableDate' }
        updatedAt: { type: string, format: date-time }
        previousValues: { $ref: '#/components/schemas/PreviousValues' }
    NextAssetBooking:
      type: object
      description: Bookings for one project on consecutive days count as one
      required: [assetId, start, end]
      properties:
        assetId: { type: string, format: uuid }
        projectName: { type: string, description: Absent without a project }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
    NextAssetBookingList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NextAssetBooking' } }
    HomeAssets:
      type: object
      description: For managers, the assets whose service is due or overdue
      required: [serviceDueCount, serviceDueNames]
      properties:
        serviceDueCount: { type: integer }
        serviceDueNames: { type: array, description: The most urgent ones, items: { type: string } }
