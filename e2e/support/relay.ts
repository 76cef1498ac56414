import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A way to the server, on loopback, that a test can cut: every connection through it breaks, and none opens. */
export async function startRelay(serverUrl: string) {
  let target = new URL(serverUrl);
  const sockets = new Set<Socket>();
  let open = true;

  const relay = createServer((near) => {
    if (!open) return void near.destroy();
    const far = connect(Number(target.port), '127.0.0.1');
    for (const socket of [near, far]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        near.end();
        far.end();
      });
    }
    near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  function cut() {
    open = false;
    for (const socket of sockets) socket.destroy();
  }
  return {
    url: `http://${target.hostname}:${(relay.address() as AddressInfo).port}`,
    cut,
    /** Sends new connections to another server, as a load balancer would. */
    moveTo: (url: string) => void (target = new URL(url)),
    mend: () => void (open = true),
    close() {
      cut();
      relay.close();
    },
  };
}
