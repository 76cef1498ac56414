import { useTranslation } from 'react-i18next';

const KB = 1024;
const MB = 1024 * KB;

/** In the units of the 25 MB limit. */
export function useSizeText(bytes: number): string {
  const { t, i18n } = useTranslation('files');
  const format = (value: number, maximumFractionDigits = 0) => ({
    number: value.toLocaleString(i18n.language, { maximumFractionDigits }),
  });
  if (bytes >= 1000 * KB) return t('size.megabytes', format(bytes / MB, 1));
  return bytes >= 1000 ? t('size.kilobytes', format(bytes / KB)) : t('size.bytes', format(bytes));
}
