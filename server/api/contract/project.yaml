paths:
  /projects:
    get:
      operationId: listProjects
      summary: Projects, by deadline
      x-roles: [admin, manager, employee]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ProjectStatus' } }
        - { name: customerId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of projects
          content: { application/json: { schema: { $ref: '#/components/schemas/ProjectList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createProject
      summary: Create a project; its status is `planned` by default
      x-roles: [admin, manager]
      x-module: [projects]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProjectCreate' } } }
      responses:
        '201':
          description: The project
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
        default: { $ref: '#/components/responses/Error' }
  /projects/{id}:
    get:
      operationId: getProject
      summary: One project
      x-roles: [admin, manager, employee]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The project
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProject
      summary: Edit, archive or restore a project
      x-roles: [admin, manager]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProjectUpdate' } } }
      responses:
        '200':
          description: The project
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
        default: { $ref: '#/components/responses/Error' }
  /tasks:
    get:
      operationId: listTasks
      summary: Tasks, by due date
      x-roles: [admin, manager, employee]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - { name: projectId, in: query, schema: { type: string, format: uuid } }
        - { name: assigneeId, in: query, schema: { type: string, format: uuid } }
        - { name: isDone, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: A page of tasks
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTask
      summary: Add a task; an employee is always its assignee
      x-roles: [admin, manager, employee]
      x-module: [projects]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskCreate' } } }
      responses:
        '201':
          description: The task
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Error' }
  /tasks/{id}:
    get:
      operationId: getTask
      summary: One task
      x-roles: [admin, manager, employee]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The task
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateTask
      summary: Edit a task; an employee edits only their own, and cannot reassign it
      x-roles: [admin, manager, employee]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskUpdate' } } }
      responses:
        '200':
          description: The task
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTask
      summary: Delete a task; an employee deletes only one that they added for themselves
      x-roles: [admin, manager, employee]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The task is deleted
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ProjectStatus: { type: string, enum: [planned, active, on_hold, done, archived] }
    TaskStatus: { type: string, enum: [todo, doing, done] }
    ProjectBudgetInput:
      type: string
      nullable: true
      description: As MoneyInput; null for no budget
      x-binding: decimal=2
      x-go-type: numeric.Input
      x-go-type-import: { path: shiftyard/server/internal/numeric }
    Project:
      type: object
      required:
        - id
        - name
        - customerId
        - customerName
        - status
        - startDate
        - deadline
        - taskCount
        - doneTaskCount
        - progress
        - overdue
        - memberIds
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        customerId: { type: string, format: uuid, nullable: true }
        customerName: { type: string, nullable: true, description: Null while `crm` is off }
        status: { $ref: '#/components/schemas/ProjectStatus' }
        startDate: { $ref: '#/components/schemas/NullableDate' }
        deadline: { $ref: '#/components/schemas/NullableDate' }
        budget:
          type: string
          nullable: true
          description: Absent for employees
          x-go-type: decimal.Decimal
          x-go-type-import: { path: github.com/shopspring/decimal }
        taskCount: { type: integer }
        doneTaskCount: { type: integer }
        progress: { type: integer, description: 'Percent, rounded down' }
        overdue: { type: boolean }
        memberIds:
          type: array
          description: Members with an open task, or with an assignment that ends today or later
          items: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        overwroteEdit: { type: boolean }
    ProjectList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Project' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
    ProjectCreate:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        customerId: { type: string, format: uuid, nullable: true }
        status: { $ref: '#/components/schemas/ProjectStatus' }
        startDate: { $ref: '#/components/schemas/NullableDate' }
        deadline: { $ref: '#/components/schemas/NullableDate' }
        budget: { $ref: '#/components/schemas/ProjectBudgetInput' }
    ProjectUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        customerId: { type: string, format: uuid, nullable: true }
        status: { $ref: '#/components/schemas/ProjectStatus' }
        startDate: { $ref: '#/components/schemas/NullableDate' }
        deadline: { $ref: '#/components/schemas/NullableDate' }
        budget: { $ref: '#/components/schemas/ProjectBudgetInput' }
        updatedAt: { type: string, format: date-time }
        previousValues: { $ref: '#/components/schemas/PreviousValues' }
    Task:
      type: object
      required: [id, projectId, title, assigneeId, status, dueDate, updatedAt]
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        title: { type: string }
        assigneeId: { type: string, format: uuid, nullable: true, x-go-pointer-to: openapi_types.UUID }
        status: { $ref: '#/components/schemas/TaskStatus' }
        dueDate: { type: string, format: date, nullable: true, x-go-pointer-to: civil.Date }
        createdBy: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        overwroteEdit: { type: boolean }
    TaskList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Task' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
    TaskCreate:
      type: object
      required: [projectId, title]
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/Name' }
        assigneeId: { type: string, format: uuid, nullable: true }
        status: { $ref: '#/components/schemas/TaskStatus' }
        dueDate: { $ref: '#/components/schemas/NullableDate' }
    TaskUpdate:
      type: object
      properties:
        title: { $ref: '#/components/schemas/Name' }
        assigneeId: { type: string, format: uuid, nullable: true }
        status: { $ref: '#/components/schemas/TaskStatus' }
        dueDate: { $ref: '#/components/schemas/NullableDate' }
        updatedAt: { type: string, format: date-time }
        previousValues: { $ref: '#/components/schemas/PreviousValues' }
    HomeProjects:
      type: object
      required: [openTasks]
      properties:
        openTasks:
          type: array
          description: The caller's next five open tasks, outside archived projects
          items: { $ref: '#/components/schemas/HomeTask' }
        overdue: { $ref: '#/components/schemas/HomeOverdueProjects' }
    HomeTask:
      type: object
      required: [task, projectName]
      properties:
        task: { $ref: '#/components/schemas/Task' }
        projectName: { type: string }
    HomeOverdueProjects:
      type: object
      description: For managers, if any project is overdue. It names the one with the earliest deadline
      required: [count, projectId, name, deadline]
      properties:
        count: { type: integer }
        projectId: { type: string, format: uuid }
        name: { type: string }
        deadline: { $ref: '#/components/schemas/Date' }
