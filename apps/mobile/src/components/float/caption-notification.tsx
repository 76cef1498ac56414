import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyOfCaptions, permitNotifications } from '@/features/float/notification';
import { useOfferFloat } from '@/features/float/use-float';
import { useFloatingParagraphs } from '@/features/float/use-floating-paragraphs';

function Notifier(): null {
  const { t } = useTranslation('call');
  const { paragraphs, notice } = useFloatingParagraphs();
  const last = paragraphs.filter(({ text }) => text).at(-1);
  const read = useEffectEvent(() => ({ name: last?.name, text: notice ?? last?.text ?? '' }));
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
