import { beforeEach, describe, expect, it } from 'vitest';
import { aLine } from '@/features/call/testing/records';
import { CaptionLog } from './caption-log';
import { readingOf } from './reading';
import { clockTime, transcriptFileName, transcriptText } from './transcript-text';

let log: CaptionLog;
const state = () => log.store.getState();
const read = (language = 'ja') => readingOf(state().entries.get('line'), language);
const partial = (changes) => log.partial(aLine({ isFinal: false, ...changes }));

beforeEach(() => {
  let now = 0;
  log = new CaptionLog(() => (now += 100));
});

describe('reading a line', () => {
  it('keeps a partial’s translation in view until the final’s arrives', () => {
    partial({ sourceText: 'Good' });
    expect(read()).toMatchObject({ main: { text: 'Good', language: 'en' }, mark: 'translating' });
    partial({ translations: { ja: 'おは' } });
    log.final(aLine(), 1);
    expect(read()).toMatchObject({ main: { text: 'おは', language: 'ja' }, mark: 'translating', settled: false });
    log.final(aLine({ translations: { ja: 'おはよう' } }), 2);
    expect(read()).toEqual({
      main: { text: 'おはよう', language: 'ja' },
      original: { text: 'Good morning', language: 'en' },
      settled: true,
    });
  });

  it('shows one’s own language once, with no mark', () => {
    log.final(aLine(), 1);
    expect(read('en')).toEqual({ main: { text: 'Good morning', language: 'en' }, settled: true });
  });

  it.each([
    ['untranslated', { untranslated: ['ja'] }],
    ['uncertain', { uncertain: true, sourceLanguage: 'und' }],
  ])('shows what was said, not an old draft, for a line that ends %s', (mark, changes) => {
    partial({ translations: { ja: 'おは' } });
    log.final(aLine(changes), 1);
    expect(read()).toMatchObject({ main: { text: 'Good morning' }, mark, settled: true });
  });
});

describe('the log', () => {
  it('changes nothing but its own entry for a partial', () => {
    log.final(aLine({ id: 'before' }), 1);
    partial({ offsetMs: 5 });
    const { order, strip, entries } = state();
    const before = entries.get('before');
    partial({ offsetMs: 5, sourceText: 'Good morning, all' });
    expect(state().order).toBe(order);
    expect(state().strip).toBe(strip);
    expect(state().entries.get('before')).toBe(before);
  });

  it('keeps a live final over an older version in a page that was on its way', async () => {
    const translated = aLine({ translations: { ja: 'おはよう' } });
    await log.catchUp(async () => {
      log.final(translated, 2);
      return { lines: [aLine()], cursor: 1, more: false };
    });
    expect(log.finalLines()).toEqual([translated]);
  });

  it('drops partials that came to nothing or were cut off, and never a final', () => {
    log.final(aLine(), 1);
    partial({ id: 'noise' });
    partial({ id: 'open', offsetMs: 1 });
    log.drop('noise');
    log.drop('line');
    expect(state().order).toEqual(['line', 'open']);
    log.interrupt();
    expect([state().order, state().strip.ids]).toEqual([['line'], ['line']]);
  });
});

describe('the strip', () => {
  it('gives two speakers a line each, which stay in their places', () => {
    partial({ id: 'long' });
    log.final(aLine({ id: 'yes', speakerParticipantId: 'bo' }), 1);
    partial({ id: 'long' });
    partial({ id: 'but', speakerParticipantId: 'bo' });
    partial({ id: 'long' });
    expect(state().strip).toEqual({ ids: ['long', 'but'], shared: true });
    partial({ id: 'but', speakerParticipantId: 'bo' });
    expect(state().strip).toEqual({ ids: ['long', 'but'], shared: true });
  });

  it('shows a late line, which the transcript puts in its place', () => {
    for (const offsetMs of [2, 3, 1]) log.final(aLine({ id: `at-${offsetMs}`, offsetMs }), 1);
    expect(state().strip).toEqual({ ids: ['at-3', 'at-1'], shared: false });
    expect(state().order).toEqual(['at-1', 'at-2', 'at-3']);
  });
});

describe('the saved transcript', () => {
  it('holds the time, the speaker, the original and the chosen language', () => {
    const lines = [
      aLine({ offsetMs: 65_000, translations: { ja: 'おはよう', zh: '早上好' } }),
      aLine({ offsetMs: 3_600_000, sourceText: 'Hej', sourceLanguage: 'und', uncertain: true }),
    ];
    expect(transcriptText({ heading: ['Weekly sync'], lines, language: 'ja', nameOf: () => 'Ann' })).toBe(
      'Weekly sync\n\n[1:05] Ann\nGood morning\nおはよう\n\n[1:00:00] Ann (?)\nHej\n',
    );
    expect(clockTime(-5)).toBe('0:00');
  });

  it('is named after any title, safely', () => {
    const day = new Date(2027, 0, 6);
    expect(transcriptFileName('../定例: Q1/Q2?', day)).toBe('定例 Q1 Q2 2027-01-06.txt');
    expect(Buffer.byteLength(transcriptFileName('😀'.repeat(80), day))).toBeLessThanOrEqual(255);
  });
});
