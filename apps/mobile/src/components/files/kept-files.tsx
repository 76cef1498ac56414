import type { SharedFile } from '@mvm/protocol';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Fetched } from '@/components/records/fetched';
import { Card, FirstRows, Text } from '@/components/ui';
import { listFiles, removeFile } from '@/features/files/files-api';
import type { MemberAccess } from '@/features/meetings/member-access';
import { FileRow } from './file-row';

interface Props {
  access: MemberAccess;
  nameOf: (participantId: string) => string;
  mayRemove: (file: SharedFile) => boolean;
}

/** An ended meeting's files, to open, save and remove. Needs no call. */
export function KeptFiles({ access, nameOf, mayRemove }: Props) {
  const { t } = useTranslation('files');
  const query = useQuery({
    queryKey: ['kept-files', access.meetingId],
    queryFn: async () => (await listFiles(access)).reverse(),
    gcTime: 0,
  });
  const remove = ({ id }: SharedFile) => removeFile(access, id).then(() => query.refetch());

  return (
    <Card className="gap-1 pb-2">
      <Text role="heading" variant="strong">
        {t('files.title')}
      </Text>
      <Fetched query={query}>
        {(files) => (
          <>
            <FirstRows of={files}>
              {(file) => (
                <FileRow
                  key={file.id}
                  access={access}
                  file={file}
                  uploader={nameOf(file.uploaderParticipantId)}
                  onRemove={mayRemove(file) ? () => remove(file) : undefined}
                />
              )}
            </FirstRows>
            {files.length === 0 && (
              <Text color="muted" className="py-2">
                {t('files.empty')}
              </Text>
            )}
          </>
        )}
      </Fetched>
    </Card>
  );
}
