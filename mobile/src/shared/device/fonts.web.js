import { FontDisplay, useFonts } from 'expo-font';
import { fontFiles } from '../theme/fontFiles';

const swapped = Object.fromEntries(
  Object.entries(fontFiles).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }]),
);

/** The browser swaps each font in as it arrives, so nothing waits. */
export function useFontsReady() {
  useFonts(swapped);
  return true;
}
