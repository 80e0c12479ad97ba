openapi: 3.0.3

info:
  title: Pawhail API
  version: 1.0.0
  description:
    The API that the Pawhail app calls. The client generates record ids, and creating an id
    again returns the stored record. Another owner's record answers 404. Lengths count Unicode code
    points.

security:
  - bearerAuth: []

paths:
  /auth/code:
    post:
      tags: [auth]
      operationId: requestSignInCode
      summary: Send a six-digit sign-in code by e-mail
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /auth/verify:
    post:
      tags: [auth]
      operationId: verifySignInCode
      summary: Exchange a sign-in code for a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/google:
    post:
      tags: [auth]
      operationId: signInWithGoogle
      summary: Exchange a Google ID token for a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GoogleSignIn' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/session:
    delete:
      tags: [auth]
      operationId: deleteSession
      summary: Sign out, revoking the session and its push token
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /capabilities:
    get:
      tags: [account]
      operationId: getCapabilities
      summary: Get the configured alert channels and chip databases
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Capabilities' }
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      tags: [account]
      operationId: getUser
      summary: Get the signed-in user
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      tags: [account]
      operationId: updateUser
      summary: Change the given settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [account]
      operationId: deleteUser
      summary: Delete the account with all records and files
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /me/phone/code:
    post:
      tags: [account]
      operationId: requestPhoneCode
      summary: Set the phone number and send it a verification code
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhoneCodeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /me/phone/verify:
    post:
      tags: [account]
      operationId: verifyPhoneCode
      summary: Verify the phone number
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhoneVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /me/device:
    put:
      tags: [account]
      operationId: registerDevice
      summary: Set this session's push token
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRegistration' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [account]
      operationId: unregisterDevice
      summary: Delete this session's push token
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /me/unread-counts:
    get:
      tags: [account]
      operationId: getUnreadCounts
      summary: Count unopened alerts and unread messages, each up to 100
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCounts' }
        default: { $ref: '#/components/responses/Problem' }

  /me/test-alert:
    post:
      tags: [account]
      operationId: sendTestAlert
      summary: Send a test alert on every enabled channel
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TestAlert' }
        default: { $ref: '#/components/responses/Problem' }

  /me/export:
    get:
      tags: [account]
      operationId: exportAccount
      summary: Download all records and files as a ZIP archive
      responses:
        '200':
          description: OK
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /backup-contacts:
    get:
      tags: [account]
      operationId: listBackupContacts
      summary: List backup contacts, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BackupContactPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [account]
      operationId: createBackupContact
      summary: Invite a backup contact (at most three)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BackupContactCreate' }
      responses:
        '201':
          description: Created, or already stored under this id
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BackupContact' }
        default: { $ref: '#/components/responses/Problem' }

  /backup-contacts/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      tags: [account]
      operationId: deleteBackupContact
      summary: Delete a backup contact
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /pets:
    get:
      tags: [pets]
      operationId: listPets
      summary: List pets, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PetPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [pets]
      operationId: createPet
      summary: Create a pet
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PetCreate' }
      responses:
        '201':
          description: Created, or already stored under this id
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Pet' }
        default: { $ref: '#/components/responses/Problem' }

  /pets/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      tags: [pets]
      operationId: getPet
      summary: Get a pet
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Pet' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      tags: [pets]
      operationId: updatePet
      summary: Change the given fields of a pet
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PetUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Pet' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [pets]
      operationId: deletePet
      summary: Delete a pet
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /pets/{id}/preview-link:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      tags: [pets]
      operationId: createPreviewLink
      summary: Get a link that previews the public page
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PreviewLink' }
        default: { $ref: '#/components/responses/Problem' }

  /tags:
    get:
      tags: [tags]
      operationId: listTags
      summary: List tags, newest first
      parameters:
        - $ref: '#/components/parameters/PetId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TagPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [tags]
      operationId: createTag
      summary: Create a tag
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TagCreate' }
      responses:
        '201':
          description: Created, or already stored under this id
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tag' }
        default: { $ref: '#/components/responses/Problem' }

  /tags/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      tags: [tags]
      operationId: updateTag
      summary: Change the given fields of a tag
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TagUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tag' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [tags]
      operationId: deleteTag
      summary: Remove a tag from its pet; the code stays deactivated
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /scans:
    get:
      tags: [scans]
      operationId: listScanEvents
      summary: List scan events, newest first
      parameters:
        - $ref: '#/components/parameters/PetId'
        - name: locatedSince
          in: query
          schema: { type: string, format: date-time }
          description: Only events whose location was shared at or after this time.
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanEventPage' }
        default: { $ref: '#/components/responses/Problem' }

  /me/routine-alerts/open:
    post:
      tags: [scans]
      operationId: openRoutineAlerts
      summary: Mark as seen the alerts that have nothing from a finder and no escalation
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScanEventOpen' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /scans/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      tags: [scans]
      operationId: getScanEvent
      summary: Get a scan event with its messages and deliveries
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanEventDetail' }
        default: { $ref: '#/components/responses/Problem' }

  /scans/{id}/open:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      tags: [scans]
      operationId: openScanEvent
      summary: Mark an alert as seen, which cancels its escalation
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScanEventOpen' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /scans/{id}/messages:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      tags: [scans]
      operationId: createScanMessage
      summary: Reply to the finder
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScanMessageCreate' }
      responses:
        '201':
          description: Created, or already stored under this id
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanMessage' }
        default: { $ref: '#/components/responses/Problem' }

  /chips:
    get:
      tags: [chips]
      operationId: listMicrochips
      summary: List microchips, newest first
      parameters:
        - $ref: '#/components/parameters/PetId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MicrochipPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [chips]
      operationId: createMicrochip
      summary: Create a microchip
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MicrochipCreate' }
      responses:
        '201':
          description: Created, or already stored under this id
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Microchip' }
        default: { $ref: '#/components/responses/Problem' }

  /chips/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      tags: [chips]
      operationId: deleteMicrochip
      summary: Delete a microchip
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /chips/{id}/retry:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      tags: [chips]
      operationId: retryChipSync
      summary: Restart the sync with one outside database
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChipSyncRetry' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /files:
    post:
      tags: [files]
      operationId: uploadFile
      summary: Upload a file of up to 25 MB
      description: A file belongs to one document, photo or post. An unused file is deleted after 24 hours.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredFile' }
        default: { $ref: '#/components/responses/Problem' }

  /files/{key}:
    get:
      tags: [files]
      operationId: downloadFile
      summary: Download one of the caller's files
      parameters:
        - name: key
          in: path
          required: true
          schema: { type: string }
        - name: thumbnail
          in: query
          schema: { type: boolean }
          description: For a photo, return its thumbnail.
      responses:
        '200':
          description: OK
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /documents:
    get:
      tags: [care]
      operationId: listDocuments
      summary: List documents, newest first
      parameters:
        - $ref: '#/components/parameters/PetId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [care]
      operationId: createDocument
      summary: Create a document
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentCreate' }
      responses:
        '201':
          description: Created, or already stored under this id
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }

  /documents/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      tags: [care]
      operationId: updateDocument
      summary: Change the given fields of a document
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [care]
      operationId: deleteDocument
      summary: Delete a document
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /photos:
    get:
      tags: [care]
      operationId: listPhotos
      summary: List photos, newest first
      parameters:
        - $ref: '#/components/parameters/PetId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [care]
      operationId: createPhoto
      summary: Create a photo
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhotoCreate' }
      responses:
        '201':
          description: Created, or already stored under this id
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Problem' }

  /photos/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      tags: [care]
      operationId: deletePhoto
      summary: Delete a photo
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /weights:
    get:
      tags: [care]
      operationId: listWeightEntries
      summary: List weight entries, latest date first
      parameters:
        - $ref: '#/components/parameters/PetId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeightEntryPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [care]
      operationId: createWeightEntry
      summary: Create a weight entry
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WeightEntryCreate' }
      responses:
        '201':
          description: Created, or already stored under this id
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeightEntry' }
        default: { $ref: '#/components/responses/Problem' }

  /weights/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      tags: [care]
      operationId: updateWeightEntry
      summary: Change the given fields of a weight entry
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WeightEntryUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeightEntry' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [care]
      operationId: deleteWeightEntry
      summary: Delete a weight entry
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /reminders:
    get:
      tags: [care]
      operationId: listReminders
      summary: List reminders, latest due first
      parameters:
        - $ref: '#/components/parameters/PetId'
        - name: done
          in: query
          schema: { type: boolean }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReminderPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [care]
      operationId: createReminder
      summary: Create a reminder
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReminderCreate' }
      responses:
        '201':
          description: Created, or already stored under this id
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reminder' }
        default: { $ref: '#/components/responses/Problem' }

  /reminders/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      tags: [care]
      operationId: updateReminder
      summary: Change the given fields of a reminder
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReminderUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reminder' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [care]
      operationId: deleteReminder
      summary: Delete a reminder
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /reminders/{id}/complete:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      tags: [care]
      operationId: completeReminder
      summary: Mark a reminder done and create its next occurrence, once
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReminderCompletion' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reminder' }
        default: { $ref: '#/components/responses/Problem' }

  /posts:
    get:
      tags: [community]
      operationId: listPosts
      summary: List posts, newest first
      parameters:
        - name: authorId
          in: query
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [community]
      operationId: createPost
      summary: Create a post
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostCreate' }
      responses:
        '201':
          description: Created, or already stored under this id
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Problem' }

  /posts/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      tags: [community]
      operationId: getPost
      summary: Get a post
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [community]
      operationId: deletePost
      summary: Delete a post
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /posts/{id}/photo:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      tags: [community]
      operationId: downloadPostPhoto
      summary: Download a post's photo
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /posts/{id}/comments:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      tags: [community]
      operationId: listComments
      summary: List comments, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [community]
      operationId: createComment
      summary: Comment on a post
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommentCreate' }
      responses:
        '201':
          description: Created, or already stored under this id
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
        default: { $ref: '#/components/responses/Problem' }

  /comments/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      tags: [community]
      operationId: deleteComment
      summary: Delete a comment
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /owners/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    get:
      tags: [community]
      operationId: getOwnerCard
      summary: Get an owner's public card
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnerCard' }
        default: { $ref: '#/components/responses/Problem' }

  /conversations:
    get:
      tags: [community]
      operationId: listConversations
      summary: List conversations, latest message first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationPage' }
        default: { $ref: '#/components/responses/Problem' }

  /conversations/{userId}/read:
    parameters:
      - $ref: '#/components/parameters/UserId'
    post:
      tags: [community]
      operationId: markConversationRead
      summary: Mark the messages from one owner as read
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConversationRead' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /messages:
    get:
      tags: [community]
      operationId: listMessages
      summary: List the caller's messages, newest first
      parameters:
        - name: peerId
          in: query
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [community]
      operationId: createMessage
      summary: Send a message to another owner
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageCreate' }
      responses:
        '201':
          description: Created, or already stored under this id
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Problem' }

  /blocks:
    get:
      tags: [community]
      operationId: listBlockedOwners
      summary: List the owners whom the caller has blocked
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnerCardPage' }
        default: { $ref: '#/components/responses/Problem' }

  /blocks/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    put:
      tags: [community]
      operationId: blockOwner
      summary: Block an owner, in both directions
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [community]
      operationId: unblockOwner
      summary: Unblock an owner
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

  /reports:
    post:
      tags: [community]
      operationId: createReport
      summary: Report a user, post or comment to the operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportCreate' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    UserId:
      name: userId
      in: path
      required: true
      schema: { type: string, format: uuid }
    PetId:
      name: petId
      in: query
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      schema: { type: string }
      description: '`nextCursor` of the previous page.'
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 500 }
      description: Page size; 50 when absent.
  responses:
    Problem:
      description: Error
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      description: RFC 9457 problem details.
      required: [type, title, status, code, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }

    ErrorCode:
      type: string
      enum:
        [
          invalid_request,
          unauthorized,
          invalid_code,
          email_code_required,
          not_found,
          conflict,
          rate_limited,
          unavailable,
          internal,
          request_too_large,
          file_empty,
          file_in_use,
          image_unsupported,
          image_corrupt,
          image_too_large,
          tag_unknown,
          tag_already_linked,
          tag_deactivated,
          chip_already_registered,
          blocked,
          backup_contact_limit,
          backup_contact_duplicate,
          sms_unavailable,
        ]

    FieldError:
      type: object
      required: [field, code]
      properties:
        field: { type: string, description: 'Dotted path, such as `contact.phone`.' }
        code: { $ref: '#/components/schemas/FieldErrorCode' }

    FieldErrorCode:
      type: string
      enum:
        [
          required,
          invalid,
          too_long,
          out_of_range,
          future_date,
          invalid_email,
          invalid_phone,
          invalid_tag_code,
          chip_digit_missing,
          chip_digit_extra,
          chip_rounded,
          chip_invalid_length,
          chip_invalid_character,
        ]

    Locale:
      type: string
      enum: [en, es]

    WeightUnit:
      type: string
      enum: [kg, lb]

    Channel:
      type: string
      enum: [push, sms, email]

    Platform:
      type: string
      enum: [ios, android]

    SignInCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
        locale: { $ref: '#/components/schemas/Locale' }

    SignInVerification:
      type: object
      description: '`locale` and `units` apply to a new account only.'
      additionalProperties: false
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 32 }
        locale: { $ref: '#/components/schemas/Locale' }
        units: { $ref: '#/components/schemas/WeightUnit' }

    GoogleSignIn:
      type: object
      description: '`locale` and `units` apply to a new account only.'
      additionalProperties: false
      required: [idToken]
      properties:
        idToken: { type: string, maxLength: 8192 }
        locale: { $ref: '#/components/schemas/Locale' }
        units: { $ref: '#/components/schemas/WeightUnit' }

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    User:
      type: object
      required:
        [
          id,
          email,
          displayName,
          phone,
          phoneVerified,
          units,
          locale,
          pushEnabled,
          smsEnabled,
          contactsConfirmedAt,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string, description: Empty until the user chooses one. }
        phone: { type: string, nullable: true }
        phoneVerified: { type: boolean }
        units: { $ref: '#/components/schemas/WeightUnit' }
        locale: { $ref: '#/components/schemas/Locale' }
        pushEnabled: { type: boolean }
        smsEnabled: { type: boolean }
        contactsConfirmedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }

    UserUpdate:
      type: object
      additionalProperties: false
      properties:
        displayName: { type: string, maxLength: 50 }
        units: { $ref: '#/components/schemas/WeightUnit' }
        locale: { $ref: '#/components/schemas/Locale' }
        pushEnabled: { type: boolean }
        smsEnabled: { type: boolean }
        contactsConfirmedAt: { type: string, format: date-time }

    PhoneCodeRequest:
      type: object
      additionalProperties: false
      required: [phone]
      properties:
        phone: { type: string, maxLength: 40 }

    PhoneVerification:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { type: string, maxLength: 32 }

    DeviceRegistration:
      type: object
      additionalProperties: false
      required: [token, platform]
      properties:
        token: { type: string, maxLength: 1024, description: APNs or FCM device token. }
        platform: { $ref: '#/components/schemas/Platform' }

    UnreadCounts:
      type: object
      required: [alerts, messages]
      properties:
        alerts: { type: integer }
        messages: { type: integer }

    TestAlert:
      type: object
      required: [channels]
      properties:
        channels:
          type: array
          items:
            $ref: '#/components/schemas/Channel'
          description: Channels on which the alert was queued.

    Capabilities:
      type: object
      description: What the operator has configured.
      required: [pushAvailable, smsAvailable, supportEmail, chipDatabases]
      properties:
        pushAvailable: { type: boolean }
        smsAvailable: { type: boolean }
        supportEmail: { type: string }
        chipDatabases: { type: array, items: { type: string } }

    BackupContactState:
      type: string
      enum: [pending, confirmed, opted_out]

    BackupContact:
      type: object
      required: [id, name, channel, address, state, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        channel: { $ref: '#/components/schemas/Channel' }
        address: { type: string }
        state: { $ref: '#/components/schemas/BackupContactState' }
        createdAt: { type: string, format: date-time }

    BackupContactCreate:
      type: object
      additionalProperties: false
      required: [id, name, address]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 50 }
        address:
          type: string
          maxLength: 320
          description: Phone number or e-mail address.

    BackupContactPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BackupContact' } }
        nextCursor: { type: string, nullable: true }

    Species:
      type: string
      enum: [dog, cat, bird, rabbit, other]

    Sex:
      type: string
      enum: [male, female]

    PetStatus:
      type: string
      enum: [safe, lost]

    PublicField:
      type: string
      enum: [species, breed, sex, birthDate, colour, medicalNotes]

    CareFlag:
      type: string
      enum: [needsMedicine, doNotChase, deaf, blind, friendly, mayBite]

    ContactCard:
      type: object
      required: [phone, email, showPhone, showEmail]
      properties:
        phone: { type: string, nullable: true }
        email: { type: string, nullable: true }
        showPhone: { type: boolean }
        showEmail: { type: boolean }

    ContactCardUpdate:
      type: object
      additionalProperties: false
      properties:
        phone: { type: string, maxLength: 40, nullable: true }
        email: { type: string, maxLength: 320, nullable: true }
        showPhone: { type: boolean }
        showEmail: { type: boolean }

    LostDetails:
      type: object
      description: Public while the pet is lost, and cleared when it is found.
      required: [lastSeen, note, showPhone, showMedicalNotes]
      properties:
        lastSeen: { type: string, nullable: true }
        note: { type: string, nullable: true }
        showPhone: { type: boolean }
        showMedicalNotes: { type: boolean }

    LostDetailsUpdate:
      type: object
      additionalProperties: false
      properties:
        lastSeen: { type: string, maxLength: 100, nullable: true }
        note: { type: string, maxLength: 300, nullable: true }
        showPhone: { type: boolean }
        showMedicalNotes: { type: boolean }

    Pet:
      type: object
      required:
        [
          id,
          publicId,
          publicUrl,
          name,
          species,
          breed,
          sex,
          birthDate,
          colour,
          medicalNotes,
          publicFields,
          careFlags,
          status,
          lostSince,
          lostDetails,
          coverPhotoId,
          contact,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        publicId: { type: string }
        publicUrl: { type: string }
        name: { type: string }
        species: { $ref: '#/components/schemas/Species' }
        breed: { type: string, nullable: true }
        sex: { allOf: [{ $ref: '#/components/schemas/Sex' }], nullable: true }
        birthDate: { type: string, format: date, x-go-type: string, nullable: true }
        colour: { type: string, nullable: true }
        medicalNotes: { type: string, nullable: true }
        publicFields: { type: array, items: { $ref: '#/components/schemas/PublicField' } }
        careFlags: { type: array, items: { $ref: '#/components/schemas/CareFlag' } }
        status: { $ref: '#/components/schemas/PetStatus' }
        lostSince: { type: string, format: date-time, nullable: true }
        lostDetails: { $ref: '#/components/schemas/LostDetails' }
        coverPhotoId: { type: string, format: uuid, nullable: true }
        contact: { $ref: '#/components/schemas/ContactCard' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    PetCreate:
      type: object
      additionalProperties: false
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 60 }
        species: { $ref: '#/components/schemas/Species' }
        breed: { type: string, maxLength: 60, nullable: true }
        sex: { allOf: [{ $ref: '#/components/schemas/Sex' }], nullable: true }
        birthDate: { type: string, format: date, x-go-type: string, nullable: true }
        colour: { type: string, maxLength: 60, nullable: true }
        medicalNotes: { type: string, maxLength: 1000, nullable: true }
        publicFields:
          type: array
          uniqueItems: true
          items:
            $ref: '#/components/schemas/PublicField'
        careFlags:
          type: array
          uniqueItems: true
          items:
            $ref: '#/components/schemas/CareFlag'
        status: { $ref: '#/components/schemas/PetStatus' }
        contact: { $ref: '#/components/schemas/ContactCardUpdate' }

    PetUpdate:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, maxLength: 60 }
        species: { $ref: '#/components/schemas/Species' }
        breed: { type: string, maxLength: 60, nullable: true }
        sex: { allOf: [{ $ref: '#/components/schemas/Sex' }], nullable: true }
        birthDate: { type: string, format: date, x-go-type: string, nullable: true }
        colour: { type: string, maxLength: 60, nullable: true }
        medicalNotes: { type: string, maxLength: 1000, nullable: true }
        publicFields:
          type: array
          uniqueItems: true
          items:
            $ref: '#/components/schemas/PublicField'
        careFlags:
          type: array
          uniqueItems: true
          items:
            $ref: '#/components/schemas/CareFlag'
        status: { $ref: '#/components/schemas/PetStatus' }
        contact: { $ref: '#/components/schemas/ContactCardUpdate' }
        lostDetails: { $ref: '#/components/schemas/LostDetailsUpdate' }
        coverPhotoId: { type: string, format: uuid, nullable: true }

    PetPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Pet' } }
        nextCursor: { type: string, nullable: true }

    PreviewLink:
      type: object
      required: [url]
      properties:
        url:
          type: string
          description: Valid for one hour. Opening it records no scan.

    TagState:
      type: string
      enum: [active, deactivated]

    TagColour:
      type: string
      enum: [teal, charcoal, amber, violet, rose]

    Tag:
      type: object
      required:
        [id, petId, code, url, state, label, colour, caption, scanCount, lastScannedAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        petId: { type: string, format: uuid }
        code: { type: string }
        url: { type: string }
        state: { $ref: '#/components/schemas/TagState' }
        label: { type: string }
        colour: { $ref: '#/components/schemas/TagColour' }
        caption: { type: string }
        scanCount: { type: integer }
        lastScannedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }

    TagCreate:
      type: object
      additionalProperties: false
      required: [id, petId]
      properties:
        id: { type: string, format: uuid }
        petId: { type: string, format: uuid }
        code:
          type: string
          maxLength: 500
          description: Code or URL of a blank tag to link. Without it, a code is generated.
        label: { type: string, maxLength: 40 }
        colour: { $ref: '#/components/schemas/TagColour' }
        caption: { type: string, maxLength: 24 }

    TagUpdate:
      type: object
      additionalProperties: false
      properties:
        label: { type: string, maxLength: 40 }
        colour: { $ref: '#/components/schemas/TagColour' }
        caption: { type: string, maxLength: 24 }
        state:
          allOf:
            - $ref: '#/components/schemas/TagState'
          description: A deactivated tag cannot become active again.

    TagPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Tag' } }
        nextCursor: { type: string, nullable: true }

    ScanSource:
      type: string
      enum: [tag, chip, web]

    ScanEvent:
      type: object
      required:
        [
          id,
          petId,
          source,
          scannedAt,
          consent,
          lat,
          lng,
          accuracyM,
          locationSharedAt,
          finderMessage,
          finderPhone,
          reportedFoundAt,
          lastActivityAt,
          openedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        petId: { type: string, format: uuid }
        source: { $ref: '#/components/schemas/ScanSource' }
        scannedAt: { type: string, format: date-time }
        consent: { type: boolean }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        accuracyM: { type: number, format: double, nullable: true }
        locationSharedAt: { type: string, format: date-time, nullable: true }
        finderMessage:
          type: string
          nullable: true
          description: The latest message from the finder.
        finderPhone: { type: string, nullable: true }
        reportedFoundAt: { type: string, format: date-time, nullable: true }
        lastActivityAt: { type: string, format: date-time }
        openedAt:
          type: string
          format: date-time
          nullable: true
          description: Null while the owner has not seen the latest activity.

    ScanEventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ScanEvent' } }
        nextCursor: { type: string, nullable: true }

    ScanEventDetail:
      type: object
      description: Messages and deliveries are oldest first.
      required: [event, messages, deliveries]
      properties:
        event: { $ref: '#/components/schemas/ScanEvent' }
        messages: { type: array, items: { $ref: '#/components/schemas/ScanMessage' } }
        deliveries: { type: array, items: { $ref: '#/components/schemas/Delivery' } }

    ScanEventOpen:
      type: object
      additionalProperties: false
      required: [lastActivityAt]
      properties:
        lastActivityAt:
          type: string
          format: date-time
          description: The value that the owner saw. Later activity stays unopened.

    MessageSender:
      type: string
      enum: [finder, owner]

    ScanMessage:
      type: object
      required: [id, sender, text, createdAt, readAt]
      properties:
        id: { type: string, format: uuid }
        sender: { $ref: '#/components/schemas/MessageSender' }
        text: { type: string }
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time, nullable: true }

    ScanMessageCreate:
      type: object
      additionalProperties: false
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text: { type: string, maxLength: 1000 }

    DeliveryState:
      type: string
      description: '`limited` is over the SMS limit; `unavailable` has no gateway.'
      enum: [pending, sent, failed, limited, unavailable]

    Delivery:
      type: object
      required: [id, channel, state, backupContactName, attemptCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        channel: { $ref: '#/components/schemas/Channel' }
        state: { $ref: '#/components/schemas/DeliveryState' }
        backupContactName:
          type: string
          nullable: true
          description: Null when the recipient is the owner.
        attemptCount: { type: integer }
        createdAt: { type: string, format: date-time }

    ChipBrand:
      type: string
      enum:
        [
          homeagain,
          24petwatch,
          petlink,
          avid,
          akc_reunite,
          buddyid,
          smarttag,
          found_animals,
          banfield,
          petkey,
          911petchip,
          peeva,
          fi,
          save_this_life,
          other,
        ]

    ChipSyncState:
      type: string
      enum: [pending, synced, failed]

    ChipSync:
      type: object
      required: [database, state, lastAttempt, nextAttempt, error]
      properties:
        database: { type: string }
        state: { $ref: '#/components/schemas/ChipSyncState' }
        lastAttempt: { type: string, format: date-time, nullable: true }
        nextAttempt: { type: string, format: date-time, nullable: true }
        error: { type: string, nullable: true }

    Microchip:
      type: object
      required: [id, petId, number, brand, registeredAt, syncs]
      properties:
        id: { type: string, format: uuid }
        petId: { type: string, format: uuid }
        number: { type: string }
        brand: { $ref: '#/components/schemas/ChipBrand' }
        registeredAt: { type: string, format: date-time }
        syncs: { type: array, items: { $ref: '#/components/schemas/ChipSync' } }

    MicrochipCreate:
      type: object
      additionalProperties: false
      required: [id, petId, number, brand]
      properties:
        id: { type: string, format: uuid }
        petId: { type: string, format: uuid }
        number: { type: string, maxLength: 100 }
        brand: { $ref: '#/components/schemas/ChipBrand' }

    MicrochipPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Microchip' } }
        nextCursor: { type: string, nullable: true }

    ChipSyncRetry:
      type: object
      additionalProperties: false
      required: [database]
      properties:
        database: { type: string, maxLength: 100 }

    StoredFile:
      type: object
      required: [objectKey, mime, sizeBytes]
      properties:
        objectKey: { type: string }
        mime: { type: string }
        sizeBytes: { type: integer, format: int64 }

    Document:
      type: object
      required: [id, petId, title, mime, extension, objectKey, sizeBytes, createdAt]
      properties:
        id: { type: string, format: uuid }
        petId: { type: string, format: uuid }
        title: { type: string }
        mime: { type: string }
        extension:
          type: string
          description: File name extension for `mime`, with its dot; empty if unknown.
        objectKey: { type: string }
        sizeBytes: { type: integer, format: int64 }
        createdAt: { type: string, format: date-time }

    DocumentCreate:
      type: object
      additionalProperties: false
      required: [id, petId, objectKey, title]
      properties:
        id: { type: string, format: uuid }
        petId: { type: string, format: uuid }
        objectKey: { type: string, maxLength: 64 }
        title: { type: string, maxLength: 120 }

    DocumentUpdate:
      type: object
      additionalProperties: false
      required: [title]
      properties:
        title: { type: string, maxLength: 120 }

    DocumentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Document' } }
        nextCursor: { type: string, nullable: true }

    Photo:
      type: object
      required: [id, petId, objectKey, width, height, createdAt]
      properties:
        id: { type: string, format: uuid }
        petId: { type: string, format: uuid }
        objectKey: { type: string }
        width: { type: integer }
        height: { type: integer }
        createdAt: { type: string, format: date-time }

    PhotoCreate:
      type: object
      additionalProperties: false
      required: [id, petId, objectKey]
      properties:
        id: { type: string, format: uuid }
        petId: { type: string, format: uuid }
        objectKey: { type: string, maxLength: 64 }
        setAsCover: { type: boolean }

    PhotoPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        nextCursor: { type: string, nullable: true }

    WeightEntry:
      type: object
      required: [id, petId, kg, enteredValue, enteredUnit, measuredOn, createdAt]
      properties:
        id: { type: string, format: uuid }
        petId: { type: string, format: uuid }
        kg: { type: number, format: double }
        enteredValue: { type: number, format: double }
        enteredUnit: { $ref: '#/components/schemas/WeightUnit' }
        measuredOn: { type: string, format: date, x-go-type: string }
        createdAt: { type: string, format: date-time }

    WeightEntryCreate:
      type: object
      additionalProperties: false
      required: [id, petId, enteredValue, enteredUnit, measuredOn]
      properties:
        id: { type: string, format: uuid }
        petId: { type: string, format: uuid }
        enteredValue:
          type: number
          format: double
          description: Between 0.05 and 150 kg after conversion.
        enteredUnit: { $ref: '#/components/schemas/WeightUnit' }
        measuredOn: { type: string, format: date, x-go-type: string }

    WeightEntryUpdate:
      type: object
      additionalProperties: false
      properties:
        enteredValue:
          type: number
          format: double
          description: Between 0.05 and 150 kg after conversion.
        enteredUnit: { $ref: '#/components/schemas/WeightUnit' }
        measuredOn: { type: string, format: date, x-go-type: string }

    WeightEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WeightEntry' } }
        nextCursor: { type: string, nullable: true }

    ReminderType:
      type: string
      enum: [vet, vaccination, medication, other]

    Repeat:
      type: string
      enum: [none, daily, weekly, monthly, yearly]

    ReminderState:
      type: string
      enum: [scheduled, done, missed]

    Reminder:
      type: object
      required: [id, petId, title, type, dueAt, timeZone, repeat, seriesStartAt, state, completedAt]
      properties:
        id: { type: string, format: uuid }
        petId: { type: string, format: uuid }
        title: { type: string }
        type: { $ref: '#/components/schemas/ReminderType' }
        dueAt: { type: string, format: date-time }
        timeZone: { type: string }
        repeat: { $ref: '#/components/schemas/Repeat' }
        seriesStartAt:
          type: string
          format: date-time
          description: First occurrence. Changing `dueAt` or `repeat` resets it.
        state: { $ref: '#/components/schemas/ReminderState' }
        completedAt: { type: string, format: date-time, nullable: true }

    ReminderCreate:
      type: object
      additionalProperties: false
      required: [id, petId, title, type, dueAt, timeZone, repeat]
      properties:
        id: { type: string, format: uuid }
        petId: { type: string, format: uuid }
        title: { type: string, maxLength: 100 }
        type: { $ref: '#/components/schemas/ReminderType' }
        dueAt: { type: string, format: date-time }
        timeZone: { type: string, maxLength: 64, description: IANA zone name. }
        repeat: { $ref: '#/components/schemas/Repeat' }

    ReminderUpdate:
      type: object
      additionalProperties: false
      properties:
        title: { type: string, maxLength: 100 }
        type: { $ref: '#/components/schemas/ReminderType' }
        dueAt: { type: string, format: date-time }
        timeZone: { type: string, maxLength: 64, description: IANA zone name. }
        repeat: { $ref: '#/components/schemas/Repeat' }

    ReminderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reminder' } }
        nextCursor: { type: string, nullable: true }

    ReminderCompletion:
      type: object
      additionalProperties: false
      required: [nextId, completedAt]
      properties:
        nextId:
          type: string
          format: uuid
          description: Id for the next occurrence, if the reminder repeats.
        completedAt: { type: string, format: date-time }

    OwnerCard:
      type: object
      required: [id, displayName, memberSince]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        memberSince: { type: string, format: date-time }

    OwnerCardPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OwnerCard' } }
        nextCursor: { type: string, nullable: true }

    PostPet:
      type: object
      required: [name, status, url]
      properties:
        name: { type: string }
        status: { $ref: '#/components/schemas/PetStatus' }
        url:
          type: string
          nullable: true
          description: The public page, while the pet is lost.

    Post:
      type: object
      required: [id, author, text, photoPath, pet, commentCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/OwnerCard' }
        text: { type: string }
        photoPath: { type: string, nullable: true, description: API path of the photo. }
        pet: { allOf: [{ $ref: '#/components/schemas/PostPet' }], nullable: true }
        commentCount: { type: integer }
        createdAt: { type: string, format: date-time }

    PostCreate:
      type: object
      additionalProperties: false
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text: { type: string, maxLength: 2000 }
        photoKey: { type: string, maxLength: 64 }
        petId:
          type: string
          format: uuid
          description: One of the caller's pets, whose current status the post shows.

    PostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { type: string, nullable: true }

    Comment:
      type: object
      required: [id, postId, author, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        postId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/OwnerCard' }
        text: { type: string }
        createdAt: { type: string, format: date-time }

    CommentCreate:
      type: object
      additionalProperties: false
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text: { type: string, maxLength: 2000 }

    CommentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        nextCursor: { type: string, nullable: true }

    Message:
      type: object
      required: [id, fromId, toId, text, read, createdAt]
      properties:
        id: { type: string, format: uuid }
        fromId: { type: string, format: uuid }
        toId: { type: string, format: uuid }
        text: { type: string }
        read: { type: boolean }
        createdAt: { type: string, format: date-time }

    MessageCreate:
      type: object
      additionalProperties: false
      required: [id, toId, text]
      properties:
        id: { type: string, format: uuid }
        toId: { type: string, format: uuid }
        text: { type: string, maxLength: 2000 }

    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }

    Conversation:
      type: object
      required: [peer, lastMessage, unreadCount]
      properties:
        peer: { $ref: '#/components/schemas/OwnerCard' }
        lastMessage: { $ref: '#/components/schemas/Message' }
        unreadCount: { type: integer }

    ConversationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
        nextCursor: { type: string, nullable: true }

    ConversationRead:
      type: object
      additionalProperties: false
      required: [until]
      properties:
        until:
          type: string
          format: date-time
          description: '`createdAt` of the newest message that the caller saw.'

    ReportTargetType:
      type: string
      enum: [user, post, comment]

    ReportReason:
      type: string
      enum: [spam, scam, harassment, animal_harm, other]

    ReportCreate:
      type: object
      additionalProperties: false
      required: [id, targetType, targetId, reason]
      properties:
        id: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        details: { type: string, maxLength: 500 }
