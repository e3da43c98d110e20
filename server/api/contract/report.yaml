paths:
  /reports/hours:
    get:
      operationId: getHoursReport
      summary: Hours of closed work sessions; needs `attendance`, and per project also `projects` and `resources`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - { name: groupBy, in: query, schema: { $ref: '#/components/schemas/HoursGrouping' } }
        - { name: includeChart, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/ReportFormat'
        - $ref: '#/components/parameters/ReportDecimalSeparator'
      responses:
        '200':
          description: The report
          content:
            application/json: { schema: { $ref: '#/components/schemas/HoursReport' } }
            text/csv: { schema: { type: string } }
        default: { $ref: '#/components/responses/Error' }
  /reports/projects:
    get:
      operationId: getProjectReport
      summary: Project progress, and tasks finished in the range; needs `projects`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/ReportFormat'
        - $ref: '#/components/parameters/ReportDecimalSeparator'
      responses:
        '200':
          description: The report
          content:
            application/json: { schema: { $ref: '#/components/schemas/ProjectReport' } }
            text/csv: { schema: { type: string } }
        default: { $ref: '#/components/responses/Error' }
  /reports/leave:
    get:
      operationId: getLeaveReport
      summary: Approved leave days per member; needs `leave`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/ReportFormat'
        - $ref: '#/components/parameters/ReportDecimalSeparator'
      responses:
        '200':
          description: The report
          content:
            application/json: { schema: { $ref: '#/components/schemas/LeaveReport' } }
            text/csv: { schema: { type: string } }
        default: { $ref: '#/components/responses/Error' }
  /reports/stock:
    get:
      operationId: getStockReport
      summary: Stock value at the end of the last day; needs `inventory`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/ReportFormat'
        - $ref: '#/components/parameters/ReportDecimalSeparator'
      responses:
        '200':
          description: The report
          content:
            application/json: { schema: { $ref: '#/components/schemas/StockReport' } }
            text/csv: { schema: { type: string } }
        default: { $ref: '#/components/responses/Error' }
  /reports/points:
    get:
      operationId: getPointsReport
      summary: The leaderboard of the range; needs `gamification`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/ReportFormat'
        - $ref: '#/components/parameters/ReportDecimalSeparator'
      responses:
        '200':
          description: The report
          content:
            application/json: { schema: { $ref: '#/components/schemas/PointsReport' } }
            text/csv: { schema: { type: string } }
        default: { $ref: '#/components/responses/Error' }
  /reports/points/{id}:
    get:
      operationId: getPointsBreakdown
      summary: One member's points in the range, by reason; needs `gamification`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: A row for each reason with awards
          content: { application/json: { schema: { $ref: '#/components/schemas/PointsBreakdown' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/team:
    get:
      operationId: getTeamReport
      summary: Performance per member; needs `attendance`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/ReportFormat'
        - $ref: '#/components/parameters/ReportDecimalSeparator'
      responses:
        '200':
          description: The report
          content:
            application/json: { schema: { $ref: '#/components/schemas/TeamReport' } }
            text/csv: { schema: { type: string } }
        default: { $ref: '#/components/responses/Error' }
  /reports/timesheet:
    get:
      operationId: exportTimesheet
      summary: One CSV row per work session, for payroll; needs `attendance`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/ReportDecimalSeparator'
      responses:
        '200':
          description: The file
          content: { text/csv: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /projects/{id}/costs:
    get:
      operationId: getProjectCosts
      summary: Labour and material costs of a project so far
      x-roles: [admin, manager]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The costs
          content: { application/json: { schema: { $ref: '#/components/schemas/ProjectCosts' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ReportFormat:
      name: format
      in: query
      schema: { $ref: '#/components/schemas/ReportFileFormat' }
    ReportDecimalSeparator:
      name: decimalSeparator
      in: query
      description: For CSV. With `comma`, semicolons separate the cells
      schema: { $ref: '#/components/schemas/ReportDecimalStyle' }
  schemas:
    ReportFileFormat: { type: string, enum: [json, csv] }
    ReportDecimalStyle: { type: string, enum: [point, comma] }
    HoursGrouping: { type: string, enum: [member, project] }
    ChartInterval: { type: string, enum: [day, week, month, quarter] }
    ChartUnit: { type: string, enum: [seconds, days, money, count, percent] }
    ReportChart:
      type: object
      required: [interval, unit, points]
      properties:
        interval: { $ref: '#/components/schemas/ChartInterval' }
        unit: { $ref: '#/components/schemas/ChartUnit' }
        points: { type: array, items: { $ref: '#/components/schemas/ChartPoint' } }
    ChartPoint:
      type: object
      required: [from, to, value]
      properties:
        from: { $ref: '#/components/schemas/Date' }
        to: { $ref: '#/components/schemas/Date' }
        value: { $ref: '#/components/schemas/Decimal' }
    HoursReport:
      type: object
      required: [rows, totalSeconds, unconfirmedSeconds, flags, openSessionCount]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/HoursRow' } }
        totalSeconds: { type: integer }
        unconfirmedSeconds: { type: integer }
        flags: { $ref: '#/components/schemas/SessionFlagCounts' }
        openSessionCount:
          { type: integer, description: 'Work sessions without a clock-out; not in the hours' }
        chart: { $ref: '#/components/schemas/ReportChart' }
    HoursRow:
      type: object
      description: Only a member with a flagged work session has `flags`
      required: [id, name, durationSeconds, unconfirmedSeconds]
      properties:
        id:
          type: string
          format: uuid
          nullable: true
          description: Null for Unassigned
          x-go-pointer-to: openapi_types.UUID
        name: { type: string }
        durationSeconds: { type: integer }
        unconfirmedSeconds: { type: integer }
        flags: { $ref: '#/components/schemas/SessionFlagCounts' }
    SessionFlagCounts:
      type: object
      required: [autoClosedCount, unconfirmedCount, offlineCount, correctedCount]
      properties:
        autoClosedCount: { type: integer }
        unconfirmedCount: { type: integer }
        offlineCount: { type: integer }
        correctedCount: { type: integer }
    ProjectReport:
      type: object
      required: [rows, finishedTaskCount, chart]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/ProjectReportRow' } }
        finishedTaskCount: { type: integer }
        chart: { $ref: '#/components/schemas/ReportChart' }
    ProjectReportRow:
      type: object
      required: [id, name, status, deadline, overdue, progress, taskCount, doneTaskCount, finishedTaskCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        status: { $ref: '#/components/schemas/ProjectStatus' }
        deadline: { $ref: '#/components/schemas/NullableDate' }
        overdue: { type: boolean }
        progress: { type: integer }
        taskCount: { type: integer }
        doneTaskCount: { type: integer }
        finishedTaskCount: { type: integer, description: 'Tasks finished in the range' }
    LeaveReport:
      type: object
      required: [rows, totalDays, chart]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/LeaveReportRow' } }
        totalDays: { type: number, format: double }
        chart: { $ref: '#/components/schemas/ReportChart' }
    LeaveReportRow:
      type: object
      required: [id, name, annualDays, sickDays, unpaidDays, totalDays]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        annualDays: { type: number, format: double }
        sickDays: { type: number, format: double }
        unpaidDays: { type: number, format: double }
        totalDays: { type: number, format: double }
    StockReport:
      type: object
      required: [rows, totalValue, chart]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/StockReportRow' } }
        totalValue: { $ref: '#/components/schemas/Decimal' }
        chart: { $ref: '#/components/schemas/ReportChart' }
    StockReportRow:
      type: object
      description: '`inQuantity`, `outQuantity` and `usedQuantity` are the movements in the range'
      required: [id, name, unit, quantity, unitCost, value, inQuantity, outQuantity, usedQuantity]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        unit: { type: string }
        quantity: { $ref: '#/components/schemas/Decimal' }
        unitCost: { $ref: '#/components/schemas/Decimal' }
        value: { $ref: '#/components/schemas/Decimal' }
        inQuantity: { $ref: '#/components/schemas/Decimal' }
        outQuantity: { $ref: '#/components/schemas/Decimal' }
        usedQuantity: { $ref: '#/components/schemas/Decimal' }
    PointsReport:
      type: object
      required: [rows, totalPoints, chart]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/PointsReportRow' } }
        totalPoints: { type: integer }
        chart: { $ref: '#/components/schemas/ReportChart' }
    PointsReportRow:
      type: object
      required: [id, name, rank, points]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        rank: { type: integer }
        points: { type: integer }
    PointsBreakdown:
      type: object
      required: [rows]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/PointsBreakdownRow' } }
    PointsBreakdownRow:
      type: object
      required: [reason, awardCount, points]
      properties:
        reason: { $ref: '#/components/schemas/PointReason' }
        awardCount: { type: integer }
        points: { type: integer }
    TeamReport:
      type: object
      description: '`shifts` needs `resources`; the chart then shows punctuality, and otherwise hours'
      required: [rows, workedSeconds, chart]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/TeamReportRow' } }
        workedSeconds: { type: integer }
        shifts: { $ref: '#/components/schemas/ShiftStatistics' }
        chart: { $ref: '#/components/schemas/ReportChart' }
    TeamReportRow:
      type: object
      required: [id, name, workedSeconds]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        workedSeconds: { type: integer }
        shifts: { $ref: '#/components/schemas/ShiftStatistics' }
        finishedTaskCount: { type: integer, description: 'Needs `projects`' }
        points: { type: integer, description: 'Needs `gamification`' }
    ShiftStatistics:
      type: object
      required: [plannedSeconds, onTimeCount, lateCount, missedShiftCount]
      properties:
        plannedSeconds: { type: integer, description: 'Past days, and today once it has worked hours' }
        onTimeCount: { type: integer }
        lateCount: { type: integer }
        onTimePercent: { type: integer, description: 'Absent without a clock-in for a shift' }
        missedShiftCount: { type: integer }
    ProjectCosts:
      type: object
      description: '`labour` needs `attendance` and `resources`, and `materialCost` needs `inventory`'
      required: [totalCost]
      properties:
        totalCost: { $ref: '#/components/schemas/Decimal' }
        budget: { $ref: '#/components/schemas/Decimal' }
        labour: { $ref: '#/components/schemas/LabourCosts' }
        materialCost: { $ref: '#/components/schemas/Decimal' }
    LabourCosts:
      type: object
      required: [cost, durationSeconds, unconfirmedSeconds, unratedSeconds, unratedMemberIds]
      properties:
        cost: { $ref: '#/components/schemas/Decimal' }
        durationSeconds: { type: integer }
        unconfirmedSeconds: { type: integer }
        unratedSeconds:
          {
            type: integer,
            description: 'The part of `durationSeconds` that has no pay rate and is not in `cost`',
          }
        unratedMemberIds: { type: array, items: { type: string, format: uuid } }
