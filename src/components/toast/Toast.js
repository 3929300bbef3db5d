import Check from 'lucide-react-native/icons/check';
import CircleExclamationPoint from 'lucide-react-native/icons/circle-exclamation-point';
import Clock from 'lucide-react-native/icons/clock';
import TriangleExclamationPoint from 'lucide-react-native/icons/triangle-exclamation-point';
import { Pressable } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';
import { darkColors } from '../../theme/colors';
import {
  FLOATING_SHADOW,
  GUTTER,
  MIN_TARGET_SIZE,
  radii,
  spacing,
} from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../AppText';

const ENTER_ANIMATION = FadeInDown.duration(180);

// A toast is dark in both themes.
const TONE_APPEARANCE = {
  success: { Icon: Check, color: 'success' },
  pending: { Icon: Clock, color: 'warning' },
  warning: { Icon: TriangleExclamationPoint, color: 'warning' },
  error: { Icon: CircleExclamationPoint, color: 'danger' },
};

/** Draws the first queued toast. ToastTimer announces and dismisses it. */
export function Toast() {
  const styles = useStyles();
  const { dismissToast } = useApplication();
  const toast = useApplicationState(state => state.toasts[0]);

  if (!toast) {
    return null;
  }
  const { Icon, color } = TONE_APPEARANCE[toast.tone];

  return (
    <Animated.View key={toast.id} entering={ENTER_ANIMATION}>
      <Pressable
        role="alert"
        accessibilityHint="Dismisses this message"
        onPress={() => dismissToast(toast.id)}
        style={styles.toast}
      >
        <Icon size={20} color={darkColors[color]} />
        <AppText
          variant="bodyStrong"
          color="onPrimary"
          numberOfLines={5}
          style={styles.message}
        >
          {toast.message}
        </AppText>
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: GUTTER,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.toastBorder,
    backgroundColor: colors.toast,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1 },
}));
