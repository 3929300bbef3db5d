import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'app.pagebell.connection';

export const keychain = {
  async readConnection() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async writeConnection(connection) {
    // A push is handled while the phone is locked, so a read must not prompt.
    await setGenericPassword('connection', JSON.stringify(connection), {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearConnection() {
    await resetGenericPassword({ service: SERVICE });
  },
};
