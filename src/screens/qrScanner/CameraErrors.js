import { useHeaderHeight } from '@react-navigation/elements';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import { ActionLayout } from '../../components/ActionLayout';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApplication } from '../../hooks/useApplication';
import { ManualEntryButton } from './ManualEntryButton';

function CameraError({ tone, title, message, children }) {
  const headerHeight = useHeaderHeight();
  useAnnouncement(title);

  return (
    <ActionLayout topInset={headerHeight} actions={children}>
      <EmptyState
        icon={CameraOff}
        tone={tone}
        title={title}
        message={message}
      />
    </ActionLayout>
  );
}

export function CameraDenied() {
  const { openAppSettings } = useApplication();

  return (
    <CameraError
      tone="warning"
      title="Camera access is off"
      message="Pagebell uses the camera only to read the pairing code. Allow it in settings, or enter the details manually."
    >
      <Button
        label="Open settings"
        icon={Settings}
        onPress={() => openAppSettings()}
      />
      <ManualEntryButton />
    </CameraError>
  );
}

export function CameraUnavailable() {
  return (
    <CameraError
      tone="neutral"
      title="No camera available"
      message="Enter the server URL and the pairing token from your profile instead."
    >
      <ManualEntryButton variant="primary" />
    </CameraError>
  );
}
