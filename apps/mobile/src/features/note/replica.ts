import type { NoteSave, SavedStep, SharedNote } from '@mvm/protocol';
import { jsonBytes, MAX_SAVE_BYTES, MAX_SAVE_STEPS, parseNote, parseStep, withinSaveWork } from '@mvm/protocol/note';
import { getVersion } from 'prosemirror-collab';
import type { Node } from 'prosemirror-model';
import type { EditorState } from 'prosemirror-state';
import { Transform } from 'prosemirror-transform';
import { stepBetween } from './difference';
import { draftOf, rebasedCount, receive, SOMEONE_ELSE, stepsToJson, unconfirmed, withSteps } from './draft';
import type { DraftJson, Edit, OwnStep, ToEditor } from './messages';
import { rescueTyping } from './rescue';
import { asLineBelow } from './ties';

type Content = Pick<SharedNote, 'contentJson' | 'version'>;

const newClientId = () => Math.random().toString(36).slice(2).padEnd(8, '0');

/**
 * This device's copy of the note, which outlives the editor.
 *
 * An open editor may be behind: it is across a bridge, or waits for an input method. So this keeps the draft as the
 * editor last had it, and the saved steps that the editor has yet to take in. Rebasing is deterministic, so both reach
 * the same draft, and the editor's typing can be saved before it has caught up.
 */
export class Replica {
  private readonly clientId: string;
  private saved: Node;
  private seen: EditorState;
  private unseen: { steps: SavedStep[]; draft: EditorState }[] = [];
  private toEditor: ((message: ToEditor) => void) | undefined;
  private loads = 0;
  /** How far the server's versions are ahead of the drafts', which count a jump as one step. */
  private skipped = 0;

  /** A draft that was kept comes with its id, by which the steps that were saved after all are known. */
  constructor({ contentJson, version, clientId = newClientId(), steps = [] }: Content & Partial<DraftJson>) {
    this.clientId = clientId;
    this.saved = parseNote(contentJson);
    this.seen = draftOf({ contentJson, version, clientId, steps });
  }

  private get draft(): EditorState {
    return this.unseen.at(-1)?.draft ?? this.seen;
  }

  get version(): number {
    return getVersion(this.draft) + this.skipped;
  }

  get isSaved(): boolean {
    return unconfirmed(this.draft).length === 0;
  }

  /** The note as this device has it, unconfirmed steps included. */
  get contentJson(): string {
    return JSON.stringify(this.draft.doc);
  }

  /** All that another `Replica` needs to go on from here. */
  toJson(): DraftJson {
    return { ...this.savedWith(stepsToJson(unconfirmed(this.draft))), version: this.version };
  }

  /** As many of the unconfirmed steps as one save holds. */
  nextSave(): NoteSave {
    let bytes = 0;
    const steps = stepsToJson(unconfirmed(this.draft).slice(0, MAX_SAVE_STEPS))
      .map(({ step }) => step)
      .filter((step, index) => (bytes += jsonBytes(step)) <= MAX_SAVE_BYTES || index === 0);
    return { version: this.version, clientId: this.clientId, steps: withinSaveWork(this.saved, steps) };
  }

  /** Takes in the next saved steps, and says whether unsent ones were rebased. */
  receive(steps: SavedStep[]): boolean {
    // One's own steps are recognized only at the start of a batch. They come later if another tab saved them.
    const batches: SavedStep[][] = [];
    let followsOthers = false;
    for (const { clientId, step: json } of steps) {
      const step = parseStep(json);
      const before = this.saved;
      const isOwn = clientId === this.clientId;
      this.saved = new Transform(before).step(step).doc;
      if (batches.length === 0 || (isOwn && followsOthers)) batches.push([]);
      batches.at(-1)?.push({ clientId, step: isOwn ? json : asLineBelow(step, before, this.saved).toJSON() });
      followsOthers = !isOwn;
    }
    return batches.map((batch) => (this.toEditor ? this.forward(batch) : this.advance(batch))).includes(true);
  }

  /** Takes in what the editor did, and says whether its steps were rebased. */
  edit({ load, version, steps }: Edit): boolean {
    if (load !== this.loads) return false;
    const isSeen = ({ draft }: { draft: EditorState }) => getVersion(draft) <= version;
    this.seen = this.unseen.filter(isSeen).at(-1)?.draft ?? this.seen;
    this.unseen = this.unseen.filter((change) => !isSeen(change));
    if (steps.length === 0) return false;
    this.seen = withSteps(this.seen, steps);
    return this.unseen
      .splice(0)
      .map((change) => this.queue(change.steps))
      .includes(true);
  }

  attach(toEditor: (message: ToEditor) => void): void {
    this.detach();
    this.toEditor = toEditor;
    this.load();
  }

  detach(): void {
    this.toEditor = undefined;
    this.loads++;
    for (const { steps } of this.unseen.splice(0)) this.advance(steps);
  }

  /** Gives up the unconfirmed steps. */
  reset(): void {
    this.seen = draftOf(this.savedWith([]));
    this.unseen = [];
    this.load();
  }

  /** Takes in a note that no known steps lead to, as if one step did. Says whether unsent ones were rebased. */
  jumpTo({ contentJson, version }: Content): boolean {
    const step = stepBetween(this.saved, parseNote(contentJson));
    const rebased = this.receive([{ clientId: SOMEONE_ELSE, step: step.toJSON() as unknown }]);
    this.skipped = version - getVersion(this.draft);
    return rebased;
  }

  private savedWith(steps: OwnStep[]): DraftJson {
    return { contentJson: JSON.stringify(this.saved), version: getVersion(this.draft), clientId: this.clientId, steps };
  }

  private load(): void {
    const draft = this.savedWith(stepsToJson(unconfirmed(this.draft)));
    this.toEditor?.({ type: 'load', load: ++this.loads, draft });
  }

  private forward(steps: SavedStep[]): boolean {
    const rebased = this.queue(steps);
    this.toEditor?.({ type: 'saved', steps });
    return rebased;
  }

  private queue(steps: SavedStep[]): boolean {
    const received = receive(this.draft, steps);
    this.unseen.push({ steps, draft: this.draft.apply(received) });
    return rebasedCount(received) > 0;
  }

  /** Only the editor adds steps while it is open, so that there is one order of them. Otherwise the rescue is made here. */
  private advance(steps: SavedStep[]): boolean {
    const received = receive(this.seen, steps);
    const rebased = this.seen.apply(received);
    this.seen = rebased.apply(rescueTyping(this.seen, received, rebased));
    return rebasedCount(received) > 0;
  }
}
