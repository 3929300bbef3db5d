import { CHANNEL_IDS } from '../../src/adapters/notifications/channelIds';
import {
  ANDROID_MANIFEST_PATH,
  findCaptures,
  KOTLIN_DIRECTORY,
  listFiles,
  readJson,
  readXml,
} from './projectFiles';

const androidAdapterFiles = listFiles('src/adapters', /(?<!\.ios)\.js$/);
const iosAdapterFiles = listFiles('src/adapters', /\.ios\.js$/);
const appName = readJson('app.json').name;

// An empty result would make two patterns that no longer match compare equal.
function requireCaptures(paths, pattern) {
  const captures = findCaptures(paths, pattern);
  if (captures.length === 0) {
    throw new Error(`No match for ${pattern} in ${paths.join(', ')}`);
  }
  return captures;
}

function findInKotlin(className, pattern) {
  return requireCaptures([`${KOTLIN_DIRECTORY}/${className}.kt`], pattern);
}

function findInAdapters(pattern) {
  return requireCaptures(androidAdapterFiles, pattern);
}

const registeredModules = findInKotlin(
  'PagebellPackage',
  /-> (\w+)\(reactContext\)/g,
).map(className => ({
  className,
  moduleName: findInKotlin(className, /const val NAME = "(\w+)"/g)[0],
}));

test('registers the native modules that the adapters use', () => {
  const moduleNames = registeredModules.map(({ moduleName }) => moduleName);

  expect(moduleNames).toEqual(findInAdapters(/\b(Pagebell\w+)\.\w+\(/g));
});

test.each(registeredModules)(
  '$moduleName exports the methods that the adapters call',
  ({ className, moduleName }) => {
    expect(findInKotlin(className, /@ReactMethod\s+fun (\w+)/g)).toEqual(
      findInAdapters(new RegExp(`${moduleName}\\.(\\w+)\\(`, 'g')),
    );
  },
);

test('exports the methods that the iOS adapters call', () => {
  const modulePath = 'ios/Pagebell/PagebellSystem.m';

  expect(requireCaptures([modulePath], /RCT_EXPORT_METHOD\((\w+)/g)).toEqual(
    requireCaptures(iosAdapterFiles, /PagebellSystem\.(\w+)\(/g),
  );
});

test('reports the sound status fields that the adapter reads', () => {
  expect(findInKotlin('SystemModule', /status\.put\w+\("(\w+)"/g)).toEqual(
    findInAdapters(/soundStatus\.(\w+)/g),
  );
});

test('opens each settings screen that the adapter leaves to Kotlin', () => {
  const adapterScreens = requireCaptures(
    ['src/adapters/systemSettings.android.js'],
    /case '(\w+)'/g,
  );
  const remainingScreens = requireCaptures(
    listFiles('src/domain', /\.js$/),
    /settingsScreen: '(\w+)'/g,
  ).filter(screenName => !adapterScreens.includes(screenName));

  expect(findInKotlin('SystemModule', /"(\w+)" -> Intent/g)).toEqual(
    remainingScreens,
  );
});

test('starts the headless task that the adapter registers', () => {
  expect(findInKotlin('PushEventService', /TASK_NAME = "(\w+)"/g)).toEqual(
    findInAdapters(/AppRegistry\.registerHeadlessTask\(\s*'(\w+)'/g),
  );
});

test('sends the push event types that the adapter handles', () => {
  const adapterPath = 'src/adapters/push/pushService.android.js';

  expect(findInKotlin('PushEventService', /sendEvent\("(\w+)"/g)).toEqual(
    requireCaptures([adapterPath], /case '(\w+)'/g),
  );
});

test('creates the channel that incoming calls are posted to', () => {
  expect(findInKotlin('CallChannel', /CALL_CHANNEL_ID = "(.+)"/g)).toEqual([
    CHANNEL_IDS.calls,
  ]);
});

test('declares the activity that the full-screen intent launches', () => {
  const [namespace] = requireCaptures(
    ['android/app/build.gradle'],
    /namespace = "(.+)"/g,
  );
  const { activity } = readXml(ANDROID_MANIFEST_PATH).manifest.application;
  const lockScreenClasses = activity
    .filter(({ showWhenLocked }) => showWhenLocked === 'true')
    .map(({ name }) => namespace + name);

  expect(lockScreenClasses).toEqual(findInAdapters(/launchActivity: '(.+)'/g));
});

test('renders the main component in MainActivity', () => {
  expect(findInKotlin('MainActivity', /String = "(\w+)"/g)).toEqual([appName]);
});

test('renders the lock screen component in IncomingCallActivity', () => {
  expect(findInKotlin('IncomingCallActivity', /String = "(\w+)"/g)).toEqual(
    requireCaptures(['index.js'], /registerComponent\('(\w+)'/g),
  );
});

test('renders the main component in the iOS scene', () => {
  const scenePath = 'ios/Pagebell/SceneDelegate.swift';

  expect(requireCaptures([scenePath], /withModuleName: "(\w+)"/g)).toEqual([
    appName,
  ]);
});
