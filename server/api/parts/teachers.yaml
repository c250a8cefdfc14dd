paths:
  /teachers:
    get:
      operationId: listTeachers
      summary: Lists every teacher and admin of the course, active ones first, by name.
      responses:
        '200':
          description: The course's staff.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeacherList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: inviteTeacher
      summary: Adds a teacher or admin by Google e-mail address, and mails the invitation.
      description: The membership is saved whether or not the mail is delivered.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeacherInput' }
      responses:
        '201':
          description: The new membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeacherInvitation' }
        default: { $ref: '#/components/responses/Problem' }
  /teachers/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTeacher
      summary: Returns a teacher with their salary terms.
      responses:
        '200':
          description: The teacher.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeacherDetail' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateTeacher
      summary: Changes a teacher's name, role or salary terms, or an invitation's address.
      description: Demoting the last active admin is a 409 `last_admin`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeacherUpdate' }
      responses:
        '200':
          description: The teacher.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeacherDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /teachers/{id}/invitation:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: resendTeacherInvitation
      summary: Mails the invitation again to a teacher who has not signed in.
      responses:
        '200':
          description: The outcome of the mail.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeacherInvitation' }
        default: { $ref: '#/components/responses/Problem' }
  /teachers/{id}/deactivate:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: deactivateTeacher
      summary: Ends a teacher's access.
      description: >-
        A 409 `teacher_has_groups` while they teach an active group, and a 409 `last_admin` for
        the last active admin.
      responses:
        '200':
          description: The teacher.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeacherDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /teachers/{id}/reactivate:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: reactivateTeacher
      summary: Restores a deactivated teacher's access.
      responses:
        '200':
          description: The teacher.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeacherDetail' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    TeacherEmail:
      type: string
      maxLength: 254
      pattern: '^[^@\s]+@[^@\s]+\.[^@\s]+$'
      x-oapi-codegen-extra-tags: { validate: email }
    TeacherInput:
      type: object
      required: [displayName, email, role]
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/TeacherEmail' }
        role: { $ref: '#/components/schemas/Role' }
        salaryTerms: { $ref: '#/components/schemas/SalaryTerms' }
    TeacherUpdate:
      type: object
      required: [displayName, email, role, version]
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/TeacherEmail' }
        role: { $ref: '#/components/schemas/Role' }
        salaryChange: { $ref: '#/components/schemas/TeacherSalaryChange' }
        version: { $ref: '#/components/schemas/Version' }
    TeacherSalaryChange:
      description: Terms that replace those of fromMonth and of every later month.
      type: object
      required: [fromMonth, terms]
      properties:
        fromMonth: { $ref: '#/components/schemas/YearMonth' }
        terms: { $ref: '#/components/schemas/SalaryTerms' }
    TeacherSalaryPeriod:
      description: >-
        fromMonth is absent for the terms given with the invitation, which also cover backdated
        payments and lessons. toMonth is absent for the last terms.
      type: object
      required: [terms]
      properties:
        fromMonth: { $ref: '#/components/schemas/YearMonth' }
        toMonth: { $ref: '#/components/schemas/YearMonth' }
        terms: { $ref: '#/components/schemas/SalaryTerms' }
    TeacherGroup:
      type: object
      required: [id, name, shareBasisPoints]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        shareBasisPoints: { $ref: '#/components/schemas/BasisPoints' }
    Teacher:
      description: A membership. Its id is the membershipId of other schemas.
      type: object
      required: [id, displayName, email, role, isActive, hasSignedIn, salaryTerms, groups, version]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        isActive: { type: boolean }
        hasSignedIn: { type: boolean, description: False until the invitation is accepted. }
        salaryTerms: { $ref: '#/components/schemas/SalaryTerms' }
        groups:
          description: The active groups that they teach.
          type: array
          items: { $ref: '#/components/schemas/TeacherGroup' }
        version: { $ref: '#/components/schemas/Version' }
    TeacherList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Teacher' } }
    TeacherDetail:
      type: object
      required: [teacher, salaryPeriods]
      properties:
        teacher: { $ref: '#/components/schemas/Teacher' }
        salaryPeriods:
          description: Newest first.
          type: array
          items: { $ref: '#/components/schemas/TeacherSalaryPeriod' }
    TeacherMailStatus: { type: string, enum: [sent, failed, notConfigured] }
    TeacherInvitation:
      type: object
      required: [teacher, mailStatus]
      properties:
        teacher: { $ref: '#/components/schemas/Teacher' }
        mailStatus: { $ref: '#/components/schemas/TeacherMailStatus' }
    SalaryMode: { type: string, enum: [percent, perLesson] }
    SalaryTerms:
      description: >-
        The rate of the other mode is 0. A member without a salary has the percent mode and a
        rate of 0.
      type: object
      required: [mode, rateBasisPoints, rateMinor]
      properties:
        mode: { $ref: '#/components/schemas/SalaryMode' }
        rateBasisPoints: { $ref: '#/components/schemas/BasisPoints' }
        rateMinor: { $ref: '#/components/schemas/AmountMinor' }
