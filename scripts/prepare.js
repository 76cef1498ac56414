// npm runs this to pack the project or install it from Git, but also after installing the checkout's dependencies.
import { fileURLToPath } from 'node:url';
import { resolve } from 'node:path';

const { npm_command: command = '', npm_config_local_prefix: project = '', npm_config_global: isGlobal } = process.env;
const isOwnProject = resolve(project) === resolve(fileURLToPath(new URL('..', import.meta.url)));

if (isGlobal || !isOwnProject || ['pack', 'publish'].includes(command)) {
  process.argv.push('scripts/bundle/for-package.ts');
  await import('./bootstrap.js');
}
