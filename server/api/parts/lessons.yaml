paths:
  /lessons:
    get:
      operationId: listLessons
      summary: Lists the lessons of a date range that the caller may see, earliest first.
      parameters:
        - $ref: '#/components/parameters/LessonFrom'
        - $ref: '#/components/parameters/LessonTo'
        - $ref: '#/components/parameters/LessonGroupId'
        - $ref: '#/components/parameters/LessonTeacherId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of lessons.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LessonPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createLesson
      summary: Adds an extra lesson, or records a past one that was not on the schedule.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LessonInput' }
      responses:
        '201':
          description: The new lesson.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LessonSummary' }
        default: { $ref: '#/components/responses/Problem' }
  /lessons/days:
    get:
      operationId: listLessonDays
      summary: Counts the lessons of each date in a range, for an admin.
      parameters:
        - $ref: '#/components/parameters/LessonFrom'
        - $ref: '#/components/parameters/LessonTo'
        - $ref: '#/components/parameters/LessonGroupId'
        - $ref: '#/components/parameters/LessonTeacherId'
      responses:
        '200':
          description: The dates that have a lesson which is not cancelled.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LessonDayList' }
        default: { $ref: '#/components/responses/Problem' }
  /lessons/overdue:
    get:
      operationId: listOverdueLessons
      summary: Lists lessons before today that were never started or finished, latest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of lessons.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LessonPage' }
        default: { $ref: '#/components/responses/Problem' }
  /lessons/{id}:
    get:
      operationId: getLesson
      summary: Returns a lesson with its roster and its group's topics.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The lesson.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LessonWithTopics' }
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/lessons:
    get:
      operationId: listGroupLessons
      summary: Lists a group's lessons up to today, latest first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of lessons.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LessonPage' }
        default: { $ref: '#/components/responses/Problem' }
  /teaching/agenda:
    get:
      operationId: getLessonAgenda
      summary: Returns the caller's own lessons with all that is needed to teach them offline.
      parameters:
        - name: weekOf
          in: query
          description: >-
            Selects the week, from Monday to Sunday, that contains this date. When absent, the
            agenda runs from this week's Monday to 7 days after today, and also holds earlier
            lessons that are still in progress.
          schema: { $ref: '#/components/schemas/LocalDate' }
      responses:
        '200':
          description: The agenda.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LessonAgenda' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    LessonFrom:
      { name: from, in: query, required: true, schema: { $ref: '#/components/schemas/LocalDate' } }
    LessonTo:
      name: to
      in: query
      required: true
      description: The last date of a range of at most 366 days.
      schema: { $ref: '#/components/schemas/LocalDate' }
    LessonGroupId: { name: groupId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
    LessonTeacherId: { name: teacherId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
  schemas:
    LessonState: { type: string, enum: [scheduled, inProgress, done, cancelled] }
    AttendanceStatus: { type: string, enum: [present, absent, late] }
    LessonStartTime:
      type: object
      required: [date, startTime]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        startTime: { $ref: '#/components/schemas/LocalTime' }
    LessonSummary:
      type: object
      required:
        - id
        - group
        - teacher
        - date
        - startTime
        - durationMinutes
        - scheduledStart
        - state
        - isExtra
        - hasSubstitute
        - markedCount
        - attendedCount
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        group: { $ref: '#/components/schemas/NamedReference' }
        teacher: { $ref: '#/components/schemas/NamedReference' }
        date: { $ref: '#/components/schemas/LocalDate' }
        startTime: { $ref: '#/components/schemas/LocalTime' }
        durationMinutes: { type: integer }
        scheduledStart: { type: string, format: date-time }
        state: { $ref: '#/components/schemas/LessonState' }
        isExtra: { type: boolean, description: The lesson comes from no weekly slot. }
        hasSubstitute: { type: boolean, description: An admin chose the teacher for this lesson. }
        movedFrom: { $ref: '#/components/schemas/LessonStartTime' }
        markedCount: { type: integer, description: Students with any attendance status. }
        attendedCount: { type: integer, description: Students marked present or late. }
        topicTitle: { type: string }
    LessonPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LessonSummary' } }
        nextCursor: { type: string }
    LessonDay:
      type: object
      required: [date, lessonCount, scheduledCount]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        lessonCount: { type: integer, description: Lessons that are not cancelled. }
        scheduledCount: { type: integer, description: Lessons that have not started. }
    LessonDayList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LessonDay' } }
    LessonStudent:
      type: object
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        status: { $ref: '#/components/schemas/AttendanceStatus' }
        score: { type: integer }
    LessonTopic:
      type: object
      required: [id, title, isCovered]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { type: string }
        isCovered: { type: boolean }
    LessonEditWindow:
      description: When a done lesson stops being editable by its teachers.
      type: object
      required: [closesAt, closingDate]
      properties:
        closesAt: { type: string, format: date-time }
        closingDate: { $ref: '#/components/schemas/LocalDate' }
    LessonDetail:
      type: object
      required: [summary, startOpensAt, startClosesAt, notes, roster, groupTeachers]
      properties:
        summary: { $ref: '#/components/schemas/LessonSummary' }
        startOpensAt: { type: string, format: date-time }
        startClosesAt: { type: string, format: date-time }
        startedAt: { type: string, format: date-time }
        editWindow: { $ref: '#/components/schemas/LessonEditWindow' }
        closedRangeTitle: { type: string, description: Set when closed dates cancelled the lesson. }
        topicId: { $ref: '#/components/schemas/Uuid' }
        notes: { type: string }
        roster:
          description: The expected students and any others who have a mark, by name.
          type: array
          items: { $ref: '#/components/schemas/LessonStudent' }
        groupTeachers: { type: array, items: { $ref: '#/components/schemas/NamedReference' } }
    LessonWithTopics:
      type: object
      required: [lesson, topics]
      properties:
        lesson: { $ref: '#/components/schemas/LessonDetail' }
        topics: { type: array, items: { $ref: '#/components/schemas/LessonTopic' } }
    LessonAgenda:
      type: object
      required: [firstDate, lastDate, lessons, topicsByGroupId]
      properties:
        firstDate: { $ref: '#/components/schemas/LocalDate' }
        lastDate: { $ref: '#/components/schemas/LocalDate' }
        lessons: { type: array, items: { $ref: '#/components/schemas/LessonDetail' } }
        topicsByGroupId:
          description: A group without a syllabus has no entry.
          type: object
          additionalProperties: { type: array, items: { $ref: '#/components/schemas/LessonTopic' } }
    LessonInput:
      type: object
      required: [groupId, date, startTime, durationMinutes, isDone]
      properties:
        groupId: { $ref: '#/components/schemas/Uuid' }
        date: { $ref: '#/components/schemas/LocalDate' }
        startTime: { $ref: '#/components/schemas/LocalTime' }
        durationMinutes: { type: integer, minimum: 5, maximum: 720 }
        teacherId: { $ref: '#/components/schemas/Uuid' }
        isDone: { type: boolean, description: Records a lesson that has already taken place. }
        allowsDoubleBooking: { $ref: '#/components/schemas/LessonDoubleBookingOverride' }
    LessonDoubleBookingOverride:
      description: Saves the change in spite of a 409 `teacher_double_booked`.
      type: boolean
    LessonDoubleBooking:
      description: A weekly slot of another group in which a teacher is already booked.
      type: object
      required: [teacher, group, weekday, startTime, durationMinutes]
      properties:
        teacher: { $ref: '#/components/schemas/NamedReference' }
        group: { $ref: '#/components/schemas/NamedReference' }
        weekday: { type: integer }
        startTime: { $ref: '#/components/schemas/LocalTime' }
        durationMinutes: { type: integer }
