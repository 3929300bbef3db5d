import Clock from 'lucide-react-native/icons/clock';
import { Pressable, View } from 'react-native';
import { getAlertTitle } from '../domain/alert';
import { useIsNarrowScreen } from '../hooks/useScreenSize';
import { radii, spacing } from '../theme/metrics';
import { createThemedStyles, useColors } from '../theme/theme';
import { SEVERITY_APPEARANCE, STATUS_APPEARANCE } from './alertAppearance';
import { AlertRowTime } from './AlertRowTime';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { IconBadge } from './IconBadge';

/**
 * Calls `onOpen(alertId)` when pressed. It uses React Native's Pressable because
 * gesture-handler's does not hand accessibility actions to its iOS button.
 */
export function AlertRow({ alert, onOpen, ...pressableProps }) {
  const styles = useStyles();
  const colors = useColors();
  const isNarrowScreen = useIsNarrowScreen();
  const severity = SEVERITY_APPEARANCE[alert.severity];
  const status = STATUS_APPEARANCE[alert.status];

  return (
    <Pressable
      testID={`alert-row-${alert.id}`}
      accessibilityRole="button"
      onPress={() => onOpen(alert.id)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...pressableProps}
    >
      <IconBadge icon={severity.icon} tone={severity.tone} shape="square" />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" numberOfLines={3} style={styles.title}>
            {getAlertTitle(alert).replace(/\s+/g, ' ')}
          </AppText>
          <AlertRowTime alert={alert} />
        </View>
        <View style={styles.statusLine}>
          <AppText
            variant="secondary"
            color="textMuted"
            numberOfLines={1}
            style={styles.service}
          >
            <AppText variant="secondaryStrong" color={severity.tone}>
              {severity.label}
            </AppText>
            {alert.service ? ` · ${alert.service}` : null}
          </AppText>
          <Chip {...status} icon={isNarrowScreen ? null : status.icon} />
        </View>
        {alert.isUnsent && (
          <View style={styles.unsentLine}>
            <Clock size={14} color={colors.warning} />
            <AppText variant="secondary" color="warning">
              Not sent yet
            </AppText>
          </View>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  content: { flex: 1, gap: spacing.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexBasis: '68%', textAlign: 'left' },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  service: { flexGrow: 1, maxWidth: '100%' },
  unsentLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
