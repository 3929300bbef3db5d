import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ApplicationContext = createContext(null);

/** Returns the application's commands. */
export function useApplication() {
  return useContext(ApplicationContext);
}

export function useApplicationState(selector) {
  return useStore(useApplication().store, selector);
}
