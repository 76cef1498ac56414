import { useTranslation } from 'react-i18next';
import { IconButton, SafeFrame } from '@/components/ui';
import type { Seat } from '@/features/call/state/call-state';

export function Projector({ onClose }: { seat: Seat; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <SafeFrame>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </SafeFrame>
  );
}
