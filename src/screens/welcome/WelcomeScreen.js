import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionLayout } from '../../components/ActionLayout';
import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { spacing } from '../../theme/metrics';
import { PairingInstructions } from './PairingInstructions';
import { WelcomeNotice } from './WelcomeNotice';

// The name is one word, which must fit one line of a 320-point screen.
const MAX_NAME_SCALE = 1.5;

export function WelcomeScreen({ navigation }) {
  const insets = useSafeAreaInsets();

  return (
    <ActionLayout
      topInset={insets.top}
      actions={
        <>
          <Button
            label="Scan QR code"
            icon={ScanLine}
            onPress={() => navigation.navigate('QrScanner')}
          />
          <Button
            label="Enter manually"
            icon={Keyboard}
            variant="secondary"
            onPress={() => navigation.navigate('ManualEntry')}
          />
        </>
      }
    >
      <WelcomeNotice />
      <View style={styles.introduction}>
        <AppMark size={72} />
        <View style={styles.heading}>
          <AppText
            role="heading"
            variant="display"
            maxFontSizeMultiplier={MAX_NAME_SCALE}
          >
            Pagebell
          </AppText>
          <AppText variant="bodyLarge" color="textSecondary">
            Alerts from your own server, loud enough to wake you.
          </AppText>
        </View>
        <PairingInstructions />
      </View>
    </ActionLayout>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  heading: { gap: spacing.sm },
});
