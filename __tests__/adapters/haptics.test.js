import { nativeModules } from './support/nativeModules';
import { haptics } from '../../src/adapters/haptics';

test.each([
  ['playThreshold', 'impactLight'],
  ['playAction', 'impactMedium'],
])('%s triggers %s within the system settings', (methodName, feedbackType) => {
  haptics[methodName]();

  expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
    feedbackType,
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});
