import { execFile } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { cached, cachePath, matchesChecksum, messageOf, Problem } from '@mvm/captions';
import subsetFont from 'subset-font';
import { hashFiles } from '../setup/hash-files.ts';
import { ROOT } from '../setup/run.ts';

const STYLES = ['400Regular', '600SemiBold'];
/** The licence, which must travel with each file, and the family name under which iOS gathers the weights. */
const KEPT_NAMES = [13, 14, 16, 17];

const range = (first: number, last: number) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Spaces, signs, punctuation, the euro, kana and full-width forms. */
const COMMON = String.fromCodePoint(
  ...[0x20, range(0xa0, 0xff), range(0x2010, 0x203b), 0x20ac, 0x22ef, range(0x3000, 0x301f)].flat(),
  ...[range(0x3041, 0x30ff), range(0xff01, 0xff9f)].flat(),
);

/** The two-byte codes of a national encoding, each of which puts its commonest characters first. */
function charactersOf(encoding: string, first: number, last: number): string {
  const decoder = new TextDecoder(encoding);
  return range(first, last)
    .map((code) => decoder.decode(Uint8Array.of(code >> 8, code)))
    .join('');
}

/** Noto has only part of each alphabet, and would draw "Łukasz" in two faces. So the system draws them all. */
const ALPHABETS = /[!-~]|(?=\p{L})[\0-\u1fff]/gu;

/** As dependencies, these would add 126 MB to every install. */
const SOURCES = [
  // Both levels of JIS X 0208 and of GB 2312, since their second has everyday words and many names.
  {
    region: 'JP',
    version: '0.4.4',
    sha256: 'ebdcdfca9a54d3c3d1ca959b026d210cbb796768ca16af40c8a24212213e3800',
    characters: () => charactersOf('euc-jp', 0xa1a1, 0xf4a6),
  },
  {
    region: 'SC',
    version: '0.4.4',
    sha256: 'e18cd1a1fbb95d7c25fc133406dfd1b2b25d718835b51ec23d556dc4b11578a8',
    characters: () => range(0xa1, 0xf7).map(rowOfGb2312).join(''),
  },
  // The first level of Big5.
  {
    region: 'TC',
    version: '0.4.3',
    sha256: 'e7532a3a43a6c660ee0351a167b99fe0da52f20b4940fb3fc067ed7c5bd594bf',
    characters: () => charactersOf('big5', 0xa140, 0xc67e),
  },
];

/** GBK fills the gaps between the rows with rare characters. */
function rowOfGb2312(row: number): string {
  return charactersOf('gbk', (row << 8) + 0xa1, (row << 8) + 0xfe);
}

const run = promisify(execFile);

/** Fetches a package through npm, so that its mirror and proxy apply, and unpacks it into `cwd`. */
async function unpack(source: string, sha256: string, cwd: string): Promise<void> {
  await mkdir(cwd);
  const packed = await run('npm', ['pack', '--loglevel=error', '--prefer-offline', source], { cwd }).catch(
    (error: unknown) => {
      throw new Problem(`Can't fetch ${source} for the phone's fonts. Check the network. ${messageOf(error)}`);
    },
  );
  const archive = join(cwd, packed.stdout.trim());
  if (!(await matchesChecksum(archive, { sha256 }))) {
    throw new Problem(`${source} has the wrong checksum. Check npm's registry, then try again.`);
  }
  await run('tar', ['-xf', archive, '--strip-components=1'], { cwd });
}

/** The folder of the phones' Japanese and Chinese fonts, which are cut once per user. */
export function obtainFonts(): Promise<string> {
  return cached(cachePath('fonts', hashFiles(ROOT, ['scripts/native/fonts.ts'])), async (folder) => {
    console.error("Fetching and cutting the phone's fonts (126 MB)");
    await mkdir(folder);
    for (const { region, version, sha256, characters } of SOURCES) {
      const unpacked = join(dirname(folder), region);
      await unpack(`@expo-google-fonts/noto-sans-${region.toLowerCase()}@${version}`, sha256, unpacked);
      const kept = (COMMON + characters()).replace(ALPHABETS, '');
      for (const style of STYLES) {
        const name = `NotoSans${region}_${style}.ttf`;
        const whole = await readFile(join(unpacked, style, name));
        await writeFile(
          join(folder, name),
          await subsetFont(whole, kept, { preserveNameIds: KEPT_NAMES, noLayoutClosure: true }),
        );
      }
    }
  });
}
