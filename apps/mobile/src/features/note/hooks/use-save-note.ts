import { noteLines, noteText, transcriptFileName } from '@mvm/protocol/transcript';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/features/call/hooks/use-action';
import { saveOwnText } from '@/features/records/save-own-text';

/** Saves a copy of the note that only this device has. */
export function useSaveNote(title: string, contentJson: string): ReturnType<typeof useAction> {
  const { t } = useTranslation('note');
  return useAction(() => {
    // In front, since a long title is cut short.
    const name = transcriptFileName(`${t('note.title')} - ${title}`, new Date());
    return saveOwnText({ name, mimeType: 'text/plain', text: noteText(noteLines(contentJson)) });
  });
}
