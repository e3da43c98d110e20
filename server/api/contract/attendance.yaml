paths:
  /attendance/scan:
    post:
      operationId: recordScan
      summary: Clock in or out with a site's code
      description: >-
        Refusals are 422 `invalid_qr_payload`, 422 `expired` and 409 `scan_too_old`.
      x-roles: [admin, manager, employee]
      x-module: [attendance]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ScanCreate' } } }
      responses:
        '200':
          description: The event that the scan yielded or repeated
          content: { application/json: { schema: { $ref: '#/components/schemas/ScanResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /attendance/events:
    get:
      operationId: listAttendanceEvents
      summary: One member's clock-ins and clock-outs, oldest first
      description: Events are derived, so a client reloads a range and does not ask for changes.
      x-roles: [admin, manager, employee]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/TimesheetMemberID'
        - { name: from, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - { name: to, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of events
          content:
            application/json: { schema: { $ref: '#/components/schemas/AttendanceEventList' } }
        default: { $ref: '#/components/responses/Error' }
  /attendance/timesheet:
    get:
      operationId: getTimesheet
      summary: One member's hours, work sessions and scans, for at most 62 days
      x-roles: [admin, manager, employee]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/TimesheetMemberID'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The timesheet
          content: { application/json: { schema: { $ref: '#/components/schemas/Timesheet' } } }
        default: { $ref: '#/components/responses/Error' }
  /attendance/work-sessions/{id}:
    get:
      operationId: getWorkSession
      summary: One work session; an employee reads only their own
      x-roles: [admin, manager, employee]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The work session
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /attendance/on-site:
    get:
      operationId: getOnSite
      summary: Who is clocked in, and who is scheduled and is not
      x-roles: [admin, manager]
      x-module: [attendance]
      responses:
        '200':
          description: The people, by project or site
          content: { application/json: { schema: { $ref: '#/components/schemas/OnSite' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    TimesheetMemberID:
      name: memberId
      in: query
      description: The caller by default. An employee cannot name anyone else
      schema: { type: string, format: uuid }
  schemas:
    ScanCreate:
      type: object
      required: [payload, deviceTime]
      properties:
        id: { type: string, format: uuid }
        payload: { type: string, description: '`ecs:<siteId>:<timeslot>:<hmac>`' }
        deviceTime: { type: string, format: date-time }
    AttendanceEventType: { type: string, enum: [in, out] }
    AttendanceEventSource: { type: string, enum: [qr, auto_close, correction] }
    AttendanceEvent:
      type: object
      required: [id, memberId, workSessionId, type, at, source, isOfflineScan]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        workSessionId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/AttendanceEventType' }
        at: { type: string, format: date-time }
        source: { $ref: '#/components/schemas/AttendanceEventSource' }
        receivedAt: { type: string, format: date-time }
        isOfflineScan: { type: boolean }
    AttendanceEventList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttendanceEvent' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
    ScanResult:
      type: object
      required:
        - id
        - memberId
        - siteId
        - siteName
        - type
        - at
        - source
        - receivedAt
        - isOfflineScan
        - isDuplicateScan
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        type: { $ref: '#/components/schemas/AttendanceEventType' }
        at: { type: string, format: date-time }
        source: { $ref: '#/components/schemas/AttendanceEventSource' }
        receivedAt: { type: string, format: date-time }
        isOfflineScan: { type: boolean }
        isDuplicateScan:
          type: boolean
          description: >-
            The scan yielded no event: it repeats the event that the other fields describe, or,
            without `workSession`, a manager's correction already accounts for its time
        workSession: { $ref: '#/components/schemas/WorkSession' }
        shift: { $ref: '#/components/schemas/AttendanceShift' }
    AttendanceShift:
      type: object
      required: [startsAt, endsAt]
      properties:
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        projectId: { type: string, format: uuid }
        projectName: { type: string }
    WorkSession:
      type: object
      required:
        - id
        - memberId
        - date
        - startedAt
        - isAutoClosed
        - isUnconfirmed
        - isOffline
        - isCorrected
        - isFixed
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, description: Absent while clocked in }
        autoCloseAt: { type: string, format: date-time, description: Only while clocked in }
        clockInScanId: { type: string, format: uuid }
        clockOutScanId: { type: string, format: uuid }
        isAutoClosed: { type: boolean }
        isUnconfirmed: { type: boolean }
        isOffline: { type: boolean }
        isCorrected: { type: boolean }
        isFixed: { type: boolean, description: A manager has set or confirmed the times }
        shiftStartsAt: { type: string, format: date-time }
        isOnTime: { type: boolean, description: Only on the first clock-in for a shift }
    ScanStatus: { type: string, enum: [active, voided, replaced] }
    TimesheetScan:
      type: object
      required: [id, siteId, at, receivedAt, isOffline, status]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        at: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
        isOffline: { type: boolean }
        status: { $ref: '#/components/schemas/ScanStatus' }
    TimesheetDay:
      type: object
      required: [date, durationSeconds, unconfirmedSeconds]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        durationSeconds: { type: integer }
        unconfirmedSeconds: { type: integer }
    Timesheet:
      type: object
      description: The seconds count closed work sessions, split at the company's midnight
      required: [memberId, totalSeconds, unconfirmedSeconds, days, workSessions, scans]
      properties:
        memberId: { type: string, format: uuid }
        totalSeconds: { type: integer }
        unconfirmedSeconds: { type: integer }
        days: { type: array, items: { $ref: '#/components/schemas/TimesheetDay' } }
        workSessions: { type: array, items: { $ref: '#/components/schemas/WorkSession' } }
        scans: { type: array, items: { $ref: '#/components/schemas/TimesheetScan' } }
    OnSitePerson:
      type: object
      required: [memberId]
      properties:
        memberId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        clockedInAt: { type: string, format: date-time, description: Absent if not clocked in }
        shiftStartsAt: { type: string, format: date-time }
        shiftEndsAt: { type: string, format: date-time }
    OnSiteGroup:
      type: object
      description: A project, a site, or, without `id`, the absent people of shifts without a project
      required: [name, presentCount, absentCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        presentCount: { type: integer }
        absentCount: { type: integer }
        people:
          type: array
          description: Absent people first. Home leaves this out
          items: { $ref: '#/components/schemas/OnSitePerson' }
          x-go-type-skip-optional-pointer: true
    OnSite:
      type: object
      required: [presentCount, scheduledCount, absentCount, latestMemberIds, groups]
      properties:
        presentCount: { type: integer }
        scheduledCount: { type: integer }
        absentCount: { type: integer, description: Scheduled and not clocked in }
        latestMemberIds:
          type: array
          description: The last three people to clock in
          items: { type: string, format: uuid }
        groups: { type: array, items: { $ref: '#/components/schemas/OnSiteGroup' } }
    HomeAttendance:
      type: object
      required: [shifts]
      properties:
        latestWorkSession: { $ref: '#/components/schemas/WorkSession' }
        shifts:
          type: array
          description: The caller's current and next shifts
          items: { $ref: '#/components/schemas/AttendanceShift' }
        onSite: { $ref: '#/components/schemas/OnSite' }
