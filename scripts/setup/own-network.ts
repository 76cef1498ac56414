import { spawnSync } from 'node:child_process';

/** WebRTC ignores loopback unless there is another interface with a default route. This one leads nowhere. */
const SET_UP = [
  'ip link set lo up',
  'ip link add net0 type veth peer name net1',
  'ip address add 198.51.100.1/24 dev net0',
  'ip link set net0 up',
  'ip link set net1 up',
  'ip route add default dev net0',
].join(' && ');

/**
 * The command, changed to run in a network namespace of its own where Linux allows one. Tests then can't reach a third
 * party or clash over ports, and WebRTC keeps off the machine's real addresses. Elsewhere it is returned as it is.
 */
export function inOwnNetwork(program: string, args: string[]): [string, string[]] {
  const asRoot = process.getuid?.() === 0 ? [] : ['--map-root-user'];
  const unshare = ['--net', ...asRoot, 'sh', '-c', `${SET_UP} && exec "$@"`, 'sh'];
  const isAllowed = spawnSync('unshare', [...unshare, 'true']).status === 0;
  return isAllowed ? ['unshare', [...unshare, program, ...args]] : [program, args];
}
