import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useSetting = create(() => ({ reduced: false }));
const update = (reduced: boolean) => useSetting.setState({ reduced });

void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

export const useReducedMotion = (): boolean => useSetting(({ reduced }) => reduced);
