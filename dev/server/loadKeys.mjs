import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateVAPIDKeys } from 'web-push';
import { generateCertificateAuthority } from './certificates.mjs';

// Generates the keys on first use. They persist because phones install the CA
// and bind their push subscriptions to the VAPID key.
export async function loadKeys(keysDirectory) {
  const keysPath = join(keysDirectory, 'keys.json');
  if (existsSync(keysPath)) {
    return JSON.parse(await readFile(keysPath, 'utf8'));
  }
  const keys = {
    certificateAuthority: await generateCertificateAuthority(),
    vapidKeys: generateVAPIDKeys(),
  };
  await mkdir(keysDirectory, { recursive: true });
  await writeFile(keysPath, JSON.stringify(keys), { mode: 0o600 });
  return keys;
}
