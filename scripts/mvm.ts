// The `mvm` command in a checkout, where the web app is built from its source when a command needs it.
import { runMvm } from '../apps/server/src/cli/program.ts';

await runMvm(async (toServe) => {
  const { buildAndFetch } = await import('./first-start/build-and-fetch.ts');
  return buildAndFetch(toServe);
});
