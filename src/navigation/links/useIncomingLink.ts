import { useEffect, useState } from 'react';
import { useDependencies } from '../../hooks/useDependencies';

export interface IncomingLink {
  url: string;
  dismissLink: () => void;
}

/** Holds the latest link until it is dismissed. Call it above the session, so that a link outlasts Sign-in. */
export function useIncomingLink(): IncomingLink | null {
  const { links } = useDependencies();
  const [link, setLink] = useState<IncomingLink | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      if (url) {
        setLink({ url, dismissLink: () => setLink(null) });
      }
    }
    void links.getInitialUrl().then(receiveUrl);
    return links.subscribe(receiveUrl);
  }, [links]);

  return link;
}
