import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { tempFolder } from '../../downloads/testing/loopback.ts';
import { explained } from './load-failure.ts';
import { openLocalEngine } from './local-engine.ts';

afterEach(() => vi.unstubAllEnvs());

const libstdcxx = process.report.getReport().sharedObjects.find((path) => path.includes('libstdc++'));

async function failureToOpen() {
  const path = join(await tempFolder(), 'model.gguf');
  await writeFile(path, 'This is not a model.');
  return (await openLocalEngine({ path, threads: 1 }).catch((error) => error)).message;
}

test.runIf(libstdcxx && process.arch === 'x64')('a libstdc++ that is too old is named, with a remedy', async () => {
  const folder = await tempFolder();
  const older = (await readFile(libstdcxx, 'latin1')).replaceAll('GLIBCXX_3.4.30', 'GLIBCXX_3.4.__');
  await writeFile(join(folder, 'libstdc++.so.6'), older, 'latin1');
  vi.stubEnv('LD_LIBRARY_PATH', folder);
  expect(await failureToOpen()).toMatch(/^llama\.cpp needs GLIBCXX 3\.4\.30, .*libstdc\+\+.*LD_LIBRARY_PATH$/);
});

test('a bad model is not blamed on the system', async () => {
  expect(await failureToOpen()).toMatch(/^(?!.*GLIBC).*GGUF/i);
});

test.each([
  ["/lib64/libc.so.6: version `GLIBC_2.34' not found (required by /x/libggml-base.so)", /GLIBC 2\.34.*newer system/],
  ['libgomp.so.1: cannot open shared object file: No such file or directory', /can't load: libgomp\.so\.1/],
])('another complaint is not blamed on libstdc++: %s', (complaint, message) => {
  expect(explained(complaint)).toMatch(message);
  expect(explained(complaint)).not.toContain('libstdc++');
});
