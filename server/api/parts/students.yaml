paths:
  /students:
    get:
      operationId: searchStudents
      summary: Lists students by name.
      parameters:
        - name: query
          in: query
          description: Words of the name, without regard to case or accents, or digits of a phone.
          schema: { type: string, maxLength: 120 }
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/StudentFilter' } }
        - name: groupId
          in: query
          description: Keeps the group's current and future members.
          schema: { $ref: '#/components/schemas/Uuid' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of students.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createStudent
      summary: Adds a student, with their groups and frozen months, in one transaction.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StudentInput' }
      responses:
        '201':
          description: The student.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudentDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /students/preview:
    post:
      operationId: previewStudent
      summary: Returns what saving a student would do to their ledger, and saves nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StudentPreviewInput' }
      responses:
        '200': { $ref: '#/components/responses/LedgerEffect' }
        default: { $ref: '#/components/responses/Problem' }
  /students/{id}:
    get:
      operationId: getStudent
      summary: Returns a student with their balance and enrollments.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The student.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudentDetail' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateStudent
      summary: Replaces a student's details and applies the listed changes, in one transaction.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StudentUpdateInput' }
      responses:
        '200':
          description: The student.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudentDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /students/{id}/archive:
    post:
      operationId: archiveStudent
      summary: Archives a student and ends their enrollments. Debt stays visible and payable.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StudentArchiveInput' }
      responses:
        '200': { $ref: '#/components/responses/LedgerEffect' }
        default: { $ref: '#/components/responses/Problem' }
  /students/{id}/restore:
    post:
      operationId: restoreStudent
      summary: Undoes the archiving of a student.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StudentArchiveInput' }
      responses:
        '200': { $ref: '#/components/responses/LedgerEffect' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    StudentFilter:
      description: active when absent. debt and all include archived students.
      type: string
      enum: [active, debt, archived, all]
    StudentSummary:
      type: object
      required:
        [id, fullName, phone, discountBasisPoints, groupNames, balanceMinor, isActive, isFrozen]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        fullName: { type: string }
        phone: { type: string }
        discountBasisPoints: { $ref: '#/components/schemas/BasisPoints' }
        groupNames: { type: array, items: { type: string } }
        balanceMinor: { $ref: '#/components/schemas/TotalMinor' }
        isActive: { type: boolean }
        isFrozen: { type: boolean, description: The current month is frozen in every group. }
    StudentCounts:
      description: The students who match query and groupId, under each filter.
      type: object
      required: [activeCount, debtCount, archivedCount]
      properties:
        activeCount: { type: integer }
        debtCount: { type: integer }
        archivedCount: { type: integer }
    StudentPage:
      description: Only the first page has counts.
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StudentSummary' } }
        nextCursor: { type: string }
        counts: { $ref: '#/components/schemas/StudentCounts' }
    StudentEnrollmentStatus:
      description: A cancelled enrollment was withdrawn before its first day.
      type: string
      enum: [upcoming, current, ended, cancelled]
    StudentEnrollment:
      type: object
      required:
        - id
        - group
        - status
        - startDate
        - firstBillingMonth
        - startPricing
        - endPricing
        - monthlyChargeMinor
        - frozenMonths
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        group: { $ref: '#/components/schemas/NamedReference' }
        status: { $ref: '#/components/schemas/StudentEnrollmentStatus' }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
        firstBillingMonth: { $ref: '#/components/schemas/YearMonth' }
        startPricing: { $ref: '#/components/schemas/MonthPricing' }
        endPricing: { $ref: '#/components/schemas/MonthPricing' }
        monthlyChargeMinor: { $ref: '#/components/schemas/TotalMinor' }
        frozenMonths: { type: array, items: { $ref: '#/components/schemas/YearMonth' } }
    StudentDetail:
      type: object
      required:
        - id
        - fullName
        - phone
        - parentName
        - parentPhone
        - discountBasisPoints
        - isActive
        - version
        - balanceMinor
        - unpaidMonths
        - enrollments
        - currentMonthCharges
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        fullName: { type: string }
        phone: { type: string }
        parentName: { type: string }
        parentPhone: { type: string }
        discountBasisPoints: { $ref: '#/components/schemas/BasisPoints' }
        isActive: { type: boolean }
        version: { $ref: '#/components/schemas/Version' }
        balanceMinor: { $ref: '#/components/schemas/TotalMinor' }
        unpaidMonths: { type: array, items: { $ref: '#/components/schemas/YearMonth' } }
        enrollments: { type: array, items: { $ref: '#/components/schemas/StudentEnrollment' } }
        currentMonthCharges: { $ref: '#/components/schemas/MonthChargeStatus' }
    StudentPhone:
      description: Empty, or 5 to 15 digits with optional spaces, brackets, dots, slashes and dashes.
      type: string
      maxLength: 32
    StudentJoin:
      description: The fields and their defaults are those of EnrollmentInput.
      type: object
      required: [groupId, startDate]
      properties:
        groupId: { $ref: '#/components/schemas/Uuid' }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        firstBillingMonth: { $ref: '#/components/schemas/YearMonth' }
        pricing: { $ref: '#/components/schemas/MonthPricing' }
    StudentLeave:
      type: object
      required: [enrollmentId, endDate]
      properties:
        enrollmentId: { $ref: '#/components/schemas/Uuid' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
        pricing: { $ref: '#/components/schemas/MonthPricing' }
    StudentFreeze:
      description: Without groupIds, it applies to every group of the student in that month.
      type: object
      required: [month]
      properties:
        month: { $ref: '#/components/schemas/YearMonth' }
        groupIds:
          { type: array, minItems: 1, maxItems: 50, items: { $ref: '#/components/schemas/Uuid' } }
    StudentLedgerChanges:
      description: >-
        discountBasisPoints is the new discount, 0 when absent. discountTiming is nextMonth when
        absent. They apply in the order leaves, discount, joins, unfreezes, freezes.
      type: object
      properties:
        discountBasisPoints: { $ref: '#/components/schemas/BasisPoints' }
        discountTiming: { $ref: '#/components/schemas/ChangeTiming' }
        leaves: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/StudentLeave' } }
        joins: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/StudentJoin' } }
        unfreezes:
          { type: array, maxItems: 50, items: { $ref: '#/components/schemas/StudentFreeze' } }
        freezes:
          { type: array, maxItems: 50, items: { $ref: '#/components/schemas/StudentFreeze' } }
    StudentInput:
      description: A creation that repeats a clientId returns the first student. An update ignores it.
      allOf:
        - $ref: '#/components/schemas/StudentLedgerChanges'
        - type: object
          required: [fullName]
          properties:
            clientId: { $ref: '#/components/schemas/ClientId' }
            fullName: { $ref: '#/components/schemas/Name' }
            phone: { $ref: '#/components/schemas/StudentPhone' }
            parentName: { type: string, maxLength: 120 }
            parentPhone: { $ref: '#/components/schemas/StudentPhone' }
    StudentUpdateInput:
      allOf:
        - $ref: '#/components/schemas/StudentInput'
        - type: object
          required: [version]
          properties:
            version: { $ref: '#/components/schemas/Version' }
            ledgerVersion: { $ref: '#/components/schemas/LedgerVersion' }
    StudentPreviewInput:
      description: studentId is absent for a new student.
      type: object
      required: [changes]
      properties:
        studentId: { $ref: '#/components/schemas/Uuid' }
        changes: { $ref: '#/components/schemas/StudentLedgerChanges' }
    StudentArchiveInput:
      type: object
      properties:
        dryRun: { $ref: '#/components/schemas/LedgerDryRun' }
        ledgerVersion: { $ref: '#/components/schemas/LedgerVersion' }
