import { createContext } from 'react';

/** Holds the state setter through which a BottomSheet hands its props to the host. */
export const SetSheetContext = createContext(null);

export const IsBehindSheetContext = createContext(false);
