const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_CONFIG_PATHS = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// A platform set to null is left out of autolinking.
const firebasePlatforms = Object.fromEntries(
  Object.entries(FIREBASE_CONFIG_PATHS)
    .filter(([, configPath]) => !existsSync(join(__dirname, configPath)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: firebasePlatforms },
    '@react-native-firebase/crashlytics': { platforms: firebasePlatforms },
    // iOS scans with the camera's built-in detector and needs no ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
