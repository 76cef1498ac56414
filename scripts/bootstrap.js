// Installs the dependencies if need be, then runs the file named first, in this same process.
// It runs before anything is installed and on any Node, so it is plain JavaScript that imports only Node's modules.
import { spawn } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

const ROOT = new URL('..', import.meta.url);
const WANTED = new URL('package-lock.json', ROOT);
/** npm writes this last, so an interrupted first install leaves none. */
const INSTALLED = new URL('node_modules/.package-lock.json', ROOT);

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

function isInstalled() {
  if (!existsSync(INSTALLED)) return false;
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn(WANTED)).every(([path, wanted]) => {
    const found = installed[path];
    // Optional packages are mostly other systems' binaries.
    return !path.includes('node_modules/') || (found ? found.version === wanted.version : wanted.optional);
  });
}

/** @returns {Promise<boolean>} */
function install() {
  console.error('Installing dependencies. This takes about a minute, once.');
  // Both follow the lockfile, but `ci` would first delete what a running server is using.
  const command = existsSync(INSTALLED) ? ['install', '--no-save'] : ['ci'];
  const npm = spawn('npm', [...command, ...OVERRIDES, '--no-audit', '--no-fund', '--loglevel=error'], {
    cwd: fileURLToPath(ROOT),
    // Otherwise onnxruntime-node fetches CUDA, which we don't use.
    env: { ...process.env, ONNXRUNTIME_NODE_INSTALL: 'skip' },
    // Standard output belongs to the command's results.
    stdio: ['ignore', 2, 2],
  });
  const stop = () => npm.kill();
  process.on('SIGTERM', stop);
  return new Promise((resolve) => {
    npm.on('error', () => resolve(false));
    npm.on('exit', (code) => {
      process.off('SIGTERM', stop);
      resolve(code === 0);
    });
  });
}

const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  fail(`This needs Node.js 20.19 or later, and found ${process.versions.node}. Get one at https://nodejs.org.`);
}
if (!isInstalled() && !(await install())) {
  fail("The dependencies weren't installed. Mend what npm reports above, then try again.");
}

// From here on the entry sees the arguments that it would if Node had been given it directly.
process.argv.splice(1, 2, fileURLToPath(new URL(process.argv[2] ?? '', ROOT)));
if (process.argv[1]?.endsWith('.ts')) await import(/** @type {string} */ ('tsx'));
await import(pathToFileURL(process.argv[1] ?? '').href);
