import { nativeModules } from './support/nativeModules';
import { keychain } from '../../src/adapters/keychain';

const {
  getGenericPasswordForOptions: readPassword,
  resetGenericPasswordForOptions: resetPassword,
  setGenericPasswordForOptions: writePassword,
} = nativeModules.RNKeychainManager;
const connection = { serverUrl: 'https://alerts.example', accessToken: 't-1' };

test('reads back the connection that it wrote', async () => {
  await keychain.writeConnection(connection);
  const [writeOptions, username, password] = writePassword.mock.lastCall;
  readPassword.mockImplementation(
    async ({ service }) =>
      service === writeOptions.service && { username, password },
  );

  expect(await keychain.readConnection()).toEqual(connection);
});

test('writes an entry that is readable while locked and stays on the device', async () => {
  await keychain.writeConnection(connection);

  expect(writePassword.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('returns null when there is no entry', async () => {
  expect(await keychain.readConnection()).toBeNull();
});

test('rejects on a read error', async () => {
  readPassword.mockRejectedValue(new Error('Keystore unavailable'));

  await expect(keychain.readConnection()).rejects.toThrow('unavailable');
});

test('clears the entry that it wrote', async () => {
  await keychain.writeConnection(connection);
  await keychain.clearConnection();

  const { service } = writePassword.mock.lastCall[0];
  expect(resetPassword).toHaveBeenCalledWith({ service });
});
