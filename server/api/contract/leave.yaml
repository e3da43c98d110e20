paths:
  /leave-requests:
    get:
      operationId: listLeaveRequests
      summary: Leave requests, latest start first. An employee gets only their own
      x-roles: [admin, manager, employee]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - { name: memberId, in: query, schema: { type: string, format: uuid } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/LeaveStatus' } }
        - name: from
          in: query
          description: Only requests that end on or after this date
          schema: { $ref: '#/components/schemas/Date' }
        - name: to
          in: query
          description: Only requests that start on or before this date
          schema: { $ref: '#/components/schemas/Date' }
      responses:
        '200':
          description: A page of requests
          content:
            application/json: { schema: { $ref: '#/components/schemas/LeaveRequestList' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createLeaveRequest
      summary: Request leave for the caller
      description: Refused with 422 `no_leave_days`, `leave_overlap` or `insufficient_balance`.
      x-roles: [admin, manager, employee]
      x-module: [leave]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/LeaveRequestCreate' } }
      responses:
        '201':
          description: The pending request
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } }
        default: { $ref: '#/components/responses/Error' }
  /leave-requests/{id}:
    get:
      operationId: getLeaveRequest
      summary: One request, with `impact` if the caller may decide it
      x-roles: [admin, manager, employee]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The request
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } }
        default: { $ref: '#/components/responses/Error' }
  /leave-requests/{id}/approve:
    post:
      operationId: approveLeaveRequest
      summary: Approve a pending request. Only an admin may approve their own
      x-roles: [admin, manager]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/LeaveDecision' } } }
      responses:
        '200':
          description: The approved request
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } }
        default: { $ref: '#/components/responses/Error' }
  /leave-requests/{id}/reject:
    post:
      operationId: rejectLeaveRequest
      summary: Reject a pending request, with a reason
      x-roles: [admin, manager]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRejection' } } }
      responses:
        '200':
          description: The rejected request
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } }
        default: { $ref: '#/components/responses/Error' }
  /leave-requests/{id}/cancel:
    post:
      operationId: cancelLeaveRequest
      summary: Cancel one's own pending request or, as its reviewer, approved leave
      x-roles: [admin, manager, employee]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/LeaveDecision' } } }
      responses:
        '200':
          description: The cancelled request
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } }
        default: { $ref: '#/components/responses/Error' }
  /leave-approvals:
    get:
      operationId: listLeaveApprovals
      summary: The pending requests that the caller may decide, oldest first, each with `impact`
      x-roles: [admin, manager]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of requests
          content:
            application/json: { schema: { $ref: '#/components/schemas/LeaveRequestList' } }
        default: { $ref: '#/components/responses/Error' }
  /leave-balance:
    get:
      operationId: getLeaveBalance
      summary: A member's annual leave in one year. An employee gets only their own
      x-roles: [admin, manager, employee]
      x-module: [leave]
      parameters:
        - name: year
          in: query
          description: The current year by default
          schema: { type: integer, minimum: 1900, maximum: 2200 }
        - name: memberId
          in: query
          description: The caller by default
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The balance
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveBalance' } } }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}/leave-allowance:
    patch:
      operationId: updateLeaveAllowance
      summary: Give a member their own yearly allowance, or return them to the company's
      x-roles: [admin]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/LeaveAllowanceUpdate' } }
      responses:
        '200':
          description: The member's balance in the current year
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveBalance' } } }
        default: { $ref: '#/components/responses/Error' }
  /holidays:
    get:
      operationId: listHolidays
      summary: The company's holidays, by date
      x-roles: [admin, manager, employee]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of holidays
          content: { application/json: { schema: { $ref: '#/components/schemas/HolidayList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createHoliday
      summary: Add a holiday, and recount the requests that include it
      x-roles: [admin]
      x-module: [leave]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HolidayCreate' } } }
      responses:
        '201':
          description: The holiday
          content: { application/json: { schema: { $ref: '#/components/schemas/Holiday' } } }
        default: { $ref: '#/components/responses/Error' }
  /holidays/{id}:
    delete:
      operationId: deleteHoliday
      summary: Remove a holiday, and recount the requests that include it
      x-roles: [admin]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Removed }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    LeaveType: { type: string, enum: [annual, sick, unpaid] }
    LeaveStatus: { type: string, enum: [pending, approved, rejected, cancelled] }
    LeaveRequest:
      type: object
      required:
        - id
        - memberId
        - type
        - startDate
        - endDate
        - startsAtNoon
        - endsAtNoon
        - days
        - status
        - note
        - createdAt
        - reviewerId
        - decidedAt
        - reason
        - cancelledBy
        - cancelledAt
        - cancelReason
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/LeaveType' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        startsAtNoon: { type: boolean }
        endsAtNoon: { type: boolean }
        days: { type: number, format: double }
        status: { $ref: '#/components/schemas/LeaveStatus' }
        note: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
        reviewerId: { type: string, format: uuid, nullable: true }
        decidedAt: { type: string, format: date-time, nullable: true }
        reason: { type: string, nullable: true }
        cancelledBy: { type: string, format: uuid, nullable: true }
        cancelledAt: { type: string, format: date-time, nullable: true }
        cancelReason: { type: string, nullable: true }
        updatedAt: { type: string, format: date-time }
        impact: { $ref: '#/components/schemas/LeaveImpact' }
    LeaveImpact:
      type: object
      description: What approving a pending request would mean
      required: [balances, clashes, othersAwayCount]
      properties:
        balances:
          type: array
          description: For annual leave, one item for each year that is charged
          items: { $ref: '#/components/schemas/LeaveBalanceChange' }
        clashes:
          type: array
          description: The member's shifts during the leave, by project
          items: { $ref: '#/components/schemas/LeaveClash' }
        othersAwayCount:
          type: integer
          description: Colleagues with approved leave on any of the dates
    LeaveBalanceChange:
      type: object
      required: [year, remainingDays, remainingDaysAfter]
      properties:
        year: { type: integer }
        remainingDays: { type: number, format: double }
        remainingDaysAfter: { type: number, format: double }
    LeaveClash:
      type: object
      required: [shiftCount]
      properties:
        projectName: { type: string, description: Absent for shifts without a project }
        shiftCount: { type: integer }
    LeaveRequestList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaveRequest' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
    LeaveRequestCreate:
      type: object
      required: [type, startDate, endDate]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/LeaveType' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        startsAtNoon: { type: boolean, description: Leaves out the morning of `startDate` }
        endsAtNoon: { type: boolean, description: Leaves out the afternoon of `endDate` }
        note: { type: string, nullable: true, maxLength: 5000 }
    LeaveDecision:
      type: object
      properties:
        reason: { type: string, nullable: true, maxLength: 5000 }
    LeaveRejection:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 5000 }
    LeaveBalance:
      type: object
      required: [year, allowanceDays, hasOwnAllowance, usedDays, pendingDays, remainingDays]
      properties:
        year: { type: integer }
        allowanceDays: { type: number, format: double }
        hasOwnAllowance: { type: boolean }
        usedDays: { type: number, format: double }
        pendingDays: { type: number, format: double }
        remainingDays:
          type: number
          format: double
          description: '`allowanceDays` less `usedDays`; pending days are not subtracted'
    LeaveAllowanceUpdate:
      type: object
      required: [days]
      properties:
        days:
          type: number
          format: double
          nullable: true
          minimum: 0
          maximum: 366
          description: Whole or half days; null for the company's allowance
    Holiday:
      type: object
      required: [id, date, name, updatedAt]
      properties:
        id: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        name: { type: string }
        updatedAt: { type: string, format: date-time }
    HolidayList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Holiday' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
    HolidayCreate:
      type: object
      required: [date, name]
      properties:
        id: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        name: { $ref: '#/components/schemas/Name' }
    HomeLeave:
      type: object
      description: For managers, the pending requests that they may decide
      required: [approvalCount]
      properties:
        approvalCount: { type: integer }
        oldestCreatedAt: { type: string, format: date-time }
