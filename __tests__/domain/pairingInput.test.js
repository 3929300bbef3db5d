import {
  getServerHost,
  isLocalNetworkUrl,
  parsePairingCode,
  parsePairingForm,
} from '../../src/domain/pairingInput';

const URL_TEXT = 'https://alerts.example.com';

// Node's URL would hide any dependence on the phone's lenient global URL.
beforeAll(() => {
  global.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;
});

describe('parsePairingForm', () => {
  test.each([
    [URL_TEXT, URL_TEXT],
    [` \t${URL_TEXT}\u00a0\n`, URL_TEXT],
    [`\u200b${URL_TEXT}\u200e`, URL_TEXT],
    ['HTTPS://Alerts.Example.COM', URL_TEXT],
    [`${URL_TEXT}///`, URL_TEXT],
    ['alerts.example.com', URL_TEXT],
    ['alerts.example.com//', URL_TEXT],
    ['https:/alerts.example.com', URL_TEXT],
    [`${URL_TEXT}:443`, URL_TEXT],
    [`${URL_TEXT}/?next=/a#top`, URL_TEXT],
    ['alerts.example.com:8443', `${URL_TEXT}:8443`],
    ['oncall//', 'https://oncall'],
    ['oncall:8443/', 'https://oncall:8443'],
    [`${URL_TEXT}/OnCall/`, `${URL_TEXT}/OnCall`],
    ['192.168.1.20:8443', 'https://192.168.1.20:8443'],
    ['[FD00::1]:8443/ops/', 'https://[fd00::1]:8443/ops'],
    ['bücher.example', 'https://xn--bcher-kva.example'],
  ])('reads the server URL %j as %s', (input, serverUrl) => {
    expect(parsePairingForm({ serverUrl: input, token: 'T' })).toEqual({
      values: { serverUrl, token: 'T' },
    });
  });

  test.each([
    ['  ', /Enter your server’s address/],
    ['http://alerts.example.com', /must start with https/],
    ['HTTP://alerts.example.com', /must start with https/],
    ['ftp://alerts.example.com', /must start with https/],
    ['https//alerts.example.com', /must start with https/],
    ['https://admin:secret@alerts.example.com', /user name and password/],
    ['admin@alerts.example.com', /user name and password/],
    ['not a url', /spaces/],
    ['https://', /Enter an address like/],
    ['https://https://alerts.example.com', /Enter an address like/],
    ['alerts,example.com', /Enter an address like/],
    ['alerts.example.com:99999', /Enter an address like/],
  ])('refuses the server URL %j', (serverUrl, expectedError) => {
    const { errors } = parsePairingForm({ serverUrl, token: 'T' });

    expect(errors.serverUrl).toMatch(expectedError);
  });

  test('trims the token and keeps its letter case', () => {
    const form = { serverUrl: URL_TEXT, token: ' 7kQ4-m2XD\u200b\n' };

    expect(parsePairingForm(form).values.token).toBe('7kQ4-m2XD');
  });

  test('refuses a blank token', () => {
    const { errors } = parsePairingForm({ serverUrl: URL_TEXT, token: ' ' });

    expect(errors).toEqual({ token: 'Enter the pairing token' });
  });

  test('refuses oversized fields', () => {
    const text = 'a'.repeat(1_000_000);

    expect(parsePairingForm({ serverUrl: text, token: text }).errors).toEqual({
      serverUrl: 'This address is too long',
      token: 'This token is too long',
    });
  });
});

describe('parsePairingCode', () => {
  const code = { v: 1, url: URL_TEXT, token: 'T' };

  test.each([
    [JSON.stringify(code)],
    [`\ufeff${JSON.stringify(code, null, 2)}\r\n`],
    [JSON.stringify({ ...code, v: '1', extra: true })],
    [JSON.stringify({ ...code, url: `${URL_TEXT}/`, token: ' T ' })],
  ])('reads %j', text => {
    expect(parsePairingCode(text)).toEqual({
      values: { serverUrl: URL_TEXT, token: 'T' },
    });
  });

  test.each([
    [URL_TEXT, /isn’t a pairing code/],
    ['WIFI:S:office;;', /isn’t a pairing code/],
    ['null', /isn’t a pairing code/],
    ['4006381333931', /isn’t a pairing code/],
    [JSON.stringify({ ...code, v: 2 }), /another version/],
    [JSON.stringify({ ...code, token: null }), /missing its address or token/],
    [JSON.stringify({ ...code, url: 'http://a.example' }), /https:\/\//],
  ])('refuses %j', (text, expectedError) => {
    expect(parsePairingCode(text).error).toMatch(expectedError);
  });
});

test.each([
  ['https://a.example/x@b.example', 'a.example'],
  ['https://[fd00::1]:8443/ops', '[fd00::1]:8443'],
])('getServerHost(%j) is %s', (serverUrl, expectedHost) => {
  expect(getServerHost(serverUrl)).toBe(expectedHost);
});

test.each([
  ['https://10.0.0.5', true],
  ['https://172.31.0.5', true],
  ['https://[fd00::1]', true],
  ['https://oncall.local', true],
  ['https://oncall', true],
  ['https://172.32.0.5', false],
  ['https://10.example.com', false],
])('isLocalNetworkUrl(%j) is %s', (serverUrl, expected) => {
  expect(isLocalNetworkUrl(serverUrl)).toBe(expected);
});
