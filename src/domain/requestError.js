import { isObject } from './fieldParsing';

const TRANSIENT_STATUSES = [408, 429, 502, 503, 504];

/**
 * `code` is 'unreachable', 'certificate', 'unauthorized',
 * 'notFound', 'conflict', 'refused' or 'invalidReply'. The message holds
 * neither URL nor body, so that it is safe in a crash report.
 */
export class RequestError extends Error {
  constructor(code, response = {}) {
    super(`Request failed with code '${code}'`);
    this.code = code;
    this.status = response.status;
    this.body = response.body;
  }
}

/** Returns the RequestError code of `response`, or null for a success. */
export function getResponseErrorCode({ status, body, isHtml, isRedirected }) {
  if (status >= 200 && status < 300) {
    // A proxy can answer 200 with its login page.
    return isHtml && body ? 'invalidReply' : null;
  }
  if (status === 401) {
    // A reverse proxy's own 401 says nothing about the device's pairing.
    return isHtml || isRedirected ? 'unreachable' : 'unauthorized';
  }
  if (status === 404 && isObject(body)) {
    return 'notFound';
  }
  if (status === 409) {
    return 'conflict';
  }
  return TRANSIENT_STATUSES.includes(status) ? 'unreachable' : 'refused';
}

/** A captive portal causes certificate errors, so those are transient too. */
export function isTransientError(error) {
  return error.code === 'unreachable' || error.code === 'certificate';
}
