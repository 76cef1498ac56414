// Builds what `npm pack` takes: see `files` in package.json.
import { cp, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { runToExit } from '../../apps/server/src/cli/exit.ts';
import { PACKAGE_DIR, PACKAGED_WEB_DIR } from '../../apps/server/src/platform/installation.ts';
import { exportApp } from '../setup/export-app.ts';
import { ROOT } from '../setup/run.ts';
import { bundle } from './bundle.ts';
import { copyLibraryFiles } from './library-files.ts';
import { noticesFor } from './notices.ts';

const LOCATIONS = { root: relative(PACKAGE_DIR, ROOT), libraries: 'libraries' };

await runToExit(async () => {
  const web = await exportApp('web');
  await rm(PACKAGE_DIR, { recursive: true, force: true });
  const files = await bundle('apps/server/src/main.ts', PACKAGE_DIR, LOCATIONS);
  await copyLibraryFiles(join(PACKAGE_DIR, LOCATIONS.libraries));
  await cp(web, PACKAGED_WEB_DIR, { recursive: true });
  await writeFile(join(PACKAGE_DIR, 'NOTICES.txt'), noticesFor(files));
});
