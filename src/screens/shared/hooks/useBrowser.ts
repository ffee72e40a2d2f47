import { useState } from 'react';
import { useServices } from '../services';

/** Opens a web page outside the app. `hasFailed` tells of the last try, as on a phone with no browser. */
export function useBrowser(): { open: (url: string) => void; hasFailed: boolean } {
  const { links } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  function open(url: string): void {
    setHasFailed(false);
    links.openInBrowser(url).catch(() => setHasFailed(true));
  }
  return { open, hasFailed };
}
