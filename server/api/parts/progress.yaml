paths:
  /students/{id}/progress:
    get:
      operationId: getStudentProgress
      summary: Returns a student's attendance, grades, exam results and syllabus progress.
      description: For a teacher it covers their own groups only.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ProgressGroupId'
        - $ref: '#/components/parameters/ProgressMonth'
      responses:
        '200':
          description: The student's progress.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudentProgress' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    ProgressGroupId:
      name: groupId
      in: query
      description: Limits the figures to one of the student's groups.
      schema: { $ref: '#/components/schemas/Uuid' }
    ProgressMonth:
      name: month
      in: query
      description: The month of `marks`. The current month when absent.
      schema: { $ref: '#/components/schemas/YearMonth' }
  schemas:
    ProgressAttendance:
      description: >-
        The marks of every done lesson. rateBasisPoints is attendedCount over markedCount, and is
        absent without marks.
      type: object
      required: [presentCount, lateCount, absentCount, attendedCount, markedCount]
      properties:
        presentCount: { type: integer }
        lateCount: { type: integer }
        absentCount: { type: integer }
        attendedCount: { type: integer }
        markedCount: { type: integer }
        rateBasisPoints: { $ref: '#/components/schemas/BasisPoints' }
    ProgressMark:
      type: object
      required: [date, groupName, status]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        groupName: { type: string }
        status: { $ref: '#/components/schemas/AttendanceStatus' }
    ProgressGrade:
      type: object
      required: [lessonId, date, groupName, score]
      properties:
        lessonId: { $ref: '#/components/schemas/Uuid' }
        date: { $ref: '#/components/schemas/LocalDate' }
        groupName: { type: string }
        score: { type: integer }
    ProgressGradeTrend:
      type: object
      required: [items]
      properties:
        items:
          description: The latest grades, oldest first.
          type: array
          items: { $ref: '#/components/schemas/ProgressGrade' }
        average: { type: integer, description: The rounded mean of items. Absent without any. }
    ProgressExamResult:
      type: object
      required: [examId, title, date, groupName, scoreHundredths, maxScore]
      properties:
        examId: { $ref: '#/components/schemas/Uuid' }
        title: { type: string }
        date: { $ref: '#/components/schemas/LocalDate' }
        groupName: { type: string }
        scoreHundredths: { type: integer }
        maxScore: { type: integer }
    ProgressSyllabus:
      type: object
      required: [group, coveredCount, topicCount]
      properties:
        group: { $ref: '#/components/schemas/NamedReference' }
        coveredCount: { type: integer }
        topicCount: { type: integer }
        nextTopicTitle: { type: string, description: The first topic that is not covered. }
    StudentProgress:
      description: It holds no amount, note or other student, so staff and access codes share it.
      type: object
      required: [student, groups, attendance, month, marks, grades, examResults, syllabuses]
      properties:
        student: { $ref: '#/components/schemas/NamedReference' }
        groups:
          description: The student's past and present groups that the caller may see.
          type: array
          items: { $ref: '#/components/schemas/NamedReference' }
        attendance: { $ref: '#/components/schemas/ProgressAttendance' }
        month: { $ref: '#/components/schemas/YearMonth' }
        marks: { type: array, items: { $ref: '#/components/schemas/ProgressMark' } }
        grades: { $ref: '#/components/schemas/ProgressGradeTrend' }
        examResults:
          description: Newest first.
          type: array
          items: { $ref: '#/components/schemas/ProgressExamResult' }
        syllabuses:
          description: Those of the student's current groups that have topics.
          type: array
          items: { $ref: '#/components/schemas/ProgressSyllabus' }
