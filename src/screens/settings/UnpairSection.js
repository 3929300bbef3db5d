import Clock from 'lucide-react-native/icons/clock';
import LinkBroken from 'lucide-react-native/icons/link-broken';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';
import { spacing } from '../../theme/metrics';
import { PressableSettingsRow } from './SettingsRow';

function describeUnsentActions(unsentCount) {
  return unsentCount === 1
    ? {
        title: '1 action hasn’t been sent',
        message: 'Unpairing discards it, so the alert may keep escalating.',
      }
    : {
        title: `${unsentCount} actions haven’t been sent`,
        message:
          'Unpairing discards them, so their alerts may keep escalating.',
      };
}

export function UnpairSection() {
  const { unpair } = useApplication();
  const unsentCount = useApplicationState(state => state.pendingActions.length);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isUnpairing, setIsUnpairing] = useState(false);

  async function confirmUnpair() {
    setIsConfirming(false);
    setIsUnpairing(true);
    await unpair();
    setIsUnpairing(false);
  }

  return (
    <>
      <Card style={styles.card}>
        <PressableSettingsRow
          icon={LinkBroken}
          label={isUnpairing ? 'Unpairing…' : 'Unpair this phone'}
          isDestructive
          isBusy={isUnpairing}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      <ConfirmationSheet
        isOpen={isConfirming}
        title={
          unsentCount > 0 ? 'Unpair with unsent actions?' : 'Unpair this phone?'
        }
        message="It stops getting alerts, and everything Pagebell saved on it is erased. To pair again, you’ll need a new code."
        confirmButton={{
          label: 'Unpair',
          icon: LinkBroken,
          variant: 'danger',
          onPress: confirmUnpair,
        }}
        onClose={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Banner icon={Clock} {...describeUnsentActions(unsentCount)} />
        )}
      </ConfirmationSheet>
    </>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.lg } });
