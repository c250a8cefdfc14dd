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
  /codes:
    get:
      operationId: listAccessCodes
      summary: Lists access codes, newest first.
      parameters:
        - name: studentId
          in: query
          schema:
            $ref: "#/components/schemas/Uuid"
        - name: query
          in: query
          description: Part of a linked student's name.
          schema:
            type: string
            maxLength: 120
        - name: isRevoked
          in: query
          description: Lists the revoked codes instead of the active ones.
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of codes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AccessCodePage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createAccessCode
      summary: Generates a code for one student, or a parent code for one or more.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AccessCodeInput"
      responses:
        "201":
          description: The new code.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssuedAccessCode"
        default:
          $ref: "#/components/responses/Problem"
  /codes/{id}/revoke:
    post:
      operationId: revokeAccessCode
      summary: Revokes a code and ends its sessions. Repeating it changes nothing.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The code is revoked.
        default:
          $ref: "#/components/responses/Problem"
  /codes/{id}/replace:
    post:
      operationId: replaceAccessCode
      summary: Revokes a code and generates another for the same students.
      description: A code that is already revoked is a 409 `code_revoked`.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "201":
          description: The new code.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssuedAccessCode"
        default:
          $ref: "#/components/responses/Problem"
  /groups/{id}/codes:
    get:
      operationId: getGroupAccessCodes
      summary: Lists the group's current students, and which kinds of code each has.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The students, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupAccessCodes"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createGroupAccessCodes
      summary: Generates a code for each of the group's current students who has none of that kind.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/GroupAccessCodesInput"
      responses:
        "201":
          description: The new codes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssuedAccessCodeList"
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
  /audit-logs:
    get:
      operationId: listAuditLogs
      summary: Lists the changes to money, fees, shares, salary terms and access, newest first.
      parameters:
        - name: studentId
          in: query
          schema:
            $ref: "#/components/schemas/Uuid"
        - name: membershipId
          in: query
          description: Keeps the changes that this member made, and those that concern them.
          schema:
            $ref: "#/components/schemas/Uuid"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditLogList"
        default:
          $ref: "#/components/responses/Problem"
  /payments:
    get:
      operationId: listPayments
      summary: Lists the payments and refunds of up to 31 days, newest first, voided ones included.
      parameters:
        - name: from
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/LocalDate"
        - name: to
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/LocalDate"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page, and the totals of the whole period.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CashEntryList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: recordPayment
      summary: Records a payment. A repeat returns the first result; another body is a 409
        `client_id_reused`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PaymentInput"
      responses:
        "201":
          description: The payment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PaymentRecord"
        default:
          $ref: "#/components/responses/Problem"
  /payments/{id}:
    get:
      operationId: getPayment
      summary: Returns a payment with what it settles now, its split and its refunds.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The payment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PaymentDetail"
        default:
          $ref: "#/components/responses/Problem"
  /refunds/{id}:
    get:
      operationId: getRefund
      summary: Returns a refund with the payments that it came from and its split.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The refund.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RefundDetail"
        default:
          $ref: "#/components/responses/Problem"
  /finance/charts:
    get:
      operationId: getFinanceCharts
      summary: Returns charged against collected for the six months up to month, and for its groups.
      parameters:
        - name: month
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/YearMonth"
      responses:
        "200":
          description: The figures.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FinanceCharts"
        default:
          $ref: "#/components/responses/Problem"
  /students/{id}/charges:
    get:
      operationId: listStudentCharges
      summary: Lists a student's active charges, newest first, to choose one to adjust or refund.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The charges.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LedgerChargeList"
        default:
          $ref: "#/components/responses/Problem"
  /charges:
    post:
      operationId: createCharge
      summary: Adds a one-off charge.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ChargeInput"
      responses:
        "200":
          $ref: "#/components/responses/LedgerEffect"
        default:
          $ref: "#/components/responses/Problem"
  /charges/{id}:
    get:
      operationId: getCharge
      summary: Returns a charge as it is now.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The charge.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LedgerCharge"
        default:
          $ref: "#/components/responses/Problem"
  /charges/{id}/adjust:
    post:
      operationId: adjustCharge
      summary: Sets a charge's amount. A frozen or cancelled charge is a 409 `charge_not_active`.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ChargeAdjustmentInput"
      responses:
        "200":
          $ref: "#/components/responses/LedgerEffect"
        default:
          $ref: "#/components/responses/Problem"
  /charges/{id}/write-off:
    post:
      operationId: writeOffCharge
      summary: Reduces a charge to the amount already paid.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LedgerCorrectionInput"
      responses:
        "200":
          $ref: "#/components/responses/LedgerEffect"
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
  /dashboard:
    get:
      operationId: getDashboard
      summary: Returns the figures of the admin's home screen.
      responses:
        "200":
          description: The dashboard.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Dashboard"
        default:
          $ref: "#/components/responses/Problem"
  /debts:
    get:
      operationId: listDebts
      summary: Returns the debt of every month, and a page of one month's debtors, largest first.
      parameters:
        - name: month
          in: query
          description: The month of items; the newest month with debt when absent.
          schema:
            $ref: "#/components/schemas/YearMonth"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The totals and the page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DebtList"
        default:
          $ref: "#/components/responses/Problem"
  /debts/carried:
    get:
      operationId: listCarriedDebts
      summary: Lists the unpaid charges that are carried from frozen months, newest month first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CarriedDebtList"
        default:
          $ref: "#/components/responses/Problem"
  /students/{id}/debt-reminder:
    get:
      operationId: getDebtReminder
      summary: Returns what a reminder to a student says, and where it can be sent.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The reminder's data.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DebtReminder"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: recordDebtReminder
      summary: Records that the student was reminded today. The server sends no message.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The reminder is recorded.
        default:
          $ref: "#/components/responses/Problem"
  /students/{id}/statement/export:
    post:
      operationId: exportStatement
      summary: Returns a student's statement as a file to hand to the family, so without staff notes.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DocumentInput"
      responses:
        "200":
          $ref: "#/components/responses/DocumentFile"
        default:
          $ref: "#/components/responses/Problem"
  /portal/students/{id}/statement/export:
    post:
      operationId: exportPortalStatement
      summary: Returns the statement of a student linked to the caller's access code, as a file.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DocumentInput"
      responses:
        "200":
          $ref: "#/components/responses/DocumentFile"
        default:
          $ref: "#/components/responses/Problem"
  /salaries/{id}/payslip:
    post:
      operationId: exportPayslip
      summary: Returns the month of the teacher with this membership id as a file.
      description: A teacher may export their own payslip only.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayslipInput"
      responses:
        "200":
          $ref: "#/components/responses/DocumentFile"
        default:
          $ref: "#/components/responses/Problem"
  /enrollments/quote:
    post:
      operationId: quoteEnrollment
      summary: Prices the first month in a group, for a student who need not exist yet.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EnrollmentQuoteInput"
      responses:
        "200":
          description: The quote.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EnrollmentQuote"
        default:
          $ref: "#/components/responses/Problem"
  /enrollments:
    post:
      operationId: createEnrollment
      summary: Adds a student to a group. Overlapping dates are a 409 `already_enrolled`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EnrollmentInput"
      responses:
        "200":
          $ref: "#/components/responses/LedgerEffect"
        default:
          $ref: "#/components/responses/Problem"
  /enrollments/{id}/end:
    post:
      operationId: endEnrollment
      summary: Sets the last day attended. The day before startDate withdraws the enrollment.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EnrollmentEndInput"
      responses:
        "200":
          $ref: "#/components/responses/LedgerEffect"
        default:
          $ref: "#/components/responses/Problem"
  /enrollments/{id}/transfer:
    post:
      operationId: transferEnrollment
      summary: Ends the enrollment the day before startDate, and starts one in another group.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EnrollmentTransferInput"
      responses:
        "200":
          $ref: "#/components/responses/LedgerEffect"
        default:
          $ref: "#/components/responses/Problem"
  /enrollments/{id}/dates:
    put:
      operationId: updateEnrollmentDates
      summary: Corrects the dates and recomputes the months that they affect.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EnrollmentDatesInput"
      responses:
        "200":
          $ref: "#/components/responses/LedgerEffect"
        default:
          $ref: "#/components/responses/Problem"
  /students/{id}/freeze:
    post:
      operationId: freezeMonth
      summary: Freezes a month, and takes its charges to zero.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/FreezeInput"
      responses:
        "200":
          $ref: "#/components/responses/LedgerEffect"
        default:
          $ref: "#/components/responses/Problem"
  /students/{id}/unfreeze:
    post:
      operationId: unfreezeMonth
      summary: Removes a freeze, and restores or posts the month's charges.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/FreezeInput"
      responses:
        "200":
          $ref: "#/components/responses/LedgerEffect"
        default:
          $ref: "#/components/responses/Problem"
  /groups/{id}/exams:
    get:
      operationId: listExams
      summary: Lists a group's exams, newest first. For admins and the group's teachers.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The group's exams.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExamList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createExam
      summary: Adds an exam to a group.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ExamInput"
      responses:
        "201":
          description: The exam.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExamDetail"
        default:
          $ref: "#/components/responses/Problem"
  /exams/{id}:
    get:
      operationId: getExam
      summary: Returns an exam with its roster, scores and distribution.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The exam.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExamDetail"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: updateExam
      summary: Changes an exam. A maximum below an existing score is refused.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ExamUpdate"
      responses:
        "200":
          description: The exam.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExamDetail"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteExam
      summary: Deletes an exam with its scores.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The exam is deleted.
        default:
          $ref: "#/components/responses/Problem"
  /exams/{id}/scores:
    put:
      operationId: saveExamScores
      summary: Sets or clears the scores of the given students, and leaves the others as they are.
      description: A score above the maximum is refused, and then none is saved.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ExamScoresInput"
      responses:
        "200":
          description: The exam.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExamDetail"
        default:
          $ref: "#/components/responses/Problem"
  /groups:
    get:
      operationId: listGroups
      summary: Lists the course's groups by name.
      parameters:
        - name: filter
          in: query
          description: The active groups when absent.
          schema:
            $ref: "#/components/schemas/GroupFilter"
      responses:
        "200":
          description: The groups that match the filter.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createGroup
      summary: Creates a group with its teachers, slots, lessons and first members.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/GroupInput"
      responses:
        "201":
          description: The group.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupDetail"
        default:
          $ref: "#/components/responses/Problem"
  /group-previews:
    post:
      operationId: previewGroup
      summary: Tells what creating a group, or updating the one with groupId, would do.
      parameters:
        - name: groupId
          in: query
          schema:
            $ref: "#/components/schemas/Uuid"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/GroupInput"
      responses:
        "200":
          description: The consequences. Nothing is saved.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupPreview"
        default:
          $ref: "#/components/responses/Problem"
  /groups/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getGroup
      summary: Returns a group with its members and this month's totals.
      responses:
        "200":
          description: The group.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupDetail"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: updateGroup
      summary: Saves a group, its teachers, slots and member changes in one transaction.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/GroupInput"
      responses:
        "200":
          description: The group.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupDetail"
        default:
          $ref: "#/components/responses/Problem"
  /groups/{id}/archive:
    post:
      operationId: archiveGroup
      summary: Ends the group's enrollments and removes its future lessons.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The group.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupDetail"
        default:
          $ref: "#/components/responses/Problem"
  /groups/{id}/restore:
    post:
      operationId: restoreGroup
      summary: Undoes archiveGroup. A deactivated teacher makes it a 409 `teacher_inactive`.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The group.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupDetail"
        default:
          $ref: "#/components/responses/Problem"
  /imports/preview:
    post:
      operationId: previewImport
      summary: Reads a file of students and returns what importing it would do. Nothing is stored.
      description: A file that cannot be read, or is past a limit, is a 4xx whose title says what to do.
      requestBody:
        $ref: "#/components/requestBodies/ImportUpload"
      responses:
        "200":
          description: The preview.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportPreview"
        default:
          $ref: "#/components/responses/Problem"
  /imports:
    post:
      operationId: importStudents
      summary: Adds the file's new students in one transaction. Repeating it adds nothing.
      requestBody:
        $ref: "#/components/requestBodies/ImportUpload"
      responses:
        "200":
          description: What was added.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportTotals"
        default:
          $ref: "#/components/responses/Problem"
  /imports/template:
    get:
      operationId: getImportTemplate
      summary: Returns a workbook with the columns of an import and the course's groups.
      responses:
        "200":
          description: The workbook.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Problem"
  /lessons/{id}/cancel:
    post:
      operationId: cancelLesson
      summary: Cancels a scheduled lesson and notifies its teacher, students and parents.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The lesson is cancelled.
        default:
          $ref: "#/components/responses/Problem"
  /lessons/{id}/restore:
    post:
      operationId: restoreLesson
      summary: Puts a cancelled lesson back on the schedule.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The lesson is scheduled.
        default:
          $ref: "#/components/responses/Problem"
  /lessons/{id}/move:
    post:
      operationId: moveLesson
      summary: Moves a scheduled lesson and notifies its teacher, students and parents.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LessonMoveInput"
      responses:
        "204":
          description: The lesson is moved.
        default:
          $ref: "#/components/responses/Problem"
  /lessons/{id}/teacher:
    put:
      operationId: assignLessonTeacher
      summary: Assigns a substitute, or corrects who taught a lesson that has started.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LessonTeacherInput"
      responses:
        "204":
          description: The teacher is assigned.
        default:
          $ref: "#/components/responses/Problem"
  /lessons/{id}/record:
    post:
      operationId: recordLesson
      summary: Records a past lesson that was never started as done.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LessonRecordInput"
      responses:
        "204":
          description: The lesson is done.
        default:
          $ref: "#/components/responses/Problem"
  /closed-ranges:
    get:
      operationId: listClosedRanges
      summary: Lists the ranges of dates on which the course is closed, latest first.
      responses:
        "200":
          description: Every closed range.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClosedRangeList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createClosedRange
      summary: Closes a range of dates, which cancels its scheduled lessons and changes no fee.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClosedRangeInput"
      responses:
        "201":
          description: The closed range.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClosedRange"
        default:
          $ref: "#/components/responses/Problem"
  /closed-ranges/{id}:
    delete:
      operationId: deleteClosedRange
      summary: Reopens a range of dates and restores the lessons that closing it cancelled.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The dates are open.
        default:
          $ref: "#/components/responses/Problem"
  /lessons/{id}/start:
    post:
      operationId: startLesson
      summary: Starts a lesson. Repeating it for a lesson that has started changes nothing.
      description: The start window, from 30 minutes before the lesson to the end of its day, is judged by
        occurredAt.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LessonStartInput"
      responses:
        "204":
          description: The lesson is in progress or done.
        default:
          $ref: "#/components/responses/Problem"
  /lessons/{id}/finish:
    post:
      operationId: finishLesson
      summary: Finishes a lesson. Repeating it for a done lesson changes nothing.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LessonFinishInput"
      responses:
        "204":
          description: The lesson is done.
        default:
          $ref: "#/components/responses/Problem"
  /attendance/sync:
    post:
      operationId: syncAttendance
      summary: Applies edits of attendance, grades, topics and notes in order. Replays are harmless.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AttendanceSyncInput"
      responses:
        "200":
          description: One result per item, in the same order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AttendanceSyncResultList"
        default:
          $ref: "#/components/responses/Problem"
  /lessons:
    get:
      operationId: listLessons
      summary: Lists the lessons of a date range that the caller may see, earliest first.
      parameters:
        - $ref: "#/components/parameters/LessonFrom"
        - $ref: "#/components/parameters/LessonTo"
        - $ref: "#/components/parameters/LessonGroupId"
        - $ref: "#/components/parameters/LessonTeacherId"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of lessons.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LessonPage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createLesson
      summary: Adds an extra lesson, or records a past one that was not on the schedule.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LessonInput"
      responses:
        "201":
          description: The new lesson.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LessonSummary"
        default:
          $ref: "#/components/responses/Problem"
  /lessons/days:
    get:
      operationId: listLessonDays
      summary: Counts the lessons of each date in a range, for an admin.
      parameters:
        - $ref: "#/components/parameters/LessonFrom"
        - $ref: "#/components/parameters/LessonTo"
        - $ref: "#/components/parameters/LessonGroupId"
        - $ref: "#/components/parameters/LessonTeacherId"
      responses:
        "200":
          description: The dates that have a lesson which is not cancelled.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LessonDayList"
        default:
          $ref: "#/components/responses/Problem"
  /lessons/overdue:
    get:
      operationId: listOverdueLessons
      summary: Lists lessons before today that were never started or finished, latest first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of lessons.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LessonPage"
        default:
          $ref: "#/components/responses/Problem"
  /lessons/{id}:
    get:
      operationId: getLesson
      summary: Returns a lesson with its roster and its group's topics.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The lesson.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LessonWithTopics"
        default:
          $ref: "#/components/responses/Problem"
  /groups/{id}/lessons:
    get:
      operationId: listGroupLessons
      summary: Lists a group's lessons up to today, latest first.
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of lessons.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LessonPage"
        default:
          $ref: "#/components/responses/Problem"
  /teaching/agenda:
    get:
      operationId: getLessonAgenda
      summary: Returns the caller's own lessons with all that is needed to teach them offline.
      parameters:
        - name: weekOf
          in: query
          description: Selects the week, from Monday to Sunday, that contains this date. When absent, the
            agenda runs from this week's Monday to 7 days after today, and also holds earlier
            lessons that are still in progress.
          schema:
            $ref: "#/components/schemas/LocalDate"
      responses:
        "200":
          description: The agenda.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LessonAgenda"
        default:
          $ref: "#/components/responses/Problem"
  /notification-preferences:
    get:
      operationId: getNotificationPreferences
      summary: Returns the caller's preferences, and how reminders reach the phone.
      responses:
        "200":
          $ref: "#/components/responses/CurrentNotificationSettings"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: updateNotificationPreferences
      summary: Saves the caller's preferences.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NotificationPreferences"
      responses:
        "200":
          $ref: "#/components/responses/CurrentNotificationSettings"
        default:
          $ref: "#/components/responses/Problem"
  /device-token:
    put:
      operationId: registerDeviceToken
      summary: Stores the native push token of the session's device.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - platform
                - token
              properties:
                platform:
                  $ref: "#/components/schemas/DevicePlatform"
                token:
                  type: string
                  minLength: 1
                  maxLength: 1000
                  pattern: ^[!-~]+$
      responses:
        "204":
          description: The token is stored.
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: unregisterDeviceToken
      summary: Removes the push token of the session's device.
      responses:
        "204":
          description: The session has no token.
        default:
          $ref: "#/components/responses/Problem"
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the caller's inbox in the current course, newest first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of the inbox.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotificationPage"
        default:
          $ref: "#/components/responses/Problem"
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Marks the caller's notifications in the current course as read, up to one of them.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - lastId
              properties:
                lastId:
                  type: integer
                  format: int64
                  minimum: 1
                  maximum: 9007199254740991
      responses:
        "204":
          description: They are read.
        default:
          $ref: "#/components/responses/Problem"
  /reminders:
    get:
      operationId: listUpcomingReminders
      summary: Lists the caller's next reminders, for the app to schedule when delivery is local.
      description: It holds at most 60, from all of the caller's courses, and none when delivery is push.
      responses:
        "200":
          description: The reminders, earliest first.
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
                      $ref: "#/components/schemas/UpcomingReminder"
        default:
          $ref: "#/components/responses/Problem"
  /payments/preview:
    post:
      operationId: previewPayment
      summary: Returns the amount due, what an amount would settle, and its default split.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PaymentPreviewInput"
      responses:
        "200":
          description: The preview.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PaymentPreview"
        default:
          $ref: "#/components/responses/Problem"
  /client-ids/payments/{clientId}:
    get:
      operationId: findPayment
      summary: Tells whether a save with a lost response was recorded. A 404 means that it was not.
      parameters:
        - $ref: "#/components/parameters/LedgerClientId"
      responses:
        "200":
          description: The payment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PaymentRecord"
        default:
          $ref: "#/components/responses/Problem"
  /payments/{id}/void:
    post:
      operationId: voidPayment
      summary: Excludes a wrong payment from every period. With a refund it is a 409 `payment_has_refund`.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LedgerCorrectionInput"
      responses:
        "200":
          $ref: "#/components/responses/LedgerEffect"
        default:
          $ref: "#/components/responses/Problem"
  /payments/{id}/split:
    put:
      operationId: updatePaymentSplit
      summary: Replaces the split of a payment that has no refund with a manual one.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PaymentSplitInput"
      responses:
        "200":
          $ref: "#/components/responses/LedgerEffect"
        default:
          $ref: "#/components/responses/Problem"
  /refunds:
    post:
      operationId: recordRefund
      summary: Returns credit, optionally after adjusting a charge. It is repeated like a payment.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefundInput"
      responses:
        "200":
          description: The refund and its effect.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RefundResult"
        default:
          $ref: "#/components/responses/Problem"
  /client-ids/refunds/{clientId}:
    get:
      operationId: findRefund
      summary: Tells whether a save with a lost response was recorded. A 404 means that it was not.
      parameters:
        - $ref: "#/components/parameters/LedgerClientId"
      responses:
        "200":
          description: The refund.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RefundRecord"
        default:
          $ref: "#/components/responses/Problem"
  /refunds/{id}/void:
    post:
      operationId: voidRefund
      summary: Excludes a wrong refund from every period.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LedgerCorrectionInput"
      responses:
        "200":
          $ref: "#/components/responses/LedgerEffect"
        default:
          $ref: "#/components/responses/Problem"
  /portal/students/{id}/home:
    get:
      operationId: getPortalHome
      summary: Summarizes a student who is linked to the caller's access code.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The summary.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PortalHome"
        default:
          $ref: "#/components/responses/Problem"
  /portal/students/{id}/schedule:
    get:
      operationId: getPortalSchedule
      summary: Lists a week's lessons, including cancelled ones and those moved out of the week.
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: weekStart
          in: query
          required: true
          description: The first of the seven days.
          schema:
            $ref: "#/components/schemas/LocalDate"
      responses:
        "200":
          description: The lessons, in order of their start.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PortalSchedule"
        default:
          $ref: "#/components/responses/Problem"
  /portal/students/{id}/progress:
    get:
      operationId: getPortalProgress
      summary: Returns the student's attendance, grades, exam results and syllabus progress.
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/ProgressGroupId"
        - $ref: "#/components/parameters/ProgressMonth"
      responses:
        "200":
          description: The student's progress.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StudentProgress"
        default:
          $ref: "#/components/responses/Problem"
  /portal/students/{id}/statement:
    get:
      operationId: getPortalStatement
      summary: Returns the student's statement, without what staff wrote for staff.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The statement.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PortalStatement"
        default:
          $ref: "#/components/responses/Problem"
  /portal/lessons/{id}:
    get:
      operationId: getPortalLesson
      summary: Returns a lesson, with the marks of each linked student who is in it.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The lesson.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PortalLessonDetail"
        default:
          $ref: "#/components/responses/Problem"
  /portal/receipts/{id}:
    get:
      operationId: getPortalReceipt
      summary: Returns the receipt of a linked student's payment.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The receipt.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PortalReceipt"
        default:
          $ref: "#/components/responses/Problem"
  /students/{id}/progress:
    get:
      operationId: getStudentProgress
      summary: Returns a student's attendance, grades, exam results and syllabus progress.
      description: For a teacher it covers their own groups only.
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/ProgressGroupId"
        - $ref: "#/components/parameters/ProgressMonth"
      responses:
        "200":
          description: The student's progress.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StudentProgress"
        default:
          $ref: "#/components/responses/Problem"
  /reports/{type}:
    post:
      operationId: exportReport
      summary: Returns a report as a PDF or an Excel workbook, with every row.
      description: A teacher may export attendance and grades, which then cover their own groups. A report
        past the row limit of its format is a 422 `report_too_large`.
      parameters:
        - $ref: "#/components/parameters/ReportTypePath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReportExportInput"
      responses:
        "200":
          $ref: "#/components/responses/DocumentFile"
        default:
          $ref: "#/components/responses/Problem"
  /reports/{type}/preview:
    get:
      operationId: previewReport
      summary: Returns a report's figures, chart and first rows. The filters are those of exportReport.
      parameters:
        - $ref: "#/components/parameters/ReportTypePath"
        - name: from
          in: query
          schema:
            $ref: "#/components/schemas/LocalDate"
        - name: to
          in: query
          schema:
            $ref: "#/components/schemas/LocalDate"
        - name: groupId
          in: query
          schema:
            $ref: "#/components/schemas/Uuid"
      responses:
        "200":
          description: The preview.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportPreview"
        default:
          $ref: "#/components/responses/Problem"
  /salaries:
    get:
      operationId: listSalaries
      summary: Lists each teacher's salary for a month, by name.
      description: A deactivated teacher is listed while their running total is not zero.
      parameters:
        - $ref: "#/components/parameters/SalaryMonth"
      responses:
        "200":
          description: The month's salaries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalaryList"
        default:
          $ref: "#/components/responses/Problem"
  /salaries/{id}:
    get:
      operationId: getSalaryBreakdown
      summary: Returns the month of the teacher with this membership id, down to each lesson.
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/SalaryMonth"
      responses:
        "200":
          description: The breakdown.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalaryBreakdown"
        default:
          $ref: "#/components/responses/Problem"
  /salaries/{id}/entries:
    get:
      operationId: listSalaryEntries
      summary: Lists the split entries that make up a teacher's collected share, newest first.
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/SalaryMonth"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of entries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalaryEntryPage"
        default:
          $ref: "#/components/responses/Problem"
  /teaching/salary:
    get:
      operationId: getOwnSalary
      summary: Returns the caller's own salary for a month, with totals per group.
      parameters:
        - $ref: "#/components/parameters/SalaryMonth"
      responses:
        "200":
          description: The caller's salary.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalaryStatement"
        default:
          $ref: "#/components/responses/Problem"
  /payouts:
    post:
      operationId: recordPayout
      summary: Records money handed to a teacher for a month.
      description: A payout above what is left of the month's salary is a 409 `payout_exceeds_salary`
        unless isOverrideConfirmed is set. The same clientId and body returns the first result, and
        the same clientId with another body is a 409.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SalaryPayoutInput"
      responses:
        "201":
          description: The payout.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalaryPayout"
        default:
          $ref: "#/components/responses/Problem"
  /client-ids/payouts/{clientId}:
    get:
      operationId: getPayoutByClientId
      summary: Tells whether a payout whose response was lost is recorded.
      parameters:
        - name: clientId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ClientId"
      responses:
        "200":
          description: The payout.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalaryPayout"
        default:
          $ref: "#/components/responses/Problem"
  /payouts/{id}/void:
    post:
      operationId: voidPayout
      summary: Marks a payout as recorded in error, which excludes it from every total.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - reason
              properties:
                reason:
                  $ref: "#/components/schemas/Reason"
      responses:
        "200":
          description: The voided payout.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalaryPayout"
        default:
          $ref: "#/components/responses/Problem"
  /students/{id}/statement:
    get:
      operationId: getStatement
      summary: Returns everything that explains a student's balance.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The statement.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Statement"
        default:
          $ref: "#/components/responses/Problem"
  /students:
    get:
      operationId: searchStudents
      summary: Lists students by name.
      parameters:
        - name: query
          in: query
          description: Words of the name, without regard to case or accents, or digits of a phone.
          schema:
            type: string
            maxLength: 120
        - name: filter
          in: query
          schema:
            $ref: "#/components/schemas/StudentFilter"
        - name: groupId
          in: query
          description: Keeps the group's current and future members.
          schema:
            $ref: "#/components/schemas/Uuid"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of students.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StudentPage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createStudent
      summary: Adds a student, with their groups and frozen months, in one transaction.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StudentInput"
      responses:
        "201":
          description: The student.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StudentDetail"
        default:
          $ref: "#/components/responses/Problem"
  /students/preview:
    post:
      operationId: previewStudent
      summary: Returns what saving a student would do to their ledger, and saves nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StudentPreviewInput"
      responses:
        "200":
          $ref: "#/components/responses/LedgerEffect"
        default:
          $ref: "#/components/responses/Problem"
  /students/{id}:
    get:
      operationId: getStudent
      summary: Returns a student with their balance and enrollments.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The student.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StudentDetail"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: updateStudent
      summary: Replaces a student's details and applies the listed changes, in one transaction.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StudentUpdateInput"
      responses:
        "200":
          description: The student.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StudentDetail"
        default:
          $ref: "#/components/responses/Problem"
  /students/{id}/archive:
    post:
      operationId: archiveStudent
      summary: Archives a student and ends their enrollments. Debt stays visible and payable.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StudentArchiveInput"
      responses:
        "200":
          $ref: "#/components/responses/LedgerEffect"
        default:
          $ref: "#/components/responses/Problem"
  /students/{id}/restore:
    post:
      operationId: restoreStudent
      summary: Undoes the archiving of a student.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StudentArchiveInput"
      responses:
        "200":
          $ref: "#/components/responses/LedgerEffect"
        default:
          $ref: "#/components/responses/Problem"
  /groups/{id}/syllabus:
    get:
      operationId: getSyllabus
      summary: Returns a group's topics in order. For admins and the group's teachers.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The group's whole syllabus.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Syllabus"
        default:
          $ref: "#/components/responses/Problem"
  /groups/{id}/syllabus/topics:
    post:
      operationId: addSyllabusTopics
      summary: Appends topics to a group's syllabus, which holds up to 500.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SyllabusTopicsInput"
      responses:
        "200":
          description: The group's whole syllabus.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Syllabus"
        default:
          $ref: "#/components/responses/Problem"
  /groups/{id}/syllabus/order:
    put:
      operationId: reorderSyllabus
      summary: Puts a group's topics in the given order.
      description: A 409 `syllabus_changed` unless topicIds names exactly the current topics.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SyllabusOrderInput"
      responses:
        "200":
          description: The group's whole syllabus.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Syllabus"
        default:
          $ref: "#/components/responses/Problem"
  /syllabus-topics/{id}:
    put:
      operationId: renameSyllabusTopic
      summary: Changes a topic's title.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SyllabusTopicInput"
      responses:
        "200":
          description: The group's whole syllabus.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Syllabus"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteSyllabusTopic
      summary: Deletes a topic. The lessons that covered it are left without a topic.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The group's whole syllabus.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Syllabus"
        default:
          $ref: "#/components/responses/Problem"
  /teachers:
    get:
      operationId: listTeachers
      summary: Lists every teacher and admin of the course, active ones first, by name.
      responses:
        "200":
          description: The course's staff.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeacherList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: inviteTeacher
      summary: Adds a teacher or admin by Google e-mail address, and mails the invitation.
      description: The membership is saved whether or not the mail is delivered.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TeacherInput"
      responses:
        "201":
          description: The new membership.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeacherInvitation"
        default:
          $ref: "#/components/responses/Problem"
  /teachers/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getTeacher
      summary: Returns a teacher with their salary terms.
      responses:
        "200":
          description: The teacher.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeacherDetail"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: updateTeacher
      summary: Changes a teacher's name, role or salary terms, or an invitation's address.
      description: Demoting the last active admin is a 409 `last_admin`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TeacherUpdate"
      responses:
        "200":
          description: The teacher.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeacherDetail"
        default:
          $ref: "#/components/responses/Problem"
  /teachers/{id}/invitation:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: resendTeacherInvitation
      summary: Mails the invitation again to a teacher who has not signed in.
      responses:
        "200":
          description: The outcome of the mail.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeacherInvitation"
        default:
          $ref: "#/components/responses/Problem"
  /teachers/{id}/deactivate:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: deactivateTeacher
      summary: Ends a teacher's access.
      description: A 409 `teacher_has_groups` while they teach an active group, and a 409 `last_admin` for
        the last active admin.
      responses:
        "200":
          description: The teacher.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeacherDetail"
        default:
          $ref: "#/components/responses/Problem"
  /teachers/{id}/reactivate:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: reactivateTeacher
      summary: Restores a deactivated teacher's access.
      responses:
        "200":
          description: The teacher.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeacherDetail"
        default:
          $ref: "#/components/responses/Problem"
  /teaching/groups:
    get:
      operationId: listTeachingGroups
      summary: Lists the active groups that the caller teaches, by name.
      responses:
        "200":
          description: The caller's groups.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeachingGroupList"
        default:
          $ref: "#/components/responses/Problem"
  /teaching/groups/{id}:
    get:
      operationId: getTeachingGroup
      summary: Returns a group that the caller teaches, with its roster.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The group.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeachingGroupDetail"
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
    LessonFrom:
      name: from
      in: query
      required: true
      schema:
        $ref: "#/components/schemas/LocalDate"
    LessonTo:
      name: to
      in: query
      required: true
      description: The last date of a range of at most 366 days.
      schema:
        $ref: "#/components/schemas/LocalDate"
    LessonGroupId:
      name: groupId
      in: query
      schema:
        $ref: "#/components/schemas/Uuid"
    LessonTeacherId:
      name: teacherId
      in: query
      schema:
        $ref: "#/components/schemas/Uuid"
    LedgerClientId:
      name: clientId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/ClientId"
    ProgressGroupId:
      name: groupId
      in: query
      description: Limits the figures to one of the student's groups.
      schema:
        $ref: "#/components/schemas/Uuid"
    ProgressMonth:
      name: month
      in: query
      description: The month of `marks`. The current month when absent.
      schema:
        $ref: "#/components/schemas/YearMonth"
    ReportTypePath:
      name: type
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/ReportType"
    SalaryMonth:
      name: month
      in: query
      required: true
      schema:
        $ref: "#/components/schemas/YearMonth"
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
    LedgerEffect:
      description: The effect of the correction.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/LedgerEffect"
    CurrentNotificationSettings:
      description: The caller's settings.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/NotificationSettings"
    DocumentFile:
      description: The file. A PDF that would hold a script that its font lacks is a 422
        `pdf_unsupported_script` instead.
      headers:
        Content-Disposition:
          description: Names the file with the `filename*` parameter of RFC 8187.
          required: true
          schema:
            type: string
      content:
        application/*:
          schema:
            type: string
            format: binary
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
    AccessCodeKind:
      type: string
      enum:
        - student
        - parent
    AccessCodeInput:
      type: object
      required:
        - kind
        - studentIds
      properties:
        kind:
          $ref: "#/components/schemas/AccessCodeKind"
        studentIds:
          type: array
          minItems: 1
          maxItems: 10
          uniqueItems: true
          items:
            $ref: "#/components/schemas/Uuid"
    IssuedAccessCode:
      description: The only response that holds a code's text. The server keeps just its hash.
      type: object
      required:
        - id
        - kind
        - code
        - students
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        kind:
          $ref: "#/components/schemas/AccessCodeKind"
        code:
          type: string
        students:
          type: array
          items:
            $ref: "#/components/schemas/NamedReference"
    IssuedAccessCodeList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/IssuedAccessCode"
    AccessCodeSummary:
      type: object
      required:
        - id
        - kind
        - suffix
        - students
        - createdOn
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        kind:
          $ref: "#/components/schemas/AccessCodeKind"
        suffix:
          type: string
          description: The code's last two characters.
        students:
          type: array
          items:
            $ref: "#/components/schemas/NamedReference"
        createdOn:
          $ref: "#/components/schemas/LocalDate"
        lastUsedOn:
          $ref: "#/components/schemas/LocalDate"
        revokedOn:
          $ref: "#/components/schemas/LocalDate"
    AccessCodePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AccessCodeSummary"
        nextCursor:
          type: string
    GroupAccessCodesInput:
      type: object
      required:
        - kind
      properties:
        kind:
          $ref: "#/components/schemas/AccessCodeKind"
        replacesExisting:
          type: boolean
          description: Also replaces the students' active codes of that kind.
    GroupAccessCodeStudent:
      type: object
      required:
        - id
        - name
        - hasStudentCode
        - hasParentCode
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        name:
          type: string
        hasStudentCode:
          type: boolean
        hasParentCode:
          type: boolean
    GroupAccessCodes:
      type: object
      required:
        - group
        - students
      properties:
        group:
          $ref: "#/components/schemas/NamedReference"
        students:
          type: array
          items:
            $ref: "#/components/schemas/GroupAccessCodeStudent"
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
    AuditValueKind:
      type: string
      enum:
        - amount
        - balance
        - percent
        - date
        - month
        - text
    AuditValue:
      description: text holds minor units, basis points, a date, a month or words, as kind says.
      type: object
      required:
        - kind
        - text
      properties:
        kind:
          $ref: "#/components/schemas/AuditValueKind"
        text:
          type: string
    AuditChange:
      description: A new value has no before, and a removed one has no after.
      type: object
      required:
        - label
      properties:
        label:
          type: string
        before:
          $ref: "#/components/schemas/AuditValue"
        after:
          $ref: "#/components/schemas/AuditValue"
    AuditLog:
      description: A change without actor was made by a job. student, group and member are whom it concerns.
      type: object
      required:
        - id
        - date
        - time
        - action
        - summary
        - reason
        - changes
      properties:
        id:
          type: integer
          format: int64
        date:
          $ref: "#/components/schemas/LocalDate"
        time:
          $ref: "#/components/schemas/LocalTime"
        action:
          type: string
          description: entity.verb, such as payment.void.
        summary:
          type: string
        reason:
          type: string
        changes:
          type: array
          items:
            $ref: "#/components/schemas/AuditChange"
        actor:
          $ref: "#/components/schemas/NamedReference"
        student:
          $ref: "#/components/schemas/NamedReference"
        group:
          $ref: "#/components/schemas/NamedReference"
        member:
          $ref: "#/components/schemas/NamedReference"
    AuditLogList:
      description: studentName and memberName name the filters of the request.
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AuditLog"
        nextCursor:
          type: string
        studentName:
          type: string
        memberName:
          type: string
    CashEntryKind:
      type: string
      enum:
        - payment
        - refund
    CashEntry:
      description: A payment, or a refund with a negative amount.
      type: object
      required:
        - id
        - kind
        - student
        - amountMinor
        - method
        - date
        - staffName
        - isVoided
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        kind:
          $ref: "#/components/schemas/CashEntryKind"
        receiptNumber:
          type: integer
          format: int64
        student:
          $ref: "#/components/schemas/NamedReference"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        method:
          $ref: "#/components/schemas/PaymentMethod"
        date:
          $ref: "#/components/schemas/LocalDate"
        staffName:
          type: string
          description: Who received the money or handed it over.
        isVoided:
          type: boolean
    CashMethodTotal:
      type: object
      required:
        - method
        - netMinor
      properties:
        method:
          $ref: "#/components/schemas/PaymentMethod"
        netMinor:
          $ref: "#/components/schemas/TotalMinor"
    CashReceiverTotal:
      type: object
      required:
        - receiver
        - netMinor
        - methods
      properties:
        receiver:
          $ref: "#/components/schemas/NamedReference"
        netMinor:
          $ref: "#/components/schemas/TotalMinor"
        methods:
          type: array
          items:
            $ref: "#/components/schemas/CashMethodTotal"
    CashTotals:
      description: Net is received less refunded. Voided records and opening credits are left out.
      type: object
      required:
        - netMinor
        - refundedMinor
        - paymentCount
        - methods
        - receivers
      properties:
        netMinor:
          $ref: "#/components/schemas/TotalMinor"
        refundedMinor:
          $ref: "#/components/schemas/TotalMinor"
        paymentCount:
          type: integer
        methods:
          description: Every method, also one without money.
          type: array
          items:
            $ref: "#/components/schemas/CashMethodTotal"
        receivers:
          type: array
          items:
            $ref: "#/components/schemas/CashReceiverTotal"
    CashEntryList:
      type: object
      required:
        - items
        - totals
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CashEntry"
        nextCursor:
          type: string
        totals:
          $ref: "#/components/schemas/CashTotals"
    CashVoid:
      type: object
      required:
        - date
        - reason
      properties:
        date:
          $ref: "#/components/schemas/LocalDate"
        reason:
          type: string
    SavedSplitLine:
      description: A line without teacher is for the course itself.
      type: object
      required:
        - amountMinor
        - groupNames
      properties:
        teacher:
          $ref: "#/components/schemas/NamedReference"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        groupNames:
          type: array
          items:
            type: string
    PaymentAllocation:
      type: object
      required:
        - chargeId
        - month
        - title
        - amountMinor
      properties:
        chargeId:
          $ref: "#/components/schemas/Uuid"
        month:
          $ref: "#/components/schemas/YearMonth"
        title:
          type: string
          description: The group's name for a monthly charge, else the charge's description.
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
    PaymentRefund:
      description: The part of a refund that came from one payment.
      type: object
      required:
        - id
        - refundedOn
        - amountMinor
        - isVoided
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        refundedOn:
          $ref: "#/components/schemas/LocalDate"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        isVoided:
          type: boolean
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
        id:
          $ref: "#/components/schemas/Uuid"
        receiptNumber:
          type: integer
          format: int64
        student:
          $ref: "#/components/schemas/NamedReference"
        studentBalanceMinor:
          $ref: "#/components/schemas/TotalMinor"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        method:
          $ref: "#/components/schemas/PaymentMethod"
        paidOn:
          $ref: "#/components/schemas/LocalDate"
        note:
          type: string
        receivedBy:
          $ref: "#/components/schemas/NamedReference"
        allocations:
          type: array
          items:
            $ref: "#/components/schemas/PaymentAllocation"
        creditMinor:
          $ref: "#/components/schemas/TotalMinor"
        refundedMinor:
          $ref: "#/components/schemas/TotalMinor"
        refunds:
          type: array
          items:
            $ref: "#/components/schemas/PaymentRefund"
        manual:
          type: boolean
          description: The split was edited by hand.
        splits:
          description: The lines add up to amountMinor less refundedMinor. Empty once voided.
          type: array
          items:
            $ref: "#/components/schemas/SavedSplitLine"
        void:
          $ref: "#/components/schemas/CashVoid"
    RefundSource:
      type: object
      required:
        - paymentId
        - paidOn
        - amountMinor
      properties:
        paymentId:
          $ref: "#/components/schemas/Uuid"
        receiptNumber:
          type: integer
          format: int64
        paidOn:
          $ref: "#/components/schemas/LocalDate"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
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
        id:
          $ref: "#/components/schemas/Uuid"
        student:
          $ref: "#/components/schemas/NamedReference"
        studentBalanceMinor:
          $ref: "#/components/schemas/TotalMinor"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        method:
          $ref: "#/components/schemas/PaymentMethod"
        refundedOn:
          $ref: "#/components/schemas/LocalDate"
        note:
          type: string
        handedOverBy:
          $ref: "#/components/schemas/NamedReference"
        sources:
          type: array
          items:
            $ref: "#/components/schemas/RefundSource"
        splits:
          description: Negative amounts. Empty once voided.
          type: array
          items:
            $ref: "#/components/schemas/SavedSplitLine"
        void:
          $ref: "#/components/schemas/CashVoid"
    FinanceMonth:
      description: Collected is the money received in the month, less its refunds.
      type: object
      required:
        - month
        - chargedMinor
        - collectedMinor
      properties:
        month:
          $ref: "#/components/schemas/YearMonth"
        chargedMinor:
          $ref: "#/components/schemas/TotalMinor"
        collectedMinor:
          $ref: "#/components/schemas/TotalMinor"
    FinanceGroup:
      description: A row without group holds the money that belongs to no group.
      type: object
      required:
        - chargedMinor
        - collectedMinor
      properties:
        group:
          $ref: "#/components/schemas/NamedReference"
        chargedMinor:
          $ref: "#/components/schemas/TotalMinor"
        collectedMinor:
          $ref: "#/components/schemas/TotalMinor"
    FinanceCharts:
      type: object
      required:
        - months
        - groups
      properties:
        months:
          description: Oldest first.
          type: array
          items:
            $ref: "#/components/schemas/FinanceMonth"
        groups:
          description: Largest collected first. The rows add up to the last of months.
          type: array
          items:
            $ref: "#/components/schemas/FinanceGroup"
    LedgerChargeList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/LedgerCharge"
    ChargeInput:
      description: The charge credits the teachers of groupId, or the course when that is absent. month is
        the current one when absent, and never a later one. A repeated clientId returns the first
        result, whatever its ledgerVersion.
      type: object
      required:
        - studentId
        - description
        - amountMinor
      properties:
        clientId:
          $ref: "#/components/schemas/ClientId"
        studentId:
          $ref: "#/components/schemas/Uuid"
        description:
          $ref: "#/components/schemas/Name"
        amountMinor:
          $ref: "#/components/schemas/PositiveAmountMinor"
        groupId:
          $ref: "#/components/schemas/Uuid"
        month:
          $ref: "#/components/schemas/YearMonth"
        dryRun:
          $ref: "#/components/schemas/LedgerDryRun"
        ledgerVersion:
          $ref: "#/components/schemas/LedgerVersion"
    ChargeAdjustmentInput:
      description: The charge's new amount. reason is required unless dryRun is true.
      type: object
      required:
        - amountMinor
      properties:
        amountMinor:
          $ref: "#/components/schemas/AmountMinor"
        reason:
          $ref: "#/components/schemas/Reason"
        dryRun:
          $ref: "#/components/schemas/LedgerDryRun"
        ledgerVersion:
          $ref: "#/components/schemas/LedgerVersion"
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
    DashboardCash:
      description: Money received, less refunds.
      type: object
      required:
        - todayMinor
        - todayPaymentCount
        - monthMinor
        - trend
      properties:
        todayMinor:
          $ref: "#/components/schemas/TotalMinor"
        todayPaymentCount:
          type: integer
        monthMinor:
          $ref: "#/components/schemas/TotalMinor"
        trend:
          description: Six months, ending with the current one.
          type: array
          items:
            $ref: "#/components/schemas/DashboardCashMonth"
    DashboardCashMonth:
      type: object
      required:
        - month
        - amountMinor
      properties:
        month:
          $ref: "#/components/schemas/YearMonth"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
    DashboardDebt:
      type: object
      required:
        - amountMinor
        - studentCount
      properties:
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        studentCount:
          type: integer
    DashboardLessons:
      description: The first few of totalCount lessons.
      type: object
      required:
        - items
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/LessonSummary"
        totalCount:
          type: integer
    DashboardSetup:
      description: The steps that a new course has taken.
      type: object
      required:
        - hasGroup
        - hasTeacher
        - hasStudent
        - hasPayment
      properties:
        hasGroup:
          type: boolean
        hasTeacher:
          type: boolean
          description: The course has a second member.
        hasStudent:
          type: boolean
        hasPayment:
          type: boolean
    Dashboard:
      type: object
      required:
        - date
        - cash
        - debt
        - salaries
        - todayLessons
        - overdueLessons
        - unscheduledGroupCount
        - setup
      properties:
        date:
          $ref: "#/components/schemas/LocalDate"
        cash:
          $ref: "#/components/schemas/DashboardCash"
        debt:
          $ref: "#/components/schemas/DashboardDebt"
        salaries:
          $ref: "#/components/schemas/SalaryOutstanding"
        todayLessons:
          $ref: "#/components/schemas/DashboardLessons"
        overdueLessons:
          $ref: "#/components/schemas/DashboardLessons"
        unscheduledGroupCount:
          type: integer
        setup:
          $ref: "#/components/schemas/DashboardSetup"
    DebtMonth:
      type: object
      required:
        - month
        - amountMinor
        - studentCount
      properties:
        month:
          $ref: "#/components/schemas/YearMonth"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        studentCount:
          type: integer
    Debtor:
      description: What one student owes for one month, carried charges aside.
      type: object
      required:
        - student
        - amountMinor
        - titles
      properties:
        student:
          $ref: "#/components/schemas/NamedReference"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        titles:
          description: The group's name of each monthly charge, and the description of any other.
          type: array
          items:
            type: string
        lastRemindedOn:
          $ref: "#/components/schemas/LocalDate"
    DebtList:
      description: totalMinor is monthlyMinor, the sum of months, plus carriedMinor.
      type: object
      required:
        - totalMinor
        - monthlyMinor
        - carriedMinor
        - studentCount
        - months
        - items
      properties:
        totalMinor:
          $ref: "#/components/schemas/TotalMinor"
        monthlyMinor:
          $ref: "#/components/schemas/TotalMinor"
        carriedMinor:
          $ref: "#/components/schemas/TotalMinor"
        studentCount:
          type: integer
        months:
          type: array
          items:
            $ref: "#/components/schemas/DebtMonth"
        month:
          $ref: "#/components/schemas/YearMonth"
        items:
          type: array
          items:
            $ref: "#/components/schemas/Debtor"
        nextCursor:
          type: string
    CarriedDebt:
      type: object
      required:
        - chargeId
        - student
        - month
        - amountMinor
        - teacherNames
      properties:
        chargeId:
          $ref: "#/components/schemas/Uuid"
        student:
          $ref: "#/components/schemas/NamedReference"
        month:
          $ref: "#/components/schemas/YearMonth"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        teacherNames:
          description: The teachers of the charge's month. Empty when it credits the course.
          type: array
          items:
            type: string
        lastRemindedOn:
          $ref: "#/components/schemas/LocalDate"
    CarriedDebtList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CarriedDebt"
        nextCursor:
          type: string
    DebtReminder:
      type: object
      required:
        - student
        - amountMinor
        - months
        - phone
        - parentName
        - parentPhone
      properties:
        student:
          $ref: "#/components/schemas/NamedReference"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        months:
          type: array
          items:
            $ref: "#/components/schemas/YearMonth"
        phone:
          type: string
        parentName:
          type: string
        parentPhone:
          type: string
        lastRemindedOn:
          $ref: "#/components/schemas/LocalDate"
    PayslipInput:
      allOf:
        - $ref: "#/components/schemas/DocumentInput"
        - type: object
          required:
            - month
          properties:
            month:
              $ref: "#/components/schemas/YearMonth"
    EnrollmentQuoteInput:
      description: With endDate, the quote is for the month of endDate, which prices leaving.
      type: object
      required:
        - groupId
        - startDate
        - discountBasisPoints
      properties:
        groupId:
          $ref: "#/components/schemas/Uuid"
        startDate:
          $ref: "#/components/schemas/LocalDate"
        endDate:
          $ref: "#/components/schemas/LocalDate"
        firstBillingMonth:
          $ref: "#/components/schemas/YearMonth"
        discountBasisPoints:
          $ref: "#/components/schemas/BasisPoints"
    EnrollmentQuote:
      description: The choices differ only when breakdown has a proration.
      type: object
      required:
        - month
        - breakdown
        - proratedMinor
        - fullMinor
        - laterMonthCount
      properties:
        month:
          $ref: "#/components/schemas/YearMonth"
        breakdown:
          $ref: "#/components/schemas/ChargeBreakdown"
        proratedMinor:
          $ref: "#/components/schemas/TotalMinor"
        fullMinor:
          $ref: "#/components/schemas/TotalMinor"
        laterMonthCount:
          type: integer
          description: The months after month that have begun, and are charged in full at once.
    EnrollmentInput:
      description: firstBillingMonth is by default the month of startDate, or the current month when that
        is later. pricing is prorated when absent.
      type: object
      required:
        - studentId
        - groupId
        - startDate
      properties:
        studentId:
          $ref: "#/components/schemas/Uuid"
        groupId:
          $ref: "#/components/schemas/Uuid"
        startDate:
          $ref: "#/components/schemas/LocalDate"
        firstBillingMonth:
          $ref: "#/components/schemas/YearMonth"
        pricing:
          $ref: "#/components/schemas/MonthPricing"
        dryRun:
          $ref: "#/components/schemas/LedgerDryRun"
        ledgerVersion:
          $ref: "#/components/schemas/LedgerVersion"
    EnrollmentEndInput:
      type: object
      required:
        - endDate
      properties:
        endDate:
          $ref: "#/components/schemas/LocalDate"
        pricing:
          $ref: "#/components/schemas/MonthPricing"
        dryRun:
          $ref: "#/components/schemas/LedgerDryRun"
        ledgerVersion:
          $ref: "#/components/schemas/LedgerVersion"
    EnrollmentTransferInput:
      description: endPricing is for the group that is left, and startPricing for the new one.
      type: object
      required:
        - groupId
        - startDate
      properties:
        groupId:
          $ref: "#/components/schemas/Uuid"
        startDate:
          $ref: "#/components/schemas/LocalDate"
        endPricing:
          $ref: "#/components/schemas/MonthPricing"
        startPricing:
          $ref: "#/components/schemas/MonthPricing"
        dryRun:
          $ref: "#/components/schemas/LedgerDryRun"
        ledgerVersion:
          $ref: "#/components/schemas/LedgerVersion"
    EnrollmentDatesInput:
      description: An absent endDate reopens the enrollment. An absent pricing stays as it was while its
        date does, and is otherwise prorated.
      type: object
      required:
        - startDate
      properties:
        startDate:
          $ref: "#/components/schemas/LocalDate"
        endDate:
          $ref: "#/components/schemas/LocalDate"
        firstBillingMonth:
          $ref: "#/components/schemas/YearMonth"
        startPricing:
          $ref: "#/components/schemas/MonthPricing"
        endPricing:
          $ref: "#/components/schemas/MonthPricing"
        dryRun:
          $ref: "#/components/schemas/LedgerDryRun"
        ledgerVersion:
          $ref: "#/components/schemas/LedgerVersion"
    FreezeInput:
      description: Without enrollmentIds, it applies to every enrollment that covers the month.
      type: object
      required:
        - month
      properties:
        month:
          $ref: "#/components/schemas/YearMonth"
        enrollmentIds:
          type: array
          minItems: 1
          maxItems: 100
          items:
            $ref: "#/components/schemas/Uuid"
        dryRun:
          $ref: "#/components/schemas/LedgerDryRun"
        ledgerVersion:
          $ref: "#/components/schemas/LedgerVersion"
    ExamMaxScore:
      type: integer
      minimum: 1
      maximum: 10000
      description: In whole points.
    ExamInput:
      type: object
      required:
        - title
        - date
        - maxScore
      properties:
        title:
          $ref: "#/components/schemas/Name"
        date:
          $ref: "#/components/schemas/LocalDate"
        maxScore:
          $ref: "#/components/schemas/ExamMaxScore"
    ExamUpdate:
      allOf:
        - $ref: "#/components/schemas/ExamInput"
        - type: object
          required:
            - version
          properties:
            version:
              $ref: "#/components/schemas/Version"
    ExamScoreInput:
      type: object
      required:
        - studentId
      properties:
        studentId:
          $ref: "#/components/schemas/Uuid"
        scoreHundredths:
          description: 34.5 points are 3450. Absent clears the score.
          type: integer
          minimum: 0
          maximum: 1000000
    ExamScoresInput:
      type: object
      required:
        - scores
      properties:
        scores:
          type: array
          maxItems: 2000
          items:
            $ref: "#/components/schemas/ExamScoreInput"
    ExamAverage:
      description: The mean of the scores that exist, and its share of the maximum.
      type: object
      required:
        - scoreHundredths
        - basisPoints
      properties:
        scoreHundredths:
          type: integer
        basisPoints:
          $ref: "#/components/schemas/BasisPoints"
    ExamSummary:
      description: average is absent until a score is entered.
      type: object
      required:
        - id
        - title
        - date
        - maxScore
        - scoredCount
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        title:
          type: string
        date:
          $ref: "#/components/schemas/LocalDate"
        maxScore:
          $ref: "#/components/schemas/ExamMaxScore"
        scoredCount:
          type: integer
        average:
          $ref: "#/components/schemas/ExamAverage"
    ExamList:
      type: object
      required:
        - group
        - items
      properties:
        group:
          $ref: "#/components/schemas/NamedReference"
        items:
          type: array
          items:
            $ref: "#/components/schemas/ExamSummary"
    ExamRosterEntry:
      type: object
      required:
        - student
      properties:
        student:
          $ref: "#/components/schemas/NamedReference"
        scoreHundredths:
          type: integer
    ExamBand:
      description: The scores from minPercent of the maximum to the next band's minPercent.
      type: object
      required:
        - minPercent
        - studentCount
      properties:
        minPercent:
          type: integer
        studentCount:
          type: integer
    ExamStatistics:
      type: object
      required:
        - lowestHundredths
        - highestHundredths
        - distribution
      properties:
        lowestHundredths:
          type: integer
        highestHundredths:
          type: integer
        distribution:
          type: array
          items:
            $ref: "#/components/schemas/ExamBand"
    ExamDetail:
      description: statistics is absent until a score is entered.
      type: object
      required:
        - exam
        - group
        - version
        - roster
      properties:
        exam:
          $ref: "#/components/schemas/ExamSummary"
        group:
          $ref: "#/components/schemas/NamedReference"
        version:
          $ref: "#/components/schemas/Version"
        statistics:
          $ref: "#/components/schemas/ExamStatistics"
        roster:
          description: "By name: whoever is enrolled on the exam's date and not frozen in its month, and
            whoever has a score."
          type: array
          items:
            $ref: "#/components/schemas/ExamRosterEntry"
    GroupFilter:
      type: string
      enum:
        - active
        - noSchedule
        - archived
    GroupSlot:
      type: object
      required:
        - weekday
        - startTime
        - durationMinutes
      properties:
        weekday:
          type: integer
          minimum: 1
          maximum: 7
          description: 1 is Monday.
        startTime:
          $ref: "#/components/schemas/LocalTime"
        durationMinutes:
          type: integer
          minimum: 5
          maximum: 720
    GroupShare:
      type: object
      required:
        - membershipId
        - shareBasisPoints
      properties:
        membershipId:
          $ref: "#/components/schemas/Uuid"
        shareBasisPoints:
          $ref: "#/components/schemas/BasisPoints"
    GroupJoining:
      description: Students to enroll. Their first month is prorated when pricing is absent.
        firstBillingMonth is by default the month of startDate, or the current one when that is
        later.
      type: object
      required:
        - studentIds
        - startDate
      properties:
        studentIds:
          type: array
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items:
            $ref: "#/components/schemas/Uuid"
        startDate:
          $ref: "#/components/schemas/LocalDate"
        firstBillingMonth:
          $ref: "#/components/schemas/YearMonth"
        pricing:
          $ref: "#/components/schemas/MonthPricing"
    GroupLeaving:
      description: Members whose last day is endDate. That month is prorated when pricing is absent.
      type: object
      required:
        - studentIds
        - endDate
      properties:
        studentIds:
          type: array
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items:
            $ref: "#/components/schemas/Uuid"
        endDate:
          $ref: "#/components/schemas/LocalDate"
        pricing:
          $ref: "#/components/schemas/MonthPricing"
    GroupInput:
      description: An update requires version. Without appliesFrom, a changed fee or shares apply from
        this month unless one of its charges has a payment. A creation that repeats a clientId
        returns the first group; an update or a preview ignores it.
      type: object
      required:
        - name
        - subject
        - monthlyFeeMinor
        - teachers
        - slots
      properties:
        clientId:
          $ref: "#/components/schemas/ClientId"
        name:
          $ref: "#/components/schemas/Name"
        subject:
          type: string
          maxLength: 120
        monthlyFeeMinor:
          $ref: "#/components/schemas/AmountMinor"
        teachers:
          type: array
          minItems: 1
          maxItems: 10
          items:
            $ref: "#/components/schemas/GroupShare"
        slots:
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/GroupSlot"
        joining:
          $ref: "#/components/schemas/GroupJoining"
        leaving:
          $ref: "#/components/schemas/GroupLeaving"
        appliesFrom:
          $ref: "#/components/schemas/ChangeTiming"
        version:
          $ref: "#/components/schemas/Version"
    GroupBillingChange:
      description: A change of fee or shares in a month that already has charges.
      type: object
      required:
        - appliesFrom
        - chargeCount
        - hasPayments
      properties:
        appliesFrom:
          $ref: "#/components/schemas/ChangeTiming"
        chargeCount:
          type: integer
        hasPayments:
          type: boolean
    GroupPreview:
      type: object
      required:
        - doubleBookings
        - memberCharges
      properties:
        billingChange:
          $ref: "#/components/schemas/GroupBillingChange"
        doubleBookings:
          description: Empty unless the teachers or slots change.
          type: array
          items:
            $ref: "#/components/schemas/LessonDoubleBooking"
        memberCharges:
          description: The charge of each joining student's first month and each leaving student's last. A
            month that has not begun has none.
          type: array
          items:
            $ref: "#/components/schemas/LedgerCharge"
    GroupTeacher:
      type: object
      required:
        - membershipId
        - displayName
        - shareBasisPoints
      properties:
        membershipId:
          $ref: "#/components/schemas/Uuid"
        displayName:
          type: string
        shareBasisPoints:
          $ref: "#/components/schemas/BasisPoints"
    GroupSummary:
      type: object
      required:
        - id
        - name
        - subject
        - monthlyFeeMinor
        - teachers
        - slots
        - studentCount
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        name:
          type: string
        subject:
          type: string
        monthlyFeeMinor:
          $ref: "#/components/schemas/TotalMinor"
        teachers:
          type: array
          items:
            $ref: "#/components/schemas/GroupTeacher"
        slots:
          type: array
          items:
            $ref: "#/components/schemas/GroupSlot"
        studentCount:
          type: integer
    GroupList:
      description: The counts do not depend on the filter.
      type: object
      required:
        - items
        - activeCount
        - noScheduleCount
        - archivedCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/GroupSummary"
        activeCount:
          type: integer
        noScheduleCount:
          type: integer
        archivedCount:
          type: integer
    GroupMember:
      description: A student whose enrollment has not ended. balanceMinor covers all their groups.
      type: object
      required:
        - student
        - startDate
        - discountBasisPoints
        - isFrozen
        - balanceMinor
      properties:
        student:
          $ref: "#/components/schemas/NamedReference"
        startDate:
          $ref: "#/components/schemas/LocalDate"
        endDate:
          $ref: "#/components/schemas/LocalDate"
        discountBasisPoints:
          $ref: "#/components/schemas/BasisPoints"
        isFrozen:
          type: boolean
          description: This month is frozen.
        balanceMinor:
          $ref: "#/components/schemas/TotalMinor"
    GroupSyllabusProgress:
      type: object
      required:
        - topicCount
        - coveredCount
      properties:
        topicCount:
          type: integer
        coveredCount:
          type: integer
    GroupMonthTotals:
      type: object
      required:
        - month
        - chargedMinor
        - collectedMinor
        - unpaidMinor
      properties:
        month:
          $ref: "#/components/schemas/YearMonth"
        chargedMinor:
          $ref: "#/components/schemas/TotalMinor"
        collectedMinor:
          type: integer
          format: int64
          description: The group's split entries dated in the month, whichever month they settle.
        unpaidMinor:
          type: integer
          format: int64
          description: The group's unpaid charges of all months.
    GroupDetail:
      type: object
      required:
        - id
        - name
        - subject
        - monthlyFeeMinor
        - isActive
        - teachers
        - slots
        - members
        - totals
        - syllabus
        - version
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        name:
          type: string
        subject:
          type: string
        monthlyFeeMinor:
          $ref: "#/components/schemas/TotalMinor"
        isActive:
          type: boolean
        teachers:
          type: array
          items:
            $ref: "#/components/schemas/GroupTeacher"
        slots:
          type: array
          items:
            $ref: "#/components/schemas/GroupSlot"
        members:
          type: array
          items:
            $ref: "#/components/schemas/GroupMember"
        totals:
          $ref: "#/components/schemas/GroupMonthTotals"
        syllabus:
          $ref: "#/components/schemas/GroupSyllabusProgress"
        version:
          $ref: "#/components/schemas/Version"
    ImportField:
      type: string
      enum:
        - ignored
        - fullName
        - firstName
        - lastName
        - phone
        - parentName
        - parentPhone
        - group
        - discount
        - openingBalance
    ImportGroupChoice:
      description: Without groupId, the rows with this name are imported without a group.
      type: object
      required:
        - name
      properties:
        name:
          type: string
          maxLength: 1000
        groupId:
          $ref: "#/components/schemas/Uuid"
    ImportOptions:
      description: The admin's decisions. The sheet, header row and fields are guessed when absent.
      type: object
      properties:
        sheetName:
          type: string
          maxLength: 100
          x-go-type-skip-optional-pointer: true
        headerRowNumber:
          type: integer
          minimum: 0
          maximum: 1048576
          description: 0 for a file without a header.
        fields:
          x-go-type-skip-optional-pointer: true
          description: The field of each column, from the first.
          type: array
          maxItems: 100
          items:
            $ref: "#/components/schemas/ImportField"
        isDebtNegative:
          x-go-type-skip-optional-pointer: true
          type: boolean
          description: The file writes debts with a minus sign.
        groupChoices:
          x-go-type-skip-optional-pointer: true
          type: array
          maxItems: 1000
          items:
            $ref: "#/components/schemas/ImportGroupChoice"
        distinctRowNumbers:
          x-go-type-skip-optional-pointer: true
          description: The likely duplicates that are other people.
          type: array
          maxItems: 10000
          items:
            type: integer
            minimum: 1
            maximum: 10000000
        balanceIncludesCurrentMonth:
          type: boolean
          description: When true, billing starts next month. Importing requires it once a new student has a
            group.
        skipInvalidRows:
          x-go-type-skip-optional-pointer: true
          type: boolean
          description: Without it, a file with a row in error is a 422 `import_has_errors`.
    ImportColumn:
      type: object
      required:
        - header
        - samples
        - field
      properties:
        header:
          type: string
        samples:
          type: array
          items:
            type: string
        field:
          $ref: "#/components/schemas/ImportField"
    ImportHeadRow:
      type: object
      required:
        - rowNumber
        - text
      properties:
        rowNumber:
          type: integer
        text:
          type: string
    ImportGroupMatch:
      description: A resolved name without groups is one that the admin left out.
      type: object
      required:
        - name
        - rowCount
        - groups
        - isResolved
      properties:
        name:
          type: string
        rowCount:
          type: integer
        groups:
          type: array
          items:
            $ref: "#/components/schemas/NamedReference"
        isResolved:
          type: boolean
    ImportStudent:
      type: object
      required:
        - rowNumbers
        - fullName
        - phone
        - parentPhone
        - groupNames
        - discountBasisPoints
        - openingBalanceMinor
      properties:
        rowNumbers:
          type: array
          items:
            type: integer
        fullName:
          type: string
        phone:
          type: string
        parentPhone:
          type: string
        groupNames:
          type: array
          items:
            type: string
        discountBasisPoints:
          $ref: "#/components/schemas/BasisPoints"
        openingBalanceMinor:
          $ref: "#/components/schemas/TotalMinor"
    ImportDuplicate:
      description: Unless isDistinct, the row is merged with an earlier row when isInFile, and is
        otherwise left out.
      type: object
      required:
        - rowNumber
        - fullName
        - reason
        - isInFile
        - isDistinct
      properties:
        rowNumber:
          type: integer
        fullName:
          type: string
        reason:
          type: string
        isInFile:
          type: boolean
        isDistinct:
          type: boolean
    ImportInvalidRow:
      type: object
      required:
        - rowNumber
        - fullName
        - messages
      properties:
        rowNumber:
          type: integer
        fullName:
          type: string
        messages:
          type: array
          items:
            type: string
    ImportSkippedRow:
      type: object
      required:
        - rowNumber
        - text
        - reason
      properties:
        rowNumber:
          type: integer
        text:
          type: string
        reason:
          type: string
    ImportTotals:
      description: The new students. The opening totals add up their net balances, and monthlyFeesMinor is
        what their groups charge them for a month.
      type: object
      required:
        - studentCount
        - enrollmentCount
        - openingDebtMinor
        - openingCreditMinor
        - monthlyFeesMinor
      properties:
        studentCount:
          type: integer
        enrollmentCount:
          type: integer
        openingDebtMinor:
          $ref: "#/components/schemas/TotalMinor"
        openingCreditMinor:
          $ref: "#/components/schemas/TotalMinor"
        monthlyFeesMinor:
          $ref: "#/components/schemas/TotalMinor"
    ImportPreview:
      description: Until a column holds the name, the lists of rows and groups are empty.
      type: object
      required:
        - sheetNames
        - sheetName
        - headRows
        - headerRowNumber
        - columns
        - hasNameColumn
        - groupMatches
        - students
        - duplicates
        - invalidRows
        - skippedRows
        - totals
      properties:
        sheetNames:
          type: array
          items:
            type: string
        sheetName:
          type: string
        headRows:
          description: The first rows, any of which may be chosen as the header.
          type: array
          items:
            $ref: "#/components/schemas/ImportHeadRow"
        headerRowNumber:
          type: integer
        columns:
          type: array
          items:
            $ref: "#/components/schemas/ImportColumn"
        hasNameColumn:
          type: boolean
        groupMatches:
          type: array
          items:
            $ref: "#/components/schemas/ImportGroupMatch"
        students:
          type: array
          items:
            $ref: "#/components/schemas/ImportStudent"
        duplicates:
          type: array
          items:
            $ref: "#/components/schemas/ImportDuplicate"
        invalidRows:
          type: array
          items:
            $ref: "#/components/schemas/ImportInvalidRow"
        skippedRows:
          type: array
          items:
            $ref: "#/components/schemas/ImportSkippedRow"
        totals:
          $ref: "#/components/schemas/ImportTotals"
    LedgerVersion:
      description: The version of a student's ledger that a preview was computed from. A save that sends a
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
      enum:
        - thisMonth
        - nextMonth
    MonthChargeStatus:
      description: The monthly charges that a change for "This month" would recompute.
      type: object
      required:
        - chargeCount
        - hasPayments
      properties:
        chargeCount:
          type: integer
        hasPayments:
          type: boolean
    MonthPricingMode:
      type: string
      enum:
        - prorated
        - full
        - custom
    MonthPricing:
      description: How the first or last month of an enrollment is charged.
      type: object
      required:
        - mode
      properties:
        mode:
          $ref: "#/components/schemas/MonthPricingMode"
        amountMinor:
          $ref: "#/components/schemas/AmountMinor"
    ChargeKind:
      type: string
      enum:
        - monthly
        - oneOff
        - openingDebt
    ChargeState:
      description: A cancelled charge is for a month that its enrollment no longer covers.
      type: string
      enum:
        - active
        - frozen
        - cancelled
    ChargeAdjustmentKind:
      type: string
      enum:
        - manual
        - writeOff
        - freeze
        - unfreeze
        - enrollmentChange
        - feeChange
        - discountChange
    ChargeProrationUnit:
      type: string
      enum:
        - lessons
        - days
    ChargeProration:
      type: object
      required:
        - unit
        - count
        - total
      properties:
        unit:
          $ref: "#/components/schemas/ChargeProrationUnit"
        count:
          type: integer
        total:
          type: integer
    ChargeBreakdown:
      type: object
      required:
        - feeMinor
        - discountBasisPoints
        - isOverridden
      properties:
        feeMinor:
          $ref: "#/components/schemas/TotalMinor"
        discountBasisPoints:
          $ref: "#/components/schemas/BasisPoints"
        proration:
          $ref: "#/components/schemas/ChargeProration"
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
        id:
          $ref: "#/components/schemas/Uuid"
        studentId:
          $ref: "#/components/schemas/Uuid"
        kind:
          $ref: "#/components/schemas/ChargeKind"
        state:
          $ref: "#/components/schemas/ChargeState"
        month:
          $ref: "#/components/schemas/YearMonth"
        title:
          type: string
          description: The group's name for a monthly charge, else the charge's description.
        group:
          $ref: "#/components/schemas/NamedReference"
        breakdown:
          $ref: "#/components/schemas/ChargeBreakdown"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        paidMinor:
          $ref: "#/components/schemas/TotalMinor"
        unpaidMinor:
          $ref: "#/components/schemas/TotalMinor"
        carriedFromFrozen:
          type: boolean
    LedgerChargeChange:
      type: object
      required:
        - charge
        - isNew
        - amountBeforeMinor
        - paidBeforeMinor
      properties:
        charge:
          $ref: "#/components/schemas/LedgerCharge"
        isNew:
          type: boolean
        amountBeforeMinor:
          $ref: "#/components/schemas/TotalMinor"
        paidBeforeMinor:
          $ref: "#/components/schemas/TotalMinor"
    LedgerTeacherChange:
      description: Signed changes. A teacher who is paid per lesson has no salary change.
      type: object
      required:
        - teacher
        - month
        - collectedChangeMinor
        - salaryChangeMinor
      properties:
        teacher:
          $ref: "#/components/schemas/NamedReference"
        month:
          $ref: "#/components/schemas/YearMonth"
        collectedChangeMinor:
          $ref: "#/components/schemas/TotalMinor"
        salaryChangeMinor:
          $ref: "#/components/schemas/TotalMinor"
    LedgerEffect:
      description: What a correction does to one student's balance and to each teacher.
      type: object
      required:
        - ledgerVersion
        - balanceBeforeMinor
        - balanceAfterMinor
        - charges
        - teachers
      properties:
        ledgerVersion:
          $ref: "#/components/schemas/LedgerVersion"
        balanceBeforeMinor:
          $ref: "#/components/schemas/TotalMinor"
        balanceAfterMinor:
          $ref: "#/components/schemas/TotalMinor"
        charges:
          description: The charges that are new, or whose amount, state or paid part changes.
          type: array
          items:
            $ref: "#/components/schemas/LedgerChargeChange"
        teachers:
          type: array
          items:
            $ref: "#/components/schemas/LedgerTeacherChange"
    LedgerCorrectionInput:
      type: object
      properties:
        reason:
          description: Required unless dryRun is true.
          allOf:
            - $ref: "#/components/schemas/Reason"
        dryRun:
          $ref: "#/components/schemas/LedgerDryRun"
        ledgerVersion:
          $ref: "#/components/schemas/LedgerVersion"
    LessonMoveInput:
      type: object
      required:
        - date
        - startTime
      properties:
        date:
          $ref: "#/components/schemas/LocalDate"
        startTime:
          $ref: "#/components/schemas/LocalTime"
        allowsDoubleBooking:
          $ref: "#/components/schemas/LessonDoubleBookingOverride"
    LessonTeacherInput:
      type: object
      required:
        - teacherId
      properties:
        teacherId:
          $ref: "#/components/schemas/Uuid"
        allowsDoubleBooking:
          $ref: "#/components/schemas/LessonDoubleBookingOverride"
    LessonRecordInput:
      type: object
      required:
        - teacherId
      properties:
        teacherId:
          $ref: "#/components/schemas/Uuid"
    ClosedRangeInput:
      type: object
      required:
        - title
        - firstDate
        - lastDate
      properties:
        title:
          $ref: "#/components/schemas/Name"
        firstDate:
          $ref: "#/components/schemas/LocalDate"
        lastDate:
          $ref: "#/components/schemas/LocalDate"
    ClosedRange:
      type: object
      required:
        - id
        - title
        - firstDate
        - lastDate
        - cancelledLessonCount
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        title:
          type: string
        firstDate:
          $ref: "#/components/schemas/LocalDate"
        lastDate:
          $ref: "#/components/schemas/LocalDate"
        cancelledLessonCount:
          type: integer
    ClosedRangeList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ClosedRange"
    LessonDeviceTime:
      description: The device's clock when it sent the request. The server shifts each occurredAt by the
        difference from its own clock.
      type: string
      format: date-time
    LessonOccurredAt:
      description: The device's clock when the user made the change.
      type: string
      format: date-time
    LessonStartInput:
      type: object
      required:
        - deviceTime
        - occurredAt
      properties:
        deviceTime:
          $ref: "#/components/schemas/LessonDeviceTime"
        occurredAt:
          $ref: "#/components/schemas/LessonOccurredAt"
        teacherId:
          description: An admin's choice of who teaches. A teacher always starts as themselves.
          type: string
          format: uuid
        topicId:
          description: The initial topic. It is ignored if it has left the syllabus.
          type: string
          format: uuid
    LessonFinishInput:
      type: object
      required:
        - deviceTime
        - occurredAt
      properties:
        deviceTime:
          $ref: "#/components/schemas/LessonDeviceTime"
        occurredAt:
          $ref: "#/components/schemas/LessonOccurredAt"
    LessonField:
      type: string
      enum:
        - attendance
        - grade
        - topic
        - notes
    AttendanceSyncItem:
      description: Sets one field from status, score, topicId or notes. Without that value it clears the
        field. Attendance and grade need studentId.
      type: object
      required:
        - id
        - lessonId
        - occurredAt
        - field
      properties:
        id:
          $ref: "#/components/schemas/ClientId"
        lessonId:
          $ref: "#/components/schemas/Uuid"
        occurredAt:
          $ref: "#/components/schemas/LessonOccurredAt"
        field:
          $ref: "#/components/schemas/LessonField"
        studentId:
          $ref: "#/components/schemas/Uuid"
        status:
          $ref: "#/components/schemas/AttendanceStatus"
        score:
          type: integer
          minimum: 0
          maximum: 100
        topicId:
          $ref: "#/components/schemas/Uuid"
        notes:
          type: string
          maxLength: 2000
    AttendanceSyncInput:
      type: object
      required:
        - deviceId
        - deviceTime
        - items
      properties:
        deviceId:
          $ref: "#/components/schemas/ClientId"
        deviceTime:
          $ref: "#/components/schemas/LessonDeviceTime"
        items:
          type: array
          minItems: 1
          maxItems: 500
          items:
            $ref: "#/components/schemas/AttendanceSyncItem"
    AttendanceSyncOutcome:
      description: duplicate means that the item was applied before, and superseded that another device
        edited the field later. Only rejected needs the user's attention.
      type: string
      enum:
        - applied
        - duplicate
        - superseded
        - rejected
    AttendanceSyncRejection:
      type: object
      required:
        - code
        - title
      properties:
        code:
          type: string
          description: A stable identifier in snake_case.
        title:
          type: string
          description: The reason in the user's words.
    AttendanceSyncResult:
      type: object
      required:
        - id
        - outcome
      properties:
        id:
          type: string
        outcome:
          $ref: "#/components/schemas/AttendanceSyncOutcome"
        rejection:
          $ref: "#/components/schemas/AttendanceSyncRejection"
    AttendanceSyncResultList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AttendanceSyncResult"
    LessonState:
      type: string
      enum:
        - scheduled
        - inProgress
        - done
        - cancelled
    AttendanceStatus:
      type: string
      enum:
        - present
        - absent
        - late
    LessonStartTime:
      type: object
      required:
        - date
        - startTime
      properties:
        date:
          $ref: "#/components/schemas/LocalDate"
        startTime:
          $ref: "#/components/schemas/LocalTime"
    LessonSummary:
      type: object
      required:
        - id
        - group
        - teacher
        - date
        - startTime
        - durationMinutes
        - scheduledStart
        - state
        - isExtra
        - hasSubstitute
        - markedCount
        - attendedCount
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        group:
          $ref: "#/components/schemas/NamedReference"
        teacher:
          $ref: "#/components/schemas/NamedReference"
        date:
          $ref: "#/components/schemas/LocalDate"
        startTime:
          $ref: "#/components/schemas/LocalTime"
        durationMinutes:
          type: integer
        scheduledStart:
          type: string
          format: date-time
        state:
          $ref: "#/components/schemas/LessonState"
        isExtra:
          type: boolean
          description: The lesson comes from no weekly slot.
        hasSubstitute:
          type: boolean
          description: An admin chose the teacher for this lesson.
        movedFrom:
          $ref: "#/components/schemas/LessonStartTime"
        markedCount:
          type: integer
          description: Students with any attendance status.
        attendedCount:
          type: integer
          description: Students marked present or late.
        topicTitle:
          type: string
    LessonPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/LessonSummary"
        nextCursor:
          type: string
    LessonDay:
      type: object
      required:
        - date
        - lessonCount
        - scheduledCount
      properties:
        date:
          $ref: "#/components/schemas/LocalDate"
        lessonCount:
          type: integer
          description: Lessons that are not cancelled.
        scheduledCount:
          type: integer
          description: Lessons that have not started.
    LessonDayList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/LessonDay"
    LessonStudent:
      type: object
      required:
        - id
        - name
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        name:
          type: string
        status:
          $ref: "#/components/schemas/AttendanceStatus"
        score:
          type: integer
    LessonTopic:
      type: object
      required:
        - id
        - title
        - isCovered
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        title:
          type: string
        isCovered:
          type: boolean
    LessonEditWindow:
      description: When a done lesson stops being editable by its teachers.
      type: object
      required:
        - closesAt
        - closingDate
      properties:
        closesAt:
          type: string
          format: date-time
        closingDate:
          $ref: "#/components/schemas/LocalDate"
    LessonDetail:
      type: object
      required:
        - summary
        - startOpensAt
        - startClosesAt
        - notes
        - roster
        - groupTeachers
      properties:
        summary:
          $ref: "#/components/schemas/LessonSummary"
        startOpensAt:
          type: string
          format: date-time
        startClosesAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
        editWindow:
          $ref: "#/components/schemas/LessonEditWindow"
        closedRangeTitle:
          type: string
          description: Set when closed dates cancelled the lesson.
        topicId:
          $ref: "#/components/schemas/Uuid"
        notes:
          type: string
        roster:
          description: The expected students and any others who have a mark, by name.
          type: array
          items:
            $ref: "#/components/schemas/LessonStudent"
        groupTeachers:
          type: array
          items:
            $ref: "#/components/schemas/NamedReference"
    LessonWithTopics:
      type: object
      required:
        - lesson
        - topics
      properties:
        lesson:
          $ref: "#/components/schemas/LessonDetail"
        topics:
          type: array
          items:
            $ref: "#/components/schemas/LessonTopic"
    LessonAgenda:
      type: object
      required:
        - firstDate
        - lastDate
        - lessons
        - topicsByGroupId
      properties:
        firstDate:
          $ref: "#/components/schemas/LocalDate"
        lastDate:
          $ref: "#/components/schemas/LocalDate"
        lessons:
          type: array
          items:
            $ref: "#/components/schemas/LessonDetail"
        topicsByGroupId:
          description: A group without a syllabus has no entry.
          type: object
          additionalProperties:
            type: array
            items:
              $ref: "#/components/schemas/LessonTopic"
    LessonInput:
      type: object
      required:
        - groupId
        - date
        - startTime
        - durationMinutes
        - isDone
      properties:
        groupId:
          $ref: "#/components/schemas/Uuid"
        date:
          $ref: "#/components/schemas/LocalDate"
        startTime:
          $ref: "#/components/schemas/LocalTime"
        durationMinutes:
          type: integer
          minimum: 5
          maximum: 720
        teacherId:
          $ref: "#/components/schemas/Uuid"
        isDone:
          type: boolean
          description: Records a lesson that has already taken place.
        allowsDoubleBooking:
          $ref: "#/components/schemas/LessonDoubleBookingOverride"
    LessonDoubleBookingOverride:
      description: Saves the change in spite of a 409 `teacher_double_booked`.
      type: boolean
    LessonDoubleBooking:
      description: A weekly slot of another group in which a teacher is already booked.
      type: object
      required:
        - teacher
        - group
        - weekday
        - startTime
        - durationMinutes
      properties:
        teacher:
          $ref: "#/components/schemas/NamedReference"
        group:
          $ref: "#/components/schemas/NamedReference"
        weekday:
          type: integer
        startTime:
          $ref: "#/components/schemas/LocalTime"
        durationMinutes:
          type: integer
    DevicePlatform:
      type: string
      enum:
        - ios
        - android
    NotificationKind:
      type: string
      enum:
        - reminder
        - cancelled
        - moved
        - restored
    NotificationDelivery:
      description: With push the server sends notifications; with local the app schedules them.
      type: string
      enum:
        - push
        - local
    ReminderLeadMinutes:
      type: integer
      enum:
        - 15
        - 30
        - 60
    NotificationPreferences:
      type: object
      required:
        - remindersEnabled
        - changesEnabled
        - leadMinutes
      properties:
        remindersEnabled:
          type: boolean
        changesEnabled:
          type: boolean
          description: Cancelled, moved and restored lessons.
        leadMinutes:
          $ref: "#/components/schemas/ReminderLeadMinutes"
    NotificationSettings:
      type: object
      required:
        - preferences
        - delivery
      properties:
        preferences:
          $ref: "#/components/schemas/NotificationPreferences"
        delivery:
          $ref: "#/components/schemas/NotificationDelivery"
    NotificationTarget:
      description: The lesson that a notification opens. A push has these fields as its data.
      type: object
      required:
        - courseId
        - lessonId
      properties:
        courseId:
          $ref: "#/components/schemas/Uuid"
        lessonId:
          $ref: "#/components/schemas/Uuid"
        studentId:
          $ref: "#/components/schemas/Uuid"
    InboxNotification:
      type: object
      required:
        - id
        - kind
        - title
        - body
        - target
        - date
        - time
        - isRead
      properties:
        id:
          type: integer
          format: int64
        kind:
          $ref: "#/components/schemas/NotificationKind"
        title:
          type: string
        body:
          type: string
        target:
          $ref: "#/components/schemas/NotificationTarget"
        date:
          $ref: "#/components/schemas/LocalDate"
        time:
          $ref: "#/components/schemas/LocalTime"
        isRead:
          type: boolean
    NotificationPage:
      type: object
      required:
        - items
        - unreadCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/InboxNotification"
        unreadCount:
          type: integer
        nextCursor:
          type: string
    UpcomingReminder:
      type: object
      required:
        - title
        - body
        - target
        - remindAt
      properties:
        title:
          type: string
        body:
          type: string
        target:
          $ref: "#/components/schemas/NotificationTarget"
        remindAt:
          type: string
          format: date-time
    LedgerNote:
      type: string
      maxLength: 500
    SplitLineInput:
      description: A line without membershipId is for the course itself.
      type: object
      required:
        - amountMinor
      properties:
        membershipId:
          $ref: "#/components/schemas/Uuid"
        amountMinor:
          $ref: "#/components/schemas/AmountMinor"
    SplitLinesInput:
      description: Lines that do not add up to the payment get a 422 "Split must equal payment".
      type: array
      maxItems: 50
      items:
        $ref: "#/components/schemas/SplitLineInput"
    ProposedSplitLine:
      description: A line without teacher is for the course itself.
      type: object
      required:
        - amountMinor
        - shareBasisPoints
        - groups
      properties:
        teacher:
          $ref: "#/components/schemas/NamedReference"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        shareBasisPoints:
          $ref: "#/components/schemas/BasisPoints"
        groups:
          type: array
          items:
            $ref: "#/components/schemas/NamedReference"
    PaymentPreviewInput:
      description: Without amountMinor, the preview is for the amount due.
      type: object
      required:
        - studentId
      properties:
        studentId:
          $ref: "#/components/schemas/Uuid"
        amountMinor:
          $ref: "#/components/schemas/PositiveAmountMinor"
        firstChargeId:
          $ref: "#/components/schemas/Uuid"
    PaymentPreviewCharge:
      type: object
      required:
        - charge
        - settledMinor
        - canBeFirst
      properties:
        charge:
          $ref: "#/components/schemas/LedgerCharge"
        settledMinor:
          $ref: "#/components/schemas/TotalMinor"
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
        student:
          $ref: "#/components/schemas/NamedReference"
        ledgerVersion:
          $ref: "#/components/schemas/LedgerVersion"
        amountDueMinor:
          $ref: "#/components/schemas/TotalMinor"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        balanceBeforeMinor:
          $ref: "#/components/schemas/TotalMinor"
        balanceAfterMinor:
          $ref: "#/components/schemas/TotalMinor"
        creditMinor:
          description: The part of amountMinor that settles no charge.
          allOf:
            - $ref: "#/components/schemas/TotalMinor"
        charges:
          description: Every unpaid charge, in the order in which it is settled.
          type: array
          items:
            $ref: "#/components/schemas/PaymentPreviewCharge"
        splits:
          type: array
          items:
            $ref: "#/components/schemas/ProposedSplitLine"
    PaymentInput:
      description: paidOn is today when absent. firstChargeId puts that charge first within its month. The
        split is manual when splits is present and differs from the default split.
      type: object
      required:
        - clientId
        - studentId
        - amountMinor
        - method
      properties:
        clientId:
          $ref: "#/components/schemas/ClientId"
        studentId:
          $ref: "#/components/schemas/Uuid"
        amountMinor:
          $ref: "#/components/schemas/PositiveAmountMinor"
        method:
          $ref: "#/components/schemas/PaymentMethod"
        paidOn:
          $ref: "#/components/schemas/LocalDate"
        note:
          $ref: "#/components/schemas/LedgerNote"
        firstChargeId:
          $ref: "#/components/schemas/Uuid"
        splits:
          $ref: "#/components/schemas/SplitLinesInput"
        ledgerVersion:
          $ref: "#/components/schemas/LedgerVersion"
    PaymentRecord:
      type: object
      required:
        - id
        - receiptNumber
        - studentId
        - amountMinor
        - method
        - paidOn
        - manual
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        receiptNumber:
          type: integer
          format: int64
        studentId:
          $ref: "#/components/schemas/Uuid"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        method:
          $ref: "#/components/schemas/PaymentMethod"
        paidOn:
          $ref: "#/components/schemas/LocalDate"
        manual:
          type: boolean
          description: The split was edited by hand.
    PaymentSplitInput:
      type: object
      required:
        - splits
      properties:
        splits:
          $ref: "#/components/schemas/SplitLinesInput"
        dryRun:
          $ref: "#/components/schemas/LedgerDryRun"
        ledgerVersion:
          $ref: "#/components/schemas/LedgerVersion"
    RefundAdjustmentInput:
      description: The charge's new amount. reason is required unless dryRun is true.
      type: object
      required:
        - chargeId
        - amountMinor
      properties:
        chargeId:
          $ref: "#/components/schemas/Uuid"
        amountMinor:
          $ref: "#/components/schemas/AmountMinor"
        reason:
          $ref: "#/components/schemas/Reason"
    RefundInput:
      description: clientId is required unless dryRun is true. Without amountMinor, a dry run refunds all
        the credit, which may be none. refundedOn is today when absent.
      type: object
      required:
        - studentId
        - method
      properties:
        clientId:
          $ref: "#/components/schemas/ClientId"
        studentId:
          $ref: "#/components/schemas/Uuid"
        amountMinor:
          $ref: "#/components/schemas/PositiveAmountMinor"
        method:
          $ref: "#/components/schemas/PaymentMethod"
        refundedOn:
          $ref: "#/components/schemas/LocalDate"
        note:
          $ref: "#/components/schemas/LedgerNote"
        adjustment:
          $ref: "#/components/schemas/RefundAdjustmentInput"
        dryRun:
          $ref: "#/components/schemas/LedgerDryRun"
        ledgerVersion:
          $ref: "#/components/schemas/LedgerVersion"
    RefundRecord:
      type: object
      required:
        - id
        - studentId
        - amountMinor
        - method
        - refundedOn
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        studentId:
          $ref: "#/components/schemas/Uuid"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        method:
          $ref: "#/components/schemas/PaymentMethod"
        refundedOn:
          $ref: "#/components/schemas/LocalDate"
    RefundResult:
      description: A dry run has no refund. A repeated request has an effect that changes nothing.
      type: object
      required:
        - refundableMinor
        - effect
      properties:
        refund:
          $ref: "#/components/schemas/RefundRecord"
        refundableMinor:
          description: The student's credit after the adjustment and before the refund.
          allOf:
            - $ref: "#/components/schemas/TotalMinor"
        effect:
          $ref: "#/components/schemas/LedgerEffect"
    PortalMark:
      description: A student's marks in one lesson. They are absent until the lesson is done.
      type: object
      required:
        - student
      properties:
        student:
          $ref: "#/components/schemas/NamedReference"
        status:
          $ref: "#/components/schemas/AttendanceStatus"
        score:
          type: integer
    PortalLesson:
      type: object
      required:
        - id
        - groupName
        - teacherName
        - date
        - startTime
        - durationMinutes
        - scheduledStart
        - state
        - isExtra
        - hasSubstitute
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        groupName:
          type: string
        teacherName:
          type: string
        date:
          $ref: "#/components/schemas/LocalDate"
        startTime:
          $ref: "#/components/schemas/LocalTime"
        durationMinutes:
          type: integer
        scheduledStart:
          type: string
          format: date-time
        state:
          $ref: "#/components/schemas/LessonState"
        isExtra:
          type: boolean
        hasSubstitute:
          type: boolean
        movedFrom:
          $ref: "#/components/schemas/LessonStartTime"
        topicTitle:
          type: string
    PortalLessonDetail:
      type: object
      required:
        - lesson
        - marks
      properties:
        lesson:
          $ref: "#/components/schemas/PortalLesson"
        marks:
          type: array
          items:
            $ref: "#/components/schemas/PortalMark"
    PortalSchedule:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PortalLessonDetail"
    PortalHome:
      type: object
      required:
        - upcomingLessons
        - attendance
        - grades
        - examResults
        - balanceMinor
        - unpaidMonths
      properties:
        upcomingLessons:
          description: The first lessons that have not ended. Cancelled ones are among them, and so is the
            first that is not cancelled.
          type: array
          items:
            $ref: "#/components/schemas/PortalLesson"
        attendance:
          $ref: "#/components/schemas/ProgressAttendance"
        grades:
          $ref: "#/components/schemas/ProgressGradeTrend"
        examResults:
          description: The latest results, newest first.
          type: array
          items:
            $ref: "#/components/schemas/ProgressExamResult"
        balanceMinor:
          $ref: "#/components/schemas/TotalMinor"
        unpaidMonths:
          type: array
          items:
            $ref: "#/components/schemas/YearMonth"
    PortalStatementEntry:
      description: A StatementEntry without its note.
      type: object
      required:
        - id
        - kind
        - date
        - title
        - amountMinor
        - balanceMinor
        - isVoided
      properties:
        id:
          type: string
        kind:
          $ref: "#/components/schemas/StatementEntryKind"
        date:
          $ref: "#/components/schemas/LocalDate"
        title:
          type: string
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        balanceMinor:
          $ref: "#/components/schemas/TotalMinor"
        isVoided:
          type: boolean
        recordId:
          $ref: "#/components/schemas/Uuid"
        month:
          $ref: "#/components/schemas/YearMonth"
        chargeKind:
          $ref: "#/components/schemas/ChargeKind"
        breakdown:
          $ref: "#/components/schemas/ChargeBreakdown"
        adjustment:
          $ref: "#/components/schemas/StatementAdjustment"
        method:
          $ref: "#/components/schemas/PaymentMethod"
        receiptNumber:
          type: integer
          format: int64
    PortalStatement:
      description: balanceMinor = chargedMinor - paidMinor + refundedMinor.
      type: object
      required:
        - balanceMinor
        - chargedMinor
        - paidMinor
        - refundedMinor
        - unpaidMonths
        - entries
      properties:
        balanceMinor:
          $ref: "#/components/schemas/TotalMinor"
        chargedMinor:
          $ref: "#/components/schemas/TotalMinor"
        paidMinor:
          $ref: "#/components/schemas/TotalMinor"
        refundedMinor:
          $ref: "#/components/schemas/TotalMinor"
        unpaidMonths:
          type: array
          items:
            $ref: "#/components/schemas/YearMonth"
        entries:
          description: Newest first.
          type: array
          items:
            $ref: "#/components/schemas/PortalStatementEntry"
    PortalReceipt:
      type: object
      required:
        - receiptNumber
        - student
        - amountMinor
        - method
        - paidOn
        - allocations
        - creditMinor
        - refundedMinor
        - receivedBy
      properties:
        receiptNumber:
          type: integer
          format: int64
        student:
          $ref: "#/components/schemas/NamedReference"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        method:
          $ref: "#/components/schemas/PaymentMethod"
        paidOn:
          $ref: "#/components/schemas/LocalDate"
        allocations:
          type: array
          items:
            $ref: "#/components/schemas/PaymentAllocation"
        creditMinor:
          $ref: "#/components/schemas/TotalMinor"
        refundedMinor:
          $ref: "#/components/schemas/TotalMinor"
        receivedBy:
          $ref: "#/components/schemas/NamedReference"
        void:
          $ref: "#/components/schemas/PortalVoid"
    PortalVoid:
      description: A CashVoid without its reason.
      type: object
      required:
        - date
      properties:
        date:
          $ref: "#/components/schemas/LocalDate"
    ProgressAttendance:
      description: The marks of every done lesson. rateBasisPoints is attendedCount over markedCount, and
        is absent without marks.
      type: object
      required:
        - presentCount
        - lateCount
        - absentCount
        - attendedCount
        - markedCount
      properties:
        presentCount:
          type: integer
        lateCount:
          type: integer
        absentCount:
          type: integer
        attendedCount:
          type: integer
        markedCount:
          type: integer
        rateBasisPoints:
          $ref: "#/components/schemas/BasisPoints"
    ProgressMark:
      type: object
      required:
        - date
        - groupName
        - status
      properties:
        date:
          $ref: "#/components/schemas/LocalDate"
        groupName:
          type: string
        status:
          $ref: "#/components/schemas/AttendanceStatus"
    ProgressGrade:
      type: object
      required:
        - lessonId
        - date
        - groupName
        - score
      properties:
        lessonId:
          $ref: "#/components/schemas/Uuid"
        date:
          $ref: "#/components/schemas/LocalDate"
        groupName:
          type: string
        score:
          type: integer
    ProgressGradeTrend:
      type: object
      required:
        - items
      properties:
        items:
          description: The latest grades, oldest first.
          type: array
          items:
            $ref: "#/components/schemas/ProgressGrade"
        average:
          type: integer
          description: The rounded mean of items. Absent without any.
    ProgressExamResult:
      type: object
      required:
        - examId
        - title
        - date
        - groupName
        - scoreHundredths
        - maxScore
      properties:
        examId:
          $ref: "#/components/schemas/Uuid"
        title:
          type: string
        date:
          $ref: "#/components/schemas/LocalDate"
        groupName:
          type: string
        scoreHundredths:
          type: integer
        maxScore:
          type: integer
    ProgressSyllabus:
      type: object
      required:
        - group
        - coveredCount
        - topicCount
      properties:
        group:
          $ref: "#/components/schemas/NamedReference"
        coveredCount:
          type: integer
        topicCount:
          type: integer
        nextTopicTitle:
          type: string
          description: The first topic that is not covered.
    StudentProgress:
      description: It holds no amount, note or other student, so staff and access codes share it.
      type: object
      required:
        - student
        - groups
        - attendance
        - month
        - marks
        - grades
        - examResults
        - syllabuses
      properties:
        student:
          $ref: "#/components/schemas/NamedReference"
        groups:
          description: The student's past and present groups that the caller may see.
          type: array
          items:
            $ref: "#/components/schemas/NamedReference"
        attendance:
          $ref: "#/components/schemas/ProgressAttendance"
        month:
          $ref: "#/components/schemas/YearMonth"
        marks:
          type: array
          items:
            $ref: "#/components/schemas/ProgressMark"
        grades:
          $ref: "#/components/schemas/ProgressGradeTrend"
        examResults:
          description: Newest first.
          type: array
          items:
            $ref: "#/components/schemas/ProgressExamResult"
        syllabuses:
          description: Those of the student's current groups that have topics.
          type: array
          items:
            $ref: "#/components/schemas/ProgressSyllabus"
    ReportType:
      type: string
      enum:
        - attendance
        - payments
        - debts
        - salaries
        - grades
    DocumentFormat:
      type: string
      enum:
        - pdf
        - xlsx
    DocumentInput:
      type: object
      required:
        - format
      properties:
        format:
          $ref: "#/components/schemas/DocumentFormat"
        locale:
          description: The BCP 47 tag by which a PDF formats amounts. English when absent or unknown.
          type: string
          maxLength: 100
    ReportExportInput:
      description: from and to are both included. Debts and salaries cover every month that the period
        touches. Only the debts report may omit both, and then covers all months.
      allOf:
        - $ref: "#/components/schemas/DocumentInput"
        - type: object
          properties:
            from:
              $ref: "#/components/schemas/LocalDate"
            to:
              $ref: "#/components/schemas/LocalDate"
            groupId:
              $ref: "#/components/schemas/Uuid"
    ReportValueKind:
      description: An amount is in minor units, a percent in basis points and a score in hundredths.
      type: string
      enum:
        - empty
        - count
        - amount
        - percent
        - score
    ReportTone:
      type: string
      enum:
        - neutral
        - success
        - warning
        - danger
    ReportValue:
      type: object
      required:
        - kind
        - number
        - tone
      properties:
        kind:
          $ref: "#/components/schemas/ReportValueKind"
        number:
          type: integer
          format: int64
        tone:
          $ref: "#/components/schemas/ReportTone"
    ReportFigure:
      type: object
      required:
        - label
        - value
      properties:
        label:
          type: string
        value:
          $ref: "#/components/schemas/ReportValue"
    ReportChart:
      type: object
      required:
        - title
        - isRanking
        - bars
      properties:
        title:
          type: string
        isRanking:
          type: boolean
          description: The bars are names, largest first, and not dates.
        bars:
          type: array
          items:
            $ref: "#/components/schemas/ReportFigure"
    ReportPreviewRow:
      type: object
      required:
        - title
        - details
        - result
        - isVoided
      properties:
        title:
          type: string
        details:
          type: array
          items:
            type: string
        result:
          $ref: "#/components/schemas/ReportValue"
        isVoided:
          type: boolean
    ReportPreviewSection:
      description: rows are the first of rowCount rows. total covers all of them.
      type: object
      required:
        - title
        - rowCount
        - rows
        - total
      properties:
        title:
          type: string
        rowCount:
          type: integer
        rows:
          type: array
          items:
            $ref: "#/components/schemas/ReportPreviewRow"
        total:
          $ref: "#/components/schemas/ReportValue"
    ReportPreview:
      type: object
      required:
        - scope
        - figures
        - chart
        - sections
      properties:
        scope:
          description: The period and the group, as the files name them.
          type: array
          items:
            type: string
        figures:
          description: The first is the report's main result.
          type: array
          items:
            $ref: "#/components/schemas/ReportFigure"
        chart:
          $ref: "#/components/schemas/ReportChart"
        sections:
          description: The tables that have rows. None means that the period is empty.
          type: array
          items:
            $ref: "#/components/schemas/ReportPreviewSection"
    SalaryCollectedMinor:
      description: The sum of the teacher's split entries. A SalaryStatement has it only when the salary
        is a percentage of it, since a teacher sees no amount beyond their own salary.
      type: integer
      format: int64
    Salary:
      type: object
      required:
        - teacher
        - isActive
        - month
        - terms
        - lessonCount
        - earnedMinor
        - paidMinor
        - remainingMinor
        - runningTotalMinor
        - suggestedPayoutMinor
      properties:
        teacher:
          $ref: "#/components/schemas/NamedReference"
        isActive:
          type: boolean
        month:
          $ref: "#/components/schemas/YearMonth"
        terms:
          $ref: "#/components/schemas/SalaryTerms"
        lessonCount:
          type: integer
          description: Done lessons that the teacher taught.
        collectedMinor:
          $ref: "#/components/schemas/SalaryCollectedMinor"
        earnedMinor:
          $ref: "#/components/schemas/TotalMinor"
        paidMinor:
          $ref: "#/components/schemas/TotalMinor"
        remainingMinor:
          type: integer
          format: int64
          description: Negative when overpaid.
        runningTotalMinor:
          type: integer
          format: int64
          description: Earned less paid over all months.
        suggestedPayoutMinor:
          type: integer
          format: int64
          description: The smaller of remainingMinor and runningTotalMinor, and at least 0.
    SalaryOutstanding:
      description: The running totals that are above zero.
      type: object
      required:
        - amountMinor
        - teacherCount
      properties:
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        teacherCount:
          type: integer
    SalaryList:
      type: object
      required:
        - items
        - earnedMinor
        - paidMinor
        - remainingMinor
        - outstanding
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Salary"
        earnedMinor:
          $ref: "#/components/schemas/TotalMinor"
        paidMinor:
          $ref: "#/components/schemas/TotalMinor"
        remainingMinor:
          type: integer
          format: int64
          description: What is left to pay for the month. One teacher's overpayment does not lower it.
        outstanding:
          $ref: "#/components/schemas/SalaryOutstanding"
    SalaryGroupTotal:
      description: group is absent for manual split lines that belong to no group.
      type: object
      required:
        - lessonCount
        - earnedMinor
      properties:
        group:
          $ref: "#/components/schemas/NamedReference"
        lessonCount:
          type: integer
        collectedMinor:
          $ref: "#/components/schemas/SalaryCollectedMinor"
        earnedMinor:
          $ref: "#/components/schemas/TotalMinor"
    SalaryOpenMonth:
      type: object
      required:
        - month
        - remainingMinor
      properties:
        month:
          $ref: "#/components/schemas/YearMonth"
        remainingMinor:
          $ref: "#/components/schemas/TotalMinor"
    SalaryStatementPayout:
      type: object
      required:
        - id
        - amountMinor
        - method
        - paidOn
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        method:
          $ref: "#/components/schemas/PaymentMethod"
        paidOn:
          $ref: "#/components/schemas/LocalDate"
    SalaryStatement:
      description: What a teacher may see of their month. It has no student, payment or note.
      type: object
      required:
        - salary
        - groups
        - payouts
        - openMonths
      properties:
        salary:
          $ref: "#/components/schemas/Salary"
        groups:
          type: array
          items:
            $ref: "#/components/schemas/SalaryGroupTotal"
        payouts:
          description: The payouts that are not void, newest first.
          type: array
          items:
            $ref: "#/components/schemas/SalaryStatementPayout"
        openMonths:
          description: The other months that add to the running total, newest first.
          type: array
          items:
            $ref: "#/components/schemas/SalaryOpenMonth"
    SalaryLesson:
      type: object
      required:
        - id
        - groupName
        - date
        - startTime
        - isSubstitution
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        groupName:
          type: string
        date:
          $ref: "#/components/schemas/LocalDate"
        startTime:
          $ref: "#/components/schemas/LocalTime"
        isSubstitution:
          type: boolean
    SalaryBreakdown:
      type: object
      required:
        - salary
        - groups
        - payouts
        - openMonths
        - lessons
      properties:
        salary:
          $ref: "#/components/schemas/Salary"
        groups:
          type: array
          items:
            $ref: "#/components/schemas/SalaryGroupTotal"
        payouts:
          description: Newest first, voided ones included.
          type: array
          items:
            $ref: "#/components/schemas/SalaryPayout"
        openMonths:
          type: array
          items:
            $ref: "#/components/schemas/SalaryOpenMonth"
        lessons:
          type: array
          items:
            $ref: "#/components/schemas/SalaryLesson"
    SalaryEntryKind:
      description: A reallocation is money that followed its payment to another charge.
      type: string
      enum:
        - payment
        - reallocation
        - refund
    SalaryEntry:
      type: object
      required:
        - id
        - kind
        - date
        - amountMinor
        - paymentId
        - paymentAmountMinor
        - paymentDate
        - student
        - isManual
        - counterparts
      properties:
        id:
          type: string
        kind:
          $ref: "#/components/schemas/SalaryEntryKind"
        date:
          $ref: "#/components/schemas/LocalDate"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        paymentId:
          $ref: "#/components/schemas/Uuid"
        paymentAmountMinor:
          $ref: "#/components/schemas/TotalMinor"
        paymentDate:
          $ref: "#/components/schemas/LocalDate"
        receiptNumber:
          type: integer
          format: int64
        student:
          $ref: "#/components/schemas/NamedReference"
        groupName:
          type: string
        isManual:
          type: boolean
        counterparts:
          description: For a reallocation, where the money came from or went to.
          type: array
          items:
            $ref: "#/components/schemas/SalaryEntryCounterpart"
    SalaryEntryCounterpart:
      description: teacherName is absent for the course's own line.
      type: object
      properties:
        teacherName:
          type: string
        groupName:
          type: string
    SalaryEntryPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/SalaryEntry"
        nextCursor:
          type: string
    SalaryPayoutInput:
      type: object
      required:
        - clientId
        - membershipId
        - month
        - amountMinor
        - method
        - paidOn
        - note
        - isOverrideConfirmed
      properties:
        clientId:
          $ref: "#/components/schemas/ClientId"
        membershipId:
          $ref: "#/components/schemas/Uuid"
        month:
          $ref: "#/components/schemas/YearMonth"
        amountMinor:
          $ref: "#/components/schemas/PositiveAmountMinor"
        method:
          $ref: "#/components/schemas/PaymentMethod"
        paidOn:
          $ref: "#/components/schemas/LocalDate"
        note:
          type: string
          maxLength: 500
        isOverrideConfirmed:
          type: boolean
    SalaryPayout:
      type: object
      required:
        - id
        - teacher
        - month
        - amountMinor
        - method
        - paidOn
        - note
        - isOverride
        - handedOverByName
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        teacher:
          $ref: "#/components/schemas/NamedReference"
        month:
          $ref: "#/components/schemas/YearMonth"
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        method:
          $ref: "#/components/schemas/PaymentMethod"
        paidOn:
          $ref: "#/components/schemas/LocalDate"
        note:
          type: string
        isOverride:
          type: boolean
          description: It took the month's payouts above the salary.
        handedOverByName:
          type: string
        voidReason:
          type: string
          description: Present once the payout is void.
    Statement:
      description: balanceMinor = chargedMinor - paidMinor + refundedMinor.
      type: object
      required:
        - student
        - balanceMinor
        - chargedMinor
        - paidMinor
        - refundedMinor
        - entries
      properties:
        student:
          $ref: "#/components/schemas/NamedReference"
        balanceMinor:
          $ref: "#/components/schemas/TotalMinor"
        chargedMinor:
          $ref: "#/components/schemas/TotalMinor"
        paidMinor:
          $ref: "#/components/schemas/TotalMinor"
        refundedMinor:
          $ref: "#/components/schemas/TotalMinor"
        entries:
          description: Newest first.
          type: array
          items:
            $ref: "#/components/schemas/StatementEntry"
    StatementEntryKind:
      description: A freeze is a frozen month that was never charged. Freezing a charged month is an adjustment.
      type: string
      enum:
        - charge
        - adjustment
        - payment
        - openingCredit
        - refund
        - freeze
    StatementAdjustment:
      type: object
      required:
        - kind
        - amountBeforeMinor
        - amountAfterMinor
      properties:
        kind:
          $ref: "#/components/schemas/ChargeAdjustmentKind"
        amountBeforeMinor:
          $ref: "#/components/schemas/TotalMinor"
        amountAfterMinor:
          $ref: "#/components/schemas/TotalMinor"
    StatementEntry:
      description: amountMinor is what the entry adds to the balance, or would add if it were not voided,
        and balanceMinor is the balance after it. recordId is the charge, payment or refund that the
        entry is about. A breakdown explains the charge's amount after the entry.
      type: object
      required:
        - id
        - kind
        - date
        - title
        - amountMinor
        - balanceMinor
        - isVoided
      properties:
        id:
          type: string
          description: Unique within the statement.
        kind:
          $ref: "#/components/schemas/StatementEntryKind"
        date:
          $ref: "#/components/schemas/LocalDate"
        title:
          type: string
          description: The group of a monthly charge, the description of another charge, or the groups of a
            freeze. Empty for a payment or refund.
        amountMinor:
          $ref: "#/components/schemas/TotalMinor"
        balanceMinor:
          $ref: "#/components/schemas/TotalMinor"
        isVoided:
          type: boolean
        recordId:
          $ref: "#/components/schemas/Uuid"
        month:
          $ref: "#/components/schemas/YearMonth"
        chargeKind:
          $ref: "#/components/schemas/ChargeKind"
        breakdown:
          $ref: "#/components/schemas/ChargeBreakdown"
        adjustment:
          $ref: "#/components/schemas/StatementAdjustment"
        method:
          $ref: "#/components/schemas/PaymentMethod"
        receiptNumber:
          type: integer
          format: int64
        note:
          type: string
          description: The reason for a void or an adjustment, or else the record's note.
    StudentFilter:
      description: active when absent. debt and all include archived students.
      type: string
      enum:
        - active
        - debt
        - archived
        - all
    StudentSummary:
      type: object
      required:
        - id
        - fullName
        - phone
        - discountBasisPoints
        - groupNames
        - balanceMinor
        - isActive
        - isFrozen
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        fullName:
          type: string
        phone:
          type: string
        discountBasisPoints:
          $ref: "#/components/schemas/BasisPoints"
        groupNames:
          type: array
          items:
            type: string
        balanceMinor:
          $ref: "#/components/schemas/TotalMinor"
        isActive:
          type: boolean
        isFrozen:
          type: boolean
          description: The current month is frozen in every group.
    StudentCounts:
      description: The students who match query and groupId, under each filter.
      type: object
      required:
        - activeCount
        - debtCount
        - archivedCount
      properties:
        activeCount:
          type: integer
        debtCount:
          type: integer
        archivedCount:
          type: integer
    StudentPage:
      description: Only the first page has counts.
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/StudentSummary"
        nextCursor:
          type: string
        counts:
          $ref: "#/components/schemas/StudentCounts"
    StudentEnrollmentStatus:
      description: A cancelled enrollment was withdrawn before its first day.
      type: string
      enum:
        - upcoming
        - current
        - ended
        - cancelled
    StudentEnrollment:
      type: object
      required:
        - id
        - group
        - status
        - startDate
        - firstBillingMonth
        - startPricing
        - endPricing
        - monthlyChargeMinor
        - frozenMonths
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        group:
          $ref: "#/components/schemas/NamedReference"
        status:
          $ref: "#/components/schemas/StudentEnrollmentStatus"
        startDate:
          $ref: "#/components/schemas/LocalDate"
        endDate:
          $ref: "#/components/schemas/LocalDate"
        firstBillingMonth:
          $ref: "#/components/schemas/YearMonth"
        startPricing:
          $ref: "#/components/schemas/MonthPricing"
        endPricing:
          $ref: "#/components/schemas/MonthPricing"
        monthlyChargeMinor:
          $ref: "#/components/schemas/TotalMinor"
        frozenMonths:
          type: array
          items:
            $ref: "#/components/schemas/YearMonth"
    StudentDetail:
      type: object
      required:
        - id
        - fullName
        - phone
        - parentName
        - parentPhone
        - discountBasisPoints
        - isActive
        - version
        - balanceMinor
        - unpaidMonths
        - enrollments
        - currentMonthCharges
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        fullName:
          type: string
        phone:
          type: string
        parentName:
          type: string
        parentPhone:
          type: string
        discountBasisPoints:
          $ref: "#/components/schemas/BasisPoints"
        isActive:
          type: boolean
        version:
          $ref: "#/components/schemas/Version"
        balanceMinor:
          $ref: "#/components/schemas/TotalMinor"
        unpaidMonths:
          type: array
          items:
            $ref: "#/components/schemas/YearMonth"
        enrollments:
          type: array
          items:
            $ref: "#/components/schemas/StudentEnrollment"
        currentMonthCharges:
          $ref: "#/components/schemas/MonthChargeStatus"
    StudentPhone:
      description: Empty, or 5 to 15 digits with optional spaces, brackets, dots, slashes and dashes.
      type: string
      maxLength: 32
    StudentJoin:
      description: The fields and their defaults are those of EnrollmentInput.
      type: object
      required:
        - groupId
        - startDate
      properties:
        groupId:
          $ref: "#/components/schemas/Uuid"
        startDate:
          $ref: "#/components/schemas/LocalDate"
        firstBillingMonth:
          $ref: "#/components/schemas/YearMonth"
        pricing:
          $ref: "#/components/schemas/MonthPricing"
    StudentLeave:
      type: object
      required:
        - enrollmentId
        - endDate
      properties:
        enrollmentId:
          $ref: "#/components/schemas/Uuid"
        endDate:
          $ref: "#/components/schemas/LocalDate"
        pricing:
          $ref: "#/components/schemas/MonthPricing"
    StudentFreeze:
      description: Without groupIds, it applies to every group of the student in that month.
      type: object
      required:
        - month
      properties:
        month:
          $ref: "#/components/schemas/YearMonth"
        groupIds:
          type: array
          minItems: 1
          maxItems: 50
          items:
            $ref: "#/components/schemas/Uuid"
    StudentLedgerChanges:
      description: discountBasisPoints is the new discount, 0 when absent. discountTiming is nextMonth
        when absent. They apply in the order leaves, discount, joins, unfreezes, freezes.
      type: object
      properties:
        discountBasisPoints:
          $ref: "#/components/schemas/BasisPoints"
        discountTiming:
          $ref: "#/components/schemas/ChangeTiming"
        leaves:
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/StudentLeave"
        joins:
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/StudentJoin"
        unfreezes:
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/StudentFreeze"
        freezes:
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/StudentFreeze"
    StudentInput:
      description: A creation that repeats a clientId returns the first student. An update ignores it.
      allOf:
        - $ref: "#/components/schemas/StudentLedgerChanges"
        - type: object
          required:
            - fullName
          properties:
            clientId:
              $ref: "#/components/schemas/ClientId"
            fullName:
              $ref: "#/components/schemas/Name"
            phone:
              $ref: "#/components/schemas/StudentPhone"
            parentName:
              type: string
              maxLength: 120
            parentPhone:
              $ref: "#/components/schemas/StudentPhone"
    StudentUpdateInput:
      allOf:
        - $ref: "#/components/schemas/StudentInput"
        - type: object
          required:
            - version
          properties:
            version:
              $ref: "#/components/schemas/Version"
            ledgerVersion:
              $ref: "#/components/schemas/LedgerVersion"
    StudentPreviewInput:
      description: studentId is absent for a new student.
      type: object
      required:
        - changes
      properties:
        studentId:
          $ref: "#/components/schemas/Uuid"
        changes:
          $ref: "#/components/schemas/StudentLedgerChanges"
    StudentArchiveInput:
      type: object
      properties:
        dryRun:
          $ref: "#/components/schemas/LedgerDryRun"
        ledgerVersion:
          $ref: "#/components/schemas/LedgerVersion"
    SyllabusTopicTitle:
      type: string
      minLength: 1
      maxLength: 200
      pattern: \S
    SyllabusTopicInput:
      type: object
      required:
        - title
      properties:
        title:
          $ref: "#/components/schemas/SyllabusTopicTitle"
    SyllabusTopicsInput:
      type: object
      required:
        - titles
      properties:
        titles:
          type: array
          minItems: 1
          maxItems: 500
          items:
            $ref: "#/components/schemas/SyllabusTopicTitle"
    SyllabusOrderInput:
      type: object
      required:
        - topicIds
      properties:
        topicIds:
          type: array
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items:
            $ref: "#/components/schemas/Uuid"
    SyllabusTopic:
      description: coveredOn is the date of the first done lesson that named the topic.
      type: object
      required:
        - id
        - title
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        title:
          type: string
        coveredOn:
          $ref: "#/components/schemas/LocalDate"
    Syllabus:
      type: object
      required:
        - group
        - topics
        - coveredCount
      properties:
        group:
          $ref: "#/components/schemas/NamedReference"
        topics:
          type: array
          items:
            $ref: "#/components/schemas/SyllabusTopic"
        coveredCount:
          type: integer
    TeacherEmail:
      type: string
      maxLength: 254
      pattern: ^[^@\s]+@[^@\s]+\.[^@\s]+$
      x-oapi-codegen-extra-tags:
        validate: email
    TeacherInput:
      type: object
      required:
        - displayName
        - email
        - role
      properties:
        displayName:
          $ref: "#/components/schemas/Name"
        email:
          $ref: "#/components/schemas/TeacherEmail"
        role:
          $ref: "#/components/schemas/Role"
        salaryTerms:
          $ref: "#/components/schemas/SalaryTerms"
    TeacherUpdate:
      type: object
      required:
        - displayName
        - email
        - role
        - version
      properties:
        displayName:
          $ref: "#/components/schemas/Name"
        email:
          $ref: "#/components/schemas/TeacherEmail"
        role:
          $ref: "#/components/schemas/Role"
        salaryChange:
          $ref: "#/components/schemas/TeacherSalaryChange"
        version:
          $ref: "#/components/schemas/Version"
    TeacherSalaryChange:
      description: Terms that replace those of fromMonth and of every later month.
      type: object
      required:
        - fromMonth
        - terms
      properties:
        fromMonth:
          $ref: "#/components/schemas/YearMonth"
        terms:
          $ref: "#/components/schemas/SalaryTerms"
    TeacherSalaryPeriod:
      description: fromMonth is absent for the terms given with the invitation, which also cover backdated
        payments and lessons. toMonth is absent for the last terms.
      type: object
      required:
        - terms
      properties:
        fromMonth:
          $ref: "#/components/schemas/YearMonth"
        toMonth:
          $ref: "#/components/schemas/YearMonth"
        terms:
          $ref: "#/components/schemas/SalaryTerms"
    TeacherGroup:
      type: object
      required:
        - id
        - name
        - shareBasisPoints
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        name:
          type: string
        shareBasisPoints:
          $ref: "#/components/schemas/BasisPoints"
    Teacher:
      description: A membership. Its id is the membershipId of other schemas.
      type: object
      required:
        - id
        - displayName
        - email
        - role
        - isActive
        - hasSignedIn
        - salaryTerms
        - groups
        - version
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        displayName:
          type: string
        email:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        isActive:
          type: boolean
        hasSignedIn:
          type: boolean
          description: False until the invitation is accepted.
        salaryTerms:
          $ref: "#/components/schemas/SalaryTerms"
        groups:
          description: The active groups that they teach.
          type: array
          items:
            $ref: "#/components/schemas/TeacherGroup"
        version:
          $ref: "#/components/schemas/Version"
    TeacherList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Teacher"
    TeacherDetail:
      type: object
      required:
        - teacher
        - salaryPeriods
      properties:
        teacher:
          $ref: "#/components/schemas/Teacher"
        salaryPeriods:
          description: Newest first.
          type: array
          items:
            $ref: "#/components/schemas/TeacherSalaryPeriod"
    TeacherMailStatus:
      type: string
      enum:
        - sent
        - failed
        - notConfigured
    TeacherInvitation:
      type: object
      required:
        - teacher
        - mailStatus
      properties:
        teacher:
          $ref: "#/components/schemas/Teacher"
        mailStatus:
          $ref: "#/components/schemas/TeacherMailStatus"
    SalaryMode:
      type: string
      enum:
        - percent
        - perLesson
    SalaryTerms:
      description: The rate of the other mode is 0. A member without a salary has the percent mode and a
        rate of 0.
      type: object
      required:
        - mode
        - rateBasisPoints
        - rateMinor
      properties:
        mode:
          $ref: "#/components/schemas/SalaryMode"
        rateBasisPoints:
          $ref: "#/components/schemas/BasisPoints"
        rateMinor:
          $ref: "#/components/schemas/AmountMinor"
    TeachingGroup:
      description: A group as its teachers see it, without fee or shares.
      type: object
      required:
        - id
        - name
        - subject
        - teacherNames
        - slots
        - studentCount
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        name:
          type: string
        subject:
          type: string
        teacherNames:
          type: array
          items:
            type: string
        slots:
          type: array
          items:
            $ref: "#/components/schemas/GroupSlot"
        studentCount:
          type: integer
    TeachingGroupList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TeachingGroup"
    TeachingGroupResults:
      description: Over the group's done lessons. A figure is absent while nothing is recorded.
      type: object
      properties:
        attendanceBasisPoints:
          $ref: "#/components/schemas/BasisPoints"
        gradeAverage:
          type: integer
          description: Rounded to a whole grade.
    TeachingGroupStudent:
      type: object
      required:
        - student
        - isFrozen
        - results
      properties:
        student:
          $ref: "#/components/schemas/NamedReference"
        isFrozen:
          type: boolean
        results:
          $ref: "#/components/schemas/TeachingGroupResults"
    TeachingGroupDetail:
      description: results covers the students of the roster.
      type: object
      required:
        - group
        - roster
        - results
        - syllabus
      properties:
        group:
          $ref: "#/components/schemas/TeachingGroup"
        roster:
          type: array
          items:
            $ref: "#/components/schemas/TeachingGroupStudent"
        results:
          $ref: "#/components/schemas/TeachingGroupResults"
        syllabus:
          $ref: "#/components/schemas/GroupSyllabusProgress"
  requestBodies:
    ImportUpload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required:
              - file
            properties:
              file:
                type: string
                format: binary
                description: XLSX or CSV, at most 5 MB.
              options:
                $ref: "#/components/schemas/ImportOptions"
          encoding:
            options:
              contentType: application/json
