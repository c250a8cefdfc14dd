paths:
  /teaching/groups:
    get:
      operationId: listTeachingGroups
      summary: Lists the active groups that the caller teaches, by name.
      responses:
        '200':
          description: The caller's groups.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeachingGroupList' }
        default: { $ref: '#/components/responses/Problem' }
  /teaching/groups/{id}:
    get:
      operationId: getTeachingGroup
      summary: Returns a group that the caller teaches, with its roster.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeachingGroupDetail' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    TeachingGroup:
      description: A group as its teachers see it, without fee or shares.
      type: object
      required: [id, name, subject, teacherNames, slots, studentCount]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        subject: { type: string }
        teacherNames: { type: array, items: { type: string } }
        slots: { type: array, items: { $ref: '#/components/schemas/GroupSlot' } }
        studentCount: { type: integer }
    TeachingGroupList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TeachingGroup' } }
    TeachingGroupResults:
      description: Over the group's done lessons. A figure is absent while nothing is recorded.
      type: object
      properties:
        attendanceBasisPoints: { $ref: '#/components/schemas/BasisPoints' }
        gradeAverage: { type: integer, description: Rounded to a whole grade. }
    TeachingGroupStudent:
      type: object
      required: [student, isFrozen, results]
      properties:
        student: { $ref: '#/components/schemas/NamedReference' }
        isFrozen: { type: boolean }
        results: { $ref: '#/components/schemas/TeachingGroupResults' }
    TeachingGroupDetail:
      description: results covers the students of the roster.
      type: object
      required: [group, roster, results, syllabus]
      properties:
        group: { $ref: '#/components/schemas/TeachingGroup' }
        roster: { type: array, items: { $ref: '#/components/schemas/TeachingGroupStudent' } }
        results: { $ref: '#/components/schemas/TeachingGroupResults' }
        syllabus: { $ref: '#/components/schemas/GroupSyllabusProgress' }
