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
  type RemoteTrackPublication,
  type RoomOptions,
  type VideoTrack,
} from 'livekit-client';
import { createStore } from 'zustand/vanilla';
import type { MediaTransport } from '../state/ports';
import { DEVICE_KINDS, type Devices } from './devices';
import type { DeviceKind } from './platform.types';
import type { ScreenShare } from './screen-share';

// Its routine messages name rooms and participants.
setLogLevel('error');

export interface MediaState {
  /** The cameras and screens that are sending, by participant id. */
  cameras: Partial<Record<string, VideoTrack>>;
  screens: Partial<Record<string, VideoTrack>>;
  speakerIds: readonly string[];
  /** The browser wants a tap before it plays sound. */
  soundBlocked: boolean;
  /** This person has turned the others' sound off. */
  silenced: boolean;
}

const ROOM_OPTIONS: RoomOptions = {
  // A video is sent to this device only while it is in view, and no larger than it is shown.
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

const SCREEN_SOURCE = Track.sourceToProto(Track.Source.ScreenShare);
const MICROPHONE_SOURCE = Track.sourceToProto(Track.Source.Microphone);
const UNCONNECTED = { cameras: {}, screens: {}, speakerIds: [], soundBlocked: false };

const failure = (code: string) => Object.assign(new Error('Media could not connect'), { code });
const ignore = () => undefined;

/** Carries sound and pictures through LiveKit. Who is in the meeting is the backend's to say. */
export class MediaRoom implements MediaTransport {
  readonly store = createStore<MediaState>(() => ({ ...UNCONNECTED, silenced: false }));

  /** Each connection gets its own. One that dropped while publishing would skip that track the next time. */
  private room: Room | undefined;
  /** A room unpublishes its tracks as it closes, which must be over before the next one publishes them. */
  private closing: Promise<unknown> | undefined;
  private readonly playing = new Map<RemoteTrack, () => void>();
  private readonly published = new Map<DeviceKind | 'screen', LocalTrack>();
  private onDown: ((code: string) => void) | undefined;
  private maySend = false;

  constructor(
    private readonly server: string,
    private readonly devices: Devices,
    private readonly screen: ScreenShare,
  ) {
    this.room = this.createRoom();
    devices.store.subscribe(() => this.publish());
    screen.store.subscribe(() => this.publish());
  }

  /** Browsers allow sound only from inside a tap. A refusal shows as `soundBlocked`. */
  startSound(): void {
    (this.room ??= this.createRoom()).startAudio().catch(ignore);
  }

  /** Pictures go on, and so does one's own microphone. */
  silence(silenced: boolean): void {
    this.store.setState({ silenced });
    for (const { audioTrackPublications } of this.room?.remoteParticipants.values() ?? []) {
      audioTrackPublications.forEach((publication) => this.alignSound(publication));
    }
  }

  allowSending(maySend: boolean): void {
    this.maySend = maySend;
    this.publish();
  }

  async connect(token: string, onDown: (code: string) => void): Promise<void> {
    const room = (this.room ??= this.createRoom());
    try {
      await this.closing;
      if (room !== this.room) return;
      // LiveKit's reply names the TURN server, if there is one. Our server sees to it that it names no third party.
      await room.connect(this.server.replace(/^http/, 'ws'), token, { maxRetries: 0 });
    } catch (error) {
      throw failure(error instanceof ConnectionError ? error.reasonName : 'unsupported');
    }
    if (room !== this.room) return;
    this.onDown = onDown;
    this.publish();
  }

  disconnect(): void {
    this.onDown = undefined;
    if (this.room) this.closing = this.room.disconnect(false).catch(ignore);
    this.room = undefined;
    this.published.clear();
    this.store.setState(UNCONNECTED);
  }

  private createRoom(): Room {
    const showVideos = () => this.showVideos();
    const room = new Room(ROOM_OPTIONS);
    return room
      .on(RoomEvent.TrackSubscribed, (track, publication) => {
        if (track.kind === Track.Kind.Audio) this.alignSound(publication);
        showVideos();
      })
      .on(RoomEvent.TrackUnsubscribed, (track) => {
        this.stopPlaying(track);
        showVideos();
      })
      .on(RoomEvent.TrackUnpublished, showVideos)
      .on(RoomEvent.ParticipantDisconnected, showVideos)
      .on(RoomEvent.TrackMuted, showVideos)
      .on(RoomEvent.TrackUnmuted, showVideos)
      .on(RoomEvent.ParticipantPermissionsChanged, () => this.publish())
      .on(RoomEvent.ActiveSpeakersChanged, (speakers) =>
        this.store.setState({ speakerIds: speakers.map(({ identity }) => identity) }),
      )
      .on(RoomEvent.AudioPlaybackStatusChanged, (playing) => this.store.setState({ soundBlocked: !playing }))
      .on(RoomEvent.Disconnected, (reason) => {
        if (room !== this.room) return;
        this.onDown?.(reason === DisconnectReason.DUPLICATE_IDENTITY ? 'replaced' : 'dropped');
      });
  }

  private alignSound(publication: RemoteTrackPublication): void {
    const { track } = publication;
    // LiveKit takes sound that is labelled as a camera's, even from a listener who is kept muted.
    const silenced = this.store.getState().silenced || publication.source !== Track.Source.Microphone;
    if (!track) return;
    // A phone plays whatever arrives, so LiveKit is asked to send none.
    if (publication.isEnabled === silenced) publication.setEnabled(!silenced);
    if (silenced) this.stopPlaying(track);
    else if (!this.playing.has(track)) this.playing.set(track, platform.play(track));
  }

  private stopPlaying(track: RemoteTrack): void {
    this.playing.get(track)?.();
    this.playing.delete(track);
  }

  /** Brings what is published into line with the devices and the screen. A muted track stays published. */
  private publish(): void {
    const { onDown } = this;
    if (!onDown || !this.maySend || this.room?.state !== ConnectionState.Connected) return;
    const { localParticipant } = this.room;

    const align = (
      kind: DeviceKind | 'screen',
      track: LocalTrack | undefined,
      ready: boolean,
      onFailure: () => void,
    ) => {
      const sent = this.published.get(kind);
      if (sent === track) return;
      if (sent) {
        this.published.delete(kind);
        localParticipant.unpublishTrack(sent, false).catch(ignore);
      }
      if (!track || !ready) return;
      this.published.set(kind, track);
      localParticipant.publishTrack(track).catch(() => {
        if (this.published.get(kind) === track) onFailure();
      });
    };

    // LiveKit's permission may come a moment after the host's word, and when it is withdrawn LiveKit ends the track.
    const permitted = localParticipant.permissions?.canPublishSources ?? [];
    const devices = this.devices.store.getState();
    for (const kind of DEVICE_KINDS) {
      const track = kind === 'camera' || permitted.includes(MICROPHONE_SOURCE) ? devices.tracks[kind] : undefined;
      align(kind, track, devices[kind].status === 'on', () => onDown('publish_failed'));
    }
    const share = this.screen.store.getState();
    const screen = permitted.includes(SCREEN_SOURCE) && share.status === 'on' ? share.track : undefined;
    align('screen', screen, true, () => this.screen.stop('publish_failed'));
  }

  private showVideos(): void {
    const sending = (source: Track.Source) => {
      const videos: MediaState['cameras'] = {};
      for (const [identity, participant] of this.room?.remoteParticipants ?? []) {
        const video = participant.getTrackPublication(source);
        if (video?.isMuted === false && isVideoTrack(video.track)) videos[identity] = video.track;
      }
      return videos;
    };
    this.store.setState({ cameras: sending(Track.Source.Camera), screens: sending(Track.Source.ScreenShare) });
  }
}
