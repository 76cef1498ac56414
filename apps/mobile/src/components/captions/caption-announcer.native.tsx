import { AccessibilityInfo } from 'react-native';
import { useAnnouncements } from '@/features/captions/hooks/use-announcements';

/** React Native's announcements carry no language, so the screen reader picks the voice from the text. */
export function CaptionAnnouncer() {
  useAnnouncements(({ label, passage }) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(`${label} ${passage?.text ?? ''}`, { queue: true }),
  );
  return null;
}
