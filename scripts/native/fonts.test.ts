import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { create } from 'fontkitten';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { writeTraditionalChinese } from '../../apps/mobile/traditional-chinese.config.js';
import { ROOT } from '../setup/run.ts';
import { obtainFonts } from './fonts.ts';

const APP = join(ROOT, 'apps/mobile');
const CATALOGUES = { JP: 'locales/ja', SC: 'locales/zh', TC: '.locales/zh-Hant' };

const bothCases = (letters) => [...letters, ...letters.toUpperCase()];
const toned = (vowels) =>
  [...vowels].flatMap((vowel) => [...'\u0300\u0301\u0303\u0309\u0323'].map((tone) => vowel + tone));
const span = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index));

const IN_INTER = [
  ...bothCases('abcdefghijklmnopqrstuvwxyz0123456789àáâãäåæçèéêëìíîïñòóôõöœùúûüÿß'),
  // Polish, Turkish and Vietnamese.
  ...bothCases(`ąćęłńśźżğıİşăđơư${toned('aăâeêioôơuưy').join('').normalize()}`),
  // Russian, and the letters that Ukrainian and Kazakh names add.
  ...bothCases(`${span(0x430, 0x44f).join('')}ёієїґәғқңөұүһ`),
];
/** Arabic, Devanagari, Thai and some Hangul. */
const IN_SYSTEM = [...span(0x621, 0x6d3), ...span(0x900, 0x963), ...span(0xe01, 0xe3a), ...span(0xac00, 0xacff)];

const has = (font) => (letter) => font.hasGlyphForCodePoint(letter.codePointAt(0));

let cut;
beforeAll(async () => {
  writeTraditionalChinese();
  cut = await obtainFonts();
}, 300_000);

describe.each(['400Regular', '600SemiBold'])('Noto Sans %s', (style) => {
  const fontOf = (region) => create(readFileSync(join(cut, `NotoSans${region}_${style}.ttf`)));

  it.each(Object.entries(CATALOGUES))('%s has every character of %s but its Latin', (region, path) => {
    const folder = join(APP, 'src/config', path);
    const words = readdirSync(folder).flatMap((name) =>
      Object.values(JSON.parse(readFileSync(join(folder, name), 'utf8'))),
    );
    const font = fontOf(region);
    const missing = [...new Set(words.join(''))].filter(
      (each) => /[^\s!-~\p{Script=Latin}]/u.test(each) && !has(font)(each),
    );
    expect(missing).toEqual([]);
    expect(font.getName('license')).toContain('SIL Open Font License');
  });

  it('draws one character in three ways', () => {
    const outlines = Object.keys(CATALOGUES).map((region) => fontOf(region).glyphsForString('骨')[0].path.toSVG());
    expect(new Set(outlines).size).toBe(3);
  });

  it.each(Object.keys(CATALOGUES))('%s leaves every alphabet whole to the system', (region) => {
    expect([...IN_INTER, ...'αβγΩ', ...IN_SYSTEM].filter(has(fontOf(region)))).toEqual([]);
  });
});

describe('Inter has Latin and Cyrillic whole, and no part of a script that the system draws', () => {
  afterAll(() => vi.unstubAllGlobals());

  it.each(['400Regular', '600SemiBold', '700Bold'])('on phones, in %s', (style) => {
    const font = create(readFileSync(join(ROOT, `node_modules/@expo-google-fonts/inter/${style}/Inter_${style}.ttf`)));
    expect([...IN_INTER, ...IN_SYSTEM].filter(has(font))).toEqual(IN_INTER);
  });

  it('on the web, in every weight', async () => {
    const faces = [];
    vi.stubGlobal('document', { fonts: { add: (face) => faces.push(face) } });
    vi.stubGlobal('FontFace', function (_family, source, { weight, unicodeRange }) {
      const ranges = unicodeRange.split(',').map((each) =>
        each
          .slice(2)
          .split('-')
          .map((hex) => parseInt(hex, 16)),
      );
      const font = create(readFileSync(join(ROOT, /node_modules.+woff2/.exec(source)[0])));
      const isAsked = (code) => ranges.some(([first, last = first]) => first <= code && code <= last);
      return { weight, draws: (letter) => isAsked(letter.codePointAt(0)) && has(font)(letter) };
    });
    await import('../../apps/mobile/src/config/fonts.web.ts');

    for (const wanted of ['400', '600', '700']) {
      const isDrawn = (letter) => faces.some(({ weight, draws }) => weight === wanted && draws(letter));
      expect([...IN_INTER, ...IN_SYSTEM].filter(isDrawn), wanted).toEqual(IN_INTER);
    }
  });
});
