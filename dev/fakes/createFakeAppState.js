import { createEventSource } from './createEventSource';

export function createFakeAppState() {
  const changes = createEventSource();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    onChange: changes.subscribe,

    setForeground(nextIsForeground) {
      if (nextIsForeground !== isForeground) {
        isForeground = nextIsForeground;
        changes.emit(isForeground);
      }
    },
  };
}
