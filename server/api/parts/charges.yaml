paths:
  /students/{id}/charges:
    get:
      operationId: listStudentCharges
      summary: Lists a student's active charges, newest first, to choose one to adjust or refund.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The charges.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LedgerChargeList' }
        default: { $ref: '#/components/responses/Problem' }
  /charges:
    post:
      operationId: createCharge
      summary: Adds a one-off charge.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChargeInput' }
      responses:
        '200': { $ref: '#/components/responses/LedgerEffect' }
        default: { $ref: '#/components/responses/Problem' }
  /charges/{id}:
    get:
      operationId: getCharge
      summary: Returns a charge as it is now.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The charge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LedgerCharge' }
        default: { $ref: '#/components/responses/Problem' }
  /charges/{id}/adjust:
    post:
      operationId: adjustCharge
      summary: Sets a charge's amount. A frozen or cancelled charge is a 409 `charge_not_active`.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChargeAdjustmentInput' }
      responses:
        '200': { $ref: '#/components/responses/LedgerEffect' }
        default: { $ref: '#/components/responses/Problem' }
  /charges/{id}/write-off:
    post:
      operationId: writeOffCharge
      summary: Reduces a charge to the amount already paid.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LedgerCorrectionInput' }
      responses:
        '200': { $ref: '#/components/responses/LedgerEffect' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    LedgerChargeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LedgerCharge' } }
    ChargeInput:
      description: >-
        The charge credits the teachers of groupId, or the course when that is absent. month is the
        current one when absent, and never a later one. A repeated clientId returns the first
        result, whatever its ledgerVersion.
      type: object
      required: [studentId, description, amountMinor]
      properties:
        clientId: { $ref: '#/components/schemas/ClientId' }
        studentId: { $ref: '#/components/schemas/Uuid' }
        description: { $ref: '#/components/schemas/Name' }
        amountMinor: { $ref: '#/components/schemas/PositiveAmountMinor' }
        groupId: { $ref: '#/components/schemas/Uuid' }
        month: { $ref: '#/components/schemas/YearMonth' }
        dryRun: { $ref: '#/components/schemas/LedgerDryRun' }
        ledgerVersion: { $ref: '#/components/schemas/LedgerVersion' }
    ChargeAdjustmentInput:
      description: The charge's new amount. reason is required unless dryRun is true.
      type: object
      required: [amountMinor]
      properties:
        amountMinor: { $ref: '#/components/schemas/AmountMinor' }
        reason: { $ref: '#/components/schemas/Reason' }
        dryRun: { $ref: '#/components/schemas/LedgerDryRun' }
        ledgerVersion: { $ref: '#/components/schemas/LedgerVersion' }
