import { createECDH, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:https';
import { createInterface } from 'node:readline';
import { decrypt } from 'http_ece';
import { registerCleanup } from '../../__tests__/support/testCleanup';

// Does the work of the phone's UnifiedPush distributor and connector: listens
// to a new topic and decrypts its messages. Resolves with the push token.
export async function subscribeToNtfy({ url, agent }, onMessage) {
  const privateKey = createECDH('prime256v1');
  const p256dh = privateKey.generateKeys('base64url');
  const auth = randomBytes(16).toString('base64url');
  const topicUrl = `${url}/up${randomBytes(6).toString('hex')}`;

  const [stream] = await once(get(`${topicUrl}/json`, { agent }), 'response');
  registerCleanup(() => stream.destroy());
  createInterface({ input: stream }).on('line', line => {
    const { event, message, encoding } = JSON.parse(line);
    if (event === 'message') {
      const ciphertext = Buffer.from(message, encoding);
      const options = { version: 'aes128gcm', privateKey, authSecret: auth };
      onMessage({ ciphertext, text: decrypt(ciphertext, options).toString() });
    }
  });

  return JSON.stringify({
    endpoint: `${topicUrl}?up=1`,
    keys: { p256dh, auth },
  });
}
