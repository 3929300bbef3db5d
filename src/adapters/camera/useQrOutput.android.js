import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A new array would recreate the output and reconfigure the camera session.
const BARCODE_FORMATS = ['qr-code'];

export function useQrOutput(onScan) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(codes) {
      codes
        .filter(code => code.rawValue)
        .forEach(code => onScan(code.rawValue));
    },
    onError() {
      // The error concerns one frame, and the next frame is scanned anew.
    },
  });
}
