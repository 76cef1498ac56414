// First, since on a phone it installs the globals that livekit-client needs as it loads.
import { platform } from './platform';
import {
  ConnectionError,
  ConnectionState,
  DisconnectReason,
  isVideoTrack,
  Room,
  RoomEvent,
  setLogLevel,
  Track,
  type LocalTrack,
  type RemoteTrack,
  type RoomOptions,
  type VideoTrack,
} from 'livekit-client';
import { createStore } from 'zustand/vanilla';
import type { MediaTransport } from '../state/ports';
import { DEVICE_KINDS, type Devices } from './devices';
import type { DeviceKind } from './platform.types';

// Its routine messages name rooms and participants.
setLogLevel('error');

export interface MediaState {
  /** The cameras that are sending, by participant id. */
  cameras: Partial<Record<string, VideoTrack>>;
  speakerIds: readonly string[];
  /** The browser wants a tap before it plays sound. */
  soundBlocked: boolean;
}

const ROOM_OPTIONS: RoomOptions = {
  adaptiveStream: true,
  dynacast: true,
  // With DTX the first sounds after a silence reach the captioner late.
  publishDefaults: { dtx: false },
  // The call retries, under one policy with its other connections, and the tracks must last until then.
  reconnectPolicy: { nextRetryDelayInMs: () => null },
  stopLocalTrackOnUnpublish: false,
  // LiveKit would hang up on `beforeunload`, even when the person then chooses to stay.
  disconnectOnPageLeave: false,
};

const SILENT: MediaState = { cameras: {}, speakerIds: [], soundBlocked: false };

const failure = (code: string) => Object.assign(new Error('Media could not connect'), { code });
const ignore = () => undefined;

/** Carries sound and pictures through LiveKit. Who is in the meeting is the backend's to say. */
export class MediaRoom implements MediaTransport {
  readonly store = createStore<MediaState>(() => SILENT);

  /** Each connection gets its own. One that dropped while publishing would skip that track the next time. */
  private room: Room | undefined;
  private readonly playing = new Map<RemoteTrack, () => void>();
  private readonly published = new Map<DeviceKind, LocalTrack>();
  private onDown: ((code: string) => void) | undefined;

  constructor(
    private readonly server: string,
    private readonly devices: Devices,
  ) {
    this.room = this.createRoom();
    devices.store.subscribe(() => this.publish());
  }

  /** Browsers allow sound only from inside a tap. A refusal shows as `soundBlocked`. */
  startSound(): void {
    (this.room ??= this.createRoom()).startAudio().catch(ignore);
  }

  async connect(token: string, onDown: (code: string) => void): Promise<void> {
    const room = (this.room ??= this.createRoom());
    try {
      await platform.startAudioSession();
      if (room !== this.room) return;
      // The media server is reached directly. An empty list keeps LiveKit from offering a third party's STUN.
      await room.connect(this.server.replace(/^http/, 'ws'), token, {
        maxRetries: 0,
        rtcConfig: { iceServers: [] },
      });
    } catch (error) {
      throw failure(error instanceof ConnectionError ? error.reasonName : 'unsupported');
    }
    if (room !== this.room) return;
    this.onDown = onDown;
    this.publish();
  }

  disconnect(): void {
    this.onDown = undefined;
    this.room?.disconnect(false).catch(ignore);
    this.room = undefined;
    this.published.clear();
    this.store.setState(SILENT);
    platform.stopAudioSession().catch(ignore);
  }

  private createRoom(): Room {
    const showCameras = () => this.showCameras();
    const room = new Room(ROOM_OPTIONS);
    return room
      .on(RoomEvent.TrackSubscribed, (track) => {
        if (track.kind === Track.Kind.Audio) this.playing.set(track, platform.play(track));
        showCameras();
      })
      .on(RoomEvent.TrackUnsubscribed, (track) => {
        this.playing.get(track)?.();
        this.playing.delete(track);
        showCameras();
      })
      .on(RoomEvent.TrackUnpublished, showCameras)
      .on(RoomEvent.ParticipantDisconnected, showCameras)
      .on(RoomEvent.TrackMuted, showCameras)
      .on(RoomEvent.TrackUnmuted, showCameras)
      .on(RoomEvent.ActiveSpeakersChanged, (speakers) =>
        this.store.setState({ speakerIds: speakers.map(({ identity }) => identity) }),
      )
      .on(RoomEvent.AudioPlaybackStatusChanged, (playing) => this.store.setState({ soundBlocked: !playing }))
      .on(RoomEvent.Disconnected, (reason) => {
        if (room !== this.room) return;
        this.onDown?.(reason === DisconnectReason.DUPLICATE_IDENTITY ? 'replaced' : 'dropped');
      });
  }

  /** Brings what is published into line with the devices. A muted track stays published. */
  private publish(): void {
    const { onDown } = this;
    if (!onDown || this.room?.state !== ConnectionState.Connected) return;
    const { localParticipant } = this.room;
    const devices = this.devices.store.getState();
    for (const kind of DEVICE_KINDS) {
      const [track, sent] = [devices.tracks[kind], this.published.get(kind)];
      if (sent === track) continue;
      if (sent) {
        this.published.delete(kind);
        localParticipant.unpublishTrack(sent, false).catch(ignore);
      }
      if (track && devices[kind].status === 'on') {
        this.published.set(kind, track);
        localParticipant.publishTrack(track).catch(() => {
          if (this.published.get(kind) === track) onDown('publish_failed');
        });
      }
    }
  }

  private showCameras(): void {
    const cameras: MediaState['cameras'] = {};
    for (const [identity, participant] of this.room?.remoteParticipants ?? []) {
      const camera = participant.getTrackPublication(Track.Source.Camera);
      if (camera?.isMuted === false && isVideoTrack(camera.track)) cameras[identity] = camera.track;
    }
    this.store.setState({ cameras });
  }
}
