import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useCaptionTrouble } from '@/features/captions/hooks/use-caption-trouble';

export function CaptionStatusBanner() {
  const { t } = useTranslation('captions');
  const trouble = useCaptionTrouble();
  if (!trouble) return null;
  return <Banner status={trouble === 'unavailable' ? 'muted' : 'idle'} message={t(`captionStatus.${trouble}`)} />;
}
