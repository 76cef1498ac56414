import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';

export function ShareButton({ size }: { size: number }) {
  const { t } = useTranslation('call');
  return <IconButton icon="desktop-outline" label={t('screen.share')} size={size} disabled onPress={() => undefined} />;
}
