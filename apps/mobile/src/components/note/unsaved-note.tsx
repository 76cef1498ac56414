import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useNote } from '@/features/note/hooks/use-note';
import { useSaveNote } from '@/features/note/hooks/use-save-note';

function Offer({ contentJson }: { contentJson: string }) {
  const { t } = useTranslation('note');
  const save = useSaveNote(useCallSession().entry.preview.title, contentJson);
  return (
    <Banner status="muted" message={t('kept.unsaved')} action={{ label: t('kept.saveUnsaved'), onPress: save.run }} />
  );
}

/** Once the call is over, the only way to keep typing that never reached the server. */
export function UnsavedNote() {
  const { note } = useCallSession();
  const contentJson = useNote(() => note.unsavedJson());
  return contentJson === undefined ? null : <Offer contentJson={contentJson} />;
}
