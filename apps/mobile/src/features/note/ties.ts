import type { Node, Slice } from 'prosemirror-model';
import { type Mappable, ReplaceStep, type Step } from 'prosemirror-transform';

// When two people insert at one place at once, ProseMirror puts first whichever was saved first. Key by key, that
// shuffles their words together. These two kinds of step settle such a tie the same way on every device.

/** Text that goes on from its writer's own. It stays ahead of whatever someone else inserts there. */
export class Continuation extends ReplaceStep {
  constructor(position: number, slice: Slice) {
    super(position, position, slice);
  }

  override map(mapping: Mappable): Continuation | null {
    const { pos, deletedAcross } = mapping.mapResult(this.from, -1);
    return deletedAcross ? null : new Continuation(pos, this.slice);
  }
}

/**
 * Enter at the end of a line splits it there, and would carry off a cursor or typing that waits at the same place. This
 * gives the same document by adding a line below. Any other step is returned as it is.
 */
export function asLineBelow(step: Step, before: Node, after: Node): Step {
  if (!(step instanceof ReplaceStep) || step.from !== step.to) return step;
  const closes = (doc: Node, position: number) => {
    const place = doc.resolve(position);
    return place.depth > 0 && place.pos === place.end();
  };
  let position = step.from;
  while (position < step.from + step.slice.openStart && closes(before, position) && closes(after, position)) position++;
  if (position === step.from) return step;
  const below = new ReplaceStep(position, position, after.slice(position, position + step.slice.size));
  return below.apply(before).doc?.eq(after) ? below : step;
}
