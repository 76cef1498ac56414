import {
  createLocalAudioTrack,
  createLocalVideoTrack,
  MediaDeviceFailure,
  TrackEvent,
  type LocalAudioTrack,
  type LocalTrack,
  type LocalVideoTrack,
} from 'livekit-client';
import { createStore } from 'zustand/vanilla';
import { canCapture } from '@/utils/browser';
import { platform } from './platform';
import type { DeviceKind } from './platform.types';

export type DeviceProblem = 'denied' | 'missing' | 'busy' | 'unsupported';

export type DeviceState =
  /** Wanted, but permission has not been asked for yet. */
  | { status: 'unasked' }
  | { status: 'starting' }
  /** A phone's camera on Pre-join, which the preview holds until the call takes it. */
  | { status: 'previewing' }
  | { status: 'on' }
  | { status: 'off' }
  | { status: 'failed'; problem: DeviceProblem };

export interface DevicesState extends Record<DeviceKind, DeviceState> {
  /** A track outlives muting and reconnecting. */
  tracks: { microphone?: LocalAudioTrack; camera?: LocalVideoTrack };
  chosen: Partial<Record<DeviceKind, string>>;
  facing: 'user' | 'environment';
}

export const DEVICE_KINDS = ['microphone', 'camera'] as const;
export const isWanted = ({ status }: DeviceState): boolean => status !== 'off' && status !== 'failed';

const VOICE = { echoCancellation: true, noiseSuppression: true, autoGainControl: true };
/** Sharp on a phone's screen, and light enough to encode beside everything else. */
const PICTURE = { width: 960, height: 540, frameRate: 24 };

function problemOf(error: unknown): DeviceProblem {
  const failure = error instanceof Object ? MediaDeviceFailure.getFailure(error) : undefined;
  if (failure === MediaDeviceFailure.PermissionDenied) return platform.mayBeDeniedUnasked ? 'unsupported' : 'denied';
  if (error instanceof Error && error.name === 'NotSupportedError') return 'unsupported';
  return failure === MediaDeviceFailure.NotFound ? 'missing' : 'busy';
}

/** One's own microphone and camera, from Pre-join to the end of the call. */
export class Devices {
  readonly store = createStore<DevicesState>(() => ({
    microphone: { status: 'unasked' },
    camera: { status: 'unasked' },
    tracks: {},
    chosen: {},
    facing: 'user',
  }));

  private inCall = false;
  /** Each device does one thing at a time, so that quick taps can't open it twice. */
  private readonly work = { microphone: Promise.resolve(), camera: Promise.resolve() };

  private get state(): DevicesState {
    return this.store.getState();
  }

  /** Starts the devices for which no prompt would appear. */
  async preview(): Promise<void> {
    for (const kind of DEVICE_KINDS) {
      const prompts = await platform.wouldPrompt(kind);
      if (!prompts && this.state[kind].status === 'unasked') this.turnOn(kind);
    }
  }

  ask(): void {
    for (const kind of DEVICE_KINDS) if (this.state[kind].status === 'unasked') this.turnOn(kind);
  }

  /** Call this once the preview has left the screen. */
  enterCall(): void {
    this.inCall = true;
    if (this.state.camera.status === 'previewing') this.turnOn('camera');
  }

  toggle(kind: DeviceKind): void {
    if (isWanted(this.state[kind])) this.turnOff(kind);
    else this.turnOn(kind);
  }

  /** Turns the microphone off, and returns whether it was on. */
  mute(): boolean {
    const wanted = isWanted(this.state.microphone);
    if (wanted) this.turnOff('microphone');
    return wanted;
  }

  /** Tries the devices that failed again, or accepts that they stay off. */
  settleFailures(how: 'retry' | 'dismiss'): void {
    for (const kind of DEVICE_KINDS) {
      if (this.state[kind].status !== 'failed') continue;
      if (how === 'retry') this.turnOn(kind);
      else this.turnOff(kind);
    }
  }

  choose(kind: DeviceKind, deviceId: string): void {
    this.store.setState(({ chosen }) => ({ chosen: { ...chosen, [kind]: deviceId } }));
    this.reopen(kind);
  }

  flip(): void {
    this.store.setState(({ facing, chosen }) => ({
      facing: facing === 'user' ? 'environment' : 'user',
      chosen: { ...chosen, camera: undefined },
    }));
    this.reopen('camera');
  }

  /** Lets go of both devices, and leaves them `unasked` for another Pre-join, or `off` for someone who only listens. */
  release(status: 'unasked' | 'off'): void {
    this.inCall = false;
    for (const kind of DEVICE_KINDS) {
      this.set(kind, { status });
      this.enqueue(kind, () => this.discard(kind));
    }
  }

  private turnOn(kind: DeviceKind): void {
    const starting = { status: 'starting' } as const;
    const superseded = () => this.state[kind] !== starting;
    this.set(kind, starting);
    this.enqueue(kind, async () => {
      if (superseded()) return;
      const outcome = await this.open(kind, superseded).catch((error: unknown): DeviceState => {
        this.discard(kind);
        return { status: 'failed', problem: problemOf(error) };
      });
      if (!superseded()) this.set(kind, outcome);
    });
  }

  private turnOff(kind: DeviceKind): void {
    this.set(kind, { status: 'off' });
    this.enqueue(kind, () => this.state.tracks[kind]?.mute());
  }

  private reopen(kind: DeviceKind): void {
    this.enqueue(kind, () => this.discard(kind));
    if (this.state[kind].status !== 'off') this.turnOn(kind);
  }

  private async open(kind: DeviceKind, superseded: () => boolean): Promise<DeviceState> {
    if (!canCapture()) return { status: 'failed', problem: 'unsupported' };
    if (!(await platform.permit(kind))) return { status: 'failed', problem: 'denied' };
    if (kind === 'camera' && platform.previewClosed) {
      await platform.previewClosed();
      if (!this.inCall) return { status: 'previewing' };
    }
    if (superseded()) return { status: 'off' };

    const { tracks, chosen, facing } = this.state;
    if (tracks[kind]) {
      const before = tracks[kind].mediaStreamTrack;
      await tracks[kind].unmute();
      // LiveKit stops a muted camera, and opens it anew.
      if (tracks[kind].mediaStreamTrack !== before) platform.release?.(before);
      return { status: 'on' };
    }
    const deviceId = chosen[kind];
    const source = deviceId ? { deviceId: { exact: deviceId } } : {};
    const track = await (kind === 'microphone'
      ? createLocalAudioTrack({ ...VOICE, ...source })
      : createLocalVideoTrack({ resolution: PICTURE, ...(deviceId ? source : { facingMode: facing }) }));
    this.watch(kind, track);
    this.store.setState((state) => ({ tracks: { ...state.tracks, [kind]: track } }));
    return { status: 'on' };
  }

  private watch(kind: DeviceKind, track: LocalTrack): void {
    const inUse = () => this.state.tracks[kind] === track;
    track.once(TrackEvent.Ended, () => {
      // LiveKit starts an ended track again unless it is muted, and that capture would then be out of every toggle's reach.
      track.mute().catch(() => undefined);
      // An unplugged device gives way to the system's default.
      if (inUse()) this.choose(kind, '');
    });
    // The host's mute also comes through LiveKit, and may come that way alone.
    track.on(TrackEvent.Muted, () => {
      if (inUse() && this.state[kind].status === 'on') this.set(kind, { status: 'off' });
    });
  }

  private discard(kind: DeviceKind): void {
    const track = this.state.tracks[kind];
    track?.stop();
    this.store.setState(({ tracks }) => ({ tracks: { ...tracks, [kind]: undefined } }));
    if (track) platform.release?.(track.mediaStreamTrack);
  }

  private enqueue(kind: DeviceKind, step: () => unknown): void {
    this.work[kind] = this.work[kind].then(step).then(
      () => undefined,
      // A device that would not mute is stopped, so that it can't stay live unseen.
      () => this.discard(kind),
    );
  }

  private set(kind: DeviceKind, state: DeviceState): void {
    this.store.setState({ [kind]: state });
  }
}
