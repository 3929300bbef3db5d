import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';

/**
 * `detail` continues the title's line, `message` goes below it, and `status`
 * or the action sits at the far end.
 */
export function Banner({
  tone = 'warning',
  icon: Icon,
  title,
  detail,
  message,
  status,
  actionLabel,
  onAction,
  onDismiss,
  style,
}) {
  const colors = useColors();
  const surfaceStyle = { backgroundColor: colors[`${tone}Surface`] };

  return (
    <View style={[styles.banner, surfaceStyle, style]}>
      <Icon size={18} color={colors[tone]} />
      <View style={styles.content}>
        <View accessible aria-live="polite" style={styles.text}>
          <AppText variant="secondary" color={tone} isTabular>
            <AppText variant="secondaryStrong" color={tone}>
              {title}
            </AppText>
            {detail ? ` · ${detail}` : null}
          </AppText>
          {message ? (
            <AppText variant="secondary" color={tone}>
              {message}
            </AppText>
          ) : null}
        </View>
        {status ? (
          <AppText
            variant="secondaryStrong"
            color={tone}
            isTabular
            style={styles.status}
          >
            {status}
          </AppText>
        ) : null}
        {onAction && (
          <TextButton
            label={actionLabel}
            color={tone}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label="Dismiss"
          variant="plain"
          color={tone}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, flexBasis: '65%', paddingVertical: spacing.sm },
  status: { paddingVertical: spacing.xs },
  action: { alignItems: 'flex-end' },
  dismissButton: { marginStart: -spacing.sm, marginEnd: -spacing.md },
});
