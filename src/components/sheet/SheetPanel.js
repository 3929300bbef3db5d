import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { GUTTER, MIN_TARGET_SIZE, radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { MAX_HEADING_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { IconButton } from '../IconButton';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/** Only the header drags, so that the body is free to scroll and select text. */
export function SheetPanel({ title, icon, hasCloseButton, onClose, children }) {
  const styles = useStyles();
  const titleRef = useScreenReaderFocus();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => {
      dragOffset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ canceled, translationY, velocityY }) => {
      if (
        !canceled &&
        (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)
      ) {
        scheduleOnRN(onClose);
      } else {
        dragOffset.set(withTiming(0));
      }
    },
  });

  return (
    <Animated.View
      role="dialog"
      onAccessibilityEscape={() => onClose()}
      style={[styles.panel, dragStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            {icon && <IconBadge icon={icon} tone="info" />}
            <AppText
              ref={titleRef}
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_HEADING_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            {hasCloseButton && (
              <IconButton
                icon={X}
                label="Close"
                variant="plain"
                onPress={() => onClose()}
                style={styles.closeButton}
              />
            )}
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
  },
  title: { flex: 1 },
  closeButton: { marginEnd: -spacing.md },
}));
