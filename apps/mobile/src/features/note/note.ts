import { type NoteChange, RETENTION_MS, type SharedNote } from '@mvm/protocol';
import { createStore } from 'zustand/vanilla';
import type { SeatKey, StreamHost } from '@/features/call/state/ports';
import { failureCode, type FailureCode, request } from '@/services/api';
import { DraftKeeper } from './kept-drafts';
import type { Edit, ToEditor } from './messages';
import type { Replica } from './replica';

/** At most 800 saves a minute, of the 1,200 events that a connection may send. What is typed meanwhile goes together. */
export const SAVE_INTERVAL_MS = 75;
export const SAVE_RETRY_MS = 2000;

/** The call's own banner tells of the network, a stale save is simply rebased, and a busy server is only slow. */
const UNREMARKABLE: FailureCode[] = ['note_outdated', 'unreachable', 'timeout', 'rate_limited'];
/** Sending the same steps again would be no use. */
const NEEDS_CHANGE: FailureCode[] = ['note_too_large', 'invalid_note'];

const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

export interface NoteState {
  isLoaded: boolean;
  isSaved: boolean;
  /** Since when there have been unsaved steps, without any of them getting through. */
  waitingSinceMs: number | undefined;
  /** The last edit. `atMs` is by this device's clock if the edit was seen to happen. */
  edited: { participantId: string; atMs: number } | undefined;
  /** When unsent steps were last rebased on someone else's. */
  rebasedAtMs: number | undefined;
  /** Why the server won't take the unsaved steps. They are kept until it does, or until they are discarded. */
  refusal: FailureCode | undefined;
}

/** Keeps the shared note in step with the server for as long as the call lasts, whether or not its editor is open. */
export class Note {
  readonly store = createStore<NoteState>(() => ({
    isLoaded: false,
    isSaved: true,
    waitingSinceMs: undefined,
    edited: undefined,
    rebasedAtMs: undefined,
    refusal: undefined,
  }));
  private replica: Replica | undefined;
  /** Changes that arrived ahead of a catch-up. */
  private early: NoteChange[] = [];
  /** The connection in use, if any. Nothing is saved over it until it has caught up. */
  private connection: { isCaughtUp: boolean; isSaving: boolean } | undefined;
  private changes = 0;
  private meetingId = '';
  private readonly keeper = new DraftKeeper(() => {
    const { meetingId, replica } = this;
    const { waitingSinceMs } = this.store.getState();
    if (!replica || waitingSinceMs === undefined) return undefined;
    // Offline, the meeting's end can't be known. It is no earlier than about when saves stopped getting through.
    return { meetingId, untilMs: waitingSinceMs + RETENTION_MS, draft: replica.toJson() };
  });

  constructor(
    private readonly call: StreamHost,
    private readonly server: string,
  ) {
    call.follow({
      handlers: {
        'note.update': (change) => this.hear(change),
        'note.conflict': (missed) => this.hear(missed),
      },
      catchUp: (seat) => this.catchUp(seat),
      interrupt: () => (this.connection = undefined),
    });
  }

  /** Gives an editor the note, and then each change to it, until the returned function is called. */
  attach(toEditor: (message: ToEditor) => void): () => void {
    this.replica?.attach(toEditor);
    return () => {
      this.replica?.detach();
      this.changed(false);
    };
  }

  edit(edit: Edit): void {
    if (this.replica) this.changed(this.replica.edit(edit));
  }

  /** The note with this device's unsaved text in it, if there is any. */
  unsavedJson(): string | undefined {
    return this.replica?.isSaved === false ? this.replica.contentJson : undefined;
  }

  discardUnsaved(): void {
    this.replica?.reset();
    this.changed(false);
  }

  private async catchUp({ meetingId, token }: SeatKey): Promise<void> {
    const connection = { isCaughtUp: false, isSaving: false };
    this.connection = connection;
    const { Replica } = await import('./prosemirror');
    this.meetingId = meetingId;
    const kept = this.replica ? undefined : await this.keeper.adopt(meetingId);
    if (kept) this.replica ??= new Replica(kept);
    while (!connection.isCaughtUp) {
      const after = this.replica?.version;
      const options = { server: this.server, token, params: { id: meetingId }, query: { after } };
      const { steps = [], ...note } = await request('getNote', options);
      if (this.connection !== connection) return;

      this.replica ??= new Replica(note);
      // No steps lead from here if the server has dropped them as too old, or was restored from a backup.
      const isCutOff = note.version < (after ?? 0) || (note.version > this.replica.version && steps.length === 0);
      if (isCutOff) this.changed(this.replica.jumpTo(note));
      if (note.version >= this.replica.version) this.showEdit(note, Date.parse(note.updatedAt ?? ''));
      this.take({ ...note, version: after ?? note.version, steps });
      for (const change of this.early.splice(0)) this.hear(change);
      connection.isCaughtUp = this.replica.version >= note.version;
    }
    this.store.setState({ isLoaded: true });
    this.changed(false);
  }

  private hear(change: NoteChange): void {
    if (!this.replica || change.version > this.replica.version) this.early.push(change);
    else if (this.take(change)) this.showEdit(change, Date.now());
  }

  /** The same steps may come as an update, with a conflict and from a catch-up. Says whether any were new. */
  private take({ version, steps }: NoteChange): boolean {
    const fresh = this.replica ? steps.slice(this.replica.version - version) : [];
    if (!this.replica || fresh.length === 0) return false;
    this.changed(this.replica.receive(fresh));
    return true;
  }

  private showEdit({ updatedBy }: Pick<SharedNote, 'updatedBy'>, atMs: number): void {
    this.store.setState({ edited: updatedBy === null ? undefined : { participantId: updatedBy, atMs } });
  }

  private changed(rebased: boolean): void {
    const isSaved = this.replica?.isSaved ?? true;
    this.store.setState({
      isSaved,
      waitingSinceMs: isSaved ? undefined : (this.store.getState().waitingSinceMs ?? Date.now()),
      ...(isSaved && { refusal: undefined }),
      ...(rebased && { rebasedAtMs: Date.now() }),
    });
    this.changes++;
    this.keeper.update(isSaved);
    void this.save();
  }

  /**
   * Steps count as saved only when they come back from the server. So one whose acknowledgement was lost is either
   * found by the catch-up, or sent again with the same version, which the server takes only once.
   */
  private async save(): Promise<void> {
    const { connection, replica } = this;
    if (!connection?.isCaughtUp || connection.isSaving || !replica) return;
    connection.isSaving = true;
    while (this.connection === connection && !replica.isSaved) {
      const { changes } = this;
      const [failure] = await Promise.all([this.send(replica), wait(SAVE_INTERVAL_MS)]);
      if (!failure || failure === 'note_outdated') continue;
      await wait(SAVE_RETRY_MS);
      if (NEEDS_CHANGE.includes(failure) && this.changes === changes) break;
    }
    connection.isSaving = false;
  }

  private async send(replica: Replica): Promise<FailureCode | undefined> {
    const failure = await this.call.ask('note.save', replica.nextSave()).then(() => undefined, failureCode);
    if (!failure && !replica.isSaved) this.store.setState({ waitingSinceMs: Date.now() });
    if (!failure || !UNREMARKABLE.includes(failure)) {
      this.store.setState({ refusal: replica.isSaved ? undefined : failure });
    }
    return failure;
  }
}
