import { useTranslation } from 'react-i18next';
import { useCall, useCaptions } from '@/features/call/hooks/use-call';
import { connectionOf } from '@/features/call/state/call-state';

/** Why no words come. The meeting's banners are out of sight, and an outage would pass for silence. */
export function useFloatNotice(): string | undefined {
  const { t } = useTranslation(['controls', 'call']);
  const connection = useCall(connectionOf);
  const isEmpty = useCaptions(({ live }) => live.length === 0);
  if (connection === 'lost' || connection === 'reconnecting') return t(`call:connection.${connection}`);
  return isEmpty ? t('float.empty') : undefined;
}
