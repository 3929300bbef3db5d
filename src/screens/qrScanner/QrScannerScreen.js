import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import { ColorSchemeContext } from '../../theme/theme';
import { CameraDenied, CameraUnavailable } from './CameraErrors';
import { CameraScanner } from './CameraScanner';
import { useCameraPermission } from './useCameraPermission';

function ScannerContent() {
  const permission = useCameraPermission();
  const [isCameraAvailable, setIsCameraAvailable] = useState(true);

  if (permission === 'denied') {
    return <CameraDenied />;
  }
  if (!isCameraAvailable) {
    return <CameraUnavailable />;
  }
  return (
    <CameraScanner
      hasPermission={permission === 'granted'}
      onUnavailable={() => setIsCameraAvailable(false)}
    />
  );
}

export function QrScannerScreen() {
  const isFocused = useIsFocused();

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScannerContent />
    </ColorSchemeContext>
  );
}
