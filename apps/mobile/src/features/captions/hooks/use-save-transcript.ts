import type { Meeting } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { transcriptFileName, transcriptText } from '@/features/captions/transcript-text';
import { saveFile } from '@/utils/save-file';
import { namesOf } from '@/features/call/state/roster';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession } from '@/features/call/hooks/use-call';

export function useSaveTranscript({ title, startedAt, createdAt }: Meeting): ReturnType<typeof useAction> {
  const { t, i18n } = useTranslation('captions');
  const { call } = useCallSession();
  return useAction(async () => {
    await call.completeTranscript();
    const { participants, captionLanguage } = call.store.getState();
    const start = new Date(startedAt ?? createdAt);
    const text = transcriptText({
      heading: [title, start.toLocaleString(i18n.language, { dateStyle: 'long', timeStyle: 'short' })],
      lines: call.captions.finalLines(),
      language: captionLanguage,
      nameOf: (id) => namesOf(participants).get(id) ?? t('captions.unknownSpeaker'),
    });
    await saveFile({ name: transcriptFileName(title, start), mimeType: 'text/plain', text });
  });
}
