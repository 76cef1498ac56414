import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { MAX_FILE_BYTES } from '@mvm/protocol';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { nameOnDisk } from './name-on-disk';
import { SharedFiles } from './shared-files';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('@/state/server', () => ({ currentServer: () => undefined }));

const SEAT = { meetingId: 'm', token: 'seat' };
const record = (id, minute) => ({ id, name: id, uploadedAt: `2027-01-01T10:0${minute}:00.000Z` });
const picked = (changes = {}) => ({
  name: '"案".txt',
  sizeBytes: 2,
  content: new Blob(['Hi']),
  release: vi.fn(),
  ...changes,
});

/** The server gives these answers in turn, and then none. */
async function scene(...answers) {
  const bodies = [];
  const urls = [];
  const http = createServer(async (request, reply) => {
    urls.push(request.url);
    bodies.push(await text(request));
    const [status, body] = answers.shift() ?? [];
    if (status) reply.writeHead(status).end(JSON.stringify(body));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void http.close().closeAllConnections());
  const call = { follow: vi.fn(), report: vi.fn(), store: createStore(() => ({ phase: { name: 'meeting' } })) };
  const files = new SharedFiles(call, `http://127.0.0.1:${http.address().port}`);
  return {
    files,
    bodies,
    urls,
    call,
    report: call.report,
    stream: call.follow.mock.calls[0][0],
    state: files.store.getState,
  };
}

it('counts as new the files that others add after one’s arrival, each once, even across an outage', async () => {
  const own = { ...record('own', 3), uploaderParticipantId: 'me' };
  const list = [record('old', 1), record('live', 2), own, record('missed', 4)];
  const { files, call, stream, state } = await scene([200, list.slice(0, 1)], [200, list]);
  call.store.setState({ phase: { name: 'meeting', seat: { self: { id: 'me' } } } });
  await stream.catchUp(SEAT);
  expect(state().unseen).toBe(0);
  for (const file of list.slice(1, 3)) stream.handlers['file.added'](file);
  expect(state().unseen).toBe(1);
  await stream.catchUp(SEAT);
  expect(state().unseen).toBe(2);
  files.markSeen();
  expect(state().unseen).toBe(0);
});

it('merges the list with live events, newest first and each once', async () => {
  const { stream, state } = await scene([200, [record('a', 1), record('b', 2)]]);
  stream.handlers['file.added'](record('b', 2));
  const catchingUp = stream.catchUp(SEAT);
  stream.handlers['file.added'](record('c', 3));
  expect(state().loaded).toBe(false);
  await catchingUp;
  expect(state()).toMatchObject({ loaded: true, files: [{ id: 'c' }, { id: 'b' }, { id: 'a' }] });
});

it('drops a file that was removed live or during an outage, and no late list brings one back', async () => {
  const [a, b, c] = [record('a', 1), record('b', 2), record('c', 3)];
  const { stream, state } = await scene([200, [a]], [200, [b]]);
  await stream.catchUp(SEAT);
  stream.handlers['file.added']({ ...b, uploaderParticipantId: 'other' });
  const catchingUp = stream.catchUp(SEAT);
  stream.handlers['file.removed']('b');
  stream.handlers['file.added']({ ...c, uploaderParticipantId: 'other' });
  await catchingUp;
  expect(state()).toMatchObject({ files: [{ id: 'c' }], unseen: 1 });
});

it('keeps a file whose removal failed, and takes one that has gone already as removed', async () => {
  const { files, stream, state } = await scene([403, { code: 'forbidden' }], [404, { code: 'file_not_found' }]);
  stream.handlers['file.added'](record('a', 1));
  await expect(files.remove(SEAT, record('a', 1))).rejects.toThrow();
  expect(state().files).toHaveLength(1);
  await files.remove(SEAT, record('a', 1));
  expect(state().files).toEqual([]);
});

it('refuses a file over 25 MB without sending it', async () => {
  const { files, bodies, state } = await scene();
  await files.upload(SEAT, picked({ sizeBytes: MAX_FILE_BYTES + 1 }));
  expect(state().uploads[0].status).toEqual({ name: 'failed', code: 'file_too_large', canRetry: false });
  expect(bodies).toEqual([]);
});

it('reports a failure without the file’s name, and keeps the file for a retry', async () => {
  const { files, bodies, urls, report, state } = await scene([507, { code: 'storage_full' }], [200, record('a', 1)]);
  const file = picked();
  await files.upload(SEAT, file);
  expect(state().uploads[0].status).toEqual({ name: 'failed', code: 'storage_full', canRetry: true });
  expect(report.mock.calls).toEqual([['upload', 'file', 'storage_full']]);
  expect(file.release).not.toHaveBeenCalled();

  await files.send(SEAT, state().uploads[0]);
  expect(urls).toEqual([expect.stringMatching(/\?uploadId=.+/), urls[0]]);
  expect(bodies[1]).toContain('name="name"\r\n\r\n"案".txt\r\n');
  expect(state()).toMatchObject({ uploads: [], files: [{ id: 'a' }] });
  expect(file.release).toHaveBeenCalledOnce();
});

it('cancels an upload without calling it a failure', async () => {
  const { files, bodies, report, state } = await scene();
  const done = files.upload(SEAT, picked());
  await expect.poll(() => bodies).toHaveLength(1);
  files.dismiss(state().uploads[0]);
  await done;
  expect([state().uploads, state().files, report.mock.calls]).toEqual([[], [], []]);
});

it('gives up its uploads, failed or in hand, when the call is over', async () => {
  const { files, bodies, call, state } = await scene([507, { code: 'storage_full' }]);
  const [failed, inHand] = [picked(), picked()];
  await files.upload(SEAT, failed);
  const done = files.upload(SEAT, inHand);
  await expect.poll(() => bodies).toHaveLength(2);
  call.store.setState({ phase: { name: 'over' } });
  await done;
  expect(state().uploads).toEqual([]);
  for (const { release } of [failed, inHand]) expect(release).toHaveBeenCalledOnce();
});

it('shows no name that disguises its ending', async () => {
  const { stream, state } = await scene([200, [record('a\u202efdp.exe', 1)]]);
  await stream.catchUp(SEAT);
  stream.handlers['file.added'](record('b\u202egnp.exe', 2));
  expect(state().files.map(({ name }) => name)).toEqual(['bgnp.exe', 'afdp.exe']);
});

it.each([
  ['議事録 👍.pdf', '議事録 👍.pdf'],
  ['../a/b.txt', '_._a_b.txt'],
  [`${'字'.repeat(200)}.pdf`, `${'字'.repeat(83)}.pdf`],
])('gives a phone’s copy a name that its disk takes', (name, expected) => {
  expect(nameOnDisk(name)).toBe(expected);
});
