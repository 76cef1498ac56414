import { createLocalScreenTracks, ScreenSharePresets, TrackEvent, type LocalTrack } from 'livekit-client';
import { createStore } from 'zustand/vanilla';
import { platform } from './platform';

export type ShareProblem = 'unsupported' | 'capture_failed' | 'publish_failed';

export type ScreenState =
  { status: 'off' | 'starting' } | { status: 'on'; track: LocalTrack } | { status: 'failed'; problem: ShareProblem };

/** Closing the picker is a refusal to the browser, and on Android the name arrives as the message. */
function wasCancelled(error: unknown): boolean {
  const { name, message } = Object(error) as Partial<Error>;
  const said = `${name} ${message}`;
  return said.includes('NotAllowedError') && !said.includes('by system');
}

function end(track: LocalTrack): void {
  track.stop();
  platform.release?.(track.mediaStreamTrack);
}

/** One's own screen. Like a camera's, its track outlives reconnecting. */
export class ScreenShare {
  readonly store = createStore<ScreenState>(() => ({ status: 'off' }));

  /** Call this from inside a tap. */
  async start(): Promise<void> {
    if (!platform.canShareScreen) {
      this.stop('unsupported');
      return;
    }
    const starting = { status: 'starting' } as const;
    const superseded = () => this.store.getState() !== starting;
    this.store.setState(starting, true);
    try {
      if (platform.broadcastStarted && !(await platform.broadcastStarted(superseded))) {
        if (!superseded()) this.stop();
        return;
      }
      const [track] = await createLocalScreenTracks({
        // Slides need sharp text more than they need motion.
        resolution: { ...ScreenSharePresets.h1080fps15.resolution },
        selfBrowserSurface: 'exclude',
        // So that the presenter sees the offer to float the captions.
        controller: platform.captureController?.(),
      });
      if (!track || superseded()) {
        if (track) end(track);
        return;
      }
      // The browser and the system have stop buttons of their own.
      track.once(TrackEvent.Ended, () => this.stop());
      this.store.setState({ status: 'on', track }, true);
    } catch (error) {
      if (!superseded()) this.stop(wasCancelled(error) ? undefined : 'capture_failed');
    }
  }

  stop(problem?: ShareProblem): void {
    const before = this.store.getState();
    if (before.status === 'on') end(before.track);
    if (problem) this.store.setState({ status: 'failed', problem }, true);
    else if (before.status !== 'off') this.store.setState({ status: 'off' }, true);
  }
}
