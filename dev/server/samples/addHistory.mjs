import { RESPONDER } from '../testLogins.mjs';

const NOTIFICATION_DELAY_MINUTES = 0.05;

// Returns `fields` with a status, times and a timeline. `acknowledgement` and
// `resolution` are optional `{ actor, afterMinutes, note? }`, counted from the
// alert's creation.
export function addHistory(
  fields,
  { ageMinutes, acknowledgement, resolution },
) {
  const createdTime = Date.now() - ageMinutes * 60000;

  function createEvent(type, { actor, afterMinutes, note = null }) {
    const at = new Date(createdTime + afterMinutes * 60000).toISOString();
    return { type, actor, note, at };
  }

  const triggered = createEvent('triggered', {
    actor: fields.source,
    afterMinutes: 0,
  });
  const notified = createEvent('notified', {
    actor: RESPONDER.userName,
    afterMinutes: NOTIFICATION_DELAY_MINUTES,
  });
  const acknowledged =
    acknowledgement && createEvent('acknowledged', acknowledgement);
  const resolved = resolution && createEvent('resolved', resolution);
  return {
    ...fields,
    status: (resolved ?? acknowledged ?? triggered).type,
    createdAt: triggered.at,
    acknowledgedAt: acknowledged?.at ?? null,
    acknowledgedBy: acknowledged?.actor ?? null,
    resolvedAt: resolved?.at ?? null,
    resolvedBy: resolved?.actor ?? null,
    events: [triggered, notified, acknowledged, resolved].filter(Boolean),
  };
}
