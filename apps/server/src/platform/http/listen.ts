import type { AddressInfo, Socket } from 'node:net';
import { messageOf, Problem } from '@mvm/captions';
import type { FastifyInstance } from 'fastify';

/** How long requests in hand may take to finish when the server stops. */
const CLOSE_GRACE_MS = 1000;

/** Fastify waits for every connection to close, which one with a silent peer never does. */
function cutConnectionsOnClose(app: FastifyInstance): void {
  const open = new Set<Socket>();
  app.server.on('connection', (socket) => {
    open.add(socket);
    socket.once('close', () => open.delete(socket));
  });
  app.addHook('preClose', (done) => {
    setTimeout(() => open.forEach((socket) => socket.destroy()), CLOSE_GRACE_MS).unref();
    done();
  });
}

/** Resolves to the port, which the system chooses if `port` is 0. */
export async function listen(app: FastifyInstance, host: string, port: number): Promise<number> {
  cutConnectionsOnClose(app);
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (error) {
    throw new Problem(
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that holds it, or choose another with --port or MVM_PORT.`
        : `Can't listen on port ${port} (${messageOf(error)}). Choose another with --port or MVM_PORT.`,
    );
  }
  return (app.server.address() as AddressInfo).port;
}
