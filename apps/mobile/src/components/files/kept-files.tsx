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
    <Card role="region" aria-label={t('files.title')} className="py-2">
      {files.map((file) => (
        <FileRow key={file.id} access={access} file={file} uploader={nameOf(file.uploaderParticipantId)} />
      ))}
      {files.length === 0 && (
        <Text variant="original" color="muted" className="py-3 text-center">
          {t('files.empty')}
        </Text>
      )}
    </Card>
  );
}
