import { VERB_BY_ACTION } from '../domain/pendingActions';
import {
  parseAssistantReply,
  parseClosedPageReply,
  parseDetailReply,
  parseOpenListReply,
  parsePairReply,
  parseVersionReply,
} from '../domain/replyParsing';
import { getResponseErrorCode, RequestError } from '../domain/requestError';

export const API_VERSION = 1;

const CLOSED_PAGE_SIZE = 50;

function getAlertPath(alertId) {
  return `/alerts/${encodeURIComponent(alertId)}`;
}

/**
 * The calls of docs/openapi.yaml. Each resolves with a validated reply or
 * rejects with a RequestError.
 */
export function createServerApi({ serverClient, connection, onUnauthorized }) {
  async function sendRequest(method, path, options) {
    if (!connection) {
      throw new RequestError('unreachable');
    }
    const response = await serverClient.sendRequest({
      serverUrl: connection.serverUrl,
      accessToken: connection.accessToken,
      method,
      path: `/api/v${API_VERSION}${path}`,
      ...options,
    });
    const errorCode = getResponseErrorCode(response);
    if (errorCode === 'unauthorized') {
      onUnauthorized?.();
    }
    if (errorCode) {
      throw new RequestError(errorCode, response);
    }
    return response.body;
  }

  return {
    async getVersion() {
      return parseVersionReply(await sendRequest('GET', '/version'));
    },
    async pairDevice(body) {
      return parsePairReply(await sendRequest('POST', '/pair', { body }));
    },
    async updateDevice(body) {
      await sendRequest('PUT', '/device', { body });
    },
    async deleteDevice() {
      await sendRequest('DELETE', '/device');
    },
    async requestTestPush() {
      await sendRequest('POST', '/device/test-push', { body: {} });
    },
    async listOpenAlerts() {
      const params = { status: 'open' };
      const reply = await sendRequest('GET', '/alerts', { params });
      return parseOpenListReply(reply);
    },
    async listClosedAlerts({ since, cursor }) {
      const params = {
        status: 'resolved',
        since: new Date(since).toISOString(),
        limit: CLOSED_PAGE_SIZE,
        cursor,
      };
      const reply = await sendRequest('GET', '/alerts', { params });
      return parseClosedPageReply(reply);
    },
    async getAlert(alertId) {
      const reply = await sendRequest('GET', getAlertPath(alertId));
      return parseDetailReply(reply, alertId);
    },
    async sendAction({ id, alertId, action, note }) {
      const path = `${getAlertPath(alertId)}/${VERB_BY_ACTION[action]}`;
      const reply = await sendRequest('POST', path, {
        headers: { 'Idempotency-Key': id },
        body: note ? { note } : {},
      });
      return parseDetailReply(reply, alertId);
    },
    async askAssistant(alertId, signal) {
      const options = { body: { alertId }, signal };
      const reply = await sendRequest('POST', '/assistant', options);
      return parseAssistantReply(reply);
    },
  };
}
