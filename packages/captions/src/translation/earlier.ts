import type { Job } from './engine.ts';
import { negatesAlike } from './negations.ts';
import { joinedIn, sentencesOf } from './sentences.ts';
import { GAP, type TranslationRequest } from './translator.ts';

/** After a gap, there is no telling which sentence the words belong to. */
const sentencesBeforeGap = (translation = '') => sentencesOf(translation.split(GAP)[0] ?? '');

/** Deals a request's draft and shown words out to its sentences, and says which of them deserve favour. */
export class Earlier {
  readonly #drafts: string[];
  readonly #shown: string[];

  constructor(private readonly request: TranslationRequest) {
    this.#drafts = sentencesBeforeGap(request.draft);
    this.#shown = sentencesBeforeGap(request.shown);
  }

  /** The last sentence takes all that remains. One before it can't be sure that the last shown words are its own. */
  for(text: string, isLast: boolean): Pick<Job, 'draft' | 'shown' | 'favoursDraft'> {
    const { from, to, partial } = this.request;
    const draft = isLast ? joinedIn(to, this.#drafts) : this.#drafts[0];
    const shown = isLast ? joinedIn(to, this.#shown) : this.#shown.slice(0, -1)[0];
    return {
      ...(draft && { draft }),
      ...(shown && negatesAlike({ text, from, to }, shown) && { shown }),
      // Favouring each partial's draft would carry a guess from the first few words through the whole sentence.
      ...(draft && !partial && negatesAlike({ text, from, to }, draft) && { favoursDraft: true }),
    };
  }

  /** Goes on to the next sentence. */
  pass(answer: string): void {
    for (const rest of [this.#drafts, this.#shown]) rest.splice(0, sentencesOf(answer).length);
  }
}
