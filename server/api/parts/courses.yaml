paths:
  /courses:
    get:
      operationId: listCourses
      summary: Lists the courses of a Google user, and accepts their new invitations.
      responses:
        '200':
          description: The user's active memberships.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/CourseMembership' } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createCourse
      summary: Creates a course with the caller as its admin.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CourseInput' }
      responses:
        '201':
          description: The caller's membership in the new course.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseMembership' }
        default: { $ref: '#/components/responses/Problem' }
  /course:
    get:
      operationId: getCourse
      summary: Returns the course named by X-Course-Id, with the caller's role in it.
      description: >-
        On this and every other course operation, a 404 `course_not_found` means that the caller
        is not, or no longer, an active member.
      responses:
        '200':
          description: The caller's membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseMembership' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateCourse
      summary: Changes the course's details. The currency is fixed once money is recorded.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/CourseInput'
                - type: object
                  required: [version]
                  properties:
                    version: { $ref: '#/components/schemas/Version' }
      responses:
        '200':
          description: The caller's membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseMembership' }
        default: { $ref: '#/components/responses/Problem' }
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
              required: [name]
              properties:
                name: { $ref: '#/components/schemas/Name' }
      responses:
        '204': { description: The course is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /currencies:
    get:
      operationId: listCurrencies
      summary: Lists the ISO 4217 currencies that a course may use.
      responses:
        '200':
          description: The currencies, by code.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Currency' } }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Currency:
      type: object
      required: [code, symbol, minorUnitDigits]
      properties:
        code: { type: string }
        symbol: { type: string }
        minorUnitDigits: { type: integer }
    CourseInput:
      type: object
      required: [name, currency, timeZone]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        currency:
          type: string
          pattern: '^[A-Z]{3}$'
          x-oapi-codegen-extra-tags: { validate: currency }
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: timezone }
    Course:
      type: object
      required: [id, name, currency, timeZone, utcOffsetMinutes, serverTime, version]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        currency: { $ref: '#/components/schemas/Currency' }
        timeZone: { type: string }
        utcOffsetMinutes: { type: integer, description: The time zone's offset at serverTime. }
        serverTime: { type: string, format: date-time }
        version: { $ref: '#/components/schemas/Version' }
    CourseMembership:
      type: object
      required: [course, membershipId, role, displayName, isCurrencyFixed]
      properties:
        course: { $ref: '#/components/schemas/Course' }
        membershipId: { $ref: '#/components/schemas/Uuid' }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string }
        isCurrencyFixed: { type: boolean, description: Always true for a teacher. }
