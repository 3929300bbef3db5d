import { parseAlert } from './alertParsing';
import {
  isObject,
  parseId,
  parseJson,
  parseKeyword,
  parseStatus,
} from './fieldParsing';

/**
 * Reads a push from JSON text or an object. Returns null when the payload is
 * neither a test push nor names an alert. Any other defect leaves a push that
 * notifies.
 */
export function parsePush(payload) {
  const json = typeof payload === 'string' ? parseJson(payload) : payload;
  if (!isObject(json)) {
    return null;
  }
  const type = parseKeyword(json.type);
  const ids = {
    pushId: parseId(json.pushId),
    deviceId: parseId(json.deviceId),
  };
  if (type === 'test') {
    return { ...ids, type };
  }
  const alert = parseAlert({
    id: json.alertId,
    title: json.title,
    service: json.service,
    severity: json.severity,
    status: parseStatus(json.status) ?? 'triggered',
    updatedAt: json.updatedAt,
  });
  return (
    alert && {
      ...ids,
      type: type === 'update' ? 'update' : 'alert',
      shouldRing: parseKeyword(json.ring) === 'true',
      hasSeverity: parseKeyword(json.severity) !== '',
      alert: { ...alert, isPartial: true },
    }
  );
}

/** Returns the push's alert with the fields that it omits from `storedAlert`. */
export function completePushAlert({ alert, hasSeverity }, storedAlert = alert) {
  return {
    ...alert,
    title: alert.title || storedAlert.title,
    service: alert.service || storedAlert.service,
    severity: hasSeverity ? alert.severity : storedAlert.severity,
  };
}
