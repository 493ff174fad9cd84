import { useEffect } from 'react';
import { fontFiles } from '../theme/fontFiles';

/** The browser swaps each font in as it arrives, so nothing waits. */
export function useFontsReady() {
  useEffect(() => {
    for (const [name, url] of Object.entries(fontFiles))
      document.fonts.add(new FontFace(name, `url("${url}")`, { display: 'swap' }));
  }, []);
  return true;
}
