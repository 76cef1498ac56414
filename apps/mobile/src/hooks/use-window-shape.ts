import { useWindowDimensions } from 'react-native';

/** `low` is a phone on its side, and `roomy` a tablet or a desktop, where there is no thumb to reach. */
export function useWindowShape(): 'upright' | 'low' | 'roomy' {
  const { width, height } = useWindowDimensions();
  if (height < 480) return width >= 640 ? 'low' : 'upright';
  return width >= 768 ? 'roomy' : 'upright';
}
