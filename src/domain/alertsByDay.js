/**
 * Groups `alerts` by the local day of their `resolvedAt`, keeping their order.
 * Returns `[{ dayStart, alerts }]`, with `dayStart` in epoch milliseconds.
 */
export function groupAlertsByDay(alerts) {
  const groupsByDayStart = new Map();
  for (const alert of alerts) {
    const dayStart = new Date(alert.resolvedAt).setHours(0, 0, 0, 0);
    if (!groupsByDayStart.has(dayStart)) {
      groupsByDayStart.set(dayStart, { dayStart, alerts: [] });
    }
    groupsByDayStart.get(dayStart).alerts.push(alert);
  }
  return [...groupsByDayStart.values()];
}
