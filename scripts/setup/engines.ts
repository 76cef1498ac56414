import { Problem } from '@mvm/captions';
import { missingEngines } from '../../apps/server/src/testing/engines/programs.ts';
import { installFromCondaForge } from './conda.ts';

/** Installs what the tests of many machines run on. */
export async function obtainEngines(): Promise<void> {
  for (const engine of missingEngines()) await installFromCondaForge(engine);
  const missing = missingEngines().join(', ');
  if (missing) throw new Problem(`The tests lack ${missing}. Put them on PATH, or install micromamba to fetch them.`);
}
