import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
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
  const run = (...command: string[]) => execFileSync(launcher[0], [...launcher.slice(1), ...command]);
  return {
    pid: holder.pid,
    launcher,
    run,
    ip: (command: string) => run('ip', ...command.split(' ')),
    close: () => holder.stdin.end(),
  };
}

export type Machine = Awaited<ReturnType<typeof makeMachine>>;

const POOR_LINK = fileURLToPath(new URL('poor-link.ts', import.meta.url));
const [TUNNEL_PORT, RELAY_PORT] = ['4789', '4790'];

/**
 * Makes the device `poor`: a tunnel over the cable, whose packets pass a lossy, slow relay as they arrive. Many kernels
 * lack netem. Since whole packets are relayed, TCP feels it as it would a real network.
 */
async function addPoorLink({ ip, run, launcher }: Machine, index: number) {
  ip(`address add 192.168.78.${index + 1}/24 dev lan${index}`);
  ip(`link add poor mtu 1450 up type vxlan id 1 dstport ${TUNNEL_PORT} nolearning udpcsum`);
  // Otherwise WebRTC would find the good way round.
  const onlyTunnel = `iifname lan${index} udp dport ${RELAY_PORT} accept; iifname lan${index} drop;`;
  run('nft', `table inet cable { chain arriving { type filter hook input priority 0; ${onlyTunnel} }; }`);
  // Otherwise many TCP segments travel, and are lost, as one.
  ip('link set poor gso_max_segs 1');
  run(...`bridge fdb append 00:00:00:00:00:00 dev poor dst 192.168.78.${2 - index} port ${RELAY_PORT}`.split(' '));
  const command = [process.execPath, '--import', 'tsx', POOR_LINK, RELAY_PORT, TUNNEL_PORT];
  const relay = spawn(launcher[0], [...launcher.slice(1), ...command], { stdio: ['pipe', 'pipe', 'inherit'] });
  await once(relay.stdout, 'data');
  return { close: () => relay.stdin.end() };
}

/** A computer and a phone, joined by one cable and to nothing else. A poor one loses 5% and takes 150 ms, each way. */
export async function makeLan({ isPoor = false } = {}) {
  const computer = await makeMachine(UNSHARE);
  const phone = await makeMachine([...computer.launcher, 'unshare', '--net']);
  const machines = [computer, phone];
  computer.run(...CABLE, 'netns', String(phone.pid));
  for (const [index, { ip }] of machines.entries())
    for (const device of ['lo', `lan${index}`]) ip(`link set ${device} up`);
  const relays = isPoor ? await Promise.all(machines.map(addPoorLink)) : [];

  const addressOf = (index: number) => `192.168.77.${index + 1}`;
  const deviceOf = (index: number) => (isPoor ? 'poor' : `lan${index}`);
  function giveAddress({ ip }: Machine, index: number) {
    ip(`address add ${addressOf(index)}/24 dev ${deviceOf(index)}`);
    ip(`route add default dev ${deviceOf(index)}`);
  }
  machines.forEach(giveAddress);
  return {
    computer,
    computerAddress: addressOf(0),
    phone,
    /** The phone loses its address, so no packet comes or goes. Pulling the cable would cut the computer off too. */
    cutPhone: () => void phone.ip(`address flush dev ${deviceOf(1)}`),
    mendPhone: () => giveAddress(phone, 1),
    /** Applies nftables rules to all that has crossed the cable, so that its sender notices nothing. The result lifts them. */
    firewall(...rules: string[]) {
      const chain = `type filter hook input priority 0; iifname lo accept; ${rules.join('; ')};`;
      for (const { run } of machines) run('nft', `table inet fault { chain arriving { ${chain} }; }`);
      return () => machines.forEach(({ run }) => run('nft', 'delete table inet fault'));
    },
    close: () => [...relays, phone, computer].forEach((part) => part.close()),
  };
}

export type Lan = Awaited<ReturnType<typeof makeLan>>;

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
