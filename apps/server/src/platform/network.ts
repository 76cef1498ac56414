import { BlockList } from 'node:net';
import { networkInterfaces } from 'node:os';

/** RFC 1918's ranges, then the one that VPNs such as Tailscale use. Home networks come before containers' bridges. */
export const PRIVATE_RANGES = [
  ['192.168.0.0', 16],
  ['10.0.0.0', 8],
  ['172.16.0.0', 12],
  ['100.64.0.0', 10],
] as const;

function rangeIndex(ip: string): number {
  return PRIVATE_RANGES.findIndex(([network, prefixBits]) => {
    const range = new BlockList();
    range.addSubnet(network, prefixBits);
    return range.check(ip);
  });
}

export const isPrivate = (ip: string): boolean => rangeIndex(ip) >= 0;

/** This machine's IPv4 addresses other than loopback, with private ones in the order of `PRIVATE_RANGES`. */
export function ownAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
    .sort((a, b) => rangeIndex(a) - rangeIndex(b));
}
