paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account, with a new company or with an invite code
      x-public: true
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignUpInput' } } }
      responses:
        '201':
          description: Signed in as the new member
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: signIn
      summary: Sign in with an e-mail address and a password
      x-public: true
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInInput' } } }
      responses:
        '200':
          description: Signed in
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshAuthSession
      summary: Exchange a refresh token for new tokens
      description: >-
        The request can be repeated until a token that it issued has been used. After that, the
        old token counts as stolen, and sending it ends the auth session.
      x-public: true
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RefreshTokenInput' } }
      responses:
        '200':
          description: The new tokens
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      summary: End the auth session of a refresh token
      x-public: true
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RefreshTokenInput' } }
      responses:
        '204': { description: 'The token is no longer valid, or never was' }
        default: { $ref: '#/components/responses/Error' }
  /auth/forgot-password:
    post:
      operationId: requestPasswordReset
      summary: E-mail a reset code
      description: The answer is the same whether or not the address has an account.
      x-public: true
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ForgotPasswordInput' } }
      responses:
        '202':
          description: Accepted
          content:
            application/json: { schema: { $ref: '#/components/schemas/ForgotPasswordResult' } }
        default: { $ref: '#/components/responses/Error' }
  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Set a new password with a reset code, and end every other auth session
      x-public: true
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ResetPasswordInput' } }
      responses:
        '200':
          description: Signed in
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    post:
      operationId: changePassword
      summary: Change the caller's password, and end their other auth sessions
      x-roles: [admin, manager, employee]
      x-module: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ChangePasswordInput' } }
      responses:
        '204': { description: Changed }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}/reset-codes:
    post:
      operationId: createResetCode
      summary: Issue a password reset code for the admin to pass on
      x-roles: [admin]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '201':
          description: The code, which cannot be read again
          content: { application/json: { schema: { $ref: '#/components/schemas/ResetCode' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AccountEmail: { type: string, minLength: 1, maxLength: 254, x-binding: address }
    NewPassword:
      type: string
      description: At most 72 bytes of UTF-8
      minLength: 8
      maxLength: 72
    AccessCode:
      type: string
      description: An invite or reset code. Letter case, spaces and hyphens are ignored
      minLength: 1
      maxLength: 40
    SignUpInput:
      type: object
      description: Needs exactly one of `companyName` and `inviteCode`
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/AccountEmail' }
        password: { $ref: '#/components/schemas/NewPassword' }
        name: { $ref: '#/components/schemas/Name' }
        companyName: { $ref: '#/components/schemas/Name' }
        inviteCode: { $ref: '#/components/schemas/AccessCode' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        currency: { $ref: '#/components/schemas/Currency' }
    SignInInput:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/AccountEmail' }
        password: { type: string, maxLength: 200 }
    RefreshTokenInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 200 }
    ForgotPasswordInput:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/AccountEmail' }
    ForgotPasswordResult:
      type: object
      required: [isEmailEnabled]
      properties:
        isEmailEnabled:
          type: boolean
          description: If false, nothing was sent, and an admin must issue the code
    ResetPasswordInput:
      type: object
      required: [email, code, newPassword]
      properties:
        email: { $ref: '#/components/schemas/AccountEmail' }
        code: { $ref: '#/components/schemas/AccessCode' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    ChangePasswordInput:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, maxLength: 200 }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    ResetCode:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string }
        expiresAt: { type: string, format: date-time }
    AuthSession:
      type: object
      required: [accessToken, refreshToken, member, company]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        member: { $ref: '#/components/schemas/Member' }
        company: { $ref: '#/components/schemas/Company' }
