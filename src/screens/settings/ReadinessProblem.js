import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { useApplication } from '../../hooks/useApplication';
import { spacing } from '../../theme/metrics';

export function ReadinessProblem({ check }) {
  const { fixReadinessProblem } = useApplication();
  const { title, advice, fixLabel } = check.problem;

  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textMuted">
          {advice}
        </AppText>
      </View>
      <TextButton
        label={fixLabel}
        accessibilityHint={advice}
        onPress={() => fixReadinessProblem(check.id)}
        style={styles.button}
      />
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
  button: { alignItems: 'flex-end' },
  text: { flexGrow: 1, flexBasis: '62%', gap: spacing.xxs },
});
