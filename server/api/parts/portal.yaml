paths:
  /portal/students/{id}/home:
    get:
      operationId: getPortalHome
      summary: Summarizes a student who is linked to the caller's access code.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PortalHome' }
        default: { $ref: '#/components/responses/Problem' }
  /portal/students/{id}/schedule:
    get:
      operationId: getPortalSchedule
      summary: Lists a week's lessons, including cancelled ones and those moved out of the week.
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: weekStart
          in: query
          required: true
          description: The first of the seven days.
          schema: { $ref: '#/components/schemas/LocalDate' }
      responses:
        '200':
          description: The lessons, in order of their start.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PortalSchedule' }
        default: { $ref: '#/components/responses/Problem' }
  /portal/students/{id}/progress:
    get:
      operationId: getPortalProgress
      summary: Returns the student's attendance, grades, exam results and syllabus progress.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ProgressGroupId'
        - $ref: '#/components/parameters/ProgressMonth'
      responses:
        '200':
          description: The student's progress.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudentProgress' }
        default: { $ref: '#/components/responses/Problem' }
  /portal/students/{id}/statement:
    get:
      operationId: getPortalStatement
      summary: Returns the student's statement, without what staff wrote for staff.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The statement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PortalStatement' }
        default: { $ref: '#/components/responses/Problem' }
  /portal/lessons/{id}:
    get:
      operationId: getPortalLesson
      summary: Returns a lesson, with the marks of each linked student who is in it.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The lesson.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PortalLessonDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /portal/receipts/{id}:
    get:
      operationId: getPortalReceipt
      summary: Returns the receipt of a linked student's payment.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The receipt.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PortalReceipt' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    PortalMark:
      description: A student's marks in one lesson. They are absent until the lesson is done.
      type: object
      required: [student]
      properties:
        student: { $ref: '#/components/schemas/NamedReference' }
        status: { $ref: '#/components/schemas/AttendanceStatus' }
        score: { type: integer }
    PortalLesson:
      type: object
      required:
        - id
        - groupName
        - teacherName
        - date
        - startTime
        - durationMinutes
        - scheduledStart
        - state
        - isExtra
        - hasSubstitute
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        groupName: { type: string }
        teacherName: { type: string }
        date: { $ref: '#/components/schemas/LocalDate' }
        startTime: { $ref: '#/components/schemas/LocalTime' }
        durationMinutes: { type: integer }
        scheduledStart: { type: string, format: date-time }
        state: { $ref: '#/components/schemas/LessonState' }
        isExtra: { type: boolean }
        hasSubstitute: { type: boolean }
        movedFrom: { $ref: '#/components/schemas/LessonStartTime' }
        topicTitle: { type: string }
    PortalLessonDetail:
      type: object
      required: [lesson, marks]
      properties:
        lesson: { $ref: '#/components/schemas/PortalLesson' }
        marks: { type: array, items: { $ref: '#/components/schemas/PortalMark' } }
    PortalSchedule:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PortalLessonDetail' } }
    PortalHome:
      type: object
      required: [upcomingLessons, attendance, grades, examResults, balanceMinor, unpaidMonths]
      properties:
        upcomingLessons:
          description: >-
            The first lessons that have not ended. Cancelled ones are among them, and so is the
            first that is not cancelled.
          type: array
          items: { $ref: '#/components/schemas/PortalLesson' }
        attendance: { $ref: '#/components/schemas/ProgressAttendance' }
        grades: { $ref: '#/components/schemas/ProgressGradeTrend' }
        examResults:
          description: The latest results, newest first.
          type: array
          items: { $ref: '#/components/schemas/ProgressExamResult' }
        balanceMinor: { $ref: '#/components/schemas/TotalMinor' }
        unpaidMonths: { type: array, items: { $ref: '#/components/schemas/YearMonth' } }
    PortalStatementEntry:
      description: A StatementEntry without its note.
      type: object
      required: [id, kind, date, title, amountMinor, balanceMinor, isVoided]
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/StatementEntryKind' }
        date: { $ref: '#/components/schemas/LocalDate' }
        title: { type: string }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        balanceMinor: { $ref: '#/components/schemas/TotalMinor' }
        isVoided: { type: boolean }
        recordId: { $ref: '#/components/schemas/Uuid' }
        month: { $ref: '#/components/schemas/YearMonth' }
        chargeKind: { $ref: '#/components/schemas/ChargeKind' }
        breakdown: { $ref: '#/components/schemas/ChargeBreakdown' }
        adjustment: { $ref: '#/components/schemas/StatementAdjustment' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        receiptNumber: { type: integer, format: int64 }
    PortalStatement:
      description: balanceMinor = chargedMinor - paidMinor + refundedMinor.
      type: object
      required: [balanceMinor, chargedMinor, paidMinor, refundedMinor, unpaidMonths, entries]
      properties:
        balanceMinor: { $ref: '#/components/schemas/TotalMinor' }
        chargedMinor: { $ref: '#/components/schemas/TotalMinor' }
        paidMinor: { $ref: '#/components/schemas/TotalMinor' }
        refundedMinor: { $ref: '#/components/schemas/TotalMinor' }
        unpaidMonths: { type: array, items: { $ref: '#/components/schemas/YearMonth' } }
        entries:
          description: Newest first.
          type: array
          items: { $ref: '#/components/schemas/PortalStatementEntry' }
    PortalReceipt:
      type: object
      required:
        - receiptNumber
        - student
        - amountMinor
        - method
        - paidOn
        - allocations
        - creditMinor
        - refundedMinor
        - receivedBy
      properties:
        receiptNumber: { type: integer, format: int64 }
        student: { $ref: '#/components/schemas/NamedReference' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        paidOn: { $ref: '#/components/schemas/LocalDate' }
        allocations: { type: array, items: { $ref: '#/components/schemas/PaymentAllocation' } }
        creditMinor: { $ref: '#/components/schemas/TotalMinor' }
        refundedMinor: { $ref: '#/components/schemas/TotalMinor' }
        receivedBy: { $ref: '#/components/schemas/NamedReference' }
        void: { $ref: '#/components/schemas/PortalVoid' }
    PortalVoid:
      description: A CashVoid without its reason.
      type: object
      required: [date]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
