import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Text } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';
import { namesOf } from '@/features/call/state/roster';
import { readingOf, type Passage } from '@/features/captions/reading';

/** Tells screen readers each line once it is final and in the viewer's language. Partials would only babble. */
export function CaptionAnnouncer() {
  const { t } = useTranslation('captions');
  const { call } = useCallSession();
  const [said, setSaid] = useState<Passage & { id: string }>();

  useEffect(() => {
    const announced = new Set<string>();
    return call.captions.store.subscribe(({ entries, latestFinalId: id }) => {
      const entry = entries.get(id ?? '');
      if (!id || !entry || announced.has(id)) return;
      const { captionLanguage, participants } = call.store.getState();
      const { main, settled } = readingOf(entry, captionLanguage);
      if (!settled) return;
      announced.add(id);
      const text = `${namesOf(participants).get(entry.line.speakerParticipantId) ?? t('captions.unknownSpeaker')}: ${main.text}`;
      if (Platform.OS === 'web') setSaid({ id, text, language: main.language });
      else AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    });
  }, [call, t]);

  return (
    <View aria-live="polite" className="absolute h-px w-px overflow-hidden opacity-0">
      {said && (
        <Text key={said.id} lang={said.language}>
          {said.text}
        </Text>
      )}
    </View>
  );
}
