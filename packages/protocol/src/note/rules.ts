import { type Node, Slice } from 'prosemirror-model';
import { AddMarkStep, RemoveMarkStep, ReplaceAroundStep, ReplaceStep, Step, Transform } from 'prosemirror-transform';
import { Refusal } from '../errors.ts';
import type { NoteSave, SavedStep } from '../note.ts';
import { MAX_NOTE_BYTES, MAX_NOTE_DEPTH, MAX_SAVE_WORK } from './limits.ts';
import { measure, type Meter } from './measure.ts';
import { noteSchema } from './schema.ts';

export type NoteProblem = 'invalid_note' | 'note_too_large';

/** Why a document can't be a note, if it can't. */
export function problemOf(doc: Node, meter?: Meter): NoteProblem | undefined {
  try {
    const { bytes, depth } = measure(doc, meter);
    if (depth > MAX_NOTE_DEPTH) return 'invalid_note';
    return bytes > MAX_NOTE_BYTES ? 'note_too_large' : undefined;
  } catch {
    return 'invalid_note';
  }
}

export const parseStep = (json: unknown): Step => Step.fromJSON(noteSchema, json);

const ascend = (...positions: number[]) =>
  positions.every((position, index) => Number.isInteger(position) && position >= (positions[index - 1] ?? 0));

function isSoundSlice({ content, openStart, openEnd }: Slice): boolean {
  const widest = Slice.maxOpen(content);
  return ascend(openStart, widest.openStart) && ascend(openEnd, widest.openEnd);
}

/** ProseMirror trusts a step's numbers. With a range that runs backwards, for one, each step could double the note. */
function isSound(step: Step): boolean {
  if (step instanceof AddMarkStep || step instanceof RemoveMarkStep) return ascend(step.from, step.to);
  if (step instanceof ReplaceStep) return ascend(step.from, step.to) && isSoundSlice(step.slice);
  if (!(step instanceof ReplaceAroundStep)) return false;
  const { from, gapFrom, gapTo, to, insert, slice } = step;
  return ascend(from, gapFrom, gapTo, to) && ascend(insert, slice.size) && isSoundSlice(slice);
}

/** Applies as many of the steps as one save may hold. Undefined if one of those is not valid. */
function applied(doc: Node, steps: unknown[], meter: Meter): Transform | undefined {
  const transform = new Transform(doc);
  // Off the meter, so that the steps cost the same wherever they are tried.
  problemOf(doc);
  try {
    for (const json of steps) {
      if (meter.work >= MAX_SAVE_WORK) break;
      // Written out and read again, so that what is applied here is exactly what the others get.
      const step = parseStep(parseStep(json).toJSON());
      if (!isSound(step) || problemOf(transform.step(step).doc, meter) === 'invalid_note') return undefined;
    }
    return transform;
  } catch {
    return undefined;
  }
}

/** The first of the steps, as many as the server has time for in one save. */
export const withinSaveWork = (doc: Node, steps: unknown[]): unknown[] =>
  steps.length > 1 ? steps.slice(0, applied(doc, steps, { work: 0 })?.steps.length) : steps;

export interface Accepted {
  doc: Node;
  contentJson: string;
  version: number;
  /** To keep and to pass on. */
  steps: SavedStep[];
}

/** What a save makes of a note. Throws a `Refusal` if the note must stay as it is. `meter` starts at 0. */
export function applySave(
  note: { doc: Node; version: number },
  { version, clientId, steps }: NoteSave,
  meter: Meter = { work: 0 },
): Accepted {
  if (version < note.version) throw new Refusal('note_outdated');
  const transform = version === note.version ? applied(note.doc, steps, meter) : undefined;
  if (!transform) throw new Refusal('invalid_note');
  if (transform.steps.length < steps.length) throw new Refusal('too_large', 'Send these steps in several saves');
  const { doc } = transform;
  // Only the result need fit, so that someone whose text found the note full can delete some and save the rest.
  const problem = problemOf(doc);
  if (problem) throw new Refusal(problem);
  return {
    doc,
    contentJson: measure(doc).json,
    version: version + steps.length,
    steps: transform.steps.map((step) => ({ clientId, step: step.toJSON() as unknown })),
  };
}
