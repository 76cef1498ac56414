import {
  REQUEST_TIMEOUT_MS,
  ROUTES,
  type RouteBody,
  type RouteName,
  type RouteParams,
  type RouteQuery,
  type RouteReply,
} from '@mvm/protocol';
import axios, { isAxiosError } from 'axios';
import { currentServer } from '@/state/server';
import { ApiError, refusalOf } from './errors';

type Part<Key extends string, Value> = undefined extends Value ? { [K in Key]?: never } : { [K in Key]: Value };

export type RequestOptions<Name extends RouteName> = Part<'params', RouteParams<Name>> &
  Part<'query', RouteQuery<Name>> &
  Part<'body', RouteBody<Name>> & {
    /** Never added unasked, so that no token can travel to a server that didn't issue it. */
    token?: string;
    /** An origin. By default, the app's own server. */
    server?: string;
    signal?: AbortSignal;
  };

const http = axios.create({ timeout: REQUEST_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return new ApiError('unexpected');
  if (error.response) return refusalOf(error.response.status, error.response.data);
  return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
}

/** Calls one of the protocol's routes. Whatever goes wrong is thrown as an `ApiError`. */
export async function request<Name extends RouteName>(
  name: Name,
  options: RequestOptions<Name>,
): Promise<RouteReply<Name>> {
  const { token, signal, server = currentServer() } = options;
  const { params, query, body } = options as { params?: Record<string, string>; query?: object; body?: object };
  if (!server) throw new ApiError('no_server');

  const { method, path } = ROUTES[name];
  const response = await http
    .request<unknown>({
      method,
      baseURL: server,
      url: path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params?.[key] ?? '')),
      params: query,
      data: body,
      // With no body, axios would name a form's content type on phones, which the server refuses.
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...(!body && { 'Content-Type': false }) },
      signal,
    })
    .catch((error: unknown) => {
      throw toApiError(error);
    });

  // A Wi-Fi sign-in page answers 200 too, but not with JSON.
  if (response.status !== 204 && typeof response.data !== 'object') throw new ApiError('unreachable', response.status);
  return response.data as RouteReply<Name>;
}
