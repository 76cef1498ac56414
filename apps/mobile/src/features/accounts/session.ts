import type { RouteBody } from '@mvm/protocol';
import { dropAllDrafts } from '@/features/note/kept-drafts';
import { forgetAttended } from '@/features/records/attended';
import { ApiError, failureCode, request } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { lendAccountToCall, setCallEntry } from '@/state/call-entry';
import { remember } from '@/state/preferences';
import { currentServer } from '@/state/server';
import { useSessionStore } from '@/state/session';
import { rememberName, settleNames } from './display-name';

export async function signIn(route: 'signIn' | 'signUp', body: RouteBody<'signIn'>): Promise<void> {
  const server = currentServer();
  if (!server) throw new ApiError('no_server');
  const { token, user } = await request(route, { body, server });
  settleNames();
  useSessionStore.setState({ session: { server, token, user } });
  lendAccountToCall();
}

function forgetAccount(): void {
  settleNames();
  useSessionStore.setState({ session: undefined });
  queryClient.removeQueries({ predicate: ({ meta }) => meta?.persist === true });
}

/** Someone else may use the device next. A token that merely expires costs no typing. */
function leaveDevice(): void {
  if (useSessionStore.getState().session) {
    dropAllDrafts();
    forgetAttended();
  }
  forgetAccount();
  setCallEntry(undefined);
}

/** Takes effect on this device at once, even offline. A token that the server never hears about expires by itself. */
export function signOut(): void {
  const { session } = useSessionStore.getState();
  leaveDevice();
  if (session) request('signOut', { token: session.token, server: session.server }).catch(() => undefined);
}

export async function deleteAccount(body: RouteBody<'deleteAccount'>): Promise<void> {
  await asHost((access) => request('deleteAccount', { ...access, body }));
  rememberName(undefined);
  leaveDevice();
}

export function changeServer(server: string): void {
  if (server === currentServer()) return;
  signOut();
  remember({ server });
}

/** Sends a request with the host's token. A 401 signs them out quietly: sign-in appears only when they ask for it. */
export async function asHost<Reply>(send: (access: { token: string; server: string }) => Promise<Reply>) {
  const { session } = useSessionStore.getState();
  if (!session) throw new ApiError('unauthorized');
  try {
    return await send({ token: session.token, server: session.server });
  } catch (error) {
    const stillCurrent = useSessionStore.getState().session?.token === session.token;
    if (stillCurrent && failureCode(error) === 'unauthorized') forgetAccount();
    throw error;
  }
}
