import { usePreventRemove } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Fragment, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ActionLayout } from '../../components/ActionLayout';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { getServerHost } from '../../domain/pairingInput';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';
import { useIsShortScreen } from '../../hooks/useScreenSize';
import { spacing } from '../../theme/metrics';
import { PAIRING_FAILURES } from './pairingFailures';
import { PairingSteps } from './PairingSteps';

// The screen height that a failure fills. Centring on it in every state keeps
// the title still when a failure adds its advice and buttons.
const FAILURE_LAYOUT_HEIGHT = 720;

function PairingSummary({ host, failure }) {
  const summary = failure
    ? {
        icon: failure.icon,
        tone: 'danger',
        title: failure.title,
        message: failure.getMessage(host),
      }
    : {
        icon: Link,
        tone: 'info',
        title: 'Connecting to your server',
        message: host,
      };
  useAnnouncement(failure && `${summary.title}. ${summary.message}`);

  return <EmptyState {...summary} style={styles.summary} />;
}

export function PairingProgressScreen({ navigation, route }) {
  const { retryPairing, cancelPairing } = useApplication();
  const pairing = useApplicationState(state => state.pairing);
  const ButtonGroup = useIsShortScreen() ? ButtonRow : Fragment;
  const freeHeight = useSafeAreaFrame().height - FAILURE_LAYOUT_HEIGHT;
  const offsetStyle = { paddingTop: Math.max(freeHeight / 2, 0) };

  // A submitted token is spent, so the user stays to see the result.
  usePreventRemove(pairing?.step === 'device' && !pairing.errorCode, () => {});

  useEffect(
    () => navigation.addListener('beforeRemove', () => cancelPairing()),
    [navigation, cancelPairing],
  );

  if (!pairing) {
    return null;
  }
  const failure = PAIRING_FAILURES[pairing.errorCode];
  const failureActions = failure && (
    <ButtonGroup>
      <Button
        label="Retry"
        icon={RotateCw}
        variant={failure.shouldChangeDetails ? 'secondary' : 'primary'}
        onPress={() => retryPairing()}
      />
      <Button
        label="Change details"
        variant={failure.shouldChangeDetails ? 'primary' : 'secondary'}
        onPress={() => navigation.popTo('ManualEntry', route.params)}
      />
    </ButtonGroup>
  );

  return (
    <ActionLayout actions={failureActions} contentStyle={offsetStyle}>
      <PairingSummary
        host={getServerHost(pairing.serverUrl)}
        failure={failure}
      />
      <PairingSteps currentStepId={pairing.step} hasFailed={Boolean(failure)} />
    </ActionLayout>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, paddingTop: spacing.sm, paddingHorizontal: 0 },
});
