import type { Addition } from '@mvm/captions';
import type { CaptionLine } from '@mvm/protocol';

/** The pipeline isn't told of a correction, and goes on with its own words beside the corrected ones. */
const keyOf = ({ id, corrected }: CaptionLine) => (corrected ? `corrected ${id}` : id);

/** Lines that viewers expect more of: partials, and finals that lack a translation. */
export class UnfinishedLines {
  readonly #lines = new Map<string, CaptionLine>();

  get all(): CaptionLine[] {
    return [...this.#lines.values()];
  }

  note(line: CaptionLine, isFinished: boolean, addition?: Addition): void {
    if (addition && !this.#lines.get(addition.id)?.isFinal) this.drop(addition.id);
    const known = this.#lines.get(keyOf(line));
    // A late translation of the words before an addition says nothing of the longer line.
    if (!addition && !line.corrected && known?.isFinal && known.sourceText.length > line.sourceText.length) return;
    if (isFinished) this.#lines.delete(keyOf(line));
    else this.#lines.set(keyOf(line), line);
  }

  drop(lineId: string): void {
    this.#lines.delete(lineId);
  }
}
