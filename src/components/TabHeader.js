import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, radii, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { MAX_TITLE_SCALE } from '../theme/typography';
import { AppText } from './AppText';

/** A tab's large title, below the status bar. `badge` and `action` are elements. */
export function TabHeader({ title, subtitle, isLive, badge, action }) {
  const styles = useStyles();
  const insetStyle = { paddingTop: useSafeAreaInsets().top + spacing.md };

  return (
    <View style={[styles.header, insetStyle]}>
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText
            role="heading"
            variant="screenTitle"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </AppText>
          {badge}
        </View>
        {subtitle ? (
          <View style={styles.subtitleLine}>
            {isLive && <View style={styles.liveIndicator} />}
            <AppText
              variant="secondary"
              color="textMuted"
              numberOfLines={1}
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
          </View>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.md,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  subtitleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  subtitle: { flexShrink: 1 },
  liveIndicator: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
}));
