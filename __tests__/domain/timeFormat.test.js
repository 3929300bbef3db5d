import {
  formatAge,
  formatDay,
  formatLongAge,
  formatShortAge,
  formatTimestamp,
} from '../../src/domain/timeFormat';

const NOW = new Date(2027, 0, 9, 3, 12).getTime();
const MINUTE_MS = 60_000;

test.each([
  [-5, 'now', 'just now', 'just now'],
  [0.99, 'now', 'just now', 'just now'],
  [1, '1m', '1 min ago', '1 minute ago'],
  [59.9, '59m', '59 min ago', '59 minutes ago'],
  [60, '1h', '1 hour ago', '1 hour ago'],
  [1439, '23h', '23 hours ago', '23 hours ago'],
  [1440 * 45, '45d', '45 days ago', '45 days ago'],
])('formats an age of %d minutes as %s', (minutes, ...expected) => {
  const formats = [formatShortAge, formatAge, formatLongAge];

  expect(formats.map(format => format(NOW - minutes * MINUTE_MS, NOW))).toEqual(
    expected,
  );
});

test.each([
  ['2027-01-09T00:00', 'Today'],
  ['2027-01-08T23:59', 'Yesterday'],
  ['2027-01-07T12:00', 'Thursday'],
  ['2027-01-02T12:00', 'Jan 2'],
  ['2026-12-30T12:00', 'Dec 30, 2026'],
  ['2027-01-10T12:00', 'Jan 10'],
])('names the day of %s "%s"', (localTime, expected) => {
  expect(formatDay(Date.parse(localTime), NOW)).toBe(expected);
});

test.each([
  ['2027-01-09T03:09', /^03:09/],
  ['2027-01-08T09:05', /^Jan 8, 09:05/],
])('formats the timestamp %s as %s', (localTime, expected) => {
  expect(formatTimestamp(Date.parse(localTime), NOW)).toMatch(expected);
});
