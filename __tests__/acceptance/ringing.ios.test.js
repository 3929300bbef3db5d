import { getSoundSources, triggerCall } from './support/ringing';
import { startPairedApp, terminateApp } from './support/startApp';

// On iOS only a notification's sound follows the ringer volume.
const NOTIFICATION_SOUND_ONLY = {
  isRingerPlaying: false,
  callNotificationCount: 1,
};

test('rings with a notification sound in the foreground', async () => {
  const app = await startPairedApp();

  await triggerCall(app);

  expect(getSoundSources(app.phone)).toEqual(NOTIFICATION_SOUND_ONLY);
});

test('rings from the APNs payload while the app is not running', async () => {
  const app = await startPairedApp();
  await terminateApp(app);

  await triggerCall(app);

  expect(getSoundSources(app.phone)).toEqual(NOTIFICATION_SOUND_ONLY);
});
