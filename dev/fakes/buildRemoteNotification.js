/**
 * Returns the notification that iOS presents for a push in the background, or
 * null if it presents none. The content comes from `push.aps`, or from the
 * top-level fields of `push` when `aps` is absent.
 */
export function buildRemoteNotification(push) {
  if (!['alert', 'test'].includes(push?.type)) {
    return null;
  }
  const { aps, alertId, pushId } = push;
  const hasRingtone = aps
    ? aps.sound === 'ringtone.wav'
    : String(push.ring) === 'true';
  return {
    id: alertId ?? pushId,
    kind: hasRingtone ? 'incomingCall' : 'alert',
    title: aps?.alert?.title ?? push.title ?? '',
    body: aps?.alert?.body ?? push.service ?? '',
    postedAt: Date.now(),
    isSilent: !hasRingtone && !aps?.sound,
    alertId,
    push,
  };
}
