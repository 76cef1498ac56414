import { Platform } from 'react-native';
import notifee, { AndroidCategory, AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';
import { oneAtATime } from './in-turn';

const { FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: PLAYBACK, FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE } =
  AndroidForegroundServiceType;

const inTurn = oneAtATime();
let running = false;
let endTask: (() => void) | undefined;

// React Native stops every timer in the background unless a headless task is running, and the service runs this one.
// So LiveKit's CriticalTimers, the socket's pings and our retries can all stay on the plain `setTimeout`.
notifee.registerForegroundService(() => new Promise((resolve) => (running ? (endTask = resolve) : resolve())));
// The library warns about each event that nothing handles. A tap opens the app without our help.
notifee.onBackgroundEvent(() => Promise.resolve());

interface OngoingCall {
  title: string;
  body: string;
  /** Only with the permission: Android 14 ends an app that claims the microphone without it. */
  microphone: boolean;
}

/** Starts or changes Android's service for a call. Android allows that only while the app is in front. */
export async function startForegroundService({ title, body, microphone }: OngoingCall): Promise<void> {
  if (Platform.OS !== 'android') return;
  await inTurn(async () => {
    running = true;
    const channelId = await notifee.createChannel({ id: 'meeting', name: title, importance: AndroidImportance.LOW });
    await notifee.displayNotification({
      id: 'meeting',
      title,
      body,
      android: {
        channelId,
        asForegroundService: true,
        foregroundServiceTypes: microphone ? [PLAYBACK, MICROPHONE] : [PLAYBACK],
        category: AndroidCategory.CALL,
        smallIcon: 'ic_notification',
        ongoing: true,
        autoCancel: false,
        pressAction: { id: 'default' },
      },
    });
  });
}

export const stopForegroundService = (): Promise<void> =>
  inTurn(async () => {
    if (!running) return;
    running = false;
    endTask?.();
    await notifee.stopForegroundService();
  });
