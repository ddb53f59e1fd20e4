import { createContext, useContext } from 'react';

/** What a screen's scrolling content must stay clear of. */
export const ScreenContext = createContext({ bottomInset: 0, footerHeight: 0 });

/** Returns the home bar's height, or 0 where a footer or the tab bar already covers it. */
export function useBottomInset() {
  return useContext(ScreenContext).bottomInset;
}
