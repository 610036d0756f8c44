import { createContext, use } from 'react';

interface IncomingLink {
  /** The latest link that opened the app and has not been dismissed. */
  url: string | null;
  dismissLink: () => void;
}

export const IncomingLinkContext = createContext<IncomingLink>({ url: null, dismissLink: () => undefined });

export function useIncomingLink(): IncomingLink {
  return use(IncomingLinkContext);
}
