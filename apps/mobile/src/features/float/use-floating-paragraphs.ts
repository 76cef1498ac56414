import { useTranslation } from 'react-i18next';
import { useCall } from '@/features/call/hooks/use-call';
import { connectionOf } from '@/features/call/state/call-state';
import { useParagraphs, type Paragraph } from '@/features/captions/hooks/use-paragraphs';

/** `notice` says why no words come. The meeting's banners are out of sight, and an outage would pass for silence. */
export function useFloatingParagraphs(): { paragraphs: Paragraph[]; notice?: string } {
  const { t } = useTranslation(['controls', 'call']);
  const paragraphs = useParagraphs(useCall(({ captionLanguage }) => captionLanguage));
  const connection = useCall(connectionOf);
  if (connection === 'lost' || connection === 'reconnecting') {
    return { paragraphs, notice: t(`call:connection.${connection}`) };
  }
  return { paragraphs, notice: paragraphs.length === 0 ? t('float.empty') : undefined };
}
