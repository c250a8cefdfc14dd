paths:
  /lessons/{id}/start:
    post:
      operationId: startLesson
      summary: Starts a lesson. Repeating it for a lesson that has started changes nothing.
      description: >-
        The start window, from 30 minutes before the lesson to the end of its day, is judged by
        occurredAt.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LessonStartInput' }
      responses:
        '204': { description: The lesson is in progress or done. }
        default: { $ref: '#/components/responses/Problem' }
  /lessons/{id}/finish:
    post:
      operationId: finishLesson
      summary: Finishes a lesson. Repeating it for a done lesson changes nothing.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LessonFinishInput' }
      responses:
        '204': { description: The lesson is done. }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/sync:
    post:
      operationId: syncAttendance
      summary: Applies edits of attendance, grades, topics and notes in order. Replays are harmless.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AttendanceSyncInput' }
      responses:
        '200':
          description: One result per item, in the same order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceSyncResultList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    LessonDeviceTime:
      description: >-
        The device's clock when it sent the request. The server shifts each occurredAt by the
        difference from its own clock.
      type: string
      format: date-time
    LessonOccurredAt:
      description: The device's clock when the user made the change.
      type: string
      format: date-time
    LessonStartInput:
      type: object
      required: [deviceTime, occurredAt]
      properties:
        deviceTime: { $ref: '#/components/schemas/LessonDeviceTime' }
        occurredAt: { $ref: '#/components/schemas/LessonOccurredAt' }
        teacherId:
          description: An admin's choice of who teaches. A teacher always starts as themselves.
          type: string
          format: uuid
        topicId:
          description: The initial topic. It is ignored if it has left the syllabus.
          type: string
          format: uuid
    LessonFinishInput:
      type: object
      required: [deviceTime, occurredAt]
      properties:
        deviceTime: { $ref: '#/components/schemas/LessonDeviceTime' }
        occurredAt: { $ref: '#/components/schemas/LessonOccurredAt' }
    LessonField: { type: string, enum: [attendance, grade, topic, notes] }
    AttendanceSyncItem:
      description: >-
        Sets one field from status, score, topicId or notes. Without that value it clears the
        field. Attendance and grade need studentId.
      type: object
      required: [id, lessonId, occurredAt, field]
      properties:
        id: { $ref: '#/components/schemas/ClientId' }
        lessonId: { $ref: '#/components/schemas/Uuid' }
        occurredAt: { $ref: '#/components/schemas/LessonOccurredAt' }
        field: { $ref: '#/components/schemas/LessonField' }
        studentId: { $ref: '#/components/schemas/Uuid' }
        status: { $ref: '#/components/schemas/AttendanceStatus' }
        score: { type: integer, minimum: 0, maximum: 100 }
        topicId: { $ref: '#/components/schemas/Uuid' }
        notes: { type: string, maxLength: 2000 }
    AttendanceSyncInput:
      type: object
      required: [deviceId, deviceTime, items]
      properties:
        deviceId: { $ref: '#/components/schemas/ClientId' }
        deviceTime: { $ref: '#/components/schemas/LessonDeviceTime' }
        items:
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/AttendanceSyncItem' }
    AttendanceSyncOutcome:
      description: >-
        duplicate means that the item was applied before, and superseded that another device
        edited the field later. Only rejected needs the user's attention.
      type: string
      enum: [applied, duplicate, superseded, rejected]
    AttendanceSyncRejection:
      type: object
      required: [code, title]
      properties:
        code: { type: string, description: A stable identifier in snake_case. }
        title: { type: string, description: The reason in the user's words. }
    AttendanceSyncResult:
      type: object
      required: [id, outcome]
      properties:
        id: { type: string }
        outcome: { $ref: '#/components/schemas/AttendanceSyncOutcome' }
        rejection: { $ref: '#/components/schemas/AttendanceSyncRejection' }
    AttendanceSyncResultList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttendanceSyncResult' } }
