import type { LanguageCode } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { LanguagePicker } from '@/components/ui';
import { useCall, useCallSession } from '@/features/call/hooks/use-call';
import { remember } from '@/state/preferences';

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
    remember({ captionLanguage });
  };
  return <LanguagePicker {...props} label={label ?? t('captions.myLanguage')} value={value} onPick={pick} />;
}
