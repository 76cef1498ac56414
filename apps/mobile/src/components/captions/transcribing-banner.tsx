import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';

export function TranscribingBanner() {
  const { t } = useTranslation('captions');
  return <Banner status="connecting" message={t('save.transcribing')} />;
}
