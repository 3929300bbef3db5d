import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';
import { useColors } from '../../theme/theme';
import { PressableSettingsRow } from './SettingsRow';

const LABEL = 'Test notification';
// A shorter duration would read "0.0 s".
const MIN_DISPLAYED_DURATION_MS = 100;

const FAILURE_BY_STATUS = {
  notArrived: {
    value: 'Didn’t arrive',
    advice:
      'Fix any problem above and try again, or ask your administrator to check push delivery.',
  },
  noPushToken: {
    value: 'Not sent',
    advice:
      'The server has no push address for this phone, so fix the push problem above and try again.',
  },
  failed: {
    value: 'Couldn’t send',
    advice: 'Check your connection, then try again.',
  },
};

/** `durationMs` is null for a test that this process did not request. */
function formatArrival(durationMs) {
  if (durationMs === null) {
    return 'Arrived';
  }
  const seconds = Math.max(durationMs, MIN_DISPLAYED_DURATION_MS) / 1000;
  return `Arrived in ${seconds.toFixed(1)} s`;
}

function describeTestPush(testPush) {
  if (!testPush) {
    return { value: 'Send', valueColor: 'link' };
  }
  if (testPush.status === 'waiting') {
    return { value: 'Waiting…', isBusy: true };
  }
  if (testPush.status === 'arrived') {
    return { value: formatArrival(testPush.durationMs), valueColor: 'success' };
  }
  return { ...FAILURE_BY_STATUS[testPush.status], valueColor: 'danger' };
}

export function TestNotificationRow() {
  const colors = useColors();
  const { sendTestPush } = useApplication();
  const testPush = useApplicationState(state => state.testPush);
  const result = describeTestPush(testPush);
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
