import { nativeModules } from './support/nativeModules';
import { device } from '../../src/adapters/device';

test('reads the app version from the native build', () => {
  expect(device.appVersion).toBe('1.2.3');
});

test('returns the name that the user gave the phone', async () => {
  expect(await device.getDeviceName()).toBe('Pager phone');
});

test.each(['iPhone', 'unknown'])(
  'returns the model in place of the generic name "%s"',
  async name => {
    nativeModules.RNDeviceInfo.getDeviceName.mockResolvedValue(name);

    expect(await device.getDeviceName()).toBe('Model 9');
  },
);
