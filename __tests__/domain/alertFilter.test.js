import {
  countNewAlerts,
  filterByStatus,
  searchAlerts,
} from '../../src/domain/alertFilter';

const alert = {
  title: 'Réplication lag (86%) 東京 مُعَدَّل',
  description: 'standby',
  service: 'orders-db',
  labels: { region: 'São Paulo' },
};
const alerts = [
  { id: 'a-1', status: 'triggered' },
  { id: 'a-2', status: 'acknowledged' },
  { id: 'a-3', status: 'triggered' },
];

test.each([
  ['', true],
  ['   ', true],
  ['LAG', true],
  ['replication', true],
  ['órders', true],
  ['  lag \t orders ', true],
  ['paulo replic', true],
  ['region=sao', true],
  ['(86%)', true],
  ['東京', true],
  ['ｌａｇ', true],
  ['معدل', true],
  ['lag payments', false],
  ['standby', false],
  ['.*', false],
])('the query %j matches: %s', (query, isMatch) => {
  expect(searchAlerts([alert], query)).toEqual(isMatch ? [alert] : []);
});

test.each([
  ['all', ['a-1', 'a-2', 'a-3']],
  ['triggered', ['a-1', 'a-3']],
  ['acknowledged', ['a-2']],
])('the status filter %s keeps %j', (status, expectedIds) => {
  expect(filterByStatus(alerts, status).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test('counts only unknown alerts that are still triggered as new', () => {
  expect(countNewAlerts(alerts, new Set(['a-1']))).toBe(1);
});
