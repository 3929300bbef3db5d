import { AppRegistry, TurboModuleRegistry } from 'react-native';
import { RedactingErrorBoundary } from './RedactingErrorBoundary';
import { redactError } from './redactError';

function discardError() {}

/**
 * Routes every unhandled JavaScript error to Crashlytics without its message.
 * Returns the function that reports a handled error in the same way.
 */
export function startCrashReporting() {
  // A build without a Firebase file omits the module, and importing would throw.
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return discardError;
  }
  const {
    getCrashlytics,
    recordError,
  } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  // Collection is off in debug builds, where LogBox needs the full message.
  if (!crashlytics.isCrashlyticsCollectionEnabled) {
    return discardError;
  }

  function reportError(error) {
    recordError(crashlytics, redactError(error));
  }

  // `getCrashlytics` installed a handler that uploads `error.message`.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    crashlyticsHandler(redactError(error), isFatal),
  );
  // The library tracks only the Promise polyfill, which Hermes does not use.
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (rejectionId, error) => reportError(error),
  });
  AppRegistry.setWrapperComponentProvider(() => RedactingErrorBoundary);

  return reportError;
}
