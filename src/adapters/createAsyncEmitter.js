/** `emit` settles when the callbacks do, so a background task can await it. */
export function createAsyncEmitter() {
  const callbacks = new Set();

  return {
    async emit(event) {
      await Promise.all([...callbacks].map(callback => callback(event)));
    },

    subscribe(callback) {
      callbacks.add(callback);
      return () => {
        callbacks.delete(callback);
      };
    },
  };
}
