import type { Sentence } from './sentences';
import { wordOf, wrap, type Word } from './words';

/**
 * One speaker's paragraph. Once another stands below it, it keeps its number of rows, so that nothing is pushed down:
 * what no longer fits goes on in the speaker's next paragraph.
 */
export interface Block {
  /** Its first row's number, which never changes. */
  top: number;
  speakerId: string;
  /** The sentences that begin in it. */
  keys: readonly string[];
  rows: readonly Word[][];
}

export interface Typesetter {
  /** In ems. */
  width: number;
  wordsOf(sentence: Sentence): readonly Word[];
  nameOf(speakerId: string): readonly Word[];
}

/** A long turn is split, so that a revision or the loss of old lines sets only so much anew. */
const MOST_SENTENCES = 12;
const GOES_ON = wordOf('note', '… ');

export const endOf = (block: Block | undefined): number => (block ? block.top + block.rows.length : 0);

const isUnfinished = (word: Word | undefined) => word?.said?.sentence.finished === false;
const isMidSentence = (block: Block | undefined) => isUnfinished(block?.rows.at(-1)?.at(-1));

/** Sets the sentences as they now read, leaving in its place all that was set before. */
export function setBlocks(before: readonly Block[], sentences: readonly Sentence[], type: Typesetter): Block[] {
  const unset = new Map(sentences.filter((sentence) => type.wordsOf(sentence).length > 0).map((one) => [one.key, one]));
  const overflow = new Map<string, Word[]>();
  const blocks: Block[] = [];

  function add(top: number, speakerId: string, own: readonly Sentence[], size?: number) {
    const carried = overflow.get(speakerId) ?? [];
    const words = [...carried, ...own.flatMap((sentence) => type.wordsOf(sentence))];
    const isNamed = words.length > 0 && blocks.at(-1)?.speakerId !== speakerId;
    const opening = isNamed ? [...type.nameOf(speakerId), ...(carried.length > 0 ? [GOES_ON] : [])] : [];
    const all = wrap([...opening, ...words], type.width);
    const rows = Array.from({ length: size ?? all.length }, (_, index) => all[index] ?? []);
    overflow.set(
      speakerId,
      all
        .slice(rows.length)
        .flat()
        .filter((word) => !opening.includes(word)),
    );
    blocks.push({ top, speakerId, keys: own.map(({ key }) => key), rows });
  }

  for (const block of before) {
    const own = block.keys.flatMap((key) => unset.get(key) ?? []);
    for (const { key } of own) unset.delete(key);
    if (blocks.length === 0 && own.length === 0) continue;
    add(block.top, block.speakerId, own, block === before.at(-1) ? undefined : block.rows.length);
  }
  if (blocks.at(-1)?.rows.length === 0) return setBlocks(blocks.slice(0, -1), sentences, type);

  // Two drafts would take turns at every word, so while people talk at once, only finished words are added.
  const talking = sentences.filter((sentence) => sentence.underWay && type.wordsOf(sentence).length > 0);
  const hasFloor = (speakerId: string) => talking.every((sentence) => sentence.speakerId === speakerId);
  const end = () => (blocks.length > 0 ? endOf(blocks.at(-1)) : (before.at(-1)?.top ?? 0));
  for (const [speakerId, words] of [...overflow]) {
    if (words.length > 0 && (hasFloor(speakerId) || !words.every(isUnfinished))) add(end(), speakerId, []);
  }
  for (const sentence of unset.values()) {
    if (!sentence.finished && !hasFloor(sentence.speakerId)) continue;
    const last = blocks.at(-1);
    if (last?.speakerId === sentence.speakerId && (last.keys.length < MOST_SENTENCES || isMidSentence(last))) {
      const rows = wrap([...last.rows.flat(), ...type.wordsOf(sentence)], type.width);
      blocks[blocks.length - 1] = { ...last, keys: [...last.keys, sentence.key], rows };
    } else {
      add(end(), sentence.speakerId, [sentence]);
    }
  }
  return blocks;
}
