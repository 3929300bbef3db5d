import { useIsFocused } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApplicationState } from '../../hooks/useApplication';
import { spacing } from '../../theme/metrics';
import { ReadinessProblem } from './ReadinessProblem';

function describeProblems(problemCount) {
  return problemCount === 1
    ? '1 setting needs your attention'
    : `${problemCount} settings need your attention`;
}

function describeReadiness(problemCount, isOnline) {
  if (problemCount === 0 && isOnline) {
    return {
      icon: BellRing,
      tone: 'success',
      title: 'Ready to wake you',
      message: 'Send a test to hear it ring',
    };
  }
  return {
    icon: TriangleAlert,
    tone: 'warning',
    title: 'Alerts may not wake you',
    message: isOnline
      ? describeProblems(problemCount)
      : 'Connect this phone to a network',
  };
}

/** The overall result of `checks`, followed by each problem and its fix. */
export function ReadinessSummary({ checks }) {
  const isFocused = useIsFocused();
  const isOnline = useApplicationState(state => state.isOnline);
  const failedChecks = checks.filter(check => check.problem);
  const { icon, tone, title, message } = describeReadiness(
    failedChecks.length,
    isOnline,
  );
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
      {failedChecks.map(check => (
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
