import type { SavedStep } from '@mvm/protocol';
import { jsonBytes, MAX_SAVE_BYTES, noteSchema, problemOf } from '@mvm/protocol/note';
import { getVersion } from 'prosemirror-collab';
import { history } from 'prosemirror-history';
import { EditorState, type Transaction } from 'prosemirror-state';
import { draftOf, receive, stepsToJson } from '../draft';
import type { DraftJson, FromEditor } from '../messages';
import { rescueTyping } from '../rescue';
import { keymaps, toolbarOf } from './commands';
import { narrowed } from './narrow';
import { OwnText } from './own-text';

/** Android ends an idle composition without an event, so the end is watched for. */
const COMPOSITION_POLL_MS = 100;

/** What the editor needs of ProseMirror's view. */
export interface Surface {
  readonly composing: boolean;
  updateState(state: EditorState): void;
}

/** Whether a change leaves the cursor's line as it is, and as deep in lists. Otherwise the view may redraw the line. */
function sparesLine({ selection: { $head: before } }: EditorState, { selection: { $head: after } }: Transaction) {
  return before.parent.eq(after.parent) && before.depth === after.depth && before.node(1).type === after.node(1).type;
}

/** Together with what others saved meanwhile, a draft can be past the limits already. Then deleting must still work. */
const isWayOut = ({ before, doc, steps }: Transaction) =>
  problemOf(before) !== undefined && doc.nodeSize < before.nodeSize && jsonBytes(steps) <= MAX_SAVE_BYTES;

/** The open editor's draft: it tells the app what the person does, and takes in what is saved. */
export class Editor {
  state = EditorState.create({ schema: noteSchema });
  private loadNumber = 0;
  private own = new OwnText();
  private held: SavedStep[][] = [];
  private poll: ReturnType<typeof setTimeout> | undefined;
  private toolbarJson = '';

  constructor(
    private readonly surface: Surface,
    private readonly post: (message: FromEditor) => void,
  ) {}

  load(loadNumber: number, draft: DraftJson): void {
    this.loadNumber = loadNumber;
    this.held = [];
    this.own = new OwnText();
    this.show(draftOf(draft, [history(), ...keymaps()]));
  }

  /** What the server would refuse is refused here, before anything is built on it. A paste stays on the clipboard. */
  dispatch(made: Transaction): void {
    const change = narrowed(this.state, made);
    const problem = change.docChanged ? problemOf(change.doc) : undefined;
    if (problem && !isWayOut(change)) {
      this.surface.updateState(this.state);
      this.post({ type: 'refused', problem });
      return;
    }
    this.own.type(change);
    this.show(this.state.apply(change));
    if (change.docChanged) this.report(change);
  }

  receive(steps: SavedStep[]): void {
    this.held.push(steps);
    if (this.held.length === 1) this.takeHeld();
  }

  close(): void {
    clearTimeout(this.poll);
  }

  /** Redrawing a line cancels an input method's conversion in it, so changes to that line wait for the conversion's end. */
  private takeHeld(): void {
    for (let steps = this.held[0]; steps; steps = this.held[0]) {
      const before = this.state;
      const received = receive(before, steps);
      if (this.surface.composing && received.docChanged && !sparesLine(before, received)) {
        this.awaitComposition();
        return;
      }
      this.held.shift();
      if (received.docChanged) received.setSelection(this.own.receive(before.selection, received));
      // A format that was switched on for the next letter stays on.
      const rebased = before.apply(before.storedMarks ? received.setStoredMarks(before.storedMarks) : received);
      const rescue = rescueTyping(before, received, rebased);
      if (rescue.selectionSet) this.own.claim(rescue.selection.head - 1, rescue.selection.head);
      else if (rescue.docChanged) rescue.setSelection(this.own.receive(rebased.selection, rescue));
      this.show(rebased.apply(rescue));
      this.report(rescue);
    }
  }

  private awaitComposition(): void {
    clearTimeout(this.poll);
    this.poll = setTimeout(
      () => (this.surface.composing ? this.awaitComposition() : this.takeHeld()),
      COMPOSITION_POLL_MS,
    );
  }

  private show(state: EditorState): void {
    this.state = state;
    this.surface.updateState(state);
    const toolbar = toolbarOf(state);
    if (JSON.stringify(toolbar) === this.toolbarJson) return;
    this.toolbarJson = JSON.stringify(toolbar);
    this.post({ type: 'toolbar', toolbar });
  }

  private report({ steps }: Transaction): void {
    this.post({ type: 'edit', load: this.loadNumber, version: getVersion(this.state), steps: stepsToJson(steps) });
  }
}
