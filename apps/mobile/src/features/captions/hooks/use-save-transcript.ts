import type { Meeting } from '@mvm/protocol';
import { transcriptFileName, transcriptText, transcriptVtt } from '@mvm/protocol/transcript';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession } from '@/features/call/hooks/use-call';
import { namesOf } from '@/features/call/state/roster';
import { saveFile } from '@/utils/save-file';
import { useChineseScript } from '../preferences';
import { loadTraditional } from '../traditional';

const FORMATS = {
  txt: { write: transcriptText, mimeType: 'text/plain' },
  vtt: { write: transcriptVtt, mimeType: 'text/vtt' },
};

export function useSaveTranscript(
  { title, startedAt, createdAt, languages }: Meeting,
  format: keyof typeof FORMATS,
  onSaved?: () => void,
): ReturnType<typeof useAction> {
  const { t, i18n } = useTranslation('captions');
  const { call } = useCallSession();
  const needsTraditional = useChineseScript() === 'zh-Hant' && languages.includes('zh');
  return useAction(async () => {
    const whole = await call.completeTranscript().then(
      () => true,
      (error: unknown) => {
        // Part of a transcript is worth saving, but an empty file is not.
        if (call.captions.finalLines().length === 0) throw error;
        return false;
      },
    );
    const { participants, captionLanguage } = call.store.getState();
    const { write, mimeType } = FORMATS[format];
    const start = new Date(startedAt ?? createdAt);
    const text = write({
      heading: [title, start.toLocaleString(i18n.language, { dateStyle: 'long', timeStyle: 'short' })],
      lines: call.captions.finalLines(),
      language: captionLanguage,
      nameOf: (id) => namesOf(participants).get(id) ?? t('captions.unknownSpeaker'),
      marks: {
        uncertain: t('captions.uncertain'),
        corrected: t('line.corrected'),
        untranslated: t('captions.untranslated'),
      },
      convertChinese: needsTraditional ? await loadTraditional() : undefined,
    });
    await saveFile({ name: transcriptFileName(title, start, format), mimeType, text });
    if (!whole) showToast(t('save.incomplete'));
    onSaved?.();
  });
}
