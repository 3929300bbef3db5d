import { NativeModules } from 'react-native';
import { emitNativeEvent } from './support/nativeEvents';
import { appState } from '../../src/adapters/appState';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.useFakeTimers();

NativeModules.AppState = {
  getConstants: () => ({ initialAppState: 'background' }),
  getCurrentAppState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

function changeAppState(state) {
  return emitNativeEvent('appStateDidChange', { app_state: state });
}

afterEach(() => changeAppState('background'));

test('counts a process without a UI as background', () => {
  expect(appState.isForeground()).toBe(false);
});

test('stays in the foreground while inactive', async () => {
  const onChange = jest.fn();
  appState.onChange(onChange);

  await changeAppState('active');
  await changeAppState('inactive');
  await changeAppState('active');
  await changeAppState('background');

  expect(onChange.mock.calls).toEqual([[true], [false]]);
});

test('stops reporting after unsubscribe', async () => {
  const onChange = jest.fn();
  const unsubscribe = appState.onChange(onChange);

  unsubscribe();
  await changeAppState('active');

  expect(onChange).not.toHaveBeenCalled();
});
