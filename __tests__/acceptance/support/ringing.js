import { waitFor } from '@testing-library/react-native';

// Resolves once the phone rings for a new alert with the id 'disk'.
export async function triggerCall({ server, phone }) {
  const fields = { id: 'disk', title: 'Disk full' };
  await server.controls.triggerAlerts({ ring: true, fields });
  await waitFor(() => expect(phone.getDeviceState().isRinging).toBe(true));
}

export function getSoundSources({ notifications, ringer }) {
  return {
    isRingerPlaying: ringer.isPlaying(),
    callNotificationCount: notifications
      .getDisplayed()
      .filter(({ kind }) => kind === 'incomingCall').length,
  };
}
