import { StyleSheet, View } from 'react-native';
import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/AppText';
import { useIsShortScreen } from '../../hooks/useScreenSize';
import { spacing } from '../../theme/metrics';

// The name is one word, which must fit one line of a 320-point screen.
const MAX_NAME_SCALE = 1.3;

export function WelcomeHeading() {
  const isCompact = useIsShortScreen();

  return (
    <View style={styles.heading}>
      <View style={isCompact ? styles.compactName : styles.stackedName}>
        <AppMark size={isCompact ? 44 : 72} />
        <AppText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={MAX_NAME_SCALE}
        >
          Pagebell
        </AppText>
      </View>
      <AppText variant="bodyLarge" color="textSecondary">
        Alerts from your own server, loud enough to wake you.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  stackedName: { gap: spacing.xl },
  compactName: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
