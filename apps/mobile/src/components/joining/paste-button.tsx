import { singleLine } from '@mvm/protocol';
import { getStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { IconButton, showToast } from '@/components/ui';

export function PasteButton({ onPaste }: { onPaste: (text: string) => void }) {
  const { t } = useTranslation();
  async function paste() {
    // A browser that refuses throws, and a phone gives nothing.
    const text = singleLine(await getStringAsync().catch(() => ''));
    if (text) onPaste(text);
    else showToast(t('join.nothingPasted'));
  }
  return <IconButton variant="plain" icon="clipboard-outline" label={t('join.paste')} onPress={() => void paste()} />;
}
