import { directionOf, marked } from '@mvm/protocol';
import notifee, { AndroidImportance, AndroidStyle, AuthorizationStatus } from 'react-native-notify-kit';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { oneAtATime } from '@/services/native/in-turn';

const ID = 'captions';
/** Android drops updates that come faster than a few a second. */
const EVERY_MS = 1000;
/** A notification cuts off its text's end, which is the part to be read. About six rows of Japanese. */
const MOST_CHARACTERS = 130;

const inTurn = oneAtATime();
const ignore = () => undefined;

/** Android reads a notification's words as HTML. */
const escaped = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

export async function permitNotifications(): Promise<void> {
  const { authorizationStatus } = await notifee.requestPermission();
  if (authorizationStatus === AuthorizationStatus.DENIED) throw new Error('Notifications are not allowed');
}

interface Words {
  name?: string;
  text: string;
  language?: string;
}

/** Keeps a notification in step with `read`, and returns what removes it. */
export function notifyOfCaptions(channelName: string, read: () => Words): () => void {
  let shown: string | undefined;
  function update() {
    const { name = channelName, text, language } = read();
    if (name + text === shown) return;
    shown = name + text;
    const end = Array.from(splitGraphemes(text)).slice(-MOST_CHARACTERS).join('');
    const body = escaped(marked(end, directionOf(text, language))) || '…';
    inTurn(async () => {
      const channelId = await notifee.createChannel({ id: ID, name: channelName, importance: AndroidImportance.LOW });
      const style = { type: AndroidStyle.BIGTEXT, text: body } as const;
      const android = { channelId, style, smallIcon: 'ic_notification', pressAction: { id: 'default' } };
      await notifee.displayNotification({ id: ID, title: escaped(name), body, android });
    }).catch(ignore);
  }

  update();
  const timer = setInterval(update, EVERY_MS);
  return () => {
    clearInterval(timer);
    inTurn(() => notifee.cancelNotification(ID)).catch(ignore);
  };
}
