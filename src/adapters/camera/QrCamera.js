import { useEffect, useEffectEvent, useState } from 'react';
import { Camera, getDefaultCameraDevice } from 'react-native-vision-camera';
import { useQrOutput } from './useQrOutput';

export function QrCamera({
  isActive,
  isTorchOn,
  onScan,
  onReady,
  onUnavailable,
  style,
}) {
  const [device, setDevice] = useState(null);
  const [isRunning, setIsRunning] = useState(false);
  const qrOutput = useQrOutput(onScan);

  const handleDevice = useEffectEvent(backDevice => {
    if (backDevice) {
      setDevice(backDevice);
      onReady({ hasTorch: backDevice.hasTorch });
    } else {
      onUnavailable();
    }
  });

  // `useCameraDevice` returns undefined both while loading and without a camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backDevice => handleDevice(backDevice),
      () => handleDevice(null),
    );
  }, []);

  // Errors of a running session, such as a superseded torch request, leave the
  // scanner usable.
  function handleError() {
    if (isActive && !isRunning) {
      onUnavailable();
    }
  }

  if (!device) {
    return null;
  }

  // Android rejects any torch mode, even 'off', without a running torch device.
  const canSetTorch = isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      device={device}
      isActive={isActive}
      outputs={[qrOutput]}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
      style={style}
    />
  );
}
