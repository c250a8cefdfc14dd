paths:
  /lessons/{id}/cancel:
    post:
      operationId: cancelLesson
      summary: Cancels a scheduled lesson and notifies its teacher, students and parents.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The lesson is cancelled. }
        default: { $ref: '#/components/responses/Problem' }
  /lessons/{id}/restore:
    post:
      operationId: restoreLesson
      summary: Puts a cancelled lesson back on the schedule.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The lesson is scheduled. }
        default: { $ref: '#/components/responses/Problem' }
  /lessons/{id}/move:
    post:
      operationId: moveLesson
      summary: Moves a scheduled lesson and notifies its teacher, students and parents.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LessonMoveInput' }
      responses:
        '204': { description: The lesson is moved. }
        default: { $ref: '#/components/responses/Problem' }
  /lessons/{id}/teacher:
    put:
      operationId: assignLessonTeacher
      summary: Assigns a substitute, or corrects who taught a lesson that has started.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LessonTeacherInput' }
      responses:
        '204': { description: The teacher is assigned. }
        default: { $ref: '#/components/responses/Problem' }
  /lessons/{id}/record:
    post:
      operationId: recordLesson
      summary: Records a past lesson that was never started as done.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LessonRecordInput' }
      responses:
        '204': { description: The lesson is done. }
        default: { $ref: '#/components/responses/Problem' }
  /closed-ranges:
    get:
      operationId: listClosedRanges
      summary: Lists the ranges of dates on which the course is closed, latest first.
      responses:
        '200':
          description: Every closed range.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClosedRangeList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createClosedRange
      summary: Closes a range of dates, which cancels its scheduled lessons and changes no fee.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClosedRangeInput' }
      responses:
        '201':
          description: The closed range.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClosedRange' }
        default: { $ref: '#/components/responses/Problem' }
  /closed-ranges/{id}:
    delete:
      operationId: deleteClosedRange
      summary: Reopens a range of dates and restores the lessons that closing it cancelled.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The dates are open. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    LessonMoveInput:
      type: object
      required: [date, startTime]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        startTime: { $ref: '#/components/schemas/LocalTime' }
        allowsDoubleBooking: { $ref: '#/components/schemas/LessonDoubleBookingOverride' }
    LessonTeacherInput:
      type: object
      required: [teacherId]
      properties:
        teacherId: { $ref: '#/components/schemas/Uuid' }
        allowsDoubleBooking: { $ref: '#/components/schemas/LessonDoubleBookingOverride' }
    LessonRecordInput:
      type: object
      required: [teacherId]
      properties:
        teacherId: { $ref: '#/components/schemas/Uuid' }
    ClosedRangeInput:
      type: object
      required: [title, firstDate, lastDate]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        firstDate: { $ref: '#/components/schemas/LocalDate' }
        lastDate: { $ref: '#/components/schemas/LocalDate' }
    ClosedRange:
      type: object
      required: [id, title, firstDate, lastDate, cancelledLessonCount]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { type: string }
        firstDate: { $ref: '#/components/schemas/LocalDate' }
        lastDate: { $ref: '#/components/schemas/LocalDate' }
        cancelledLessonCount: { type: integer }
    ClosedRangeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClosedRange' } }
