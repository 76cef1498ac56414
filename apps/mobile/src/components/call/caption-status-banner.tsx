import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useCaptionTrouble } from '@/features/call/hooks/use-caption-trouble';

export function CaptionStatusBanner() {
  const { t } = useTranslation('call');
  const trouble = useCaptionTrouble();
  if (!trouble) return null;
  return <Banner status={trouble === 'unavailable' ? 'muted' : 'idle'} message={t(`captionStatus.${trouble}`)} />;
}
