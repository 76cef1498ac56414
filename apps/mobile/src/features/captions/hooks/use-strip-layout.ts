import { useWindowDimensions } from 'react-native';
import { useCaptionPreferences } from '../preferences';
import { stripLayout, type StripLayout, type StripPlace } from '../strip-layout';

export const useStripLayout = (place: StripPlace): StripLayout =>
  stripLayout(useWindowDimensions(), { ...useCaptionPreferences(), place });
