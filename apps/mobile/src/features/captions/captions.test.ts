import { beforeEach, describe, expect, it } from 'vitest';
import { aLine } from '@/features/call/testing/records';
import { CaptionLog } from './caption-log';
import { scriptOfTags } from './chinese-script';
import { readingOf } from './reading';
import { fold } from './fold';
import { searchFor, splitAtMatches } from './search';
import { loadTraditional } from './traditional';
import { unheardPart } from './unheard';

let log: CaptionLog;
const state = () => log.store.getState();
const liveIds = () => state().live.map(({ id }) => id);
const read = (language = 'ja', convert = undefined) => readingOf(state().entries.get('line'), { language, convert });
const partial = (changes) => log.partial(aLine({ isFinal: false, ...changes }));

beforeEach(() => {
  let now = 0;
  log = new CaptionLog(() => (now += 100));
});

it.each([
  ['We profile the health.', 'We profile the health status.', 'status.'],
  ['It is health', 'It is healthy food', 'It is healthy food'],
  ['I read books.', 'I didn’t read books at all.', 'I didn’t read books at all.'],
  ['読書を全く', '読書を全くしていませんでした', 'していませんでした'],
])('after “%s”, a screen reader is given of “%s” only “%s”', (heard, text, rest) => {
  expect(unheardPart(text, heard)).toBe(rest);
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

  it('never goes back to the original while a line is partial', () => {
    const languages = [
      {},
      { translations: { ja: 'おは' } },
      { sourceLanguage: 'und', uncertain: true },
      { sourceLanguage: 'ja', sourceText: 'おはよ' },
      {},
    ].map((changes) => {
      partial(changes);
      return read().main.language;
    });
    expect(languages).toEqual(['en', 'ja', 'ja', 'ja', 'ja']);
  });

  it('shows no old translation beside a correction, and nothing of a withdrawn line', () => {
    partial({ translations: { ja: 'おは' } });
    log.final(aLine({ sourceText: 'Good evening', corrected: true }), 1);
    expect(read()).toEqual({ main: { text: 'Good evening', language: 'en' }, mark: 'translating', settled: false });
    log.final(aLine({ sourceText: '', withdrawn: true }), 2);
    expect(read()).toEqual({ main: { text: '', language: 'en' }, settled: true });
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
    const { order, live, entries } = state();
    const before = entries.get('before');
    partial({ offsetMs: 5, sourceText: 'Good morning, all' });
    expect(state().order).toBe(order);
    expect(state().live).toBe(live);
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
    log.drop(null);
    expect(state().order).toEqual(['line']);
    partial({ id: 'later', offsetMs: 2 });
    log.interrupt();
    expect([state().order, liveIds()]).toEqual([['line'], ['line']]);
  });

  it('shows a late line, which the transcript puts in its place', () => {
    for (const offsetMs of [2, 3, 1]) log.final(aLine({ id: `at-${offsetMs}`, offsetMs }), 1);
    expect(liveIds()).toEqual(['at-2', 'at-3', 'at-1']);
    expect(state().order).toEqual(['at-1', 'at-2', 'at-3']);
  });
});

describe('after a spell in another app', () => {
  const page = (lines) => async () => ({ lines, cursor: 9, more: false });
  const [seen, own, missed, later] = ['seen', 'own', 'missed', 'later'].map((id, offsetMs) =>
    aLine({ id, offsetMs, speakerParticipantId: id === 'own' ? 'me' : 'ann' }),
  );
  beforeEach(async () => {
    await log.catchUp(page([seen]));
    log.lookAway('me');
  });

  it('the first line that someone else finished meanwhile is marked', () => {
    for (const line of [own, missed, later]) log.final(line, 10);
    expect(state().firstMissedId).toBeUndefined();
    log.lookBack();
    expect(state().firstMissedId).toBe('missed');
  });

  it('it is marked once it has been fetched, if the connection was down', async () => {
    log.interrupt();
    log.lookBack();
    log.final(later, 11);
    await log.catchUp(page([missed]));
    expect(state().firstMissedId).toBe('missed');
  });

  it('nothing is marked if nothing was said, even after a later outage', async () => {
    log.lookBack();
    log.final(missed, 10);
    log.interrupt();
    await log.catchUp(page([later]));
    expect(state().firstMissedId).toBeUndefined();
  });
});

describe('Chinese scripts', () => {
  it.each([
    [['zh-TW'], 'zh-Hant'],
    [['en-US', 'zh_HK'], 'zh-Hant'],
    [['zh-Hant-CN'], 'zh-Hant'],
    [['zh-Hans-HK'], 'zh-Hans'],
    [['zh-CN', 'zh-TW'], 'zh-Hans'],
    [['en-HK'], 'zh-Hans'],
  ])('a device set to %j starts with %s', (tags, script) => expect(scriptOfTags(tags)).toBe(script));

  it('converts Chinese and never Japanese, and finds either script', async () => {
    const convert = await loadTraditional();
    log.final(aLine({ sourceLanguage: 'ja', sourceText: '国の会議', translations: { zh: '国家的会议' } }), 1);
    expect(read('zh', convert)).toMatchObject({
      main: { text: '國家的會議', language: 'zh-Hant' },
      original: { text: '国の会議', language: 'ja' },
    });
    const matches = searchFor({ language: 'zh', convert });
    const found = ['國家', '国家', '國の'].map((query) => matches(state().entries.get('line'), query));
    expect(found).toEqual([true, true, false]);
  });
});

it.each([
  ['Café, CAFE', 'ｃａｆｅ', ['', 'Café', ', ', 'CAFE', '']],
  ['😀ｶﾞｲﾄﾞです', 'ガイド', ['😀', 'ｶﾞｲﾄﾞ', 'です']],
  ['ガイド', 'カイト', ['ガイド']],
  ['오늘 회의', '회의', ['오늘 ', '회의', '']],
])('a search of “%s” for “%s” marks the words as they are written', (text, typed, pieces) => {
  expect(splitAtMatches(text, fold(typed))).toEqual(pieces);
});
