import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Sheet } from '@/components/ui';
import { InterfaceLanguagePicker } from './interface-language-picker';

/** Changes the interface's language. An icon, so that it can be found by someone who can't read the present one. */
export function LanguageButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton icon="globe-outline" label={t('settings.language')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('settings.language')} onClose={close}>
        <InterfaceLanguagePicker hideLabel onPicked={close} />
      </Sheet>
    </>
  );
}
