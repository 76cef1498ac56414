import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useCall, useCallSession, useMedia } from '@/features/call/hooks/use-call';
import { connectionOf } from '@/features/call/state/call-state';
import { hasWebRtc } from '@/utils/browser';

/** One banner for every connection of the call. */
export function ConnectionBanner() {
  const { t } = useTranslation('call');
  const session = useCallSession();
  const { call, media } = session;
  const connection = useCall(connectionOf);
  const inMeeting = useCall(({ phase }) => phase.name === 'meeting');
  const mediaUp = useCall(({ links }) => links.media === 'up');
  const soundBlocked = useMedia((state) => state.soundBlocked);
  const retry = { label: t('action.retry'), onPress: () => call.retry() };

  if (connection === 'reconnecting') return <Banner status="connecting" message={t('connection.reconnecting')} />;
  if (connection === 'lost') return <Banner status="error" message={t('connection.lost')} action={retry} />;
  if (connection === 'captions_only') {
    return <Banner status="muted" message={t('connection.captionsOnly')} action={retry} />;
  }
  if (connection === 'reading' && inMeeting && hasWebRtc()) {
    const listen = { label: t('connection.turnOnSound'), onPress: () => session.startListening() };
    return <Banner icon="volume-mute-outline" message={t('connection.reading')} action={listen} />;
  }
  if (!mediaUp || !soundBlocked) return null;
  const hear = { label: t('sound.tap'), onPress: () => media.startSound() };
  return <Banner icon="volume-mute-outline" message={t('sound.blocked')} action={hear} />;
}
