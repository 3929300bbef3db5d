import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { createEventSource } from './createEventSource';

export function createFakeCamera() {
  const scans = createEventSource();
  const availabilityChanges = createEventSource();
  let isAvailable = true;

  function QrCamera({
    isActive,
    isTorchOn,
    onScan,
    onReady,
    onUnavailable,
    style,
  }) {
    const hasDevice = useSyncExternalStore(
      availabilityChanges.subscribe,
      () => isAvailable,
    );
    const reportAvailability = useEffectEvent(() =>
      hasDevice ? onReady({ hasTorch: true }) : onUnavailable(),
    );

    useEffect(() => {
      reportAvailability();
    }, [hasDevice]);

    useEffect(() => {
      if (hasDevice && isActive) {
        return scans.subscribe(onScan);
      }
    }, [hasDevice, isActive, onScan]);

    return (
      <View testID="qr-camera" style={style}>
        {isTorchOn && <View testID="qr-camera-torch" />}
      </View>
    );
  }

  return {
    QrCamera,
    scan: scans.emit,

    setAvailable(nextIsAvailable) {
      isAvailable = nextIsAvailable;
      availabilityChanges.emit();
    },
  };
}
