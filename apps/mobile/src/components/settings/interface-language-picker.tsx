import { languageOfTag } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { LanguagePicker } from '@/components/ui';
import { INTERFACE_LANGUAGES } from '@/config/i18n';
import { remember } from '@/state/preferences';

export function InterfaceLanguagePicker({ onPicked, hideLabel }: { onPicked?: () => void; hideLabel?: boolean }) {
  const { t, i18n } = useTranslation();
  return (
    <LanguagePicker
      label={t('settings.language')}
      hideLabel={hideLabel}
      ownNamesOnly
      languages={INTERFACE_LANGUAGES}
      value={languageOfTag(i18n.language)}
      onPick={(interfaceLanguage) => {
        remember({ interfaceLanguage });
        onPicked?.();
      }}
    />
  );
}
