import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useCall } from '@/features/call/hooks/use-call';

/** Says why captions are missing or untranslated, to the viewers whom it concerns. */
export function CaptionStatusBanner() {
  const { t } = useTranslation('call');
  const status = useCall(({ captionStatus }) => captionStatus);
  const readsEnglish = useCall(({ captionLanguage }) => captionLanguage === 'en');
  if (status === 'ready' || (status === 'english_only' && readsEnglish)) return null;
  return <Banner status={status === 'unavailable' ? 'muted' : 'idle'} message={t(`captionStatus.${status}`)} />;
}
