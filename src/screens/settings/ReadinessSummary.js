import { useIsFocused } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleExclamationPoint from 'lucide-react-native/icons/triangle-exclamation-point';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApplicationState } from '../../hooks/useApplication';
import { useFailedSystemChecks } from '../../hooks/useReadiness';
import { spacing } from '../../theme/metrics';
import { ReadinessProblem } from './ReadinessProblem';

function buildWarning(message) {
  const title = 'Alerts may not wake you';
  return { icon: TriangleExclamationPoint, tone: 'warning', title, message };
}

function describeReadiness({ problemCount, isOnline, testPush }) {
  if (!isOnline) {
    return buildWarning('Connect this phone to a network');
  }
  if (problemCount > 0) {
    return buildWarning(
      problemCount === 1
        ? '1 setting needs your attention'
        : `${problemCount} settings need your attention`,
    );
  }
  if (['notArrived', 'noPushToken'].includes(testPush?.status)) {
    return buildWarning('The last test never reached this phone');
  }
  return {
    icon: BellRing,
    tone: 'success',
    title: 'Ready to wake you',
    message:
      testPush?.status === 'arrived'
        ? 'The last test reached this phone'
        : 'Send a test to hear it ring',
  };
}

/** The overall result of `checks`, followed by each problem and its fix. */
export function ReadinessSummary({ checks }) {
  const isFocused = useIsFocused();
  const isOnline = useApplicationState(state => state.isOnline);
  const testPush = useApplicationState(state => state.testPush);
  const failedSystemChecks = useFailedSystemChecks();
  const { icon, tone, title, message } = describeReadiness({
    problemCount: checks.filter(check => check.problem).length,
    isOnline,
    testPush,
  });
  useAnnouncement(isFocused ? `${title}. ${message}` : null);

  return (
    <Card>
      <View accessible style={styles.summary}>
        <IconBadge icon={icon} tone={tone} size={40} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="secondary" color="textMuted">
            {message}
          </AppText>
        </View>
      </View>
      {failedSystemChecks.map(check => (
        <ReadinessProblem key={check.id} check={check} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
