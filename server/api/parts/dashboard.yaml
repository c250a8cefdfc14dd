paths:
  /dashboard:
    get:
      operationId: getDashboard
      summary: Returns the figures of the admin's home screen.
      responses:
        '200':
          description: The dashboard.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    DashboardCash:
      description: Money received, less refunds.
      type: object
      required: [todayMinor, todayPaymentCount, monthMinor, trend]
      properties:
        todayMinor: { $ref: '#/components/schemas/TotalMinor' }
        todayPaymentCount: { type: integer }
        monthMinor: { $ref: '#/components/schemas/TotalMinor' }
        trend:
          description: Six months, ending with the current one.
          type: array
          items: { $ref: '#/components/schemas/DashboardCashMonth' }
    DashboardCashMonth:
      type: object
      required: [month, amountMinor]
      properties:
        month: { $ref: '#/components/schemas/YearMonth' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
    DashboardDebt:
      type: object
      required: [amountMinor, studentCount]
      properties:
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        studentCount: { type: integer }
    DashboardLessons:
      description: The first few of totalCount lessons.
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LessonSummary' } }
        totalCount: { type: integer }
    DashboardSetup:
      description: The steps that a new course has taken.
      type: object
      required: [hasGroup, hasTeacher, hasStudent, hasPayment]
      properties:
        hasGroup: { type: boolean }
        hasTeacher: { type: boolean, description: The course has a second member. }
        hasStudent: { type: boolean }
        hasPayment: { type: boolean }
    Dashboard:
      type: object
      required:
        [date, cash, debt, salaries, todayLessons, overdueLessons, unscheduledGroupCount, setup]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        cash: { $ref: '#/components/schemas/DashboardCash' }
        debt: { $ref: '#/components/schemas/DashboardDebt' }
        salaries: { $ref: '#/components/schemas/SalaryOutstanding' }
        todayLessons: { $ref: '#/components/schemas/DashboardLessons' }
        overdueLessons: { $ref: '#/components/schemas/DashboardLessons' }
        unscheduledGroupCount: { type: integer }
        setup: { $ref: '#/components/schemas/DashboardSetup' }
