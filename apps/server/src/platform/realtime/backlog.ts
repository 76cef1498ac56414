import type { Socket } from 'socket.io';

/** In characters. Room for the largest snapshot, which lists 10,000 people. */
export const MAX_BACKLOG = 8 * 1024 * 1024;

/**
 * Cuts a connection that falls too far behind. One that has stopped reading misses its pings anyway, but one that
 * answers them blindly would have the server queue for it without end. A client that comes back catches up by cursor.
 */
export function limitBacklog({ conn }: Pick<Socket, 'conn'>): void {
  let queued = 0;
  conn.on('flush', () => (queued = 0));
  conn.on('packetCreate', ({ data }: { data?: { length: number } }) => {
    queued += data?.length ?? 0;
    // A polite close would wait behind all that is queued.
    if (queued > MAX_BACKLOG) conn.request.socket.destroy();
  });
}
