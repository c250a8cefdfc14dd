paths:
  /codes:
    get:
      operationId: listAccessCodes
      summary: Lists access codes, newest first.
      parameters:
        - { name: studentId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - name: query
          in: query
          description: Part of a linked student's name.
          schema: { type: string, maxLength: 120 }
        - name: isRevoked
          in: query
          description: Lists the revoked codes instead of the active ones.
          schema: { type: boolean }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of codes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccessCodePage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createAccessCode
      summary: Generates a code for one student, or a parent code for one or more.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccessCodeInput' }
      responses:
        '201':
          description: The new code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IssuedAccessCode' }
        default: { $ref: '#/components/responses/Problem' }
  /codes/{id}/revoke:
    post:
      operationId: revokeAccessCode
      summary: Revokes a code and ends its sessions. Repeating it changes nothing.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The code is revoked. }
        default: { $ref: '#/components/responses/Problem' }
  /codes/{id}/replace:
    post:
      operationId: replaceAccessCode
      summary: Revokes a code and generates another for the same students.
      description: A code that is already revoked is a 409 `code_revoked`.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '201':
          description: The new code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IssuedAccessCode' }
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/codes:
    get:
      operationId: getGroupAccessCodes
      summary: Lists the group's current students, and which kinds of code each has.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The students, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupAccessCodes' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createGroupAccessCodes
      summary: Generates a code for each of the group's current students who has none of that kind.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupAccessCodesInput' }
      responses:
        '201':
          description: The new codes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IssuedAccessCodeList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    AccessCodeKind: { type: string, enum: [student, parent] }
    AccessCodeInput:
      type: object
      required: [kind, studentIds]
      properties:
        kind: { $ref: '#/components/schemas/AccessCodeKind' }
        studentIds:
          type: array
          minItems: 1
          maxItems: 10
          uniqueItems: true
          items: { $ref: '#/components/schemas/Uuid' }
    IssuedAccessCode:
      description: The only response that holds a code's text. The server keeps just its hash.
      type: object
      required: [id, kind, code, students]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/AccessCodeKind' }
        code: { type: string }
        students: { type: array, items: { $ref: '#/components/schemas/NamedReference' } }
    IssuedAccessCodeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/IssuedAccessCode' } }
    AccessCodeSummary:
      type: object
      required: [id, kind, suffix, students, createdOn]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/AccessCodeKind' }
        suffix: { type: string, description: The code's last two characters. }
        students: { type: array, items: { $ref: '#/components/schemas/NamedReference' } }
        createdOn: { $ref: '#/components/schemas/LocalDate' }
        lastUsedOn: { $ref: '#/components/schemas/LocalDate' }
        revokedOn: { $ref: '#/components/schemas/LocalDate' }
    AccessCodePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AccessCodeSummary' } }
        nextCursor: { type: string }
    GroupAccessCodesInput:
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/AccessCodeKind' }
        replacesExisting:
          type: boolean
          description: Also replaces the students' active codes of that kind.
    GroupAccessCodeStudent:
      type: object
      required: [id, name, hasStudentCode, hasParentCode]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        hasStudentCode: { type: boolean }
        hasParentCode: { type: boolean }
    GroupAccessCodes:
      type: object
      required: [group, students]
      properties:
        group: { $ref: '#/components/schemas/NamedReference' }
        students: { type: array, items: { $ref: '#/components/schemas/GroupAccessCodeStudent' } }
