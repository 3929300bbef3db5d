import { compareSeverity, SEVERITIES } from './alert';
import { getRevision, MAX_NOTIFIED_ALERT_COUNT } from './burst';
import { isCallRinging } from './incomingCall';
import { planNotices } from './noticePlan';

const SUMMARY_NOTIFICATION_ID = 'pagebell:summary';

// With the summary, the ring and three notices, the tray holds at most 20.
// Android discards notifications beyond a vendor's limit of 24 to 50.
const MAX_ALERT_NOTIFICATION_COUNT = 15;
const MAX_BURST_NOTIFICATION_COUNT = 5;

/**
 * Returns the notifications that the tray should hold, in posting order and
 * without the ringing one. Each is posted again when its `revision` changes.
 */
export function planTray(state) {
  const { notifiedAlerts, incomingCall, burstStartedAt } = state;
  // Any other sound could cut the ringtone short.
  const isAudible = entry =>
    entry.isFirstInBurst &&
    entry.burstStartedAt === burstStartedAt &&
    !isCallRinging(incomingCall);
  const alertNotifications = [
    ...notifiedAlerts.filter(entry => entry.isPresentedBySystem),
    ...selectPostedAlerts(notifiedAlerts),
  ].map(entry => ({
    ...describeNotifiedAlert(entry),
    id: entry.alertId,
    kind: 'alert',
    revision: getRevision(entry),
    isSilent: !isAudible(entry),
  }));
  return [...alertNotifications, ...planNotices(state), ...planSummary(state)];
}

export function describeNotifiedAlert({ alertId, title, severity, service }) {
  const severityName = severity[0].toUpperCase() + severity.slice(1);
  const body = service ? `${severityName} · ${service}` : severityName;
  return { alertId, title, body };
}

/** Prefers recent bursts and, in each, its first push and then severity. */
function selectPostedAlerts(notifiedAlerts) {
  const entriesByBurst = new Map();
  for (const entry of notifiedAlerts) {
    if (!entry.isPresentedBySystem) {
      const entries = entriesByBurst.get(entry.burstStartedAt) ?? [];
      entries.push(entry);
      entriesByBurst.set(entry.burstStartedAt, entries);
    }
  }
  return [...entriesByBurst.values()]
    .reverse()
    .flatMap(entries =>
      entries.sort(compareBurstEntries).slice(0, MAX_BURST_NOTIFICATION_COUNT),
    )
    .slice(0, MAX_ALERT_NOTIFICATION_COUNT);
}

function compareBurstEntries(left, right) {
  return (
    Number(right.isFirstInBurst) - Number(left.isFirstInBurst) ||
    compareSeverity(left, right)
  );
}

function planSummary({ notifiedAlerts, postedRevisions }) {
  const alertCount = notifiedAlerts.length;
  // Android cancels a group with its summary, so it outlasts the last child.
  const minAlertCount = postedRevisions.has(SUMMARY_NOTIFICATION_ID) ? 1 : 2;
  if (alertCount < minAlertCount) {
    return [];
  }
  const overflowMark = alertCount === MAX_NOTIFIED_ALERT_COUNT ? '+' : '';
  const noun = alertCount === 1 ? 'alert' : 'alerts';
  const body = describeSeverityCounts(notifiedAlerts);
  return [
    {
      id: SUMMARY_NOTIFICATION_ID,
      kind: 'summary',
      title: `${alertCount}${overflowMark} new ${noun}`,
      body,
      revision: body,
      isSilent: true,
    },
  ];
}

function describeSeverityCounts(notifiedAlerts) {
  return SEVERITIES.flatMap(severity => {
    const entries = notifiedAlerts.filter(entry => entry.severity === severity);
    return entries.length > 0 ? [`${entries.length} ${severity}`] : [];
  }).join(', ');
}
