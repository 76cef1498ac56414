import { randomUUID } from 'node:crypto';
import { type LanguageCode, UNDETERMINED } from '@mvm/protocol';
import type { Caption, Conversation, Stage } from './conversation.ts';
import type { Said } from './passage.ts';
import { Rendering } from './rendering.ts';
import { SteadyText } from './steady-text.ts';
import type { Turns } from './turns.ts';

/** A line's texts in one spoken language. */
interface Texts {
  language: LanguageCode;
  original: SteadyText;
  renderings: Map<LanguageCode, Rendering>;
}

/** One caption line as readers get it: partials, then the final words, then those again with each translation. */
export class Line {
  readonly #id = randomUUID();
  readonly offsetMs: number;
  #texts?: Texts;
  #shown = '';
  /** The final line that these words are added to. */
  #extended?: Line;
  #final?: Caption;
  readonly #awaited = new Set<LanguageCode>();
  #isOver = false;

  constructor(
    offsetMs: number,
    private readonly turns: Turns,
    private readonly conversation: Conversation,
  ) {
    this.offsetMs = Math.max(0, Math.round(offsetMs));
  }

  /** Whether a partial's translation is waiting or running. */
  get isBusy(): boolean {
    return [...(this.#texts?.renderings.values() ?? [])].some((rendering) => rendering.isBusy);
  }

  /** Whether a final translation has yet to have its first try. */
  get isAwaited(): boolean {
    return this.#awaited.size > 0;
  }

  extend(earlier: Line): void {
    this.#extended = earlier;
    this.#stopTranslating();
    this.#texts?.renderings.clear();
  }

  /** `whole`: all of these words or their start, if the line is likely to end there. */
  show(said: Said, { isPaused, whole }: { isPaused: boolean; whole?: Said }): void {
    // The first second of a sentence often seems to be in another language, so only a final line may say so.
    if (!said.language) return;
    const { original } = this.#textsIn(said.language);
    original.update(said.added, isPaused);
    this.#publishPartial();

    const earlier = said.text.slice(0, said.text.length - said.added.length);
    const speech = whole ?? { ...said, text: earlier + original.text };
    const { language } = said;
    // Without the earlier line's translation, the added words' part of the whole can't be told from it.
    const hasBase = (to: LanguageCode) => !this.#extended || this.#extendedIn(to) !== undefined;
    const read = this.conversation.readLanguages().filter((to) => to !== language && hasBase(to));
    const due = read
      .map((to) => this.#rendering(language, to))
      .filter((each) => each.isDue(speech, whole !== undefined));
    // Where they take turns, one between two readings, as it is the readings that find the end of the sentence.
    const takesAll = (isPaused && whole !== undefined) || !this.turns.translatesInTurn;
    for (const rendering of takesAll ? due : due.toSorted((a, b) => a.sketchedLength - b.sketchedLength).slice(0, 1))
      void rendering.sketch(speech, whole !== undefined).then(() => this.#publishPartial());
  }

  /** It came to nothing. */
  drop(): void {
    this.#retire();
    if (this.#shown) this.conversation.onDrop(this.#id);
  }

  /** Sends the final words at once, and again with each translation. The speech ended at `endedAt`. */
  async finish(said: Said, endedAt: number): Promise<void> {
    const { conversation } = this;
    const { language } = said;
    const earlier = this.#extended;
    const offsetMs = (earlier && earlier.#final?.offsetMs) ?? this.offsetMs;
    const final: Caption = (this.#final = {
      id: (earlier && earlier.#final?.id) ?? this.#id,
      offsetMs,
      durationMs: Math.max(0, Math.round(said.endMs) - offsetMs),
      sourceLanguage: language ?? UNDETERMINED,
      sourceText: said.text,
      translations: {},
      isFinal: true,
      uncertain: !language,
    });
    const addition = earlier && { id: this.#id, offsetMs: this.offsetMs, sourceText: said.added };
    const publish = () => conversation.onCaption(structuredClone(final), addition);
    const reached = (stage: Stage) => conversation.onDelay?.(stage, performance.now() - endedAt);
    if (earlier) earlier.#retire();
    publish();
    reached('original');
    if (!language) {
      this.#stopTranslating();
      return;
    }

    const read = conversation.readLanguages();
    const translateInto = async (to: LanguageCode) => {
      const rendering = this.#rendering(language, to);
      this.#awaited.add(to);
      const text = await rendering
        .finish(said, read.includes(to) ? 'final' : 'unread')
        .finally(() => this.#awaited.delete(to))
        .then((first) => first ?? rendering.retry(said))
        .catch((error: unknown) => this.#failed(error));
      if (this.#isOver) return;
      if (text === undefined) (final.untranslated ??= []).push(to);
      else final.translations[to] = text;
      publish();
      if (text !== undefined && read.includes(to)) reached('translated');
    };
    const translated = conversation.languages().flatMap((to) => (to === language ? [] : translateInto(to)));
    this.#extended = undefined;
    await Promise.all(translated);
  }

  #failed(error: unknown): undefined {
    if (!this.#isOver) this.conversation.onError(error);
  }

  /** Nothing more is sent of it, as it came to nothing or a longer version has taken its place. */
  #retire(): void {
    this.#isOver = true;
    this.#stopTranslating();
  }

  #stopTranslating(): void {
    for (const rendering of this.#texts?.renderings.values() ?? []) rendering.cancel();
  }

  #textsIn(language: LanguageCode): Texts {
    if (this.#texts?.language === language) return this.#texts;
    this.#stopTranslating();
    return (this.#texts = { language, original: new SteadyText(language), renderings: new Map() });
  }

  #extendedIn(language: LanguageCode): string | undefined {
    return this.#extended && this.#extended.#final?.translations[language];
  }

  #rendering(from: LanguageCode, to: LanguageCode): Rendering {
    const { renderings } = this.#textsIn(from);
    const rendering = renderings.get(to) ?? new Rendering(from, to, this.turns, this.#extendedIn(to));
    renderings.set(to, rendering);
    return rendering;
  }

  #publishPartial(): void {
    if (this.#final || this.#isOver || !this.#texts) return;
    const { language, original, renderings } = this.#texts;
    const translations = Object.fromEntries([...renderings].flatMap(([to, { text }]) => (text ? [[to, text]] : [])));
    const content = { sourceLanguage: language, sourceText: original.text, translations };
    const shown = JSON.stringify(content);
    if (shown === this.#shown || !original.text) return;
    this.#shown = shown;
    this.conversation.onCaption({
      id: this.#id,
      offsetMs: this.offsetMs,
      ...content,
      isFinal: false,
      uncertain: false,
    });
  }
}
