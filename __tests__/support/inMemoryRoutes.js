import { ACCESS_TOKEN, DEVICE_ID, PAIRING_TOKEN, USER_NAME } from './fixtures';

const SERVER_VERSION = '4.2.0';
const UNAUTHORIZED = { status: 401, body: { error: 'unauthorized' } };
const NOT_FOUND = { status: 404, body: { error: 'not_found' } };

/** Answers the contract's routes from `alertStore`, for a single device. */
export function createInMemoryRoutes(alertStore) {
  let device = null;

  function pairDevice({ token, ...fields }) {
    if (token !== PAIRING_TOKEN) {
      return UNAUTHORIZED;
    }
    device = fields;
    const body = {
      deviceId: DEVICE_ID,
      accessToken: ACCESS_TOKEN,
      userId: 'u-1',
      userName: USER_NAME,
      serverVersion: SERVER_VERSION,
    };
    return { status: 201, body };
  }

  function routeAlertRequest({ route, headers, body }) {
    const [, , encodedId, action] = route.split('/');
    const alertId = decodeURIComponent(encodedId);
    if (action) {
      const idempotencyKey = headers['Idempotency-Key'];
      const fields = { alertId, action, idempotencyKey, note: body.note };
      return alertStore.applyAction({ ...fields, actor: USER_NAME });
    }
    const detail = alertStore.getDetail(alertId);
    return detail ? { status: 200, body: detail } : NOT_FOUND;
  }

  const publicRoutes = {
    'GET /version': () => ({
      status: 200,
      body: { apiVersion: 1, serverVersion: SERVER_VERSION },
    }),
    'POST /pair': ({ body }) => pairDevice(body),
  };
  const deviceRoutes = {
    'PUT /device': ({ body }) => {
      device = { ...device, ...body };
      return { status: 204 };
    },
    'DELETE /device': () => {
      device = null;
      return { status: 204 };
    },
    'POST /device/test-push': () => ({ status: device.pushToken ? 202 : 409 }),
    'POST /assistant': ({ body }) => ({
      status: 200,
      body: { text: `A summary of ${body.alertId}.` },
    }),
    'GET /alerts': ({ params }) => ({
      status: 200,
      body:
        params.status === 'open'
          ? alertStore.listOpenAlerts()
          : alertStore.listResolvedAlerts(params),
    }),
  };

  return {
    getDevice: () => device,
    revokeDevice() {
      device = null;
    },
    routeRequest(request) {
      if (publicRoutes[request.route]) {
        return publicRoutes[request.route](request);
      }
      if (!device || request.accessToken !== ACCESS_TOKEN) {
        return UNAUTHORIZED;
      }
      return (deviceRoutes[request.route] ?? routeAlertRequest)(request);
    },
  };
}
