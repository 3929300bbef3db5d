import { createEventSource } from './createEventSource';

export function createFakeNetwork() {
  const changes = createEventSource();
  let isOnline = true;

  return {
    getIsOnline: async () => isOnline,
    onChange: changes.subscribe,

    setOnline(nextIsOnline) {
      if (nextIsOnline !== isOnline) {
        isOnline = nextIsOnline;
        changes.emit(isOnline);
      }
    },
  };
}
