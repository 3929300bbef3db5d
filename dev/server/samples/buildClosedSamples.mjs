import { RESPONDER, TEAMMATE } from '../testLogins.mjs';
import { addHistory } from './addHistory.mjs';
import { getIncident } from './incidents.mjs';

const CLOSED_SAMPLE_COUNT = 130;
// Keeps the oldest resolution inside the 7 days that the app lists.
const INTERVAL_MINUTES = 73;
const DURATIONS_MINUTES = [14, 38, 9, 65, 22, 47, 18];

export function buildClosedSamples() {
  return Array.from({ length: CLOSED_SAMPLE_COUNT }, (_, index) => {
    const { fields, note } = getIncident(index);
    const actor = (index % 3 === 2 ? TEAMMATE : RESPONDER).userName;
    const hasNote = index % 4 !== 3;
    return addHistory(fields, {
      ageMinutes: (index + 1) * INTERVAL_MINUTES,
      acknowledgement: { actor, afterMinutes: 2 + (index % 5) },
      resolution: {
        actor,
        afterMinutes: DURATIONS_MINUTES[index % DURATIONS_MINUTES.length],
        note: hasNote ? note : null,
      },
    });
  });
}
