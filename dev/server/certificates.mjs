import { isIP } from 'node:net';
import selfsigned from 'selfsigned';

const DAY_MS = 24 * 60 * 60 * 1000;
const CA_VALIDITY_DAYS = 3650;
// iOS rejects a server certificate that is valid for more than 825 days.
const SERVER_VALIDITY_DAYS = 365;

// GeneralName tags, RFC 5280 section 4.2.1.6.
const DNS_NAME_TAG = 2;
const IP_ADDRESS_TAG = 7;

export function generateCertificateAuthority() {
  return generateCertificate('Pagebell Dev CA', CA_VALIDITY_DAYS, {
    extensions: [
      {
        name: 'basicConstraints',
        cA: true,
        pathLenConstraint: 0,
        critical: true,
      },
      { name: 'keyUsage', keyCertSign: true, cRLSign: true, critical: true },
    ],
  });
}

// iOS requires the serverAuth usage, and reads hosts from subjectAltName only.
export function generateServerCertificate(certificateAuthority, hosts) {
  const altNames = hosts.map(host => ({
    type: isIP(host) ? IP_ADDRESS_TAG : DNS_NAME_TAG,
    value: host,
  }));
  return generateCertificate('Pagebell dev server', SERVER_VALIDITY_DAYS, {
    ca: certificateAuthority,
    extensions: [
      { name: 'basicConstraints', cA: false, critical: true },
      { name: 'keyUsage', digitalSignature: true, critical: true },
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames },
    ],
  });
}

async function generateCertificate(commonName, validityDays, options) {
  const subject = [{ name: 'commonName', value: commonName }];
  const { cert, private: key } = await selfsigned.generate(subject, {
    keyType: 'ec',
    algorithm: 'sha256',
    // Backdated to tolerate a phone whose clock is behind.
    notBeforeDate: new Date(Date.now() - DAY_MS),
    notAfterDate: new Date(Date.now() + validityDays * DAY_MS),
    ...options,
  });
  return { cert, key };
}
