// Installs the dependencies if need be, then runs the file named first, in this same process.
// It runs before anything is installed and on any Node, so it is plain JavaScript that imports only Node's modules.
import { spawn, spawnSync } from 'node:child_process';
import { closeSync, constants, existsSync, mkdirSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const ROOT = new URL('..', import.meta.url);
const WANTED = new URL('package-lock.json', ROOT);
/** npm writes this last, so an interrupted first install leaves none. */
const INSTALLED = new URL('node_modules/.package-lock.json', ROOT);
/** Both of those as they were once the server's part was installed. Any later install outdates it. */
const SERVER_INSTALLED = new URL('node_modules/.server-part', ROOT);
/**
 * A named pipe that we and npm keep open while installing. Unlike a file, it is held for just as long as either lives,
 * and after Ctrl-C npm outlives us, to undo its work.
 */
const LOCK = new URL('dist/installing', ROOT);
const POLL_MS = 500;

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

/** The packages that are missing, or in another version than the lockfile's. */
function outdated() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn(WANTED)).flatMap(([path, { version, optional }]) => {
    const found = installed[path];
    if (!path.includes('node_modules/') || (found && found.version === version)) return [];
    // Optional packages are mostly other systems' binaries.
    return [{ path, isNeeded: Boolean(found) || !optional }];
  });
}

const bothLockfiles = () => Buffer.concat([readFileSync(WANTED), readFileSync(INSTALLED)]);

/** @param {boolean} needsApp */
function isInstalled(needsApp) {
  if (!existsSync(INSTALLED)) return false;
  if (!needsApp && existsSync(SERVER_INSTALLED) && readFileSync(SERVER_INSTALLED).equals(bothLockfiles())) return true;
  return !outdated().some(({ isNeeded }) => isNeeded);
}

function isLocked() {
  try {
    // A pipe opens for writing only while it has a reader.
    closeSync(openSync(LOCK, constants.O_WRONLY | constants.O_NONBLOCK));
    return true;
  } catch {
    return false;
  }
}

/** Waits for any other install. Gives the open lock, unless the disk can't have named pipes. */
async function takeLock() {
  if (isLocked()) console.error('Waiting for another install to end.');
  mkdirSync(new URL('.', LOCK), { recursive: true });
  for (;;) {
    spawnSync('mkfifo', [fileURLToPath(LOCK)]);
    if (!isLocked()) break;
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
  return existsSync(LOCK) ? openSync(LOCK, constants.O_RDONLY | constants.O_NONBLOCK) : undefined;
}

/**
 * @param {string[]} command
 * @param {number} [lock]
 */
async function runNpm(command, lock) {
  const npm = spawn('npm', [...command, ...OVERRIDES, '--no-audit', '--no-fund', '--loglevel=error'], {
    cwd: fileURLToPath(ROOT),
    // Otherwise onnxruntime-node fetches CUDA, which we don't use.
    env: { ...process.env, ONNXRUNTIME_NODE_INSTALL: 'skip' },
    // Its errors come on standard error.
    stdio: ['ignore', 'ignore', 2, lock],
  });
  const stop = () => npm.kill();
  process.on('SIGTERM', stop);
  /** @type {unknown} */
  const code = await new Promise((resolve) => npm.on('error', resolve).on('exit', resolve));
  process.off('SIGTERM', stop);
  if (code !== 0) fail("The dependencies weren't installed. Mend what npm reports above, then try again.");
}

/**
 * @param {boolean} needsApp
 * @param {number} [lock]
 */
async function install(needsApp, lock) {
  if (!needsApp && !existsSync(INSTALLED)) {
    console.error("Installing the server's dependencies. A first start takes a few minutes.");
    await runNpm(['ci', ...SERVER_PART], lock);
    writeFileSync(SERVER_INSTALLED, bothLockfiles());
    return;
  }
  console.error('Installing dependencies.');
  if (!existsSync(INSTALLED)) return runNpm(['ci'], lock);
  // npm would take a package that an interrupted install left half unpacked for a whole one.
  for (const { path } of outdated()) rmSync(new URL(path, ROOT), { recursive: true, force: true });
  // Both follow the lockfile, but `ci` would first delete what a running server is using.
  await runNpm(['install', '--no-save'], lock);
}

const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  fail(`This needs Node.js 20.19 or later, and found ${process.versions.node}. Get one at https://nodejs.org.`);
}
const [, , entry = ''] = process.argv;
const needsApp = !NEED_NO_APP.includes(entry);
if (!isInstalled(needsApp)) {
  const lock = await takeLock();
  if (!isInstalled(needsApp)) await install(needsApp, lock);
  rmSync(LOCK, { force: true });
  if (lock !== undefined) closeSync(lock);
}

// From here on the entry sees the arguments that it would if Node had been given it directly.
process.argv.splice(1, 2, fileURLToPath(new URL(entry, ROOT)));
if (entry.endsWith('.ts')) await import(/** @type {string} */ ('tsx'));
await import(new URL(entry, ROOT).href);
