import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Spinner, Text } from '@/components/ui';
import { listFiles } from '@/features/files/files-api';
import type { MemberAccess } from '@/features/meetings/member-access';
import { useErrorText } from '@/hooks';
import { FileRow } from './file-row';

/** An ended meeting's files, to open and save. Needs no call. */
export function KeptFiles({ access, nameOf }: { access: MemberAccess; nameOf: (participantId: string) => string }) {
  const { t } = useTranslation(['files', 'app']);
  const errorText = useErrorText();
  const {
    data: files,
    error,
    refetch,
  } = useQuery({
    queryKey: ['kept-files', access.meetingId],
    queryFn: async () => (await listFiles(access)).reverse(),
    gcTime: 0,
  });

  if (!files) {
    const retry = { label: t('app:common.retry'), onPress: () => void refetch() };
    return error ? <Banner status="error" message={errorText(error)} action={retry} /> : <Spinner />;
  }
  return (
    <Card className="gap-1 pb-2">
      <Text role="heading" variant="strong">
        {t('files.title')}
      </Text>
      {files.map((file) => (
        <FileRow key={file.id} access={access} file={file} uploader={nameOf(file.uploaderParticipantId)} />
      ))}
      {files.length === 0 && (
        <Text color="muted" className="py-2">
          {t('files.empty')}
        </Text>
      )}
    </Card>
  );
}
