import {
  ANDROID_MANIFEST_PATH,
  findCaptures,
  KOTLIN_DIRECTORY,
  listFiles,
  readXml,
} from './projectFiles';

const { manifest } = readXml(ANDROID_MANIFEST_PATH);
const { application } = manifest;
const components = [
  ...application.activity,
  application.service,
  application.provider,
];

function getNames(elements) {
  return elements.map(({ name }) => name).sort();
}

test('declares only app classes that exist', () => {
  const declaredClasses = getNames([application, ...components])
    .filter(name => name.startsWith('.'))
    .map(name => name.slice(1));
  const kotlinFiles = listFiles(KOTLIN_DIRECTORY, /\.kt$/);

  expect(declaredClasses).toEqual(
    findCaptures(kotlinFiles, /^class (\w+(?:Activity|Application|Service))/gm),
  );
});

test('requests only the permissions in use', () => {
  const requestedPermissions = manifest['uses-permission'].filter(
    ({ node }) => node !== 'remove',
  );

  expect(getNames(requestedPermissions)).toEqual([
    'android.permission.ACCESS_LOCAL_NETWORK',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_NOTIFICATION_POLICY',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.USE_FULL_SCREEN_INTENT',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
  ]);
});

test('exports only the launcher activity', () => {
  const exportedComponents = components.filter(
    ({ exported }) => exported !== 'false',
  );

  expect(getNames(exportedComponents)).toEqual(['.MainActivity']);
});

test('shows only the incoming call over the lock screen', () => {
  const lockScreenActivities = application.activity.filter(
    ({ showWhenLocked }) => showWhenLocked === 'true',
  );

  expect(getNames(lockScreenActivities)).toEqual(['.IncomingCallActivity']);
});

test('keeps the incoming call out of the main task', () => {
  expect(application.activity).toContainEqual(
    expect.objectContaining({
      name: '.IncomingCallActivity',
      launchMode: 'singleInstance',
      taskAffinity: '',
    }),
  );
});

test('subscribes the push service to UnifiedPush events', () => {
  expect(application.service['intent-filter'].action.name).toBe(
    'org.unifiedpush.android.connector.PUSH_EVENT',
  );
});

test('stops notify-kit from exporting its receiver activity', () => {
  const { manifest: libraryManifest } = readXml(
    'node_modules/react-native-notify-kit/android/src/main/AndroidManifest.xml',
  );

  expect(application.activity).toContainEqual({
    name: libraryManifest.application.activity.name,
    exported: 'false',
    replace: 'android:exported',
  });
});

// ReactActivity registers its own callback from Android 16. On Android 13 to 15
// it relies on onBackPressed, which this attribute would disable.
test('does not opt in to predictive back', () => {
  expect(application).not.toHaveProperty('enableOnBackInvokedCallback');
});

test('disables backups', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test('removes the ML Kit metrics backend from builds without Firebase', () => {
  const { manifest: overlay } = readXml(
    'android/app/src/withoutFirebase/AndroidManifest.xml',
  );

  expect(overlay.application.service).toMatchObject({
    name: 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    node: 'remove',
  });
});
