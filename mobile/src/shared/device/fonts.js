import { useFonts } from 'expo-font';
import { fontFiles } from '../theme/fontFiles';

/** A phone does not redraw text when its font arrives, so the first screen waits for these. */
export function useFontsReady() {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}
