import { X509Certificate } from 'node:crypto';
import { renderANSI } from 'uqr';
import type { MediaAddress } from '../media/livekit/config.ts';
import { IS_CHECKOUT } from '../platform/installation.ts';
import { AUTHORITY_PATH } from '../platform/tls.ts';
import type { Reach } from './reach.ts';

const SERVE = IS_CHECKOUT ? 'npm start --' : 'mvm serve';

function mediaAdvice({ ip, port, turn }: MediaAddress): string[] {
  return [
    `Sound and video go to ${ip}, port ${port}. Let UDP and TCP through to it.`,
    ...(turn ? [`Have your proxy end TLS for ${turn.domain}:443, and pass TURN to ${turn.host}:${turn.port}.`] : []),
  ];
}

function explanation(reach: Reach, port: number): string[] {
  if (reach.kind === 'computer') {
    return [
      'This server is open to this computer only, so its links work nowhere else.',
      `To open it to your network: ${SERVE} --lan. To make it public: set MVM_PUBLIC_URL (see docs/running.md).`,
    ];
  }
  const opened = [
    // In black and white whatever the terminal's colours, since many scanners can't read an inverted code.
    renderANSI(reach.publicUrl, { border: 2 }),
    `Open to ${reach.kind === 'lan' ? 'your local network' : 'everyone'} at ${reach.publicUrl}`,
    ...(reach.media ? mediaAdvice(reach.media) : []),
  ];
  if (reach.kind === 'proxy') return [...opened, `Have your proxy pass HTTP and WebSockets to ${reach.host}:${port}.`];
  if (reach.kind === 'public') return opened;
  return [
    ...opened,
    `Browsers warn until a device trusts this server's own authority: ${reach.publicUrl}${AUTHORITY_PATH}`,
    `Its SHA-256 fingerprint: ${new X509Certificate(reach.tls.authority).fingerprint256}`,
  ];
}

/** What the operator reads once the server is up. Scripts wait for its `Ready:` line. */
export function announcement(reach: Reach, port: number): string {
  const address = reach.tls ? reach.publicUrl : `http://localhost:${port}`;
  return [`Ready: ${address}`, ...explanation(reach, port)].join('\n');
}
