import { REQUEST_TIMEOUT_MS, type Acknowledgement, type Handshake } from '@mvm/protocol';
import { io } from 'socket.io-client';
import { codeOf, type OpenChannel } from '../state/ports';

export const eventChannelTo =
  (server: string): OpenChannel =>
  (token, handlers, onDown) => {
    const socket = io(server, {
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
      timeout: REQUEST_TIMEOUT_MS,
      auth: { token } satisfies Handshake,
    });
    for (const [name, handler] of Object.entries(handlers)) socket.on(name, handler as () => void);
    socket.on('connect_error', (error) => onDown('data' in error && error.data ? codeOf(error.data) : 'unreachable'));
    socket.on('disconnect', (reason) => onDown(reason.replaceAll(' ', '_')));

    return {
      send: (name: string, payload: unknown) =>
        socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(name, payload) as Promise<Acknowledgement>,
      close() {
        socket.off().disconnect();
        // Socket.IO leaves a WebSocket that is still connecting, and a browser makes the next try wait behind it.
        socket.io.engine.transport.close();
      },
    };
  };
