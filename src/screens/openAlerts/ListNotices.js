import BellOff from 'lucide-react-native/icons/bell-off';
import Info from 'lucide-react-native/icons/info';
import TriangleExclamationPoint from 'lucide-react-native/icons/triangle-exclamation-point';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { FailedActionBanner } from '../../components/FailedActionBanner';
import { formatQuantity } from '../../domain/numberFormat';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';
import { useFailedSystemChecks } from '../../hooks/useReadiness';
import { spacing } from '../../theme/metrics';

export const NOTICES_MIN_HEIGHT = spacing.xs;

/** The banners above the first row, most serious first. */
export function ListNotices() {
  const { dismissFailedActions } = useApplication();
  const failedActions = useApplicationState(state => state.failedActions);
  const hasStorageError = useApplicationState(state => state.hasStorageError);
  const malformedCount = useApplicationState(
    state => state.malformedAlertCount,
  );
  const omittedCount = useApplicationState(state => state.omittedAlertCount);

  return (
    <View style={styles.notices}>
      <FailedActionBanner
        failedActions={failedActions}
        onDismiss={() => dismissFailedActions()}
        style={styles.banner}
      />
      <ReadinessBanner />
      {hasStorageError && (
        <Banner
          icon={TriangleExclamationPoint}
          title="Can’t save on this phone"
          message="Unsent actions may be lost if the app closes, so free up some space."
          style={styles.banner}
        />
      )}
      {malformedCount > 0 && (
        <Banner
          icon={TriangleExclamationPoint}
          title={`${formatQuantity(malformedCount, 'alert')} couldn’t be read`}
          message="Check your server’s web interface for what’s missing here."
          style={styles.banner}
        />
      )}
      {omittedCount > 0 && (
        <Banner
          tone="info"
          icon={Info}
          title={`${formatQuantity(omittedCount, 'more alert')} on your server`}
          message="The most urgent are listed here. See the rest in its web interface."
          style={styles.banner}
        />
      )}
    </View>
  );
}

function ReadinessBanner() {
  const { fixReadinessProblem } = useApplication();
  const [check] = useFailedSystemChecks();

  if (!check) {
    return null;
  }
  return (
    <Banner
      icon={BellOff}
      title={check.problem.title}
      message={check.problem.advice}
      actionLabel={check.problem.fixLabel}
      onAction={() => fixReadinessProblem(check.id)}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  notices: { paddingTop: NOTICES_MIN_HEIGHT },
  banner: { marginBottom: spacing.sm },
});
