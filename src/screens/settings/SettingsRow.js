import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MIN_TARGET_SIZE, PRESSED_OPACITY, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

const ICON_SIZE = 20;

/** `value` moves below `label` when the two do not fit on one line. */
function RowContent({
  icon: Icon,
  label,
  value,
  valueColor = 'textMuted',
  advice,
  control,
  isBusy,
  isDestructive,
}) {
  const colors = useColors();

  return (
    <>
      <View style={styles.line}>
        <Icon
          size={ICON_SIZE}
          color={isDestructive ? colors.danger : colors.textMuted}
        />
        <View style={styles.labelAndValue}>
          <AppText
            variant={isDestructive ? 'bodyStrong' : 'body'}
            color={isDestructive ? 'danger' : 'text'}
            style={styles.text}
          >
            {label}
          </AppText>
          {value ? (
            <AppText color={valueColor} style={styles.text}>
              {value}
            </AppText>
          ) : null}
        </View>
        {isBusy ? <ActivityIndicator color={colors.textMuted} /> : control}
      </View>
      {advice ? (
        <AppText variant="secondary" color="textMuted" style={styles.advice}>
          {advice}
        </AppText>
      ) : null}
    </>
  );
}

export function SettingsRow(contentProps) {
  return (
    <View accessible>
      <RowContent {...contentProps} />
    </View>
  );
}

/** A row that is one button, or one switch when `role` is 'switch'. */
export function PressableSettingsRow({
  role = 'button',
  isChecked,
  isExpanded,
  onPress,
  ...contentProps
}) {
  const { label, value, advice, isBusy } = contentProps;

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-valuetext={value}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      aria-busy={isBusy}
      accessibilityHint={advice}
      disabled={isBusy}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <RowContent {...contentProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labelAndValue: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { maxWidth: '100%' },
  advice: {
    marginTop: -spacing.sm,
    paddingStart: ICON_SIZE + spacing.md,
    paddingBottom: spacing.md,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
