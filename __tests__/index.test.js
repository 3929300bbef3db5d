import { render, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import { flushPromises } from './adapters/support/nativeEvents';
import './adapters/support/nativeModules';

jest.mock('react-native-nitro-modules', () =>
  require('./adapters/support/nitroModules'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

const EXPECTED_HANDLERS = {
  android: {
    taskNames: [
      'BackgroundFetch',
      'PagebellPushEvent',
      'PagebellRetry',
      'app.notifee.foreground-service-headless-task',
      'app.notifee.notification-event',
    ],
    eventNames: ['app.notifee.notification-event', 'fetch'],
  },
  ios: {
    taskNames: [],
    eventNames: [
      'app.notifee.notification-event',
      'app.notifee.notification-event-background',
      'remoteNotificationReceived',
      'remoteNotificationsRegistered',
    ],
  },
};
const { taskNames, eventNames } = EXPECTED_HANDLERS[Platform.OS];

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

function renderRoot(rootName) {
  const getRoot = new Map(registerComponent.mock.calls).get(rootName);
  const Root = getRoot();
  return render(<Root />);
}

beforeAll(async () => {
  require('../index');
  await flushPromises();
});

test('registers its headless tasks without rendering', () => {
  const registeredNames = registerHeadlessTask.mock.calls.map(([name]) => name);

  expect(registeredNames.sort()).toEqual(taskNames);
});

test.each(eventNames)('listens to %s without rendering', eventName => {
  expect(DeviceEventEmitter.listenerCount(eventName)).toBe(1);
});

test('shows Welcome in the main root of a fresh install', async () => {
  await renderRoot('Pagebell');

  expect(
    await screen.findByRole('button', { name: 'Scan QR code' }),
  ).toBeOnTheScreen();
});

test('registers both roots', () => {
  expect(AppRegistry.getAppKeys()).toEqual(
    expect.arrayContaining(['Pagebell', 'PagebellLockScreen']),
  );
});
