import {
  REQUEST_TIMEOUT_MS,
  ROUTES,
  type RouteBody,
  type RouteName,
  type RouteParams,
  type RouteQuery,
  type RouteReply,
} from '@mvm/protocol';
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { currentServer } from '@/state/server';
import { ApiError, refusalOf } from './errors';

type Part<Key extends string, Value> = undefined extends Value
  ? { [K in Key]?: NonNullable<Value> }
  : { [K in Key]: Value };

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

export const pathOf = (name: RouteName, params?: Record<string, string>): string =>
  ROUTES[name].path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params?.[key] ?? ''));

/** Sends a request, with `extra` for what carries a file. Whatever goes wrong is thrown as an `ApiError`. */
export async function exchange<Name extends RouteName>(
  name: Name,
  options: RequestOptions<Name>,
  extra: AxiosRequestConfig = {},
): Promise<AxiosResponse<unknown>> {
  const { token, signal, server = currentServer() } = options;
  const { params, query, body } = options as { params?: Record<string, string>; query?: object; body?: object };
  if (!server) throw new ApiError('no_server');

  // With no body, axios would name a form's content type on phones, which the server refuses.
  const contentType = extra.data ? 'multipart/form-data' : Boolean(body) && 'application/json';
  return http
    .request<unknown>({
      method: ROUTES[name].method,
      baseURL: server,
      url: pathOf(name, params),
      params: query,
      data: body,
      headers: { ...(token && { Authorization: `Bearer ${token}` }), 'Content-Type': contentType },
      signal,
      ...extra,
    })
    .catch((error: unknown) => {
      throw toApiError(error);
    });
}

/** Calls one of the protocol's routes that answer in JSON. */
export async function request<Name extends RouteName>(
  name: Name,
  options: RequestOptions<Name>,
  extra?: AxiosRequestConfig,
): Promise<RouteReply<Name>> {
  const response = await exchange(name, options, extra);
  // A Wi-Fi sign-in page answers 200 too, but not with JSON.
  if (response.status !== 204 && typeof response.data !== 'object') throw new ApiError('unreachable', response.status);
  return response.data as RouteReply<Name>;
}
