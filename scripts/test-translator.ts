import { Problem } from '@mvm/captions';
import { testTranslator } from './test-translator-file.ts';

try {
  console.log(await testTranslator());
} catch (error) {
  if (!(error instanceof Problem)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
