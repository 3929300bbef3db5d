// Replaces react-native-nitro-modules, the JSI binding under vision-camera.
function mockSubscribe() {
  return jest.fn(() => ({ remove() {} }));
}

export const cameraController = {
  configure: async () => {},
  setTorchMode: jest.fn(async () => {}),
};

export const cameraSession = {
  configure: jest.fn(async () => [cameraController]),
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
  addOnErrorListener: mockSubscribe(),
  addOnStartedListener: mockSubscribe(),
  addOnStoppedListener: mockSubscribe(),
};

export const deviceFactory = {
  cameraDevices: [],
  getDefaultCamera: jest.fn(() => ({ id: 'back', hasTorch: true })),
  addOnCameraDevicesChangedListener: mockSubscribe(),
};

let emitScannedCodes = null;

export function scanCodes(texts) {
  emitScannedCodes(texts);
}

export const cameraFactory = {
  cameraPermissionStatus: 'not-determined',
  requestCameraPermission: jest.fn(async () => true),
  createCameraSession: async () => cameraSession,
  createDeviceFactory: async () => deviceFactory,
  createPreviewOutput: () => ({}),
  createOrientationManager: () => ({
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
  createObjectOutput: () => ({
    setOnObjectsScannedCallback(onObjectsScanned) {
      emitScannedCodes = texts =>
        onObjectsScanned(texts.map(value => ({ value })));
    },
  }),
};

const barcodeScannerFactory = {
  createBarcodeScannerOutput({ onBarcodeScanned }) {
    emitScannedCodes = texts =>
      onBarcodeScanned(texts.map(rawValue => ({ rawValue })));
    return {};
  },
};

export const NitroModules = {
  createHybridObject: name =>
    name === 'BarcodeScannerFactory' ? barcodeScannerFactory : cameraFactory,
};

export function getHostComponent(name) {
  return name;
}

export function callback(listener) {
  return { f: listener };
}
