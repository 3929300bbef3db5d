import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, spacing } from '../../theme/metrics';

/** Takes the height of its content, and scrolls once the sheet fills the screen. */
export function SheetBody(scrollViewProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.body}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 0 },
  content: {
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.xs,
  },
});
