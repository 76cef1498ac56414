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

/** Where each thing that some steps inserted, and did not delete again, stands after the last of them. */
function insertedBy(maps: StepMap[]): number[] {
  const positions: number[] = [];
  for (const [index, map] of maps.entries()) {
    const later = new Mapping(maps).slice(index + 1);
    map.forEach((_from, _to, start, end) => {
      for (let position = start; position < end; position++) {
        const { pos, deleted } = later.mapResult(position);
        if (!deleted) positions.push(pos);
      }
    });
  }
  return positions;
}

/** The runs of text among some positions of `doc` that don't survive the way onward. */
function lossesAmong(positions: number[], doc: Node, onward: Mapping): Loss[] {
  const runs: Loss[] = [];
  for (const position of positions.filter((place) => onward.mapResult(place).deleted).sort((a, b) => a - b)) {
    const last = runs.at(-1);
    if (last?.to === position) last.to++;
    else runs.push({ doc, from: position, to: position + 1, onward });
  }
  return runs.filter(({ from, to }) => doc.textBetween(from, to));
}

/** A rebase undoes one's own steps, applies the others', and then redoes each own step that still fits. */
function lossesOf(before: EditorState, received: Transaction): Loss[] {
  const { mapping } = received;
  const undone = rebasedCount(received);
  if (undone === 0) return [];
  const own = unconfirmed(before)
    .slice(-undone)
    .map((step) => step.getMap());
  const redone = own.filter((_, index) => mapping.getMirror(index) !== undefined).length;
  const redoStart = mapping.maps.length - redone;
  const others = mapping.maps.slice(undone, redoStart);
  return [
    ...lossesAmong(insertedBy(own), before.doc, mapping),
    ...lossesAmong(insertedBy(others), received.docs[redoStart] ?? received.doc, mapping.slice(redoStart)),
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
