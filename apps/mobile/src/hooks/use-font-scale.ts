import { Dimensions, Platform, useWindowDimensions } from 'react-native';
import { create } from 'zustand';

const USUAL_BROWSER_SIZE = 16;

function measure(): number {
  const window = Dimensions.get('window');
  // react-native-web always reports 1, so the browser's own text size (see `page.css`) is filled in for every reader.
  if (Platform.OS === 'web') {
    window.fontScale = parseFloat(getComputedStyle(document.body).fontSize) / USUAL_BROWSER_SIZE;
  }
  return window.fontScale;
}

const useScale = create(measure);
Dimensions.addEventListener('change', () => useScale.setState(measure()));

/** How much the person has had their phone or browser enlarge text. */
export const useFontScale = (): number => useScale();

/** From this scale on, what stands side by side is stacked. */
const LARGE = 1.4;
export const useLargeText = (): boolean => useFontScale() >= LARGE;

/** A small phone, or a larger one with large text: a row has room for few words. */
export function useFewWords(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}
