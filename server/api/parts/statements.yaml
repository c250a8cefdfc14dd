paths:
  /students/{id}/statement:
    get:
      operationId: getStatement
      summary: Returns everything that explains a student's balance.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The statement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Statement' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Statement:
      description: balanceMinor = chargedMinor - paidMinor + refundedMinor.
      type: object
      required: [student, balanceMinor, chargedMinor, paidMinor, refundedMinor, entries]
      properties:
        student: { $ref: '#/components/schemas/NamedReference' }
        balanceMinor: { $ref: '#/components/schemas/TotalMinor' }
        chargedMinor: { $ref: '#/components/schemas/TotalMinor' }
        paidMinor: { $ref: '#/components/schemas/TotalMinor' }
        refundedMinor: { $ref: '#/components/schemas/TotalMinor' }
        entries:
          description: Newest first.
          type: array
          items: { $ref: '#/components/schemas/StatementEntry' }
    StatementEntryKind:
      description: >-
        A freeze is a frozen month that was never charged. Freezing a charged month is an
        adjustment.
      type: string
      enum: [charge, adjustment, payment, openingCredit, refund, freeze]
    StatementAdjustment:
      type: object
      required: [kind, amountBeforeMinor, amountAfterMinor]
      properties:
        kind: { $ref: '#/components/schemas/ChargeAdjustmentKind' }
        amountBeforeMinor: { $ref: '#/components/schemas/TotalMinor' }
        amountAfterMinor: { $ref: '#/components/schemas/TotalMinor' }
    StatementEntry:
      description: >-
        amountMinor is what the entry adds to the balance, or would add if it were not voided, and
        balanceMinor is the balance after it. recordId is the charge, payment or refund that the
        entry is about. A breakdown explains the charge's amount after the entry.
      type: object
      required: [id, kind, date, title, amountMinor, balanceMinor, isVoided]
      properties:
        id: { type: string, description: Unique within the statement. }
        kind: { $ref: '#/components/schemas/StatementEntryKind' }
        date: { $ref: '#/components/schemas/LocalDate' }
        title:
          type: string
          description: >-
            The group of a monthly charge, the description of another charge, or the groups of a
            freeze. Empty for a payment or refund.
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
        note:
          type: string
          description: The reason for a void or an adjustment, or else the record's note.
