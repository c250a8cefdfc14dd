paths:
  /groups/{id}/exams:
    get:
      operationId: listExams
      summary: Lists a group's exams, newest first. For admins and the group's teachers.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The group's exams.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExamList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createExam
      summary: Adds an exam to a group.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExamInput' }
      responses:
        '201':
          description: The exam.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExamDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /exams/{id}:
    get:
      operationId: getExam
      summary: Returns an exam with its roster, scores and distribution.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The exam.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExamDetail' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateExam
      summary: Changes an exam. A maximum below an existing score is refused.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExamUpdate' }
      responses:
        '200':
          description: The exam.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExamDetail' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteExam
      summary: Deletes an exam with its scores.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The exam is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /exams/{id}/scores:
    put:
      operationId: saveExamScores
      summary: Sets or clears the scores of the given students, and leaves the others as they are.
      description: A score above the maximum is refused, and then none is saved.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExamScoresInput' }
      responses:
        '200':
          description: The exam.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExamDetail' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ExamMaxScore: { type: integer, minimum: 1, maximum: 10000, description: In whole points. }
    ExamInput:
      type: object
      required: [title, date, maxScore]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        date: { $ref: '#/components/schemas/LocalDate' }
        maxScore: { $ref: '#/components/schemas/ExamMaxScore' }
    ExamUpdate:
      allOf:
        - $ref: '#/components/schemas/ExamInput'
        - type: object
          required: [version]
          properties:
            version: { $ref: '#/components/schemas/Version' }
    ExamScoreInput:
      type: object
      required: [studentId]
      properties:
        studentId: { $ref: '#/components/schemas/Uuid' }
        scoreHundredths:
          description: 34.5 points are 3450. Absent clears the score.
          type: integer
          minimum: 0
          maximum: 1000000
    ExamScoresInput:
      type: object
      required: [scores]
      properties:
        scores:
          type: array
          maxItems: 2000
          items: { $ref: '#/components/schemas/ExamScoreInput' }
    ExamAverage:
      description: The mean of the scores that exist, and its share of the maximum.
      type: object
      required: [scoreHundredths, basisPoints]
      properties:
        scoreHundredths: { type: integer }
        basisPoints: { $ref: '#/components/schemas/BasisPoints' }
    ExamSummary:
      description: average is absent until a score is entered.
      type: object
      required: [id, title, date, maxScore, scoredCount]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { type: string }
        date: { $ref: '#/components/schemas/LocalDate' }
        maxScore: { $ref: '#/components/schemas/ExamMaxScore' }
        scoredCount: { type: integer }
        average: { $ref: '#/components/schemas/ExamAverage' }
    ExamList:
      type: object
      required: [group, items]
      properties:
        group: { $ref: '#/components/schemas/NamedReference' }
        items: { type: array, items: { $ref: '#/components/schemas/ExamSummary' } }
    ExamRosterEntry:
      type: object
      required: [student]
      properties:
        student: { $ref: '#/components/schemas/NamedReference' }
        scoreHundredths: { type: integer }
    ExamBand:
      description: The scores from minPercent of the maximum to the next band's minPercent.
      type: object
      required: [minPercent, studentCount]
      properties:
        minPercent: { type: integer }
        studentCount: { type: integer }
    ExamStatistics:
      type: object
      required: [lowestHundredths, highestHundredths, distribution]
      properties:
        lowestHundredths: { type: integer }
        highestHundredths: { type: integer }
        distribution: { type: array, items: { $ref: '#/components/schemas/ExamBand' } }
    ExamDetail:
      description: statistics is absent until a score is entered.
      type: object
      required: [exam, group, version, roster]
      properties:
        exam: { $ref: '#/components/schemas/ExamSummary' }
        group: { $ref: '#/components/schemas/NamedReference' }
        version: { $ref: '#/components/schemas/Version' }
        statistics: { $ref: '#/components/schemas/ExamStatistics' }
        roster:
          description: >-
            By name: whoever is enrolled on the exam's date and not frozen in its month, and
            whoever has a score.
          type: array
          items: { $ref: '#/components/schemas/ExamRosterEntry' }
