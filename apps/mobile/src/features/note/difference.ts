import type { Node } from 'prosemirror-model';
import { ReplaceStep, type Step } from 'prosemirror-transform';

/** One step that turns a document into another, and leaves alone as much as they share at each end. */
export function stepBetween(from: Node, to: Node): Step {
  const start = from.content.findDiffStart(to.content);
  const end = from.content.findDiffEnd(to.content);
  if (start === null || !end) return new ReplaceStep(0, 0, to.slice(0, 0));
  // Where text repeats, the shared start and the shared end overlap.
  const overlap = Math.max(0, start - Math.min(end.a, end.b));
  const narrow = new ReplaceStep(start, end.a + overlap, to.slice(start, end.b + overlap));
  return narrow.apply(from).doc?.eq(to) ? narrow : new ReplaceStep(0, from.content.size, to.slice(0));
}
