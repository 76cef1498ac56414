import { runToExit } from '../apps/server/src/cli/exit.ts';
import { obtainEngines } from './setup/engines.ts';
import { obtainNetworkTools } from './setup/network-tools.ts';

await runToExit(async () => {
  await obtainEngines();
  await obtainNetworkTools({ required: true });
});
