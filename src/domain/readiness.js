import { READINESS_PROBLEMS as PROBLEMS } from './readinessProblems';

const MIN_AUDIBLE_VOLUME = 0.3;

// Ordered from the most serious. A check with a `statusKey` applies only where
// the platform reports that key of the system status.
const CHECKS = [
  {
    id: 'permission',
    label: 'Permission',
    getValue: () => 'Allowed',
    findProblem: ({ permission }) =>
      permission !== 'granted' && PROBLEMS.permission,
  },
  {
    id: 'pushRegistration',
    label: 'Push',
    getValue: () => 'Registered',
    findProblem: findRegistrationProblem,
  },
  createFlagCheck('sound', 'Sounds', { isSoundAllowed: true }),
  createFlagCheck('callChannel', 'Alert calls', {
    isCallChannelSilenced: false,
  }),
  createFlagCheck('alertChannel', 'Other alerts', {
    isAlertChannelBlocked: false,
  }),
  {
    id: 'ringer',
    label: 'Ringer volume',
    statusKey: 'ringerMode',
    getValue: ({ ringVolume }) => `${Math.round(ringVolume * 100)}%`,
    findProblem: findRingerProblem,
  },
  createFlagCheck(
    'doNotDisturb',
    'Do Not Disturb',
    { isDoNotDisturbBlocking: false },
    'Calls ring',
  ),
  createFlagCheck('timeSensitive', 'Time Sensitive', {
    isTimeSensitiveAllowed: true,
  }),
  createFlagCheck('fullScreen', 'Full-screen calls', {
    isFullScreenAllowed: true,
  }),
  createFlagCheck(
    'battery',
    'Battery use',
    { isBatteryRestricted: false },
    'Unrestricted',
  ),
  {
    id: 'ringtone',
    label: 'Ringtone',
    getValue: () => 'On',
    findProblem: ({ ringEnabled }) => !ringEnabled && PROBLEMS.ringtone,
  },
];

/** `expectedStatus` holds one system status key with its healthy value. */
function createFlagCheck(id, label, expectedStatus, healthyValue = 'On') {
  const [[statusKey, expectedValue]] = Object.entries(expectedStatus);
  return {
    id,
    label,
    statusKey,
    getValue: () => healthyValue,
    findProblem: status => status[statusKey] !== expectedValue && PROBLEMS[id],
  };
}

function findRegistrationProblem({ pushToken, sentPushToken, errorCode }) {
  if (errorCode === 'noDistributor') {
    return PROBLEMS.noDistributor;
  }
  if (pushToken === null) {
    return PROBLEMS.noPushToken;
  }
  return pushToken !== sentPushToken && PROBLEMS.unsentPushToken;
}

function findRingerProblem({ ringerMode, ringVolume }) {
  if (ringerMode !== 'normal' || ringVolume === 0) {
    return PROBLEMS.ringerMuted;
  }
  return ringVolume < MIN_AUDIBLE_VOLUME && PROBLEMS.ringerLow;
}

/** Answers "will this phone wake me?" with one entry for each check. */
export function getReadinessChecks(
  systemStatus,
  pushRegistration,
  ringEnabled,
) {
  if (systemStatus === null) {
    return [];
  }
  const status = { ...systemStatus, ...pushRegistration, ringEnabled };
  return CHECKS.filter(
    ({ statusKey }) => !statusKey || status[statusKey] !== undefined,
  ).map(({ id, label, getValue, findProblem }) => {
    const problem = findProblem(status) || null;
    return { id, label, value: problem?.value ?? getValue(status), problem };
  });
}
