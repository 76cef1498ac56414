import { isPresenter } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { useCall, useCallSession, useSharing } from '@/features/call/hooks/use-call';
import { BroadcastPicker } from './broadcast-picker';
import { ToolbarButton } from './toolbar-button';

export function ShareButton({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation(['call', 'controls']);
  const { screen } = useCallSession();
  const presents = useCall(({ phase }) => phase.name === 'meeting' && isPresenter(phase.seat.meeting, phase.seat.self));
  const sharing = useSharing();
  const start = () => {
    void screen.start();
    onStart();
  };
  return (
    <>
      <ToolbarButton
        icon="desktop-outline"
        word={t(sharing ? 'controls:label.stop' : 'controls:label.share')}
        label={t(sharing ? 'screen.stop' : 'screen.share')}
        hint={presents ? undefined : t('controls:hint.presenterOnly')}
        look={sharing ? 'solid' : 'outline'}
        disabled={!presents}
        onPress={() => (sharing ? screen.stop() : start())}
      />
      <BroadcastPicker />
    </>
  );
}
