paths:
  /groups:
    get:
      operationId: listGroups
      summary: Lists the course's groups by name.
      parameters:
        - name: filter
          in: query
          description: The active groups when absent.
          schema: { $ref: '#/components/schemas/GroupFilter' }
      responses:
        '200':
          description: The groups that match the filter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createGroup
      summary: Creates a group with its teachers, slots, lessons and first members.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupInput' }
      responses:
        '201':
          description: The group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /group-previews:
    post:
      operationId: previewGroup
      summary: Tells what creating a group, or updating the one with groupId, would do.
      parameters:
        - { name: groupId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupInput' }
      responses:
        '200':
          description: The consequences. Nothing is saved.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getGroup
      summary: Returns a group with its members and this month's totals.
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupDetail' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateGroup
      summary: Saves a group, its teachers, slots and member changes in one transaction.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupInput' }
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/archive:
    post:
      operationId: archiveGroup
      summary: Ends the group's enrollments and removes its future lessons.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/restore:
    post:
      operationId: restoreGroup
      summary: Undoes archiveGroup. A deactivated teacher makes it a 409 `teacher_inactive`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupDetail' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    GroupFilter: { type: string, enum: [active, noSchedule, archived] }
    GroupSlot:
      type: object
      required: [weekday, startTime, durationMinutes]
      properties:
        weekday: { type: integer, minimum: 1, maximum: 7, description: 1 is Monday. }
        startTime: { $ref: '#/components/schemas/LocalTime' }
        durationMinutes: { type: integer, minimum: 5, maximum: 720 }
    GroupShare:
      type: object
      required: [membershipId, shareBasisPoints]
      properties:
        membershipId: { $ref: '#/components/schemas/Uuid' }
        shareBasisPoints: { $ref: '#/components/schemas/BasisPoints' }
    GroupJoining:
      description: >-
        Students to enroll. Their first month is prorated when pricing is absent. firstBillingMonth
        is by default the month of startDate, or the current one when that is later.
      type: object
      required: [studentIds, startDate]
      properties:
        studentIds:
          type: array
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items: { $ref: '#/components/schemas/Uuid' }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        firstBillingMonth: { $ref: '#/components/schemas/YearMonth' }
        pricing: { $ref: '#/components/schemas/MonthPricing' }
    GroupLeaving:
      description: Members whose last day is endDate. That month is prorated when pricing is absent.
      type: object
      required: [studentIds, endDate]
      properties:
        studentIds:
          type: array
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items: { $ref: '#/components/schemas/Uuid' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
        pricing: { $ref: '#/components/schemas/MonthPricing' }
    GroupInput:
      description: >-
        An update requires version. Without appliesFrom, a changed fee or shares apply from this
        month unless one of its charges has a payment. A creation that repeats a clientId returns the
        first group; an update or a preview ignores it.
      type: object
      required: [name, subject, monthlyFeeMinor, teachers, slots]
      properties:
        clientId: { $ref: '#/components/schemas/ClientId' }
        name: { $ref: '#/components/schemas/Name' }
        subject: { type: string, maxLength: 120 }
        monthlyFeeMinor: { $ref: '#/components/schemas/AmountMinor' }
        teachers:
          type: array
          minItems: 1
          maxItems: 10
          items: { $ref: '#/components/schemas/GroupShare' }
        slots: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/GroupSlot' } }
        joining: { $ref: '#/components/schemas/GroupJoining' }
        leaving: { $ref: '#/components/schemas/GroupLeaving' }
        appliesFrom: { $ref: '#/components/schemas/ChangeTiming' }
        version: { $ref: '#/components/schemas/Version' }
    GroupBillingChange:
      description: A change of fee or shares in a month that already has charges.
      type: object
      required: [appliesFrom, chargeCount, hasPayments]
      properties:
        appliesFrom: { $ref: '#/components/schemas/ChangeTiming' }
        chargeCount: { type: integer }
        hasPayments: { type: boolean }
    GroupPreview:
      type: object
      required: [doubleBookings, memberCharges]
      properties:
        billingChange: { $ref: '#/components/schemas/GroupBillingChange' }
        doubleBookings:
          description: Empty unless the teachers or slots change.
          type: array
          items: { $ref: '#/components/schemas/LessonDoubleBooking' }
        memberCharges:
          description: >-
            The charge of each joining student's first month and each leaving student's last. A
            month that has not begun has none.
          type: array
          items: { $ref: '#/components/schemas/LedgerCharge' }
    GroupTeacher:
      type: object
      required: [membershipId, displayName, shareBasisPoints]
      properties:
        membershipId: { $ref: '#/components/schemas/Uuid' }
        displayName: { type: string }
        shareBasisPoints: { $ref: '#/components/schemas/BasisPoints' }
    GroupSummary:
      type: object
      required: [id, name, subject, monthlyFeeMinor, teachers, slots, studentCount]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        subject: { type: string }
        monthlyFeeMinor: { $ref: '#/components/schemas/TotalMinor' }
        teachers: { type: array, items: { $ref: '#/components/schemas/GroupTeacher' } }
        slots: { type: array, items: { $ref: '#/components/schemas/GroupSlot' } }
        studentCount: { type: integer }
    GroupList:
      description: The counts do not depend on the filter.
      type: object
      required: [items, activeCount, noScheduleCount, archivedCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GroupSummary' } }
        activeCount: { type: integer }
        noScheduleCount: { type: integer }
        archivedCount: { type: integer }
    GroupMember:
      description: A student whose enrollment has not ended. balanceMinor covers all their groups.
      type: object
      required: [student, startDate, discountBasisPoints, isFrozen, balanceMinor]
      properties:
        student: { $ref: '#/components/schemas/NamedReference' }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
        discountBasisPoints: { $ref: '#/components/schemas/BasisPoints' }
        isFrozen: { type: boolean, description: This month is frozen. }
        balanceMinor: { $ref: '#/components/schemas/TotalMinor' }
    GroupSyllabusProgress:
      type: object
      required: [topicCount, coveredCount]
      properties:
        topicCount: { type: integer }
        coveredCount: { type: integer }
    GroupMonthTotals:
      type: object
      required: [month, chargedMinor, collectedMinor, unpaidMinor]
      properties:
        month: { $ref: '#/components/schemas/YearMonth' }
        chargedMinor: { $ref: '#/components/schemas/TotalMinor' }
        collectedMinor:
          type: integer
          format: int64
          description: The group's split entries dated in the month, whichever month they settle.
        unpaidMinor:
          { type: integer, format: int64, description: The group's unpaid charges of all months. }
    GroupDetail:
      type: object
      required:
        [
          id,
          name,
          subject,
          monthlyFeeMinor,
          isActive,
          teachers,
          slots,
          members,
          totals,
          syllabus,
          version,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        subject: { type: string }
        monthlyFeeMinor: { $ref: '#/components/schemas/TotalMinor' }
        isActive: { type: boolean }
        teachers: { type: array, items: { $ref: '#/components/schemas/GroupTeacher' } }
        slots: { type: array, items: { $ref: '#/components/schemas/GroupSlot' } }
        members: { type: array, items: { $ref: '#/components/schemas/GroupMember' } }
        totals: { $ref: '#/components/schemas/GroupMonthTotals' }
        syllabus: { $ref: '#/components/schemas/GroupSyllabusProgress' }
        version: { $ref: '#/components/schemas/Version' }
