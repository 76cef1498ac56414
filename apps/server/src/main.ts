import { runMvm } from './cli/program.ts';

await runMvm();
