// Writes apps/mobile/assets/fonts. Its files are committed, since their sources would add 126 MB to every install.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { ROOT } from '../setup/run.ts';

const FONTS = join(ROOT, 'apps/mobile/assets/fonts');
const STYLES = ['400Regular', '600SemiBold'];
/** The licence, which must travel with each file, and the family name under which iOS gathers the weights. */
const KEPT_NAMES = [13, 14, 16, 17];

const range = (first: number, last: number) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Latin letters, punctuation, the euro, kana and full-width forms. */
const COMMON = String.fromCodePoint(
  ...[range(0x20, 0x17f), range(0x2010, 0x203b), 0x20ac, 0x22ef, range(0x3000, 0x301f)].flat(),
  ...[range(0x3041, 0x30ff), range(0xff01, 0xff9f)].flat(),
);

/** The two-byte codes of a national encoding, each of which puts its commonest characters first. */
function charactersOf(encoding: string, first: number, last: number): string {
  const decoder = new TextDecoder(encoding);
  return range(first, last)
    .map((code) => decoder.decode(Uint8Array.of(code >> 8, code)))
    .join('');
}

const SOURCES = [
  // Both levels of JIS X 0208 and of GB 2312, since their second has everyday words and many names.
  { region: 'JP', version: '0.4.4', characters: charactersOf('euc-jp', 0xa1a1, 0xf4a6) },
  { region: 'SC', version: '0.4.4', characters: range(0xa1, 0xf7).map(rowOfGb2312).join('') },
  // The first level of Big5.
  { region: 'TC', version: '0.4.3', characters: charactersOf('big5', 0xa140, 0xc67e) },
];

/** GBK fills the gaps between the rows with rare characters. */
function rowOfGb2312(row: number): string {
  return charactersOf('gbk', (row << 8) + 0xa1, (row << 8) + 0xfe);
}

mkdirSync(FONTS, { recursive: true });
for (const { region, version, characters } of SOURCES) {
  const cwd = mkdtempSync(join(tmpdir(), 'mvm-fonts-'));
  const source = `@expo-google-fonts/noto-sans-${region.toLowerCase()}@${version}`;
  const archive = execFileSync('npm', ['pack', '--silent', source], { cwd, encoding: 'utf8' }).trim();
  execFileSync('tar', ['-xf', archive, '--strip-components=1'], { cwd });
  for (const style of STYLES) {
    const name = `NotoSans${region}_${style}.ttf`;
    const options = { preserveNameIds: KEPT_NAMES, noLayoutClosure: true };
    writeFileSync(
      join(FONTS, name),
      await subsetFont(readFileSync(join(cwd, style, name)), COMMON + characters, options),
    );
  }
  copyFileSync(join(cwd, 'LICENSE_FONT'), join(FONTS, 'OFL.txt'));
  rmSync(cwd, { recursive: true });
}
