import { isHistoryTransaction } from 'prosemirror-history';
import { type Node, Slice } from 'prosemirror-model';
import { AllSelection, type EditorState, Selection, type Transaction } from 'prosemirror-state';
import { ReplaceStep, type Step } from 'prosemirror-transform';
import { stepBetween } from '../difference';

/** In characters. Anything longer is no reading, but a selection that is typed over. */
const LONGEST_READING = 100;

/** The new text takes the place of the first character, and each of the others is deleted on its own. */
function byCharacter(doc: Node, { from, to, slice }: ReplaceStep): Step[] | undefined {
  const reading = doc.textBetween(from, to);
  const [first, ...others] = Array.from(reading);
  if (!first || reading.length !== to - from || others.length >= LONGEST_READING) return undefined;
  const end = from + slice.size;
  return [
    new ReplaceStep(from, from + first.length, slice),
    ...others.map(({ length }) => new ReplaceStep(end, end + length, Slice.empty)),
  ];
}

function narrowerSteps({ doc, selection }: EditorState, change: Transaction): Step[] | undefined {
  const [step, ...more] = change.steps;
  if (!(step instanceof ReplaceStep) || more.length > 0 || isHistoryTransaction(change)) return undefined;
  if (selection instanceof AllSelection) return doc.eq(change.doc) ? [] : [stepBetween(doc, change.doc)];
  return change.getMeta('composition') ? byCharacter(doc, step) : undefined;
}

/**
 * A step takes along whatever others put inside its range meanwhile. An input method replaces its whole reading, and
 * "Select all" reaches past the ends of the text, so this makes the same change by steps that cover less.
 */
export function narrowed(state: EditorState, change: Transaction): Transaction {
  const steps = narrowerSteps(state, change);
  if (!steps) return change;
  const { tr } = state;
  for (const step of steps) tr.step(step);
  tr.setSelection(Selection.fromJSON(tr.doc, change.selection.toJSON()));
  return tr.setStoredMarks(change.storedMarks).setMeta('composition', change.getMeta('composition')).scrollIntoView();
}
