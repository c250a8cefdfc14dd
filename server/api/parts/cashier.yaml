paths:
  /payments:
    get:
      operationId: listPayments
      summary: Lists the payments and refunds of up to 31 days, newest first, voided ones included.
      parameters:
        - {
            name: from,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/LocalDate' },
          }
        - {
            name: to,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/LocalDate' },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page, and the totals of the whole period.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CashEntryList' }
        default: { $ref: '#/components/responses/Problem' }
  /payments/{id}:
    get:
      operationId: getPayment
      summary: Returns a payment with what it settles now, its split and its refunds.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The payment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /refunds/{id}:
    get:
      operationId: getRefund
      summary: Returns a refund with the payments that it came from and its split.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The refund.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RefundDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /finance/charts:
    get:
      operationId: getFinanceCharts
      summary: Returns charged against collected for the six months up to month, and for its groups.
      parameters:
        - {
            name: month,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/YearMonth' },
          }
      responses:
        '200':
          description: The figures.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FinanceCharts' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    CashEntryKind: { type: string, enum: [payment, refund] }
    CashEntry:
      description: A payment, or a refund with a negative amount.
      type: object
      required: [id, kind, student, amountMinor, method, date, staffName, isVoided]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/CashEntryKind' }
        receiptNumber: { type: integer, format: int64 }
        student: { $ref: '#/components/schemas/NamedReference' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        date: { $ref: '#/components/schemas/LocalDate' }
        staffName: { type: string, description: Who received the money or handed it over. }
        isVoided: { type: boolean }
    CashMethodTotal:
      type: object
      required: [method, netMinor]
      properties:
        method: { $ref: '#/components/schemas/PaymentMethod' }
        netMinor: { $ref: '#/components/schemas/TotalMinor' }
    CashReceiverTotal:
      type: object
      required: [receiver, netMinor, methods]
      properties:
        receiver: { $ref: '#/components/schemas/NamedReference' }
        netMinor: { $ref: '#/components/schemas/TotalMinor' }
        methods: { type: array, items: { $ref: '#/components/schemas/CashMethodTotal' } }
    CashTotals:
      description: Net is received less refunded. Voided records and opening credits are left out.
      type: object
      required: [netMinor, refundedMinor, paymentCount, methods, receivers]
      properties:
        netMinor: { $ref: '#/components/schemas/TotalMinor' }
        refundedMinor: { $ref: '#/components/schemas/TotalMinor' }
        paymentCount: { type: integer }
        methods:
          description: Every method, also one without money.
          type: array
          items: { $ref: '#/components/schemas/CashMethodTotal' }
        receivers: { type: array, items: { $ref: '#/components/schemas/CashReceiverTotal' } }
    CashEntryList:
      type: object
      required: [items, totals]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CashEntry' } }
        nextCursor: { type: string }
        totals: { $ref: '#/components/schemas/CashTotals' }
    CashVoid:
      type: object
      required: [date, reason]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        reason: { type: string }
    SavedSplitLine:
      description: A line without teacher is for the course itself.
      type: object
      required: [amountMinor, groupNames]
      properties:
        teacher: { $ref: '#/components/schemas/NamedReference' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        groupNames: { type: array, items: { type: string } }
    PaymentAllocation:
      type: object
      required: [chargeId, month, title, amountMinor]
      properties:
        chargeId: { $ref: '#/components/schemas/Uuid' }
        month: { $ref: '#/components/schemas/YearMonth' }
        title:
          type: string
          description: The group's name for a monthly charge, else the charge's description.
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
    PaymentRefund:
      description: The part of a refund that came from one payment.
      type: object
      required: [id, refundedOn, amountMinor, isVoided]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        refundedOn: { $ref: '#/components/schemas/LocalDate' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        isVoided: { type: boolean }
    PaymentDetail:
      description: A payment without receiptNumber is an opening credit.
      type: object
      required:
        - id
        - student
        - studentBalanceMinor
        - amountMinor
        - method
        - paidOn
        - note
        - receivedBy
        - allocations
        - creditMinor
        - refundedMinor
        - refunds
        - manual
        - splits
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        receiptNumber: { type: integer, format: int64 }
        student: { $ref: '#/components/schemas/NamedReference' }
        studentBalanceMinor: { $ref: '#/components/schemas/TotalMinor' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        paidOn: { $ref: '#/components/schemas/LocalDate' }
        note: { type: string }
        receivedBy: { $ref: '#/components/schemas/NamedReference' }
        allocations: { type: array, items: { $ref: '#/components/schemas/PaymentAllocation' } }
        creditMinor: { $ref: '#/components/schemas/TotalMinor' }
        refundedMinor: { $ref: '#/components/schemas/TotalMinor' }
        refunds: { type: array, items: { $ref: '#/components/schemas/PaymentRefund' } }
        manual: { type: boolean, description: The split was edited by hand. }
        splits:
          description: The lines add up to amountMinor less refundedMinor. Empty once voided.
          type: array
          items: { $ref: '#/components/schemas/SavedSplitLine' }
        void: { $ref: '#/components/schemas/CashVoid' }
    RefundSource:
      type: object
      required: [paymentId, paidOn, amountMinor]
      properties:
        paymentId: { $ref: '#/components/schemas/Uuid' }
        receiptNumber: { type: integer, format: int64 }
        paidOn: { $ref: '#/components/schemas/LocalDate' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
    RefundDetail:
      type: object
      required:
        - id
        - student
        - studentBalanceMinor
        - amountMinor
        - method
        - refundedOn
        - note
        - handedOverBy
        - sources
        - splits
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        student: { $ref: '#/components/schemas/NamedReference' }
        studentBalanceMinor: { $ref: '#/components/schemas/TotalMinor' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        refundedOn: { $ref: '#/components/schemas/LocalDate' }
        note: { type: string }
        handedOverBy: { $ref: '#/components/schemas/NamedReference' }
        sources: { type: array, items: { $ref: '#/components/schemas/RefundSource' } }
        splits:
          description: Negative amounts. Empty once voided.
          type: array
          items: { $ref: '#/components/schemas/SavedSplitLine' }
        void: { $ref: '#/components/schemas/CashVoid' }
    FinanceMonth:
      description: Collected is the money received in the month, less its refunds.
      type: object
      required: [month, chargedMinor, collectedMinor]
      properties:
        month: { $ref: '#/components/schemas/YearMonth' }
        chargedMinor: { $ref: '#/components/schemas/TotalMinor' }
        collectedMinor: { $ref: '#/components/schemas/TotalMinor' }
    FinanceGroup:
      description: A row without group holds the money that belongs to no group.
      type: object
      required: [chargedMinor, collectedMinor]
      properties:
        group: { $ref: '#/components/schemas/NamedReference' }
        chargedMinor: { $ref: '#/components/schemas/TotalMinor' }
        collectedMinor: { $ref: '#/components/schemas/TotalMinor' }
    FinanceCharts:
      type: object
      required: [months, groups]
      properties:
        months:
          description: Oldest first.
          type: array
          items: { $ref: '#/components/schemas/FinanceMonth' }
        groups:
          description: Largest collected first. The rows add up to the last of months.
          type: array
          items: { $ref: '#/components/schemas/FinanceGroup' }
