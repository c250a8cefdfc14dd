paths:
  /imports/preview:
    post:
      operationId: previewImport
      summary: Reads a file of students and returns what importing it would do. Nothing is stored.
      description: A file that cannot be read, or is past a limit, is a 4xx whose title says what to do.
      requestBody: { $ref: '#/components/requestBodies/ImportUpload' }
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /imports:
    post:
      operationId: importStudents
      summary: Adds the file's new students in one transaction. Repeating it adds nothing.
      requestBody: { $ref: '#/components/requestBodies/ImportUpload' }
      responses:
        '200':
          description: What was added.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportTotals' }
        default: { $ref: '#/components/responses/Problem' }
  /imports/template:
    get:
      operationId: getImportTemplate
      summary: Returns a workbook with the columns of an import and the course's groups.
      responses:
        '200':
          description: The workbook.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  requestBodies:
    ImportUpload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file: { type: string, format: binary, description: 'XLSX or CSV, at most 5 MB.' }
              options: { $ref: '#/components/schemas/ImportOptions' }
          encoding:
            options: { contentType: application/json }
  schemas:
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
      required: [name]
      properties:
        name: { type: string, maxLength: 1000 }
        groupId: { $ref: '#/components/schemas/Uuid' }
    ImportOptions:
      description: The admin's decisions. The sheet, header row and fields are guessed when absent.
      type: object
      properties:
        sheetName: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true }
        headerRowNumber:
          {
            type: integer,
            minimum: 0,
            maximum: 1048576,
            description: 0 for a file without a header.,
          }
        fields:
          x-go-type-skip-optional-pointer: true
          description: The field of each column, from the first.
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/ImportField' }
        isDebtNegative:
          x-go-type-skip-optional-pointer: true
          type: boolean
          description: The file writes debts with a minus sign.
        groupChoices:
          x-go-type-skip-optional-pointer: true
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/ImportGroupChoice' }
        distinctRowNumbers:
          x-go-type-skip-optional-pointer: true
          description: The likely duplicates that are other people.
          type: array
          maxItems: 10000
          items: { type: integer, minimum: 1, maximum: 10000000 }
        balanceIncludesCurrentMonth:
          type: boolean
          description: >-
            When true, billing starts next month. Importing requires it once a new student has a
            group.
        skipInvalidRows:
          x-go-type-skip-optional-pointer: true
          type: boolean
          description: Without it, a file with a row in error is a 422 `import_has_errors`.
    ImportColumn:
      type: object
      required: [header, samples, field]
      properties:
        header: { type: string }
        samples: { type: array, items: { type: string } }
        field: { $ref: '#/components/schemas/ImportField' }
    ImportHeadRow:
      type: object
      required: [rowNumber, text]
      properties:
        rowNumber: { type: integer }
        text: { type: string }
    ImportGroupMatch:
      description: A resolved name without groups is one that the admin left out.
      type: object
      required: [name, rowCount, groups, isResolved]
      properties:
        name: { type: string }
        rowCount: { type: integer }
        groups: { type: array, items: { $ref: '#/components/schemas/NamedReference' } }
        isResolved: { type: boolean }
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
        rowNumbers: { type: array, items: { type: integer } }
        fullName: { type: string }
        phone: { type: string }
        parentPhone: { type: string }
        groupNames: { type: array, items: { type: string } }
        discountBasisPoints: { $ref: '#/components/schemas/BasisPoints' }
        openingBalanceMinor: { $ref: '#/components/schemas/TotalMinor' }
    ImportDuplicate:
      description: >-
        Unless isDistinct, the row is merged with an earlier row when isInFile, and is otherwise
        left out.
      type: object
      required: [rowNumber, fullName, reason, isInFile, isDistinct]
      properties:
        rowNumber: { type: integer }
        fullName: { type: string }
        reason: { type: string }
        isInFile: { type: boolean }
        isDistinct: { type: boolean }
    ImportInvalidRow:
      type: object
      required: [rowNumber, fullName, messages]
      properties:
        rowNumber: { type: integer }
        fullName: { type: string }
        messages: { type: array, items: { type: string } }
    ImportSkippedRow:
      type: object
      required: [rowNumber, text, reason]
      properties:
        rowNumber: { type: integer }
        text: { type: string }
        reason: { type: string }
    ImportTotals:
      description: >-
        The new students. The opening totals add up their net balances, and monthlyFeesMinor is
        what their groups charge them for a month.
      type: object
      required:
        [studentCount, enrollmentCount, openingDebtMinor, openingCreditMinor, monthlyFeesMinor]
      properties:
        studentCount: { type: integer }
        enrollmentCount: { type: integer }
        openingDebtMinor: { $ref: '#/components/schemas/TotalMinor' }
        openingCreditMinor: { $ref: '#/components/schemas/TotalMinor' }
        monthlyFeesMinor: { $ref: '#/components/schemas/TotalMinor' }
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
        sheetNames: { type: array, items: { type: string } }
        sheetName: { type: string }
        headRows:
          description: The first rows, any of which may be chosen as the header.
          type: array
          items: { $ref: '#/components/schemas/ImportHeadRow' }
        headerRowNumber: { type: integer }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        hasNameColumn: { type: boolean }
        groupMatches: { type: array, items: { $ref: '#/components/schemas/ImportGroupMatch' } }
        students: { type: array, items: { $ref: '#/components/schemas/ImportStudent' } }
        duplicates: { type: array, items: { $ref: '#/components/schemas/ImportDuplicate' } }
        invalidRows: { type: array, items: { $ref: '#/components/schemas/ImportInvalidRow' } }
        skippedRows: { type: array, items: { $ref: '#/components/schemas/ImportSkippedRow' } }
        totals: { $ref: '#/components/schemas/ImportTotals' }
