import moment from 'moment';
import { formatQuantity } from './numberFormat';

const AGE_UNITS = [
  { name: 'day', symbol: 'd' },
  { name: 'hour', symbol: 'h' },
  { name: 'minute', symbol: 'm' },
];

/** Returns the age in its largest whole unit; undefined under a minute or in the future. */
function measureAge(time, now) {
  const age = moment.duration(now - time);
  return AGE_UNITS.map(unit => ({
    ...unit,
    count: Math.floor(age.as(unit.name)),
  })).find(({ count }) => count >= 1);
}

/** "now", "38m", "5h" or "2d". */
export function formatShortAge(time, now) {
  const age = measureAge(time, now);
  return age ? `${age.count}${age.symbol}` : 'now';
}

/** "just now", "1 minute ago" or "5 hours ago". */
export function formatLongAge(time, now) {
  const age = measureAge(time, now);
  return age ? `${formatQuantity(age.count, age.name)} ago` : 'just now';
}

/** The long age with minutes abbreviated: "2 min ago". */
export function formatAge(time, now) {
  return formatLongAge(time, now).replace(/minutes?/, 'min');
}

/** "15:09" or "03:09 PM", as the phone's locale has it. */
export function formatClockTime(time) {
  return new Date(time).toLocaleTimeString(undefined, {
    hour: '2-digit',
    minute: '2-digit',
  });
}

/** "Today", "Yesterday", the weekday within a week, and the date otherwise. */
export function formatDay(time, now) {
  const dateFormat = moment(time).isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY';
  return moment(time).calendar(now, {
    sameDay: '[Today]',
    lastDay: '[Yesterday]',
    lastWeek: 'dddd',
    nextDay: dateFormat,
    nextWeek: dateFormat,
    sameElse: dateFormat,
  });
}

/** "Today, 03:10". */
export function formatDayAndTime(time, now) {
  return `${formatDay(time, now)}, ${formatClockTime(time)}`;
}

/** The clock time, with the date in front unless `time` is today: "Jan 8, 21:05". */
export function formatTimestamp(time, now) {
  const clockTime = formatClockTime(time);
  return moment(time).isSame(now, 'day')
    ? clockTime
    : `${moment(time).format('MMM D')}, ${clockTime}`;
}
