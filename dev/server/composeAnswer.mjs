import moment from 'moment';

const SAMPLE_NOTICE =
  'This is a sample answer. The dev server put it together from the timeline, without an AI model.';

export function composeAnswer({ alert, events }) {
  const scope = alert.service ? ` on ${alert.service}` : '';
  const summary = `“${alert.title}” fired${scope} with ${alert.severity} severity.`;
  const history = events
    .map(event => describeEvent(event, alert.createdAt))
    .filter(Boolean)
    .join(' ');
  const notes = events
    .filter(event => event.note)
    .map(event => `Note from ${event.actor ?? 'a responder'}: “${event.note}”`);
  return [summary, history, ...notes, SAMPLE_NOTICE]
    .filter(Boolean)
    .join('\n\n');
}

function describeEvent({ type, actor, at }, createdAt) {
  const subject = actor ?? 'Someone';
  const elapsed = moment(at).from(createdAt, true);
  const sentences = {
    notified: `${subject} was paged after ${elapsed}.`,
    acknowledged: `${subject} acknowledged it after ${elapsed}.`,
    resolved: `${subject} resolved it ${elapsed} after it fired.`,
  };
  return sentences[type];
}
