import type { SavedStep } from '@mvm/protocol';
import { parseNote, parseStep } from '@mvm/protocol/note';
import { collab, receiveTransaction, sendableSteps } from 'prosemirror-collab';
import { EditorState, type Plugin, type Transaction } from 'prosemirror-state';
import { ReplaceStep, type Step } from 'prosemirror-transform';
import type { DraftJson, OwnStep } from './messages';
import { Continuation } from './ties';

export const SOMEONE_ELSE = '';

export const unconfirmed = (draft: EditorState): readonly Step[] => sendableSteps(draft)?.steps ?? [];

export const stepsToJson = (steps: readonly Step[]): OwnStep[] =>
  steps.map((step) => ({ step: step.toJSON() as unknown, continues: step instanceof Continuation }));

function parseOwn({ step: json, continues }: OwnStep): Step {
  const step = parseStep(json);
  return continues && step instanceof ReplaceStep ? new Continuation(step.from, step.slice) : step;
}

/** Adds steps of one's own. */
export function withSteps(draft: EditorState, steps: OwnStep[]): EditorState {
  const { tr } = draft;
  for (const step of steps) tr.step(parseOwn(step));
  return draft.apply(tr);
}

export function draftOf({ contentJson, version, clientId, steps }: DraftJson, plugins: Plugin[] = []): EditorState {
  const doc = parseNote(contentJson);
  return withSteps(EditorState.create({ doc, plugins: [collab({ version, clientID: clientId }), ...plugins] }), steps);
}

/** Takes in the next saved steps: one's own are confirmed, and the rest of one's own are rebased on the others'. */
export function receive(draft: EditorState, saved: SavedStep[]): Transaction {
  const own = sendableSteps(draft);
  // Anyone can claim any id, and a discarded step may have been saved after all. So the step itself must match too.
  const senders = saved.map(({ clientId, step }, index) =>
    clientId === own?.clientID && JSON.stringify(step) === JSON.stringify(own.steps[index]) ? clientId : SOMEONE_ELSE,
  );
  const steps = saved.map(({ step }) => parseStep(step));
  return receiveTransaction(draft, steps, senders);
}

/** How many of one's own steps a `receive` undid, to redo them after someone else's. */
export const rebasedCount = (received: Transaction): number => (received.getMeta('rebased') as number | undefined) ?? 0;
