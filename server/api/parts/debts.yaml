paths:
  /debts:
    get:
      operationId: listDebts
      summary: Returns the debt of every month, and a page of one month's debtors, largest first.
      parameters:
        - name: month
          in: query
          description: The month of items; the newest month with debt when absent.
          schema: { $ref: '#/components/schemas/YearMonth' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The totals and the page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DebtList' }
        default: { $ref: '#/components/responses/Problem' }
  /debts/carried:
    get:
      operationId: listCarriedDebts
      summary: Lists the unpaid charges that are carried from frozen months, newest month first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CarriedDebtList' }
        default: { $ref: '#/components/responses/Problem' }
  /students/{id}/debt-reminder:
    get:
      operationId: getDebtReminder
      summary: Returns what a reminder to a student says, and where it can be sent.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The reminder's data.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DebtReminder' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: recordDebtReminder
      summary: Records that the student was reminded today. The server sends no message.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The reminder is recorded. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    DebtMonth:
      type: object
      required: [month, amountMinor, studentCount]
      properties:
        month: { $ref: '#/components/schemas/YearMonth' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        studentCount: { type: integer }
    Debtor:
      description: What one student owes for one month, carried charges aside.
      type: object
      required: [student, amountMinor, titles]
      properties:
        student: { $ref: '#/components/schemas/NamedReference' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        titles:
          description: The group's name of each monthly charge, and the description of any other.
          type: array
          items: { type: string }
        lastRemindedOn: { $ref: '#/components/schemas/LocalDate' }
    DebtList:
      description: totalMinor is monthlyMinor, the sum of months, plus carriedMinor.
      type: object
      required: [totalMinor, monthlyMinor, carriedMinor, studentCount, months, items]
      properties:
        totalMinor: { $ref: '#/components/schemas/TotalMinor' }
        monthlyMinor: { $ref: '#/components/schemas/TotalMinor' }
        carriedMinor: { $ref: '#/components/schemas/TotalMinor' }
        studentCount: { type: integer }
        months: { type: array, items: { $ref: '#/components/schemas/DebtMonth' } }
        month: { $ref: '#/components/schemas/YearMonth' }
        items: { type: array, items: { $ref: '#/components/schemas/Debtor' } }
        nextCursor: { type: string }
    CarriedDebt:
      type: object
      required: [chargeId, student, month, amountMinor, teacherNames]
      properties:
        chargeId: { $ref: '#/components/schemas/Uuid' }
        student: { $ref: '#/components/schemas/NamedReference' }
        month: { $ref: '#/components/schemas/YearMonth' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        teacherNames:
          description: The teachers of the charge's month. Empty when it credits the course.
          type: array
          items: { type: string }
        lastRemindedOn: { $ref: '#/components/schemas/LocalDate' }
    CarriedDebtList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CarriedDebt' } }
        nextCursor: { type: string }
    DebtReminder:
      type: object
      required: [student, amountMinor, months, phone, parentName, parentPhone]
      properties:
        student: { $ref: '#/components/schemas/NamedReference' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        months: { type: array, items: { $ref: '#/components/schemas/YearMonth' } }
        phone: { type: string }
        parentName: { type: string }
        parentPhone: { type: string }
        lastRemindedOn: { $ref: '#/components/schemas/LocalDate' }
