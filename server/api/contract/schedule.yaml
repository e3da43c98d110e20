paths:
  /assignments:
    get:
      operationId: listAssignments
      summary: Assignments, by their end
      x-roles: [admin, manager, employee]
      x-module: [resources]
      parameters:
        - { name: from, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - { name: to, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - { name: memberId, in: query, schema: { type: string, format: uuid } }
        - { name: assetId, in: query, schema: { type: string, format: uuid } }
        - { name: projectId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of assignments
          content: { application/json: { schema: { $ref: '#/components/schemas/AssignmentList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAssignment
      summary: Assign one member or one asset
      description: Without `confirmConflicts`, a conflict answers 409 `assignment_conflict`.
      x-roles: [admin, manager]
      x-module: [resources]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssignmentCreate' } } }
      responses:
        '201':
          description: The assignment
          content: { application/json: { schema: { $ref: '#/components/schemas/Assignment' } } }
        default: { $ref: '#/components/responses/Error' }
  /assignments/{id}:
    get:
      operationId: getAssignment
      summary: One assignment
      x-roles: [admin, manager, employee]
      x-module: [resources]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The assignment
          content: { application/json: { schema: { $ref: '#/components/schemas/Assignment' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAssignment
      summary: Move, resize or reassign an assignment
      description: Conflicts are checked when the time, the member or the asset changes.
      x-roles: [admin, manager]
      x-module: [resources]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssignmentUpdate' } } }
      responses:
        '200':
          description: The assignment
          content: { application/json: { schema: { $ref: '#/components/schemas/Assignment' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAssignment
      summary: Delete an assignment
      x-roles: [admin, manager]
      x-module: [resources]
      parameters:
        - $ref: '#/components/parameters/ID'
        - name: includeFollowing
          in: query
          description: Also delete the later assignments of this member or asset in the same series
          schema: { type: boolean }
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }
  /assignment-series:
    post:
      operationId: createAssignmentSeries
      summary: Assign several members or assets, once or repeatedly
      description: Stores every assignment or none. Each member gets one notification.
      x-roles: [admin, manager]
      x-module: [resources]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AssignmentSeriesCreate' } }
      responses:
        '201':
          description: The series
          content:
            application/json: { schema: { $ref: '#/components/schemas/AssignmentSeries' } }
        default: { $ref: '#/components/responses/Error' }
  /assignment-series/preview:
    post:
      operationId: previewAssignmentSeries
      summary: The size and the conflicts of a series, without storing it
      description: The stored assignment with the body's `id` is ignored, which previews an edit.
      x-roles: [admin, manager]
      x-module: [resources]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AssignmentSeriesCreate' } }
      responses:
        '200':
          description: The preview
          content:
            application/json: { schema: { $ref: '#/components/schemas/AssignmentSeriesPreview' } }
        default: { $ref: '#/components/responses/Error' }
  /calendar:
    get:
      operationId: getCalendar
      summary: Everything on the calendar in a range of at most 62 days
      description: A list is empty while a module that it needs is off.
      x-roles: [admin, manager, employee]
      x-module: [calendar, resources]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - name: memberId
          in: query
          description: Only this member's assignments and deadlines
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The calendar
          content: { application/json: { schema: { $ref: '#/components/schemas/Calendar' } } }
        default: { $ref: '#/components/responses/Error' }
  /projects/{id}/resources:
    get:
      operationId: getProjectResources
      summary: The members and assets that are assigned to a project today or later
      x-roles: [admin, manager, employee]
      x-module: [resources]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: Each list is ordered by the next assignment
          content:
            application/json: { schema: { $ref: '#/components/schemas/ProjectResources' } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Assignment:
      type: object
      required: [id, projectId, memberId, assetId, isRepeated, start, end, conflicts, updatedAt]
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid, nullable: true }
        memberId: { type: string, format: uuid, nullable: true }
        assetId: { type: string, format: uuid, nullable: true }
        isRepeated: { type: boolean }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        conflicts: { type: array, items: { $ref: '#/components/schemas/AssignmentConflict' } }
        updatedAt: { type: string, format: date-time }
        overwroteEdit: { type: boolean }
    AssignmentList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Assignment' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
    AssignmentConflictKind: { type: string, enum: [overlap, leave, maintenance, retired] }
    AssignmentConflict:
      type: object
      description: One reason why a member or an asset is not free
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/AssignmentConflictKind' }
        memberId: { type: string, format: uuid }
        assetId: { type: string, format: uuid }
        assignmentId: { type: string, format: uuid, description: The overlapping assignment }
        projectId: { type: string, format: uuid, description: Its project }
        start: { type: string, format: date-time, description: Of that assignment or the leave }
        end: { type: string, format: date-time }
    AssignmentCreate:
      type: object
      description: Needs exactly one of `memberId` and `assetId`; lasts at most 31 days
      required: [start, end]
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid, nullable: true }
        memberId: { type: string, format: uuid, nullable: true }
        assetId: { type: string, format: uuid, nullable: true }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        confirmConflicts: { type: boolean, x-go-type-skip-optional-pointer: true }
    AssignmentUpdate:
      type: object
      properties:
        projectId: { type: string, format: uuid, nullable: true }
        memberId: { type: string, format: uuid, nullable: true }
        assetId: { type: string, format: uuid, nullable: true }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        confirmConflicts: { type: boolean, x-go-type-skip-optional-pointer: true }
        updatedAt: { type: string, format: date-time }
        previousValues: { $ref: '#/components/schemas/PreviousValues' }
    AssignmentRepeat:
      type: object
      description: Repeats the wall-clock times on `weekdays`, from the date of `start` to `until`
      required: [weekdays, until]
      properties:
        weekdays:
          type: array
          description: 1 is Monday and 7 is Sunday
          minItems: 1
          maxItems: 7
          items: { type: integer, minimum: 1, maximum: 7 }
        until: { $ref: '#/components/schemas/Date' }
    AssignmentSeriesCreate:
      type: object
      required: [start, end]
      properties:
        id: { type: string, format: uuid, description: Becomes the ID of the first assignment }
        projectId: { type: string, format: uuid, nullable: true }
        memberIds:
          type: array
          maxItems: 500
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        assetIds:
          type: array
          maxItems: 500
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        repeat: { $ref: '#/components/schemas/AssignmentRepeat' }
        confirmConflicts: { type: boolean, x-go-type-skip-optional-pointer: true }
    AssignmentSeries:
      type: object
      required: [id, assignmentCount]
      properties:
        id: { type: string, format: uuid }
        assignmentCount: { type: integer }
    AssignmentSeriesPreview:
      type: object
      required: [assignmentCount, conflicts]
      properties:
        assignmentCount: { type: integer }
        conflicts: { type: array, items: { $ref: '#/components/schemas/AssignmentConflict' } }
    Calendar:
      type: object
      required: [assignments, deadlines, leave, holidays]
      properties:
        assignments: { type: array, items: { $ref: '#/components/schemas/CalendarAssignment' } }
        deadlines: { type: array, items: { $ref: '#/components/schemas/CalendarDeadline' } }
        leave: { type: array, items: { $ref: '#/components/schemas/CalendarLeave' } }
        holidays: { type: array, items: { $ref: '#/components/schemas/CalendarHoliday' } }
    CalendarAssignment:
      type: object
      description: An assignment without its empty fields, because a week can hold thousands
      required: [id, start, end]
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        assetId: { type: string, format: uuid }
        isRepeated: { type: boolean, x-go-type-skip-optional-pointer: true }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        conflicts:
          type: array
          items: { $ref: '#/components/schemas/AssignmentConflict' }
          x-go-type-skip-optional-pointer: true
    CalendarDeadline:
      type: object
      description: A task that is not done, in a project that is not archived
      required: [id, projectId, title, dueDate]
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        title: { type: string }
        assigneeId: { type: string, format: uuid }
        dueDate: { $ref: '#/components/schemas/Date' }
    CalendarLeave:
      type: object
      description: Approved leave
      required: [id, memberId, startDate, endDate, start, end]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        type: { type: string, description: Only for the member and for managers }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        start: { type: string, format: date-time, description: 'Midnight, or noon for a half day' }
        end: { type: string, format: date-time }
    CalendarHoliday:
      type: object
      required: [date, name]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        name: { type: string }
    ProjectResources:
      type: object
      required: [members, assets]
      properties:
        members: { type: array, items: { $ref: '#/components/schemas/ProjectResource' } }
        assets: { type: array, items: { $ref: '#/components/schemas/ProjectResource' } }
    ProjectResource:
      type: object
      required: [id, nextStart, assignmentCount]
      properties:
        id: { type: string, format: uuid, description: Of the member or the asset }
        nextStart: { type: string, format: date-time }
        assignmentCount: { type: integer }
    HomeSchedule:
      type: object
      required: [shifts]
      properties:
        shifts:
          type: array
          description: The caller's assignments that touch today
          items: { $ref: '#/components/schemas/HomeScheduleShift' }
        nextStart:
          type: string
          format: date-time
          description: Without a shift today, the start of the next one
    HomeScheduleShift:
      type: object
      required: [id, start, end, colleagueIds, colleagueCount]
      properties:
        id: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        projectId: { type: string, format: uuid }
        projectName: { type: string }
        colleagueIds:
          type: array
          description: Up to two members who work on the project at the same time
          items: { type: string, format: uuid }
        colleagueCount: { type: integer }
