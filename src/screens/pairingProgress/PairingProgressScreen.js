import { usePreventRemove } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { ActionLayout } from '../../components/ActionLayout';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { getServerHost } from '../../domain/pairingInput';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';
import { spacing } from '../../theme/metrics';
import { PAIRING_FAILURES } from './pairingFailures';
import { PairingSteps } from './PairingSteps';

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
    <>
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
    </>
  );

  return (
    <ActionLayout actions={failureActions} contentStyle={styles.content}>
      <PairingSummary
        host={getServerHost(pairing.serverUrl)}
        failure={failure}
      />
      <PairingSteps currentStepId={pairing.step} hasFailed={Boolean(failure)} />
    </ActionLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: spacing.md },
  summary: { flexGrow: 0 },
});
