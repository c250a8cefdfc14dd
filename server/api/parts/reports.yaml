paths:
  /reports/{type}:
    post:
      operationId: exportReport
      summary: Returns a report as a PDF or an Excel workbook, with every row.
      description: >-
        A teacher may export attendance and grades, which then cover their own groups. A report
        past the row limit of its format is a 422 `report_too_large`.
      parameters:
        - $ref: '#/components/parameters/ReportTypePath'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportExportInput' }
      responses:
        '200': { $ref: '#/components/responses/DocumentFile' }
        default: { $ref: '#/components/responses/Problem' }
  /reports/{type}/preview:
    get:
      operationId: previewReport
      summary: Returns a report's figures, chart and first rows. The filters are those of exportReport.
      parameters:
        - $ref: '#/components/parameters/ReportTypePath'
        - { name: from, in: query, schema: { $ref: '#/components/schemas/LocalDate' } }
        - { name: to, in: query, schema: { $ref: '#/components/schemas/LocalDate' } }
        - { name: groupId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportPreview' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    ReportTypePath:
      { name: type, in: path, required: true, schema: { $ref: '#/components/schemas/ReportType' } }
  responses:
    DocumentFile:
      description: >-
        The file. A PDF that would hold a script that its font lacks is a 422
        `pdf_unsupported_script` instead.
      headers:
        Content-Disposition:
          description: Names the file with the `filename*` parameter of RFC 8187.
          required: true
          schema: { type: string }
      content:
        application/*:
          schema: { type: string, format: binary }
  schemas:
    ReportType: { type: string, enum: [attendance, payments, debts, salaries, grades] }
    DocumentFormat: { type: string, enum: [pdf, xlsx] }
    DocumentInput:
      type: object
      required: [format]
      properties:
        format: { $ref: '#/components/schemas/DocumentFormat' }
        locale:
          description: The BCP 47 tag by which a PDF formats amounts. English when absent or unknown.
          type: string
          maxLength: 100
    ReportExportInput:
      description: >-
        from and to are both included. Debts and salaries cover every month that the period
        touches. Only the debts report may omit both, and then covers all months.
      allOf:
        - $ref: '#/components/schemas/DocumentInput'
        - type: object
          properties:
            from: { $ref: '#/components/schemas/LocalDate' }
            to: { $ref: '#/components/schemas/LocalDate' }
            groupId: { $ref: '#/components/schemas/Uuid' }
    ReportValueKind:
      description: An amount is in minor units, a percent in basis points and a score in hundredths.
      type: string
      enum: [empty, count, amount, percent, score]
    ReportTone: { type: string, enum: [neutral, success, warning, danger] }
    ReportValue:
      type: object
      required: [kind, number, tone]
      properties:
        kind: { $ref: '#/components/schemas/ReportValueKind' }
        number: { type: integer, format: int64 }
        tone: { $ref: '#/components/schemas/ReportTone' }
    ReportFigure:
      type: object
      required: [label, value]
      properties:
        label: { type: string }
        value: { $ref: '#/components/schemas/ReportValue' }
    ReportChart:
      type: object
      required: [title, isRanking, bars]
      properties:
        title: { type: string }
        isRanking:
          { type: boolean, description: 'The bars are names, largest first, and not dates.' }
        bars: { type: array, items: { $ref: '#/components/schemas/ReportFigure' } }
    ReportPreviewRow:
      type: object
      required: [title, details, result, isVoided]
      properties:
        title: { type: string }
        details: { type: array, items: { type: string } }
        result: { $ref: '#/components/schemas/ReportValue' }
        isVoided: { type: boolean }
    ReportPreviewSection:
      description: rows are the first of rowCount rows. total covers all of them.
      type: object
      required: [title, rowCount, rows, total]
      properties:
        title: { type: string }
        rowCount: { type: integer }
        rows: { type: array, items: { $ref: '#/components/schemas/ReportPreviewRow' } }
        total: { $ref: '#/components/schemas/ReportValue' }
    ReportPreview:
      type: object
      required: [scope, figures, chart, sections]
      properties:
        scope:
          description: The period and the group, as the files name them.
          type: array
          items: { type: string }
        figures:
          description: The first is the report's main result.
          type: array
          items: { $ref: '#/components/schemas/ReportFigure' }
        chart: { $ref: '#/components/schemas/ReportChart' }
        sections:
          description: The tables that have rows. None means that the period is empty.
          type: array
          items: { $ref: '#/components/schemas/ReportPreviewSection' }
