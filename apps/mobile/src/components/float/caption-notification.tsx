import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCall } from '@/features/call/hooks/use-call';
import { useParagraphs } from '@/features/captions/hooks/use-paragraphs';
import { notifyOfCaptions, permitNotifications } from '@/features/float/notification';
import { useOfferFloat } from '@/features/float/use-float';
import { useFloatNotice } from '@/features/float/use-float-notice';

function Notifier(): null {
  const { t } = useTranslation('call');
  const language = useCall(({ captionLanguage }) => captionLanguage);
  const paragraphs = useParagraphs(language);
  const notice = useFloatNotice();
  const last = paragraphs.filter(({ text }) => text).at(-1);
  const read = useEffectEvent(() => ({
    name: last?.name,
    text: notice ?? last?.text ?? '',
    language: notice ? undefined : language,
  }));
  const channelName = t('subtitles.title');
  useEffect(() => notifyOfCaptions(channelName, () => read()), [channelName]);
  return null;
}

/** Android's way: the latest words in a silent notification, which can be read over any app. */
export function CaptionNotification() {
  const [isOn, setIsOn] = useState(false);
  useOfferFloat({
    kind: 'notification',
    isOn,
    async setOn(on) {
      if (on) await permitNotifications();
      setIsOn(on);
    },
  });
  return isOn && <Notifier />;
}
