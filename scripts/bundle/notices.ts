import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../../package.json' with { type: 'json' };
import { ROOT } from '../setup/run.ts';

const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const NOTICE_FILE = /^(licen[cs]e|notice|copying)/i;

function noticeOf(folder: string): string {
  const read = (file: string) => readFileSync(join(ROOT, folder, file), 'utf8');
  const { name, version, license } = JSON.parse(read('package.json')) as Record<string, string | undefined>;
  const files = readdirSync(join(ROOT, folder), { withFileTypes: true });
  const texts = files.filter((file) => file.isFile() && NOTICE_FILE.test(file.name)).map((file) => read(file.name));
  return [['=====', name, version, license].join(' '), ...texts].join('\n\n');
}

const BESIDE = 'What follows is not in this package. npm installs it beside the package, on its own terms.';

/** The licences of the libraries that these files belong to, and then of those that are left for npm to install. */
export function noticesFor(files: string[]): string {
  const folders = new Set(files.flatMap((file) => PACKAGE_FOLDER.exec(file)?.[0] ?? []));
  const beside = Object.keys(manifest.dependencies).map((name) => noticeOf(`node_modules/${name}`));
  return [...[...folders].sort().map(noticeOf), BESIDE, ...beside].join('\n\n');
}
