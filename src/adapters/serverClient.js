import axios from 'axios';
import { URL } from 'whatwg-url-minimum';
import { RequestError } from '../domain/requestError';

const REQUEST_TIMEOUT_MS = 15_000;

// Phones report every transport failure as ERR_NETWORK; only the native message
// identifies a TLS failure. "SSL" alone also appears in connection resets.
const TLS_FAILURE_PATTERN =
  /certificat|CertPath|chain validation|not verified|handshake failed|(SSL|TLS) error|TLS packet|wrong.version.number/i;

function getTransportErrorCode(error, url) {
  const message = error.request?.responseText || error.message;
  const isTlsFailure = TLS_FAILURE_PATTERN.test(
    message.replaceAll(url.hostname, ''),
  );
  return isTlsFailure ? 'certificate' : 'unreachable';
}

function translateResponse({ status, data, headers, request }, url) {
  const finalUrl = URL.parse(request.responseURL ?? '') ?? url;
  return {
    status,
    body: data,
    isHtml: typeof data === 'string' && /html/i.test(headers['content-type']),
    isRedirected:
      finalUrl.origin !== url.origin || finalUrl.pathname !== url.pathname,
  };
}

export function createServerClient(axiosOptions) {
  const client = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    withCredentials: false,
    validateStatus: null,
    // Android would otherwise keep alerts in its HTTP disk cache.
    headers: { Accept: 'application/json', 'Cache-Control': 'no-store' },
    ...axiosOptions,
  });

  /** Resolves for any HTTP status. Rejects with a RequestError otherwise. */
  async function sendRequest({
    serverUrl,
    accessToken,
    path,
    body,
    headers,
    ...options
  }) {
    const url = new URL(serverUrl + path);
    const authorization = accessToken && {
      Authorization: `Bearer ${accessToken}`,
    };
    try {
      const response = await client.request({
        ...options,
        url: url.href,
        data: body,
        headers: { ...headers, ...authorization },
      });
      return translateResponse(response, url);
    } catch (error) {
      throw new RequestError(getTransportErrorCode(error, url));
    }
  }

  return { sendRequest };
}
