import { launchApplication } from '../../__tests__/support/launchApplication';
import { createFakePhone } from '../../dev/fakes/createFakePhone';
import { waitUntil } from './waitUntil';

// Pairs the application with `server`, by way of `gateway` if one is given.
// Resolves once the list has loaded and the socket is connected.
export async function pairPhone(server, gateway = server) {
  const { url: serverUrl, caCertificate } = gateway;
  const phone = createFakePhone({ platform: 'android' });
  const application = await launchApplication({ phone, caCertificate });
  const { getState } = application.store;
  const { token } = server.controls.issuePairingToken();
  await application.pair({ serverUrl, token });
  await waitUntil(() =>
    expect(getState()).toMatchObject({
      socketStatus: 'live',
      lastSyncAt: expect.any(Number),
    }),
  );
  return { application, phone, getState };
}
