import type { Meeting } from '@mvm/protocol';
import { transcriptFileName, transcriptText, transcriptVtt, type Transcript } from '@mvm/protocol/transcript';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { useChineseScript } from '@/features/captions/preferences';
import { loadTraditional } from '@/features/captions/traditional';
import { saveFile } from '@/utils/save-file';

const FORMATS = {
  txt: { write: transcriptText, mimeType: 'text/plain' },
  vtt: { write: transcriptVtt, mimeType: 'text/vtt' },
};

export type TranscriptFormat = keyof typeof FORMATS;
type Content = Pick<Transcript, 'lines' | 'language' | 'nameOf'> & { transcribing: boolean };

/** Saves a meeting's lines to the device, in this reader's words and script. */
export function useTranscriptFile({ title, startedAt, createdAt, languages }: Meeting) {
  const { t, i18n } = useTranslation('captions');
  const needsTraditional = useChineseScript() === 'zh-Hant' && languages.includes('zh');

  return async (format: TranscriptFormat, { transcribing, ...content }: Content): Promise<void> => {
    const { write, mimeType } = FORMATS[format];
    const start = new Date(startedAt ?? createdAt);
    const text = write({
      ...content,
      heading: [title, start.toLocaleString(i18n.language, { dateStyle: 'long', timeStyle: 'short' })],
      marks: {
        uncertain: t('captions.uncertain'),
        corrected: t('line.corrected'),
        untranslated: t('captions.untranslated'),
        gap: (length) => t('line.gap', { length }),
      },
      unfinishedNote: transcribing ? t('save.unfinished') : undefined,
      convertChinese: needsTraditional ? await loadTraditional() : undefined,
    });
    await saveFile({ name: transcriptFileName(title, start, format), mimeType, text });
    if (transcribing) showToast(t('save.early'));
  };
}
