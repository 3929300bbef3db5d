import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';
import { ACTION_THRESHOLD } from './useRowSwipe';

/** What a swipe uncovers. `offset` is the row's shared horizontal offset. */
export function SwipeUnderlay({ offset }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <ActionPane
        label="Acknowledge"
        icon={Check}
        offset={offset}
        direction={1}
        style={styles.acknowledge}
      />
      <ActionPane
        label="Resolve"
        icon={CheckCheck}
        offset={offset}
        direction={-1}
        style={styles.resolve}
      />
    </View>
  );
}

function ActionPane({ label, icon: Icon, offset, direction, style }) {
  const styles = useStyles();
  const colors = useColors();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: offset.get() * direction > 0 ? 1 : 0,
  }));
  const progressStyle = useAnimatedStyle(() => {
    const distance = offset.get() * direction;
    return {
      opacity: distance >= ACTION_THRESHOLD ? 1 : 0.6,
      transform: [
        {
          scale: interpolate(
            distance,
            [0, ACTION_THRESHOLD],
            [0.7, 1],
            'clamp',
          ),
        },
      ],
    };
  });

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.pane, style, visibilityStyle]}
    >
      <Animated.View style={[styles.content, progressStyle]}>
        <Icon size={22} color={colors.onPrimary} />
        <AppText
          variant="secondaryStrong"
          color="onPrimary"
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </AppText>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pane: { justifyContent: 'center', borderRadius: radii.card },
  acknowledge: { alignItems: 'flex-start', backgroundColor: colors.primary },
  resolve: { alignItems: 'flex-end', backgroundColor: colors.successFill },
  content: {
    minWidth: ACTION_THRESHOLD,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
  },
}));
