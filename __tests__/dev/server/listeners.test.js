import { X509Certificate } from 'node:crypto';
import {
  generateCertificateAuthority,
  generateServerCertificate,
} from '../../../dev/server/certificates.mjs';
import { getPublicHost } from '../../../dev/server/getPublicHost.mjs';
import { createTemporaryDirectory } from '../../support/createTemporaryDirectory';
import { findFreePort } from '../../support/findFreePort';
import { startDevServer } from '../../support/startDevServer';

const SERVER_AUTH_OID = '1.3.6.1.5.5.7.3.1';
const DAY_MS = 24 * 60 * 60 * 1000;

async function generateLanCertificate() {
  const authority = await generateCertificateAuthority();
  const { cert } = await generateServerCertificate(authority, [
    '192.0.2.7',
    'laptop.example',
  ]);
  return new X509Certificate(cert);
}

describe('the server certificate', () => {
  test('covers addresses and names', async () => {
    const certificate = await generateLanCertificate();

    expect(certificate.subjectAltName).toBe(
      'IP Address:192.0.2.7, DNS:laptop.example',
    );
  });

  test('has the key usage that iOS requires', async () => {
    const { keyUsage } = await generateLanCertificate();

    expect(keyUsage).toEqual([SERVER_AUTH_OID]);
  });

  test('has a validity period that iOS accepts', async () => {
    const { validFrom, validTo } = await generateLanCertificate();

    expect(Date.parse(validTo) - Date.parse(validFrom)).toBeLessThanOrEqual(
      825 * DAY_MS,
    );
  });
});

test('keeps its CA from one start to the next', async () => {
  const keysDirectory = createTemporaryDirectory();
  const firstServer = await startDevServer({ keysDirectory });

  const secondServer = await startDevServer({ keysDirectory });

  expect(secondServer.caCertificate).toBe(firstServer.caCertificate);
});

test('advertises the LAN address for a wildcard host', () => {
  const interfaces = {
    lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
    wlan0: [
      { address: '2001:db8::7', family: 'IPv6', internal: false },
      { address: '192.0.2.7', family: 'IPv4', internal: false },
    ],
  };

  expect(getPublicHost('0.0.0.0', interfaces)).toBe('192.0.2.7');
});

describe('a port in use', () => {
  async function occupyPort() {
    return Number(new URL((await startDevServer()).httpUrl).port);
  }

  test.each(['httpsPort', 'httpPort'])(
    'rejects the start as %s',
    async optionName => {
      const port = await occupyPort();

      await expect(
        startDevServer({ [optionName]: port }),
      ).rejects.toMatchObject({ code: 'EADDRINUSE', port });
    },
  );

  test('leaves the other port free', async () => {
    const httpPort = await occupyPort();
    const httpsPort = await findFreePort();
    await expect(startDevServer({ httpsPort, httpPort })).rejects.toThrow();

    const server = await startDevServer({ httpsPort });

    expect(server.url).toBe(`https://127.0.0.1:${httpsPort}`);
  });
});
