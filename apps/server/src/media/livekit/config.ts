import { EVERY_INTERFACE, ownAddresses } from '../../platform/network.ts';
import type { LiveKitAccess } from './livekit.ts';

export const LOOPBACK = '127.0.0.1';

/** TURN over TLS, for networks that allow only port 443. The proxy takes the TLS off. */
export interface Turn {
  /** The name that clients are told. LiveKit always gives 443 as its port. */
  domain: string;
  /** With `port`, where our gate listens for the proxy. */
  host: string;
  port: number;
  /** Where LiveKit listens for the gate. */
  liveKitPort: number;
}

/** Where other devices send their media. */
export interface MediaAddress {
  /** The address that they are told. It need not be on an interface of this machine, as behind NAT. */
  ip: string;
  /** For UDP, and for TCP where a network blocks that. */
  port: number;
  turn?: Turn;
}

export type MediaReach = { loopbackUdpPort: number } | MediaAddress;

function rtcConfig(media: MediaReach) {
  if ('ip' in media) {
    return {
      node_ip: media.ip,
      udp_port: media.port,
      tcp_port: media.port,
      ...(ownAddresses().includes(media.ip) && { ips: { includes: [`${media.ip}/32`] } }),
    };
  }
  return {
    node_ip: LOOPBACK,
    udp_port: media.loopbackUdpPort,
    // LiveKit's TCP fallback listens on every interface, whatever the filters say. Loopback never blocks UDP.
    tcp_port: 0,
    enable_loopback_candidate: true,
    // By address, as the interface's name differs between systems.
    ips: { includes: [`${LOOPBACK}/32`] },
  };
}

/** The 32 ranges that hold every IPv4 address but this one: each differs from it in the last bit of its prefix. */
function everyAddressBut(ip: string): string[] {
  const bytes = ip.split('.').map(Number);
  return Array.from({ length: 32 }, (_, bit) => {
    const flipped = bytes.map((byte, index) => (index === bit >> 3 ? byte ^ (0x80 >> (bit % 8)) : byte));
    return `${flipped.join('.')}/${bit + 1}`;
  });
}

function turnConfig(ip: string, { domain, liveKitPort }: Turn) {
  return {
    enabled: true,
    domain,
    tls_port: liveKitPort,
    external_tls: true,
    // Relayed packets leave from this address too. Behind NAT they go by way of the router, which loopback can't.
    bind_addresses: [ownAddresses().includes(ip) ? LOOPBACK : EVERY_INTERFACE],
    // By default it relays to the whole internet, and not to a private address of its own.
    allow_restricted_peer_cidrs: [`${ip}/32`],
    deny_peer_cidrs: [...everyAddressBut(ip), '::/0'],
  };
}

/**
 * LiveKit's settings. Without `stun_servers` it sends clients to Google's and Twilio's, and with `use_external_ip` it
 * asks them itself. Clients need no STUN to reach us, so they are given a port of ours where none answers. It must not
 * be the media port: libwebrtc takes every packet from a STUN server's address for a STUN reply, and UDP then fails.
 */
export function liveKitConfig({ url, apiKey, apiSecret }: LiveKitAccess, media: MediaReach) {
  const port = Number(new URL(url).port);
  const rtc = rtcConfig(media);
  return {
    port,
    bind_addresses: [LOOPBACK],
    keys: { [apiKey]: apiSecret },
    // Otherwise an old token would revive an ended meeting.
    room: { auto_create: false },
    rtc: { ...rtc, use_external_ip: false, stun_servers: [`${rtc.node_ip}:${port}`] },
    ...('ip' in media && media.turn && { turn: turnConfig(media.ip, media.turn) }),
    logging: { level: 'error' },
  };
}
