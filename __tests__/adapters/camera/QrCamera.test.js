import { act, render } from '@testing-library/react-native';
import {
  cameraController,
  cameraSession,
  deviceFactory,
  scanCodes,
} from '../support/nitroModules';
import { QrCamera } from '../../../src/adapters/camera/QrCamera';

jest.mock('react-native-nitro-modules', () =>
  require('../support/nitroModules'),
);

async function renderCamera(overrides) {
  const props = {
    isActive: true,
    isTorchOn: false,
    onScan: jest.fn(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
    ...overrides,
  };
  await render(<QrCamera {...props} />);
  return props;
}

function emitSessionEvent(addListener, event) {
  const [listener] = addListener.mock.lastCall;
  return act(() => listener(event));
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('reports the text of each decoded code', async () => {
  const { onScan } = await renderCamera();

  scanCodes([undefined, '{"v":1}']);

  expect(onScan.mock.calls).toEqual([['{"v":1}']]);
});

test('reports whether the back camera has a torch', async () => {
  const { onReady } = await renderCamera();

  expect(onReady).toHaveBeenCalledWith({ hasTorch: true });
});

test('reports a phone without a back camera as unavailable', async () => {
  deviceFactory.getDefaultCamera.mockReturnValueOnce(undefined);

  const { onUnavailable } = await renderCamera();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('reports a session that fails to start as unavailable', async () => {
  cameraSession.start.mockRejectedValueOnce(new Error('Camera disabled'));

  const { onUnavailable } = await renderCamera();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('stays available after an error in a running session', async () => {
  const { onUnavailable } = await renderCamera();
  await emitSessionEvent(cameraSession.addOnStartedListener);

  await emitSessionEvent(cameraSession.addOnErrorListener, new Error('Torch'));

  expect(onUnavailable).not.toHaveBeenCalled();
});

test('sets the torch only once the session is running', async () => {
  await renderCamera({ isTorchOn: true });
  expect(cameraController.setTorchMode).not.toHaveBeenCalled();

  await emitSessionEvent(cameraSession.addOnStartedListener);
  expect(cameraController.setTorchMode).toHaveBeenCalledWith('on');
});

test('does not reconfigure the session when it renders again', async () => {
  await renderCamera();

  await emitSessionEvent(cameraSession.addOnStartedListener);

  expect(cameraSession.configure).toHaveBeenCalledTimes(1);
});
