import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect as connectTcp, isIP } from 'node:net';
import { connect as connectTls, type TLSSocket } from 'node:tls';
import { urlToHttpOptions } from 'node:url';
import { messageOf, Problem } from '@mvm/captions';
import type { MediaAddress } from '../../media/livekit/config.ts';
import { ownAddresses } from '../../platform/network.ts';
import { ANSWER_LIMIT_MS, askHealth } from './health.ts';

/** Automatic renewal comes with a third of a certificate's life left, so by now it has failed many times. */
const LAST_SHARE_OF_LIFE = 0.1;
/** STUN's Binding request less its id, and the type of its answer. TURN gives that answer without a password. */
const BINDING_REQUEST = Buffer.from('000100002112a442', 'hex');
const BINDING_SUCCESS = '0101';

const inTime = () => ({ signal: AbortSignal.timeout(ANSWER_LIMIT_MS) });

function causeOf(error: unknown): string {
  const { code } = error as NodeJS.ErrnoException;
  return code === 'ABORT_ERR' ? 'no answer' : (code ?? messageOf(error));
}

function unreachable(origin: string, error: unknown): Problem {
  const { hostname, port } = new URL(origin);
  return new Problem(
    (error as NodeJS.ErrnoException).syscall === 'getaddrinfo'
      ? `${hostname} has no address (${causeOf(error)}). Add its DNS record.`
      : `Can't reach ${hostname} on port ${port || 443} (${causeOf(error)}). Check the proxy, the firewall and the name's DNS record.`,
  );
}

export async function checkPublicAddress(origin: string): Promise<string> {
  const { status, isOurs } = await askHealth(origin).catch((error: unknown) => {
    throw unreachable(origin, error);
  });
  if (isOurs) return `${origin} leads to the server`;
  throw new Problem(
    `${origin} answers (HTTP ${String(status)}), but not as this server. Check its DNS record, that the proxy passes to MVM_PORT, and that a proxy on another machine is in MVM_TRUSTED_PROXIES.`,
  );
}

/** Connects as a browser would. `authority` replaces the usual ones. */
async function connectTrusting(origin: string, authority?: string): Promise<TLSSocket> {
  const { hostname, port } = urlToHttpOptions(new URL(origin));
  const host = hostname ?? '';
  // Judged below, to tell a bad certificate from a failed connection.
  const trust = { ca: authority, rejectUnauthorized: false };
  const socket = connectTls({ host, port: Number(port ?? 443), servername: isIP(host) ? undefined : host, ...trust });
  socket.on('error', () => undefined);
  await once(socket, 'secureConnect', inTime()).catch((error: unknown) => {
    socket.destroy();
    throw unreachable(origin, error);
  });
  if (socket.authorized) return socket;
  socket.destroy();
  throw new Problem(
    `Browsers would refuse the certificate of ${host} (${String(socket.authorizationError)}). See the proxy's log for why it has no good one, or put a current one, with its whole chain, in MVM_TLS_CERT.`,
  );
}

export async function checkCertificate(origin: string, authority?: string): Promise<string> {
  const socket = await connectTrusting(origin, authority);
  const certificate = socket.getPeerCertificate();
  socket.end();
  const [from, to] = [Date.parse(certificate.valid_from), Date.parse(certificate.valid_to)];
  const day = new Date(to).toISOString().slice(0, 10);
  if (to - Date.now() > (to - from) * LAST_SHARE_OF_LIFE) return `valid until ${day}`;
  throw new Problem(`The certificate ends on ${day}. Renew it and restart, or see the proxy's log for why it hasn't.`);
}

/** Only over TCP, since LiveKit answers no stranger over UDP. */
export async function checkMediaAddress({ ip, port }: MediaAddress): Promise<string> {
  const socket = connectTcp(port, ip);
  try {
    await once(socket, 'connect', inTime());
    return `${ip}:${port} answers over TCP. The firewall must let UDP through too`;
  } catch (error) {
    const remedy = ownAddresses().includes(ip)
      ? 'Open that port in the firewall, for UDP and TCP.'
      : 'Have the router pass that port here, for UDP and TCP and from inside too, or correct MVM_IP.';
    throw new Problem(`Sound and video can't reach ${ip}:${port} (${causeOf(error)}). ${remedy}`);
  } finally {
    socket.destroy();
  }
}

export async function checkTurn(origin: string, authority?: string): Promise<string> {
  const { hostname } = new URL(origin);
  const socket = await connectTrusting(origin, authority);
  socket.setEncoding('hex').write(Buffer.concat([BINDING_REQUEST, randomBytes(12)]));
  await once(socket, 'readable', inTime()).catch(() => undefined);
  const isTurn = String(socket.read()).startsWith(BINDING_SUCCESS);
  socket.end();
  if (isTurn) return `${hostname} answers over TLS`;
  throw new Problem(`${hostname} doesn't answer as TURN. Have the proxy pass that name, as TCP, to MVM_TURN_PORT.`);
}
