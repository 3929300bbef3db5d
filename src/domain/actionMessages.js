import { VERB_BY_ACTION } from './pendingActions';

const ADVICE_BY_REASON = {
  attemptLimit: 'Your server couldn’t be reached, so it may keep escalating.',
  notFound: 'The alert no longer exists on your server.',
  refused: 'Your server didn’t accept it. Try again.',
};

export const OFFLINE_TOAST = {
  message: 'Saved. It will be sent when you’re online.',
  tone: 'pending',
};

function describeConflict(actor) {
  return `Already handled by ${actor ?? 'someone else'}`;
}

export function describeFailedAction({ action, alertTitle, reason, actor }) {
  if (reason === 'noteOmitted') {
    return {
      title: `Your note wasn’t added to “${alertTitle}”`,
      body: 'You had already resolved this alert elsewhere.',
    };
  }
  return {
    title: `Couldn’t ${VERB_BY_ACTION[action]} “${alertTitle}”`,
    body:
      reason === 'conflict'
        ? describeConflict(actor)
        : ADVICE_BY_REASON[reason],
  };
}

function describeDelivered(outcomes) {
  const subject = outcomes.length === 1 ? 'Alert' : `${outcomes.length} alerts`;
  return `${subject} ${VERB_BY_ACTION[outcomes[0].action]}d`;
}

// Ordered by rising urgency: the last group present sets the toast's tone.
const OUTCOME_GROUPS = [
  {
    tone: 'success',
    matches: ({ result, action }) => result === 'delivered' && action === 'ack',
    describe: describeDelivered,
  },
  {
    tone: 'success',
    matches: ({ result, action }) =>
      result === 'delivered' && action === 'resolve',
    describe: describeDelivered,
  },
  {
    tone: 'pending',
    matches: ({ result }) => result === 'queued',
    describe: ({ length }) =>
      `${length === 1 ? 'Saved' : `${length} not sent yet`}. Pagebell will keep trying.`,
  },
  {
    tone: 'warning',
    matches: ({ reason }) => reason === 'conflict',
    describe: outcomes =>
      outcomes.length === 1
        ? describeConflict(outcomes[0].actor)
        : `${outcomes.length} already handled`,
  },
  {
    tone: 'error',
    matches: ({ result, reason }) =>
      result === 'failed' && reason !== 'conflict',
    describe: outcomes =>
      outcomes.length === 1
        ? `${describeFailedAction(outcomes[0]).title}.`
        : `${outcomes.length} actions failed`,
  },
];

/** Summarizes a non-empty list of action outcomes as one toast. */
export function describeOutcomes(outcomes) {
  const groups = OUTCOME_GROUPS.filter(group => outcomes.some(group.matches));
  return {
    message: groups
      .map(group => group.describe(outcomes.filter(group.matches)))
      .join(' · '),
    tone: groups.at(-1).tone,
  };
}
