// Copies the cut fonts into the folder that is named. The app's font plugin runs this during `expo prebuild`.
import { cp } from 'node:fs/promises';
import { runToExit } from '../../apps/server/src/cli/exit.ts';
import { obtainFonts } from './fonts.ts';

await runToExit(async () => cp(await obtainFonts(), process.argv[2] ?? '', { recursive: true }));
