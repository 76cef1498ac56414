import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { governScreenShare } from './presenting';
import { aMeeting } from './testing/records';
import { ScriptedServer } from './testing/scripted-server';

const FILE = { fileId: 'slides', page: 1 };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function share(presentedFile = null) {
  const server = new ScriptedServer();
  server.meeting = aMeeting({ presenterParticipantId: 'me', presentedFile });
  const store = createStore(() => ({ status: 'off' }));
  governScreenShare(server.call, { store, stop: () => store.setState({ status: 'off' }) });
  void server.call.join({ readsOnly: true });
  await vi.advanceTimersByTimeAsync(1000);
  store.setState({ status: 'on' });
  await vi.advanceTimersByTimeAsync(1000);
  return { server, status: () => store.getState().status };
}

it('a share takes a presented file off, and connects media for someone who was only reading', async () => {
  const { server, status } = await share(FILE);
  expect(server.sent.at(-1)).toEqual(['presenter.show', { file: null }]);
  server.change({ title: 'Renamed meanwhile' });
  server.change({ presentedFile: null });
  expect([status(), server.mediaTokens]).toEqual(['on', 1]);
});

it.each([
  ['control passes on', (server) => server.change({ presenterParticipantId: 'ann' })],
  ['a file is presented', (server) => server.change({ presentedFile: FILE })],
  ['the presenter leaves', (server) => server.call.leave()],
])('a share stops when %s', async (_, act) => {
  const { server, status } = await share();
  act(server);
  expect(status()).toBe('off');
});
