import fc from 'fast-check';
import { create } from 'fontkitten';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { aLine } from '@/features/call/testing/records';
import { systemClock } from '@/features/call/state/clock';
import { CaptionLog } from '../caption-log';
import { Roll } from './roll';
import { sentencesFor } from './sentences';
import { textWidth } from './text-width';
import { splitWords } from './words';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const LABELS = { nameOf: (id) => id, notesOf: ({ note }) => (note ? [note] : []) };
const textOf = (row) =>
  row
    .map(({ text }) => text)
    .join('')
    .trim();

/** A reader of English, before rows of about 28 letters. */
function reader(rowCount = 3, log = new CaptionLog(Date.now), width = 15) {
  const roll = new Roll(width, systemClock);
  const select = sentencesFor({ language: 'en' }, Date.now);
  const show = () => roll.show(select(log.store.getState()), LABELS, rowCount);
  log.store.subscribe(show);
  show();
  let cursor = 0;
  const line = (id, en, changes) =>
    aLine({
      id,
      speakerParticipantId: id[0],
      sourceLanguage: 'ja',
      sourceText: id,
      translations: en ? { en } : {},
      ...changes,
    });
  const rows = () => {
    const { blocks, top, bottom } = roll.store.getState();
    return blocks.flatMap((block) =>
      block.rows.filter((_, index) => block.top + index >= top && block.top + index < bottom),
    );
  };
  return {
    log,
    roll,
    rows,
    view: () => rows().map(textOf),
    /** An id's first letter is its speaker. */
    draft: (id, en) => log.partial(line(id, en, { isFinal: false })),
    finish: (id, en, changes = {}) => log.final(line(id, en, changes), ++cursor),
  };
}

const LONG = 'We can ship the first two hundred units by sea next week if the payment arrives on Friday.';

describe('paragraphs', () => {
  it('run on under one name, and hold nothing that awaits its translation', () => {
    const { view, draft, finish } = reader();
    finish('A1', 'Good morning.');
    finish('A2', 'Shall we begin?');
    draft('A3');
    expect(view()).toEqual(['A  Good morning. Shall we', 'begin?']);
  });

  it('keep the start of a sentence that someone breaks into, and go on below', () => {
    const { view, draft, finish } = reader(6);
    draft('A1', 'We can ship the first');
    draft('B1', 'Yes');
    expect(view()).toEqual(['A  We can ship the first']);
    finish('B1', 'Yes.');
    finish('A1', 'We can ship the first two hundred units.');
    expect(view()).toEqual(['A  We can ship the first two', 'B  Yes.', 'A  … hundred units.']);
  });

  it('lose a draft that came to nothing', () => {
    const { view, draft, finish, log } = reader();
    finish('A1', 'Hello.');
    draft('B1', 'Hm');
    log.drop('B1');
    finish('A2', 'Ready?');
    expect(view()).toEqual(['A  Hello. Ready?']);
  });

  it('say once that lines are not translated, and keep them small', () => {
    const { rows, view, finish } = reader();
    for (const id of ['A1', 'A2']) finish(id, undefined, { untranslated: ['en'] });
    expect(view()).toEqual(['A  (untranslated) A1 A2']);
    expect(rows()[0].map(({ kind }) => kind)).not.toContain('large');
  });

  it('show a correction anew, and nothing of withdrawn words', () => {
    const { view, finish } = reader();
    finish('A1', 'Fifteen.');
    finish('A2', 'A secret.');
    finish('A1', 'Fifty.', { sourceText: 'other', corrected: true });
    finish('A2', undefined, { sourceText: '', withdrawn: true });
    expect(view()).toEqual(['A  (withdrawn) (corrected) Fifty.']);
  });

  it('do not take in old lines that get the reader’s language later', async () => {
    const log = new CaptionLog(Date.now);
    const before = aLine({ id: 'A0', speakerParticipantId: 'A', sourceLanguage: 'ja', sourceText: 'A0' });
    await log.catchUp(async () => ({ lines: [before], cursor: 0, more: false }));
    reader(3, log).finish('A1');
    vi.advanceTimersByTime(60_000);
    const { view, finish } = reader(3, log);
    finish('A2', 'Now.');
    finish('A1', 'A minute ago.');
    finish('A0', 'Before joining.');
    expect(view()).toEqual(['A  Now.']);
    expect(log.store.getState().latestFinalId).not.toBe('A0');
  });
});

describe('the pace', () => {
  it('begins a long sentence at its start, and scrolls a row at a time', () => {
    const { view, finish, roll } = reader(2);
    const tops = new Set();
    roll.store.subscribe(({ top }) => tops.add(top));
    finish('A1', LONG);
    expect(view()[0]).toBe('A  We can ship the first two');
    vi.runAllTimers();
    expect(view().at(-1)).toMatch(/Friday\.$/);
    expect([...tops]).toEqual([0, 1, 2]);
  });

  it('holds a finished row for 4 s though more is waiting, and no longer once it has been read', () => {
    const { view, finish } = reader(5);
    finish('A1', LONG);
    vi.advanceTimersByTime(2000);
    finish('B1', 'That is too late for us, I am afraid.');
    vi.advanceTimersByTime(2000);
    expect(view()[0]).toMatch(/^A {2}We can/);
    vi.advanceTimersByTime(1000);
    expect(view().at(-1)).toMatch(/afraid\.$/);
    vi.advanceTimersByTime(5000);
    finish('A2', 'I see.');
    expect(view().at(-1)).toBe('A  I see.');
  });

  it('goes back for words that the final translation puts above the view', () => {
    const { view, draft, finish } = reader(2);
    draft('A1', LONG);
    vi.runAllTimers();
    finish('A1', LONG.replace('can', 'can’t'));
    expect(view()[0]).toContain('can’t');
  });

  it('leaves a flood behind', () => {
    const { view, finish } = reader(2);
    for (let number = 0; number < 50; number++) finish(`A${number}`, LONG);
    finish('B1', 'Now.');
    vi.advanceTimersByTime(17_000);
    expect(view().at(-1)).toBe('B  Now.');
  });

  it('shows every finished word of any talk, in rows that fit and paragraphs that stay put', () => {
    const sentence = fc.record({ speaker: fc.constantFrom('A', 'B', 'C'), length: fc.integer({ min: 1, max: 14 }) });
    const talk = fc.array(sentence, { minLength: 1, maxLength: 16 });
    const turns = fc.array(fc.nat(1), { minLength: 1 });
    const property = fc.property(talk, turns, fc.integer({ min: 2, max: 7 }), (sentences, order, rowCount) => {
      const { roll, rows, draft, finish } = reader(rowCount);
      const [seen, speakers] = [new Set(), new Map()];
      roll.store.subscribe(({ blocks }) => {
        for (const { text, said } of rows().flat()) if (said) seen.add(text.trim());
        for (const block of blocks) {
          expect(speakers.get(block.top) ?? block.speakerId).toBe(block.speakerId);
          speakers.set(block.top, block.speakerId);
          for (const row of block.rows)
            expect(
              row.slice(0, -1).reduce((sum, { width }) => sum + width, row.at(-1)?.inkWidth ?? 0),
            ).toBeLessThanOrEqual(15.001);
        }
      });
      const open = sentences.map(({ speaker, length }, number) => ({
        id: `${speaker}${number}`,
        words: Array.from({ length }, (_, index) => `w${number}x${index}`),
        said: 0,
      }));
      const all = open.flatMap(({ words }) => words);
      for (let step = 0; open.length > 0; step++) {
        const index = Math.min(order[step % order.length], open.length - 1);
        const next = open[index];
        const text = next.words.slice(0, ++next.said).join(' ');
        if (next.said < next.words.length) draft(next.id, text);
        else finish(open.splice(index, 1)[0].id, text);
        vi.advanceTimersByTime(400);
      }
      vi.runAllTimers();
      expect(all.filter((word) => !seen.has(word))).toEqual([]);
    });
    fc.assert(property, { seed: 14, numRuns: 60 });
  });
});

describe('rows', () => {
  it.each([
    ['「納期」は、ちょっと。', ['「納', '期」', 'は、', 'ちょっ', 'と。']],
    ['共3.5万元,对吗?', ['共', '3.5', '万', '元,', '对', '吗?']],
    ['Il dit « oui », non ?', ['Il ', 'dit ', '« oui », ', 'non ?']],
    ['오늘  회의\n시작', ['오늘 ', '회의 ', '시작']],
    ['Long-term: -5', ['Long-', 'term: ', '-5']],
    ['เมื่อไหร่จะถึงบ้าน', ['เมื่อ', 'ไหร่', 'จะ', 'ถึง', 'บ้าน']],
    ['ใช้ Zoom กับเด็ก ๆ (ของฉัน)', ['ใช้ ', 'Zoom ', 'กับ', 'เด็ก ๆ ', '(ของ', 'ฉัน)']],
    ['نعم، 200 وحدة؟', ['نعم، ', '200 ', 'وحدة؟']],
    ['क्षेत्र ठीक है ।', ['क्षेत्र ', 'ठीक ', 'है ।']],
    ['Donaudampfschifffahrt', ['Donaudampfs', 'chifffahrt']],
  ])('may break “%s” only so', (text, words) => expect(splitWords(text, 7.5)).toEqual(words));

  it('lose no letter of any text', () => {
    const keeps = (text) => splitWords(text, 7.5).join('').replace(/\s/g, '') === text.replace(/\s/g, '');
    fc.assert(fc.property(fc.string({ unit: 'grapheme' }), keeps), { seed: 14 });
  });

  it('part no letter from its marks, however narrow they are', () => {
    const graphemes = (text) => Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
    const unit = fc.constantFrom(
      'น้ำ',
      'ที่',
      'เ',
      'ก',
      'क्षि',
      'स्त्री',
      'र',
      'مُ',
      'حَّ',
      'e\u0302\u0301',
      'й',
      '字',
      '👩‍👩‍👧',
      '🇹🇭',
      '.',
    );
    const property = fc.property(fc.string({ unit, size: 'medium' }), fc.integer({ min: 1, max: 9 }), (text, width) => {
      const words = splitWords(text, width);
      expect(words.flatMap(graphemes)).toEqual(graphemes(text));
      expect(words.filter((word) => textWidth(word) > width && graphemes(word).length > 1)).toEqual([]);
    });
    fc.assert(property, { seed: 18 });
  });

  it('are planned with letters no narrower than the font’s', () => {
    const file = createRequire(import.meta.url).resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
    const font = create(readFileSync(file));
    const ascii = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));
    const widthOf = (letter) => font.glyphForCodePoint(letter.codePointAt(0)).advanceWidth / font.unitsPerEm;
    const from = (first, length) => Array.from({ length }, (_, index) => String.fromCharCode(first + index));
    const [russian, vietnamese] = [from(0x410, 64), from(0x1ea0, 90)];
    const others = 'áàâäãåçéèêëíîïñóôöõúùûüßœÄÉÖÜÅ¿¡«»’“”…–—€ёЁ№đĐơƠưƯăąćęłńśźżŁŻğışİĞŞ';
    const letters = [...ascii, ...russian, ...vietnamese, ...others];
    expect(letters.filter((letter) => textWidth(letter) < widthOf(letter))).toEqual([]);
  });
});
