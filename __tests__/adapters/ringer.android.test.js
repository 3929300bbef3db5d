import { nativeModules } from './support/nativeModules';
import { ringer } from '../../src/adapters/ringer';

const { startRingtoneWithVibration, stopRingtone } =
  nativeModules.InCallManager;

test('plays the bundled ringtone and vibrates for the whole duration', () => {
  ringer.start(3000);

  expect(startRingtoneWithVibration).toHaveBeenCalledWith(
    '_BUNDLE_',
    3,
    [0, 1000, 1000, 1000],
  );
});

test.each([0, 400])('does not loop without end for %i ms', durationMs => {
  ringer.start(durationMs);

  const [, seconds] = startRingtoneWithVibration.mock.lastCall;
  expect(seconds).toBe(1);
});

test('stops the ringtone', () => {
  ringer.stop();

  expect(stopRingtone).toHaveBeenCalledTimes(1);
});
