paths:
  /materials:
    get:
      operationId: listMaterials
      summary: Materials, low stock first and then by name
      x-roles: [admin, manager, employee]
      x-module: [inventory]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Search'
        - { name: barcode, in: query, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: A page of materials
          content: { application/json: { schema: { $ref: '#/components/schemas/MaterialList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createMaterial
      summary: Add a material; its opening quantity becomes a movement
      x-roles: [admin, manager]
      x-module: [inventory]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MaterialCreate' } } }
      responses:
        '201':
          description: The material
          content: { application/json: { schema: { $ref: '#/components/schemas/Material' } } }
        default: { $ref: '#/components/responses/Error' }
  /materials/{id}:
    get:
      operationId: getMaterial
      summary: One material
      x-roles: [admin, manager, employee]
      x-module: [inventory]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The material
          content: { application/json: { schema: { $ref: '#/components/schemas/Material' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMaterial
      summary: Edit a material; only movements change its quantity
      x-roles: [admin, manager]
      x-module: [inventory]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MaterialUpdate' } } }
      responses:
        '200':
          description: The material
          content: { application/json: { schema: { $ref: '#/components/schemas/Material' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock-movements:
    get:
      operationId: listStockMovements
      summary: Movements, newest first
      x-roles: [admin, manager, employee]
      x-module: [inventory]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - { name: materialId, in: query, schema: { type: string, format: uuid } }
        - { name: projectId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of movements
          content: { application/json: { schema: { $ref: '#/components/schemas/StockMovementList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStockMovement
      summary: Log stock coming in, going out or being used
      description: >-
        Answers 422 `insufficient_stock` if the quantity would go below 0. A movement dated before
        a stock count changes that count's difference, and not the material's quantity.
      x-roles: [admin, manager, employee]
      x-module: [inventory]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StockMovementCreate' } } }
      responses:
        '201':
          description: The movement, with its material
          content: { application/json: { schema: { $ref: '#/components/schemas/StockMovement' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock-movements/{id}:
    patch:
      operationId: updateStockMovement
      summary: Correct a movement; employees correct only their own
      x-roles: [admin, manager, employee]
      x-module: [inventory]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StockMovementUpdate' } } }
      responses:
        '200':
          description: The movement, with its material
          content: { application/json: { schema: { $ref: '#/components/schemas/StockMovement' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock-counts:
    post:
      operationId: createStockCount
      summary: Book the difference between a counted and the recorded quantity
      x-roles: [admin, manager]
      x-module: [inventory]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StockCountCreate' } } }
      responses:
        '201':
          description: The movement that holds the difference, with its material
          content: { application/json: { schema: { $ref: '#/components/schemas/StockMovement' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock-summary:
    get:
      operationId: getStockSummary
      summary: Totals over all materials
      x-roles: [admin, manager, employee]
      x-module: [inventory]
      responses:
        '200':
          description: The totals
          content: { application/json: { schema: { $ref: '#/components/schemas/StockSummary' } } }
        default: { $ref: '#/components/responses/Error' }
  /material-usage:
    get:
      operationId: getMaterialUsage
      summary: What a project has used of each material, by name
      x-roles: [admin, manager, employee]
      x-module: [inventory]
      parameters:
        - { name: projectId, in: query, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: One row for each material
          content: { application/json: { schema: { $ref: '#/components/schemas/MaterialUsage' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    MaterialUnit: { type: string, minLength: 1, maxLength: 20 }
    UnitCostInput:
      type: string
      description: 0 or more, with a decimal point or comma and at most 4 decimals
      x-binding: decimal=4
      x-go-type: numeric.Input
      x-go-type-import: { path: shiftyard/server/internal/numeric }
    Material:
      type: object
      description: Employees receive no `unitCost` or `stockValue`
      required: [id, name, unit, barcode, quantity, minQuantity, lowStock, archived, updatedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        unit: { type: string }
        barcode: { type: string, nullable: true }
        quantity: { $ref: '#/components/schemas/Decimal' }
        minQuantity: { $ref: '#/components/schemas/Decimal' }
        unitCost: { $ref: '#/components/schemas/Decimal' }
        stockValue: { $ref: '#/components/schemas/Decimal' }
        lowStock: { type: boolean }
        archived: { type: boolean }
        countedAt: { type: string, format: date-time, description: The latest stock count }
        updatedAt: { type: string, format: date-time }
        overwroteEdit: { type: boolean }
    MaterialCreate:
      type: object
      required: [name, unit]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        unit: { $ref: '#/components/schemas/MaterialUnit' }
        barcode: { type: string, nullable: true, maxLength: 100 }
        quantity: { $ref: '#/components/schemas/QuantityInput' }
        minQuantity: { $ref: '#/components/schemas/QuantityInput' }
        unitCost: { $ref: '#/components/schemas/UnitCostInput' }
        at: { type: string, format: date-time, description: The time of the opening quantity }
    MaterialUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        unit: { $ref: '#/components/schemas/MaterialUnit' }
        barcode: { type: string, nullable: true, maxLength: 100 }
        minQuantity: { $ref: '#/components/schemas/QuantityInput' }
        unitCost: { $ref: '#/components/schemas/UnitCostInput' }
        archived: { type: boolean, description: Only a material with quantity 0 can be archived }
        updatedAt: { type: string, format: date-time }
        previousValues: { $ref: '#/components/schemas/PreviousValues' }
    MaterialList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Material' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
    StockMovementKind: { type: string, enum: [in, out, used] }
    StockMovementSource: { type: string, enum: [log, opening, count] }
    StockMovement:
      type: object
      description: Employees receive no `unitCost`. A corrected movement has `originalKind` and `originalQty`
      required: [id, materialId, projectId, memberId, kind, source, qty, at, updatedAt]
      properties:
        id: { type: string, format: uuid }
        materialId: { type: string, format: uuid }
        projectId: { type: string, format: uuid, nullable: true }
        memberId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/StockMovementKind' }
        source: { $ref: '#/components/schemas/StockMovementSource' }
        qty: { $ref: '#/components/schemas/Decimal' }
        countedQuantity: { $ref: '#/components/schemas/Decimal' }
        originalKind: { $ref: '#/components/schemas/StockMovementKind' }
        originalQty: { $ref: '#/components/schemas/Decimal' }
        unitCost: { $ref: '#/components/schemas/Decimal' }
        at: { type: string, format: date-time }
        material: { $ref: '#/components/schemas/Material' }
        updatedAt: { type: string, format: date-time }
        overwroteEdit: { type: boolean }
    StockMovementCreate:
      type: object
      required: [materialId, kind, qty]
      properties:
        id: { type: string, format: uuid }
        materialId: { type: string, format: uuid }
        projectId: { type: string, format: uuid, nullable: true }
        kind: { $ref: '#/components/schemas/StockMovementKind' }
        qty: { $ref: '#/components/schemas/QuantityInput' }
        at: { type: string, format: date-time, description: Capped at the server's clock }
    StockMovementUpdate:
      type: object
      description: A `qty` of 0 cancels the movement
      properties:
        projectId: { type: string, format: uuid, nullable: true }
        kind: { $ref: '#/components/schemas/StockMovementKind' }
        qty: { $ref: '#/components/schemas/QuantityInput' }
        updatedAt: { type: string, format: date-time }
        previousValues: { $ref: '#/components/schemas/PreviousValues' }
    StockMovementList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StockMovement' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
    StockCountCreate:
      type: object
      required: [materialId, countedQuantity]
      properties:
        id: { type: string, format: uuid }
        materialId: { type: string, format: uuid }
        countedQuantity: { $ref: '#/components/schemas/QuantityInput' }
        at: { type: string, format: date-time, description: Capped at the server's clock }
    StockSummary:
      type: object
      description: Employees receive no `stockValue`
      required: [materialCount, lowStockCount]
      properties:
        materialCount: { type: integer }
        lowStockCount: { type: integer }
        stockValue: { $ref: '#/components/schemas/Decimal' }
    MaterialUsage:
      type: object
      required: [rows]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/MaterialUsageRow' } }
    MaterialUsageRow:
      type: object
      description: Employees receive no `cost`
      required: [materialId, name, unit, qty]
      properties:
        materialId: { type: string, format: uuid }
        name: { type: string }
        unit: { type: string }
        qty: { $ref: '#/components/schemas/Decimal' }
        cost: { $ref: '#/components/schemas/Decimal' }
    HomeInventory:
      type: object
      required: [lowStockCount, lowStockNames]
      properties:
        lowStockCount: { type: integer }
        lowStockNames: { type: array, description: The first few by name, items: { type: string } }
