import { createStore } from 'zustand/vanilla';
import { rememberName } from '@/features/accounts/display-name';
import { Chat } from '@/features/chat/chat';
import { SharedFiles } from '@/features/files/shared-files';
import { Note } from '@/features/note/note';
import { rememberAttendance } from '@/features/records/remember-attendance';
import { changeCallEntry, useCallEntry, type CallEntry } from '@/state/call-entry';
import { useSessionStore } from '@/state/session';
import { followLanguageWish, type LanguageWish } from './language-wish';
// Before the devices, so that a phone's globals are in place when livekit-client loads.
import { MediaRoom } from './media/media-room';
import { DEVICE_KINDS, Devices, isWanted, type DevicesState } from './media/devices';
import type { DeviceKind } from './media/platform.types';
import { ScreenShare } from './media/screen-share';
import { followNotices, type Notices } from './notices';
import { governScreenShare } from './presenting';
import { callApiFor } from './services/call-api';
import { CallMemory } from './services/call-memory';
import { eventChannelTo } from './services/event-channel';
import { placeOf } from './services/seat-tokens';
import type { Spotlight } from './stage-cast';
import { Call } from './state/call';
import { systemClock } from './state/clock';

export type WayIn = 'with_devices' | 'listening' | 'reading';

/** A call, joined to the real network, devices and clock. */
export class CallSession {
  readonly devices = new Devices();
  readonly screen = new ScreenShare();
  readonly media: MediaRoom;
  readonly call: Call;
  readonly chat: Chat;
  readonly files: SharedFiles;
  readonly note: Note;
  readonly notices: Notices;
  readonly languageWish: LanguageWish;
  readonly spotlight = createStore<Spotlight>(() => ({}));
  displayName: string;
  accountToken: string | undefined;
  /** That speech is captioned and kept. Whoever passes Pre-join by has yet to be told. */
  hasSeenNotice: boolean;
  private readonly memory: CallMemory;
  private closed = false;

  constructor(readonly entry: CallEntry) {
    this.media = new MediaRoom(entry.server, this.devices, this.screen);
    this.displayName = entry.displayName;
    this.accountToken = entry.accountToken;
    this.memory = new CallMemory(placeOf(entry.server, entry.preview.code, entry.purpose));
    this.hasSeenNotice = !entry.purpose;
    const api = callApiFor(entry, this);
    const ports = { api, openChannel: eventChannelTo(entry.server), media: this.media, clock: systemClock };
    this.call = new Call(ports, entry.captionLanguage);
    this.chat = new Chat(this.call, entry.server);
    this.files = new SharedFiles(this.call, entry.server);
    this.note = new Note(this.call, entry.server);
    this.notices = followNotices(this.call, this.devices);
    this.notices.subscribe(({ arrived = false }) => this.media.allowSending(arrived));
    this.languageWish = followLanguageWish(this.call, this.notices, this.memory.choices.wantedLanguage);
    governScreenShare(this.call, this.screen);
    rememberAttendance(this.call, entry.server);
    this.recallDevices();
    // Before the first render, so that Pre-join never starts the camera.
    if (entry.over) this.call.resumeOver(entry.over);

    this.devices.store.subscribe((state, before) => {
      this.call.setDevices({ micOn: state.microphone.status === 'on', camOn: state.camera.status === 'on' });
      this.keepForReload();
      this.keepDevices(state);
      for (const kind of DEVICE_KINDS) {
        const device = state[kind];
        // A refusal or a missing camera is no fault.
        if (device !== before[kind] && device.status === 'failed' && device.problem === 'busy') {
          this.call.report('media', kind, device.problem);
        }
      }
    });
    this.call.store.subscribe(({ phase, captionLanguage }, before) => {
      if (phase.name !== before.phase.name || captionLanguage !== before.captionLanguage) this.keepForReload();
      if (phase.name === 'over' && before.phase.name !== 'over') this.releaseDevices();
    });
    this.languageWish.subscribe(({ language }) => this.memory.keep({ wantedLanguage: language }));
  }

  /** Call this from inside a tap. */
  join(how: WayIn): void {
    const readsOnly = how === 'reading';
    // A reader may sit in the room with the speakers, so not even a microphone turned on later brings their sound.
    this.media.silence(readsOnly);
    if (!readsOnly) this.media.startSound();
    if (how === 'with_devices') this.devices.ask();
    else this.devices.release('off');
    void this.call.join({ readsOnly, projects: this.entry.purpose === 'projector' });
  }

  /** For someone who came only to read, or turned the sound off. Call this from inside a tap. */
  startListening(): void {
    this.media.silence(false);
    this.media.startSound();
    this.call.turnOnMedia();
  }

  acceptNotice(): void {
    this.hasSeenNotice = true;
  }

  /** Passes Pre-join by for a reader or a projector, and for someone who was waiting before a reload. */
  enterUnaided(): void {
    const { waitingAs, purpose, over } = this.entry;
    if (purpose && !over) this.join('reading');
    if (purpose || !waitingAs) return;
    this.media.silence(waitingAs.readsOnly);
    this.devices.release('off');
    for (const kind of DEVICE_KINDS) if (waitingAs[kind]) this.devices.toggle(kind);
    void this.call.join({ readsOnly: waitingAs.readsOnly });
  }

  rename(displayName: string): void {
    this.displayName = displayName;
    rememberName(displayName);
    changeCallEntry({ displayName });
  }

  /** Takes up a sign-in made during the call, until the returned function is called. */
  followSignIn(): () => void {
    return useCallEntry.subscribe(({ entry }) => {
      if (!entry?.accountToken || entry.accountToken === this.accountToken) return;
      this.accountToken = entry.accountToken;
      const user = useSessionStore.getState().session?.user;
      if (user && user.id === this.call.seat?.meeting.hostUserId) void this.call.joinAsHost();
    });
  }

  /** Hands over to a fresh session, which goes in unaided, if the link turns out to lead to a later meeting. */
  followLink(onPassed: (next: CallSession) => void): () => void {
    return this.call.store.subscribe(({ successor: preview, captionLanguage }, before) => {
      if (!preview || before.successor) return;
      const { displayName, accountToken } = this;
      const changes = { preview, displayName, accountToken, captionLanguage, over: undefined, waitingAs: this.wayIn() };
      changeCallEntry(changes);
      onPassed(new CallSession({ ...this.entry, ...changes }));
    });
  }

  /** Lets go of the seat and the devices, when the call's screens are taken away. */
  close(): void {
    this.closed = true;
    if (this.call.store.getState().phase.name === 'prejoin') this.releaseDevices();
    else this.call.leave();
  }

  private releaseDevices(): void {
    this.devices.release('unasked');
    this.recallDevices();
  }

  /** What was off is off on the next Pre-join too, whoever turned it off, so that nobody goes in live by surprise. */
  private recallDevices(): void {
    for (const kind of this.memory.choices.off) this.devices.toggle(kind);
  }

  private keepDevices(state: DevicesState): void {
    const isOff = (kind: DeviceKind) =>
      state[kind].status === 'unasked' ? this.memory.choices.off.includes(kind) : state[kind].status === 'off';
    this.memory.keep({ off: DEVICE_KINDS.filter(isOff) });
  }

  private wayIn(): CallEntry['waitingAs'] {
    const { readsOnly } = this.call.store.getState();
    const { microphone, camera } = this.devices.store.getState();
    return { readsOnly, microphone: isWanted(microphone), camera: isWanted(camera) };
  }

  private keepForReload(): void {
    const { phase, captionLanguage } = this.call.store.getState();
    // By the time that a closed call has let go of its devices, the entry may be the next call's.
    if (this.closed || phase.name === 'joining') return;
    changeCallEntry({
      captionLanguage,
      waitingAs: phase.name === 'waiting' ? this.wayIn() : undefined,
      over: phase.name === 'over' && phase.attended ? phase : undefined,
    });
  }
}
