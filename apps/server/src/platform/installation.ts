import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import manifest from '../../../../package.json' with { type: 'json' };

const ROOT = fileURLToPath(new URL('../../../..', import.meta.url));
/** npm never packs a lockfile. */
export const IS_CHECKOUT = existsSync(join(ROOT, 'package-lock.json'));

export const PACKAGE_DIR = join(ROOT, 'dist', 'package');
export const PACKAGED_WEB_DIR = join(PACKAGE_DIR, 'web');
export const WEB_DIR = IS_CHECKOUT ? join(ROOT, 'apps', 'mobile', 'dist', 'web') : PACKAGED_WEB_DIR;

/** An upgrade replaces an installed package's folder, so no data is kept there. */
export const DEFAULT_DATA_DIR = IS_CHECKOUT ? join(ROOT, 'data') : envPaths(manifest.name, { suffix: '' }).data;
