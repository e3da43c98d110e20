paths:
  /attendance/corrections:
    get:
      operationId: getCorrectionHistory
      summary: The corrections and correction requests of one member's timesheet
      x-roles: [admin, manager, employee]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/TimesheetMemberID'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: Both lists, oldest first
          content:
            application/json: { schema: { $ref: '#/components/schemas/CorrectionHistory' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCorrection
      summary: Confirm or repair a timesheet; only an admin may do so for their own
      x-roles: [admin, manager]
      x-module: [attendance]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionCreate' } } }
      responses:
        '201':
          description: The correction
          content: { application/json: { schema: { $ref: '#/components/schemas/Correction' } } }
        default: { $ref: '#/components/responses/Error' }
  /attendance/correction-requests:
    post:
      operationId: createCorrectionRequest
      summary: Ask the managers to repair a day of one's own timesheet
      x-roles: [admin, manager, employee]
      x-module: [attendance]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CorrectionRequestCreate' } }
      responses:
        '201':
          description: The request
          content:
            application/json: { schema: { $ref: '#/components/schemas/CorrectionRequest' } }
        default: { $ref: '#/components/responses/Error' }
  /attendance/correction-requests/{id}/close:
    post:
      operationId: closeCorrectionRequest
      summary: Mark a request as resolved, or decline it with a reply
      x-roles: [admin, manager]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CorrectionRequestClose' } }
      responses:
        '200':
          description: The request
          content:
            application/json: { schema: { $ref: '#/components/schemas/CorrectionRequest' } }
        default: { $ref: '#/components/responses/Error' }
  /attendance/review:
    get:
      operationId: getTimesheetReview
      summary: The oldest 200 unconfirmed work sessions and open requests that the caller can decide
      x-roles: [admin, manager]
      x-module: [attendance]
      responses:
        '200':
          description: Both lists, oldest first
          content: { application/json: { schema: { $ref: '#/components/schemas/TimesheetReview' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    CorrectionKind:
      type: string
      enum: [confirm, correct_time, use_next_scan, void_scan, add_session, remove_session]
    CorrectionCreate:
      type: object
      required: [kind, memberId]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/CorrectionKind' }
        memberId: { type: string, format: uuid }
        workSessionId: { type: string, format: uuid, description: 'All kinds but `add_session`' }
        scanId: { type: string, format: uuid, description: 'For `void_scan`' }
        siteId: { type: string, format: uuid, description: 'Optional, for `add_session`' }
        startedAt:
          type: string
          format: date-time
          description: For `add_session`; optional for `correct_time`
        endedAt:
          type: string
          format: date-time
          description: For `add_session`; optional for `correct_time`
        reason: { type: string, maxLength: 5000, description: 'Optional only for `confirm`' }
        requestId: { type: string, format: uuid, description: An open request that this resolves }
    Correction:
      type: object
      required: [id, kind, memberId, date, workSessionId, createdBy, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/CorrectionKind' }
        memberId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        workSessionId: { type: string, format: uuid }
        scanId: { type: string, format: uuid }
        originalStartedAt: { type: string, format: date-time }
        originalEndedAt: { type: string, format: date-time }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        reason: { type: string }
        createdBy: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
    CorrectionRequestStatus: { type: string, enum: [open, resolved, declined] }
    CorrectionRequestCreate:
      type: object
      required: [date, message]
      properties:
        id: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        message: { type: string, minLength: 1, maxLength: 5000 }
    CorrectionRequestClose:
      type: object
      required: [isDeclined]
      properties:
        isDeclined: { type: boolean }
        reply: { type: string, maxLength: 5000, description: Required to decline }
    CorrectionRequest:
      type: object
      required: [id, memberId, date, status, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        message: { type: string }
        status: { $ref: '#/components/schemas/CorrectionRequestStatus' }
        reviewerId: { type: string, format: uuid }
        reply: { type: string }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    CorrectionHistory:
      type: object
      required: [corrections, requests]
      properties:
        corrections: { type: array, items: { $ref: '#/components/schemas/Correction' } }
        requests: { type: array, items: { $ref: '#/components/schemas/CorrectionRequest' } }
    TimesheetReview:
      type: object
      required: [workSessions, requests]
      properties:
        workSessions: { type: array, items: { $ref: '#/components/schemas/WorkSession' } }
        requests: { type: array, items: { $ref: '#/components/schemas/CorrectionRequest' } }
    HomeCorrections:
      type: object
      description: For managers, what waits for their decision
      required: [unconfirmedCount, openRequestCount]
      properties:
        unconfirmedCount: { type: integer }
        oldestUnconfirmedAt: { type: string, format: date-time }
        openRequestCount: { type: integer }
        oldestRequestAt: { type: string, format: date-time }
