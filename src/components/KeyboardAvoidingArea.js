import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Keeps its content above the keyboard. `topOffset` is its distance from the
 * top of the window: the header's height on a pushed screen.
 */
export function KeyboardAvoidingArea({ topOffset = 0, style, children }) {
  const insets = useSafeAreaInsets();

  // An edge-to-edge Android window is not resized, so both platforms need the
  // padding. The content's own bottom inset may slide behind the keyboard.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={topOffset - insets.bottom}
      style={[styles.area, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
