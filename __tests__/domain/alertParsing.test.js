import { parseAlert, parseTimeline } from '../../src/domain/alertParsing';
import { buildAlert } from '../support/fixtures';

const TIME = Date.UTC(2027, 0, 9, 3, 10);

describe('parseAlert', () => {
  test.each([
    ['id', 17, '17'],
    ['title', null, ''],
    ['title', '<b>5 > 3</b>', '<b>5 > 3</b>'],
    ['description', undefined, ''],
    ['labels', null, {}],
    ['labels', { port: 80, up: false }, { port: '80', up: 'false' }],
    ['labels', { none: null, zones: ['a'] }, { none: '', zones: '["a"]' }],
    ['severity', ' CRITICAL ', 'critical'],
    ['severity', 'warning', 'high'],
    ['severity', null, 'high'],
    ['status', 'Acknowledged', 'acknowledged'],
    ['createdAt', '2027-01-09T03:10:00Z', TIME],
    ['createdAt', '2027-01-09T03:10:00.000123456Z', TIME],
    ['createdAt', '2027-01-09T08:40:00+05:30', TIME],
    ['createdAt', '2027-01-09T08:40:00.000+0530', TIME],
    ['createdAt', '2027-01-08T19:10:00-08', TIME],
  ])('reads the %s %j as %j', (field, value, expected) => {
    const alert = parseAlert({ ...buildAlert(), [field]: value });

    expect(alert[field]).toEqual(expected);
  });

  test.each([
    { id: null },
    { id: ' ' },
    { id: '..' },
    { id: {} },
    { status: undefined },
    { status: 'snoozed' },
  ])('rejects an alert with %j', overrides => {
    expect(parseAlert(buildAlert(overrides))).toBeNull();
  });

  test('drops unknown fields', () => {
    const alert = parseAlert(buildAlert({ isUnsent: true }));

    expect(alert).not.toHaveProperty('isUnsent');
  });
});

describe('parseTimeline', () => {
  test('orders events oldest first', () => {
    const events = parseTimeline(
      [
        { id: 'e-2', type: 'resolved', at: '2027-01-09T03:20:00Z' },
        { id: 'e-1', type: 'triggered', at: '2027-01-09T04:10:00+01:00' },
      ],
      'a-1',
    );

    expect(events.map(({ id }) => id)).toEqual(['e-1', 'e-2']);
  });

  test('keeps an event of an unknown type as a note', () => {
    expect(parseTimeline([null, { type: 'escalated' }], 'a-1')).toMatchObject([
      { type: 'note', note: 'escalated' },
    ]);
  });
});
