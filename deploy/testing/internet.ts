import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Machine, makeMachine, UNSHARE } from '../../e2e/support/lan.ts';

export const PUBLIC_IP = '203.0.113.10';
export const NAMES = { app: 'meet.mvm.test', turn: 'turn.mvm.test', authority: 'acme.mvm.test' };
const [PRIVATE_IP, HOME_IP, OFFICE_IP] = ['10.0.0.10', '198.51.100.10', '192.0.2.10'];

/** A cloud's firewall with the ports that docs/deploying.md opens, and an office's that allows only HTTPS. */
const routerRules = (serverIp: string) => `table ip router {
  counter elsewhere {}
  chain arriving { type filter hook prerouting priority raw
    ip daddr != { ${PUBLIC_IP}, ${HOME_IP}, ${OFFICE_IP}, 224.0.0.0/4 } counter name elsewhere drop
  }
  chain passing { type filter hook forward priority filter
    ip saddr ${OFFICE_IP} tcp dport 443 accept
    ip saddr ${OFFICE_IP} drop
    ct state established accept
    ip daddr ${OFFICE_IP} drop
    tcp dport { 80, 443, 7882 } accept
    udp dport 7882 accept
    ip daddr ${serverIp} drop
  }
  chain inward { type nat hook prerouting priority dstnat; ip daddr ${PUBLIC_IP} dnat to ${serverIp}; }
  chain outward { type nat hook postrouting priority srcnat; ip saddr ${serverIp} snat to ${PUBLIC_IP}; }
}`;

/** A launcher under which the names above resolve. Asking for any other counts as a packet to a third party. */
function resolver(folder: string) {
  const files = {
    hosts: `127.0.0.1 localhost\n${PUBLIC_IP} ${NAMES.app} ${NAMES.turn}\n${HOME_IP} ${NAMES.authority}\n`,
    'resolv.conf': 'nameserver 203.0.113.53\n',
  };
  const mounts = Object.entries(files).map(([name, text]) => {
    writeFileSync(join(folder, name), text);
    return `mount --bind '${join(folder, name)}' /etc/${name}`;
  });
  writeFileSync(join(folder, 'resolving'), [...mounts, 'exec "$@"'].join(' && '));
  return ['unshare', '--mount', 'sh', join(folder, 'resolving')];
}

/** A server, a home and an office, each cabled to one router and to nothing else. */
export async function makeInternet(folder: string, { behindNat }) {
  const router = await makeMachine(UNSHARE);
  const resolving = resolver(folder);
  async function attach(name: string, ip: string): Promise<Machine> {
    const machine = await makeMachine([...router.launcher, 'unshare', '--net']);
    const gateway = ip.replace(/\d+$/, '1');
    const bringUp = (device: string, address: string) =>
      `ip address add ${address}/24 dev ${device} && ip link set ${device} up && ip link set lo up`;
    router.run('sh', '-c', `ip link add ${name} type veth peer name eth0 netns ${machine.pid}`);
    router.run('sh', '-c', bringUp(name, gateway));
    machine.run('sh', '-c', `${bringUp('eth0', ip)} && ip route add default via ${gateway}`);
    return { ...machine, launcher: [...machine.launcher, ...resolving] };
  }
  const serverIp = behindNat ? PRIVATE_IP : PUBLIC_IP;
  const machines = {
    server: await attach('to-server', serverIp),
    home: await attach('to-home', HOME_IP),
    office: await attach('to-office', OFFICE_IP),
  };
  router.run('sh', '-c', 'echo 1 > /proc/sys/net/ipv4/ip_forward');
  writeFileSync(join(folder, 'rules'), routerRules(serverIp));
  router.run('nft', '--file', join(folder, 'rules'));
  return {
    ...machines,
    packetsToThirdParties: () => Number(/packets (\d+)/.exec(router.run('nft', 'list counter router elsewhere'))[1]),
    close: () => [...Object.values(machines), router].forEach((machine) => machine.close()),
  };
}
