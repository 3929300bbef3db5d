import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApplicationState } from '../../hooks/useApplication';
import { useUiAdapters } from '../../hooks/useUiAdapters';
import { createThemedStyles } from '../../theme/theme';
import { ScannerOverlay } from './ScannerOverlay';
import { TorchButton } from './TorchButton';
import { useScanHandler } from './useScanHandler';

export function CameraScanner({ hasPermission, onUnavailable }) {
  const styles = useStyles();
  const { QrCamera } = useUiAdapters();
  const isFocused = useIsFocused();
  const isForeground = useApplicationState(state => state.isForeground);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { scanError, handleScan } = useScanHandler();
  const isActive = isFocused && isForeground;

  return (
    <View style={styles.screen}>
      {hasPermission && (
        <QrCamera
          isActive={isActive}
          isTorchOn={isActive && isTorchOn}
          onScan={handleScan}
          onReady={device => setHasTorch(device.hasTorch)}
          onUnavailable={onUnavailable}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ScannerOverlay
        scanError={scanError}
        torchButton={
          hasTorch && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
