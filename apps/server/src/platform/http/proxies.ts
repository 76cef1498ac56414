import type { FastifyInstance } from 'fastify';
import { isInRanges, LOOPBACK_RANGE, type Range } from '../network.ts';
import type { Tls } from '../tls.ts';

export interface ProxyOptions {
  publicUrl?: string;
  /** PEM text. With it, the server speaks HTTPS only. */
  tls?: Tls;
  /** Proxies on other machines. */
  trustedProxies?: readonly Range[];
}

/** A public address with no certificate here means a proxy, which may be on this machine. */
const isProxy = ({ publicUrl, tls, trustedProxies = [] }: ProxyOptions) =>
  isInRanges(publicUrl && !tls ? [LOOPBACK_RANGE, ...trustedProxies] : trustedProxies);

/** Believes only the address that the proxy itself added. A client inside the proxies' range could forge any other. */
export function trustProxy(options: ProxyOptions): (address: string, hop: number) => boolean {
  const isTrusted = isProxy(options);
  return (address, hop) => hop === 0 && isTrusted(address);
}

/** Plain HTTP leaves loopback for the proxies' sake, so nobody else gets an answer. */
export function admitOnlyProxies(app: FastifyInstance, options: ProxyOptions): void {
  if (options.tls || !options.trustedProxies) return;
  const isTrusted = isProxy(options);
  app.server.on('connection', (socket) => isTrusted(socket.remoteAddress) || socket.destroy());
}
