# Generated from parts/*.yaml by `npm run generate`. Do not edit.
openapi: 3.0.3
info:
  title: Classtally API
  version: 1.0.0
  description: Amounts are integers in the minor unit of the course's currency. Percentages are basis
    points. Dates, months and times of day are in the course's time zone. Staff choose the course
    with the X-Course-Id header. A resource outside the caller's visibility is a 404.
security:
  - sessionToken: []
paths:
  /health/live:
    get:
      operationId: getLiveness
      summary: Answers while the process runs.
      security: []
      responses:
        "204":
          description: The process runs.
        default:
          $ref: "#/components/responses/Problem"
  /health/ready:
    get:
      operationId: getReadiness
      summary: Answers while the database is reachable.
      security: []
      responses:
        "204":
          description: The server can take requests.
        default:
          $ref: "#/components/responses/Problem"
  /auth/google:
    post:
      operationId: signInWithGoogle
      summary: Exchanges a Google ID token for a session, and accepts the account's invitations.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - idToken
              properties:
                idToken:
                  type: string
                  minLength: 1
                  maxLength: 8000
      responses:
        "200":
          $ref: "#/components/responses/NewSession"
        default:
          $ref: "#/components/responses/Problem"
  /auth/code:
    post:
      operationId: signInWithCode
      summary: Exchanges an access code for a session limited to its students.
      description: A wrong code is a 401 `code_invalid`. Too many are a 429 `code_locked`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
                - deviceId
              properties:
                code:
                  type: string
                  minLength: 1
                  maxLength: 40
                deviceId:
                  $ref: "#/components/schemas/ClientId"
      responses:
        "200":
          $ref: "#/components/responses/NewSession"
        default:
          $ref: "#/components/responses/Problem"
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token and issues a new session token.
      description: Call it after a 401 `token_expired`. A 401 `session_expired` asks for a new sign-in,
        and a 401 `session_ended` means that the session was revoked or signed out.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - refreshToken
              properties:
                refreshToken:
                  type: string
                  minLength: 1
                  maxLength: 200
      responses:
        "200":
          description: The new tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionTokens"
        default:
          $ref: "#/components/responses/Problem"
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Ends the session and removes its device token.
      responses:
        "204":
          description: The session has ended.
        default:
          $ref: "#/components/responses/Problem"
  /account:
    get:
      operationId: getAccount
      summary: Describes the caller.
      responses:
        "200":
          description: The caller.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteAccount
      summary: Deletes a Google user's account. The records of their courses stay.
      description: A 409 `last_admin` names the courses to hand over or delete first.
      responses:
        "204":
          description: The account is deleted.
        default:
          $ref: "#/components/responses/Problem"
  /courses:
    get:
      operationId: listCourses
      summary: Lists the courses of a Google user, and accepts their new invitations.
      responses:
        "200":
          description: The user's active memberships.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/CourseMembership"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createCourse
      summary: Creates a course with the caller as its admin.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CourseInput"
      responses:
        "201":
          description: The caller's membership in the new course.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseMembership"
        default:
          $ref: "#/components/responses/Problem"
  /course:
    get:
      operationId: getCourse
      summary: Returns the course named by X-Course-Id, with the caller's role in it.
      description: On this and every other course operation, a 404 `course_not_found` means that the
        caller is not, or no longer, an active member.
      responses:
        "200":
          description: The caller's membership.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseMembership"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: updateCourse
      summary: Changes the course's details. The currency is fixed once money is recorded.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: "#/components/schemas/CourseInput"
                - type: object
                  required:
                    - version
                  properties:
                    version:
                      $ref: "#/components/schemas/Version"
      responses:
        "200":
          description: The caller's membership.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseMembership"
        default:
          $ref: "#/components/responses/Problem"
  /course/delete:
    post:
      operationId: deleteCourse
      summary: Deletes the course with all of its records.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - name
              properties:
                name:
                  $ref: "#/components/schemas/Name"
      responses:
        "204":
          description: The course is deleted.
        default:
          $ref: "#/components/responses/Problem"
  /currencies:
    get:
      operationId: listCurrencies
      summary: Lists the ISO 4217 currencies that a course may use.
      responses:
        "200":
          description: The currencies, by code.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Currency"
        default:
          $ref: "#/components/responses/Problem"
components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Uuid"
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema:
        type: string
        maxLength: 2000
    Limit:
      name: limit
      in: query
      description: Rows per page; 50 when absent.
      schema:
        type: integer
        minimum: 1
        maximum: 200
  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema:
            $ref: "#/components/schemas/Problem"
    NewSession:
      description: The new session.
      content:
        application/json:
          schema:
            type: object
            required:
              - tokens
              - account
            properties:
              tokens:
                $ref: "#/components/schemas/SessionTokens"
              account:
                $ref: "#/components/schemas/Account"
  schemas:
    Uuid:
      type: string
      format: uuid
    ClientId:
      type: string
      description: An id that the client generates, which makes a write safe to repeat.
      pattern: ^[A-Za-z0-9_-]{16,64}$
    LocalDate:
      type: string
      pattern: ^20[0-9]{2}-[0-9]{2}-[0-9]{2}$
      format: date
      example: 2027-03-20
      x-go-type: calendar.Date
      x-go-type-import:
        path: classtally/server/internal/calendar
    YearMonth:
      type: string
      pattern: ^20[0-9]{2}-(0[1-9]|1[0-2])$
      example: 2027-03
      x-go-type: calendar.Month
      x-go-type-import:
        path: classtally/server/internal/calendar
    LocalTime:
      type: string
      pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      example: 09:30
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
    BasisPoints:
      type: integer
      minimum: 0
      maximum: 10000
    Version:
      description: The record's version when the editor loaded it. A stale one is a 409.
      type: integer
      minimum: 1
      maximum: 2147483647
    Name:
      type: string
      minLength: 1
      maxLength: 120
      pattern: \S
    Reason:
      type: string
      minLength: 1
      maxLength: 500
      pattern: \S
    Role:
      type: string
      enum:
        - admin
        - teacher
    PaymentMethod:
      type: string
      enum:
        - cash
        - card
        - transfer
    NamedReference:
      type: object
      required:
        - id
        - name
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        name:
          type: string
    Problem:
      description: An RFC 9457 problem document.
      type: object
      required:
        - status
        - code
        - title
        - detail
        - errors
      properties:
        status:
          type: integer
        code:
          type: string
          description: A stable identifier in snake_case.
        title:
          type: string
          description: A message in the user's words.
        detail:
          type: string
          description: A technical description.
        errors:
          type: array
          items:
            $ref: "#/components/schemas/FieldError"
        retryAfterSeconds:
          type: integer
          description: Set on a 429.
    FieldError:
      type: object
      required:
        - field
        - message
      properties:
        field:
          type: string
          description: A dotted path, such as slots.0.startTime.
        message:
          type: string
          description: A message in the user's words.
    SessionTokens:
      type: object
      required:
        - sessionToken
        - refreshToken
      properties:
        sessionToken:
          type: string
        refreshToken:
          type: string
    AccountKind:
      type: string
      enum:
        - user
        - student
        - parent
    Account:
      type: object
      required:
        - id
        - kind
        - name
        - students
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        kind:
          $ref: "#/components/schemas/AccountKind"
        name:
          type: string
          description: The user's name, or the names of a code's students.
        email:
          type: string
          description: Set for a Google user.
        course:
          $ref: "#/components/schemas/Course"
        students:
          description: The students linked to an access code; empty for a Google user.
          type: array
          items:
            $ref: "#/components/schemas/NamedReference"
    Currency:
      type: object
      required:
        - code
        - symbol
        - minorUnitDigits
      properties:
        code:
          type: string
        symbol:
          type: string
        minorUnitDigits:
          type: integer
    CourseInput:
      type: object
      required:
        - name
        - currency
        - timeZone
      properties:
        name:
          $ref: "#/components/schemas/Name"
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          x-oapi-codegen-extra-tags:
            validate: currency
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags:
            validate: timezone
    Course:
      type: object
      required:
        - id
        - name
        - currency
        - timeZone
        - utcOffsetMinutes
        - serverTime
        - version
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        name:
          type: string
        currency:
          $ref: "#/components/schemas/Currency"
        timeZone:
          type: string
        utcOffsetMinutes:
          type: integer
          description: The time zone's offset at serverTime.
        serverTime:
          type: string
          format: date-time
        version:
          $ref: "#/components/schemas/Version"
    CourseMembership:
      type: object
      required:
        - course
        - membershipId
        - role
        - displayName
        - isCurrencyFixed
      properties:
        course:
          $ref: "#/components/schemas/Course"
        membershipId:
          $ref: "#/components/schemas/Uuid"
        role:
          $ref: "#/components/schemas/Role"
        displayName:
          type: string
        isCurrencyFixed:
          type: boolean
          description: Always true for a teacher.
