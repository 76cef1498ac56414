import type { Meeting } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession } from '@/features/call/hooks/use-call';
import { namesOf } from '@/features/call/state/roster';
import { useTranscriptFile, type TranscriptFormat } from '@/features/records/use-transcript-file';

export function useSaveTranscript(
  meeting: Meeting,
  format: TranscriptFormat,
  onSaved?: () => void,
): ReturnType<typeof useAction> {
  const { t } = useTranslation('captions');
  const { call } = useCallSession();
  const save = useTranscriptFile(meeting);
  return useAction(async () => {
    const fetched = await call.completeTranscript().catch((error: unknown) => {
      // Part of a transcript is worth saving, but an empty file is not.
      if (call.captions.finalLines().length === 0) throw error;
    });
    const { participants, captionLanguage } = call.store.getState();
    await save(format, {
      lines: call.captions.finalLines(),
      language: captionLanguage,
      transcribing: fetched?.transcribing ?? false,
      nameOf: (id) => namesOf(participants).get(id) ?? t('captions.unknownSpeaker'),
    });
    if (!fetched) showToast(t('save.incomplete'));
    onSaved?.();
  });
}
