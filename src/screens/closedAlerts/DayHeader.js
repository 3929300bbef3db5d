import { SectionLabel } from '../../components/SectionLabel';
import { formatDay } from '../../domain/timeFormat';
import { useTimeText } from '../../hooks/useTimeText';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

export function DayHeader({ dayStart }) {
  const styles = useStyles();
  const day = useTimeText(formatDay, dayStart);

  return <SectionLabel style={styles.header}>{day}</SectionLabel>;
}

// The header is sticky, so it needs a background that covers the rows below it.
const useStyles = createThemedStyles(colors => ({
  header: { paddingTop: spacing.sm, backgroundColor: colors.background },
}));
