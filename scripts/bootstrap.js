// Installs the dependencies if need be, then runs the file named first, in this same process.
// It runs before anything is installed and on any Node, so it is plain JavaScript that imports only Node's modules.
import { spawn } from 'node:child_process';
import { copyFileSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const ROOT = new URL('..', import.meta.url);
const WANTED = new URL('package-lock.json', ROOT);
/** npm writes this last, so an interrupted first install leaves none. */
const INSTALLED = new URL('node_modules/.package-lock.json', ROOT);
/** The lockfile from which the server's part was installed. */
const SERVER_INSTALLED = new URL('node_modules/.server-lock.json', ROOT);

/** These start without the app's half of the packages, so downloads can run while that is installed. */
const NEED_NO_APP = ['scripts/launch.js', 'scripts/test-translator.ts'];
const SERVER_PART = ['--workspace=apps/server', '--workspace=packages', '--include-workspace-root'];
/** npm hands its flags down to scripts, as in `npm pack --dry-run`. */
const OVERRIDES = ['--include=dev', '--no-dry-run', '--no-global'];

/** @param {string} message */
function fail(message) {
  console.error(message);
  process.exit(1);
}

/** @param {URL} lockfile */
function packagesIn(lockfile) {
  /** @type {unknown} */
  const lock = JSON.parse(readFileSync(lockfile, 'utf8'));
  return /** @type {{ packages: Record<string, { version?: string, optional?: boolean }> }} */ (lock).packages;
}

/** @param {string[]} command */
async function runNpm(...command) {
  const npm = spawn('npm', [...command, ...OVERRIDES, '--no-audit', '--no-fund', '--loglevel=error'], {
    cwd: fileURLToPath(ROOT),
    // Otherwise onnxruntime-node fetches CUDA, which we don't use.
    env: { ...process.env, ONNXRUNTIME_NODE_INSTALL: 'skip' },
    // Its errors come on standard error.
    stdio: ['ignore', 'ignore', 2],
  });
  const stop = () => npm.kill();
  process.on('SIGTERM', stop);
  /** @type {unknown} */
  const code = await new Promise((resolve) => npm.on('error', resolve).on('exit', resolve));
  process.off('SIGTERM', stop);
  if (code !== 0) fail("The dependencies weren't installed. Mend what npm reports above, then try again.");
}

async function installAll() {
  if (!existsSync(INSTALLED)) {
    console.error('Installing dependencies.');
    return runNpm('ci');
  }
  const installed = packagesIn(INSTALLED);
  const wanted = Object.entries(packagesIn(WANTED)).filter(([path]) => path.includes('node_modules/'));
  // Optional packages are mostly other systems' binaries.
  const isCurrent = wanted.every(([path, { version, optional }]) =>
    installed[path] ? installed[path].version === version : optional,
  );
  if (isCurrent) return;
  console.error('Installing dependencies.');
  // npm would take a package that an interrupted install left half unpacked for a whole one.
  for (const [path] of wanted) if (!installed[path]) rmSync(new URL(path, ROOT), { recursive: true, force: true });
  // Both follow the lockfile, but `ci` would first delete what a running server is using.
  await runNpm('install', '--no-save');
}

async function installServer() {
  if (existsSync(SERVER_INSTALLED) && readFileSync(SERVER_INSTALLED).equals(readFileSync(WANTED))) return;
  if (existsSync(INSTALLED)) return installAll();
  console.error("Installing the server's dependencies. A first start takes a few minutes.");
  await runNpm('ci', ...SERVER_PART);
  copyFileSync(WANTED, SERVER_INSTALLED);
}

const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  fail(`This needs Node.js 20.19 or later, and found ${process.versions.node}. Get one at https://nodejs.org.`);
}
const [, , entry = ''] = process.argv;
await (NEED_NO_APP.includes(entry) ? installServer() : installAll());

// From here on the entry sees the arguments that it would if Node had been given it directly.
process.argv.splice(1, 2, fileURLToPath(new URL(entry, ROOT)));
if (entry.endsWith('.ts')) await import(/** @type {string} */ ('tsx'));
await import(new URL(entry, ROOT).href);
