import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { LoadFailure } from '../../components/LoadFailure';
import { useUiAdapters } from '../../hooks/useUiAdapters';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

/** Shown for an alert that the phone does not hold. `errorCode` is null while it loads. */
export function DetailPlaceholder({ errorCode, onRetry, onBack }) {
  if (errorCode === 'notFound') {
    return (
      <EmptyState
        icon={Search}
        title="Alert not found"
        message="Your server no longer has it, so check the list for what’s still open."
        action={{
          label: 'Back to alerts',
          variant: 'secondary',
          onPress: onBack,
        }}
      />
    );
  }
  if (errorCode === 'failed') {
    return <LoadFailure title="Couldn’t load this alert" onRetry={onRetry} />;
  }
  return <DetailSkeleton />;
}

function DetailSkeleton() {
  const colors = useColors();
  const { Shimmer } = useUiAdapters();

  return (
    <View accessible role="progressbar" aria-label="Loading alert">
      <Shimmer
        backgroundColor={colors.surfaceMuted}
        highlightColor={colors.surface}
      >
        <View style={styles.skeleton}>
          <View style={styles.chips} />
          <View style={styles.title} />
          <View style={styles.description} />
          <View style={styles.card} />
          <View style={styles.card} />
        </View>
      </Shimmer>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  chips: { width: 168, height: 22, borderRadius: 11 },
  title: { width: '90%', height: 24, borderRadius: 8 },
  description: { width: '65%', height: 16, borderRadius: 8 },
  card: { width: '100%', height: 124, borderRadius: radii.card },
});
