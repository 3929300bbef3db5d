import { useObjectOutput } from 'react-native-vision-camera';

// A new array would recreate the output and reconfigure the camera session.
const OBJECT_TYPES = ['qr'];

export function useQrOutput(onScan) {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(codes) {
      codes.filter(code => code.value).forEach(code => onScan(code.value));
    },
  });
}
