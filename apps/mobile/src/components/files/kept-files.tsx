import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Fetched } from '@/components/records/fetched';
import { Card, FirstRows, Text } from '@/components/ui';
import { listFiles } from '@/features/files/files-api';
import type { MemberAccess } from '@/features/meetings/member-access';
import { FileRow } from './file-row';

/** An ended meeting's files, to open and save. Needs no call. */
export function KeptFiles({ access, nameOf }: { access: MemberAccess; nameOf: (participantId: string) => string }) {
  const { t } = useTranslation('files');
  const query = useQuery({
    queryKey: ['kept-files', access.meetingId],
    queryFn: async () => (await listFiles(access)).reverse(),
    gcTime: 0,
  });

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
                <FileRow key={file.id} access={access} file={file} uploader={nameOf(file.uploaderParticipantId)} />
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
