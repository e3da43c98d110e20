# Generated from contract/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Shiftyard API
  version: 0.1.0
  description: >-
    Every operation has either `x-public: true`, or `x-roles` (who may call it) and `x-module` (the modules of which at least one must be on; empty for an operation that is always there).
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Liveness, and the server's clock
      x-public: true
      security: []
      responses:
        '200':
          description: The process is running
          content: {application/json: {schema: {$ref: '#/components/schemas/Health'}}}
  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness; needs PostgreSQL, but not Redis
      x-public: true
      security: []
      responses:
        '200':
          description: PostgreSQL answers
          content: {application/json: {schema: {$ref: '#/components/schemas/Health'}}}
        default: {$ref: '#/components/responses/Error'}
  /ws:
    get:
      operationId: openWebSocket
      summary: Live updates
      description: >-
        The client's first message is `{accessToken}`. The server then sends `{type: "ready"}`, `{type: "changed", entities}` and `{type: "push", title, body}`, and closes the connection with code 4401 when the token is refused or expires.
      x-public: true
      security: []
      responses:
        '101': {description: Switched to WebSocket}
  /assets:
    get:
      operationId: listAssets
      summary: Vehicles and equipment, by name
      x-roles: [admin, manager, employee]
      x-module: [assets]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Search'
        - {name: status, in: query, schema: {$ref: '#/components/schemas/AssetStatus'}}
      responses:
        '200':
          description: A page of assets
          content: {application/json: {schema: {$ref: '#/components/schemas/AssetList'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createAsset
      summary: Add an asset
      x-roles: [admin, manager]
      x-module: [assets]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/AssetCreate'}}}
      responses:
        '201':
          description: The asset
          content: {application/json: {schema: {$ref: '#/components/schemas/Asset'}}}
        default: {$ref: '#/components/responses/Error'}
  /assets/{id}:
    get:
      operationId: getAsset
      summary: One asset
      x-roles: [admin, manager, employee]
      x-module: [assets]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The asset
          content: {application/json: {schema: {$ref: '#/components/schemas/Asset'}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateAsset
      summary: Edit an asset, or record a service with `lastServicedOn` and the next `serviceDue`
      x-roles: [admin, manager]
      x-module: [assets]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/AssetUpdate'}}}
      responses:
        '200':
          description: The asset
          content: {application/json: {schema: {$ref: '#/components/schemas/Asset'}}}
        default: {$ref: '#/components/responses/Error'}
  /asset-bookings:
    get:
      operationId: listNextAssetBookings
      summary: The current or next booking of each asset that has one within 7 days
      x-roles: [admin, manager, employee]
      x-module: [assets]
      responses:
        '200':
          description: One item for each booked asset; none while `resources` is off
          content:
            application/json: {schema: {$ref: '#/components/schemas/NextAssetBookingList'}}
        default: {$ref: '#/components/responses/Error'}
  /attendance/scan:
    post:
      operationId: recordScan
      summary: Clock in or out with a site's code
      description: >-
        Refusals are 422 `invalid_qr_payload`, 422 `expired` and 409 `scan_too_old`.
      x-roles: [admin, manager, employee]
      x-module: [attendance]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ScanCreate'}}}
      responses:
        '200':
          description: The event that the scan yielded or repeated
          content: {application/json: {schema: {$ref: '#/components/schemas/ScanResult'}}}
        default: {$ref: '#/components/responses/Error'}
  /attendance/events:
    get:
      operationId: listAttendanceEvents
      summary: One member's clock-ins and clock-outs, oldest first
      description: Events are derived, so a client reloads a range and does not ask for changes.
      x-roles: [admin, manager, employee]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/TimesheetMemberID'
        - {name: from, in: query, schema: {$ref: '#/components/schemas/Date'}}
        - {name: to, in: query, schema: {$ref: '#/components/schemas/Date'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of events
          content:
            application/json: {schema: {$ref: '#/components/schemas/AttendanceEventList'}}
        default: {$ref: '#/components/responses/Error'}
  /attendance/timesheet:
    get:
      operationId: getTimesheet
      summary: One member's hours, work sessions and scans, for at most 62 days
      x-roles: [admin, manager, employee]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/TimesheetMemberID'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The timesheet
          content: {application/json: {schema: {$ref: '#/components/schemas/Timesheet'}}}
        default: {$ref: '#/components/responses/Error'}
  /attendance/work-sessions/{id}:
    get:
      operationId: getWorkSession
      summary: One work session; an employee reads only their own
      x-roles: [admin, manager, employee]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The work session
          content: {application/json: {schema: {$ref: '#/components/schemas/WorkSession'}}}
        default: {$ref: '#/components/responses/Error'}
  /attendance/on-site:
    get:
      operationId: getOnSite
      summary: Who is clocked in, and who is scheduled and is not
      x-roles: [admin, manager]
      x-module: [attendance]
      responses:
        '200':
          description: The people, by project or site
          content: {application/json: {schema: {$ref: '#/components/schemas/OnSite'}}}
        default: {$ref: '#/components/responses/Error'}
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account, with a new company or with an invite code
      x-public: true
      security: []
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SignUpInput'}}}
      responses:
        '201':
          description: Signed in as the new member
          content: {application/json: {schema: {$ref: '#/components/schemas/AuthSession'}}}
        default: {$ref: '#/components/responses/Error'}
  /auth/login:
    post:
      operationId: signIn
      summary: Sign in with an e-mail address and a password
      x-public: true
      security: []
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SignInInput'}}}
      responses:
        '200':
          description: Signed in
          content: {application/json: {schema: {$ref: '#/components/schemas/AuthSession'}}}
        default: {$ref: '#/components/responses/Error'}
  /auth/refresh:
    post:
      operationId: refreshAuthSession
      summary: Exchange a refresh token for new tokens
      description: >-
        The request can be repeated until a token that it issued has been used. After that, the old token counts as stolen, and sending it ends the auth session.
      x-public: true
      security: []
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/RefreshTokenInput'}}
      responses:
        '200':
          description: The new tokens
          content: {application/json: {schema: {$ref: '#/components/schemas/AuthSession'}}}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: signOut
      summary: End the auth session of a refresh token
      x-public: true
      security: []
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/RefreshTokenInput'}}
      responses:
        '204': {description: 'The token is no longer valid, or never was'}
        default: {$ref: '#/components/responses/Error'}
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
          application/json: {schema: {$ref: '#/components/schemas/ForgotPasswordInput'}}
      responses:
        '202':
          description: Accepted
          content:
            application/json: {schema: {$ref: '#/components/schemas/ForgotPasswordResult'}}
        default: {$ref: '#/components/responses/Error'}
  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Set a new password with a reset code, and end every other auth session
      x-public: true
      security: []
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/ResetPasswordInput'}}
      responses:
        '200':
          description: Signed in
          content: {application/json: {schema: {$ref: '#/components/schemas/AuthSession'}}}
        default: {$ref: '#/components/responses/Error'}
  /me/password:
    post:
      operationId: changePassword
      summary: Change the caller's password, and end their other auth sessions
      x-roles: [admin, manager, employee]
      x-module: []
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/ChangePasswordInput'}}
      responses:
        '204': {description: Changed}
        default: {$ref: '#/components/responses/Error'}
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
          content: {application/json: {schema: {$ref: '#/components/schemas/ResetCode'}}}
        default: {$ref: '#/components/responses/Error'}
  /me:
    get:
      operationId: getMe
      summary: The signed-in member and their company
      x-roles: [admin, manager, employee]
      x-module: []
      responses:
        '200':
          description: The member and the company
          content: {application/json: {schema: {$ref: '#/components/schemas/Me'}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateMe
      summary: Change the caller's name
      x-roles: [admin, manager, employee]
      x-module: []
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ProfileUpdate'}}}
      responses:
        '200':
          description: The member
          content: {application/json: {schema: {$ref: '#/components/schemas/Member'}}}
        default: {$ref: '#/components/responses/Error'}
  /company:
    patch:
      operationId: updateCompany
      summary: Change the company's settings or module switches
      x-roles: [admin]
      x-module: []
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/CompanyUpdate'}}}
      responses:
        '200':
          description: The company
          content: {application/json: {schema: {$ref: '#/components/schemas/Company'}}}
        default: {$ref: '#/components/responses/Error'}
  /attendance/corrections:
    get:
      operationId: getCorrectionHistory
      summary: The corrections and correction requests of one member's timesheet
      x-roles: [admin, manager, employee]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/TimesheetMemberID'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: Both lists, oldest first
          content:
            application/json: {schema: {$ref: '#/components/schemas/CorrectionHistory'}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createCorrection
      summary: Confirm or repair a timesheet; only an admin may do so for their own
      x-roles: [admin, manager]
      x-module: [attendance]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/CorrectionCreate'}}}
      responses:
        '201':
          description: The correction
          content: {application/json: {schema: {$ref: '#/components/schemas/Correction'}}}
        default: {$ref: '#/components/responses/Error'}
  /attendance/correction-requests:
    post:
      operationId: createCorrectionRequest
      summary: Ask the managers to repair a day of one's own timesheet
      x-roles: [admin, manager, employee]
      x-module: [attendance]
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/CorrectionRequestCreate'}}
      responses:
        '201':
          description: The request
          content:
            application/json: {schema: {$ref: '#/components/schemas/CorrectionRequest'}}
        default: {$ref: '#/components/responses/Error'}
  /attendance/correction-requests/{id}/close:
    post:
      operationId: closeCorrectionRequest
      summary: Mark a request as resolved, or decline it with a reply
      x-roles: [admin, manager]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/CorrectionRequestClose'}}
      responses:
        '200':
          description: The request
          content:
            application/json: {schema: {$ref: '#/components/schemas/CorrectionRequest'}}
        default: {$ref: '#/components/responses/Error'}
  /attendance/review:
    get:
      operationId: getTimesheetReview
      summary: The oldest 200 unconfirmed work sessions and open requests that the caller can decide
      x-roles: [admin, manager]
      x-module: [attendance]
      responses:
        '200':
          description: Both lists, oldest first
          content: {application/json: {schema: {$ref: '#/components/schemas/TimesheetReview'}}}
        default: {$ref: '#/components/responses/Error'}
  /customers:
    get:
      operationId: listCustomers
      summary: Customers, by name. Search covers name, phone and e-mail
      x-roles: [admin, manager, employee]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Search'
        - {name: stage, in: query, schema: {$ref: '#/components/schemas/CustomerStage'}}
      responses:
        '200':
          description: A page of customers
          content: {application/json: {schema: {$ref: '#/components/schemas/CustomerList'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createCustomer
      summary: Add a customer
      x-roles: [admin, manager]
      x-module: [crm]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/CustomerCreate'}}}
      responses:
        '201':
          description: The customer
          content: {application/json: {schema: {$ref: '#/components/schemas/Customer'}}}
        default: {$ref: '#/components/responses/Error'}
  /customers/{id}:
    get:
      operationId: getCustomer
      summary: One customer
      x-roles: [admin, manager, employee]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The customer
          content: {application/json: {schema: {$ref: '#/components/schemas/Customer'}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateCustomer
      summary: Edit a customer, or set its deal stage
      x-roles: [admin, manager]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/CustomerUpdate'}}}
      responses:
        '200':
          description: The customer
          content: {application/json: {schema: {$ref: '#/components/schemas/Customer'}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteCustomer
      summary: Delete a customer without projects, with its contacts and interactions
      x-roles: [admin, manager]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Error'}
  /customer-counts:
    get:
      operationId: countCustomers
      summary: The number of customers in each stage
      x-roles: [admin, manager, employee]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The counts
          content: {application/json: {schema: {$ref: '#/components/schemas/CustomerCounts'}}}
        default: {$ref: '#/components/responses/Error'}
  /contacts:
    get:
      operationId: listContacts
      summary: The contact persons of a customer, by name
      x-roles: [admin, manager, employee]
      x-module: [crm]
      parameters:
        - {name: customerId, in: query, required: true, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of contacts
          content: {application/json: {schema: {$ref: '#/components/schemas/ContactList'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createContact
      summary: Add a contact person
      x-roles: [admin, manager]
      x-module: [crm]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ContactCreate'}}}
      responses:
        '201':
          description: The contact
          content: {application/json: {schema: {$ref: '#/components/schemas/Contact'}}}
        default: {$ref: '#/components/responses/Error'}
  /contacts/{id}:
    patch:
      operationId: updateContact
      summary: Edit a contact person
      x-roles: [admin, manager]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ContactUpdate'}}}
      responses:
        '200':
          description: The contact
          content: {application/json: {schema: {$ref: '#/components/schemas/Contact'}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteContact
      summary: Delete a contact person
      x-roles: [admin, manager]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Error'}
  /interactions:
    get:
      operationId: listInteractions
      summary: The notes, calls and meetings of a customer, latest first
      x-roles: [admin, manager, employee]
      x-module: [crm]
      parameters:
        - {name: customerId, in: query, required: true, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of interactions
          content: {application/json: {schema: {$ref: '#/components/schemas/InteractionList'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createInteraction
      summary: Add a note, call or meeting
      x-roles: [admin, manager, employee]
      x-module: [crm]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/InteractionCreate'}}}
      responses:
        '201':
          description: The interaction
          content: {application/json: {schema: {$ref: '#/components/schemas/Interaction'}}}
        default: {$ref: '#/components/responses/Error'}
  /interactions/{id}:
    patch:
      operationId: updateInteraction
      summary: Edit a note, call or meeting
      x-roles: [admin, manager]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/InteractionUpdate'}}}
      responses:
        '200':
          description: The interaction
          content: {application/json: {schema: {$ref: '#/components/schemas/Interaction'}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteInteraction
      summary: Delete a note, call or meeting
      x-roles: [admin, manager]
      x-module: [crm]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Error'}
  /point-events:
    get:
      operationId: listPointEvents
      summary: One member's awards, newest first
      x-roles: [admin, manager, employee]
      x-module: [gamification]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/PointsMemberID'
      responses:
        '200':
          description: A page of awards
          content: {application/json: {schema: {$ref: '#/components/schemas/PointEventList'}}}
        default: {$ref: '#/components/responses/Error'}
  /point-summary:
    get:
      operationId: getPointSummary
      summary: One member's points, streak and badges
      x-roles: [admin, manager, employee]
      x-module: [gamification]
      parameters:
        - $ref: '#/components/parameters/PointsMemberID'
      responses:
        '200':
          description: The summary
          content: {application/json: {schema: {$ref: '#/components/schemas/PointSummary'}}}
        default: {$ref: '#/components/responses/Error'}
  /leaderboard:
    get:
      operationId: getLeaderboard
      summary: Active members, by the points of the current week, the current month or all time
      x-roles: [admin, manager, employee]
      x-module: [gamification]
      parameters:
        - {name: period, in: query, schema: {$ref: '#/components/schemas/LeaderboardPeriod'}}
      responses:
        '200':
          description: The leaderboard
          content: {application/json: {schema: {$ref: '#/components/schemas/Leaderboard'}}}
        default: {$ref: '#/components/responses/Error'}
  /point-rules:
    get:
      operationId: getPointRules
      summary: The points that each award is worth now
      x-roles: [admin, manager, employee]
      x-module: [gamification]
      responses:
        '200':
          description: The rules
          content: {application/json: {schema: {$ref: '#/components/schemas/PointRules'}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updatePointRules
      summary: Change the rules from now on; earlier awards keep their points
      x-roles: [admin]
      x-module: [gamification]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PointRulesUpdate'}}}
      responses:
        '200':
          description: The rules
          content: {application/json: {schema: {$ref: '#/components/schemas/PointRules'}}}
        default: {$ref: '#/components/responses/Error'}
  /home:
    get:
      operationId: getHome
      summary: The whole Home screen
      x-roles: [admin, manager, employee]
      x-module: []
      responses:
        '200':
          description: One section for each module that is on and concerns the caller
          content: {application/json: {schema: {$ref: '#/components/schemas/Home'}}}
        default: {$ref: '#/components/responses/Error'}
  /imports/customers:
    post:
      operationId: importCustomers
      summary: Import customers from a CSV or xlsx file, all or nothing
      x-roles: [admin, manager]
      x-module: [crm]
      x-max-body-bytes: 10485760
      parameters:
        - $ref: '#/components/parameters/ImportDryRun'
        - $ref: '#/components/parameters/ImportColumnMapping'
        - $ref: '#/components/parameters/ImportDateOrderChoice'
        - $ref: '#/components/parameters/ImportDecimalSeparatorChoice'
        - $ref: '#/components/parameters/ImportFirstRowChoice'
      requestBody:
        description: The file. Its content decides whether it is read as CSV or as xlsx
        required: true
        content: {'*/*': {schema: {type: string, format: binary}}}
      responses:
        '200':
          description: What was imported or, with `dryRun`, what would be
          content: {application/json: {schema: {$ref: '#/components/schemas/ImportResult'}}}
        '422':
          description: Nothing was imported
          content: {application/json: {schema: {$ref: '#/components/schemas/ImportRefusal'}}}
        default: {$ref: '#/components/responses/Error'}
  /imports/materials:
    post:
      operationId: importMaterials
      summary: Import materials from a CSV or xlsx file, all or nothing
      x-roles: [admin, manager]
      x-module: [inventory]
      x-max-body-bytes: 10485760
      parameters:
        - $ref: '#/components/parameters/ImportDryRun'
        - $ref: '#/components/parameters/ImportColumnMapping'
        - $ref: '#/components/parameters/ImportDateOrderChoice'
        - $ref: '#/components/parameters/ImportDecimalSeparatorChoice'
        - $ref: '#/components/parameters/ImportFirstRowChoice'
      requestBody:
        description: The file. Its content decides whether it is read as CSV or as xlsx
        required: true
        content: {'*/*': {schema: {type: string, format: binary}}}
      responses:
        '200':
          description: What was imported or, with `dryRun`, what would be
          content: {application/json: {schema: {$ref: '#/components/schemas/ImportResult'}}}
        '422':
          description: Nothing was imported
          content: {application/json: {schema: {$ref: '#/components/schemas/ImportRefusal'}}}
        default: {$ref: '#/components/responses/Error'}
  /imports/assets:
    post:
      operationId: importAssets
      summary: Import assets from a CSV or xlsx file, all or nothing
      x-roles: [admin, manager]
      x-module: [assets]
      x-max-body-bytes: 10485760
      parameters:
        - $ref: '#/components/parameters/ImportDryRun'
        - $ref: '#/components/parameters/ImportColumnMapping'
        - $ref: '#/components/parameters/ImportDateOrderChoice'
        - $ref: '#/components/parameters/ImportDecimalSeparatorChoice'
        - $ref: '#/components/parameters/ImportFirstRowChoice'
      requestBody:
        description: The file. Its content decides whether it is read as CSV or as xlsx
        required: true
        content: {'*/*': {schema: {type: string, format: binary}}}
      responses:
        '200':
          description: What was imported or, with `dryRun`, what would be
          content: {application/json: {schema: {$ref: '#/components/schemas/ImportResult'}}}
        '422':
          description: Nothing was imported
          content: {application/json: {schema: {$ref: '#/components/schemas/ImportRefusal'}}}
        default: {$ref: '#/components/responses/Error'}
  /materials:
    get:
      operationId: listMaterials
      summary: Materials, low stock first and then by name
      x-roles: [admin, manager, employee]
      x-module: [inventory]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Search'
        - {name: barcode, in: query, schema: {type: string, maxLength: 100}}
      responses:
        '200':
          description: A page of materials
          content: {application/json: {schema: {$ref: '#/components/schemas/MaterialList'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createMaterial
      summary: Add a material; its opening quantity becomes a movement
      x-roles: [admin, manager]
      x-module: [inventory]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/MaterialCreate'}}}
      responses:
        '201':
          description: The material
          content: {application/json: {schema: {$ref: '#/components/schemas/Material'}}}
        default: {$ref: '#/components/responses/Error'}
  /materials/{id}:
    get:
      operationId: getMaterial
      summary: One material
      x-roles: [admin, manager, employee]
      x-module: [inventory]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The material
          content: {application/json: {schema: {$ref: '#/components/schemas/Material'}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateMaterial
      summary: Edit a material; only movements change its quantity
      x-roles: [admin, manager]
      x-module: [inventory]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/MaterialUpdate'}}}
      responses:
        '200':
          description: The material
          content: {application/json: {schema: {$ref: '#/components/schemas/Material'}}}
        default: {$ref: '#/components/responses/Error'}
  /stock-movements:
    get:
      operationId: listStockMovements
      summary: Movements, newest first
      x-roles: [admin, manager, employee]
      x-module: [inventory]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - {name: materialId, in: query, schema: {type: string, format: uuid}}
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: A page of movements
          content: {application/json: {schema: {$ref: '#/components/schemas/StockMovementList'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createStockMovement
      summary: Log stock coming in, going out or being used
      description: >-
        Answers 422 `insufficient_stock` if the quantity would go below 0. A movement dated before a stock count changes that count's difference, and not the material's quantity.
      x-roles: [admin, manager, employee]
      x-module: [inventory]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StockMovementCreate'}}}
      responses:
        '201':
          description: The movement, with its material
          content: {application/json: {schema: {$ref: '#/components/schemas/StockMovement'}}}
        default: {$ref: '#/components/responses/Error'}
  /stock-movements/{id}:
    patch:
      operationId: updateStockMovement
      summary: Correct a movement; employees correct only their own
      x-roles: [admin, manager, employee]
      x-module: [inventory]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StockMovementUpdate'}}}
      responses:
        '200':
          description: The movement, with its material
          content: {application/json: {schema: {$ref: '#/components/schemas/StockMovement'}}}
        default: {$ref: '#/components/responses/Error'}
  /stock-counts:
    post:
      operationId: createStockCount
      summary: Book the difference between a counted and the recorded quantity
      x-roles: [admin, manager]
      x-module: [inventory]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StockCountCreate'}}}
      responses:
        '201':
          description: The movement that holds the difference, with its material
          content: {application/json: {schema: {$ref: '#/components/schemas/StockMovement'}}}
        default: {$ref: '#/components/responses/Error'}
  /stock-summary:
    get:
      operationId: getStockSummary
      summary: Totals over all materials
      x-roles: [admin, manager, employee]
      x-module: [inventory]
      responses:
        '200':
          description: The totals
          content: {application/json: {schema: {$ref: '#/components/schemas/StockSummary'}}}
        default: {$ref: '#/components/responses/Error'}
  /material-usage:
    get:
      operationId: getMaterialUsage
      summary: What a project has used of each material, by name
      x-roles: [admin, manager, employee]
      x-module: [inventory]
      parameters:
        - {name: projectId, in: query, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: One row for each material
          content: {application/json: {schema: {$ref: '#/components/schemas/MaterialUsage'}}}
        default: {$ref: '#/components/responses/Error'}
  /invites:
    get:
      operationId: listInvites
      summary: The invites that can still be redeemed, newest first
      x-roles: [admin]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of invites
          content: {application/json: {schema: {$ref: '#/components/schemas/InviteList'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createInvite
      summary: Issue a code that one person can redeem within 7 days
      x-roles: [admin]
      x-module: []
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/InviteInput'}}}
      responses:
        '201':
          description: The invite
          content: {application/json: {schema: {$ref: '#/components/schemas/Invite'}}}
        default: {$ref: '#/components/responses/Error'}
  /invites/{id}:
    delete:
      operationId: revokeInvite
      summary: Revoke an invite that has not been redeemed
      x-roles: [admin]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Revoked}
        default: {$ref: '#/components/responses/Error'}
  /invite-batches:
    post:
      operationId: createInviteBatch
      summary: Issue a code for each e-mail address in a pasted text
      description: An address with an unredeemed invite keeps its code, and gets 7 more days.
      x-roles: [admin]
      x-module: []
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/InviteBatchInput'}}}
      responses:
        '201':
          description: The invites, in the order of the text
          content: {application/json: {schema: {$ref: '#/components/schemas/InviteBatch'}}}
        default: {$ref: '#/components/responses/Error'}
  /leave-requests:
    get:
      operationId: listLeaveRequests
      summary: Leave requests, latest start first. An employee gets only their own
      x-roles: [admin, manager, employee]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {name: status, in: query, schema: {$ref: '#/components/schemas/LeaveStatus'}}
        - name: from
          in: query
          description: Only requests that end on or after this date
          schema: {$ref: '#/components/schemas/Date'}
        - name: to
          in: query
          description: Only requests that start on or before this date
          schema: {$ref: '#/components/schemas/Date'}
      responses:
        '200':
          description: A page of requests
          content:
            application/json: {schema: {$ref: '#/components/schemas/LeaveRequestList'}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createLeaveRequest
      summary: Request leave for the caller
      description: Refused with 422 `no_leave_days`, `leave_overlap` or `insufficient_balance`.
      x-roles: [admin, manager, employee]
      x-module: [leave]
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/LeaveRequestCreate'}}
      responses:
        '201':
          description: The pending request
          content: {application/json: {schema: {$ref: '#/components/schemas/LeaveRequest'}}}
        default: {$ref: '#/components/responses/Error'}
  /leave-requests/{id}:
    get:
      operationId: getLeaveRequest
      summary: One request, with `impact` if the caller may decide it
      x-roles: [admin, manager, employee]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The request
          content: {application/json: {schema: {$ref: '#/components/schemas/LeaveRequest'}}}
        default: {$ref: '#/components/responses/Error'}
  /leave-requests/{id}/approve:
    post:
      operationId: approveLeaveRequest
      summary: Approve a pending request. Only an admin may approve their own
      x-roles: [admin, manager]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content: {application/json: {schema: {$ref: '#/components/schemas/LeaveDecision'}}}
      responses:
        '200':
          description: The approved request
          content: {application/json: {schema: {$ref: '#/components/schemas/LeaveRequest'}}}
        default: {$ref: '#/components/responses/Error'}
  /leave-requests/{id}/reject:
    post:
      operationId: rejectLeaveRequest
      summary: Reject a pending request, with a reason
      x-roles: [admin, manager]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/LeaveRejection'}}}
      responses:
        '200':
          description: The rejected request
          content: {application/json: {schema: {$ref: '#/components/schemas/LeaveRequest'}}}
        default: {$ref: '#/components/responses/Error'}
  /leave-requests/{id}/cancel:
    post:
      operationId: cancelLeaveRequest
      summary: Cancel one's own pending request or, as its reviewer, approved leave
      x-roles: [admin, manager, employee]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content: {application/json: {schema: {$ref: '#/components/schemas/LeaveDecision'}}}
      responses:
        '200':
          description: The cancelled request
          content: {application/json: {schema: {$ref: '#/components/schemas/LeaveRequest'}}}
        default: {$ref: '#/components/responses/Error'}
  /leave-approvals:
    get:
      operationId: listLeaveApprovals
      summary: The pending requests that the caller may decide, oldest first, each with `impact`
      x-roles: [admin, manager]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of requests
          content:
            application/json: {schema: {$ref: '#/components/schemas/LeaveRequestList'}}
        default: {$ref: '#/components/responses/Error'}
  /leave-balance:
    get:
      operationId: getLeaveBalance
      summary: A member's annual leave in one year. An employee gets only their own
      x-roles: [admin, manager, employee]
      x-module: [leave]
      parameters:
        - name: year
          in: query
          description: The current year by default
          schema: {type: integer, minimum: 1900, maximum: 2200}
        - name: memberId
          in: query
          description: The caller by default
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: The balance
          content: {application/json: {schema: {$ref: '#/components/schemas/LeaveBalance'}}}
        default: {$ref: '#/components/responses/Error'}
  /members/{id}/leave-allowance:
    patch:
      operationId: updateLeaveAllowance
      summary: Give a member their own yearly allowance, or return them to the company's
      x-roles: [admin]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/LeaveAllowanceUpdate'}}
      responses:
        '200':
          description: The member's balance in the current year
          content: {application/json: {schema: {$ref: '#/components/schemas/LeaveBalance'}}}
        default: {$ref: '#/components/responses/Error'}
  /holidays:
    get:
      operationId: listHolidays
      summary: The company's holidays, by date
      x-roles: [admin, manager, employee]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of holidays
          content: {application/json: {schema: {$ref: '#/components/schemas/HolidayList'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createHoliday
      summary: Add a holiday, and recount the requests that include it
      x-roles: [admin]
      x-module: [leave]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/HolidayCreate'}}}
      responses:
        '201':
          description: The holiday
          content: {application/json: {schema: {$ref: '#/components/schemas/Holiday'}}}
        default: {$ref: '#/components/responses/Error'}
  /holidays/{id}:
    delete:
      operationId: deleteHoliday
      summary: Remove a holiday, and recount the requests that include it
      x-roles: [admin]
      x-module: [leave]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Removed}
        default: {$ref: '#/components/responses/Error'}
  /members:
    get:
      operationId: listMembers
      summary: The member directory, by name
      x-roles: [admin, manager, employee]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of members
          content: {application/json: {schema: {$ref: '#/components/schemas/MemberList'}}}
        default: {$ref: '#/components/responses/Error'}
  /members/{id}:
    patch:
      operationId: updateMember
      summary: Rename a member, change their role, or deactivate them
      description: The last active admin cannot be demoted or deactivated (422 `last_admin`).
      x-roles: [admin]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/MemberUpdate'}}}
      responses:
        '200':
          description: The member
          content: {application/json: {schema: {$ref: '#/components/schemas/Member'}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: eraseMember
      summary: Erase a member's personal data, and keep their hours, days and quantities
      x-roles: [admin]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': {description: Erased}
        default: {$ref: '#/components/responses/Error'}
  /notifications:
    get:
      operationId: listNotifications
      summary: The caller's inbox, newest first
      x-roles: [admin, manager, employee]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of notifications, without those of modules that are off
          content: {application/json: {schema: {$ref: '#/components/schemas/NotificationList'}}}
        default: {$ref: '#/components/responses/Error'}
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      summary: Mark one of the caller's notifications as read
      x-roles: [admin, manager, employee]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The notification
          content: {application/json: {schema: {$ref: '#/components/schemas/Notification'}}}
        default: {$ref: '#/components/responses/Error'}
  /notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      summary: Mark the caller's notifications as read
      x-roles: [admin, manager, employee]
      x-module: []
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/NotificationReadAll'}}}
      responses:
        '204':
          description: Marked
        default: {$ref: '#/components/responses/Error'}
  /push-tokens:
    post:
      operationId: registerPushToken
      summary: Store the calling device's token until it signs out
      x-roles: [admin, manager, employee]
      x-module: []
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PushTokenRegistration'}}}
      responses:
        '204':
          description: Stored
        default: {$ref: '#/components/responses/Error'}
  /pay-rates:
    get:
      operationId: listPayRates
      summary: Pay rates, by `validFrom`
      x-roles: [admin]
      x-module: [attendance]
      parameters:
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of pay rates
          content: {application/json: {schema: {$ref: '#/components/schemas/PayRateList'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createPayRate
      summary: Set a member's hourly cost from a date on
      x-roles: [admin]
      x-module: [attendance]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PayRateCreate'}}}
      responses:
        '201':
          description: The pay rate
          content: {application/json: {schema: {$ref: '#/components/schemas/PayRate'}}}
        default: {$ref: '#/components/responses/Error'}
  /pay-rates/{id}:
    patch:
      operationId: updatePayRate
      summary: Correct a pay rate
      x-roles: [admin]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PayRateUpdate'}}}
      responses:
        '200':
          description: The pay rate
          content: {application/json: {schema: {$ref: '#/components/schemas/PayRate'}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deletePayRate
      summary: Delete a pay rate; the previous one applies in its place
      x-roles: [admin]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Deleted
        default: {$ref: '#/components/responses/Error'}
  /members/{id}/export:
    get:
      operationId: exportMember
      summary: Every record that refers to a member
      description: An admin may export anyone; other members only themselves.
      x-roles: [admin, manager, employee]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The member's data
          content: {application/json: {schema: {$ref: '#/components/schemas/MemberExport'}}}
        default: {$ref: '#/components/responses/Error'}
  /me/erasure-request:
    post:
      operationId: requestErasure
      summary: Ask the admins to erase the caller's account
      x-roles: [admin, manager, employee]
      x-module: []
      responses:
        '200':
          description: The member
          content: {application/json: {schema: {$ref: '#/components/schemas/Member'}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: withdrawErasureRequest
      summary: Withdraw the caller's request for erasure
      x-roles: [admin, manager, employee]
      x-module: []
      responses:
        '200':
          description: The member
          content: {application/json: {schema: {$ref: '#/components/schemas/Member'}}}
        default: {$ref: '#/components/responses/Error'}
  /audit-logs:
    get:
      operationId: listAuditLogs
      summary: Who changed what, newest first
      x-roles: [admin]
      x-module: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - name: memberId
          in: query
          description: Only what this member did
          schema: {type: string, format: uuid}
        - name: before
          in: query
          description: Only entries before this instant
          schema: {type: string, format: date-time}
      responses:
        '200':
          description: A page of entries
          content: {application/json: {schema: {$ref: '#/components/schemas/AuditLogList'}}}
        default: {$ref: '#/components/responses/Error'}
  /projects:
    get:
      operationId: listProjects
      summary: Projects, by deadline
      x-roles: [admin, manager, employee]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - {name: status, in: query, schema: {$ref: '#/components/schemas/ProjectStatus'}}
        - {name: customerId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: A page of projects
          content: {application/json: {schema: {$ref: '#/components/schemas/ProjectList'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createProject
      summary: Create a project; its status is `planned` by default
      x-roles: [admin, manager]
      x-module: [projects]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ProjectCreate'}}}
      responses:
        '201':
          description: The project
          content: {application/json: {schema: {$ref: '#/components/schemas/Project'}}}
        default: {$ref: '#/components/responses/Error'}
  /projects/{id}:
    get:
      operationId: getProject
      summary: One project
      x-roles: [admin, manager, employee]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The project
          content: {application/json: {schema: {$ref: '#/components/schemas/Project'}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateProject
      summary: Edit, archive or restore a project
      x-roles: [admin, manager]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ProjectUpdate'}}}
      responses:
        '200':
          description: The project
          content: {application/json: {schema: {$ref: '#/components/schemas/Project'}}}
        default: {$ref: '#/components/responses/Error'}
  /tasks:
    get:
      operationId: listTasks
      summary: Tasks, by due date
      x-roles: [admin, manager, employee]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - {name: assigneeId, in: query, schema: {type: string, format: uuid}}
        - {name: isDone, in: query, schema: {type: boolean}}
      responses:
        '200':
          description: A page of tasks
          content: {application/json: {schema: {$ref: '#/components/schemas/TaskList'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createTask
      summary: Add a task; an employee is always its assignee
      x-roles: [admin, manager, employee]
      x-module: [projects]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/TaskCreate'}}}
      responses:
        '201':
          description: The task
          content: {application/json: {schema: {$ref: '#/components/schemas/Task'}}}
        default: {$ref: '#/components/responses/Error'}
  /tasks/{id}:
    get:
      operationId: getTask
      summary: One task
      x-roles: [admin, manager, employee]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The task
          content: {application/json: {schema: {$ref: '#/components/schemas/Task'}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateTask
      summary: Edit a task; an employee edits only their own, and cannot reassign it
      x-roles: [admin, manager, employee]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/TaskUpdate'}}}
      responses:
        '200':
          description: The task
          content: {application/json: {schema: {$ref: '#/components/schemas/Task'}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteTask
      summary: Delete a task; an employee deletes only one that they added for themselves
      x-roles: [admin, manager, employee]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The task is deleted
        default: {$ref: '#/components/responses/Error'}
  /reports/hours:
    get:
      operationId: getHoursReport
      summary: Hours of closed work sessions; needs `attendance`, and per project also `projects` and `resources`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - {name: groupBy, in: query, schema: {$ref: '#/components/schemas/HoursGrouping'}}
        - {name: includeChart, in: query, schema: {type: boolean}}
        - $ref: '#/components/parameters/ReportFormat'
        - $ref: '#/components/parameters/ReportDecimalSeparator'
      responses:
        '200':
          description: The report
          content:
            application/json: {schema: {$ref: '#/components/schemas/HoursReport'}}
            text/csv: {schema: {type: string}}
        default: {$ref: '#/components/responses/Error'}
  /reports/projects:
    get:
      operationId: getProjectReport
      summary: Project progress, and tasks finished in the range; needs `projects`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/ReportFormat'
        - $ref: '#/components/parameters/ReportDecimalSeparator'
      responses:
        '200':
          description: The report
          content:
            application/json: {schema: {$ref: '#/components/schemas/ProjectReport'}}
            text/csv: {schema: {type: string}}
        default: {$ref: '#/components/responses/Error'}
  /reports/leave:
    get:
      operationId: getLeaveReport
      summary: Approved leave days per member; needs `leave`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/ReportFormat'
        - $ref: '#/components/parameters/ReportDecimalSeparator'
      responses:
        '200':
          description: The report
          content:
            application/json: {schema: {$ref: '#/components/schemas/LeaveReport'}}
            text/csv: {schema: {type: string}}
        default: {$ref: '#/components/responses/Error'}
  /reports/stock:
    get:
      operationId: getStockReport
      summary: Stock value at the end of the last day; needs `inventory`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/ReportFormat'
        - $ref: '#/components/parameters/ReportDecimalSeparator'
      responses:
        '200':
          description: The report
          content:
            application/json: {schema: {$ref: '#/components/schemas/StockReport'}}
            text/csv: {schema: {type: string}}
        default: {$ref: '#/components/responses/Error'}
  /reports/points:
    get:
      operationId: getPointsReport
      summary: The leaderboard of the range; needs `gamification`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/ReportFormat'
        - $ref: '#/components/parameters/ReportDecimalSeparator'
      responses:
        '200':
          description: The report
          content:
            application/json: {schema: {$ref: '#/components/schemas/PointsReport'}}
            text/csv: {schema: {type: string}}
        default: {$ref: '#/components/responses/Error'}
  /reports/points/{id}:
    get:
      operationId: getPointsBreakdown
      summary: One member's points in the range, by reason; needs `gamification`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: A row for each reason with awards
          content: {application/json: {schema: {$ref: '#/components/schemas/PointsBreakdown'}}}
        default: {$ref: '#/components/responses/Error'}
  /reports/team:
    get:
      operationId: getTeamReport
      summary: Performance per member; needs `attendance`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/ReportFormat'
        - $ref: '#/components/parameters/ReportDecimalSeparator'
      responses:
        '200':
          description: The report
          content:
            application/json: {schema: {$ref: '#/components/schemas/TeamReport'}}
            text/csv: {schema: {type: string}}
        default: {$ref: '#/components/responses/Error'}
  /reports/timesheet:
    get:
      operationId: exportTimesheet
      summary: One CSV row per work session, for payroll; needs `attendance`
      x-roles: [admin, manager]
      x-module: [reports]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/ReportDecimalSeparator'
      responses:
        '200':
          description: The file
          content: {text/csv: {schema: {type: string}}}
        default: {$ref: '#/components/responses/Error'}
  /projects/{id}/costs:
    get:
      operationId: getProjectCosts
      summary: Labour and material costs of a project so far
      x-roles: [admin, manager]
      x-module: [projects]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The costs
          content: {application/json: {schema: {$ref: '#/components/schemas/ProjectCosts'}}}
        default: {$ref: '#/components/responses/Error'}
  /assignments:
    get:
      operationId: listAssignments
      summary: Assignments, by their end
      x-roles: [admin, manager, employee]
      x-module: [resources]
      parameters:
        - {name: from, in: query, schema: {$ref: '#/components/schemas/Date'}}
        - {name: to, in: query, schema: {$ref: '#/components/schemas/Date'}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {name: assetId, in: query, schema: {type: string, format: uuid}}
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of assignments
          content: {application/json: {schema: {$ref: '#/components/schemas/AssignmentList'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createAssignment
      summary: Assign one member or one asset
      description: Without `confirmConflicts`, a conflict answers 409 `assignment_conflict`.
      x-roles: [admin, manager]
      x-module: [resources]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/AssignmentCreate'}}}
      responses:
        '201':
          description: The assignment
          content: {application/json: {schema: {$ref: '#/components/schemas/Assignment'}}}
        default: {$ref: '#/components/responses/Error'}
  /assignments/{id}:
    get:
      operationId: getAssignment
      summary: One assignment
      x-roles: [admin, manager, employee]
      x-module: [resources]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The assignment
          content: {application/json: {schema: {$ref: '#/components/schemas/Assignment'}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateAssignment
      summary: Move, resize or reassign an assignment
      description: Conflicts are checked when the time, the member or the asset changes.
      x-roles: [admin, manager]
      x-module: [resources]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/AssignmentUpdate'}}}
      responses:
        '200':
          description: The assignment
          content: {application/json: {schema: {$ref: '#/components/schemas/Assignment'}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteAssignment
      summary: Delete an assignment
      x-roles: [admin, manager]
      x-module: [resources]
      parameters:
        - $ref: '#/components/parameters/ID'
        - name: includeFollowing
          in: query
          description: Also delete the later assignments of this member or asset in the same series
          schema: {type: boolean}
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Error'}
  /assignment-series:
    post:
      operationId: createAssignmentSeries
      summary: Assign several members or assets, once or repeatedly
      description: Stores every assignment or none. Each member gets one notification.
      x-roles: [admin, manager]
      x-module: [resources]
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/AssignmentSeriesCreate'}}
      responses:
        '201':
          description: The series
          content:
            application/json: {schema: {$ref: '#/components/schemas/AssignmentSeries'}}
        default: {$ref: '#/components/responses/Error'}
  /assignment-series/preview:
    post:
      operationId: previewAssignmentSeries
      summary: The size and the conflicts of a series, without storing it
      description: The stored assignment with the body's `id` is ignored, which previews an edit.
      x-roles: [admin, manager]
      x-module: [resources]
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/AssignmentSeriesCreate'}}
      responses:
        '200':
          description: The preview
          content:
            application/json: {schema: {$ref: '#/components/schemas/AssignmentSeriesPreview'}}
        default: {$ref: '#/components/responses/Error'}
  /calendar:
    get:
      operationId: getCalendar
      summary: Everything on the calendar in a range of at most 62 days
      description: A list is empty while a module that it needs is off.
      x-roles: [admin, manager, employee]
      x-module: [calendar, resources]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - name: memberId
          in: query
          description: Only this member's assignments and deadlines
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: The calendar
          content: {application/json: {schema: {$ref: '#/components/schemas/Calendar'}}}
        default: {$ref: '#/components/responses/Error'}
  /projects/{id}/resources:
    get:
      operationId: getProjectResources
      summary: The members and assets that are assigned to a project today or later
      x-roles: [admin, manager, employee]
      x-module: [resources]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: Each list is ordered by the next assignment
          content:
            application/json: {schema: {$ref: '#/components/schemas/ProjectResources'}}
        default: {$ref: '#/components/responses/Error'}
  /sites:
    get:
      operationId: listSites
      summary: The attendance sites, by name
      x-roles: [admin, manager, employee]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: A page of sites
          content: {application/json: {schema: {$ref: '#/components/schemas/SiteList'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createSite
      summary: Add a site, with a new secret
      x-roles: [admin]
      x-module: [attendance]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SiteCreate'}}}
      responses:
        '201':
          description: The site
          content: {application/json: {schema: {$ref: '#/components/schemas/Site'}}}
        default: {$ref: '#/components/responses/Error'}
  /sites/{id}:
    get:
      operationId: getSite
      summary: One site, with its secret
      x-roles: [admin]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The site
          content: {application/json: {schema: {$ref: '#/components/schemas/Site'}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateSite
      summary: Rename a site, or switch it on or off
      x-roles: [admin]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SiteUpdate'}}}
      responses:
        '200':
          description: The site
          content: {application/json: {schema: {$ref: '#/components/schemas/Site'}}}
        default: {$ref: '#/components/responses/Error'}
  /sites/{id}/replace-secret:
    post:
      operationId: replaceSiteSecret
      summary: Replace the secret, so that the codes of every existing display are refused
      x-roles: [admin]
      x-module: [attendance]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The site, with its new secret
          content: {application/json: {schema: {$ref: '#/components/schemas/Site'}}}
        default: {$ref: '#/components/responses/Error'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    ID: {name: id, in: path, required: true, schema: {type: string, format: uuid}}
    Cursor: {name: cursor, in: query, schema: {type: string, maxLength: 4000}}
    Limit:
      name: limit
      in: query
      description: Page size; 50 by default
      schema: {type: integer, minimum: 1, maximum: 200}
    Since:
      name: since
      in: query
      description: The `syncedAt` of an earlier answer; only later changes are listed
      schema: {type: string, format: date-time}
    Search: {name: search, in: query, schema: {type: string, maxLength: 200}}
    From: {name: from, in: query, required: true, schema: {$ref: '#/components/schemas/Date'}}
    To: {name: to, in: query, required: true, schema: {$ref: '#/components/schemas/Date'}}
    TimesheetMemberID:
      name: memberId
      in: query
      description: The caller by default. An employee cannot name anyone else
      schema: {type: string, format: uuid}
    PointsMemberID:
      name: memberId
      in: query
      description: The caller by default. Only managers and admins may name someone else
      schema: {type: string, format: uuid}
    ImportDryRun:
      name: dryRun
      in: query
      description: Checks the file and stores nothing
      schema: {type: boolean}
    ImportColumnMapping:
      name: columnMapping
      in: query
      description: >-
        A JSON object from field name to zero-based column index, or to null for no column, such as `{"name":2,"phone":null}`. Fields that it leaves out are matched by header
      schema: {type: string, maxLength: 2000}
    ImportDateOrderChoice:
      name: dateOrder
      in: query
      description: How to read a date such as 03/04/2027
      schema: {$ref: '#/components/schemas/ImportDateOrder'}
    ImportDecimalSeparatorChoice:
      name: decimalSeparator
      in: query
      description: How to read a number such as 1,250
      schema: {$ref: '#/components/schemas/ImportDecimalSeparator'}
    ImportFirstRowChoice:
      name: firstRow
      in: query
      description: What the first row is, in a file without a known header
      schema: {$ref: '#/components/schemas/ImportFirstRow'}
    ReportFormat:
      name: format
      in: query
      schema: {$ref: '#/components/schemas/ReportFileFormat'}
    ReportDecimalSeparator:
      name: decimalSeparator
      in: query
      description: For CSV. With `comma`, semicolons separate the cells
      schema: {$ref: '#/components/schemas/ReportDecimalStyle'}
  responses:
    Error:
      description: A refusal or a failure
      content: {application/json: {schema: {$ref: '#/components/schemas/Error'}}}
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: {type: string}
        message: {type: string, description: In the user's words}
        fields: {type: object, additionalProperties: {type: string}}
        current: {type: object, description: 'With `edit_conflict`: the stored record'}
        conflicts:
          type: array
          description: 'With `assignment_conflict`: the causes'
          items: {type: object}
    Health:
      type: object
      required: [serverTime]
      properties:
        serverTime: {type: string, format: date-time}
    Role: {type: string, enum: [admin, manager, employee]}
    Module:
      type: string
      enum:
        - projects
        - calendar
        - resources
        - attendance
        - crm
        - gamification
        - reports
        - leave
        - assets
        - inventory
    Name: {type: string, minLength: 1, maxLength: 200}
    Date:
      type: string
      format: date
      x-go-type: civil.Date
      x-go-type-import: {path: shiftyard/server/internal/civil}
    NullableDate:
      type: string
      format: date
      nullable: true
      x-go-type: civil.Date
      x-go-type-import: {path: shiftyard/server/internal/civil}
    Decimal:
      type: string
      description: A computed decimal number
      x-go-type: decimal.Decimal
      x-go-type-import: {path: github.com/shopspring/decimal}
    QuantityInput:
      type: string
      description: 0 or more, with a decimal point or comma and at most 3 decimals
      x-binding: decimal=3
      x-go-type: numeric.Input
      x-go-type-import: {path: shiftyard/server/internal/numeric}
    MoneyInput:
      type: string
      description: 0 or more, with a decimal point or comma and at most 2 decimals
      x-binding: decimal=2
      x-go-type: numeric.Input
      x-go-type-import: {path: shiftyard/server/internal/numeric}
    PreviousValues:
      type: object
      description: The changed fields as the user saw them before the edit
      additionalProperties: true
      x-go-type: map[string]json.RawMessage
      x-go-type-skip-optional-pointer: true
    NextCursor: {type: string, nullable: true}
    DeletedIDs:
      type: array
      description: 'With `since`: records that were deleted or no longer match the filters'
      items: {type: string, format: uuid}
    AssetKind: {type: string, enum: [vehicle, equipment, other]}
    AssetStatus: {type: string, enum: [available, in_use, maintenance, retired]}
    AssetServiceState:
      type: string
      description: '`due` from 7 days before `serviceDue`, `overdue` after it; `ok` when retired'
      enum: [ok, due, overdue]
    Asset:
      type: object
      required: [id, name, tag, kind, status, serviceDue, lastServicedOn, serviceState, updatedAt]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        tag: {type: string, nullable: true, description: An inventory tag or a number plate}
        kind: {$ref: '#/components/schemas/AssetKind'}
        status: {$ref: '#/components/schemas/AssetStatus'}
        serviceDue: {$ref: '#/components/schemas/NullableDate'}
        lastServicedOn: {$ref: '#/components/schemas/NullableDate'}
        serviceState: {$ref: '#/components/schemas/AssetServiceState'}
        updatedAt: {type: string, format: date-time}
        overwroteEdit: {type: boolean}
    AssetList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Asset'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    AssetCreate:
      type: object
      required: [name, kind]
      properties:
        id: {type: string, format: uuid}
        name: {$ref: '#/components/schemas/Name'}
        tag: {type: string, nullable: true, maxLength: 200}
        kind: {$ref: '#/components/schemas/AssetKind'}
        status: {$ref: '#/components/schemas/AssetStatus'}
        serviceDue: {$ref: '#/components/schemas/NullableDate'}
    AssetUpdate:
      type: object
      properties:
        name: {$ref: '#/components/schemas/Name'}
        tag: {type: string, nullable: true, maxLength: 200}
        kind: {$ref: '#/components/schemas/AssetKind'}
        status: {$ref: '#/components/schemas/AssetStatus'}
        serviceDue: {$ref: '#/components/schemas/NullableDate'}
        lastServicedOn: {$ref: '#/components/schemas/NullableDate'}
        updatedAt: {type: string, format: date-time}
        previousValues: {$ref: '#/components/schemas/PreviousValues'}
    NextAssetBooking:
      type: object
      description: Bookings for one project on consecutive days count as one
      required: [assetId, start, end]
      properties:
        assetId: {type: string, format: uuid}
        projectName: {type: string, description: Absent without a project}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
    NextAssetBookingList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/NextAssetBooking'}}
    HomeAssets:
      type: object
      description: For managers, the assets whose service is due or overdue
      required: [serviceDueCount, serviceDueNames]
      properties:
        serviceDueCount: {type: integer}
        serviceDueNames: {type: array, description: The most urgent ones, items: {type: string}}
    ScanCreate:
      type: object
      required: [payload, deviceTime]
      properties:
        id: {type: string, format: uuid}
        payload: {type: string, description: '`ecs:<siteId>:<timeslot>:<hmac>`'}
        deviceTime: {type: string, format: date-time}
    AttendanceEventType: {type: string, enum: [in, out]}
    AttendanceEventSource: {type: string, enum: [qr, auto_close, correction]}
    AttendanceEvent:
      type: object
      required: [id, memberId, workSessionId, type, at, source, isOfflineScan]
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        workSessionId: {type: string, format: uuid}
        siteId: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/AttendanceEventType'}
        at: {type: string, format: date-time}
        source: {$ref: '#/components/schemas/AttendanceEventSource'}
        receivedAt: {type: string, format: date-time}
        isOfflineScan: {type: boolean}
    AttendanceEventList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AttendanceEvent'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    ScanResult:
      type: object
      required:
        - id
        - memberId
        - siteId
        - siteName
        - type
        - at
        - source
        - receivedAt
        - isOfflineScan
        - isDuplicateScan
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        siteId: {type: string, format: uuid}
        siteName: {type: string}
        type: {$ref: '#/components/schemas/AttendanceEventType'}
        at: {type: string, format: date-time}
        source: {$ref: '#/components/schemas/AttendanceEventSource'}
        receivedAt: {type: string, format: date-time}
        isOfflineScan: {type: boolean}
        isDuplicateScan:
          type: boolean
          description: >-
            The scan yielded no event: it repeats the event that the other fields describe, or, without `workSession`, a manager's correction already accounts for its time
        workSession: {$ref: '#/components/schemas/WorkSession'}
        shift: {$ref: '#/components/schemas/AttendanceShift'}
    AttendanceShift:
      type: object
      required: [startsAt, endsAt]
      properties:
        startsAt: {type: string, format: date-time}
        endsAt: {type: string, format: date-time}
        projectId: {type: string, format: uuid}
        projectName: {type: string}
    WorkSession:
      type: object
      required:
        - id
        - memberId
        - date
        - startedAt
        - isAutoClosed
        - isUnconfirmed
        - isOffline
        - isCorrected
        - isFixed
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        siteId: {type: string, format: uuid}
        date: {$ref: '#/components/schemas/Date'}
        startedAt: {type: string, format: date-time}
        endedAt: {type: string, format: date-time, description: Absent while clocked in}
        autoCloseAt: {type: string, format: date-time, description: Only while clocked in}
        clockInScanId: {type: string, format: uuid}
        clockOutScanId: {type: string, format: uuid}
        isAutoClosed: {type: boolean}
        isUnconfirmed: {type: boolean}
        isOffline: {type: boolean}
        isCorrected: {type: boolean}
        isFixed: {type: boolean, description: A manager has set or confirmed the times}
        shiftStartsAt: {type: string, format: date-time}
        isOnTime: {type: boolean, description: Only on the first clock-in for a shift}
    ScanStatus: {type: string, enum: [active, voided, replaced]}
    TimesheetScan:
      type: object
      required: [id, siteId, at, receivedAt, isOffline, status]
      properties:
        id: {type: string, format: uuid}
        siteId: {type: string, format: uuid}
        at: {type: string, format: date-time}
        receivedAt: {type: string, format: date-time}
        isOffline: {type: boolean}
        status: {$ref: '#/components/schemas/ScanStatus'}
    TimesheetDay:
      type: object
      required: [date, durationSeconds, unconfirmedSeconds]
      properties:
        date: {$ref: '#/components/schemas/Date'}
        durationSeconds: {type: integer}
        unconfirmedSeconds: {type: integer}
    Timesheet:
      type: object
      description: The seconds count closed work sessions, split at the company's midnight
      required: [memberId, totalSeconds, unconfirmedSeconds, days, workSessions, scans]
      properties:
        memberId: {type: string, format: uuid}
        totalSeconds: {type: integer}
        unconfirmedSeconds: {type: integer}
        days: {type: array, items: {$ref: '#/components/schemas/TimesheetDay'}}
        workSessions: {type: array, items: {$ref: '#/components/schemas/WorkSession'}}
        scans: {type: array, items: {$ref: '#/components/schemas/TimesheetScan'}}
    OnSitePerson:
      type: object
      required: [memberId]
      properties:
        memberId: {type: string, format: uuid}
        siteId: {type: string, format: uuid}
        clockedInAt: {type: string, format: date-time, description: Absent if not clocked in}
        shiftStartsAt: {type: string, format: date-time}
        shiftEndsAt: {type: string, format: date-time}
    OnSiteGroup:
      type: object
      description: A project, a site, or, without `id`, the absent people of shifts without a project
      required: [name, presentCount, absentCount]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        presentCount: {type: integer}
        absentCount: {type: integer}
        people:
          type: array
          description: Absent people first. Home leaves this out
          items: {$ref: '#/components/schemas/OnSitePerson'}
          x-go-type-skip-optional-pointer: true
    OnSite:
      type: object
      required: [presentCount, scheduledCount, absentCount, latestMemberIds, groups]
      properties:
        presentCount: {type: integer}
        scheduledCount: {type: integer}
        absentCount: {type: integer, description: Scheduled and not clocked in}
        latestMemberIds:
          type: array
          description: The last three people to clock in
          items: {type: string, format: uuid}
        groups: {type: array, items: {$ref: '#/components/schemas/OnSiteGroup'}}
    HomeAttendance:
      type: object
      required: [shifts]
      properties:
        latestWorkSession: {$ref: '#/components/schemas/WorkSession'}
        shifts:
          type: array
          description: The caller's current and next shifts
          items: {$ref: '#/components/schemas/AttendanceShift'}
        onSite: {$ref: '#/components/schemas/OnSite'}
    AccountEmail: {type: string, minLength: 1, maxLength: 254, x-binding: address}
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
        email: {$ref: '#/components/schemas/AccountEmail'}
        password: {$ref: '#/components/schemas/NewPassword'}
        name: {$ref: '#/components/schemas/Name'}
        companyName: {$ref: '#/components/schemas/Name'}
        inviteCode: {$ref: '#/components/schemas/AccessCode'}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
        currency: {$ref: '#/components/schemas/Currency'}
    SignInInput:
      type: object
      required: [email, password]
      properties:
        email: {$ref: '#/components/schemas/AccountEmail'}
        password: {type: string, maxLength: 200}
    RefreshTokenInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: {type: string, maxLength: 200}
    ForgotPasswordInput:
      type: object
      required: [email]
      properties:
        email: {$ref: '#/components/schemas/AccountEmail'}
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
        email: {$ref: '#/components/schemas/AccountEmail'}
        code: {$ref: '#/components/schemas/AccessCode'}
        newPassword: {$ref: '#/components/schemas/NewPassword'}
    ChangePasswordInput:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: {type: string, maxLength: 200}
        newPassword: {$ref: '#/components/schemas/NewPassword'}
    ResetCode:
      type: object
      required: [code, expiresAt]
      properties:
        code: {type: string}
        expiresAt: {type: string, format: date-time}
    AuthSession:
      type: object
      required: [accessToken, refreshToken, member, company]
      properties:
        accessToken: {type: string}
        refreshToken: {type: string}
        member: {$ref: '#/components/schemas/Member'}
        company: {$ref: '#/components/schemas/Company'}
    TimeZone: {type: string, description: An IANA name, maxLength: 64, x-binding: timezone}
    Currency: {type: string, description: An ISO 4217 code, x-binding: iso4217}
    CompanyUpdate:
      type: object
      properties:
        name: {$ref: '#/components/schemas/Name'}
        modules:
          type: array
          description: Every module that is to be on
          maxItems: 20
          items: {$ref: '#/components/schemas/Module'}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
        currency: {$ref: '#/components/schemas/Currency'}
        leaveDaysPerYear: {type: integer, minimum: 0, maximum: 366}
    Me:
      type: object
      required: [member, company]
      properties:
        member: {$ref: '#/components/schemas/Member'}
        company: {$ref: '#/components/schemas/Company'}
    Company:
      type: object
      required: [id, name, modules, timeZone, currency, leaveDaysPerYear, createdAt, updatedAt]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        modules: {type: array, items: {$ref: '#/components/schemas/Module'}}
        timeZone: {type: string}
        currency: {type: string}
        leaveDaysPerYear: {type: integer}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
    CorrectionKind:
      type: string
      enum: [confirm, correct_time, use_next_scan, void_scan, add_session, remove_session]
    CorrectionCreate:
      type: object
      required: [kind, memberId]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/CorrectionKind'}
        memberId: {type: string, format: uuid}
        workSessionId: {type: string, format: uuid, description: 'All kinds but `add_session`'}
        scanId: {type: string, format: uuid, description: 'For `void_scan`'}
        siteId: {type: string, format: uuid, description: 'Optional, for `add_session`'}
        startedAt:
          type: string
          format: date-time
          description: For `add_session`; optional for `correct_time`
        endedAt:
          type: string
          format: date-time
          description: For `add_session`; optional for `correct_time`
        reason: {type: string, maxLength: 5000, description: 'Optional only for `confirm`'}
        requestId: {type: string, format: uuid, description: An open request that this resolves}
    Correction:
      type: object
      required: [id, kind, memberId, date, workSessionId, createdBy, createdAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/CorrectionKind'}
        memberId: {type: string, format: uuid}
        date: {$ref: '#/components/schemas/Date'}
        workSessionId: {type: string, format: uuid}
        scanId: {type: string, format: uuid}
        originalStartedAt: {type: string, format: date-time}
        originalEndedAt: {type: string, format: date-time}
        startedAt: {type: string, format: date-time}
        endedAt: {type: string, format: date-time}
        reason: {type: string}
        createdBy: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
    CorrectionRequestStatus: {type: string, enum: [open, resolved, declined]}
    CorrectionRequestCreate:
      type: object
      required: [date, message]
      properties:
        id: {type: string, format: uuid}
        date: {$ref: '#/components/schemas/Date'}
        message: {type: string, minLength: 1, maxLength: 5000}
    CorrectionRequestClose:
      type: object
      required: [isDeclined]
      properties:
        isDeclined: {type: boolean}
        reply: {type: string, maxLength: 5000, description: Required to decline}
    CorrectionRequest:
      type: object
      required: [id, memberId, date, status, createdAt, updatedAt]
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        date: {$ref: '#/components/schemas/Date'}
        message: {type: string}
        status: {$ref: '#/components/schemas/CorrectionRequestStatus'}
        reviewerId: {type: string, format: uuid}
        reply: {type: string}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
    CorrectionHistory:
      type: object
      required: [corrections, requests]
      properties:
        corrections: {type: array, items: {$ref: '#/components/schemas/Correction'}}
        requests: {type: array, items: {$ref: '#/components/schemas/CorrectionRequest'}}
    TimesheetReview:
      type: object
      required: [workSessions, requests]
      properties:
        workSessions: {type: array, items: {$ref: '#/components/schemas/WorkSession'}}
        requests: {type: array, items: {$ref: '#/components/schemas/CorrectionRequest'}}
    HomeCorrections:
      type: object
      description: For managers, what waits for their decision
      required: [unconfirmedCount, openRequestCount]
      properties:
        unconfirmedCount: {type: integer}
        oldestUnconfirmedAt: {type: string, format: date-time}
        openRequestCount: {type: integer}
        oldestRequestAt: {type: string, format: date-time}
    CustomerStage: {type: string, enum: [lead, prospect, active, lost]}
    InteractionKind: {type: string, enum: [note, call, meeting]}
    ContactPhone: {type: string, nullable: true, maxLength: 50}
    ContactEmail: {type: string, nullable: true, maxLength: 254, x-binding: address}
    ContactJobTitle: {type: string, nullable: true, maxLength: 200}
    CustomerAddress: {type: string, nullable: true, maxLength: 500}
    InteractionText: {type: string, minLength: 1, maxLength: 5000}
    Customer:
      type: object
      required: [id, name, phone, email, address, stage, updatedAt]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        phone: {type: string, nullable: true, x-go-pointer-to: string}
        email: {type: string, nullable: true, x-go-pointer-to: string}
        address: {type: string, nullable: true, x-go-pointer-to: string}
        stage: {$ref: '#/components/schemas/CustomerStage'}
        lastInteraction: {$ref: '#/components/schemas/LastInteraction'}
        updatedAt: {type: string, format: date-time}
        overwroteEdit: {type: boolean}
    LastInteraction:
      type: object
      required: [kind, at]
      properties:
        kind: {$ref: '#/components/schemas/InteractionKind'}
        at: {type: string, format: date-time}
    CustomerCreate:
      type: object
      required: [name]
      properties:
        id: {type: string, format: uuid}
        name: {$ref: '#/components/schemas/Name'}
        phone: {$ref: '#/components/schemas/ContactPhone'}
        email: {$ref: '#/components/schemas/ContactEmail'}
        address: {$ref: '#/components/schemas/CustomerAddress'}
        stage: {$ref: '#/components/schemas/CustomerStage'}
    CustomerUpdate:
      type: object
      properties:
        name: {$ref: '#/components/schemas/Name'}
        phone: {$ref: '#/components/schemas/ContactPhone'}
        email: {$ref: '#/components/schemas/ContactEmail'}
        address: {$ref: '#/components/schemas/CustomerAddress'}
        stage: {$ref: '#/components/schemas/CustomerStage'}
        updatedAt: {type: string, format: date-time}
        previousValues: {$ref: '#/components/schemas/PreviousValues'}
    CustomerList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Customer'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    CustomerCounts:
      type: object
      required: [lead, prospect, active, lost]
      properties:
        lead: {type: integer}
        prospect: {type: integer}
        active: {type: integer}
        lost: {type: integer}
    Contact:
      type: object
      required: [id, customerId, name, jobTitle, phone, email, updatedAt]
      properties:
        id: {type: string, format: uuid}
        customerId: {type: string, format: uuid}
        name: {type: string}
        jobTitle: {type: string, nullable: true}
        phone: {type: string, nullable: true}
        email: {type: string, nullable: true}
        updatedAt: {type: string, format: date-time}
        overwroteEdit: {type: boolean}
    ContactCreate:
      type: object
      required: [customerId, name]
      properties:
        id: {type: string, format: uuid}
        customerId: {type: string, format: uuid}
        name: {$ref: '#/components/schemas/Name'}
        jobTitle: {$ref: '#/components/schemas/ContactJobTitle'}
        phone: {$ref: '#/components/schemas/ContactPhone'}
        email: {$ref: '#/components/schemas/ContactEmail'}
    ContactUpdate:
      type: object
      properties:
        name: {$ref: '#/components/schemas/Name'}
        jobTitle: {$ref: '#/components/schemas/ContactJobTitle'}
        phone: {$ref: '#/components/schemas/ContactPhone'}
        email: {$ref: '#/components/schemas/ContactEmail'}
        updatedAt: {type: string, format: date-time}
        previousValues: {$ref: '#/components/schemas/PreviousValues'}
    ContactList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Contact'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    Interaction:
      type: object
      required: [id, customerId, memberId, kind, text, at, updatedAt]
      properties:
        id: {type: string, format: uuid}
        customerId: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/InteractionKind'}
        text: {type: string}
        at: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        overwroteEdit: {type: boolean}
    InteractionCreate:
      type: object
      required: [customerId, kind, text]
      properties:
        id: {type: string, format: uuid}
        customerId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/InteractionKind'}
        text: {$ref: '#/components/schemas/InteractionText'}
        at:
          type: string
          format: date-time
          description: When it happened; defaults to, and is capped at, the server's clock
    InteractionUpdate:
      type: object
      properties:
        kind: {$ref: '#/components/schemas/InteractionKind'}
        text: {$ref: '#/components/schemas/InteractionText'}
        updatedAt: {type: string, format: date-time}
        previousValues: {$ref: '#/components/schemas/PreviousValues'}
    InteractionList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Interaction'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    PointReason: {type: string, enum: [on_time, task_done, streak]}
    LeaderboardPeriod: {type: string, enum: [week, month, all_time]}
    BadgeKind: {type: string, enum: [early_bird, on_a_roll, finisher, points_club]}
    PointValue: {type: integer, minimum: 0, maximum: 1000}
    PointEvent:
      type: object
      required: [id, memberId, reason, points, at]
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        reason: {$ref: '#/components/schemas/PointReason'}
        points: {type: integer}
        at: {type: string, format: date-time}
        taskTitle: {type: string, description: 'With `task_done`, while `projects` is on'}
    PointEventList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PointEvent'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    PointRules:
      type: object
      required: [onTimePoints, taskDonePoints, streakPoints]
      properties:
        onTimePoints: {type: integer}
        taskDonePoints: {type: integer}
        streakPoints: {type: integer}
    PointRulesUpdate:
      type: object
      properties:
        onTimePoints: {$ref: '#/components/schemas/PointValue'}
        taskDonePoints: {$ref: '#/components/schemas/PointValue'}
        streakPoints: {$ref: '#/components/schemas/PointValue'}
    Streak:
      type: object
      description: Each multiple of `targetDayCount` earns the streak award
      required: [dayCount, targetDayCount]
      properties:
        dayCount: {type: integer, description: Consecutive scheduled days on time}
        targetDayCount: {type: integer}
    Badge:
      type: object
      description: Earned when `count` equals `targetCount`
      required: [kind, count, targetCount]
      properties:
        kind: {$ref: '#/components/schemas/BadgeKind'}
        count: {type: integer}
        targetCount: {type: integer}
    PointSummary:
      type: object
      required: [points, rank, badges, rules, latestAttendanceAwards]
      properties:
        points: {type: integer}
        rank: {type: integer}
        streak: {$ref: '#/components/schemas/Streak'}
        badges: {type: array, items: {$ref: '#/components/schemas/Badge'}}
        rules: {$ref: '#/components/schemas/PointRules'}
        latestAttendanceAwards:
          type: array
          description: The awards of the latest on-time clock-in; their `at` is its time
          items: {$ref: '#/components/schemas/PointEvent'}
    LeaderboardEntry:
      type: object
      required: [memberId, points, rank]
      properties:
        memberId: {type: string, format: uuid}
        points: {type: integer}
        rank: {type: integer, description: Members with equal points share a rank}
    Leaderboard:
      type: object
      required: [entries, ownEntry]
      properties:
        entries:
          type: array
          description: The first 200 members that have points
          items: {$ref: '#/components/schemas/LeaderboardEntry'}
        ownEntry: {$ref: '#/components/schemas/LeaderboardEntry'}
    HomePoints:
      type: object
      description: '`streak` is absent unless `attendance` and `resources` are on'
      required: [points, rank]
      properties:
        points: {type: integer}
        rank: {type: integer}
        streak: {$ref: '#/components/schemas/Streak'}
    Home:
      type: object
      required: [date]
      properties:
        date: {$ref: '#/components/schemas/Date'}
        setup: {$ref: '#/components/schemas/HomeSetup'}
        attendance: {$ref: '#/components/schemas/HomeAttendance'}
        corrections: {$ref: '#/components/schemas/HomeCorrections'}
        projects: {$ref: '#/components/schemas/HomeProjects'}
        points: {$ref: '#/components/schemas/HomePoints'}
        leave: {$ref: '#/components/schemas/HomeLeave'}
        assets: {$ref: '#/components/schemas/HomeAssets'}
        schedule: {$ref: '#/components/schemas/HomeSchedule'}
        inventory: {$ref: '#/components/schemas/HomeInventory'}
        notifications: {$ref: '#/components/schemas/HomeNotifications'}
    HomeSetup:
      type: object
      description: For admins, the first steps of a new company
      required: [hasSite, hasInvited, hasProject]
      properties:
        hasSite: {type: boolean}
        hasInvited: {type: boolean}
        hasProject: {type: boolean}
    ImportDateOrder: {type: string, enum: [day_first, month_first]}
    ImportDecimalSeparator: {type: string, enum: [point, comma]}
    ImportFirstRow: {type: string, enum: [header, data]}
    ImportResult:
      type: object
      required: [createdCount, skippedCount, errorCount, errors, skips, questions, columns, fields, preview]
      properties:
        createdCount: {type: integer}
        skippedCount: {type: integer, description: Duplicates and a totals row}
        errorCount: {type: integer, description: The number of rows with an error}
        errors:
          type: array
          description: The first 100 errors
          items: {$ref: '#/components/schemas/ImportRowMessage'}
        skips:
          type: array
          description: The first 100 skipped rows
          items: {$ref: '#/components/schemas/ImportRowMessage'}
        questions: {type: array, items: {$ref: '#/components/schemas/ImportQuestion'}}
        sheetName: {type: string, description: The worksheet that was read}
        columns: {type: array, items: {$ref: '#/components/schemas/ImportColumn'}}
        fields: {type: array, items: {$ref: '#/components/schemas/ImportField'}}
        preview:
          type: array
          description: The first 20 new rows, as they will be stored
          items: {$ref: '#/components/schemas/ImportPreviewRow'}
    ImportRefusal:
      type: object
      required: [code, message]
      properties:
        code: {type: string}
        message: {type: string}
        errors: {type: array, items: {$ref: '#/components/schemas/ImportRowMessage'}}
        questions: {type: array, items: {$ref: '#/components/schemas/ImportQuestion'}}
    ImportRowMessage:
      type: object
      required: [rowNumber, message]
      properties:
        rowNumber: {type: integer, description: As a spreadsheet program numbers it}
        message: {type: string}
    ImportQuestion:
      type: object
      required: [parameter, message, options]
      properties:
        parameter: {type: string, description: The query parameter that answers it}
        message: {type: string}
        options: {type: array, items: {$ref: '#/components/schemas/ImportOption'}}
        answer: {type: string, description: 'The value of the parameter, if it was sent'}
    ImportOption:
      type: object
      required: [value, label]
      properties:
        value: {type: string}
        label: {type: string}
    ImportColumn:
      type: object
      required: [index, header, sample]
      properties:
        index: {type: integer}
        header: {type: string}
        sample: {type: string, description: The column's first value}
    ImportField:
      type: object
      required: [name, label, columnIndex]
      properties:
        name: {type: string}
        label: {type: string}
        columnIndex: {type: integer, nullable: true}
        defaultValue: {type: string, description: What a row without a value gets}
    ImportPreviewRow:
      type: object
      required: [rowNumber, name, values]
      properties:
        rowNumber: {type: integer}
        name: {type: string}
        values: {type: array, items: {$ref: '#/components/schemas/ImportPreviewValue'}}
    ImportPreviewValue:
      type: object
      required: [label, text, isDefault]
      properties:
        label: {type: string}
        text: {type: string}
        isDefault: {type: boolean}
    MaterialUnit: {type: string, minLength: 1, maxLength: 20}
    UnitCostInput:
      type: string
      description: 0 or more, with a decimal point or comma and at most 4 decimals
      x-binding: decimal=4
      x-go-type: numeric.Input
      x-go-type-import: {path: shiftyard/server/internal/numeric}
    Material:
      type: object
      description: Employees receive no `unitCost` or `stockValue`
      required: [id, name, unit, barcode, quantity, minQuantity, lowStock, archived, updatedAt]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        unit: {type: string}
        barcode: {type: string, nullable: true}
        quantity: {$ref: '#/components/schemas/Decimal'}
        minQuantity: {$ref: '#/components/schemas/Decimal'}
        unitCost: {$ref: '#/components/schemas/Decimal'}
        stockValue: {$ref: '#/components/schemas/Decimal'}
        lowStock: {type: boolean}
        archived: {type: boolean}
        countedAt: {type: string, format: date-time, description: The latest stock count}
        updatedAt: {type: string, format: date-time}
        overwroteEdit: {type: boolean}
    MaterialCreate:
      type: object
      required: [name, unit]
      properties:
        id: {type: string, format: uuid}
        name: {$ref: '#/components/schemas/Name'}
        unit: {$ref: '#/components/schemas/MaterialUnit'}
        barcode: {type: string, nullable: true, maxLength: 100}
        quantity: {$ref: '#/components/schemas/QuantityInput'}
        minQuantity: {$ref: '#/components/schemas/QuantityInput'}
        unitCost: {$ref: '#/components/schemas/UnitCostInput'}
        at: {type: string, format: date-time, description: The time of the opening quantity}
    MaterialUpdate:
      type: object
      properties:
        name: {$ref: '#/components/schemas/Name'}
        unit: {$ref: '#/components/schemas/MaterialUnit'}
        barcode: {type: string, nullable: true, maxLength: 100}
        minQuantity: {$ref: '#/components/schemas/QuantityInput'}
        unitCost: {$ref: '#/components/schemas/UnitCostInput'}
        archived: {type: boolean, description: Only a material with quantity 0 can be archived}
        updatedAt: {type: string, format: date-time}
        previousValues: {$ref: '#/components/schemas/PreviousValues'}
    MaterialList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Material'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    StockMovementKind: {type: string, enum: [in, out, used]}
    StockMovementSource: {type: string, enum: [log, opening, count]}
    StockMovement:
      type: object
      description: Employees receive no `unitCost`. A corrected movement has `originalKind` and `originalQty`
      required: [id, materialId, projectId, memberId, kind, source, qty, at, updatedAt]
      properties:
        id: {type: string, format: uuid}
        materialId: {type: string, format: uuid}
        projectId: {type: string, format: uuid, nullable: true}
        memberId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/StockMovementKind'}
        source: {$ref: '#/components/schemas/StockMovementSource'}
        qty: {$ref: '#/components/schemas/Decimal'}
        countedQuantity: {$ref: '#/components/schemas/Decimal'}
        originalKind: {$ref: '#/components/schemas/StockMovementKind'}
        originalQty: {$ref: '#/components/schemas/Decimal'}
        unitCost: {$ref: '#/components/schemas/Decimal'}
        at: {type: string, format: date-time}
        material: {$ref: '#/components/schemas/Material'}
        updatedAt: {type: string, format: date-time}
        overwroteEdit: {type: boolean}
    StockMovementCreate:
      type: object
      required: [materialId, kind, qty]
      properties:
        id: {type: string, format: uuid}
        materialId: {type: string, format: uuid}
        projectId: {type: string, format: uuid, nullable: true}
        kind: {$ref: '#/components/schemas/StockMovementKind'}
        qty: {$ref: '#/components/schemas/QuantityInput'}
        at: {type: string, format: date-time, description: Capped at the server's clock}
    StockMovementUpdate:
      type: object
      description: A `qty` of 0 cancels the movement
      properties:
        projectId: {type: string, format: uuid, nullable: true}
        kind: {$ref: '#/components/schemas/StockMovementKind'}
        qty: {$ref: '#/components/schemas/QuantityInput'}
        updatedAt: {type: string, format: date-time}
        previousValues: {$ref: '#/components/schemas/PreviousValues'}
    StockMovementList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/StockMovement'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    StockCountCreate:
      type: object
      required: [materialId, countedQuantity]
      properties:
        id: {type: string, format: uuid}
        materialId: {type: string, format: uuid}
        countedQuantity: {$ref: '#/components/schemas/QuantityInput'}
        at: {type: string, format: date-time, description: Capped at the server's clock}
    StockSummary:
      type: object
      description: Employees receive no `stockValue`
      required: [materialCount, lowStockCount]
      properties:
        materialCount: {type: integer}
        lowStockCount: {type: integer}
        stockValue: {$ref: '#/components/schemas/Decimal'}
    MaterialUsage:
      type: object
      required: [rows]
      properties:
        rows: {type: array, items: {$ref: '#/components/schemas/MaterialUsageRow'}}
    MaterialUsageRow:
      type: object
      description: Employees receive no `cost`
      required: [materialId, name, unit, qty]
      properties:
        materialId: {type: string, format: uuid}
        name: {type: string}
        unit: {type: string}
        qty: {$ref: '#/components/schemas/Decimal'}
        cost: {$ref: '#/components/schemas/Decimal'}
    HomeInventory:
      type: object
      required: [lowStockCount, lowStockNames]
      properties:
        lowStockCount: {type: integer}
        lowStockNames: {type: array, description: The first few by name, items: {type: string}}
    InviteInput:
      type: object
      required: [role]
      properties:
        id: {type: string, format: uuid}
        role: {$ref: '#/components/schemas/Role'}
    InviteBatchInput:
      type: object
      required: [role, addresses]
      properties:
        role: {$ref: '#/components/schemas/Role'}
        addresses:
          type: string
          description: At most 200 addresses. Names and separators around them are ignored
          minLength: 1
          maxLength: 50000
    Invite:
      type: object
      required: [id, code, role, email, expiresAt, usedBy, updatedAt]
      properties:
        id: {type: string, format: uuid}
        code: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        email: {type: string, nullable: true}
        expiresAt: {type: string, format: date-time}
        usedBy: {type: string, format: uuid, nullable: true}
        updatedAt: {type: string, format: date-time}
    InviteList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Invite'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    InviteBatch:
      type: object
      required: [invites, memberAddresses, isEmailEnabled]
      properties:
        invites: {type: array, items: {$ref: '#/components/schemas/Invite'}}
        memberAddresses:
          type: array
          description: The addresses that got no invite, because they belong to members
          items: {type: string}
        isEmailEnabled: {type: boolean, description: Whether each code is sent by e-mail}
    LeaveType: {type: string, enum: [annual, sick, unpaid]}
    LeaveStatus: {type: string, enum: [pending, approved, rejected, cancelled]}
    LeaveRequest:
      type: object
      required:
        - id
        - memberId
        - type
        - startDate
        - endDate
        - startsAtNoon
        - endsAtNoon
        - days
        - status
        - note
        - createdAt
        - reviewerId
        - decidedAt
        - reason
        - cancelledBy
        - cancelledAt
        - cancelReason
        - updatedAt
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/LeaveType'}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/Date'}
        startsAtNoon: {type: boolean}
        endsAtNoon: {type: boolean}
        days: {type: number, format: double}
        status: {$ref: '#/components/schemas/LeaveStatus'}
        note: {type: string, nullable: true}
        createdAt: {type: string, format: date-time}
        reviewerId: {type: string, format: uuid, nullable: true}
        decidedAt: {type: string, format: date-time, nullable: true}
        reason: {type: string, nullable: true}
        cancelledBy: {type: string, format: uuid, nullable: true}
        cancelledAt: {type: string, format: date-time, nullable: true}
        cancelReason: {type: string, nullable: true}
        updatedAt: {type: string, format: date-time}
        impact: {$ref: '#/components/schemas/LeaveImpact'}
    LeaveImpact:
      type: object
      description: What approving a pending request would mean
      required: [balances, clashes, othersAwayCount]
      properties:
        balances:
          type: array
          description: For annual leave, one item for each year that is charged
          items: {$ref: '#/components/schemas/LeaveBalanceChange'}
        clashes:
          type: array
          description: The member's shifts during the leave, by project
          items: {$ref: '#/components/schemas/LeaveClash'}
        othersAwayCount:
          type: integer
          description: Colleagues with approved leave on any of the dates
    LeaveBalanceChange:
      type: object
      required: [year, remainingDays, remainingDaysAfter]
      properties:
        year: {type: integer}
        remainingDays: {type: number, format: double}
        remainingDaysAfter: {type: number, format: double}
    LeaveClash:
      type: object
      required: [shiftCount]
      properties:
        projectName: {type: string, description: Absent for shifts without a project}
        shiftCount: {type: integer}
    LeaveRequestList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/LeaveRequest'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    LeaveRequestCreate:
      type: object
      required: [type, startDate, endDate]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/LeaveType'}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/Date'}
        startsAtNoon: {type: boolean, description: Leaves out the morning of `startDate`}
        endsAtNoon: {type: boolean, description: Leaves out the afternoon of `endDate`}
        note: {type: string, nullable: true, maxLength: 5000}
    LeaveDecision:
      type: object
      properties:
        reason: {type: string, nullable: true, maxLength: 5000}
    LeaveRejection:
      type: object
      required: [reason]
      properties:
        reason: {type: string, minLength: 1, maxLength: 5000}
    LeaveBalance:
      type: object
      required: [year, allowanceDays, hasOwnAllowance, usedDays, pendingDays, remainingDays]
      properties:
        year: {type: integer}
        allowanceDays: {type: number, format: double}
        hasOwnAllowance: {type: boolean}
        usedDays: {type: number, format: double}
        pendingDays: {type: number, format: double}
        remainingDays:
          type: number
          format: double
          description: '`allowanceDays` less `usedDays`; pending days are not subtracted'
    LeaveAllowanceUpdate:
      type: object
      required: [days]
      properties:
        days:
          type: number
          format: double
          nullable: true
          minimum: 0
          maximum: 366
          description: Whole or half days; null for the company's allowance
    Holiday:
      type: object
      required: [id, date, name, updatedAt]
      properties:
        id: {type: string, format: uuid}
        date: {$ref: '#/components/schemas/Date'}
        name: {type: string}
        updatedAt: {type: string, format: date-time}
    HolidayList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Holiday'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    HolidayCreate:
      type: object
      required: [date, name]
      properties:
        id: {type: string, format: uuid}
        date: {$ref: '#/components/schemas/Date'}
        name: {$ref: '#/components/schemas/Name'}
    HomeLeave:
      type: object
      description: For managers, the pending requests that they may decide
      required: [approvalCount]
      properties:
        approvalCount: {type: integer}
        oldestCreatedAt: {type: string, format: date-time}
    MemberUpdate:
      type: object
      properties:
        name: {$ref: '#/components/schemas/Name'}
        role: {$ref: '#/components/schemas/Role'}
        active: {type: boolean}
    ProfileUpdate:
      type: object
      required: [name]
      properties:
        name: {$ref: '#/components/schemas/Name'}
    Member:
      type: object
      required: [id, name, role, active, updatedAt]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        active: {type: boolean}
        email: {type: string, description: Only for the member and for admins}
        erasedAt: {type: string, format: date-time, description: Only for an erased member}
        erasureRequestedAt:
          type: string
          format: date-time
          description: When they asked for erasure. Only for the member and for admins
        points: {type: integer, description: Only for the member and for admins}
        updatedAt: {type: string, format: date-time}
    MemberList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Member'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    Notification:
      type: object
      required: [id, kind, title, body, entity, entityId, createdAt, readAt, updatedAt]
      properties:
        id: {type: string, format: uuid}
        kind: {type: string, description: 'Such as `low_stock`'}
        module: {$ref: '#/components/schemas/Module'}
        title: {type: string}
        body: {type: string}
        entity: {type: string, description: 'The type of the record, such as `material`'}
        entityId: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
        readAt: {type: string, format: date-time, nullable: true}
        updatedAt: {type: string, format: date-time}
    NotificationList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Notification'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    NotificationReadAll:
      type: object
      properties:
        until:
          type: string
          format: date-time
          description: Notifications created later stay unread; the server's clock by default
    PushTokenRegistration:
      type: object
      required: [token]
      properties:
        token: {type: string, minLength: 1, maxLength: 4096}
    HomeNotifications:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: {type: integer}
    PayRate:
      type: object
      required: [id, memberId, hourlyCost, validFrom, updatedAt]
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        hourlyCost: {$ref: '#/components/schemas/Decimal'}
        validFrom: {$ref: '#/components/schemas/Date'}
        updatedAt: {type: string, format: date-time}
        overwroteEdit: {type: boolean}
    PayRateCreate:
      type: object
      required: [memberId, hourlyCost, validFrom]
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        hourlyCost: {$ref: '#/components/schemas/MoneyInput'}
        validFrom: {$ref: '#/components/schemas/Date'}
    PayRateUpdate:
      type: object
      properties:
        hourlyCost: {$ref: '#/components/schemas/MoneyInput'}
        validFrom: {$ref: '#/components/schemas/Date'}
        updatedAt: {type: string, format: date-time}
        previousValues: {$ref: '#/components/schemas/PreviousValues'}
    PayRateList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PayRate'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    MemberExport:
      type: object
      required: [exportedAt, companyName, member, records]
      properties:
        exportedAt: {type: string, format: date-time}
        companyName: {type: string}
        member: {$ref: '#/components/schemas/Member'}
        records:
          type: object
          description: The rows of each kind of record, such as `workSessions`
          additionalProperties: {type: array, items: {type: object}}
    AuditLog:
      type: object
      required: [id, memberId, action, entity, entityId, at]
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid, nullable: true, description: Null for a job}
        action: {type: string}
        entity: {type: string}
        entityId: {type: string, format: uuid}
        at: {type: string, format: date-time}
    AuditLogList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AuditLog'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    ProjectStatus: {type: string, enum: [planned, active, on_hold, done, archived]}
    TaskStatus: {type: string, enum: [todo, doing, done]}
    ProjectBudgetInput:
      type: string
      nullable: true
      description: As MoneyInput; null for no budget
      x-binding: decimal=2
      x-go-type: numeric.Input
      x-go-type-import: {path: shiftyard/server/internal/numeric}
    Project:
      type: object
      required:
        - id
        - name
        - customerId
        - customerName
        - status
        - startDate
        - deadline
        - taskCount
        - doneTaskCount
        - progress
        - overdue
        - memberIds
        - updatedAt
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        customerId: {type: string, format: uuid, nullable: true}
        customerName: {type: string, nullable: true, description: Null while `crm` is off}
        status: {$ref: '#/components/schemas/ProjectStatus'}
        startDate: {$ref: '#/components/schemas/NullableDate'}
        deadline: {$ref: '#/components/schemas/NullableDate'}
        budget:
          type: string
          nullable: true
          description: Absent for employees
          x-go-type: decimal.Decimal
          x-go-type-import: {path: github.com/shopspring/decimal}
        taskCount: {type: integer}
        doneTaskCount: {type: integer}
        progress: {type: integer, description: 'Percent, rounded down'}
        overdue: {type: boolean}
        memberIds:
          type: array
          description: Members with an open task, or with an assignment that ends today or later
          items: {type: string, format: uuid}
        updatedAt: {type: string, format: date-time}
        overwroteEdit: {type: boolean}
    ProjectList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Project'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    ProjectCreate:
      type: object
      required: [name]
      properties:
        id: {type: string, format: uuid}
        name: {$ref: '#/components/schemas/Name'}
        customerId: {type: string, format: uuid, nullable: true}
        status: {$ref: '#/components/schemas/ProjectStatus'}
        startDate: {$ref: '#/components/schemas/NullableDate'}
        deadline: {$ref: '#/components/schemas/NullableDate'}
        budget: {$ref: '#/components/schemas/ProjectBudgetInput'}
    ProjectUpdate:
      type: object
      properties:
        name: {$ref: '#/components/schemas/Name'}
        customerId: {type: string, format: uuid, nullable: true}
        status: {$ref: '#/components/schemas/ProjectStatus'}
        startDate: {$ref: '#/components/schemas/NullableDate'}
        deadline: {$ref: '#/components/schemas/NullableDate'}
        budget: {$ref: '#/components/schemas/ProjectBudgetInput'}
        updatedAt: {type: string, format: date-time}
        previousValues: {$ref: '#/components/schemas/PreviousValues'}
    Task:
      type: object
      required: [id, projectId, title, assigneeId, status, dueDate, updatedAt]
      properties:
        id: {type: string, format: uuid}
        projectId: {type: string, format: uuid}
        title: {type: string}
        assigneeId: {type: string, format: uuid, nullable: true, x-go-pointer-to: openapi_types.UUID}
        status: {$ref: '#/components/schemas/TaskStatus'}
        dueDate: {type: string, format: date, nullable: true, x-go-pointer-to: civil.Date}
        createdBy: {type: string, format: uuid}
        updatedAt: {type: string, format: date-time}
        overwroteEdit: {type: boolean}
    TaskList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Task'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    TaskCreate:
      type: object
      required: [projectId, title]
      properties:
        id: {type: string, format: uuid}
        projectId: {type: string, format: uuid}
        title: {$ref: '#/components/schemas/Name'}
        assigneeId: {type: string, format: uuid, nullable: true}
        status: {$ref: '#/components/schemas/TaskStatus'}
        dueDate: {$ref: '#/components/schemas/NullableDate'}
    TaskUpdate:
      type: object
      properties:
        title: {$ref: '#/components/schemas/Name'}
        assigneeId: {type: string, format: uuid, nullable: true}
        status: {$ref: '#/components/schemas/TaskStatus'}
        dueDate: {$ref: '#/components/schemas/NullableDate'}
        updatedAt: {type: string, format: date-time}
        previousValues: {$ref: '#/components/schemas/PreviousValues'}
    HomeProjects:
      type: object
      required: [openTasks]
      properties:
        openTasks:
          type: array
          description: The caller's next five open tasks, outside archived projects
          items: {$ref: '#/components/schemas/HomeTask'}
        overdue: {$ref: '#/components/schemas/HomeOverdueProjects'}
    HomeTask:
      type: object
      required: [task, projectName]
      properties:
        task: {$ref: '#/components/schemas/Task'}
        projectName: {type: string}
    HomeOverdueProjects:
      type: object
      description: For managers, if any project is overdue. It names the one with the earliest deadline
      required: [count, projectId, name, deadline]
      properties:
        count: {type: integer}
        projectId: {type: string, format: uuid}
        name: {type: string}
        deadline: {$ref: '#/components/schemas/Date'}
    ReportFileFormat: {type: string, enum: [json, csv]}
    ReportDecimalStyle: {type: string, enum: [point, comma]}
    HoursGrouping: {type: string, enum: [member, project]}
    ChartInterval: {type: string, enum: [day, week, month, quarter]}
    ChartUnit: {type: string, enum: [seconds, days, money, count, percent]}
    ReportChart:
      type: object
      required: [interval, unit, points]
      properties:
        interval: {$ref: '#/components/schemas/ChartInterval'}
        unit: {$ref: '#/components/schemas/ChartUnit'}
        points: {type: array, items: {$ref: '#/components/schemas/ChartPoint'}}
    ChartPoint:
      type: object
      required: [from, to, value]
      properties:
        from: {$ref: '#/components/schemas/Date'}
        to: {$ref: '#/components/schemas/Date'}
        value: {$ref: '#/components/schemas/Decimal'}
    HoursReport:
      type: object
      required: [rows, totalSeconds, unconfirmedSeconds, flags, openSessionCount]
      properties:
        rows: {type: array, items: {$ref: '#/components/schemas/HoursRow'}}
        totalSeconds: {type: integer}
        unconfirmedSeconds: {type: integer}
        flags: {$ref: '#/components/schemas/SessionFlagCounts'}
        openSessionCount: {type: integer, description: 'Work sessions without a clock-out; not in the hours'}
        chart: {$ref: '#/components/schemas/ReportChart'}
    HoursRow:
      type: object
      description: Only a member with a flagged work session has `flags`
      required: [id, name, durationSeconds, unconfirmedSeconds]
      properties:
        id:
          type: string
          format: uuid
          nullable: true
          description: Null for Unassigned
          x-go-pointer-to: openapi_types.UUID
        name: {type: string}
        durationSeconds: {type: integer}
        unconfirmedSeconds: {type: integer}
        flags: {$ref: '#/components/schemas/SessionFlagCounts'}
    SessionFlagCounts:
      type: object
      required: [autoClosedCount, unconfirmedCount, offlineCount, correctedCount]
      properties:
        autoClosedCount: {type: integer}
        unconfirmedCount: {type: integer}
        offlineCount: {type: integer}
        correctedCount: {type: integer}
    ProjectReport:
      type: object
      required: [rows, finishedTaskCount, chart]
      properties:
        rows: {type: array, items: {$ref: '#/components/schemas/ProjectReportRow'}}
        finishedTaskCount: {type: integer}
        chart: {$ref: '#/components/schemas/ReportChart'}
    ProjectReportRow:
      type: object
      required: [id, name, status, deadline, overdue, progress, taskCount, doneTaskCount, finishedTaskCount]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        status: {$ref: '#/components/schemas/ProjectStatus'}
        deadline: {$ref: '#/components/schemas/NullableDate'}
        overdue: {type: boolean}
        progress: {type: integer}
        taskCount: {type: integer}
        doneTaskCount: {type: integer}
        finishedTaskCount: {type: integer, description: 'Tasks finished in the range'}
    LeaveReport:
      type: object
      required: [rows, totalDays, chart]
      properties:
        rows: {type: array, items: {$ref: '#/components/schemas/LeaveReportRow'}}
        totalDays: {type: number, format: double}
        chart: {$ref: '#/components/schemas/ReportChart'}
    LeaveReportRow:
      type: object
      required: [id, name, annualDays, sickDays, unpaidDays, totalDays]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        annualDays: {type: number, format: double}
        sickDays: {type: number, format: double}
        unpaidDays: {type: number, format: double}
        totalDays: {type: number, format: double}
    StockReport:
      type: object
      required: [rows, totalValue, chart]
      properties:
        rows: {type: array, items: {$ref: '#/components/schemas/StockReportRow'}}
        totalValue: {$ref: '#/components/schemas/Decimal'}
        chart: {$ref: '#/components/schemas/ReportChart'}
    StockReportRow:
      type: object
      description: '`inQuantity`, `outQuantity` and `usedQuantity` are the movements in the range'
      required: [id, name, unit, quantity, unitCost, value, inQuantity, outQuantity, usedQuantity]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        unit: {type: string}
        quantity: {$ref: '#/components/schemas/Decimal'}
        unitCost: {$ref: '#/components/schemas/Decimal'}
        value: {$ref: '#/components/schemas/Decimal'}
        inQuantity: {$ref: '#/components/schemas/Decimal'}
        outQuantity: {$ref: '#/components/schemas/Decimal'}
        usedQuantity: {$ref: '#/components/schemas/Decimal'}
    PointsReport:
      type: object
      required: [rows, totalPoints, chart]
      properties:
        rows: {type: array, items: {$ref: '#/components/schemas/PointsReportRow'}}
        totalPoints: {type: integer}
        chart: {$ref: '#/components/schemas/ReportChart'}
    PointsReportRow:
      type: object
      required: [id, name, rank, points]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        rank: {type: integer}
        points: {type: integer}
    PointsBreakdown:
      type: object
      required: [rows]
      properties:
        rows: {type: array, items: {$ref: '#/components/schemas/PointsBreakdownRow'}}
    PointsBreakdownRow:
      type: object
      required: [reason, awardCount, points]
      properties:
        reason: {$ref: '#/components/schemas/PointReason'}
        awardCount: {type: integer}
        points: {type: integer}
    TeamReport:
      type: object
      description: '`shifts` needs `resources`; the chart then shows punctuality, and otherwise hours'
      required: [rows, workedSeconds, chart]
      properties:
        rows: {type: array, items: {$ref: '#/components/schemas/TeamReportRow'}}
        workedSeconds: {type: integer}
        shifts: {$ref: '#/components/schemas/ShiftStatistics'}
        chart: {$ref: '#/components/schemas/ReportChart'}
    TeamReportRow:
      type: object
      required: [id, name, workedSeconds]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        workedSeconds: {type: integer}
        shifts: {$ref: '#/components/schemas/ShiftStatistics'}
        finishedTaskCount: {type: integer, description: 'Needs `projects`'}
        points: {type: integer, description: 'Needs `gamification`'}
    ShiftStatistics:
      type: object
      required: [plannedSeconds, onTimeCount, lateCount, missedShiftCount]
      properties:
        plannedSeconds: {type: integer, description: 'Past days, and today once it has worked hours'}
        onTimeCount: {type: integer}
        lateCount: {type: integer}
        onTimePercent: {type: integer, description: 'Absent without a clock-in for a shift'}
        missedShiftCount: {type: integer}
    ProjectCosts:
      type: object
      description: '`labour` needs `attendance` and `resources`, and `materialCost` needs `inventory`'
      required: [totalCost]
      properties:
        totalCost: {$ref: '#/components/schemas/Decimal'}
        budget: {$ref: '#/components/schemas/Decimal'}
        labour: {$ref: '#/components/schemas/LabourCosts'}
        materialCost: {$ref: '#/components/schemas/Decimal'}
    LabourCosts:
      type: object
      required: [cost, durationSeconds, unconfirmedSeconds, unratedSeconds, unratedMemberIds]
      properties:
        cost: {$ref: '#/components/schemas/Decimal'}
        durationSeconds: {type: integer}
        unconfirmedSeconds: {type: integer}
        unratedSeconds: {type: integer, description: 'The part of `durationSeconds` that has no pay rate and is not in `cost`'}
        unratedMemberIds: {type: array, items: {type: string, format: uuid}}
    Assignment:
      type: object
      required: [id, projectId, memberId, assetId, isRepeated, start, end, conflicts, updatedAt]
      properties:
        id: {type: string, format: uuid}
        projectId: {type: string, format: uuid, nullable: true}
        memberId: {type: string, format: uuid, nullable: true}
        assetId: {type: string, format: uuid, nullable: true}
        isRepeated: {type: boolean}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        conflicts: {type: array, items: {$ref: '#/components/schemas/AssignmentConflict'}}
        updatedAt: {type: string, format: date-time}
        overwroteEdit: {type: boolean}
    AssignmentList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Assignment'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
    AssignmentConflictKind: {type: string, enum: [overlap, leave, maintenance, retired]}
    AssignmentConflict:
      type: object
      description: One reason why a member or an asset is not free
      required: [kind]
      properties:
        kind: {$ref: '#/components/schemas/AssignmentConflictKind'}
        memberId: {type: string, format: uuid}
        assetId: {type: string, format: uuid}
        assignmentId: {type: string, format: uuid, description: The overlapping assignment}
        projectId: {type: string, format: uuid, description: Its project}
        start: {type: string, format: date-time, description: Of that assignment or the leave}
        end: {type: string, format: date-time}
    AssignmentCreate:
      type: object
      description: Needs exactly one of `memberId` and `assetId`; lasts at most 31 days
      required: [start, end]
      properties:
        id: {type: string, format: uuid}
        projectId: {type: string, format: uuid, nullable: true}
        memberId: {type: string, format: uuid, nullable: true}
        assetId: {type: string, format: uuid, nullable: true}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        confirmConflicts: {type: boolean, x-go-type-skip-optional-pointer: true}
    AssignmentUpdate:
      type: object
      properties:
        projectId: {type: string, format: uuid, nullable: true}
        memberId: {type: string, format: uuid, nullable: true}
        assetId: {type: string, format: uuid, nullable: true}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        confirmConflicts: {type: boolean, x-go-type-skip-optional-pointer: true}
        updatedAt: {type: string, format: date-time}
        previousValues: {$ref: '#/components/schemas/PreviousValues'}
    AssignmentRepeat:
      type: object
      description: Repeats the wall-clock times on `weekdays`, from the date of `start` to `until`
      required: [weekdays, until]
      properties:
        weekdays:
          type: array
          description: 1 is Monday and 7 is Sunday
          minItems: 1
          maxItems: 7
          items: {type: integer, minimum: 1, maximum: 7}
        until: {$ref: '#/components/schemas/Date'}
    AssignmentSeriesCreate:
      type: object
      required: [start, end]
      properties:
        id: {type: string, format: uuid, description: Becomes the ID of the first assignment}
        projectId: {type: string, format: uuid, nullable: true}
        memberIds:
          type: array
          maxItems: 500
          items: {type: string, format: uuid}
          x-go-type-skip-optional-pointer: true
        assetIds:
          type: array
          maxItems: 500
          items: {type: string, format: uuid}
          x-go-type-skip-optional-pointer: true
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        repeat: {$ref: '#/components/schemas/AssignmentRepeat'}
        confirmConflicts: {type: boolean, x-go-type-skip-optional-pointer: true}
    AssignmentSeries:
      type: object
      required: [id, assignmentCount]
      properties:
        id: {type: string, format: uuid}
        assignmentCount: {type: integer}
    AssignmentSeriesPreview:
      type: object
      required: [assignmentCount, conflicts]
      properties:
        assignmentCount: {type: integer}
        conflicts: {type: array, items: {$ref: '#/components/schemas/AssignmentConflict'}}
    Calendar:
      type: object
      required: [assignments, deadlines, leave, holidays]
      properties:
        assignments: {type: array, items: {$ref: '#/components/schemas/CalendarAssignment'}}
        deadlines: {type: array, items: {$ref: '#/components/schemas/CalendarDeadline'}}
        leave: {type: array, items: {$ref: '#/components/schemas/CalendarLeave'}}
        holidays: {type: array, items: {$ref: '#/components/schemas/CalendarHoliday'}}
    CalendarAssignment:
      type: object
      description: An assignment without its empty fields, because a week can hold thousands
      required: [id, start, end]
      properties:
        id: {type: string, format: uuid}
        projectId: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        assetId: {type: string, format: uuid}
        isRepeated: {type: boolean, x-go-type-skip-optional-pointer: true}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        conflicts:
          type: array
          items: {$ref: '#/components/schemas/AssignmentConflict'}
          x-go-type-skip-optional-pointer: true
    CalendarDeadline:
      type: object
      description: A task that is not done, in a project that is not archived
      required: [id, projectId, title, dueDate]
      properties:
        id: {type: string, format: uuid}
        projectId: {type: string, format: uuid}
        title: {type: string}
        assigneeId: {type: string, format: uuid}
        dueDate: {$ref: '#/components/schemas/Date'}
    CalendarLeave:
      type: object
      description: Approved leave
      required: [id, memberId, startDate, endDate, start, end]
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        type: {type: string, description: Only for the member and for managers}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/Date'}
        start: {type: string, format: date-time, description: 'Midnight, or noon for a half day'}
        end: {type: string, format: date-time}
    CalendarHoliday:
      type: object
      required: [date, name]
      properties:
        date: {$ref: '#/components/schemas/Date'}
        name: {type: string}
    ProjectResources:
      type: object
      required: [members, assets]
      properties:
        members: {type: array, items: {$ref: '#/components/schemas/ProjectResource'}}
        assets: {type: array, items: {$ref: '#/components/schemas/ProjectResource'}}
    ProjectResource:
      type: object
      required: [id, nextStart, assignmentCount]
      properties:
        id: {type: string, format: uuid, description: Of the member or the asset}
        nextStart: {type: string, format: date-time}
        assignmentCount: {type: integer}
    HomeSchedule:
      type: object
      required: [shifts]
      properties:
        shifts:
          type: array
          description: The caller's assignments that touch today
          items: {$ref: '#/components/schemas/HomeScheduleShift'}
        nextStart:
          type: string
          format: date-time
          description: Without a shift today, the start of the next one
    HomeScheduleShift:
      type: object
      required: [id, start, end, colleagueIds, colleagueCount]
      properties:
        id: {type: string, format: uuid}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        projectId: {type: string, format: uuid}
        projectName: {type: string}
        colleagueIds:
          type: array
          description: Up to two members who work on the project at the same time
          items: {type: string, format: uuid}
        colleagueCount: {type: integer}
    Site:
      type: object
      required: [id, name, active, updatedAt]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        active: {type: boolean}
        qrSecret: {type: string, description: Only for admins}
        updatedAt: {type: string, format: date-time}
        overwroteEdit: {type: boolean}
    SiteCreate:
      type: object
      required: [name]
      properties:
        id: {type: string, format: uuid}
        name: {$ref: '#/components/schemas/Name'}
    SiteUpdate:
      type: object
      properties:
        name: {$ref: '#/components/schemas/Name'}
        active: {type: boolean}
        updatedAt: {type: string, format: date-time}
        previousValues: {$ref: '#/components/schemas/PreviousValues'}
    SiteList:
      type: object
      required: [items, nextCursor, deletedIds, syncedAt]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Site'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        deletedIds: {$ref: '#/components/schemas/DeletedIDs'}
        syncedAt: {type: string, format: date-time}
