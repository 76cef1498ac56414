// Runs the checkout's `mvm` from its bundle. It is JavaScript because tsx's import hooks would slow all that follows.
import { require as requireTypeScript } from 'tsx/cjs/api';

if (process.env.MVM_FROM_SOURCE) {
  await import(/** @type {string} */ ('tsx'));
  await import('./mvm.ts');
} else {
  /** @type {unknown} */
  const current = requireTypeScript('./bundle/current.ts', import.meta.url);
  await import(await /** @type {typeof import('./bundle/current.ts')} */ (current).currentBundle());
}
