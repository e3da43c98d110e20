paths:
  /imports/customers:
    post:
      operationId: importCustomers
      summary: Import customers from a CSV or xlsx file, all or nothing
      x-roles: [admin, manager]
      x-module: [crm]
      x-max-body-bytes: 10485760
      parameters:
        - $ref: '#/components/parameters/ImportDryRun'
        - $ref: '#/components/parameters/ImportColumnMapping'
        - $ref: '#/components/parameters/ImportDateOrderChoice'
        - $ref: '#/components/parameters/ImportDecimalSeparatorChoice'
        - $ref: '#/components/parameters/ImportFirstRowChoice'
      requestBody:
        description: The file. Its content decides whether it is read as CSV or as xlsx
        required: true
        content: { '*/*': { schema: { type: string, format: binary } } }
      responses:
        '200':
          description: What was imported or, with `dryRun`, what would be
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        '422':
          description: Nothing was imported
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportRefusal' } } }
        default: { $ref: '#/components/responses/Error' }
  /imports/materials:
    post:
      operationId: importMaterials
      summary: Import materials from a CSV or xlsx file, all or nothing
      x-roles: [admin, manager]
      x-module: [inventory]
      x-max-body-bytes: 10485760
      parameters:
        - $ref: '#/components/parameters/ImportDryRun'
        - $ref: '#/components/parameters/ImportColumnMapping'
        - $ref: '#/components/parameters/ImportDateOrderChoice'
        - $ref: '#/components/parameters/ImportDecimalSeparatorChoice'
        - $ref: '#/components/parameters/ImportFirstRowChoice'
      requestBody:
        description: The file. Its content decides whether it is read as CSV or as xlsx
        required: true
        content: { '*/*': { schema: { type: string, format: binary } } }
      responses:
        '200':
          description: What was imported or, with `dryRun`, what would be
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        '422':
          description: Nothing was imported
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportRefusal' } } }
        default: { $ref: '#/components/responses/Error' }
  /imports/assets:
    post:
      operationId: importAssets
      summary: Import assets from a CSV or xlsx file, all or nothing
      x-roles: [admin, manager]
      x-module: [assets]
      x-max-body-bytes: 10485760
      parameters:
        - $ref: '#/components/parameters/ImportDryRun'
        - $ref: '#/components/parameters/ImportColumnMapping'
        - $ref: '#/components/parameters/ImportDateOrderChoice'
        - $ref: '#/components/parameters/ImportDecimalSeparatorChoice'
        - $ref: '#/components/parameters/ImportFirstRowChoice'
      requestBody:
        description: The file. Its content decides whether it is read as CSV or as xlsx
        required: true
        content: { '*/*': { schema: { type: string, format: binary } } }
      responses:
        '200':
          description: What was imported or, with `dryRun`, what would be
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        '422':
          description: Nothing was imported
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportRefusal' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ImportDryRun:
      name: dryRun
      in: query
      description: Checks the file and stores nothing
      schema: { type: boolean }
    ImportColumnMapping:
      name: columnMapping
      in: query
      description: >-
        A JSON object from field name to zero-based column index, or to null for no column, such as
        `{"name":2,"phone":null}`. Fields that it leaves out are matched by header
      schema: { type: string, maxLength: 2000 }
    ImportDateOrderChoice:
      name: dateOrder
      in: query
      description: How to read a date such as 03/04/2027
      schema: { $ref: '#/components/schemas/ImportDateOrder' }
    ImportDecimalSeparatorChoice:
      name: decimalSeparator
      in: query
      description: How to read a number such as 1,250
      schema: { $ref: '#/components/schemas/ImportDecimalSeparator' }
    ImportFirstRowChoice:
      name: firstRow
      in: query
      description: What the first row is, in a file without a known header
      schema: { $ref: '#/components/schemas/ImportFirstRow' }
  schemas:
    ImportDateOrder: { type: string, enum: [day_first, month_first] }
    ImportDecimalSeparator: { type: string, enum: [point, comma] }
    ImportFirstRow: { type: string, enum: [header, data] }
    ImportResult:
      type: object
      required: [createdCount, skippedCount, errorCount, errors, skips, questions, columns, fields, preview]
      properties:
        createdCount: { type: integer }
        skippedCount: { type: integer, description: Duplicates and a totals row }
        errorCount: { type: integer, description: The number of rows with an error }
        errors:
          type: array
          description: The first 100 errors
          items: { $ref: '#/components/schemas/ImportRowMessage' }
        skips:
          type: array
          description: The first 100 skipped rows
          items: { $ref: '#/components/schemas/ImportRowMessage' }
        questions: { type: array, items: { $ref: '#/components/schemas/ImportQuestion' } }
        sheetName: { type: string, description: The worksheet that was read }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        fields: { type: array, items: { $ref: '#/components/schemas/ImportField' } }
        preview:
          type: array
          description: The first 20 new rows, as they will be stored
          items: { $ref: '#/components/schemas/ImportPreviewRow' }
    ImportRefusal:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        errors: { type: array, items: { $ref: '#/components/schemas/ImportRowMessage' } }
        questions: { type: array, items: { $ref: '#/components/schemas/ImportQuestion' } }
    ImportRowMessage:
      type: object
      required: [rowNumber, message]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet program numbers it }
        message: { type: string }
    ImportQuestion:
      type: object
      required: [parameter, message, options]
      properties:
        parameter: { type: string, description: The query parameter that answers it }
        message: { type: string }
        options: { type: array, items: { $ref: '#/components/schemas/ImportOption' } }
        answer: { type: string, description: 'The value of the parameter, if it was sent' }
    ImportOption:
      type: object
      required: [value, label]
      properties:
        value: { type: string }
        label: { type: string }
    ImportColumn:
      type: object
      required: [index, header, sample]
      properties:
        index: { type: integer }
        header: { type: string }
        sample: { type: string, description: The column's first value }
    ImportField:
      type: object
      required: [name, label, columnIndex]
      properties:
        name: { type: string }
        label: { type: string }
        columnIndex: { type: integer, nullable: true }
        defaultValue: { type: string, description: What a row without a value gets }
    ImportPreviewRow:
      type: object
      required: [rowNumber, name, values]
      properties:
        rowNumber: { type: integer }
        name: { type: string }
        values: { type: array, items: { $ref: '#/components/schemas/ImportPreviewValue' } }
    ImportPreviewValue:
      type: object
      required: [label, text, isDefault]
      properties:
        label: { type: string }
        text: { type: string }
        isDefault: { type: boolean }
