import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui';
import type { PageTurning } from '@/features/files/hooks/use-page-turning';
import { useWindowShape } from '@/hooks';

export function PresenterControls({ page, pages, turn, stop }: PageTurning & { pages: number }) {
  const { t } = useTranslation('files');
  const roomy = useWindowShape() === 'roomy';
  return (
    <>
      {pages > 1 && (
        <>
          <IconButton
            icon="chevron-back"
            label={t('present.previous')}
            disabled={page <= 1}
            onPress={() => turn(-1, pages)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('present.next')}
            disabled={page >= pages}
            onPress={() => turn(1, pages)}
          />
        </>
      )}
      {roomy ? (
        <Button
          compact
          variant="outline"
          label={t('present.stop')}
          accessibilityLabel={t('present.stopLabel')}
          onPress={stop}
        />
      ) : (
        <IconButton icon="stop" label={t('present.stopLabel')} onPress={stop} />
      )}
    </>
  );
}
