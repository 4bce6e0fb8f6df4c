import { createContext } from 'react';

/** The name of the portal host at the bottom of the enclosing sheet. */
export const FooterHostContext = createContext<string | undefined>(undefined);
