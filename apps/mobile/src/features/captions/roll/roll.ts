import { createStore } from 'zustand/vanilla';
import type { Clock } from '@/features/call/state/ports';
import { endOf, setBlocks, type Block, type Typesetter } from './blocks';
import { Pace, ROLL_BACK_ROWS } from './pace';
import type { Sentence } from './sentences';
import { cutToWidth } from './text-width';
import { SMALL, wordOf, wordsOf, wordsOfNote, type Word } from './words';

export interface Labels {
  nameOf(speakerId: string): string;
  notesOf(sentence: Sentence): string[];
}

export interface RollState {
  /** Those in view, and those that the next scroll may pass. */
  blocks: readonly Block[];
  top: number;
  /** The number of the first row below the view. */
  bottom: number;
}

/** A name is cut short at this share of a row. */
const NAME_SHARE = 0.45;

/** Sentences as rows of one width, which scroll by at a reader's pace. */
export class Roll {
  readonly store = createStore<RollState>(() => ({ blocks: [], top: 0, bottom: 0 }));
  private blocks: readonly Block[] = [];
  private readonly pace: Pace;
  private readonly words = new WeakMap<Sentence, Word[]>();
  private cancel: (() => void) | undefined;

  /** `width` is in ems. */
  constructor(
    private readonly width: number,
    private readonly clock: Clock,
  ) {
    this.pace = new Pace(width);
  }

  show(sentences: readonly Sentence[], labels: Labels, rowCount: number): void {
    this.blocks = setBlocks(this.blocks, sentences, this.typesetter(sentences, labels));
    this.advance(rowCount);
  }

  stop(): void {
    this.cancel?.();
  }

  private advance(rowCount: number): void {
    this.stop();
    const now = this.clock.now();
    const rows = this.blocks.flatMap((block) => block.rows);
    const againAt = this.pace.advance(rows, this.blocks[0]?.top ?? 0, rowCount, now);
    if (againAt !== undefined) this.cancel = this.clock.after(Math.ceil(againAt - now), () => this.advance(rowCount));
    const { top } = this.pace;
    const isNear = (block: Block) => endOf(block) >= top - 1 && block.top <= top + rowCount + ROLL_BACK_ROWS;
    this.store.setState({ top, bottom: top + rowCount, blocks: this.blocks.filter(isNear) });
  }

  private typesetter(sentences: readonly Sentence[], labels: Labels): Typesetter {
    const { width, words } = this;
    // Without a translator every line would begin with "Not translated".
    const repeats = new Set(
      sentences.filter(({ note, speakerId }, index) => {
        const before = sentences[index - 1];
        return note === 'untranslated' && before?.note === note && before.speakerId === speakerId;
      }),
    );
    return {
      width,
      wordsOf(sentence) {
        const said = words.get(sentence) ?? wordsOf(sentence, width);
        words.set(sentence, said);
        const notes = labels.notesOf(repeats.has(sentence) ? { ...sentence, note: undefined } : sentence);
        return notes.length > 0 ? [...notes.flatMap((note) => wordsOfNote(note, width)), ...said] : said;
      },
      nameOf(speakerId) {
        const [name = '', more] = cutToWidth(labels.nameOf(speakerId), (width * NAME_SHARE) / SMALL);
        return name ? [wordOf('name', `${name.trimEnd()}${more ? '…' : ''}  `)] : [];
      },
    };
  }
}
