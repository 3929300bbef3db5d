import { groupAlertsByDay } from '../../src/domain/alertsByDay';

function getJanuaryTime(day, hour = 0, minute = 0) {
  return new Date(2027, 0, day, hour, minute).getTime();
}

test('splits alerts at local midnight and keeps their order', () => {
  const alerts = [
    { resolvedAt: getJanuaryTime(9) },
    { resolvedAt: getJanuaryTime(8, 23, 59) },
    { resolvedAt: getJanuaryTime(8) },
  ];

  expect(groupAlertsByDay(alerts)).toEqual([
    { dayStart: getJanuaryTime(9), alerts: [alerts[0]] },
    { dayStart: getJanuaryTime(8), alerts: [alerts[1], alerts[2]] },
  ]);
});
