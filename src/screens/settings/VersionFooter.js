import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { useApplicationState } from '../../hooks/useApplication';
import { spacing } from '../../theme/metrics';

export function VersionFooter() {
  const appVersion = useApplicationState(state => state.appVersion);
  const serverVersion = useApplicationState(
    state => state.connection?.serverVersion,
  );

  return (
    <AppText
      selectable
      variant="secondary"
      color="textMuted"
      isCentered
      style={styles.footer}
    >
      Pagebell {appVersion}
      {serverVersion ? ` · Server ${serverVersion}` : null}
    </AppText>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.lg } });
