export function createEventSource() {
  const callbacks = new Set();
  const queuedEmits = [];

  async function emit(event) {
    await Promise.all([...callbacks].map(callback => callback(event)));
  }

  return {
    emit,

    /** Models an event that starts the process: it waits for a subscriber. */
    emitOrQueue(event) {
      if (callbacks.size > 0) {
        return emit(event);
      }
      return new Promise(resolve => queuedEmits.push(resolve)).then(() =>
        emit(event),
      );
    },

    subscribe(callback) {
      callbacks.add(callback);
      queuedEmits.splice(0).forEach(resumeEmit => resumeEmit());
      return () => {
        callbacks.delete(callback);
      };
    },
  };
}
