import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useFullWindow } from '@/features/files/hooks/use-full-window';

export function FullScreenButton({ isFull, onChange }: { isFull: boolean; onChange: (isFull: boolean) => void }) {
  const { t } = useTranslation('controls');
  useFullWindow(isFull, () => onChange(false));
  return (
    <IconButton
      icon={isFull ? 'contract-outline' : 'expand-outline'}
      label={t(isFull ? 'fullScreen.leave' : 'fullScreen.enter')}
      onPress={() => onChange(!isFull)}
    />
  );
}
