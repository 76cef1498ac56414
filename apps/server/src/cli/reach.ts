import { lookup } from 'node:dns/promises';
import { Problem } from '@mvm/captions';
import { LOOPBACK, type MediaAddress } from '../media/livekit/config.ts';
import { tryPort } from '../media/livekit/ports.ts';
import { EVERY_INTERFACE, isPrivate, ownAddresses } from '../platform/network.ts';
import type { Settings } from '../platform/settings.ts';
import { readOperatorCertificate, type Tls } from '../platform/tls.ts';

/**
 * Who can reach the server, and how. Beyond loopback, it speaks plain HTTP to trusted proxies alone. With an outside
 * LiveKit, no media comes here.
 */
export type Reach = { host: string; port: number } & (
  | { kind: 'computer'; publicUrl?: never; tls?: never; media?: never }
  | { kind: 'lan'; publicUrl: string; tls: Required<Tls>; media?: MediaAddress }
  | { kind: 'proxy'; publicUrl: string; tls?: never; media?: MediaAddress }
  | { kind: 'public'; publicUrl: string; tls: Tls; media?: MediaAddress }
);

function lanAddress(chosen?: string): string {
  const candidates = ownAddresses().filter(isPrivate);
  const ip = candidates.find((candidate) => !chosen || candidate === chosen);
  if (ip) return ip;
  throw new Problem(
    candidates.length > 0
      ? `MVM_IP is not one of this machine's local addresses. Choose from: ${candidates.join(', ')}.`
      : 'This machine is on no local network. Connect it to one, or set MVM_PUBLIC_URL in place of --lan.',
  );
}

async function publicAddress(hostname: string): Promise<string> {
  const found = await lookup(hostname, 4).catch(() => undefined);
  // Many systems map their own name to loopback, where nobody else's media would arrive.
  if (found && !found.address.startsWith('127.')) return found.address;
  throw new Problem(`${hostname} leads to no IPv4 address that others can reach. Add its DNS record, or set MVM_IP.`);
}

export async function planReach(settings: Settings): Promise<Reach> {
  const { publicUrl, port, mediaPort, tlsCert, tlsKey, livekitUrl } = settings;
  if (settings.lan) {
    const ip = lanAddress(settings.ip);
    const { certifyLocally } = await import('../platform/tls-authority.ts');
    const tls = await certifyLocally(settings.dataDir, ip);
    // Links carry the port, so it must be known before the server starts.
    const chosenPort = port || (await tryPort('tcp', ip));
    const { origin } = new URL(`https://${ip}:${chosenPort}`);
    const media = livekitUrl ? undefined : { ip, port: mediaPort };
    return { kind: 'lan', host: ip, port: chosenPort, publicUrl: origin, tls, media };
  }
  if (!publicUrl) return { kind: 'computer', host: LOOPBACK, port };

  const { hostname } = new URL(publicUrl);
  const tls = tlsCert && tlsKey ? await readOperatorCertificate(tlsCert, tlsKey, hostname) : undefined;
  const { trustedProxies, turnDomain, turnPort } = settings;
  const proxySide = trustedProxies ? EVERY_INTERFACE : LOOPBACK;
  const turn = turnDomain
    ? { domain: turnDomain, host: proxySide, port: turnPort, liveKitPort: await tryPort('tcp', LOOPBACK) }
    : undefined;
  const media = livekitUrl ? undefined : { ip: settings.ip ?? (await publicAddress(hostname)), port: mediaPort, turn };
  return tls
    ? { kind: 'public', host: EVERY_INTERFACE, port, publicUrl, tls, media }
    : { kind: 'proxy', host: proxySide, port, publicUrl, media };
}
