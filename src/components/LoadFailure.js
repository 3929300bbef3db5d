import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAsyncTask } from '../hooks/useAsyncTask';
import { EmptyState } from './EmptyState';

export function LoadFailure({ title, onRetry }) {
  const [isRetrying, retryLoad] = useAsyncTask(onRetry);
  useAnnouncement(isRetrying ? null : title);

  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title={title}
      message="Check that this phone is online and that your server is running."
      action={{
        label: 'Retry',
        icon: RotateCw,
        isBusy: isRetrying,
        onPress: retryLoad,
      }}
    />
  );
}
