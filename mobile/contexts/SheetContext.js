import { createContext } from 'react';

/** True inside a bottom sheet. */
export const SheetContext = createContext(false);

/** A function that tells SheetHost of an open sheet, and returns the function that undoes it. */
export const SheetRegistrationContext = createContext(null);
