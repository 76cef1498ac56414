import type { LanguageCode } from '@mvm/protocol';
import { type Recognition, textOf, type Word } from '../recognition/recognizer.ts';
import type { Utterance } from '../voice/utterance.ts';
import { endsAfter, forcedEnd, type Heard, isAgreed, isAgreedEnd, LONGEST_LINE_MS, SURE } from './line-end.ts';
import { capitalised, endsClause, isComplete, punctuated } from './sentence-end.ts';
import type { Sound, Speech } from './turns.ts';

/** Past this much sound, words that two readings agree on are settled, so that a reading's cost stays bounded. */
const LONG_WINDOW_MS = 6000;
/** The newest words are never settled, as what follows often changes them. */
const UNSETTLED_MS = 2000;
/** About this much settled sound stays in front, so that a cut which is a little off costs no word. */
const OVERLAP_MS = 800;
/** How far from the start of a word its true edge is looked for. */
const EDGE_MS = 100;
/** The last word's time, and the detector's, can be out by half of this. */
const UNWRITTEN_MS = { afterStale: 256, afterSentence: 640, otherwise: 900 };
const SHORTFALL_MS = 600;
/** Noise seldom passes for words that last this long. */
const NOISE_MS = 1500;
const OPENING_MARK = /^[.,?!、。，،؟।]+(?!\d)/u;
/** More than a recogniser takes as context. */
const EARLIER_WORDS = 40;

/** Words that are written for good. */
export interface Earlier {
  language?: LanguageCode;
  words: Word[];
}

/** A line's words so far, or all of them. */
export interface Said extends Speech {
  /** Those that no final line holds yet. It differs from `text` only for a line that is being extended. */
  added: string;
  endMs: number;
}

/**
 * Speech that has gone on without a long pause, as words: those of earlier lines, the settled ones of the line in hand,
 * and the open ones, which each reading replaces. Only the open words' sound is read again, with a little overlap.
 */
export class Passage {
  #earlier: Earlier;
  #settled: Word[] = [];
  #open: Word[] = [];
  /** The open words of the reading before. */
  #lastOpen: Word[] = [];
  #recognition?: Recognition;
  #draft?: unknown;
  /** The open words are those of an earlier reading, of less sound. */
  #isStale = false;
  /** What a joined passage's first reading is expected to be. */
  #guess?: string;
  /** How many of the earlier and settled words are still in the window. */
  #overlap = 0;
  /** How many of the settled words have been sent in a final line. */
  #final = 0;
  #windowFromMs: number;
  #lineFromMs: number;

  constructor(
    readonly utterance: Utterance,
    earlier: Earlier = { words: [] },
  ) {
    this.#earlier = earlier;
    this.#windowFromMs = this.#lineFromMs = utterance.startMs;
  }

  /** The line in hand. */
  get heard(): Heard {
    const { language, confidence = 0, closure = 0 } = this.#recognition ?? {};
    return { language, confidence, closure, words: [...this.#settled, ...this.#open] };
  }

  get sureLanguage(): LanguageCode | undefined {
    return this.#recognition?.isGuess ? undefined : this.#recognition?.language;
  }

  get lineFromMs(): number {
    return this.#lineFromMs;
  }

  get windowMs(): number {
    return this.utterance.endMs - this.#windowFromMs;
  }

  /** What the speaker has said, the line in hand included. */
  get said(): Earlier {
    const { language, words } = this.heard;
    if (words.length === 0) return this.#earlier;
    const earlier = language === this.#earlier.language ? this.#earlier.words : [];
    return { language, words: [...earlier, ...punctuated(words, language)].slice(-EARLIER_WORDS) };
  }

  /** What is to be read next. */
  get sound(): Sound {
    const { language } = this.#earlier;
    const words = [...this.#earlier.words, ...this.#settled];
    const [unheard, overlap] = [words.splice(0, words.length - this.#overlap), words].map(textOf) as [string, string];
    return {
      clip: this.utterance.clip(this.#windowFromMs),
      language: this.#settled.length > 0 ? language : undefined,
      preceding: language && { language, unheard, overlap },
      expected: this.#guess ?? textOf(this.#open),
      draft: this.#draft,
    };
  }

  /** Takes the reading of `sound`, unless it breaks off well before the last one did. */
  take(recognition: Recognition | undefined): void {
    const words = shifted(recognition?.words ?? [], this.#windowFromMs);
    const reach = (of: Word[]) => of.at(-1)?.endMs ?? this.#windowFromMs;
    const lostMs = reach(this.#open) - reach(words);
    const wasSure = this.heard.confidence >= Math.min(SURE, recognition?.confidence ?? SURE);
    this.#isStale = wasSure && lostMs > (recognition ? SHORTFALL_MS : NOISE_MS);
    if (this.#isStale) {
      this.#lastOpen = [];
      return;
    }
    [this.#lastOpen, this.#open] = [this.#open, words];
    this.#takeOpeningMark();
    this.#recognition = recognition ?? this.#recognition;
    this.#draft = recognition?.draft;
    this.#guess = undefined;
  }

  /**
   * A recogniser can be told the overlap's words only in their own language, and in another would write them again.
   * So if the line in hand is in another, this gives up the overlap and the words, and a new reading is due.
   */
  leaveOverlap(): boolean {
    const isForeign = this.#open.length > 0 && this.heard.language !== this.#earlier.language;
    if (!isForeign || this.#overlap === 0 || this.#settled.length > 0) return false;
    this.#startWindow(this.utterance.quietestMs(this.#lineFromMs - EDGE_MS, this.#lineFromMs + EDGE_MS));
    [this.#open, this.#draft] = [[], undefined];
    return true;
  }

  /** Takes words that were heard in a longer sound. */
  takeWords(recognition: Recognition): void {
    [this.#lastOpen, this.#open] = [this.#open, recognition.words];
    [this.#recognition, this.#isStale] = [recognition, false];
  }

  /** The first `count` words of the line in hand. */
  line(count = Infinity, nextMs = this.heard.words[count]?.startMs): Said {
    const { language, words } = this.heard;
    const startsSentence = !endsClause(textOf(this.#earlier.words));
    const textFrom = (first: number) => {
      const text = textOf(words.slice(first, count));
      return first === 0 && startsSentence ? capitalised(text, language) : text;
    };
    const { pcm } = this.utterance.clip(this.#lineFromMs, nextMs);
    return {
      language,
      text: textFrom(0),
      added: textFrom(this.#final),
      pcm,
      endMs: nextMs ?? this.utterance.speechEndMs,
    };
  }

  /** The line in hand, up to an end that readings have yet to agree on. */
  get likelyLine(): Said | undefined {
    const [count] = this.#ends;
    return count === undefined ? undefined : this.line(count);
  }

  /**
   * Ends the line in hand if it has reached an end inside speech.
   * `isLastWord`: no later reading is waited for, so this one needs no other to agree with it.
   */
  advance(isLastWord: boolean): Said | undefined {
    const { heard } = this;
    const isSure = (count: number) =>
      isLastWord || count <= this.#settled.length || isAgreedEnd(heard.words[count - 1] as Word, this.#lastOpen);
    const [first, second] = this.#recognition?.isGuess && !isLastWord ? [] : this.#ends;
    // A later end shows that the first had enough speech after it to be judged.
    if (first !== undefined && (second !== undefined || isSure(first))) return this.#endLine(first);
    const isTooLong = this.utterance.speechEndMs - this.#lineFromMs > LONGEST_LINE_MS;
    return isTooLong && heard.words.length > this.#final ? this.#endLine(forcedEnd(heard, this.#final)) : undefined;
  }

  /**
   * Recognisers sometimes stop early, above all where another voice or language begins. If much speech up to `heardToMs`
   * has no words, this settles those that there are, so that the next reading starts with it.
   */
  skipToUnwritten(heardToMs: number, isLastWord: boolean): { ended?: Said } | undefined {
    const last = this.#open.at(-1);
    if (!last) return undefined;
    if (this.#isStale && isLastWord && this.utterance.clip(last.endMs, heardToMs).speechMs >= UNWRITTEN_MS.afterStale) {
      // Its full stop marks only where that reading's sound ended.
      last.text = last.text.replace(/\p{P}+$/u, '');
      this.#settle(this.#open.length);
      return {};
    }
    const { language, words, confidence } = this.heard;
    const isWhole = words.length > this.#final && (!language || isComplete(textOf(words), language));
    // While speech goes on, the next reading mostly mends one that broke off by chance.
    if (!isLastWord && !(isAgreed(last, this.#lastOpen.slice(-1)) && confidence >= SURE)) return undefined;
    const leastMs = isWhole && !isLastWord ? UNWRITTEN_MS.afterSentence : UNWRITTEN_MS.otherwise;
    if (this.utterance.clip(last.endMs, heardToMs).speechMs < leastMs) return undefined;

    const edgeMs = this.utterance.quietestMs(last.endMs, last.endMs + leastMs / 2);
    this.#settle(this.#open.length);
    this.#startWindow(edgeMs);
    return { ended: isWhole ? this.#endLine(words.length, edgeMs) : undefined };
  }

  /** Settles the older words of a long window. */
  shorten(isLastWord: boolean): void {
    if (this.windowMs < LONG_WINDOW_MS || !this.heard.language) return;
    const latestMs = (this.#open.at(-1)?.endMs ?? 0) - UNSETTLED_MS;
    const isSafe = (word: Word) => word.endMs <= latestMs && (isLastWord || isAgreed(word, this.#lastOpen));
    // A sentence's end that is not yet agreed on stays open.
    const [end = Infinity] = this.#ends;
    this.#settle(this.#open.slice(0, end - this.#settled.length - 1).findLastIndex(isSafe) + 1);
  }

  /** The line that ended this passage, with `next` right after it as one sound, to be read again from `tailMs` back. */
  joinedTo(next: Passage, tailMs: number, pauseMs: number): Passage {
    const { speechEndMs, endMs } = this.utterance;
    this.#settle(this.#open.findLastIndex((word) => word.endMs < speechEndMs - tailMs) + 1);
    const utterance = next.utterance.after(
      this.utterance,
      this.utterance.startMs,
      Math.min(endMs, speechEndMs + pauseMs),
    );
    const shiftMs = utterance.startMs - this.utterance.startMs;
    const joined = new Passage(utterance, { ...this.#earlier, words: shifted(this.#earlier.words, shiftMs) });
    joined.#settled = shifted(this.#settled, shiftMs);
    joined.#overlap = this.#overlap;
    joined.#windowFromMs = this.#windowFromMs + shiftMs;
    joined.#lineFromMs = this.#lineFromMs + shiftMs;
    joined.#guess = textOf(this.#open).replace(/\p{P}+$/u, '') + next.#open.map(({ text }) => text).join('');
    joined.#recognition = this.#recognition;
    return joined;
  }

  /** The line's first `count` words are those of a final line, which the rest extend. */
  extendAfter(count: number): void {
    this.#settle(count - this.#settled.length);
    this.#final = count;
  }

  /** A reading may start with the mark that ends the settled words. */
  #takeOpeningMark(): void {
    const [first, last] = [this.#open[0], this.#settled.at(-1)];
    const [mark] = OPENING_MARK.exec(first?.text ?? '') ?? [];
    if (!first || !mark) return;
    first.text = first.text.slice(mark.length);
    if (!first.text) this.#open.shift();
    if (last && /[\p{L}\p{M}\p{N}]$/u.test(last.text)) this.#settled.splice(-1, 1, { ...last, text: last.text + mark });
  }

  /** After how many words the line could end. */
  get #ends(): number[] {
    const { heard } = this;
    return heard.words.map((_, i) => i + 1).filter((count) => count >= this.#final && endsAfter(heard, count));
  }

  #endLine(count: number, endMs?: number): Said {
    const said = this.line(count, endMs);
    this.#settle(count - this.#settled.length);
    const words = this.#settled.splice(0, count);
    this.#final = 0;
    // The next sentence may be in another language.
    this.#draft = undefined;
    this.#earlier = { ...this.#earlier, words: [...this.#earlier.words, ...words].slice(-EARLIER_WORDS) };
    this.#lineFromMs = said.endMs;
    // Where the speaker drew breath, no word can be cut through.
    const breathMs = this.utterance.breathMs((words.at(-1)?.endMs ?? said.endMs) - EDGE_MS, said.endMs + EDGE_MS);
    if (breathMs !== undefined && this.#settled.length === 0) this.#startWindow(breathMs);
    this.utterance.forgetBefore(Math.min(this.#lineFromMs, this.#windowFromMs));
    return said;
  }

  #startWindow(fromMs: number): void {
    [this.#windowFromMs, this.#overlap] = [fromMs, 0];
  }

  /** Settles the first `count` open words, and moves the window past them. */
  #settle(count: number): void {
    if (count <= 0) return;
    const { language } = this.heard;
    if (language !== this.#earlier.language) [this.#earlier, this.#overlap] = [{ language, words: [] }, 0];
    this.#settled.push(...this.#open.splice(0, count));
    const inWindow = [...this.#earlier.words, ...this.#settled].slice(-this.#overlap - count);
    const nextMs = this.#open[0]?.startMs ?? inWindow.at(-1)?.endMs ?? this.#windowFromMs;
    // Words in no language of ours can't be given to the recogniser as its start.
    const first = language ? inWindow.findLastIndex((word) => word.startMs <= nextMs - OVERLAP_MS) : inWindow.length;
    this.#overlap = inWindow.length - Math.max(0, first);
    if (first <= 0) return;
    const edgeMs = inWindow[first]?.startMs ?? nextMs;
    this.#windowFromMs = Math.max(this.#windowFromMs, this.utterance.quietestMs(edgeMs - EDGE_MS, edgeMs + EDGE_MS));
  }
}

const shifted = (words: readonly Word[], ms: number): Word[] =>
  words.map((word) => ({ ...word, startMs: word.startMs + ms, endMs: word.endMs + ms }));
