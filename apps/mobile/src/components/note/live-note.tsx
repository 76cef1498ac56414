import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useEditor } from '@/features/note/hooks/use-editor';
import { useNote } from '@/features/note/hooks/use-note';
import { FormatBar } from './format-bar';
import { NoteEditor } from './note-editor';
import { NoteStatus } from './note-status';

export function LiveNote({ editable }: { editable: boolean }) {
  const { t } = useTranslation(['note', 'app']);
  const { note } = useCallSession();
  const refusal = useNote((state) => state.refusal);
  const { handle, onMessage, toolbar, run } = useEditor(editable);

  return (
    <>
      {editable && <FormatBar {...toolbar} onCommand={run} />}
      {(refusal !== undefined || !editable) && (
        <View className="px-3 pt-3">
          {refusal ? (
            <Banner
              status="error"
              message={`${t('note.refused')}\n${t(`app:error.${refusal}`)}`}
              action={{ label: t('note.discard'), onPress: () => note.discardUnsaved() }}
            />
          ) : (
            <Banner icon="lock-closed-outline" message={t('note.readOnly')} />
          )}
        </View>
      )}
      <NoteEditor ref={handle} onMessage={onMessage} />
      <NoteStatus />
    </>
  );
}
