import { runToExit } from '../apps/server/src/cli/exit.ts';
import { exportApp } from './setup/export-app.ts';

await runToExit(() => exportApp('web'));
