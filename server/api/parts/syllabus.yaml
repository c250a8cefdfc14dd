paths:
  /groups/{id}/syllabus:
    get:
      operationId: getSyllabus
      summary: Returns a group's topics in order. For admins and the group's teachers.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The group's whole syllabus.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Syllabus' }
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/syllabus/topics:
    post:
      operationId: addSyllabusTopics
      summary: Appends topics to a group's syllabus, which holds up to 500.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyllabusTopicsInput' }
      responses:
        '200':
          description: The group's whole syllabus.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Syllabus' }
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/syllabus/order:
    put:
      operationId: reorderSyllabus
      summary: Puts a group's topics in the given order.
      description: A 409 `syllabus_changed` unless topicIds names exactly the current topics.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyllabusOrderInput' }
      responses:
        '200':
          description: The group's whole syllabus.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Syllabus' }
        default: { $ref: '#/components/responses/Problem' }
  /syllabus-topics/{id}:
    put:
      operationId: renameSyllabusTopic
      summary: Changes a topic's title.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyllabusTopicInput' }
      responses:
        '200':
          description: The group's whole syllabus.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Syllabus' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteSyllabusTopic
      summary: Deletes a topic. The lessons that covered it are left without a topic.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The group's whole syllabus.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Syllabus' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SyllabusTopicTitle: { type: string, minLength: 1, maxLength: 200, pattern: '\S' }
    SyllabusTopicInput:
      type: object
      required: [title]
      properties:
        title: { $ref: '#/components/schemas/SyllabusTopicTitle' }
    SyllabusTopicsInput:
      type: object
      required: [titles]
      properties:
        titles:
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/SyllabusTopicTitle' }
    SyllabusOrderInput:
      type: object
      required: [topicIds]
      properties:
        topicIds:
          type: array
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items: { $ref: '#/components/schemas/Uuid' }
    SyllabusTopic:
      description: coveredOn is the date of the first done lesson that named the topic.
      type: object
      required: [id, title]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { type: string }
        coveredOn: { $ref: '#/components/schemas/LocalDate' }
    Syllabus:
      type: object
      required: [group, topics, coveredCount]
      properties:
        group: { $ref: '#/components/schemas/NamedReference' }
        topics: { type: array, items: { $ref: '#/components/schemas/SyllabusTopic' } }
        coveredCount: { type: integer }
