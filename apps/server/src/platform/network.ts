import { BlockList, isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';

export const EVERY_INTERFACE = '0.0.0.0';

export type Range = readonly [network: string, prefixBits: number];

export const LOOPBACK_RANGE: Range = ['127.0.0.0', 8];

/** RFC 1918's ranges, then the one that VPNs such as Tailscale use. Home networks come before containers' bridges. */
export const PRIVATE_RANGES = [
  ['192.168.0.0', 16],
  ['10.0.0.0', 8],
  ['172.16.0.0', 12],
  ['100.64.0.0', 10],
] as const;

/** Reads `10.0.0.5` or `10.0.0.0/24`. */
export function readRange(text: string): Range | undefined {
  const [, network = '', prefixBits = '32'] = /^([\d.]+)(?:\/([12]?\d|3[0-2]))?$/.exec(text) ?? [];
  return isIPv4(network) ? [network, Number(prefixBits)] : undefined;
}

/** A socket that has closed has no address, and is in no range. */
export function isInRanges(ranges: readonly Range[]): (ip?: string) => boolean {
  const list = new BlockList();
  for (const [network, prefixBits] of ranges) list.addSubnet(network, prefixBits);
  return (ip = '') => list.check(ip);
}

const rangeIndex = (ip: string) => PRIVATE_RANGES.findIndex((range) => isInRanges([range])(ip));

export const isPrivate = (ip: string): boolean => rangeIndex(ip) >= 0;

export const isOffTheInternet = ([network, prefixBits]: Range): boolean =>
  isInRanges([LOOPBACK_RANGE, ...PRIVATE_RANGES].filter(([, bits]) => bits <= prefixBits))(network);

/** This machine's IPv4 addresses other than loopback, with private ones in the order of `PRIVATE_RANGES`. */
export function ownAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
    .sort((a, b) => rangeIndex(a) - rangeIndex(b));
}
