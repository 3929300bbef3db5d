import { createFakePhone } from '../../../dev/fakes/createFakePhone';

jest.useFakeTimers();

test('plays nothing when started in the background', () => {
  const phone = createFakePhone({ platform: 'android' });
  phone.appState.setForeground(false);

  phone.ringer.start(60000);

  expect(phone.getDeviceState().ringCount).toBe(0);
});

test('stops when the app leaves the foreground', () => {
  const phone = createFakePhone({ platform: 'android' });
  phone.ringer.start(60000);

  phone.appState.setForeground(false);

  expect(phone.getDeviceState().isRinging).toBe(false);
});

test.each([
  ['android', false],
  ['ios', true],
])('on %s, isRinging after the duration is %s', (platform, isRinging) => {
  const phone = createFakePhone({ platform });

  phone.ringer.start(60000);
  jest.advanceTimersByTime(60000);

  expect(phone.getDeviceState()).toMatchObject({ isRinging, ringCount: 1 });
});
