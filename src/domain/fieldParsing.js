import { SEVERITIES } from './alert';

const STATUSES = ['triggered', 'acknowledged', 'resolved'];
const SHORT_OFFSET_PATTERN = /(:[\d.]+[+-]\d\d)(\d\d)?$/;

// URL parsers resolve '.' and '..' segments even when they are percent-encoded.
const UNUSABLE_ID_PATTERN = /^(\s*|\.\.?)$/;

export function isObject(value) {
  return typeof value === 'object' && value !== null;
}

export function parseText(value) {
  return isObject(value) ? JSON.stringify(value) : String(value ?? '');
}

export function parseKeyword(value) {
  return parseText(value).trim().toLowerCase();
}

/** Returns null unless `value` can be a URL path segment. */
export function parseId(value) {
  const id = Number.isSafeInteger(value) ? String(value) : value;
  return typeof id === 'string' && !UNUSABLE_ID_PATTERN.test(id) ? id : null;
}

/** An unknown severity ranks as high, so that it is never overlooked. */
export function parseSeverity(value) {
  const keyword = parseKeyword(value);
  return SEVERITIES.find(severity => severity === keyword) ?? 'high';
}

export function parseStatus(value) {
  const keyword = parseKeyword(value);
  return STATUSES.find(status => status === keyword) ?? null;
}

/** Converts ISO 8601 text to epoch milliseconds, or null. */
export function parseTime(value) {
  if (typeof value !== 'string') {
    return null;
  }
  // Date.parse requires the offset as +hh:mm; ISO 8601 also has +hh and +hhmm.
  const text = value
    .trim()
    .replace(
      SHORT_OFFSET_PATTERN,
      (match, prefix, minutes = '00') => `${prefix}:${minutes}`,
    );
  const time = Date.parse(text);
  return Number.isNaN(time) ? null : time;
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}
