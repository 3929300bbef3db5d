import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, PRESSED_OPACITY } from '../theme/metrics';
import { AppText } from './AppText';

export function TextButton({
  label,
  color = 'link',
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, style]}
      {...pressableProps}
    >
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
});
