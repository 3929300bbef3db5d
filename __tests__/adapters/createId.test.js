import { NativeModules } from 'react-native';

test('creates a UUID from native random bytes when Web Crypto is absent', () => {
  delete globalThis.crypto;
  NativeModules.RNGetRandomValues = {
    getRandomBase64: byteCount =>
      Buffer.alloc(byteCount, 0xaa).toString('base64'),
  };
  globalThis.RN$Bridgeless = true;
  const { createId } = require('../../src/adapters/createId');

  expect(createId()).toBe('aaaaaaaa-aaaa-4aaa-aaaa-aaaaaaaaaaaa');
});
