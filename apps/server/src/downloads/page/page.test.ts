import { gapLine } from '@mvm/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pageParts } from './page.ts';

const AT = '2027-01-06T09:00:00.000Z';

const line = (second, sourceText, fields = {}) => ({
  speakerParticipantId: 'ann',
  sourceLanguage: 'en',
  translations: {},
  isFinal: true,
  offsetMs: second * 1000,
  sourceText,
  ...fields,
});

function page({ title = 'Weekly sync', languages = ['en', 'ja'], words, name = 'Ann', ...everything }) {
  const request = { kind: 'html', language: languages[0], locale: 'en', timeZone: 'Asia/Tokyo', words };
  const names = new Map([['ann', name]]);
  const whole = { lines: [], chat: [], files: [], names, transcribing: false, ...everything };
  return [...pageParts({ title, languages, createdAt: AT, startedAt: AT, until: null }, request, whole)].join('');
}

const passagesOf = (html) =>
  [...html.matchAll(/<p class="(original|translation)" lang="(.+?)" dir="(.+?)">(.*?)<\/p>/gs)].map(
    ([, role, lang, dir, text]) => `${role[0]} ${lang} ${dir} ${text.replace(/<.*?>/g, '')}`,
  );

test('lines join into paragraphs in every language, until the speaker, language or pace changes', () => {
  const lines = [
    line(2, 'Two.', { translations: { ja: '二。', ar: 'اثنان.' } }),
    line(0, 'One.', { translations: { ja: '一。' } }),
    line(3, 'Taken back', { withdrawn: true }),
    line(4, 'Zoom جيد', { sourceLanguage: 'ar', translations: { en: 'Zoom is good', ja: 'Zoomは良い' } }),
    gapLine({ speakerParticipantId: 'ann', offsetMs: 5000 }, { durationMs: 12_000 }),
    line(20, 'Habari', { sourceLanguage: 'und', uncertain: true }),
    line(21, 'Hallo', { sourceLanguage: 'de', translations: { en: 'Hello' } }),
  ];
  const html = page({ languages: ['ja', 'en', 'ar'], lines });
  expect(passagesOf(html)).toEqual([
    ...['t ja ltr 一。二。', 'o en ltr One. Two.', 't ar rtl (not translated) اثنان.'],
    ...['t ja ltr Zoomは良い', 't en ltr Zoom is good', 'o ar rtl Zoom جيد'],
    'o und ltr Habari',
    ...['o de ltr Hallo', 't ja ltr (not translated)', 't en ltr Hello', 't ar rtl (not translated)'],
  ]);
  expect(html).toContain('(captions missing for 0:12)</bdi></th>');
  expect(passagesOf(page({ languages: ['en'], lines: [line(0, 'A.'), line(60, 'B.')] }))).toHaveLength(2);
});

test('a price typed in chat is there, at the reader’s time of day', () => {
  const html = page({ chat: [{ senderParticipantId: 'gone', sentAt: AT, text: '¥3,000\n× 12', translations: {} }] });
  expect(passagesOf(html)).toEqual(['o und ltr ¥3,000\n× 12']);
  expect(html).toMatch(/Someone<\/bdi> <span class="time">6:00\sPM/);
});

test('whatever people write, the page has the same tags and attributes', () => {
  function tagsWith(text) {
    const paragraph = { type: 'paragraph', content: [{ type: 'text', text, marks: [{ type: 'bold' }] }] };
    return page({
      title: text,
      name: text,
      words: { chat: text, gap: text, untranslated: text },
      lines: [line(0, text, { translations: { ja: text } }), line(1, text)],
      chat: [{ senderParticipantId: 'ann', sentAt: AT, text, language: 'en', translations: { ja: text } }],
      noteJson: JSON.stringify({ type: 'doc', content: [paragraph] }),
      files: [{ name: text, sizeBytes: 0, uploaderParticipantId: 'ann' }],
    }).match(/<[^>]*>/g);
  }
  const piece = fc.constantFrom(
    '<script>',
    '</title>',
    '</p>',
    '<a href="https://a.test">',
    '"',
    "'",
    '&lt;',
    '<!--',
    '$&',
  );
  const plain = tagsWith('a');
  const property = fc.property(fc.array(piece, { minLength: 1 }), (pieces) => {
    expect(tagsWith(pieces.join(''))).toEqual(plain);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
