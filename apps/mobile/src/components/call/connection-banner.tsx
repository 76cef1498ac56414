import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useCall, useCallSession, useDevices, useMedia } from '@/features/call/hooks/use-call';
import { connectionOf } from '@/features/call/state/call-state';

/** One banner for every connection of the call. */
export function ConnectionBanner() {
  const { t } = useTranslation('call');
  const session = useCallSession();
  const { call, media } = session;
  const connection = useCall(connectionOf);
  const mediaUp = useCall(({ links }) => links.media === 'up');
  const soundBlocked = useMedia((state) => state.soundBlocked);
  const silenced = useMedia((state) => state.silenced);
  const speaks = useDevices(({ microphone }) => microphone.status === 'on');
  const retry = { label: t('action.retry'), onPress: () => call.retry() };

  if (connection === 'reconnecting') return <Banner status="connecting" message={t('connection.reconnecting')} />;
  if (connection === 'lost') return <Banner status="error" message={t('connection.lost')} action={retry} />;
  if (connection === 'captions_only') {
    return <Banner status="muted" message={t('connection.captionsOnly')} action={retry} />;
  }
  if (!mediaUp) return null;
  if (silenced) {
    // Only for someone who speaks, and so would miss the answer.
    const listen = { label: t('sound.turnOn'), onPress: () => session.startListening() };
    return speaks && <Banner icon="volume-mute-outline" message={t('sound.off')} action={listen} />;
  }
  if (!soundBlocked) return null;
  const hear = { label: t('sound.tap'), onPress: () => media.startSound() };
  return <Banner icon="volume-mute-outline" message={t('sound.blocked')} action={hear} />;
}
