import { createContext } from 'react';

export interface ScreenInsets {
  /** The space that a screen's body leaves below its content for the home bar. */
  bottomInset: number;
  footerHeight: number;
}

export const ScreenInsetsContext = createContext<ScreenInsets>({
  bottomInset: 0,
  footerHeight: 0,
});
