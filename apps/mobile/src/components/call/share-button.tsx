import { isPresenter } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useCall, useCallSession, useSharing } from '@/features/call/hooks/use-call';
import { BroadcastPicker } from './broadcast-picker';

export function ShareButton({ size }: { size: number }) {
  const { t } = useTranslation('call');
  const { screen } = useCallSession();
  const presents = useCall(({ phase }) => phase.name === 'meeting' && isPresenter(phase.seat.meeting, phase.seat.self));
  const sharing = useSharing();
  return (
    <>
      <IconButton
        icon="desktop-outline"
        label={t(sharing ? 'screen.stop' : 'screen.share')}
        variant={sharing ? 'solid' : 'outline'}
        size={size}
        disabled={!presents}
        onPress={() => (sharing ? screen.stop() : void screen.start())}
      />
      <BroadcastPicker />
    </>
  );
}
