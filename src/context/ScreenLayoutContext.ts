import { createContext } from 'react';

export const ScreenLayoutContext = createContext({
  /** A focused field must clear the footer as well as the keyboard. */
  footerHeight: 0,
  /** The last row must scroll clear of the floating button and the snackbar. */
  overlayHeight: 0,
});
