import { File, Paths } from 'expo-file-system';
import { pause } from './in-turn';

/** `targets/broadcast` writes it, in the folder that it shares with the app. */
const STARTED_FILE = 'broadcast-started';
const POLL_MS = 200;
/** iOS doesn't tell when its picker is closed unused. */
const PATIENCE_MS = 60_000;

/**
 * Waits for the person to start a broadcast in iOS's picker, and tells whether they did. WebRTC must not be asked for
 * the screen sooner: it would send a blank track, and hang if that were stopped before the extension had connected.
 */
export async function broadcastStarted(abandoned: () => boolean): Promise<boolean> {
  const [folder] = Object.values(Paths.appleSharedContainers);
  if (!folder) throw new Error('The build has no app group');
  const started = new File(folder, STARTED_FILE);
  if (started.exists) started.delete();

  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    await pause(POLL_MS);
    if (abandoned()) return false;
    if (started.exists) return true;
  }
  return false;
}
