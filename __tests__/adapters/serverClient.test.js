import { getResponseErrorCode } from '../../src/domain/requestError';

// axios runs on React Native's own XMLHttpRequest; only the native side is fake.
const mockListeners = new Map();
const mockSendRequest = jest.fn();

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    sendRequest: mockSendRequest,
    abortRequest() {},
    addListener(eventName, listener) {
      mockListeners.set(eventName, listener);
      return { remove() {} };
    },
  },
}));

global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
// axios detects XMLHttpRequest when it loads.
const { createServerClient } = require('../../src/adapters/serverClient');

const REQUEST_ID = 1;
const SERVER_URL = 'https://certificates.example.com/ops';
const REQUEST_URL = `${SERVER_URL}/alerts?status=open`;

function sendRequest({ status, headers, url = REQUEST_URL, text, errorText }) {
  mockSendRequest.mockImplementationOnce(async (...args) => {
    args.find(arg => typeof arg === 'function')(REQUEST_ID);
    await Promise.resolve();
    const emitEvent = (eventName, ...values) =>
      mockListeners.get(eventName)([REQUEST_ID, ...values]);
    if (status) {
      emitEvent('didReceiveNetworkResponse', status, headers, url);
      emitEvent('didReceiveNetworkData', text ?? '');
    }
    emitEvent('didCompleteNetworkResponse', errorText, false);
  });
  return createServerClient().sendRequest({
    serverUrl: SERVER_URL,
    accessToken: 'secret',
    method: 'GET',
    path: '/alerts',
    params: { status: 'open' },
  });
}

test.each([
  ['the full URL', { url: REQUEST_URL }],
  ['a bearer token', { headers: { authorization: 'Bearer secret' } }],
  ['caching disabled', { headers: { 'cache-control': 'no-store' } }],
  ['a 15 s timeout', { timeoutMs: 15_000 }],
  ['cookies disabled', { withCredentials: false }],
])('sends a request with %s', async (_, expectedOptions) => {
  await sendRequest({ status: 204 });

  const [, , url, headers, , , , timeoutMs, , withCredentials] =
    mockSendRequest.mock.lastCall;
  expect({ url, headers, timeoutMs, withCredentials }).toMatchObject(
    expectedOptions,
  );
});

test('parses a JSON body', async () => {
  const response = await sendRequest({ status: 200, text: '{"alerts":[]}' });

  expect(response.body).toEqual({ alerts: [] });
});

test.each([
  ['unauthorized', { text: '{"error":"revoked"}' }],
  ['unauthorized', {}],
  ['unreachable', { headers: { 'Content-Type': 'text/html' }, text: '<html>' }],
  ['unreachable', { url: 'https://login.example.com/ops/alerts' }],
  ['unreachable', { url: `${SERVER_URL}/alerts/?status=open` }],
])('a 401 is %s with %j', async (expectedCode, fields) => {
  const response = await sendRequest({ status: 401, ...fields });

  expect(getResponseErrorCode(response)).toBe(expectedCode);
});

test.each([
  'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
  'Hostname certificates.example.com not verified:',
  'Chain validation failed',
  'The certificate for this server is invalid.',
  'An SSL error has occurred and a secure connection to the server cannot be made.',
  'A TLS error caused the secure connection to fail.',
])('reads %j as a certificate error', async errorText => {
  await expect(sendRequest({ errorText })).rejects.toMatchObject({
    code: 'certificate',
  });
});

test.each([
  'Unable to resolve host "certificates.example.com": No address associated with hostname',
  'Read error: ssl=0x7b: I/O error during system call, Connection reset by peer',
  'SSL handshake timed out',
  'timeout',
  'The Internet connection appears to be offline.',
  'Could not connect to the server.',
])('reads %j as unreachable', async errorText => {
  await expect(sendRequest({ errorText })).rejects.toMatchObject({
    code: 'unreachable',
  });
});
