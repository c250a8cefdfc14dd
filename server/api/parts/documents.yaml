paths:
  /students/{id}/statement/export:
    post:
      operationId: exportStatement
      summary: Returns a student's statement as a file to hand to the family, so without staff notes.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentInput' }
      responses:
        '200': { $ref: '#/components/responses/DocumentFile' }
        default: { $ref: '#/components/responses/Problem' }
  /portal/students/{id}/statement/export:
    post:
      operationId: exportPortalStatement
      summary: Returns the statement of a student linked to the caller's access code, as a file.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentInput' }
      responses:
        '200': { $ref: '#/components/responses/DocumentFile' }
        default: { $ref: '#/components/responses/Problem' }
  /salaries/{id}/payslip:
    post:
      operationId: exportPayslip
      summary: Returns the month of the teacher with this membership id as a file.
      description: A teacher may export their own payslip only.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PayslipInput' }
      responses:
        '200': { $ref: '#/components/responses/DocumentFile' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    PayslipInput:
      allOf:
        - $ref: '#/components/schemas/DocumentInput'
        - type: object
          required: [month]
          properties:
            month: { $ref: '#/components/schemas/YearMonth' }
