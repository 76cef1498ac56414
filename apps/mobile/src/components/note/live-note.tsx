import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, BarText, Icon, Text } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useEditor } from '@/features/note/hooks/use-editor';
import { useNote } from '@/features/note/hooks/use-note';
import { useTheme } from '@/hooks';
import { FormatBar } from './format-bar';
import { NoteEditor } from './note-editor';
import { NoteStatus } from './note-status';

function ReadOnlyBar() {
  const { t } = useTranslation('note');
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-2 border-b px-4 py-2" style={{ borderColor: colors.border }}>
      <Icon name="lock-closed-outline" size={16} color="muted" />
      <Text variant="note" color="muted" className="flex-1">
        {t('note.readOnly')}
      </Text>
    </View>
  );
}

export function LiveNote({ editable }: { editable: boolean }) {
  const { t } = useTranslation(['note', 'app']);
  const { note } = useCallSession();
  const refusal = useNote((state) => state.refusal);
  const { handle, onMessage, toolbar, run } = useEditor(editable);

  return (
    <>
      <BarText>{editable ? <FormatBar {...toolbar} onCommand={run} /> : <ReadOnlyBar />}</BarText>
      {refusal && (
        <View className="px-3 pt-3">
          <Banner
            status="error"
            message={`${t('note.refused')}\n${t(`app:error.${refusal}`)}`}
            action={{ label: t('note.discard'), onPress: () => note.discardUnsaved() }}
          />
        </View>
      )}
      <NoteEditor ref={handle} onMessage={onMessage} />
      <BarText>
        <NoteStatus />
      </BarText>
    </>
  );
}
