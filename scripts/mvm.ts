// The `mvm` command in a checkout, where the web app is built from its source when a command needs it.
import { runMvm } from '../apps/server/src/cli/program.ts';

await runMvm(async () => {
  const { exportApp } = await import('./setup/export-app.ts');
  return exportApp('web');
});
