import type { LanguageCode } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { LanguagePicker } from '@/components/ui';
import { useCall, useCallSession } from '@/features/call/hooks/use-call';
import { rememberCaptionLanguage } from '@/features/joining/caption-language';

interface Props {
  languages: readonly LanguageCode[];
  label?: string;
  hideLabel?: boolean;
}

export function CaptionLanguagePicker({ label, ...props }: Props) {
  const { t } = useTranslation('captions');
  const { call } = useCallSession();
  const value = useCall(({ captionLanguage }) => captionLanguage);
  const pick = (captionLanguage: LanguageCode) => {
    call.setCaptionLanguage(captionLanguage);
    rememberCaptionLanguage(captionLanguage, props.languages);
  };
  return <LanguagePicker {...props} label={label ?? t('captions.myLanguage')} value={value} onPick={pick} />;
}
