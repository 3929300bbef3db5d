import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ToastSpacer } from '../../components/toast/ToastArea';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

const PAGE_FAILURE_TITLE = 'Couldn’t load older alerts';

function FooterMessage({ message, isBusy }) {
  const colors = useColors();

  return (
    <View accessible style={styles.line}>
      {isBusy && <ActivityIndicator color={colors.textMuted} />}
      <AppText
        variant="secondary"
        color="textMuted"
        isCentered
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

function PaginationStatus() {
  const { loadMoreClosedAlerts } = useApplication();
  const { status, hasMore } = useApplicationState(state => state.closedList);
  useAnnouncement(status === 'pageFailed' ? PAGE_FAILURE_TITLE : null);

  if (status === 'pageFailed') {
    return (
      <Banner
        icon={CloudOff}
        title={PAGE_FAILURE_TITLE}
        message="Check your connection, then retry."
        actionLabel="Retry"
        onAction={() => loadMoreClosedAlerts()}
      />
    );
  }
  if (status === 'failed') {
    return <FooterMessage message="That’s all that is saved on this phone" />;
  }
  if (status === 'idle' || status === 'loading') {
    return null;
  }
  return hasMore ? (
    <FooterMessage message="Loading older alerts…" isBusy />
  ) : (
    <FooterMessage message="That’s all from the last 7 days" />
  );
}

export function ClosedListFooter() {
  return (
    <>
      <PaginationStatus />
      <ToastSpacer />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xl,
  },
  message: { flexShrink: 1 },
});
