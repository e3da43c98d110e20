paths:
  /point-events:
    get:
      operationId: listPointEvents
      summary: One member's awards, newest first
      x-roles: [admin, manager, employee]
      x-module: [gamification]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/PointsMemberID'
      responses:
        '200':
          description: A page of awards
          content: { application/json: { schema: { $ref: '#/components/schemas/PointEventList' } } }
        default: { $ref: '#/components/responses/Error' }
  /point-summary:
    get:
      operationId: getPointSummary
      summary: One member's points, streak and badges
      x-roles: [admin, manager, employee]
      x-module: [gamification]
      parameters:
        - $ref: '#/components/parameters/PointsMemberID'
      responses:
        '200':
          description: The summary
          content: { application/json: { schema: { $ref: '#/components/schemas/PointSummary' } } }
        default: { $ref: '#/components/responses/Error' }
  /leaderboard:
    get:
      operationId: getLeaderboard
      summary: Active members, by the points of the current week, the current month or all time
      x-roles: [admin, manager, employee]
      x-module: [gamification]
      parameters:
        - { name: period, in: query, schema: { $ref: '#/components/schemas/LeaderboardPeriod' } }
      responses:
        '200':
          description: The leaderboard
          content: { application/json: { schema: { $ref: '#/components/schemas/Leaderboard' } } }
        default: { $ref: '#/components/responses/Error' }
  /point-rules:
    get:
      operationId: getPointRules
      summary: The points that each award is worth now
      x-roles: [admin, manager, employee]
      x-module: [gamification]
      responses:
        '200':
          description: The rules
          content: { application/json: { schema: { $ref: '#/components/schemas/PointRules' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updatePointRules
      summary: Change the rules from now on; earlier awards keep their points
      x-roles: [admin]
      x-module: [gamification]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PointRulesUpdate' } } }
      responses:
        '200':
          description: The rules
          content: { application/json: { schema: { $ref: '#/components/schemas/PointRules' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    PointsMemberID:
      name: memberId
      in: query
      description: The caller by default. Only managers and admins may name someone else
      schema: { type: string, format: uuid }
  schemas:
    PointReason: { type: string, enum: [on_time, task_done, streak] }
    LeaderboardPeriod: { type: string, enum: [week, month, all_time] }
    BadgeKind: { type: string, enum: [early_bird, on_a_roll, finisher, points_club] }
    PointValue: { type: integer, minimum: 0, maximum: 1000 }
    PointEvent:
      type: object
      required: [id, memberId, reason, points, at]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/PointReason' }
        points: { type: integer }
        at: { type: string, format: date-time }
        taskTitle: { type: string, description: 'With `task_done`, while `projects` is on' }
    PointEventList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PointEvent' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
    PointRules:
      type: object
      required: [onTimePoints, taskDonePoints, streakPoints]
      properties:
        onTimePoints: { type: integer }
        taskDonePoints: { type: integer }
        streakPoints: { type: integer }
    PointRulesUpdate:
      type: object
      properties:
        onTimePoints: { $ref: '#/components/schemas/PointValue' }
        taskDonePoints: { $ref: '#/components/schemas/PointValue' }
        streakPoints: { $ref: '#/components/schemas/PointValue' }
    Streak:
      type: object
      description: Each multiple of `targetDayCount` earns the streak award
      required: [dayCount, targetDayCount]
      properties:
        dayCount: { type: integer, description: Consecutive scheduled days on time }
        targetDayCount: { type: integer }
    Badge:
      type: object
      description: Earned when `count` equals `targetCount`
      required: [kind, count, targetCount]
      properties:
        kind: { $ref: '#/components/schemas/BadgeKind' }
        count: { type: integer }
        targetCount: { type: integer }
    PointSummary:
      type: object
      required: [points, rank, badges, rules, latestAttendanceAwards]
      properties:
        points: { type: integer }
        rank: { type: integer }
        streak: { $ref: '#/components/schemas/Streak' }
        badges: { type: array, items: { $ref: '#/components/schemas/Badge' } }
        rules: { $ref: '#/components/schemas/PointRules' }
        latestAttendanceAwards:
          type: array
          description: The awards of the latest on-time clock-in; their `at` is its time
          items: { $ref: '#/components/schemas/PointEvent' }
    LeaderboardEntry:
      type: object
      required: [memberId, points, rank]
      properties:
        memberId: { type: string, format: uuid }
        points: { type: integer }
        rank: { type: integer, description: Members with equal points share a rank }
    Leaderboard:
      type: object
      required: [entries, ownEntry]
      properties:
        entries:
          type: array
          description: The first 200 members that have points
          items: { $ref: '#/components/schemas/LeaderboardEntry' }
        ownEntry: { $ref: '#/components/schemas/LeaderboardEntry' }
    HomePoints:
      type: object
      description: '`streak` is absent unless `attendance` and `resources` are on'
      required: [points, rank]
      properties:
        points: { type: integer }
        rank: { type: integer }
        streak: { $ref: '#/components/schemas/Streak' }
