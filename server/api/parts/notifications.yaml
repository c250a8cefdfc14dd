paths:
  /notification-preferences:
    get:
      operationId: getNotificationPreferences
      summary: Returns the caller's preferences, and how reminders reach the phone.
      responses:
        '200': { $ref: '#/components/responses/CurrentNotificationSettings' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateNotificationPreferences
      summary: Saves the caller's preferences.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationPreferences' }
      responses:
        '200': { $ref: '#/components/responses/CurrentNotificationSettings' }
        default: { $ref: '#/components/responses/Problem' }
  /device-token:
    put:
      operationId: registerDeviceToken
      summary: Stores the native push token of the session's device.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [platform, token]
              properties:
                platform: { $ref: '#/components/schemas/DevicePlatform' }
                token: { type: string, minLength: 1, maxLength: 1000, pattern: '^[!-~]+$' }
      responses:
        '204': { description: The token is stored. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unregisterDeviceToken
      summary: Removes the push token of the session's device.
      responses:
        '204': { description: The session has no token. }
        default: { $ref: '#/components/responses/Problem' }
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the caller's inbox in the current course, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the inbox.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Marks the caller's notifications in the current course as read, up to one of them.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [lastId]
              properties:
                lastId: { type: integer, format: int64, minimum: 1, maximum: 9007199254740991 }
      responses:
        '204': { description: They are read. }
        default: { $ref: '#/components/responses/Problem' }
  /reminders:
    get:
      operationId: listUpcomingReminders
      summary: Lists the caller's next reminders, for the app to schedule when delivery is local.
      description: It holds at most 60, from all of the caller's courses, and none when delivery is push.
      responses:
        '200':
          description: The reminders, earliest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/UpcomingReminder' } }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    CurrentNotificationSettings:
      description: The caller's settings.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/NotificationSettings' }
  schemas:
    DevicePlatform: { type: string, enum: [ios, android] }
    NotificationKind: { type: string, enum: [reminder, cancelled, moved, restored] }
    NotificationDelivery:
      description: With push the server sends notifications; with local the app schedules them.
      type: string
      enum: [push, local]
    ReminderLeadMinutes: { type: integer, enum: [15, 30, 60] }
    NotificationPreferences:
      type: object
      required: [remindersEnabled, changesEnabled, leadMinutes]
      properties:
        remindersEnabled: { type: boolean }
        changesEnabled: { type: boolean, description: 'Cancelled, moved and restored lessons.' }
        leadMinutes: { $ref: '#/components/schemas/ReminderLeadMinutes' }
    NotificationSettings:
      type: object
      required: [preferences, delivery]
      properties:
        preferences: { $ref: '#/components/schemas/NotificationPreferences' }
        delivery: { $ref: '#/components/schemas/NotificationDelivery' }
    NotificationTarget:
      description: The lesson that a notification opens. A push has these fields as its data.
      type: object
      required: [courseId, lessonId]
      properties:
        courseId: { $ref: '#/components/schemas/Uuid' }
        lessonId: { $ref: '#/components/schemas/Uuid' }
        studentId: { $ref: '#/components/schemas/Uuid' }
    InboxNotification:
      type: object
      required: [id, kind, title, body, target, date, time, isRead]
      properties:
        id: { type: integer, format: int64 }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        target: { $ref: '#/components/schemas/NotificationTarget' }
        date: { $ref: '#/components/schemas/LocalDate' }
        time: { $ref: '#/components/schemas/LocalTime' }
        isRead: { type: boolean }
    NotificationPage:
      type: object
      required: [items, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/InboxNotification' } }
        unreadCount: { type: integer }
        nextCursor: { type: string }
    UpcomingReminder:
      type: object
      required: [title, body, target, remindAt]
      properties:
        title: { type: string }
        body: { type: string }
        target: { $ref: '#/components/schemas/NotificationTarget' }
        remindAt: { type: string, format: date-time }
