# Schemas that the operations on a student's ledger share.
components:
  schemas:
    LedgerVersion:
      description: >-
        The version of a student's ledger that a preview was computed from. A save that sends a
        stale one gets a 409 `ledger_changed`.
      type: integer
      format: int64
      minimum: 0
      maximum: 9007199254740991
    LedgerDryRun:
      description: When true, the operation answers as it would and saves nothing.
      type: boolean
    ChangeTiming:
      description: The first month whose charges get a changed fee, discount or shares.
      type: string
      enum: [thisMonth, nextMonth]
    MonthChargeStatus:
      description: The monthly charges that a change for "This month" would recompute.
      type: object
      required: [chargeCount, hasPayments]
      properties:
        chargeCount: { type: integer }
        hasPayments: { type: boolean }
    MonthPricingMode: { type: string, enum: [prorated, full, custom] }
    MonthPricing:
      description: How the first or last month of an enrollment is charged.
      type: object
      required: [mode]
      properties:
        mode: { $ref: '#/components/schemas/MonthPricingMode' }
        amountMinor: { $ref: '#/components/schemas/AmountMinor' }
    ChargeKind: { type: string, enum: [monthly, oneOff, openingDebt] }
    ChargeState:
      description: A cancelled charge is for a month that its enrollment no longer covers.
      type: string
      enum: [active, frozen, cancelled]
    ChargeAdjustmentKind:
      type: string
      enum: [manual, writeOff, freeze, unfreeze, enrollmentChange, feeChange, discountChange]
    ChargeProrationUnit: { type: string, enum: [lessons, days] }
    ChargeProration:
      type: object
      required: [unit, count, total]
      properties:
        unit: { $ref: '#/components/schemas/ChargeProrationUnit' }
        count: { type: integer }
        total: { type: integer }
    ChargeBreakdown:
      type: object
      required: [feeMinor, discountBasisPoints, isOverridden]
      properties:
        feeMinor: { $ref: '#/components/schemas/TotalMinor' }
        discountBasisPoints: { $ref: '#/components/schemas/BasisPoints' }
        proration: { $ref: '#/components/schemas/ChargeProration' }
        isOverridden:
          type: boolean
          description: An admin set the amount, so it does not follow from the other fields.
    LedgerCharge:
      type: object
      required:
        - id
        - studentId
        - kind
        - state
        - month
        - title
        - breakdown
        - amountMinor
        - paidMinor
        - unpaidMinor
        - carriedFromFrozen
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        studentId: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/ChargeKind' }
        state: { $ref: '#/components/schemas/ChargeState' }
        month: { $ref: '#/components/schemas/YearMonth' }
        title:
          type: string
          description: The group's name for a monthly charge, else the charge's description.
        group: { $ref: '#/components/schemas/NamedReference' }
        breakdown: { $ref: '#/components/schemas/ChargeBreakdown' }
        amountMinor: { $ref: '#/components/schemas/TotalMinor' }
        paidMinor: { $ref: '#/components/schemas/TotalMinor' }
        unpaidMinor: { $ref: '#/components/schemas/TotalMinor' }
        carriedFromFrozen: { type: boolean }
    LedgerChargeChange:
      type: object
      required: [charge, isNew, amountBeforeMinor, paidBeforeMinor]
      properties:
        charge: { $ref: '#/components/schemas/LedgerCharge' }
        isNew: { type: boolean }
        amountBeforeMinor: { $ref: '#/components/schemas/TotalMinor' }
        paidBeforeMinor: { $ref: '#/components/schemas/TotalMinor' }
    LedgerTeacherChange:
      description: Signed changes. A teacher who is paid per lesson has no salary change.
      type: object
      required: [teacher, month, collectedChangeMinor, salaryChangeMinor]
      properties:
        teacher: { $ref: '#/components/schemas/NamedReference' }
        month: { $ref: '#/components/schemas/YearMonth' }
        collectedChangeMinor: { $ref: '#/components/schemas/TotalMinor' }
        salaryChangeMinor: { $ref: '#/components/schemas/TotalMinor' }
    LedgerEffect:
      description: What a correction does to one student's balance and to each teacher.
      type: object
      required: [ledgerVersion, balanceBeforeMinor, balanceAfterMinor, charges, teachers]
      properties:
        ledgerVersion: { $ref: '#/components/schemas/LedgerVersion' }
        balanceBeforeMinor: { $ref: '#/components/schemas/TotalMinor' }
        balanceAfterMinor: { $ref: '#/components/schemas/TotalMinor' }
        charges:
          description: The charges that are new, or whose amount, state or paid part changes.
          type: array
          items: { $ref: '#/components/schemas/LedgerChargeChange' }
        teachers: { type: array, items: { $ref: '#/components/schemas/LedgerTeacherChange' } }
    LedgerCorrectionInput:
      type: object
      properties:
        reason:
          description: Required unless dryRun is true.
          allOf: [{ $ref: '#/components/schemas/Reason' }]
        dryRun: { $ref: '#/components/schemas/LedgerDryRun' }
        ledgerVersion: { $ref: '#/components/schemas/LedgerVersion' }
  responses:
    LedgerEffect:
      description: The effect of the correction.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/LedgerEffect' }
