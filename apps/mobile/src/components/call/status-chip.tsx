import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui';
import type { Status } from '@/config/theme';
import { useCall, useDevices } from '@/features/call/hooks/use-call';
import { isWanted } from '@/features/call/media/devices';
import { connectionOf, type Connection } from '@/features/call/state/call-state';

const LOOKS: Record<Connection | 'muted', Status> = {
  connecting: 'connecting',
  reconnecting: 'connecting',
  live: 'live',
  muted: 'muted',
  captions_only: 'idle',
  reading: 'idle',
  lost: 'error',
};

export function StatusChip() {
  const { t } = useTranslation('call');
  const connection = useCall(connectionOf);
  const muted = useDevices(({ microphone }) => !isWanted(microphone));
  const state = connection === 'live' && muted ? 'muted' : connection;
  return <Chip status={LOOKS[state]} label={t(`status.${state === 'reading' ? 'captions_only' : state}`)} />;
}
