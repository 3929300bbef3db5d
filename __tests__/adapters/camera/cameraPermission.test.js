import { cameraFactory } from '../support/nitroModules';
import { cameraPermission } from '../../../src/adapters/camera/cameraPermission';

jest.mock('react-native-nitro-modules', () =>
  require('../support/nitroModules'),
);

test.each([
  ['authorized', true],
  ['denied', false],
  ['not-determined', false],
])('maps the status %s to isGranted %s', (status, expected) => {
  cameraFactory.cameraPermissionStatus = status;

  expect(cameraPermission.isGranted()).toBe(expected);
});

test.each([true, false])('returns the prompt result %s', async isGranted => {
  cameraFactory.requestCameraPermission.mockResolvedValueOnce(isGranted);

  expect(await cameraPermission.request()).toBe(isGranted);
});
