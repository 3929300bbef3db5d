import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  generateCertificateAuthority,
  generateServerCertificate,
} from '../../dev/server/certificates.mjs';

// Writes a loopback certificate and its key, signed by a new private CA.
export async function writeTlsFiles(directory) {
  const authority = await generateCertificateAuthority();
  const { cert, key } = await generateServerCertificate(authority, [
    '127.0.0.1',
  ]);
  const certificatePath = join(directory, 'server.crt');
  const keyPath = join(directory, 'server.key');
  writeFileSync(certificatePath, cert);
  writeFileSync(keyPath, key);
  return { caCertificate: authority.cert, certificatePath, keyPath };
}
