import { createContext, type ReactNode } from 'react';

/** What the entry point draws above every screen. */
export const OverlayContext = createContext<ReactNode>(null);
