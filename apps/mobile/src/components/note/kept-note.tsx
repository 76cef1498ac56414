import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fetched } from '@/components/records/fetched';
import { Button, Card, Text } from '@/components/ui';
import type { MemberAccess } from '@/features/meetings/member-access';
import { useSaveNote } from '@/features/note/hooks/use-save-note';
import { type NoteLine as Line, noteLines } from '@mvm/protocol/transcript';
import { failureCode, request } from '@/services/api';
import { NoteLine } from './note-line';

/** Enough to know the note by, without pushing what follows it off the page. */
const PREVIEW_LINES = 8;

function Contents({ lines, editedAt, title }: { lines: Line[]; editedAt: Date; title: string }) {
  const { t } = useTranslation('note');
  const [showsAll, setShowsAll] = useState(false);
  const save = useSaveNote(title, () => lines, editedAt);

  if (lines.length === 0) return <Text color="muted">{t('kept.empty')}</Text>;
  return (
    <>
      <View className="gap-1">
        {(showsAll ? lines : lines.slice(0, PREVIEW_LINES)).map((line, index) => (
          <NoteLine key={index} {...line} />
        ))}
      </View>
      {!showsAll && lines.length > PREVIEW_LINES && (
        <Button compact variant="plain" label={t('kept.showAll')} onPress={() => setShowsAll(true)} />
      )}
      <Button variant="outline" icon="download-outline" label={t('kept.save')} busy={save.busy} onPress={save.run} />
    </>
  );
}

/** An ended meeting's note, to read and save. Needs no call. */
export function KeptNote({ access: { server, meetingId, token }, title }: { access: MemberAccess; title: string }) {
  const { t } = useTranslation('note');
  const query = useQuery({
    queryKey: ['note', server, meetingId],
    queryFn: async ({ signal }) => {
      const note = await request('getNote', { server, token, signal, params: { id: meetingId }, query: {} });
      return { lines: noteLines(note.contentJson), editedAt: new Date(note.updatedAt ?? Date.now()) };
    },
    // Nothing of a meeting stays on the device once its page is closed.
    gcTime: 0,
  });

  // Someone who was offline at the end counts as having left, and the note is not theirs to read.
  if (query.isError && failureCode(query.error) === 'forbidden') return null;
  return (
    <Card className="gap-3">
      <Text role="heading" variant="strong">
        {t('note.title')}
      </Text>
      <Fetched query={query}>{(data) => <Contents {...data} title={title} />}</Fetched>
    </Card>
  );
}
