import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { useApplicationState } from '../../hooks/useApplication';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { TimelineCard } from './TimelineCard';

export function Timeline({ alertId, hasFailed, onRetry }) {
  const colors = useColors();
  const events = useApplicationState(state => state.timelines.get(alertId));

  return (
    <>
      <SectionLabel>Timeline</SectionLabel>
      <View style={styles.content}>
        {hasFailed && (
          <Banner
            tone="neutral"
            icon={CloudOff}
            title={
              events ? 'Timeline may be out of date' : 'Timeline unavailable'
            }
            message="Check your connection, then try again."
            actionLabel="Retry"
            onAction={onRetry}
          />
        )}
        {!events && !hasFailed && (
          <Card>
            <View style={styles.loading}>
              <ActivityIndicator color={colors.textMuted} />
              <AppText color="textMuted" style={styles.loadingText}>
                Loading the timeline…
              </AppText>
            </View>
          </Card>
        )}
        {events && <TimelineCard events={events} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  loadingText: { flex: 1 },
});
