openapi: 3.0.3
info:
  title: Classtally API
  version: 1.0.0
  description: >-
    Amounts are integers in the minor unit of the course's currency. Percentages are basis points.
    Dates, months and times of day are in the course's time zone. Staff choose the course with the
    X-Course-Id header. A resource outside the caller's visibility is a 404.
security:
  - sessionToken: []
paths:
  /health/live:
    get:
      operationId: getLiveness
      summary: Answers while the process runs.
      security: []
      responses:
        '204': { description: The process runs. }
        default: { $ref: '#/components/responses/Problem' }
  /health/ready:
    get:
      operationId: getReadiness
      summary: Answers while the database is reachable.
      security: []
      responses:
        '204': { description: The server can take requests. }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 2000 }
    Limit:
      name: limit
      in: query
      description: Rows per page; 50 when absent.
      schema: { type: integer, minimum: 1, maximum: 200 }
  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Uuid: { type: string, format: uuid }
    ClientId:
      type: string
      description: An id that the client generates, which makes a write safe to repeat.
      pattern: '^[A-Za-z0-9_-]{16,64}$'
    LocalDate:
      type: string
      pattern: '^20[0-9]{2}-[0-9]{2}-[0-9]{2}$'
      format: date
      example: '2027-03-20'
      x-go-type: calendar.Date
      x-go-type-import: { path: classtally/server/internal/calendar }
    YearMonth:
      type: string
      pattern: '^20[0-9]{2}-(0[1-9]|1[0-2])$'
      example: '2027-03'
      x-go-type: calendar.Month
      x-go-type-import: { path: classtally/server/internal/calendar }
    LocalTime:
      type: string
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
      example: '09:30'
    AmountMinor:
      description: An amount that a user enters and that may be zero.
      type: integer
      format: int64
      minimum: 0
      maximum: 1000000000000
    PositiveAmountMinor:
      description: An amount that a user enters and that must be above zero.
      type: integer
      format: int64
      minimum: 1
      maximum: 1000000000000
    TotalMinor:
      description: An amount that the server computes. It may be negative.
      type: integer
      format: int64
    BasisPoints: { type: integer, minimum: 0, maximum: 10000 }
    Version:
      description: The record's version when the editor loaded it. A stale one is a 409.
      type: integer
      minimum: 1
      maximum: 2147483647
    Name: { type: string, minLength: 1, maxLength: 120, pattern: '\S' }
    Reason: { type: string, minLength: 1, maxLength: 500, pattern: '\S' }
    Role: { type: string, enum: [admin, teacher] }
    PaymentMethod: { type: string, enum: [cash, card, transfer] }
    NamedReference:
      type: object
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
    Problem:
      description: An RFC 9457 problem document.
      type: object
      required: [status, code, title, detail, errors]
      properties:
        status: { type: integer }
        code: { type: string, description: A stable identifier in snake_case. }
        title: { type: string, description: A message in the user's words. }
        detail: { type: string, description: A technical description. }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        retryAfterSeconds: { type: integer, description: Set on a 429. }
    FieldError:
      type: object
      required: [field, message]
      properties:
        field: { type: string, description: 'A dotted path, such as slots.0.startTime.' }
        message: { type: string, description: A message in the user's words. }
