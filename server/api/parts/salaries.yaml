paths:
  /salaries:
    get:
      operationId: listSalaries
      summary: Lists each teacher's salary for a month, by name.
      description: A deactivated teacher is listed while their running total is not zero.
      parameters:
        - $ref: '#/components/parameters/SalaryMonth'
      responses:
        '200':
          description: The month's salaries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SalaryList' }
        default: { $ref: '#/components/responses/Problem' }
  /salaries/{id}:
    get:
      operationId: getSalaryBreakdown
      summary: Returns the month of the teacher with this membership id, down to each lesson.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/SalaryMonth'
      responses:
        '200':
          description: The breakdown.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SalaryBreakdown' }
        default: { $ref: '#/components/responses/Problem' }
  /salaries/{id}/entries:
    get:
      operationId: listSalaryEntries
      summary: Lists the split entries that make up a teacher's collected share, newest first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/SalaryMonth'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SalaryEntryPage' }
        default: { $ref: '#/components/responses/Problem' }
  /teaching/salary:
    get:
      operationId: getOwnSalary
      summary: Returns the caller's own salary for a month, with totals per group.
      parameters:
        - $ref: '#/components/parameters/SalaryMonth'
      responses:
        '200':
          description: The caller's salary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SalaryStatement' }
        default: { $ref: '#/components/responses/Problem' }
  /payouts:
    post:
      operationId: recordPayout
      summary: Records money handed to a teacher for a month.
      description: >-
        A payout above what is left of the month's salary is a 409 `payout_exceeds_salary` unless
        isOverrideConfirmed is set. The same clientId and body returns the first result, and the
        same clientId with another body is a 409.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SalaryPayoutInput' }
      responses:
        '201':
          description: The payout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SalaryPayout' }
        default: { $ref: '#/components/responses/Problem' }
  /client-ids/payouts/{clientId}:
    get:
      operationId: getPayoutByClientId
      summary: Tells whether a payout whose response was lost is recorded.
      parameters:
        - name: clientId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/ClientId' }
      responses:
        '200':
          description: The payout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SalaryPayout' }
        default: { $ref: '#/components/responses/Problem' }
  /payouts/{id}/void:
    post:
      operationId: voidPayout
      summary: Marks a payout as recorded in error, which excludes it from every total.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: { $ref: '#/components/schemas/Reason' }
      responses:
        '200':
          description: The voided payout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SalaryPayout' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    SalaryMonth:
      name: month
      in: query
      required: true
      schema: { $ref: '#/components/schemas/YearMonth' }
  schemas:
    SalaryCollectedMinor:
      description: >-
        The sum of the teacher's split entries. A SalaryStatement has it only when the salary is a
        percentage of it, since a teacher sees no amount beyond their own salary.
      type: integer
      format: int64
    Salary:
      type: object
      required:
        - teacher
        - isActive
        - month
        - terms
        - lessonCount
        - earnedMinor
        - paidMinor
        - remainingMinor
        - runningTotalMinor
        - suggestedPayoutMinor
      properties:
        teacher: { $ref: '#/components/schemas/NamedReference' }
        isActive: { type: boolean }
        month: { $ref: '#/components/schemas/YearMonth' }
        terms: { $ref: '#/components/schemas/SalaryTerms' }
        lessonCount: { type: integer, description: Done lessons that the teacher taught. }
        collectedMinor: { $ref: '#/components/schemas/SalaryCollectedMinor' }
        earnedMinor: { $ref: '#/components/schemas/TotalMinor' }
        paidMinor: { $ref: '#/components/schemas/TotalMinor' }
        remainingMinor: { type: integer, format: int64, description: Negative when overpaid. }
        runningTotalMinor:
          { type: integer, format: int64, description: Earned less paid over all months. }
        suggestedPayoutMinor:
          type: integer
          format: int64
          description: The smaller of remainingMinor and runningTotalMinor, and at least 0.
    SalaryOutstanding:
      description: The running totals that are above zero.
      type: object
      required: [amountMinor, teacherCount]
      properties:
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        teacherCount: { type: integer }
    SalaryList:
      type: object
      required: [items, earnedMinor, paidMinor, remainingMinor, outstanding]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Salary' } }
        earnedMinor: { $ref: '#/components/schemas/TotalMinor' }
        paidMinor: { $ref: '#/components/schemas/TotalMinor' }
        remainingMinor:
          type: integer
          format: int64
          description: What is left to pay for the month. One teacher's overpayment does not lower it.
        outstanding: { $ref: '#/components/schemas/SalaryOutstanding' }
    SalaryGroupTotal:
      description: group is absent for manual split lines that belong to no group.
      type: object
      required: [lessonCount, earnedMinor]
      properties:
        group: { $ref: '#/components/schemas/NamedReference' }
        lessonCount: { type: integer }
        collectedMinor: { $ref: '#/components/schemas/SalaryCollectedMinor' }
        earnedMinor: { $ref: '#/components/schemas/TotalMinor' }
    SalaryOpenMonth:
      type: object
      required: [month, remainingMinor]
      properties:
        month: { $ref: '#/components/schemas/YearMonth' }
        remainingMinor: { $ref: '#/components/schemas/TotalMinor' }
    SalaryStatementPayout:
      type: object
      required: [id, amountMinor, method, paidOn]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        paidOn: { $ref: '#/components/schemas/LocalDate' }
    SalaryStatement:
      description: What a teacher may see of their month. It has no student, payment or note.
      type: object
      required: [salary, groups, payouts, openMonths]
      properties:
        salary: { $ref: '#/components/schemas/Salary' }
        groups: { type: array, items: { $ref: '#/components/schemas/SalaryGroupTotal' } }
        payouts:
          description: The payouts that are not void, newest first.
          type: array
          items: { $ref: '#/components/schemas/SalaryStatementPayout' }
        openMonths:
          description: The other months that add to the running total, newest first.
          type: array
          items: { $ref: '#/components/schemas/SalaryOpenMonth' }
    SalaryLesson:
      type: object
      required: [id, groupName, date, startTime, isSubstitution]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        groupName: { type: string }
        date: { $ref: '#/components/schemas/LocalDate' }
        startTime: { $ref: '#/components/schemas/LocalTime' }
        isSubstitution: { type: boolean }
    SalaryBreakdown:
      type: object
      required: [salary, groups, payouts, openMonths, lessons]
      properties:
        salary: { $ref: '#/components/schemas/Salary' }
        groups: { type: array, items: { $ref: '#/components/schemas/SalaryGroupTotal' } }
        payouts:
          description: Newest first, voided ones included.
          type: array
          items: { $ref: '#/components/schemas/SalaryPayout' }
        openMonths: { type: array, items: { $ref: '#/components/schemas/SalaryOpenMonth' } }
        lessons: { type: array, items: { $ref: '#/components/schemas/SalaryLesson' } }
    SalaryEntryKind:
      description: A reallocation is money that followed its payment to another charge.
      type: string
      enum: [payment, reallocation, refund]
    SalaryEntry:
      type: object
      required:
        [
          id,
          kind,
          date,
          amountMinor,
          paymentId,
          paymentAmountMinor,
          paymentDate,
          student,
          isManual,
          counterparts,
        ]
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/SalaryEntryKind' }
        date: { $ref: '#/components/schemas/LocalDate' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        paymentId: { $ref: '#/components/schemas/Uuid' }
        paymentAmountMinor: { $ref: '#/components/schemas/TotalMinor' }
        paymentDate: { $ref: '#/components/schemas/LocalDate' }
        receiptNumber: { type: integer, format: int64 }
        student: { $ref: '#/components/schemas/NamedReference' }
        groupName: { type: string }
        isManual: { type: boolean }
        counterparts:
          description: For a reallocation, where the money came from or went to.
          type: array
          items: { $ref: '#/components/schemas/SalaryEntryCounterpart' }
    SalaryEntryCounterpart:
      description: teacherName is absent for the course's own line.
      type: object
      properties:
        teacherName: { type: string }
        groupName: { type: string }
    SalaryEntryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SalaryEntry' } }
        nextCursor: { type: string }
    SalaryPayoutInput:
      type: object
      required:
        [clientId, membershipId, month, amountMinor, method, paidOn, note, isOverrideConfirmed]
      properties:
        clientId: { $ref: '#/components/schemas/ClientId' }
        membershipId: { $ref: '#/components/schemas/Uuid' }
        month: { $ref: '#/components/schemas/YearMonth' }
        amountMinor: { $ref: '#/components/schemas/PositiveAmountMinor' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        paidOn: { $ref: '#/components/schemas/LocalDate' }
        note: { type: string, maxLength: 500 }
        isOverrideConfirmed: { type: boolean }
    SalaryPayout:
      type: object
      required:
        [id, teacher, month, amountMinor, method, paidOn, note, isOverride, handedOverByName]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        teacher: { $ref: '#/components/schemas/NamedReference' }
        month: { $ref: '#/components/schemas/YearMonth' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        paidOn: { $ref: '#/components/schemas/LocalDate' }
        note: { type: string }
        isOverride: { type: boolean, description: It took the month's payouts above the salary. }
        handedOverByName: { type: string }
        voidReason: { type: string, description: Present once the payout is void. }
