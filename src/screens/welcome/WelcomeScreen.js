import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionLayout } from '../../components/ActionLayout';
import { Button } from '../../components/Button';
import { useApplicationState } from '../../hooks/useApplication';
import { spacing } from '../../theme/metrics';
import { PairingInstructions } from './PairingInstructions';
import { WelcomeHeading } from './WelcomeHeading';
import { WelcomeNotice } from './WelcomeNotice';

export function WelcomeScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const notice = useApplicationState(state => state.welcomeNotice);

  return (
    <ActionLayout
      topInset={insets.top}
      contentStyle={styles.content}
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
      {notice ? <WelcomeNotice notice={notice} /> : <WelcomeHeading />}
      <PairingInstructions />
    </ActionLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.sm,
  },
});
