import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Binds a port and lets it go, giving its number. Port 0 finds a free one. Rejects with the system's error. */
export async function tryPort(protocol: 'tcp' | 'udp', host: string, port = 0): Promise<number> {
  const socket = protocol === 'tcp' ? createServer().listen(port, host) : createSocket('udp4').bind(port, host);
  try {
    await once(socket, 'listening');
    return (socket.address() as AddressInfo).port;
  } finally {
    await once(socket.close(), 'close');
  }
}
