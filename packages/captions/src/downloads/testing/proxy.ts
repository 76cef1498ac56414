import { once } from 'node:events';
import { createServer, type IncomingMessage, request } from 'node:http';
import { type AddressInfo, connect } from 'node:net';
import { onTestFinished } from 'vitest';

/**
 * A forward proxy on loopback. It takes every host for this machine, so a name under `.invalid` can be reached through
 * it and in no other way. `login` is the `user:password` that it demands.
 */
export async function serveProxy(login?: string) {
  const asked: string[] = [];
  function admits({ method = '', url = '', headers }: IncomingMessage) {
    asked.push(`${method} ${url}`);
    return !login || headers['proxy-authorization'] === `Basic ${Buffer.from(login).toString('base64')}`;
  }
  const server = createServer((incoming, reply) => {
    if (!admits(incoming)) return void reply.writeHead(407).end();
    const { port, pathname: path } = new URL(incoming.url ?? '');
    const { method, headers } = incoming;
    request({ host: '127.0.0.1', port, path, method, headers, agent: false }, (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode ?? 502, answer.headers)),
    )
      .on('error', () => reply.destroy())
      .end();
  });
  server.on('connect', (incoming: IncomingMessage, socket) => {
    socket.on('error', () => undefined);
    if (!admits(incoming)) return void socket.end('HTTP/1.1 407 Proxy Authentication Required\r\n\r\n');
    const onward = connect(Number(incoming.url?.split(':').at(-1)), '127.0.0.1', () => {
      socket.write('HTTP/1.1 200 OK\r\n\r\n');
      socket.pipe(onward).pipe(socket);
    }).on('error', () => socket.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => void server.close().closeAllConnections();
  onTestFinished(stop);
  return { host: `127.0.0.1:${(server.address() as AddressInfo).port}`, asked, stop };
}
