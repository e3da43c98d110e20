paths:
  /home:
    get:
      operationId: getHome
      summary: The whole Home screen
      x-roles: [admin, manager, employee]
      x-module: []
      responses:
        '200':
          description: One section for each module that is on and concerns the caller
          content: { application/json: { schema: { $ref: '#/components/schemas/Home' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Home:
      type: object
      required: [date]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        setup: { $ref: '#/components/schemas/HomeSetup' }
        attendance: { $ref: '#/components/schemas/HomeAttendance' }
        corrections: { $ref: '#/components/schemas/HomeCorrections' }
        projects: { $ref: '#/components/schemas/HomeProjects' }
        points: { $ref: '#/components/schemas/HomePoints' }
        leave: { $ref: '#/components/schemas/HomeLeave' }
        assets: { $ref: '#/components/schemas/HomeAssets' }
        schedule: { $ref: '#/components/schemas/HomeSchedule' }
        inventory: { $ref: '#/components/schemas/HomeInventory' }
        notifications: { $ref: '#/components/schemas/HomeNotifications' }
    HomeSetup:
      type: object
      description: For admins, the first steps of a new company
      required: [hasSite, hasInvited, hasProject]
      properties:
        hasSite: { type: boolean }
        hasInvited: { type: boolean }
        hasProject: { type: boolean }
