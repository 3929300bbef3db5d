// React Native's global URL misreads hosts, so it is not used for user input.
import { URL } from 'whatwg-url-minimum';
import { parseJson, parseText } from './fieldParsing';

const MAX_FIELD_LENGTH = 2000;
const PAIRING_CODE_VERSION = '1';

// Chat and mail apps add these to copied text.
const INVISIBLE_CHARACTER_PATTERN =
  /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const SCHEME_PATTERN = /^(https?(:|\/\/)|[a-z][a-z\d+-]*:\/)/i;
const HOSTNAME_PATTERN = /^([\w-]+(\.[\w-]+)*\.?|\[.+\])$/;
const LOCAL_HOSTNAME_PATTERNS = [
  /^(10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168|169\.254)\.\d+\.\d+$/,
  /^\[f([cd][\da-f]{2}|e80):/,
  /\.(local|lan|internal|home\.arpa)\.?$/,
  /^[\w-]+$/,
];

function cleanInput(value) {
  return parseText(value).replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
}

function parseServerUrl(input) {
  const text = cleanInput(input);
  if (text === '') {
    return { error: 'Enter your server’s address' };
  }
  if (text.length > MAX_FIELD_LENGTH) {
    return { error: 'This address is too long' };
  }
  const urlText = SCHEME_PATTERN.test(text) ? text : `https://${text}`;
  if (!/^https:/i.test(urlText)) {
    return { error: 'The address must start with https://' };
  }
  if (/\s/.test(urlText)) {
    return { error: 'The address can’t contain spaces' };
  }
  const url = URL.parse(urlText);
  const hasSecondScheme = /^https?$/.test(url?.hostname);
  if (!url || hasSecondScheme || !HOSTNAME_PATTERN.test(url.hostname)) {
    return { error: 'Enter an address like https://alerts.example.com' };
  }
  if (url.username || url.password) {
    return { error: 'Remove the user name and password from the address' };
  }
  return { value: url.origin + url.pathname.replace(/\/+$/, '') };
}

function parseToken(input) {
  const text = cleanInput(input);
  if (text === '') {
    return { error: 'Enter the pairing token' };
  }
  return text.length > MAX_FIELD_LENGTH
    ? { error: 'This token is too long' }
    : { value: text };
}

/** Returns `{ values }`, or `{ errors }` with a message for each bad field. */
export function parsePairingForm(form) {
  const serverUrl = parseServerUrl(form.serverUrl);
  const token = parseToken(form.token);
  return serverUrl.error || token.error
    ? { errors: { serverUrl: serverUrl.error, token: token.error } }
    : { values: { serverUrl: serverUrl.value, token: token.value } };
}

/** Returns `{ values }` or `{ error }` for the text of a scanned QR code. */
export function parsePairingCode(text) {
  const json = parseJson(text);
  if (json?.v === undefined) {
    return { error: 'This isn’t a pairing code' };
  }
  if (cleanInput(json.v) !== PAIRING_CODE_VERSION) {
    return { error: 'This code is for another version of Pagebell' };
  }
  if (!cleanInput(json.url) || !cleanInput(json.token)) {
    return { error: 'This pairing code is missing its address or token' };
  }
  const { values, errors } = parsePairingForm({
    serverUrl: json.url,
    token: json.token,
  });
  return values ? { values } : { error: errors.serverUrl ?? errors.token };
}

export function getServerHost(serverUrl) {
  return new URL(serverUrl).host;
}

export function isLocalNetworkUrl(serverUrl) {
  const { hostname } = new URL(serverUrl);
  return LOCAL_HOSTNAME_PATTERNS.some(pattern => pattern.test(hostname));
}
