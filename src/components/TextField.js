import CircleExclamationPoint from 'lucide-react-native/icons/circle-exclamation-point';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { BUTTON_HEIGHT, radii, spacing } from '../theme/metrics';
import { createThemedStyles, useColors } from '../theme/theme';
import { MONOSPACE_FONT } from '../theme/typography';
import { AppText, MAX_FONT_SCALE } from './AppText';

/** A labelled input with its error below. Other props, `ref` included, go to the input. */
export function TextField({
  label,
  counter,
  error,
  isMonospace,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <AppText variant="bodyStrong">{label}</AppText>
        {counter ? (
          <AppText
            variant="secondary"
            color={error ? 'danger' : 'textMuted'}
            isTabular
          >
            {counter}
          </AppText>
        ) : null}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.link}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isMonospace && styles.monospace,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        {...inputProps}
      />
      {error ? (
        <View style={styles.errorLine}>
          <CircleExclamationPoint size={16} color={colors.danger} />
          <AppText
            role="alert"
            variant="secondary"
            color="danger"
            style={styles.errorText}
          >
            {error}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.sm },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: 16,
  },
  multiline: { height: 112, lineHeight: 22, textAlignVertical: 'top' },
  monospace: { fontFamily: MONOSPACE_FONT },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
  errorLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
}));
