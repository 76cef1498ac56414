import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { MINUTE_MS } from '../../platform/clock.ts';
import { LOOPBACK, type MediaAddress, type Turn } from '../livekit/config.ts';
import { onlyTowards } from './frames.ts';

/** A client refreshes its allocation within the 10 minutes that one lasts. */
const IDLE_LIMIT_MS = 11 * MINUTE_MS;

/**
 * Stands between the proxy and LiveKit's TURN server, and resolves to a function that closes it. LiveKit limits relaying
 * by address alone, so by itself it would let any guest reach every port of this machine from inside its firewall.
 */
export async function openTurnGate(media: MediaAddress, turn: Turn): Promise<() => void> {
  const clients = new Set<Socket>();
  const server = createServer({ noDelay: true }, (client) => {
    const livekit = connect({ host: LOOPBACK, port: turn.liveKitPort, noDelay: true });
    const end = () => {
      clients.delete(client);
      client.destroy();
      livekit.destroy();
    };
    clients.add(client.setTimeout(IDLE_LIMIT_MS, end));
    pipeline(client, onlyTowards(media.ip, media.port), livekit, end);
    livekit.pipe(client);
  });
  await once(server.listen(turn.port, turn.host), 'listening');
  return () => {
    server.close();
    for (const client of clients) client.destroy();
  };
}
