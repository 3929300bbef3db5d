openapi: 3.1.0
info:
  title: Pagebell server API
  version: '1'
  description: |
    The HTTP API that an alerting server offers to the Pagebell app. server.md
    gives the rules that a schema cannot express, and push.md covers delivery
    of the `Push` schema. Both sides ignore fields that they do not know.
servers:
  - url: '{serverUrl}/api/v1'
    description: An https URL, optionally with a port and a path prefix.
    variables:
      serverUrl:
        default: https://alerts.example.com
security:
  - accessToken: []

paths:
  /version:
    get:
      operationId: getVersion
      summary: Identify the server
      description: The app calls this before it spends a pairing token.
      security: []
      responses:
        '200':
          description: The versions of the API and of the server.
          content:
            application/json:
              schema:
                type: object
                required: [apiVersion, serverVersion]
                properties:
                  apiVersion: { const: 1 }
                  serverVersion: { type: string }
                  vapidPublicKey:
                    description: The base64url key that signs Web Push requests.
                    type: string
                    pattern: '^[A-Za-z0-9_-]{87}$'

  /pair:
    post:
      operationId: pairDevice
      summary: Exchange a single-use pairing token for an access token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token, pushToken, platform, deviceName]
              properties:
                token: { type: string }
                pushToken: { $ref: '#/components/schemas/PushToken' }
                platform: { $ref: '#/components/schemas/Platform' }
                deviceName: { type: string }
      responses:
        '201':
          description: The device is paired.
          content:
            application/json:
              schema:
                type: object
                required:
                  [deviceId, accessToken, userId, userName, serverVersion]
                properties:
                  deviceId: { type: string }
                  accessToken: { type: string }
                  userId: { type: string }
                  userName:
                    description: The name that appears as this user's `actor`.
                    type: string
                  serverVersion: { type: string }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401':
          description: The pairing token is unknown, spent or past its expiry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }

  /device:
    put:
      operationId: updateDevice
      summary: Replace the calling device's push registration
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [pushToken, platform, permission, ringEnabled]
              properties:
                pushToken: { $ref: '#/components/schemas/PushToken' }
                platform: { $ref: '#/components/schemas/Platform' }
                permission: { enum: [granted, denied, undetermined] }
                ringEnabled:
                  description: Whether APNs requests may name the ringtone.
                  type: boolean
      responses:
        '204': { description: The registration is saved. }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Revoked' }
    delete:
      operationId: unpairDevice
      summary: Unpair the calling device
      responses:
        '204': { description: The access token is no longer valid. }
        '401': { $ref: '#/components/responses/Revoked' }

  /device/test-push:
    post:
      operationId: sendTestPush
      summary: Send a push of type `test` to the calling device
      responses:
        '202': { description: The push is on its way. }
        '401': { $ref: '#/components/responses/Revoked' }
        '409':
          description: The device's `pushToken` is null.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }

  /alerts:
    get:
      operationId: listAlerts
      summary: List the user's open alerts, or a page of resolved ones
      parameters:
        - name: status
          in: query
          required: true
          schema: { enum: [open, resolved] }
        - name: since
          in: query
          description: Resolved alerts only. The earliest `resolvedAt` to include.
          schema: { $ref: '#/components/schemas/Time' }
        - name: limit
          in: query
          description: Resolved alerts only. The page size.
          schema: { type: integer, minimum: 1, default: 50 }
        - name: cursor
          in: query
          description: Resolved alerts only. The previous page's `nextCursor`.
          schema: { type: string }
      responses:
        '200':
          description: The list that `status` selects.
          content:
            application/json:
              schema:
                anyOf:
                  - $ref: '#/components/schemas/OpenAlertList'
                  - $ref: '#/components/schemas/ResolvedAlertPage'
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Revoked' }

  /alerts/{alertId}:
    get:
      operationId: getAlert
      summary: Get an alert with its timeline
      parameters:
        - $ref: '#/components/parameters/AlertId'
      responses:
        '200': { $ref: '#/components/responses/AlertDetail' }
        '401': { $ref: '#/components/responses/Revoked' }
        '404': { $ref: '#/components/responses/AlertNotFound' }

  /alerts/{alertId}/acknowledge:
    post:
      operationId: acknowledgeAlert
      summary: Acknowledge a triggered alert
      parameters:
        - $ref: '#/components/parameters/AlertId'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/AlertDetail' }
        '401': { $ref: '#/components/responses/Revoked' }
        '404': { $ref: '#/components/responses/AlertNotFound' }
        '409': { $ref: '#/components/responses/Conflict' }

  /alerts/{alertId}/resolve:
    post:
      operationId: resolveAlert
      summary: Resolve a triggered or acknowledged alert
      parameters:
        - $ref: '#/components/parameters/AlertId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                note: { type: [string, 'null'], maxLength: 500 }
      responses:
        '200': { $ref: '#/components/responses/AlertDetail' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Revoked' }
        '404': { $ref: '#/components/responses/AlertNotFound' }
        '409': { $ref: '#/components/responses/Conflict' }

  /assistant:
    post:
      operationId: askAssistant
      summary: Ask the server's optional assistant about an alert
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [alertId]
              properties:
                alertId: { type: string }
      responses:
        '200':
          description: The answer, which the app shows as plain text.
          content:
            application/json:
              schema:
                type: object
                required: [text]
                properties:
                  text: { type: string }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Revoked' }
        '404': { $ref: '#/components/responses/NoAssistant' }
        '501': { $ref: '#/components/responses/NoAssistant' }

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer }

  parameters:
    AlertId:
      name: alertId
      in: path
      required: true
      schema: { type: string }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: |
        The same on every retry of one action. Once the action is applied, a
        retry has no effect and gets a 200 with the alert as it is now.
      schema: { type: string, format: uuid }

  responses:
    AlertDetail:
      description: The alert's current state and its whole timeline.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/AlertDetail' }
    AlertNotFound:
      description: The user has no alert with this id.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Conflict:
      description: The alert's status no longer allows the action.
      content:
        application/json:
          schema:
            type: object
            required: [error, actor]
            properties:
              error: { const: conflict }
              actor:
                description: Who gave the alert its current status.
                type: [string, 'null']
    InvalidRequest:
      description: The request does not match this document.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    NoAssistant:
      description: The server has no assistant.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Revoked:
      description: The device is not paired. The app erases all of its data.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Time: { type: string, format: date-time }
    OptionalTime: { type: [string, 'null'], format: date-time }
    Severity: { enum: [critical, high, medium, low] }
    Status: { enum: [triggered, acknowledged, resolved] }
    Platform: { enum: [ios, android] }
    PushToken:
      description: |
        On iOS the APNs device token. On Android a Web Push subscription,
        serialized as JSON. Null while the phone has no registration.
      type: [string, 'null']
    Error:
      type: object
      required: [error]
      properties:
        error: { type: string, description: A machine-readable code. }

    Alert:
      type: object
      required:
        [
          id,
          title,
          description,
          severity,
          status,
          service,
          source,
          labels,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { type: string, minLength: 1 }
        title: { type: string }
        description: { type: string }
        severity: { $ref: '#/components/schemas/Severity' }
        status: { $ref: '#/components/schemas/Status' }
        service: { type: string }
        source: { type: string }
        labels: { type: object, additionalProperties: { type: string } }
        createdAt: { $ref: '#/components/schemas/Time' }
        acknowledgedAt: { $ref: '#/components/schemas/OptionalTime' }
        acknowledgedBy: { type: [string, 'null'] }
        resolvedAt: { $ref: '#/components/schemas/OptionalTime' }
        resolvedBy: { type: [string, 'null'] }
        updatedAt:
          description: Later after every change, new timeline events included.
          type: string
          format: date-time
    AlertEvent:
      type: object
      required: [id, alertId, type, at]
      properties:
        id: { type: string }
        alertId: { type: string }
        type: { enum: [triggered, notified, acknowledged, resolved, note] }
        actor: { type: [string, 'null'] }
        note: { type: [string, 'null'] }
        at: { $ref: '#/components/schemas/Time' }
    AlertDetail:
      type: object
      required: [alert, events]
      properties:
        alert: { $ref: '#/components/schemas/Alert' }
        events:
          type: array
          items: { $ref: '#/components/schemas/AlertEvent' }
    OpenAlertList:
      type: object
      required: [alerts, totalCount]
      properties:
        alerts:
          description: Most severe first, then newest first.
          type: array
          maxItems: 5000
          items: { $ref: '#/components/schemas/Alert' }
        totalCount:
          description: Includes the open alerts that did not fit.
          type: integer
          minimum: 0
    ResolvedAlertPage:
      type: object
      required: [alerts, nextCursor]
      properties:
        alerts:
          description: Most recently resolved first.
          type: array
          items: { $ref: '#/components/schemas/Alert' }
        nextCursor:
          description: Null on the last page.
          type: [string, 'null']

    PairingCode:
      description: The JSON text of a pairing QR code.
      type: object
      required: [v, url, token]
      properties:
        v: { const: 1 }
        url: { type: string, pattern: '^https://' }
        token: { type: string, minLength: 1 }
    SocketEvent:
      description: The argument of `alert.created` and `alert.updated`.
      type: object
      required: [alertId]
      properties:
        alertId: { type: string }
        updatedAt: { $ref: '#/components/schemas/Time' }
    Push:
      oneOf:
        - $ref: '#/components/schemas/AlertPush'
        - $ref: '#/components/schemas/TestPush'
    AlertPush:
      type: object
      required:
        [
          type,
          pushId,
          deviceId,
          alertId,
          title,
          service,
          severity,
          status,
          updatedAt,
        ]
      properties:
        type: { enum: [alert, update] }
        pushId: { type: string }
        deviceId: { type: string }
        alertId: { type: string }
        title: { type: string }
        service: { type: string }
        severity: { $ref: '#/components/schemas/Severity' }
        status: { $ref: '#/components/schemas/Status' }
        ring: { enum: [true, false, 'true', 'false'] }
        updatedAt: { $ref: '#/components/schemas/Time' }
    TestPush:
      type: object
      required: [type, pushId, deviceId]
      properties:
        type: { const: test }
        pushId: { type: string }
        deviceId: { type: string }
