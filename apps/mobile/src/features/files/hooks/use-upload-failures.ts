import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';

/** Tells of an upload that fails while its row, which has the reason and Retry, is out of sight. */
export function useUploadFailures(rowsInSight: boolean): void {
  const { t } = useTranslation('files');
  const { files } = useCallSession();
  useEffect(() => {
    if (rowsInSight) return;
    return files.store.subscribe(({ uploads }, before) => {
      const failed = uploads.find((upload) => upload.status.name === 'failed' && !before.uploads.includes(upload));
      if (failed) showToast(t('upload.failed', { name: failed.file.name }));
    });
  }, [files, rowsInSight, t]);
}
