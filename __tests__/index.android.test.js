import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { startHeadlessTask } from './adapters/support/nativeEvents';
import { nativeModules } from './adapters/support/nativeModules';
import { buildPush } from './support/fixtures';
import { storage } from '../src/adapters/storage';
import { writeTag } from '../src/application/storage/records';

jest.mock('react-native-nitro-modules', () =>
  require('./adapters/support/nitroModules'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

const { NotifeeApiModule, RNAsyncStorage, RNKeychainManager } = nativeModules;

async function storeConnection(connection) {
  RNKeychainManager.getGenericPasswordForOptions.mockResolvedValue({
    password: JSON.stringify(connection),
  });
  await writeTag(storage, connection, {});
  const [, entries] = RNAsyncStorage.setValues.mock.lastCall;
  RNAsyncStorage.getValues.mockResolvedValue(entries);
}

test('a push that starts the process rings over the lock screen while the server is unreachable', async () => {
  const push = buildPush({ title: 'Replica lag above 60 s', ring: true });
  await storeConnection({
    serverUrl: 'https://localhost',
    deviceId: push.deviceId,
    accessToken: 'token-1',
  });
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unreachable'));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../index');
  await startHeadlessTask('PagebellPushEvent', {
    type: 'message',
    payload: JSON.stringify(push),
  });
  const rootProviders = new Map(registerComponent.mock.calls);
  const LockScreenRoot = rootProviders.get('PagebellLockScreen')();
  await render(<LockScreenRoot />);

  expect(NotifeeApiModule.displayNotification.mock.calls[0]).toMatchObject([
    { title: push.title, android: { channelId: 'alert-calls' } },
  ]);
  expect(screen.getByText(push.title)).toBeOnTheScreen();
});
