import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { useApplication } from '../../hooks/useApplication';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { MIN_TARGET_SIZE, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

export function ReadinessProblem({ check }) {
  const colors = useColors();
  const { fixReadinessProblem } = useApplication();
  const [isFixing, startFix] = useAsyncTask(() =>
    fixReadinessProblem(check.id),
  );
  const { title, advice, fixLabel } = check.problem;

  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textMuted">
          {advice}
        </AppText>
      </View>
      {isFixing ? (
        <ActivityIndicator
          accessible
          aria-label="Checking"
          color={colors.link}
          style={styles.action}
        />
      ) : (
        <TextButton
          label={fixLabel}
          accessibilityHint={advice}
          onPress={startFix}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
  },
  text: { flexGrow: 1, flexBasis: '62%', gap: spacing.xxs },
});
