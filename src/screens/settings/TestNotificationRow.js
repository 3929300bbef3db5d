import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';
import { useFailedSystemChecks } from '../../hooks/useReadiness';
import { useColors } from '../../theme/theme';
import { PressableSettingsRow } from './SettingsRow';

const LABEL = 'Test notification';
// A shorter duration would read "0.0 s".
const MIN_DISPLAYED_DURATION_MS = 100;

const FAILURE_TEXT_BY_STATUS = {
  notArrived: 'Didn’t arrive',
  noPushToken: 'Not sent',
  failed: 'Couldn’t send',
};

function getFailureAdvice(status, hasListedProblem) {
  if (status === 'failed') {
    return 'Check your connection, then try again.';
  }
  return hasListedProblem
    ? 'Fix what’s listed above, then try again.'
    : 'Ask your administrator to check push delivery, then try again.';
}

/** `durationMs` is null for a test that this process did not request. */
function formatArrival(durationMs) {
  if (durationMs === null) {
    return 'Arrived';
  }
  const seconds = Math.max(durationMs, MIN_DISPLAYED_DURATION_MS) / 1000;
  return `Arrived in ${seconds.toFixed(1)} s`;
}

function describeTestPush(testPush, hasListedProblem) {
  if (!testPush) {
    return { value: 'Send', valueColor: 'link' };
  }
  if (testPush.status === 'waiting') {
    return { value: 'Waiting…', isBusy: true };
  }
  if (testPush.status === 'arrived') {
    return { value: formatArrival(testPush.durationMs), valueColor: 'success' };
  }
  return {
    value: FAILURE_TEXT_BY_STATUS[testPush.status],
    valueColor: 'danger',
    advice: getFailureAdvice(testPush.status, hasListedProblem),
  };
}

export function TestNotificationRow() {
  const colors = useColors();
  const { sendTestPush } = useApplication();
  const testPush = useApplicationState(state => state.testPush);
  const hasListedProblem = useFailedSystemChecks().length > 0;
  const result = describeTestPush(testPush, hasListedProblem);
  useAnnouncement(testPush && `${LABEL}: ${result.value}`);

  return (
    <PressableSettingsRow
      icon={Send}
      label={LABEL}
      control={testPush && <RotateCw size={18} color={colors.link} />}
      onPress={() => sendTestPush()}
      {...result}
    />
  );
}
