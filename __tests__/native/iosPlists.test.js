import { readPlist } from './projectFiles';

const info = readPlist('ios/Pagebell/Info.plist');

test('explains the camera and local network permissions, and no others', () => {
  const usageDescriptions = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('pairing code'),
    NSLocalNetworkUsageDescription: expect.stringContaining('alerting server'),
  });
});

test('runs in the background for retries and pushes', () => {
  expect(info.UIBackgroundModes).toEqual(['fetch', 'remote-notification']);
});

test('permits the task that react-native-background-fetch schedules', () => {
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.transistorsoft.fetch',
  ]);
});

test('keeps App Transport Security on', () => {
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('is entitled to time-sensitive pushes', () => {
  expect(readPlist('ios/Pagebell/Pagebell.entitlements')).toEqual({
    'aps-environment': 'development',
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('declares no tracking and no data collection', () => {
  expect(readPlist('ios/Pagebell/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});
