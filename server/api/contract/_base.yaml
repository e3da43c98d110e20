openapi: 3.0.3
info:
  title: Shiftyard API
  version: 0.1.0
  description: >-
    Every operation has either `x-public: true`, or `x-roles` (who may call it) and `x-module`
    (the modules of which at least one must be on; empty for an operation that is always there).
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Liveness, and the server's clock
      x-public: true
      security: []
      responses:
        '200':
          description: The process is running
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness; needs PostgreSQL, but not Redis
      x-public: true
      security: []
      responses:
        '200':
          description: PostgreSQL answers
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Error' }
  /ws:
    get:
      operationId: openWebSocket
      summary: Live updates
      description: >-
        The client's first message is `{accessToken}`. The server then sends `{type: "ready"}`,
        `{type: "changed", entities}` and `{type: "push", title, body}`, and closes the
        connection with code 4401 when the token is refused or expires.
      x-public: true
      security: []
      responses:
        '101': { description: Switched to WebSocket }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 4000 } }
    Limit:
      name: limit
      in: query
      description: Page size; 50 by default
      schema: { type: integer, minimum: 1, maximum: 200 }
    Since:
      name: since
      in: query
      description: The `syncedAt` of an earlier answer; only later changes are listed
      schema: { type: string, format: date-time }
    Search: { name: search, in: query, schema: { type: string, maxLength: 200 } }
    From: { name: from, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
    To: { name: to, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
  responses:
    Error:
      description: A refusal or a failure
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string, description: In the user's words }
        fields: { type: object, additionalProperties: { type: string } }
        current: { type: object, description: 'With `edit_conflict`: the stored record' }
        conflicts:
          type: array
          description: 'With `assignment_conflict`: the causes'
          items: { type: object }
    Health:
      type: object
      required: [serverTime]
      properties:
        serverTime: { type: string, format: date-time }
    Role: { type: string, enum: [admin, manager, employee] }
    Module:
      type: string
      enum:
        - projects
        - calendar
        - resources
        - attendance
        - crm
        - gamification
        - reports
        - leave
        - assets
        - inventory
    Name: { type: string, minLength: 1, maxLength: 200 }
    Date:
      type: string
      format: date
      x-go-type: civil.Date
      x-go-type-import: { path: shiftyard/server/internal/civil }
    NullableDate:
      type: string
      format: date
      nullable: true
      x-go-type: civil.Date
      x-go-type-import: { path: shiftyard/server/internal/civil }
    Decimal:
      type: string
      description: A computed decimal number
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    QuantityInput:
      type: string
      description: 0 or more, with a decimal point or comma and at most 3 decimals
      x-binding: decimal=3
      x-go-type: numeric.Input
      x-go-type-import: { path: shiftyard/server/internal/numeric }
    MoneyInput:
      type: string
      description: 0 or more, with a decimal point or comma and at most 2 decimals
      x-binding: decimal=2
      x-go-type: numeric.Input
      x-go-type-import: { path: shiftyard/server/internal/numeric }
    PreviousValues:
      type: object
      description: The changed fields as the user saw them before the edit
      additionalProperties: true
      x-go-type: map[string]json.RawMessage
      x-go-type-skip-optional-pointer: true
    NextCursor: { type: string, nullable: true }
    DeletedIDs:
      type: array
      description: 'With `since`: records that were deleted or no longer match the filters'
      items: { type: string, format: uuid }
