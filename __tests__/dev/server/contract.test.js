import { startDevServer } from '../../support/startDevServer';
import { buildPairingBody, startPairedServer } from './support/apiClient';
import { getSchemaErrors, loadContract } from './support/contract';

const DEVICE_BODY = {
  pushToken: null,
  platform: 'ios',
  permission: 'granted',
  ringEnabled: true,
};
const EMPTY_BODY_SCHEMA = { const: '' };
const REVOKED_SETUP = { switches: { unauthorized: true } };
const ASSISTANT_BODY = { alertId: 'disk' };

// [operation, expectedStatus, setup]
const REPLY_CASES = [
  ['GET /version', 200, {}],
  ['POST /pair', 201, { pairing: {} }],
  ['POST /pair', 400, { pairing: { platform: 'web' } }],
  ['POST /pair', 401, { pairing: { token: 'unknown' } }],
  ['PUT /device', 204, { body: DEVICE_BODY }],
  ['PUT /device', 400, { body: {} }],
  ['PUT /device', 401, REVOKED_SETUP],
  ['DELETE /device', 204, {}],
  ['DELETE /device', 401, REVOKED_SETUP],
  ['POST /device/test-push', 202, {}],
  ['POST /device/test-push', 401, REVOKED_SETUP],
  ['POST /device/test-push', 409, { device: { pushToken: null } }],
  ['GET /alerts', 200, { params: { status: 'open' } }],
  ['GET /alerts', 400, { params: { status: 'resolved', cursor: 'x' } }],
  ['GET /alerts', 401, REVOKED_SETUP],
  ['GET /alerts/{alertId}', 200, {}],
  ['GET /alerts/{alertId}', 401, REVOKED_SETUP],
  ['GET /alerts/{alertId}', 404, { alertId: 'unknown' }],
  ['POST /alerts/{alertId}/acknowledge', 200, {}],
  ['POST /alerts/{alertId}/acknowledge', 401, REVOKED_SETUP],
  ['POST /alerts/{alertId}/acknowledge', 404, { alertId: 'unknown' }],
  ['POST /alerts/{alertId}/acknowledge', 409, { switches: { conflict: true } }],
  ['POST /alerts/{alertId}/resolve', 200, { body: { note: '🔥'.repeat(500) } }],
  ['POST /alerts/{alertId}/resolve', 400, { body: { note: 'x'.repeat(501) } }],
  ['POST /alerts/{alertId}/resolve', 401, REVOKED_SETUP],
  ['POST /alerts/{alertId}/resolve', 404, { alertId: 'unknown' }],
  ['POST /alerts/{alertId}/resolve', 409, { switches: { conflict: true } }],
  ['POST /assistant', 200, { body: ASSISTANT_BODY }],
  ['POST /assistant', 400, {}],
  ['POST /assistant', 401, REVOKED_SETUP],
  [
    'POST /assistant',
    404,
    { body: ASSISTANT_BODY, switches: { assistantStatus: 404 } },
  ],
  [
    'POST /assistant',
    501,
    { body: ASSISTANT_BODY, switches: { assistantStatus: 501 } },
  ],
];

let contract;

beforeAll(async () => {
  contract = await loadContract();
});

test('is a valid OpenAPI document', async () => {
  await expect(loadContract()).resolves.toMatchObject({ openapi: '3.1.0' });
});

test('has a case for every documented reply', () => {
  const documentedReplies = Object.entries(contract.paths).flatMap(
    ([path, operations]) =>
      Object.entries(operations).flatMap(([method, { responses }]) =>
        Object.keys(responses).map(
          status => `${method.toUpperCase()} ${path} ${status}`,
        ),
      ),
  );

  expect(
    REPLY_CASES.map(([operation, status]) => `${operation} ${status}`),
  ).toEqual(documentedReplies);
});

test.each(REPLY_CASES)(
  '%s answers %i as documented',
  async (operation, expectedStatus, setup) => {
    const [method, path] = operation.split(' ');
    const { content } =
      contract.paths[path][method.toLowerCase()].responses[expectedStatus];
    const schema = content?.['application/json'].schema ?? EMPTY_BODY_SCHEMA;
    const { server, api } = await startPairedServer(setup.device);
    server.controls.setSwitches(setup.switches);

    const reply = await api.request({
      method,
      url: path.replace('{alertId}', setup.alertId ?? 'disk'),
      params: setup.params,
      data: setup.pairing
        ? buildPairingBody(server, setup.pairing)
        : setup.body,
    });

    expect(reply.status).toBe(expectedStatus);
    expect(reply.headers['cache-control']).toBe('no-store');
    expect(getSchemaErrors(schema, reply.data)).toEqual([]);
  },
);

test.each([
  ['open', 'OpenAlertList'],
  ['resolved', 'ResolvedAlertPage'],
])('lists %s alerts as %s', async (status, schemaName) => {
  const { api } = await startPairedServer();

  const { data } = await api.get('/alerts', { params: { status } });

  expect(
    getSchemaErrors(contract.components.schemas[schemaName], data),
  ).toEqual([]);
});

test('holds only sample alerts that match AlertDetail', async () => {
  const { alertStore } = await startDevServer();
  const schema = {
    type: 'array',
    minItems: 1,
    items: contract.components.schemas.AlertDetail,
  };

  const details = alertStore
    .listAlerts()
    .map(({ id }) => alertStore.getDetail(id));

  expect(getSchemaErrors(schema, details)).toEqual([]);
});

test('sends each type of push as documented', async () => {
  const { server, api, pushes } = await startPairedServer();
  const schema = { type: 'array', items: contract.components.schemas.Push };

  await server.controls.triggerAlerts();
  await server.controls.applyRemoteAction({ action: 'resolve' });
  await api.post('/device/test-push');

  const payloads = pushes.map(push => push.payload);
  expect(payloads.map(payload => payload.type)).toEqual([
    'alert',
    'update',
    'test',
  ]);
  expect(getSchemaErrors(schema, payloads)).toEqual([]);
});

test('issues pairing codes as documented', async () => {
  const { controls } = await startDevServer();

  const code = JSON.parse(controls.issuePairingToken().qrPayload);

  expect(
    getSchemaErrors(contract.components.schemas.PairingCode, code),
  ).toEqual([]);
});
