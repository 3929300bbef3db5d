import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleExclamationPoint from 'lucide-react-native/icons/triangle-exclamation-point';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionLayout } from '../../components/ActionLayout';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const TITLE = 'Something went wrong';

export function CrashScreen({ onRestart }) {
  const insets = useSafeAreaInsets();
  useAnnouncement(TITLE);

  return (
    <ActionLayout
      topInset={insets.top}
      actions={
        <Button label="Restart" icon={RotateCw} onPress={() => onRestart()} />
      }
    >
      <EmptyState
        icon={TriangleExclamationPoint}
        tone="danger"
        title={TITLE}
        message="Pagebell couldn’t show this screen. Restart it to get back to your alerts."
      />
    </ActionLayout>
  );
}
