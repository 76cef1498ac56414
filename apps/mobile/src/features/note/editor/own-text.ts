import { type Selection, TextSelection, type Transaction } from 'prosemirror-state';
import { type Mappable, ReplaceStep } from 'prosemirror-transform';
import { Continuation } from '../ties';

/** The stretch of text that this person typed last. What they add to it stays with it. */
export class OwnText {
  private from = 0;
  private to = 0;

  /** Takes in a change of this person's, in which it swaps each step that goes on from their text for its equal. */
  type({ steps }: Transaction): void {
    for (const [index, step] of steps.entries()) {
      const typed = step instanceof ReplaceStep && step.slice.content.firstChild?.isInline ? step : undefined;
      const goesOn = typed !== undefined && this.leadsTo(typed.from);
      if (goesOn && typed.from === typed.to) steps[index] = new Continuation(typed.from, typed.slice);
      this.follow(step.getMap());
      if (!typed) continue;
      const end = typed.from + typed.slice.size;
      if (goesOn) this.to = Math.max(this.to, end);
      else this.claim(typed.from, end);
    }
  }

  claim(from: number, to: number): void {
    this.from = from;
    this.to = to;
  }

  /**
   * Takes in others' changes, and says where the selection goes. A cursor stays with its own text, and is otherwise
   * pushed along, so that it is never left in the middle of someone's words. A range takes in nothing at its edges.
   */
  receive(selection: Selection, { doc, mapping }: Transaction): Selection {
    const from = mapping.map(selection.from, selection.empty && this.leadsTo(selection.from) ? -1 : 1);
    const to = selection.empty ? from : Math.max(from, mapping.map(selection.to, -1));
    this.follow(mapping);
    if (!(selection instanceof TextSelection)) return selection.map(doc, mapping);
    const [anchor, head] = selection.anchor <= selection.head ? [from, to] : [to, from];
    return TextSelection.between(doc.resolve(anchor), doc.resolve(head), -1);
  }

  private leadsTo(position: number): boolean {
    return this.from < position && position <= this.to;
  }

  private follow(mapping: Mappable): void {
    this.claim(mapping.map(this.from, 1), mapping.map(this.to, -1));
  }
}
