import { View } from 'react-native';
import { useIsShortScreen } from '../hooks/useScreenSize';
import { radii, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { MAX_HEADING_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';

/**
 * An empty or failed state, centred in a scroll view's free space. `action`
 * holds the props of its button.
 */
export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
  style,
}) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();

  return (
    <View style={[styles.container, style]}>
      <View style={[styles.halo, isShortScreen && styles.smallHalo]}>
        <IconBadge icon={icon} tone={tone} size={isShortScreen ? 52 : 84} />
      </View>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_HEADING_SCALE}
        isCentered
      >
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  halo: {
    marginBottom: spacing.md,
    padding: 20,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  smallHalo: { marginBottom: spacing.xs, padding: spacing.sm },
  message: { width: '100%', maxWidth: 320 },
  action: {
    minWidth: 160,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
}));
