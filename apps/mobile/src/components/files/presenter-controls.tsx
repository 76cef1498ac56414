import type { PresentedFile } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useFewWords } from '@/hooks';

export function PresenterControls({ fileId, page, pages }: PresentedFile & { pages: number }) {
  const { t } = useTranslation('files');
  const { call } = useCallSession();
  const show = (file: PresentedFile | null) => () => call.ask('presenter.show', { file });
  const previous = useAction(show({ fileId, page: page - 1 }));
  const next = useAction(show({ fileId, page: page + 1 }));
  const stop = useAction(show(null));
  const narrow = useFewWords();
  return (
    <>
      {pages > 1 && (
        <>
          <IconButton icon="chevron-back" label={t('present.previous')} disabled={page <= 1} onPress={previous.run} />
          <IconButton icon="chevron-forward" label={t('present.next')} disabled={page >= pages} onPress={next.run} />
        </>
      )}
      {narrow ? (
        <IconButton icon="stop" label={t('present.stopLabel')} onPress={stop.run} />
      ) : (
        <Button
          compact
          variant="outline"
          label={t('present.stop')}
          accessibilityLabel={t('present.stopLabel')}
          busy={stop.busy}
          onPress={stop.run}
        />
      )}
    </>
  );
}
