import { parseAlert, parseTimeline } from './alertParsing';
import { parseId, parseText } from './fieldParsing';
import { RequestError } from './requestError';

const MAX_OPEN_ALERT_COUNT = 5000;

function assertReply(isValid) {
  if (!isValid) {
    throw new RequestError('invalidReply');
  }
}

export function parseVersionReply(body) {
  assertReply(Number.isInteger(body?.apiVersion) && body.apiVersion >= 1);
  return {
    apiVersion: body.apiVersion,
    serverVersion: parseText(body.serverVersion),
    vapidPublicKey: parseText(body.vapidPublicKey) || null,
  };
}

export function parsePairReply(body) {
  const deviceId = parseId(body?.deviceId);
  assertReply(deviceId && typeof body.accessToken === 'string');
  return {
    deviceId,
    accessToken: body.accessToken,
    userId: parseText(body.userId),
    userName: parseText(body.userName),
    serverVersion: parseText(body.serverVersion),
  };
}

function parseAlerts(body) {
  assertReply(Array.isArray(body?.alerts));
  return body.alerts.map(parseAlert).filter(Boolean);
}

export function parseOpenListReply(body) {
  const alerts = parseAlerts(body);
  const listedCount = body.alerts.length;
  const totalCount = Number(body.totalCount);
  const omittedAlertCount =
    totalCount > listedCount ? totalCount - listedCount : 0;
  return {
    alerts,
    // An alert with an unusable status is still one that the server lists.
    listedIds: body.alerts.map(json => parseId(json?.id)),
    malformedAlertCount: listedCount - alerts.length,
    omittedAlertCount,
    isTruncated:
      omittedAlertCount > 0 ||
      (listedCount >= MAX_OPEN_ALERT_COUNT && totalCount !== listedCount),
  };
}

export function parseClosedPageReply(body) {
  return {
    alerts: parseAlerts(body),
    nextCursor: parseText(body.nextCursor) || null,
  };
}

export function parseDetailReply(body, alertId) {
  const alert = parseAlert(body?.alert);
  assertReply(alert?.id === alertId);
  const jsonEvents = Array.isArray(body.events) ? body.events : [];
  return { alert, events: parseTimeline(jsonEvents, alertId) };
}

export function parseAssistantReply(body) {
  assertReply(typeof body?.text === 'string' && body.text.trim());
  return body.text.trim();
}
