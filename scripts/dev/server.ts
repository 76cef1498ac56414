// `mvm` with no web build. Its pages, and so its invitations, lead on to the same path in the app that reloads.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runMvm } from '../../apps/server/src/cli/program.ts';
import { ROOT } from '../setup/run.ts';

const port = process.env.FRONT_PORT ?? '';

await runMvm(async () => {
  const folder = join(ROOT, 'dist', 'dev', port);
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 'index.html'), '<script src="/onward.js"></script>');
  await writeFile(join(folder, 'onward.js'), `location.port = ${port};`);
  return folder;
});
