import moment from 'moment';
import { SEVERITIES, STATUSES } from './alertRecord.mjs';

// Each `parse` returns undefined for a value that is not what `expected` says.
const TEXT = {
  expected: 'a string',
  parse: value => (typeof value === 'object' ? undefined : String(value)),
};
const TIME = {
  expected: 'an ISO 8601 time such as 2027-01-31T09:30:00Z',
  parse(value) {
    const time = moment(value, moment.ISO_8601, true);
    return typeof value === 'string' && time.isValid()
      ? time.toISOString()
      : undefined;
  },
};
const LABELS = {
  expected: 'an object of names and values',
  parse: value => (isObject(value) ? stringifyLabels(value) : undefined),
};

const FIELD_TYPES = {
  id: TEXT,
  title: TEXT,
  description: TEXT,
  severity: createEnumType(SEVERITIES),
  status: createEnumType(STATUSES),
  service: TEXT,
  source: TEXT,
  labels: LABELS,
  createdAt: TIME,
  acknowledgedAt: TIME,
  acknowledgedBy: TEXT,
  resolvedAt: TIME,
  resolvedBy: TEXT,
};

// Returns the known, non-empty fields of `entry`. Errors start with `location`.
export function parseAlertFields(entry, location) {
  if (!isObject(entry)) {
    throw new Error(`${location} is not an object`);
  }
  const fields = {};
  for (const [name, { expected, parse }] of Object.entries(FIELD_TYPES)) {
    const value = entry[name] ?? '';
    if (value === '') {
      continue;
    }
    fields[name] = parse(value);
    if (fields[name] === undefined) {
      throw new Error(
        `${location} has ${name} ${JSON.stringify(value)}; expected ${expected}`,
      );
    }
  }
  return fields;
}

function createEnumType(members) {
  return {
    expected: `one of ${members.join(', ')}`,
    parse: value =>
      members.find(member => member === String(value).trim().toLowerCase()),
  };
}

function stringifyLabels(labels) {
  return Object.fromEntries(
    Object.entries(labels).map(([name, value]) => [
      name,
      stringifyLabelValue(value ?? ''),
    ]),
  );
}

function stringifyLabelValue(value) {
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
