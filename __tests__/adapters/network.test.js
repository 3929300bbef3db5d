import { emitNativeEvent, flushPromises } from './support/nativeEvents';
import { nativeModules } from './support/nativeModules';
import { createNetwork } from '../../src/adapters/network';

jest.useFakeTimers();

function changeNetworkType(type) {
  return emitNativeEvent('netInfo.networkStatusDidChange', {
    type,
    isConnected: type !== 'none',
  });
}

test.each([
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: false }, true],
  [{ type: 'none', isConnected: false }, false],
])('maps %j to isOnline %s', async (state, expected) => {
  nativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);

  expect(await createNetwork().getIsOnline()).toBe(expected);
});

test('reports only changes between online and offline', async () => {
  const onChange = jest.fn();
  createNetwork().onChange(onChange);
  await flushPromises();

  await changeNetworkType('cellular');
  await changeNetworkType('none');
  await changeNetworkType('wifi');

  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test('sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({});

  createNetwork().onChange(jest.fn());
  await changeNetworkType('cellular');
  await jest.advanceTimersByTimeAsync(120000);

  expect(fetchSpy).not.toHaveBeenCalled();
});
