import { sentenceGap, type LanguageCode } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useCall, useCaptions } from '@/features/call/hooks/use-call';
import { namesOf } from '@/features/call/state/roster';
import { useSentenceSelector } from './use-sentences';

export interface Paragraph {
  speakerId: string;
  name: string;
  /** In the language asked for, or as it was said if it can't be translated. */
  text: string;
  /** The last words as they were said, while they await their translation. */
  tail: string;
}

/** Each turn at speaking as plain text, the newest last, for whatever draws captions by itself. */
export function useParagraphs(language: LanguageCode): Paragraph[] {
  const { t } = useTranslation('captions');
  const names = useCall(({ participants }) => namesOf(participants));
  const sentences = useCaptions(useShallow(useSentenceSelector(language)));
  const paragraphs: Paragraph[] = [];
  for (const { speakerId, text, awaited } of sentences) {
    if (!text && !awaited) continue;
    const before = paragraphs.at(-1)?.speakerId === speakerId ? paragraphs.pop()?.text : undefined;
    paragraphs.push({
      speakerId,
      name: names.get(speakerId) ?? t('captions.unknownSpeaker'),
      text: [before, text].filter(Boolean).join(sentenceGap(language)),
      tail: awaited?.text ?? '',
    });
  }
  return paragraphs;
}
