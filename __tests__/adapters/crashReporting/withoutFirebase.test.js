import { startCrashReporting } from '../../../src/adapters/crashReporting/crashReporting';

test('starts and discards reports when Firebase is not linked', () => {
  const reportError = startCrashReporting();

  expect(() => reportError(new Error('Render failed'))).not.toThrow();
});
