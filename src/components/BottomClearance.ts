import { createContext } from 'react';

/** The padding that keeps the end of a screen's scrolling content above the home bar or tab bar. */
export const BottomClearance = createContext(0);
