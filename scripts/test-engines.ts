import { runToExit } from '../apps/server/src/cli/exit.ts';
import { obtainEngines } from './setup/engines.ts';

await runToExit(() => obtainEngines({ required: true }));
