paths:
  /enrollments/quote:
    post:
      operationId: quoteEnrollment
      summary: Prices the first month in a group, for a student who need not exist yet.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EnrollmentQuoteInput' }
      responses:
        '200':
          description: The quote.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EnrollmentQuote' }
        default: { $ref: '#/components/responses/Problem' }
  /enrollments:
    post:
      operationId: createEnrollment
      summary: Adds a student to a group. Overlapping dates are a 409 `already_enrolled`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EnrollmentInput' }
      responses:
        '200': { $ref: '#/components/responses/LedgerEffect' }
        default: { $ref: '#/components/responses/Problem' }
  /enrollments/{id}/end:
    post:
      operationId: endEnrollment
      summary: Sets the last day attended. The day before startDate withdraws the enrollment.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EnrollmentEndInput' }
      responses:
        '200': { $ref: '#/components/responses/LedgerEffect' }
        default: { $ref: '#/components/responses/Problem' }
  /enrollments/{id}/transfer:
    post:
      operationId: transferEnrollment
      summary: Ends the enrollment the day before startDate, and starts one in another group.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EnrollmentTransferInput' }
      responses:
        '200': { $ref: '#/components/responses/LedgerEffect' }
        default: { $ref: '#/components/responses/Problem' }
  /enrollments/{id}/dates:
    put:
      operationId: updateEnrollmentDates
      summary: Corrects the dates and recomputes the months that they affect.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EnrollmentDatesInput' }
      responses:
        '200': { $ref: '#/components/responses/LedgerEffect' }
        default: { $ref: '#/components/responses/Problem' }
  /students/{id}/freeze:
    post:
      operationId: freezeMonth
      summary: Freezes a month, and takes its charges to zero.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FreezeInput' }
      responses:
        '200': { $ref: '#/components/responses/LedgerEffect' }
        default: { $ref: '#/components/responses/Problem' }
  /students/{id}/unfreeze:
    post:
      operationId: unfreezeMonth
      summary: Removes a freeze, and restores or posts the month's charges.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FreezeInput' }
      responses:
        '200': { $ref: '#/components/responses/LedgerEffect' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    EnrollmentQuoteInput:
      description: With endDate, the quote is for the month of endDate, which prices leaving.
      type: object
      required: [groupId, startDate, discountBasisPoints]
      properties:
        groupId: { $ref: '#/components/schemas/Uuid' }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
        firstBillingMonth: { $ref: '#/components/schemas/YearMonth' }
        discountBasisPoints: { $ref: '#/components/schemas/BasisPoints' }
    EnrollmentQuote:
      description: The choices differ only when breakdown has a proration.
      type: object
      required: [month, breakdown, proratedMinor, fullMinor, laterMonthCount]
      properties:
        month: { $ref: '#/components/schemas/YearMonth' }
        breakdown: { $ref: '#/components/schemas/ChargeBreakdown' }
        proratedMinor: { $ref: '#/components/schemas/TotalMinor' }
        fullMinor: { $ref: '#/components/schemas/TotalMinor' }
        laterMonthCount:
          type: integer
          description: The months after month that have begun, and are charged in full at once.
    EnrollmentInput:
      description: >-
        firstBillingMonth is by default the month of startDate, or the current month when that is
        later. pricing is prorated when absent.
      type: object
      required: [studentId, groupId, startDate]
      properties:
        studentId: { $ref: '#/components/schemas/Uuid' }
        groupId: { $ref: '#/components/schemas/Uuid' }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        firstBillingMonth: { $ref: '#/components/schemas/YearMonth' }
        pricing: { $ref: '#/components/schemas/MonthPricing' }
        dryRun: { $ref: '#/components/schemas/LedgerDryRun' }
        ledgerVersion: { $ref: '#/components/schemas/LedgerVersion' }
    EnrollmentEndInput:
      type: object
      required: [endDate]
      properties:
        endDate: { $ref: '#/components/schemas/LocalDate' }
        pricing: { $ref: '#/components/schemas/MonthPricing' }
        dryRun: { $ref: '#/components/schemas/LedgerDryRun' }
        ledgerVersion: { $ref: '#/components/schemas/LedgerVersion' }
    EnrollmentTransferInput:
      description: endPricing is for the group that is left, and startPricing for the new one.
      type: object
      required: [groupId, startDate]
      properties:
        groupId: { $ref: '#/components/schemas/Uuid' }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endPricing: { $ref: '#/components/schemas/MonthPricing' }
        startPricing: { $ref: '#/components/schemas/MonthPricing' }
        dryRun: { $ref: '#/components/schemas/LedgerDryRun' }
        ledgerVersion: { $ref: '#/components/schemas/LedgerVersion' }
    EnrollmentDatesInput:
      description: >-
        An absent endDate reopens the enrollment. An absent pricing stays as it was while its date
        does, and is otherwise prorated.
      type: object
      required: [startDate]
      properties:
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
        firstBillingMonth: { $ref: '#/components/schemas/YearMonth' }
        startPricing: { $ref: '#/components/schemas/MonthPricing' }
        endPricing: { $ref: '#/components/schemas/MonthPricing' }
        dryRun: { $ref: '#/components/schemas/LedgerDryRun' }
        ledgerVersion: { $ref: '#/components/schemas/LedgerVersion' }
    FreezeInput:
      description: Without enrollmentIds, it applies to every enrollment that covers the month.
      type: object
      required: [month]
      properties:
        month: { $ref: '#/components/schemas/YearMonth' }
        enrollmentIds:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/Uuid' }
        dryRun: { $ref: '#/components/schemas/LedgerDryRun' }
        ledgerVersion: { $ref: '#/components/schemas/LedgerVersion' }
