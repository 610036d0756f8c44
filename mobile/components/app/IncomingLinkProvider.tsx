import { useCallback, useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { IncomingLinkContext } from '@/hooks/useIncomingLink';
import type { PlatformServices } from '@/services/platform/platformServices';

/** Holds a link above the navigator, which is remounted when handling the link signs the user out. */
export function IncomingLinkProvider({
  platform,
  children,
}: PropsWithChildren<{ platform: PlatformServices }>): ReactElement {
  const [url, setUrl] = useState<string | null>(null);
  const dismissLink = useCallback(() => setUrl(null), []);
  const incomingLink = useMemo(() => ({ url, dismissLink }), [url, dismissLink]);

  useEffect(() => platform.subscribeToLinks(setUrl), [platform]);

  return <IncomingLinkContext value={incomingLink}>{children}</IncomingLinkContext>;
}
