import { type NoteLine as Line, noteLines } from '@mvm/protocol/transcript';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DownloadHelp } from '@/components/records/download-help';
import { Fetched } from '@/components/records/fetched';
import { Button, Card, Text } from '@/components/ui';
import type { MemberAccess } from '@/features/meetings/member-access';
import { useDownload } from '@/features/records/use-download';
import { useWording } from '@/features/records/use-wording';
import { failureCode, request } from '@/services/api';
import { NoteLine } from './note-line';

/** Enough to know the note by, without pushing what follows it off the page. */
const PREVIEW_LINES = 8;

function Contents({ lines, access }: { lines: Line[]; access: MemberAccess }) {
  const { t } = useTranslation('note');
  const [showsAll, setShowsAll] = useState(false);
  const { save, busyWith, handed } = useDownload(access);
  const wording = useWording();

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
      <Button
        variant="outline"
        icon="download-outline"
        label={t('kept.save')}
        busy={busyWith !== undefined}
        onPress={() => save({ kind: 'note', ...wording })}
      />
      <DownloadHelp handed={handed} />
    </>
  );
}

/** An ended meeting's note, to read and save. Needs no call. */
export function KeptNote({ access }: { access: MemberAccess }) {
  const { server, meetingId, token } = access;
  const { t } = useTranslation('note');
  const query = useQuery({
    queryKey: ['note', server, meetingId],
    queryFn: async ({ signal }) => {
      const note = await request('getNote', { server, token, signal, params: { id: meetingId }, query: {} });
      return noteLines(note.contentJson);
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
      <Fetched query={query}>{(lines) => <Contents lines={lines} access={access} />}</Fetched>
    </Card>
  );
}
