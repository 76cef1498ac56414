import { type NoteLine as Line, noteText, transcriptFileName } from '@mvm/protocol/transcript';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/features/call/hooks/use-action';
import { saveFile } from '@/utils/save-file';


/** Saves a note to the device. `editedAt` is by default the time of saving. */
export function useSaveNote(title: string, lines: () => Line[], editedAt?: Date) {
  const { t } = useTranslation('note');
  return useAction(() => {
    // In front, since a long title is cut short.
    const name = transcriptFileName(`${t('note.title')} - ${title}`, editedAt ?? new Date());
    return saveFile({ name, mimeType: 'text/plain', text: noteText(lines()) });
  });
}
