import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';
import { obtainBrowser } from '../../scripts/setup/browser.ts';

const isRoot = process.getuid?.() === 0;
export const UNSHARE = ['unshare', '--net', ...(isRoot ? [] : ['--map-root-user'])];
const CABLE = ['ip', 'link', 'add', 'lan0', 'type', 'veth', 'peer', 'name', 'lan1'];

export const canMakeLan = () => spawnSync(UNSHARE[0], [...UNSHARE.slice(1), ...CABLE]).status === 0;

/** A network namespace, which lasts until its holder's input closes, so it can't outlive the test. */
export async function makeMachine(unshare: string[]) {
  const holder = spawn(unshare[0], [...unshare.slice(1), 'sh', '-c', 'echo && exec cat']);
  await once(holder.stdout, 'data');
  /** Put before a command, this runs it on that machine. */
  const launcher = [
    'nsenter',
    `--target=${holder.pid}`,
    '--net',
    ...(isRoot ? [] : ['--user', '--preserve-credentials']),
  ];
  return {
    pid: holder.pid,
    launcher,
    run: (...command: string[]) => execFileSync(launcher[0], [...launcher.slice(1), ...command]),
    close: () => holder.stdin.end(),
  };
}

export type Machine = Awaited<ReturnType<typeof makeMachine>>;

/** A computer and a phone, joined by one cable and to nothing else. */
export async function makeLan() {
  const computer = await makeMachine(UNSHARE);
  const phone = await makeMachine([...computer.launcher, 'unshare', '--net']);
  computer.run(...CABLE, 'netns', String(phone.pid));
  function giveAddress(machine: Machine, index: number) {
    machine.run('ip', 'address', 'add', `192.168.77.${index + 1}/24`, 'dev', `lan${index}`);
    machine.run('ip', 'route', 'add', 'default', 'dev', `lan${index}`);
  }
  for (const [index, machine] of [computer, phone].entries()) {
    for (const device of ['lo', `lan${index}`]) machine.run('ip', 'link', 'set', device, 'up');
    giveAddress(machine, index);
  }
  return {
    computer,
    phone,
    /** The phone loses its address, so no packet comes or goes. Pulling the cable would cut the computer off too. */
    cutPhone: () => void phone.run('ip', 'address', 'flush', 'dev', 'lan1'),
    mendPhone: () => giveAddress(phone, 1),
    close: () => [phone, computer].forEach((machine) => machine.close()),
  };
}

/** Chromium's `CertificateMetadata` message for "trusted". */
const TRUSTED = Buffer.from([0x0a, 0x02, 0x08, 0x03]);

/** Writes what Chromium's certificate manager would. Its flags for certificates switch checks off, and prove nothing. */
function installAuthority(profile: string, { raw, fingerprint256 }: X509Certificate) {
  const store = new DatabaseSync(join(profile, 'ServerCertificate'));
  store.exec(`CREATE TABLE meta(key LONGVARCHAR NOT NULL UNIQUE PRIMARY KEY, value LONGVARCHAR);
    INSERT INTO meta VALUES ('version', '1'), ('last_compatible_version', '1');
    CREATE TABLE certificates(sha256hash_hex TEXT PRIMARY KEY, der_cert BLOB NOT NULL, trust_settings BLOB NOT NULL)`);
  const hash = fingerprint256.replaceAll(':', '').toLowerCase();
  store.prepare('INSERT INTO certificates VALUES (?, ?, ?)').run(hash, raw, TRUSTED);
  store.close();
}

/** The path of a program that starts Chromium on that machine, with a profile in `folder`. */
export async function browserOn({ launcher }: Machine, folder: string, authority?: X509Certificate) {
  mkdirSync(join(folder, 'Default'), { recursive: true });
  if (authority) installAuthority(join(folder, 'Default'), authority);
  const program = join(folder, 'browser');
  const command = `${launcher.join(' ')} '${await obtainBrowser()}' "$@" --user-data-dir='${folder}'`;
  writeFileSync(program, `#!/bin/sh\nexec ${command}\n`, { mode: 0o755 });
  return program;
}

/** Like a person who clicks past the warning this once. */
const DOWNLOAD = 'https.get(process.argv[1], { rejectUnauthorized: false }, (reply) => reply.pipe(process.stdout))';

export const authorityOf = (serverUrl: string, machine: Machine) =>
  new X509Certificate(machine.run(process.execPath, '-e', DOWNLOAD, `${serverUrl}/authority.crt`));
