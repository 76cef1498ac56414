import { ownAddresses } from '../../platform/network.ts';
import type { LiveKitAccess } from './livekit.ts';

export const LOOPBACK = '127.0.0.1';

/** Where other devices send their media. */
export interface MediaAddress {
  /** The address that they are told. It need not be on an interface of this machine, as behind NAT. */
  ip: string;
  /** For UDP, and for TCP where a network blocks that. */
  port: number;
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
    logging: { level: 'error' },
  };
}
