import { createContext, useContext } from 'react';

type OpenLink = (url: string) => void;

export const OpenLinkContext = createContext<OpenLink | null>(null);

/** Returns a function that opens the screen named by a `homefelt://` URL. */
export function useOpenLink(): OpenLink {
  const openLink = useContext(OpenLinkContext);
  if (openLink === null) {
    throw new Error('useOpenLink requires an OpenLinkContext provider');
  }
  return openLink;
}
