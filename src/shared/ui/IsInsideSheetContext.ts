import { createContext } from 'react';

/** True inside a `Sheet`, where a text input must report its focus for the sheet to avoid the keyboard. */
export const IsInsideSheetContext = createContext(false);
