import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { formatCount, formatQuantity } from '../../domain/numberFormat';
import { getServerHost } from '../../domain/pairingInput';
import { useConnectionStatus } from '../../hooks/useAlerts';
import { useApplicationState } from '../../hooks/useApplication';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { MAX_TITLE_SCALE } from '../../theme/typography';

export function OpenAlertsHeader({ alertCount, onSearch }) {
  const isLive = useConnectionStatus() === 'live';
  const serverUrl = useApplicationState(state => state.connection?.serverUrl);
  const totalCount =
    alertCount + useApplicationState(state => state.omittedAlertCount);
  const host = serverUrl ? getServerHost(serverUrl) : '';

  return (
    <TabHeader
      title="Open alerts"
      subtitle={isLive ? `Live · ${host}` : host}
      isLive={isLive}
      badge={totalCount > 0 && <CountBadge count={totalCount} />}
      action={
        onSearch && (
          <IconButton icon={Search} label="Search" onPress={onSearch} />
        )
      }
    />
  );
}

function CountBadge({ count }) {
  const styles = useStyles();

  return (
    <View
      accessible
      aria-label={formatQuantity(count, 'open alert')}
      style={styles.badge}
    >
      <AppText
        variant="bodyStrong"
        isTabular
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      >
        {formatCount(count)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
