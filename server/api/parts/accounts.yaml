paths:
  /auth/google:
    post:
      operationId: signInWithGoogle
      summary: Exchanges a Google ID token for a session, and accepts the account's invitations.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [idToken]
              properties:
                idToken: { type: string, minLength: 1, maxLength: 8000 }
      responses:
        '200': { $ref: '#/components/responses/NewSession' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/code:
    post:
      operationId: signInWithCode
      summary: Exchanges an access code for a session limited to its students.
      description: A wrong code is a 401 `code_invalid`. Too many are a 429 `code_locked`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code, deviceId]
              properties:
                code: { type: string, minLength: 1, maxLength: 40 }
                deviceId: { $ref: '#/components/schemas/ClientId' }
      responses:
        '200': { $ref: '#/components/responses/NewSession' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token and issues a new session token.
      description: >-
        Call it after a 401 `token_expired`. A 401 `session_expired` asks for a new sign-in, and a
        401 `session_ended` means that the session was revoked or signed out.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refreshToken]
              properties:
                refreshToken: { type: string, minLength: 1, maxLength: 200 }
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionTokens' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Ends the session and removes its device token.
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Problem' }
  /account:
    get:
      operationId: getAccount
      summary: Describes the caller.
      responses:
        '200':
          description: The caller.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAccount
      summary: Deletes a Google user's account. The records of their courses stay.
      description: A 409 `last_admin` names the courses to hand over or delete first.
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    NewSession:
      description: The new session.
      content:
        application/json:
          schema:
            type: object
            required: [tokens, account]
            properties:
              tokens: { $ref: '#/components/schemas/SessionTokens' }
              account: { $ref: '#/components/schemas/Account' }
  schemas:
    SessionTokens:
      type: object
      required: [sessionToken, refreshToken]
      properties:
        sessionToken: { type: string }
        refreshToken: { type: string }
    AccountKind: { type: string, enum: [user, student, parent] }
    Account:
      type: object
      required: [id, kind, name, students]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/AccountKind' }
        name: { type: string, description: "The user's name, or the names of a code's students." }
        email: { type: string, description: Set for a Google user. }
        course: { $ref: '#/components/schemas/Course' }
        students:
          description: The students linked to an access code; empty for a Google user.
          type: array
          items: { $ref: '#/components/schemas/NamedReference' }
