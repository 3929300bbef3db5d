import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { useApplicationState } from '../../hooks/useApplication';
import { spacing } from '../../theme/metrics';

/** Keeps the user's note readable after someone else resolved the alert first. */
export function UnsentNote({ alert }) {
  const draft = useApplicationState(state => state.noteDrafts.get(alert.id));

  if (!draft || alert.status !== 'resolved' || alert.isUnsent) {
    return null;
  }
  return (
    <>
      <SectionLabel>Your note was not sent</SectionLabel>
      <Card>
        <AppText selectable style={styles.note}>
          {draft}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: spacing.md } });
