paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: The caller's inbox, newest first
      x-roles: [admin, manager, employee]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of notifications, without those of modules that are off
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationList' } } }
        default: { $ref: '#/components/responses/Error' }
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      summary: Mark one of the caller's notifications as read
      x-roles: [admin, manager, employee]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The notification
          content: { application/json: { schema: { $ref: '#/components/schemas/Notification' } } }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      summary: Mark the caller's notifications as read
      x-roles: [admin, manager, employee]
      x-module: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationReadAll' } } }
      responses:
        '204':
          description: Marked
        default: { $ref: '#/components/responses/Error' }
  /push-tokens:
    post:
      operationId: registerPushToken
      summary: Store the calling device's token until it signs out
      x-roles: [admin, manager, employee]
      x-module: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushTokenRegistration' } } }
      responses:
        '204':
          description: Stored
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Notification:
      type: object
      required: [id, kind, title, body, entity, entityId, createdAt, readAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, description: 'Such as `low_stock`' }
        module: { $ref: '#/components/schemas/Module' }
        title: { type: string }
        body: { type: string }
        entity: { type: string, description: 'The type of the record, such as `material`' }
        entityId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time, nullable: true }
        updatedAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        deletedIds: { $ref: '#/components/schemas/DeletedIDs' }
        syncedAt: { type: string, format: date-time }
    NotificationReadAll:
      type: object
      properties:
        until:
          type: string
          format: date-time
          description: Notifications created later stay unread; the server's clock by default
    PushTokenRegistration:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 4096 }
    HomeNotifications:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
