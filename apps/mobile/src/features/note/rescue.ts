import type { Node } from 'prosemirror-model';
import { type EditorState, Selection, type Transaction } from 'prosemirror-state';
import { Mapping, type StepMap } from 'prosemirror-transform';
import { rebasedCount, unconfirmed } from './draft';

/** Something that a rebase lost: where it stood in `doc`, and the way from there to the rebased document. */
interface Loss {
  doc: Node;
  from: number;
  to: number;
  onward: Mapping;
}

/** Where each thing that a step inserted stands after some later steps, unless those deleted it. */
function insertedBy(map: StepMap, later: Mapping): number[] {
  const positions: number[] = [];
  map.forEach((_from, _to, start, end) => {
    for (let position = start; position < end; position++) {
      const { pos, deleted } = later.mapResult(position);
      if (!deleted) positions.push(pos);
    }
  });
  return positions;
}

function lossesAt(positions: number[], doc: Node, onward: Mapping): Loss[] {
  const runs: Loss[] = [];
  for (const position of positions.sort((a, b) => a - b)) {
    const last = runs.at(-1);
    if (last?.to === position) last.to++;
    else runs.push({ doc, from: position, to: position + 1, onward });
  }
  return runs.filter(({ from, to }) => doc.textBetween(from, to).trim());
}

/** A rebase undoes one's own steps from the last, applies the others', and then redoes each own step that still fits. */
function lossesOf(before: EditorState, received: Transaction): Loss[] {
  const { mapping } = received;
  const undone = rebasedCount(received);
  if (undone === 0) return [];

  const own = new Mapping(
    unconfirmed(before)
      .slice(-undone)
      .map((step) => step.getMap()),
  );
  const isRedone = own.maps.map((_, index) => mapping.getMirror(undone - 1 - index) !== undefined);
  const dropped = own.maps.flatMap((map, index) => (isRedone[index] ? [] : insertedBy(map, own.slice(index + 1))));

  const redoStart = mapping.maps.length - isRedone.filter(Boolean).length;
  const redo = mapping.slice(redoStart);
  const swallowed = mapping.maps
    .slice(undone, redoStart)
    .flatMap((map, index) => insertedBy(map, mapping.slice(undone + index + 1, redoStart)))
    .filter((position) => redo.mapResult(position).deleted);

  return [
    ...lossesAt(dropped, before.doc, mapping),
    ...lossesAt(swallowed, received.docs[redoStart] ?? received.doc, redo),
  ];
}

/**
 * When one person types where another deletes at the same time, ProseMirror lets the deletion take the typing too, even
 * if all that it was meant for was an empty line. This puts such text back, as a new edit. Mostly it has no steps.
 */
export function rescueTyping(before: EditorState, received: Transaction, after: EditorState): Transaction {
  const rescue = after.tr.setMeta('addToHistory', false);
  for (const { doc, from, to, onward } of lossesOf(before, received)) {
    const place = onward.map(from);
    rescue.replace(rescue.mapping.map(place), undefined, doc.slice(from, to));
    if (doc === before.doc && to === before.selection.head) {
      rescue.setSelection(Selection.near(rescue.doc.resolve(rescue.mapping.map(place)), -1));
    }
  }
  return rescue;
}
