import { nativeModules } from './support/nativeModules';
import { lockScreen } from '../../src/adapters/lockScreen';

// A legacy native method throws when it receives more arguments than declared.
test.each(['openApp', 'close'])(
  '%s does not forward a press event to the native module',
  methodName => {
    lockScreen[methodName]({ nativeEvent: {} });

    expect(nativeModules.PagebellLockScreen[methodName]).toHaveBeenCalledWith();
  },
);
