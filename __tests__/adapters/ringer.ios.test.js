import { nativeModules } from './support/nativeModules';
import { ringer } from '../../src/adapters/ringer';

test('plays the bundled ringtone in the category that obeys the silent switch', () => {
  ringer.start(32000);

  expect(nativeModules.InCallManager.startRingtone).toHaveBeenCalledWith(
    '_BUNDLE_',
    'default',
  );
});
