import { createContext } from 'react';

/** The padding below a screen's scrolling content, which clears the home bar where needed. */
export const BottomInsetContext = createContext(0);
