import { createContext, useContext } from 'react';

export const UiAdaptersContext = createContext(null);

/** Returns the root's `QrCamera`, `cameraPermission`, `Shimmer` and `haptics` props. */
export function useUiAdapters() {
  return useContext(UiAdaptersContext);
}
