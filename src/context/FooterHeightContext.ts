import { createContext } from 'react';

/** The height of the screen's footer, which a focused field must clear besides the keyboard. */
export const FooterHeightContext = createContext(0);
