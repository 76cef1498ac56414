import { expect, test } from 'vitest';
import server from '../../apps/server/package.json' with { type: 'json' };
import lock from '../../package-lock.json' with { type: 'json' };
import captions from '../../packages/captions/package.json' with { type: 'json' };
import root from '../../package.json' with { type: 'json' };
import { noticesFor } from './notices.ts';

const locked = Object.entries(lock.packages).filter(([path, { link }]) => path.includes('node_modules/') && !link);

test('what the package leaves for npm to install is what the server is tested with', () => {
  expect({ ...captions.dependencies, ...server.dependencies }).toMatchObject(root.dependencies);
});

test('llama.cpp’s builds are those of the bundled node-llama-cpp, which takes no other', () => {
  expect(lock.packages['node_modules/node-llama-cpp'].optionalDependencies).toMatchObject(root.optionalDependencies);
});

test('allowScripts rules on each install script, and on nothing else', () => {
  const names = locked.filter(([, each]) => each.hasInstallScript).map(([path]) => path.split('node_modules/').at(-1));
  expect(new Set(Object.keys(root.allowScripts))).toEqual(new Set(names));
});

test('the notices name the GPL decoder, as something that is not in the package', () => {
  expect(noticesFor([])).toMatch(/not in this package.*@audio\/decode-aac \S+ GPL-2\.0/s);
});
