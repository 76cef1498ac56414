import type { Meeting } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { transcriptFileName, transcriptText } from '@/features/captions/transcript-text';
import { saveFile } from '@/utils/save-file';
import { namesOf } from '../state/roster';
import { useAction } from './use-action';
import { useCallSession } from './use-call';

export function useSaveTranscript({ title, startedAt, createdAt }: Meeting): ReturnType<typeof useAction> {
  const { t, i18n } = useTranslation('call');
  const { call } = useCallSession();
  return useAction(async () => {
    await call.completeTranscript();
    const { participants, captionLanguage } = call.store.getState();
    const start = new Date(startedAt ?? createdAt);
    const text = transcriptText({
      heading: [title, start.toLocaleString(i18n.language, { dateStyle: 'long', timeStyle: 'short' })],
      lines: call.captions.finalLines(),
      language: captionLanguage,
      nameOf: (id) => namesOf(participants).get(id) ?? t('people.unknown'),
    });
    await saveFile({ name: transcriptFileName(title, start), mimeType: 'text/plain', text });
  });
}
