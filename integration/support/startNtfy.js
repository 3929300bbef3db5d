import { writeFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../../__tests__/support/createTemporaryDirectory';
import { findFreePort } from '../../__tests__/support/findFreePort';
import { startProgram } from './startProgram';
import { writeTlsFiles } from './writeTlsFiles';

// Returns ntfy's HTTPS `url` and an `agent` that trusts its certificate.
export async function startNtfy() {
  const directory = createTemporaryDirectory();
  const { caCertificate, certificatePath, keyPath } =
    await writeTlsFiles(directory);
  const port = await findFreePort();
  const url = `https://127.0.0.1:${port}`;
  const configPath = join(directory, 'server.yml');
  const config = {
    'base-url': url,
    // '-' turns off the default listener on port 80 of every interface.
    'listen-http': '-',
    'listen-https': `127.0.0.1:${port}`,
    'cert-file': certificatePath,
    'key-file': keyPath,
    'log-level': 'error',
    'visitor-request-limit-exempt-hosts': '127.0.0.1',
  };
  // JSON is a subset of YAML.
  writeFileSync(configPath, JSON.stringify(config));
  await startProgram('ntfy', ['serve', '--config', configPath], {
    port,
    caCertificate,
  });
  return { url, agent: new Agent({ ca: caCertificate }) };
}
