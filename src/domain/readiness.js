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
  createFlagCheck({
    id: 'sound',
    label: 'Sounds',
    statusKey: 'isSoundAllowed',
    expectedValue: true,
  }),
  createFlagCheck({
    id: 'callChannel',
    label: 'Alert calls',
    statusKey: 'isCallChannelSilenced',
    expectedValue: false,
  }),
  createFlagCheck({
    id: 'alertChannel',
    label: 'Other alerts',
    statusKey: 'isAlertChannelBlocked',
    expectedValue: false,
  }),
  {
    id: 'ringer',
    label: 'Ringer volume',
    statusKey: 'ringerMode',
    getValue: ({ ringVolume }) => `${Math.round(ringVolume * 100)}%`,
    findProblem: findRingerProblem,
  },
  createFlagCheck({
    id: 'doNotDisturb',
    label: 'Do Not Disturb',
    statusKey: 'isDoNotDisturbBlocking',
    expectedValue: false,
    passedText: 'Calls ring',
  }),
  createFlagCheck({
    id: 'timeSensitive',
    label: 'Time Sensitive',
    statusKey: 'isTimeSensitiveAllowed',
    expectedValue: true,
  }),
  createFlagCheck({
    id: 'fullScreen',
    label: 'Full-screen calls',
    statusKey: 'isFullScreenAllowed',
    expectedValue: true,
  }),
  createFlagCheck({
    id: 'battery',
    label: 'Battery use',
    statusKey: 'isBatteryRestricted',
    expectedValue: false,
    passedText: 'Unrestricted',
  }),
  {
    id: 'ringtone',
    label: 'Ringtone',
    getValue: () => 'On',
    findProblem: ({ ringEnabled }) => !ringEnabled && PROBLEMS.ringtone,
  },
];

function createFlagCheck({
  id,
  label,
  statusKey,
  expectedValue,
  passedText = 'On',
}) {
  return {
    id,
    label,
    statusKey,
    getValue: () => passedText,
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
