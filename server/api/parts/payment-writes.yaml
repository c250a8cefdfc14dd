paths:
  /payments/preview:
    post:
      operationId: previewPayment
      summary: Returns the amount due, what an amount would settle, and its default split.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentPreviewInput' }
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /payments:
    post:
      operationId: recordPayment
      summary: Records a payment. A repeat returns the first result; another body is a 409 `client_id_reused`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentInput' }
      responses:
        '201':
          description: The payment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentRecord' }
        default: { $ref: '#/components/responses/Problem' }
  /client-ids/payments/{clientId}:
    get:
      operationId: findPayment
      summary: Tells whether a save with a lost response was recorded. A 404 means that it was not.
      parameters: [{ $ref: '#/components/parameters/LedgerClientId' }]
      responses:
        '200':
          description: The payment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentRecord' }
        default: { $ref: '#/components/responses/Problem' }
  /payments/{id}/void:
    post:
      operationId: voidPayment
      summary: Excludes a wrong payment from every period. With a refund it is a 409 `payment_has_refund`.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LedgerCorrectionInput' }
      responses:
        '200': { $ref: '#/components/responses/LedgerEffect' }
        default: { $ref: '#/components/responses/Problem' }
  /payments/{id}/split:
    put:
      operationId: updatePaymentSplit
      summary: Replaces the split of a payment that has no refund with a manual one.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentSplitInput' }
      responses:
        '200': { $ref: '#/components/responses/LedgerEffect' }
        default: { $ref: '#/components/responses/Problem' }
  /refunds:
    post:
      operationId: recordRefund
      summary: Returns credit, optionally after adjusting a charge. It is repeated like a payment.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefundInput' }
      responses:
        '200':
          description: The refund and its effect.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RefundResult' }
        default: { $ref: '#/components/responses/Problem' }
  /client-ids/refunds/{clientId}:
    get:
      operationId: findRefund
      summary: Tells whether a save with a lost response was recorded. A 404 means that it was not.
      parameters: [{ $ref: '#/components/parameters/LedgerClientId' }]
      responses:
        '200':
          description: The refund.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RefundRecord' }
        default: { $ref: '#/components/responses/Problem' }
  /refunds/{id}/void:
    post:
      operationId: voidRefund
      summary: Excludes a wrong refund from every period.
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
  parameters:
    LedgerClientId:
      name: clientId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/ClientId' }
  schemas:
    LedgerNote: { type: string, maxLength: 500 }
    SplitLineInput:
      description: A line without membershipId is for the course itself.
      type: object
      required: [amountMinor]
      properties:
        membershipId: { $ref: '#/components/schemas/Uuid' }
        amountMinor: { $ref: '#/components/schemas/AmountMinor' }
    SplitLinesInput:
      description: Lines that do not add up to the payment get a 422 "Split must equal payment".
      type: array
      maxItems: 50
      items: { $ref: '#/components/schemas/SplitLineInput' }
    ProposedSplitLine:
      description: A line without teacher is for the course itself.
      type: object
      required: [amountMinor, shareBasisPoints, groups]
      properties:
        teacher: { $ref: '#/components/schemas/NamedReference' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        shareBasisPoints: { $ref: '#/components/schemas/BasisPoints' }
        groups: { type: array, items: { $ref: '#/components/schemas/NamedReference' } }
    PaymentPreviewInput:
      description: Without amountMinor, the preview is for the amount due.
      type: object
      required: [studentId]
      properties:
        studentId: { $ref: '#/components/schemas/Uuid' }
        amountMinor: { $ref: '#/components/schemas/PositiveAmountMinor' }
        firstChargeId: { $ref: '#/components/schemas/Uuid' }
    PaymentPreviewCharge:
      type: object
      required: [charge, settledMinor, canBeFirst]
      properties:
        charge: { $ref: '#/components/schemas/LedgerCharge' }
        settledMinor: { $ref: '#/components/schemas/TotalMinor' }
        canBeFirst:
          type: boolean
          description: Its month has several unpaid charges, so it is a useful firstChargeId.
    PaymentPreview:
      type: object
      required:
        - student
        - ledgerVersion
        - amountDueMinor
        - amountMinor
        - balanceBeforeMinor
        - balanceAfterMinor
        - creditMinor
        - charges
        - splits
      properties:
        student: { $ref: '#/components/schemas/NamedReference' }
        ledgerVersion: { $ref: '#/components/schemas/LedgerVersion' }
        amountDueMinor: { $ref: '#/components/schemas/TotalMinor' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        balanceBeforeMinor: { $ref: '#/components/schemas/TotalMinor' }
        balanceAfterMinor: { $ref: '#/components/schemas/TotalMinor' }
        creditMinor:
          description: The part of amountMinor that settles no charge.
          allOf: [{ $ref: '#/components/schemas/TotalMinor' }]
        charges:
          description: Every unpaid charge, in the order in which it is settled.
          type: array
          items: { $ref: '#/components/schemas/PaymentPreviewCharge' }
        splits: { type: array, items: { $ref: '#/components/schemas/ProposedSplitLine' } }
    PaymentInput:
      description: >-
        paidOn is today when absent. firstChargeId puts that charge first within its month. The
        split is manual when splits is present and differs from the default split.
      type: object
      required: [clientId, studentId, amountMinor, method]
      properties:
        clientId: { $ref: '#/components/schemas/ClientId' }
        studentId: { $ref: '#/components/schemas/Uuid' }
        amountMinor: { $ref: '#/components/schemas/PositiveAmountMinor' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        paidOn: { $ref: '#/components/schemas/LocalDate' }
        note: { $ref: '#/components/schemas/LedgerNote' }
        firstChargeId: { $ref: '#/components/schemas/Uuid' }
        splits: { $ref: '#/components/schemas/SplitLinesInput' }
        ledgerVersion: { $ref: '#/components/schemas/LedgerVersion' }
    PaymentRecord:
      type: object
      required: [id, receiptNumber, studentId, amountMinor, method, paidOn, manual]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        receiptNumber: { type: integer, format: int64 }
        studentId: { $ref: '#/components/schemas/Uuid' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        paidOn: { $ref: '#/components/schemas/LocalDate' }
        manual: { type: boolean, description: The split was edited by hand. }
    PaymentSplitInput:
      type: object
      required: [splits]
      properties:
        splits: { $ref: '#/components/schemas/SplitLinesInput' }
        dryRun: { $ref: '#/components/schemas/LedgerDryRun' }
        ledgerVersion: { $ref: '#/components/schemas/LedgerVersion' }
    RefundAdjustmentInput:
      description: The charge's new amount. reason is required unless dryRun is true.
      type: object
      required: [chargeId, amountMinor]
      properties:
        chargeId: { $ref: '#/components/schemas/Uuid' }
        amountMinor: { $ref: '#/components/schemas/AmountMinor' }
        reason: { $ref: '#/components/schemas/Reason' }
    RefundInput:
      description: >-
        clientId is required unless dryRun is true. Without amountMinor, a dry run refunds all the
        credit, which may be none. refundedOn is today when absent.
      type: object
      required: [studentId, method]
      properties:
        clientId: { $ref: '#/components/schemas/ClientId' }
        studentId: { $ref: '#/components/schemas/Uuid' }
        amountMinor: { $ref: '#/components/schemas/PositiveAmountMinor' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        refundedOn: { $ref: '#/components/schemas/LocalDate' }
        note: { $ref: '#/components/schemas/LedgerNote' }
        adjustment: { $ref: '#/components/schemas/RefundAdjustmentInput' }
        dryRun: { $ref: '#/components/schemas/LedgerDryRun' }
        ledgerVersion: { $ref: '#/components/schemas/LedgerVersion' }
    RefundRecord:
      type: object
      required: [id, studentId, amountMinor, method, refundedOn]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        studentId: { $ref: '#/components/schemas/Uuid' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        refundedOn: { $ref: '#/components/schemas/LocalDate' }
    RefundResult:
      description: A dry run has no refund. A repeated request has an effect that changes nothing.
      type: object
      required: [refundableMinor, effect]
      properties:
        refund: { $ref: '#/components/schemas/RefundRecord' }
        refundableMinor:
          description: The student's credit after the adjustment and before the refund.
          allOf: [{ $ref: '#/components/schemas/TotalMinor' }]
        effect: { $ref: '#/components/schemas/LedgerEffect' }
