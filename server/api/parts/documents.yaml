paths:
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
