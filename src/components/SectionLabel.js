import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

export function SectionLabel({ children, style }) {
  return (
    <AppText
      role="heading"
      variant="sectionLabel"
      color="textMuted"
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingTop: spacing.lg + spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
