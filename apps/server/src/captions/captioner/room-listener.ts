import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { type RemoteTrackPublication, Room, RoomEvent, TrackKind, TrackSource } from '@livekit/rtc-node';
import { type Addition, type Engine, type Gap, messageOf, type Speaker, type Stage } from '@mvm/captions';
import { type CaptionLine, type CaptionStatus, gapLine, type LanguageCode } from '@mvm/protocol';
import { AccessToken } from 'livekit-server-sdk';
import type { LiveKitAccess } from '../../media/livekit/livekit.ts';
import type { CaptionJob, Hearing } from './captioner.ts';
import { LISTENING_OPTIONS } from './track-listener-options.ts';
import { listenToTrack } from './track-listener.ts';

const IDENTITY = 'captioner';
/** LiveKit is on this machine or its network, so trying often costs nothing. */
const REJOIN_PAUSE_MS = 500;
/** Longer than LiveKit takes to restart. */
const DEAF_AFTER_MS = 10_000;
/** The point at which a line counts as late. */
const BEHIND_AFTER_MS = 3000;

export interface RoomReports {
  line(line: CaptionLine, addition?: Addition): void;
  hearing(hearing: Hearing): void;
  drop(lineId: string): void;
  delay(stage: Stage, ms: number): void;
  problem(message: string): void;
}

const isMicrophone = ({ kind, source }: RemoteTrackPublication) =>
  kind === TrackKind.KIND_AUDIO && source === TrackSource.SOURCE_MICROPHONE;

const openMicrophonesIn = (room: Room) =>
  [...room.remoteParticipants.values()]
    .filter(({ trackPublications }) =>
      [...trackPublications.values()].some((each) => isMicrophone(each) && !each.muted),
    )
    .map(({ identity }) => identity);

/** An unseen member of one meeting's room, who gives each microphone a speaker of its own. */
export class RoomListener {
  /** Each with its participant's id. */
  readonly #speakers = new Map<Speaker, string>();
  /** The latest time in the room without a break. While it lasts, it has the room. */
  #stretch?: Omit<Hearing, 'unwritten'> & { room?: Room };
  #hearing: 'fine' | 'broken' | 'deaf' = 'fine';
  #heardAt = Date.now();
  readonly #stopping = new AbortController();
  readonly #updates = new EventEmitter();
  readonly #listening: Promise<void>;

  constructor(
    private job: CaptionJob,
    private readonly livekit: LiveKitAccess,
    private readonly engine: Engine,
    private readonly reports: RoomReports,
  ) {
    this.#listening = this.#keepListening();
  }

  get status(): CaptionStatus {
    const { status } = this.engine;
    if (this.#hearing === 'deaf' || status === 'unavailable') return 'unavailable';
    if (this.#hearing === 'broken' || status === 'starting') return 'starting';
    const isBehind = [...this.#speakers.keys()].some((speaker) => speaker.backlogMs > BEHIND_AFTER_MS);
    return isBehind ? 'behind' : status;
  }

  get languages(): LanguageCode[] {
    return this.job.languages;
  }

  get isStopping(): boolean {
    return this.#stopping.signal.aborted;
  }

  reportHearing(): void {
    this.#extendStretch();
    if (!this.#stretch) return;
    const { room, ...stretch } = this.#stretch;
    const [unwritten] = [...this.#speakers]
      .flatMap(([{ unwrittenFromMs: fromMs }, speakerId]) => (fromMs === undefined ? [] : [{ speakerId, fromMs }]))
      .sort((a, b) => a.fromMs - b.fromMs);
    this.reports.hearing({ ...stretch, unwritten });
  }

  update(job: CaptionJob): void {
    this.job = job;
    this.#updates.emit('job');
  }

  /** Resolves once the last words have been reported. */
  stop(): Promise<void> {
    this.#stopping.abort();
    return this.#listening;
  }

  #extendStretch(): void {
    const stretch = this.#stretch;
    if (!stretch?.room) return;
    stretch.untilMs = this.#nowMs();
    stretch.speakerIds = openMicrophonesIn(stretch.room);
  }

  #nowMs(): number {
    return Date.now() - Date.parse(this.job.startedAt);
  }

  async #keepListening(): Promise<void> {
    const { signal } = this.#stopping;
    while (this.job.isSilent && !signal.aborted) await once(this.#updates, 'job', { signal }).catch(() => undefined);
    this.#heardAt = Date.now();
    while (!signal.aborted) {
      // Joining fails while LiveKit restarts, and until the server has made the room again.
      await this.#listen(signal).catch((error: unknown) => {
        if (this.#hearing === 'deaf' || signal.aborted || Date.now() - this.#heardAt < DEAF_AFTER_MS) return;
        this.#hearing = 'deaf';
        this.reports.problem(`Captions can't hear a meeting (${messageOf(error)}). Check that a network is connected.`);
      });
      await sleep(REJOIN_PAUSE_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  /** Returns when the connection breaks. Joining afresh is quicker than the SDK's own attempts to resume. */
  async #listen(signal: AbortSignal): Promise<void> {
    const room = new Room();
    const tracks = new Map<string | undefined, () => Promise<void>>();
    const subscribe = (publication: RemoteTrackPublication) => {
      if (isMicrophone(publication)) publication.setSubscribed(true);
    };
    const stopTrack = async (sid: string | undefined) => {
      const stop = tracks.get(sid);
      await stop?.();
      if (tracks.get(sid) === stop) tracks.delete(sid);
    };
    room.on(RoomEvent.TrackPublished, subscribe);
    room.on(RoomEvent.TrackSubscribed, (track, { sid }, { identity }) => {
      void stopTrack(sid);
      const speaker = this.#speaker(identity);
      const stop = listenToTrack(track, speaker, Date.parse(this.job.startedAt), (gap) =>
        this.#reportGap(identity, gap),
      );
      this.#speakers.set(speaker, identity);
      tracks.set(sid, async () => {
        await stop();
        speaker.leave();
        this.#speakers.delete(speaker);
      });
    });
    // At once, since the answer brings the language that the speaker reads.
    room
      .on(RoomEvent.TrackPublished, () => this.reportHearing())
      .on(RoomEvent.TrackUnmuted, () => this.reportHearing());
    room.on(RoomEvent.TrackUnsubscribed, (_track, { sid }) => void stopTrack(sid));

    let leave = () => undefined as unknown;
    const left = new Promise<void>((resolve) => (leave = resolve));
    room.on(RoomEvent.Reconnecting, leave).on(RoomEvent.Disconnected, () => leave());
    signal.addEventListener('abort', leave);
    try {
      await room.connect(this.livekit.url, await this.#token(), LISTENING_OPTIONS);
      for (const participant of room.remoteParticipants.values()) participant.trackPublications.forEach(subscribe);
      this.#hearing = 'fine';
      const nowMs = this.#nowMs();
      this.#stretch = { room, sinceMs: nowMs, untilMs: nowMs, speakerIds: [] };
      this.reportHearing();
      await left;
      // A room that has broken may have let go of its people already, so they stay as they were last seen.
      this.#stretch = { ...this.#stretch, room: undefined, untilMs: this.#nowMs() };
      this.#hearing = 'broken';
      this.#heardAt = Date.now();
    } finally {
      signal.removeEventListener('abort', leave);
      room.removeAllListeners();
      await Promise.all([...tracks.keys()].map(stopTrack));
      this.reportHearing();
      await room.disconnect();
    }
  }

  #token(): Promise<string> {
    const token = new AccessToken(this.livekit.apiKey, this.livekit.apiSecret, { identity: IDENTITY });
    token.addGrant({
      room: this.job.meetingId,
      roomJoin: true,
      hidden: true,
      canPublish: false,
      canPublishData: false,
    });
    return token.toJwt();
  }

  #reportGap(speakerParticipantId: string, { offsetMs, durationMs }: Gap): void {
    const { meetingId } = this.job;
    this.reports.line(gapLine({ meetingId, speakerParticipantId, id: randomUUID(), offsetMs }, { durationMs }));
  }

  #speaker(speakerParticipantId: string) {
    const { meetingId } = this.job;
    const whose = { meetingId, speakerParticipantId };
    // The job forgets someone who has muted, whose last words may still be waiting.
    let ownLanguage = this.job.ownLanguages?.[speakerParticipantId];
    return this.engine.speaker(
      {
        id: meetingId,
        languages: () => this.job.languages,
        readLanguages: () => this.job.readLanguages,
        terms: () => this.job.terms,
        ownLanguage: () => (ownLanguage = this.job.ownLanguages?.[speakerParticipantId] ?? ownLanguage),
        isPresenter: () => this.job.presenterId === speakerParticipantId,
        onCaption: (caption, addition) => {
          this.reports.line({ ...caption, ...whose }, addition);
          // Or a crash in the next moment would have these words marked as missing.
          if (caption.isFinal) setImmediate(() => this.reportHearing());
        },
        onGap: (gap) => this.#reportGap(speakerParticipantId, gap),
        onDrop: (lineId) => this.reports.drop(lineId),
        onDelay: (stage, ms) => this.reports.delay(stage, ms),
        onError: (error) => this.reports.problem(`A model failed on a line: ${messageOf(error)}`),
      },
      'live',
    );
  }
}
