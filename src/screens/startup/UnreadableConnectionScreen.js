import KeyRound from 'lucide-react-native/icons/key-round';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionLayout } from '../../components/ActionLayout';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApplication } from '../../hooks/useApplication';
import { useAsyncTask } from '../../hooks/useAsyncTask';

export function UnreadableConnectionScreen() {
  const insets = useSafeAreaInsets();
  const { retryLaunch, discardConnection } = useApplication();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isRetrying, startRetry] = useAsyncTask(retryLaunch);
  const [hasRetried, setHasRetried] = useState(false);
  const title = hasRetried
    ? 'Still can’t read your pairing'
    : 'Can’t read your pairing';
  useAnnouncement(isRetrying ? null : title);

  // A successful retry unmounts this screen.
  async function retryRead() {
    await startRetry();
    setHasRetried(true);
  }

  return (
    <ActionLayout
      topInset={insets.top}
      actions={
        <>
          <Button
            label="Retry"
            icon={RotateCw}
            isBusy={isRetrying}
            onPress={retryRead}
          />
          <Button
            label="Pair again"
            variant="secondary"
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <EmptyState
        icon={KeyRound}
        tone="warning"
        title={title}
        message="This phone’s secure storage didn’t respond. Retry, and pair again only if it keeps failing."
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Erase the saved pairing?"
        message="Any action that wasn’t sent is discarded, and this phone gets no alerts until you pair it with a new code."
        confirmButton={{
          label: 'Erase',
          variant: 'danger',
          onPress() {
            setIsConfirming(false);
            discardConnection();
          },
        }}
        onClose={() => setIsConfirming(false)}
      />
    </ActionLayout>
  );
}
