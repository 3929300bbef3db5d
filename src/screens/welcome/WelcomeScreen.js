import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionLayout } from '../../components/ActionLayout';
import { Button } from '../../components/Button';
import { spacing } from '../../theme/metrics';
import { PairingInstructions } from './PairingInstructions';
import { WelcomeHeading } from './WelcomeHeading';
import { WelcomeNotice } from './WelcomeNotice';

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
        <WelcomeHeading />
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
});
