import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { create } from 'fontkitten';
import { beforeAll, describe, expect, it } from 'vitest';
import { writeTraditionalChinese } from '../../apps/mobile/traditional-chinese.config.js';
import { ROOT } from '../setup/run.ts';

const APP = join(ROOT, 'apps/mobile');
const CATALOGUES = { JP: 'locales/ja', SC: 'locales/zh', TC: '.locales/zh-Hant' };

beforeAll(writeTraditionalChinese);

describe.each(['400Regular', '600SemiBold'])('Noto Sans %s', (style) => {
  const fontOf = (region) => create(readFileSync(join(APP, `assets/fonts/NotoSans${region}_${style}.ttf`)));

  it.each(Object.entries(CATALOGUES))('%s has every character of %s', (region, path) => {
    const folder = join(APP, 'src/config', path);
    const words = readdirSync(folder).flatMap((name) =>
      Object.values(JSON.parse(readFileSync(join(folder, name), 'utf8'))),
    );
    const font = fontOf(region);
    const missing = [...new Set(words.join(''))].filter(
      (each) => /\S/.test(each) && !font.hasGlyphForCodePoint(each.codePointAt(0)),
    );
    expect(missing).toEqual([]);
    expect(font.getName('license')).toContain('SIL Open Font License');
  });

  it('draws one character in three ways', () => {
    const outlines = Object.keys(CATALOGUES).map((region) => fontOf(region).glyphsForString('骨')[0].path.toSVG());
    expect(new Set(outlines).size).toBe(3);
  });
});
