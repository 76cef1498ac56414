// Puts the stand-ins where the network would be, under the app's own client and channel.
import { jest } from '@jest/globals';
import { ERRORS, Refusal, ROUTES, type Handshake, type RouteName } from '@mvm/protocol';
import axios, { AxiosError } from 'axios';
import { phone } from '../phone/phone';
import { server, socket as mockSocket } from '.';

jest.mock('socket.io-client', () => ({ io: (_: string, { auth }: { auth: Handshake }) => mockSocket.accept(auth) }));

function routeOf(method: string, url: string): RouteName {
  const name = (Object.keys(ROUTES) as RouteName[]).find((name) => {
    const route = ROUTES[name];
    return route.method === method.toUpperCase() && new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(url);
  });
  if (!name) throw new Error(`The protocol has no ${method} ${url}`);
  return name;
}

axios.defaults.adapter = async (config) => {
  if (!phone.online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const { baseURL = '', method = '', url = '', params: query, data, headers } = config;
  const token = headers.get('Authorization')?.toString().replace('Bearer ', '');
  const response = (status: number, data: unknown) => ({ status, data, statusText: '', headers: {}, config });
  try {
    const reply = server.answer(baseURL, routeOf(method, url), { body: data && JSON.parse(data), query, token });
    return response(reply === undefined ? 204 : 200, JSON.stringify(reply));
  } catch (error) {
    if (error instanceof Refusal) {
      throw new AxiosError(error.message, undefined, config, {}, response(ERRORS[error.code].status, error.body));
    }
    // The app would take this for a passing fault and carry on. Said aloud, it fails the test.
    console.error(error);
    throw error;
  }
};
