const CONNECTION_KEY = 'keychain:connection';

export function createFakeKeychain({ backingStore }) {
  let isFailing = false;

  function assertAvailable() {
    if (isFailing) {
      throw new Error('The keychain is unavailable');
    }
  }

  return {
    async readConnection() {
      assertAvailable();
      return JSON.parse(backingStore.get(CONNECTION_KEY) ?? 'null');
    },

    async writeConnection(connection) {
      assertAvailable();
      backingStore.set(CONNECTION_KEY, JSON.stringify(connection));
    },

    async clearConnection() {
      assertAvailable();
      backingStore.delete(CONNECTION_KEY);
    },

    setFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    },
  };
}
