import { listLinkedPackages } from './listLinkedPackages';
import {
  ANDROID_MANIFEST_PATH,
  findCaptures,
  hasFile,
  listFiles,
  readJson,
  readPlist,
  readXml,
} from './projectFiles';

const FIREBASE_PACKAGES = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
];

const linkedPackages = listLinkedPackages([]);

function isFirebasePackage(name) {
  return FIREBASE_PACKAGES.includes(name);
}

function listPermissions(manifestPath) {
  const elements = readXml(manifestPath).manifest['uses-permission'] ?? [];
  return [elements].flat().map(({ name }) => name);
}

function listPrivacyCategories(manifestPath) {
  return readPlist(manifestPath).NSPrivacyAccessedAPITypes.map(
    entry => entry.NSPrivacyAccessedAPIType,
  );
}

test.each([
  { files: [], android: [], ios: [] },
  {
    files: ['android/app/google-services.json'],
    android: FIREBASE_PACKAGES,
    ios: [],
  },
  {
    files: ['ios/GoogleService-Info.plist'],
    android: [],
    ios: FIREBASE_PACKAGES,
  },
])('links Firebase only where configured: $files', ({ files, ...expected }) => {
  const { android, ios } = listLinkedPackages(files);

  expect({
    android: android.filter(isFirebasePackage),
    ios: ios.filter(isFirebasePackage),
  }).toEqual(expected);
});

test.each([
  ['android', 'ios', 'react-native-vision-camera-barcode-scanner'],
  ['ios', 'android', '@react-native-community/push-notification-ios'],
])(
  'links one package on %s but not %s: %s',
  (platform, otherPlatform, name) => {
    const exclusivePackages = linkedPackages[platform].filter(
      packageName => !linkedPackages[otherPlatform].includes(packageName),
    );

    expect(exclusivePackages).toEqual([name]);
  },
);

test('keeps or removes each permission that a linked package declares', () => {
  const libraryPermissions = linkedPackages.android
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(hasFile)
    .flatMap(listPermissions);

  expect(libraryPermissions).not.toHaveLength(0);
  expect(listPermissions(ANDROID_MANIFEST_PATH)).toEqual(
    expect.arrayContaining(libraryPermissions),
  );
});

test('declares each required-reason API that a linked package uses', () => {
  const libraryCategories = linkedPackages.ios
    .flatMap(name => listFiles(`node_modules/${name}`, /\.xcprivacy$/))
    .flatMap(listPrivacyCategories);

  expect(libraryCategories).not.toHaveLength(0);
  expect(listPrivacyCategories('ios/Pagebell/PrivacyInfo.xcprivacy')).toEqual(
    expect.arrayContaining(libraryCategories),
  );
});

test('uses the Gradle plugin versions that React Native Firebase specifies', () => {
  const { android: versions } = readJson(
    'node_modules/@react-native-firebase/app/package.json',
  ).sdkVersions;

  expect(findCaptures(['android/build.gradle'], /"(com\.google.+)"/g)).toEqual([
    `com.google.firebase:firebase-crashlytics-gradle:${versions.firebaseCrashlyticsGradle}`,
    `com.google.gms:google-services:${versions.gmsGoogleServicesGradle}`,
  ]);
});
