paths:
  /audit-logs:
    get:
      operationId: listAuditLogs
      summary: Lists the changes to money, fees, shares, salary terms and access, newest first.
      parameters:
        - { name: studentId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - name: membershipId
          in: query
          description: Keeps the changes that this member made, and those that concern them.
          schema: { $ref: '#/components/schemas/Uuid' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditLogList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    AuditValueKind: { type: string, enum: [amount, balance, percent, date, month, text] }
    AuditValue:
      description: text holds minor units, basis points, a date, a month or words, as kind says.
      type: object
      required: [kind, text]
      properties:
        kind: { $ref: '#/components/schemas/AuditValueKind' }
        text: { type: string }
    AuditChange:
      description: A new value has no before, and a removed one has no after.
      type: object
      required: [label]
      properties:
        label: { type: string }
        before: { $ref: '#/components/schemas/AuditValue' }
        after: { $ref: '#/components/schemas/AuditValue' }
    AuditLog:
      description: A change without actor was made by a job. student, group and member are whom it concerns.
      type: object
      required: [id, date, time, action, summary, reason, changes]
      properties:
        id: { type: integer, format: int64 }
        date: { $ref: '#/components/schemas/LocalDate' }
        time: { $ref: '#/components/schemas/LocalTime' }
        action: { type: string, description: 'entity.verb, such as payment.void.' }
        summary: { type: string }
        reason: { type: string }
        changes: { type: array, items: { $ref: '#/components/schemas/AuditChange' } }
        actor: { $ref: '#/components/schemas/NamedReference' }
        student: { $ref: '#/components/schemas/NamedReference' }
        group: { $ref: '#/components/schemas/NamedReference' }
        member: { $ref: '#/components/schemas/NamedReference' }
    AuditLogList:
      description: studentName and memberName name the filters of the request.
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditLog' } }
        nextCursor: { type: string }
        studentName: { type: string }
        memberName: { type: string }
