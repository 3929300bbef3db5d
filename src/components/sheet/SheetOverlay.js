import { useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useApplicationState } from '../../hooks/useApplication';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { KeyboardAvoidingArea } from '../KeyboardAvoidingArea';
import { Toast } from '../toast/Toast';
import { SheetPanel } from './SheetPanel';

const SLIDE_IN = SlideInDown.duration(340).easing(
  Easing.bezier(0.1, 0.9, 0.2, 1),
);

export function SheetOverlay({ onClose, ...panelProps }) {
  const styles = useStyles();
  const insetStyle = { paddingTop: useSafeAreaInsets().top + spacing.lg };
  const isNavigating = useApplicationState(
    state => state.navigationRequest !== null,
  );

  useAndroidBack(onClose);

  // KeyboardAvoidingView does not account for a keyboard that is already open.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // A notification or a call can open another screen under the sheet.
  useEffect(() => {
    if (isNavigating) {
      onClose();
    }
  }, [isNavigating, onClose]);

  return (
    <>
      <Animated.View
        entering={FadeIn}
        exiting={FadeOut}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          testID="sheet-scrim"
          accessible={false}
          importantForAccessibility="no"
          onPress={() => onClose()}
          style={styles.scrim}
        />
      </Animated.View>
      <Animated.View
        entering={SLIDE_IN}
        exiting={SlideOutDown}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <KeyboardAvoidingArea style={[styles.panelArea, insetStyle]}>
          <Toast />
          <SheetPanel onClose={onClose} {...panelProps} />
        </KeyboardAvoidingArea>
      </Animated.View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panelArea: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
}));
