import { createApplication } from '../../src/application/createApplication';
import { createHttpsClients } from './createHttpsClients';
import { registerCleanup } from './testCleanup';

// Starts a process on `phone` that uses real HTTPS, for the current test.
export async function launchApplication({ phone, caCertificate }) {
  const clients = createHttpsClients({ caCertificate, network: phone.network });
  const application = createApplication({ ...phone, ...clients });
  registerCleanup(application.stop);
  await application.start();
  return application;
}
