import { inspect } from 'node:util';
import { render } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { flushPromises } from '../support/nativeEvents';
import { startCrashReporting } from '../../../src/adapters/crashReporting/crashReporting';

jest.useFakeTimers();

const PRIVATE_TEXT = /Payments database|chargeCard|token-8f3a|alerts\.example/;
const MESSAGE = [
  'Payments database is down, Bearer token-8f3a',
  '    at chargeCard (https://alerts.example/api/v1/alerts:12:34)',
].join('\n');

const nativeCrashlytics = {
  isCrashlyticsCollectionEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  logPromise: jest.fn(async () => {}),
  recordErrorPromise: jest.fn(async () => {}),
  setAttribute: jest.fn(async () => {}),
};
NativeModules.NativeRNFBTurboCrashlytics = nativeCrashlytics;
NativeModules.NativeRNFBTurboApp = {
  NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
// React Native's handler copies a fatal error into a native exception.
const reactNativeHandler = jest.fn();
ErrorUtils.setGlobalHandler(reactNativeHandler);
const enablePromiseRejectionTracker = jest.fn();
globalThis.HermesInternal = { enablePromiseRejectionTracker };
jest.spyOn(AppRegistry, 'setWrapperComponentProvider');

const reportError = startCrashReporting();
const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;
const [getRootWrapper] = AppRegistry.setWrapperComponentProvider.mock.lastCall;

function buildPrivateError() {
  const error = new TypeError(MESSAGE);
  error.stack = `TypeError: ${MESSAGE}\n    at mergeAlert (address at index.android.bundle:1:52817)`;
  return error;
}

function serializeNativeCalls() {
  const { logPromise, recordErrorPromise, setAttribute } = nativeCrashlytics;
  const methods = [
    logPromise,
    recordErrorPromise,
    setAttribute,
    reactNativeHandler,
  ];
  return inspect(
    methods.map(method => method.mock.calls),
    { depth: null },
  );
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe.each([
  ['an uncaught error', error => ErrorUtils.reportFatalError(error)],
  ['an unhandled rejection', error => onUnhandled(1, error)],
  ['an error from the error boundary', reportError],
])('%s', (description, raiseError) => {
  test('is reported with its type and frames', async () => {
    raiseError(buildPrivateError());
    await flushPromises();

    expect(nativeCrashlytics.recordErrorPromise.mock.calls).toMatchObject([
      [{ message: 'TypeError', frames: [{ fn: 'mergeAlert', col: 52817 }] }],
    ]);
  });

  test.each([
    ['an Error', buildPrivateError()],
    ['a string', MESSAGE],
  ])('leaks no private text from %s', async (valueType, thrownValue) => {
    raiseError(thrownValue);
    await flushPromises();

    expect(nativeCrashlytics.recordErrorPromise).toHaveBeenCalledTimes(1);
    expect(serializeNativeCalls()).not.toMatch(PRIVATE_TEXT);
  });
});

test('still hands a fatal error to React Native', async () => {
  ErrorUtils.reportFatalError(buildPrivateError());
  await flushPromises();

  expect(reactNativeHandler).toHaveBeenCalledWith(expect.any(Error), true);
});

test('redacts a render error that no boundary handles', async () => {
  const RootWrapper = getRootWrapper();
  function FailingRoot() {
    throw buildPrivateError();
  }

  const error = await render(<FailingRoot />, { wrapper: RootWrapper }).catch(
    uncaughtError => uncaughtError,
  );

  expect(error.message).toBe('TypeError');
  expect(inspect(error)).not.toMatch(PRIVATE_TEXT);
});
