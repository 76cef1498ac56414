import notifee, { AndroidImportance, AndroidStyle, AuthorizationStatus } from 'react-native-notify-kit';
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

/** Keeps a notification in step with `read`, and returns what removes it. */
export function notifyOfCaptions(channelName: string, read: () => { name?: string; text: string }): () => void {
  let shown: string | undefined;
  function update() {
    const { name = channelName, text } = read();
    if (name + text === shown) return;
    shown = name + text;
    const body = escaped(Array.from(text).slice(-MOST_CHARACTERS).join('')) || '…';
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
