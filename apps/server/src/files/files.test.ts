import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, symlinkSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { EMPTY_MEETING_MS, MAX_FILE_BYTES, MEETING_STORAGE, PDF_VIEWER_PATH, RETENTION_MS } from '@mvm/protocol';
import { describe, expect, onTestFinished, test } from 'vitest';
import { LONGEST_REQUEST_MS } from '../platform/http/deadlines.ts';
import { fileForm, refused } from '../testing/client.ts';
import { databaseOf, storedKeys } from '../testing/stores.ts';
import { temporaryFolder, testServers } from '../testing/test-server.ts';

const start = testServers();

const partHead = (disposition) => `--cut\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
const FILE_HEAD = partHead('name="file"; filename="slow.bin"');
const FORM_END = '\r\n--cut--\r\n';

async function scene(settings) {
  const mvm = await start();
  const meeting = await mvm.meeting(settings);
  const db = await databaseOf(mvm);
  return {
    mvm,
    meeting,
    account: { id: meeting.id, token: meeting.hostToken },
    /** The ids of all that takes room: in the store, or held for an upload. */
    async stored() {
      const held = await db.selectFrom('storedFiles').select('id').execute();
      return [...new Set([...held.map(({ id }) => id), ...(await storedKeys(mvm)).map((key) => key.split('.')[2])])];
    },
    upload: ({ id, token, query }, file?) => mvm.call('uploadFile', { id, token, query, body: fileForm(file) }),
    /** An upload whose body the test writes bit by bit. */
    begin({ id, token, query = '' }, headers = {}) {
      const sending = request(`${mvm.url}/meetings/${id}/files${query}`, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=cut', ...headers },
      });
      onTestFinished(() => void sending.destroy());
      const answer = once(sending, 'response').then(
        async ([response]) => ({ status: response.statusCode, body: await json(response) }),
        () => 'cut',
      );
      return Object.assign(sending, { answer });
    },
  };
}

describe('removing', () => {
  test('its uploader removes a presented file: it leaves the stage, the list and the store', async () => {
    const { mvm, meeting, upload, stored } = await scene();
    const [host, guest, other] = [await mvm.enterAsHost(meeting), await mvm.enter(meeting), await mvm.enter(meeting)];
    const [{ body: wrong }, { body: right }] = [await upload(guest, { type: 'image/png' }), await upload(guest)];
    const remove = (caller, { id: fileId }) => mvm.call('removeFile', { ...caller, fileId });
    const presented = async () => (await meeting.asHost('getMeeting')).presentedFile;
    await host.send('presenter.show', { file: { fileId: wrong.id, page: 1 } });

    expect((await remove(other, wrong)).body.code).toBe('forbidden');
    expect(await presented()).toMatchObject({ fileId: wrong.id });
    expect((await remove(guest, wrong)).status).toBe(204);
    expect(await other.heard('file.removed')).toEqual([wrong.id]);
    expect(await presented()).toBeNull();
    expect(await mvm.ok('listFiles', other)).toEqual([right]);
    expect(await stored()).toEqual([right.id]);
    expect((await mvm.call('openFile', { ...other, fileId: wrong.id })).body.code).toBe('file_not_found');
    expect((await remove(guest, wrong)).body.code).toBe('file_not_found');
  });

  test('the host removes a guest’s file, even after the end, and not even its name stays', async () => {
    const { mvm, meeting, account, upload, stored } = await scene();
    const { body: file } = await upload(await mvm.enter(meeting), { name: 'planted-name.txt' });
    await meeting.asHost('endMeeting');
    await mvm.ok('removeFile', { ...account, fileId: file.id });
    expect(await stored()).toEqual([]);
    expect((await mvm.readStored()).includes('planted-name')).toBe(false);
  });
});

describe('sharing', () => {
  test('a name that shows nothing is refused, and one stored earlier is made honest', async () => {
    const { mvm, account, upload } = await scene();
    for (const name of ['\u200b', '\u3164\u3000', '\u202e', '\u2800', '\ufe0f\u00ad', '\u{e0041}', ' \u0301'])
      expect((await upload(account, { name })).body.code).toBe('invalid_request');
    await upload(account);
    const db = await databaseOf(mvm);
    await db.updateTable('sharedFiles').set({ name: 'a\u202efdp.exe' }).execute();
    const [file] = await mvm.ok('listFiles', account);
    expect(file.name).toBe('afdp.exe');
    await db.updateTable('sharedFiles').set({ name: '\u200b' }).execute();
    const { headers } = await mvm.call('openFile', { ...account, fileId: file.id });
    expect(headers.get('content-disposition')).toMatch(/''_$/);
  });

  test('a file is announced to those in the meeting, listed, and opened after a restart', async () => {
    const { mvm, meeting, upload } = await scene();
    const [host, guest] = [await mvm.enterAsHost(meeting), await mvm.enter(meeting)];
    await meeting.asHost('editMeeting', { autoAdmit: false });
    const waiting = await mvm.enter(meeting);
    const content = randomBytes(300_000);

    const { body: file } = await upload(guest, { name: 'plan.pdf', type: 'application/pdf', content });
    expect(file).toEqual({
      id: expect.any(String),
      meetingId: meeting.id,
      uploaderParticipantId: guest.participant.id,
      name: 'plan.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 300_000,
      url: `${mvm.server.url}/meetings/${meeting.id}/files/${file.id}`,
      uploadedAt: new Date(mvm.clock.now()).toISOString(),
    });
    expect(await host.heard('file.added')).toEqual([file]);
    expect(await waiting.heard('file.added')).toEqual([]);
    expect(await mvm.ok('listFiles', host)).toEqual([file]);

    const opened = await (await mvm.restart()).call('openFile', { ...host, fileId: file.id });
    expect(opened.body.equals(content)).toBe(true);
    expect(opened.headers.get('content-type')).toBe('application/pdf');
  });

  test('names in any script survive upload, list and download', async () => {
    const { mvm, account, upload } = await scene();
    const names = [
      '議事録　第1回.txt',
      'عقد.pdf',
      'e\u0301te\u0301 👨‍👩‍👧.png',
      `it's "final" (2); a=b.txt`,
      '../../a/b\\c',
      '字'.repeat(255),
      ' 100%25 ',
    ];
    const files = [];
    for (const name of [...names, names[0]]) {
      await mvm.clock.advance(1);
      files.push((await upload(account, { name, content: String(files.length) })).body);
    }
    expect((await mvm.ok('listFiles', account)).map(({ name }) => name)).toEqual([...names, names[0]]);
    for (const [index, { id: fileId, name }] of files.entries()) {
      const { headers, body } = await mvm.call('openFile', { ...account, fileId });
      expect(decodeURIComponent(headers.get('content-disposition').split("filename*=UTF-8''")[1])).toBe(name);
      expect(body.toString()).toBe(String(index));
    }
  });

  test.each([
    ['report\u202efdp.exe', 'reportfdp.exe'],
    [`a.pdf${'\u2063\u00a0\u{e0020}'.repeat(30)}.exe`, 'a.pdf .exe'],
    ['\u2067a\u200f.exe\u2069', 'a.exe'],
    [`report.pdf${' \u3164'.repeat(60)}.exe`, 'report.pdf .exe'],
  ])('a name that disguises its ending is listed in its own order, and saved as what it is', async (name, saved) => {
    const { mvm, account, upload } = await scene();
    const { body: file } = await upload(account, { name });
    const { headers } = await mvm.call('openFile', { ...account, fileId: file.id });
    expect(file.name).toBe(name.replace(/\p{Bidi_Control}/gu, ''));
    expect(decodeURIComponent(headers.get('content-disposition').split("''")[1])).toBe(saved);
  });

  test('an upload that is repeated under its id is stored once, even if the two overlap', async () => {
    const { mvm, meeting, account, upload, begin, stored } = await scene();
    const guest = await mvm.enter(meeting);
    const query = '?uploadId=first';
    const slow = begin({ ...guest, query });
    slow.write(`${FILE_HEAD}Hello`);
    await expect.poll(stored).toHaveLength(1);

    const first = await upload({ ...guest, query });
    expect(await slow.end(FORM_END).answer).toEqual(first);
    expect(await upload({ ...guest, query }, { content: randomBytes(5_000_000) })).toEqual(first);
    expect([await guest.heard('file.added'), (await stored()).length]).toEqual([[first.body], 1]);

    const hosts = await upload({ ...account, query });
    expect(await upload({ ...account, query })).toEqual(hosts);
    expect(await stored()).toHaveLength(2);
  });

  test('the field `name` carries what a filename cannot', async () => {
    const { account, begin } = await scene();
    const sending = begin(account).end(`${partHead('name="name"')}"%22\\\\\r\n${FILE_HEAD}${FORM_END}`);
    expect((await sending.answer).body).toMatchObject({ name: '"%22\\\\', sizeBytes: 0 });
  });

  test.each(['text/html', 'image/svg+xml', 'text/javascript'])('%s is served so that it cannot run', async (type) => {
    const { mvm, account, upload } = await scene();
    const { body: file } = await upload(account, { type, content: '<script>alert(1)</script>' });
    const { headers } = await mvm.call('openFile', { ...account, fileId: file.id });
    expect(file.mimeType).toBe(type);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': "sandbox; default-src 'none'",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  test('the OpenAPI document describes the form and the bytes', async () => {
    const { paths } = await (await fetch(`${(await start()).url}/openapi.json`)).json();
    expect(paths['/meetings/{id}/files'].post.requestBody.content['multipart/form-data'].schema.required).toEqual([
      'file',
    ]);
    expect(paths['/meetings/{id}/files/{fileId}'].get.responses[200].content).toHaveProperty([
      'application/octet-stream',
    ]);
  });
});

describe('limits', () => {
  test('25 MB is taken, and a byte more is not', async () => {
    const { account, upload, stored } = await scene();
    expect(await upload(account, { content: Buffer.alloc(MAX_FILE_BYTES + 1) })).toEqual(refused('file_too_large'));
    expect(await upload(account, { content: Buffer.alloc(30 * 1024 ** 2) })).toEqual(refused('file_too_large'));
    expect(await stored()).toEqual([]);
    expect((await upload(account, { content: Buffer.alloc(MAX_FILE_BYTES) })).body.sizeBytes).toBe(MAX_FILE_BYTES);
  });

  test('too large a file is refused without waiting for its end, and the rest is let through', async () => {
    const { account, begin, stored } = await scene();
    const announced = begin(account, { 'content-length': 2 * MAX_FILE_BYTES });
    announced.write(FILE_HEAD);
    expect(await announced.answer).toEqual(refused('file_too_large'));

    const endless = begin(account);
    endless.write(FILE_HEAD);
    endless.write(Buffer.alloc(MAX_FILE_BYTES + 1024));
    expect(await endless.answer).toEqual(refused('file_too_large'));
    await once(endless.end(Buffer.alloc(MAX_FILE_BYTES)), 'finish');
    expect(await stored()).toEqual([]);
  });

  test('a malformed form is refused, and leaves nothing', async () => {
    const { mvm, account, begin, stored } = await scene();
    const forms = [
      '',
      'not a form',
      `${FILE_HEAD}cut short`,
      `${partHead('name="file"')}only text${FORM_END}`,
      `${partHead('name="other"; filename="a"')}a${FORM_END}`,
      `${partHead('name="file"; filename=""')}a${FORM_END}`,
      `${partHead('name="file"; filename="a\u0000b"')}a${FORM_END}`,
      `${partHead(`name="file"; filename="${'a'.repeat(256)}"`)}a${FORM_END}`,
      `${FILE_HEAD}one\r\n${FILE_HEAD}two${FORM_END}`,
    ];
    for (const form of forms) expect(await begin(account).end(form).answer, form).toEqual(refused('invalid_request'));
    expect(await begin(account, { 'content-type': 'multipart/form-data' }).end('a').answer).toEqual(
      refused('invalid_request'),
    );
    expect(await mvm.call('uploadFile', { ...account, body: { file: 'a' } })).toEqual(
      refused('unsupported_media_type'),
    );
    expect(await mvm.call('uploadFile', account)).toEqual(refused('unsupported_media_type'));
    expect(await mvm.call('signUp', { body: fileForm() })).toEqual(refused('unsupported_media_type'));
    expect([await stored(), await mvm.ok('listFiles', account), mvm.logs]).toEqual([[], [], []]);
  });

  test('an upload that is cut off leaves nothing', async () => {
    const { mvm, account, begin, stored } = await scene();
    const sending = begin(account);
    sending.write(FILE_HEAD + 'a'.repeat(100_000));
    await expect.poll(stored).toHaveLength(1);
    sending.destroy();
    await expect.poll(stored).toEqual([]);
    expect([await mvm.ok('listFiles', account), mvm.logs]).toEqual([[], []]);
  });

  test('uploads in hand count towards a meeting’s room, and give it back when they fail', async () => {
    const { mvm, account, begin, upload, stored } = await scene();
    const uploads = Array.from({ length: MEETING_STORAGE.bytes / MAX_FILE_BYTES }, () => begin(account));
    for (const sending of uploads) sending.write(`${FILE_HEAD}a`);
    await expect.poll(stored).toHaveLength(uploads.length);
    expect(await upload(account)).toEqual(refused('storage_full'));
    const other = await mvm.meeting();
    expect((await upload({ id: other.id, token: other.hostToken })).status).toBe(200);

    uploads[0].destroy();
    await expect.poll(async () => (await upload(account)).status).toBe(200);
  });

  test('a meeting holds a limited number of files', async () => {
    const { account, upload } = await scene();
    for (let count = 0; count < MEETING_STORAGE.files; count++) expect((await upload(account)).status).toBe(200);
    expect(await upload(account)).toEqual(refused('storage_full'));
  });
});

describe('who may', () => {
  test('the host can keep uploads to the host and the presenter', async () => {
    const { mvm, meeting, upload } = await scene({ everyoneContributes: false });
    const [host, guest] = [await mvm.enterAsHost(meeting), await mvm.enter(meeting)];
    expect(await upload(guest)).toEqual(refused('presenters_only'));
    await host.send('presenter.set', { participantId: guest.participant.id });
    expect([(await upload(guest)).status, (await upload(host)).status]).toEqual([200, 200]);
  });

  test('a guest who left uploads nothing, and sees only what came before', async () => {
    const { mvm, meeting, account, upload } = await scene();
    const guest = await mvm.enter(meeting);
    const { body: before } = await upload(account);
    await guest.send('participant.leave');
    await mvm.clock.advance(1);
    const { body: after } = await upload(account);

    expect(await upload(guest)).toEqual(refused('forbidden'));
    expect(await mvm.ok('listFiles', guest)).toEqual([before]);
    expect((await mvm.call('openFile', { ...guest, fileId: before.id })).status).toBe(200);
    expect(await mvm.call('openFile', { ...guest, fileId: after.id })).toEqual(refused('file_not_found'));
  });

  test('a file cannot be opened through another meeting', async () => {
    const { mvm, account, upload } = await scene();
    const { id: fileId } = (await upload(account)).body;
    const stranger = await mvm.join(await mvm.meeting());
    expect(await mvm.call('openFile', { ...stranger, fileId })).toEqual(refused('file_not_found'));
  });

  test('a removal, or the end, stops an upload that is under way', async () => {
    const { mvm, meeting, begin, upload, stored } = await scene();
    const [host, guest] = [await mvm.enterAsHost(meeting), await mvm.enter(meeting)];
    const [guests, hosts] = [begin(guest), begin(host)];
    for (const sending of [guests, hosts]) sending.write(`${FILE_HEAD}a`);
    await expect.poll(stored).toHaveLength(2);

    await host.send('participant.remove', { participantId: guest.participant.id });
    expect(await guests.end(FORM_END).answer).toEqual(refused('removed'));
    await meeting.asHost('endMeeting');
    expect(await hosts.end(FORM_END).answer).toEqual(refused('meeting_ended'));
    expect(await upload(host)).toEqual(refused('meeting_ended'));
    expect(await stored()).toEqual([]);
  });

  test('a host uploads before starting or joining, and the files are theirs when they do', async () => {
    const { mvm, meeting, account, upload } = await scene({ start: false });
    const files = await Promise.all([upload(account), upload(account)]);
    await meeting.asHost('startMeeting');
    const guest = await mvm.enter(meeting);
    expect(guest.snapshot.participants).toContainEqual(expect.objectContaining({ role: 'host', status: 'left' }));

    const host = await mvm.enter(meeting, { token: meeting.hostToken, displayName: 'Sam' });
    expect(host.snapshot.self).toMatchObject({ displayName: 'Sam', status: 'joined' });
    expect(host.snapshot.meeting.presenterParticipantId).toBe(host.participant.id);
    expect(files.map(({ body }) => body.uploaderParticipantId)).toEqual([host.participant.id, host.participant.id]);
  });

  test('an absent host’s upload doesn’t keep an empty meeting open', async () => {
    const { mvm, meeting, account, upload } = await scene();
    await mvm.clock.advance(EMPTY_MEETING_MS / 2);
    await upload(account);
    await mvm.clock.advance(EMPTY_MEETING_MS / 2);
    expect((await meeting.asHost('getMeeting')).state).toBe('ended');
  });
});

describe('bytes go with their records', () => {
  test('24 hours after the end', async () => {
    const { mvm, meeting, account, upload, stored } = await scene();
    const { id: fileId } = (await upload(account)).body;
    await meeting.asHost('endMeeting');
    await mvm.clock.advance(RETENTION_MS - 60_000);
    expect((await mvm.call('openFile', { ...account, fileId })).status).toBe(200);
    await mvm.clock.advance(60_000);
    expect([await stored(), await mvm.ok('listFiles', account)]).toEqual([[], []]);
  });

  test('with the meeting, and no other meeting’s', async () => {
    const { mvm, meeting, account, upload, stored } = await scene({ start: false });
    const other = await mvm.meeting();
    await upload(account);
    const { body: kept } = await upload({ id: other.id, token: other.hostToken });
    await meeting.asHost('deleteMeeting');
    expect(await stored()).toEqual([expect.stringContaining(kept.id)]);
  });

  test('but not while they are arriving, even on another server', async () => {
    const { mvm, account, begin, stored } = await scene({ start: false });
    const sending = begin(account);
    sending.write(`${FILE_HEAD}slow`);
    await expect.poll(stored).toHaveLength(1);
    const { dataDir, databaseUrl, s3Url, clock } = mvm;
    // A folder takes one server, so the other has its own, with the same stores.
    const otherDir = temporaryFolder();
    for (const name of readdirSync(dataDir).filter((each) => !/lock|-wal$|-shm$/.test(each)))
      symlinkSync(join(dataDir, name), join(otherDir, name));
    await start({ dataDir: otherDir, databaseUrl, s3Url, clock });
    await clock.advance(LONGEST_REQUEST_MS);
    const { body: file } = await sending.end(FORM_END).answer;
    expect((await mvm.ok('openFile', { ...account, fileId: file.id })).toString()).toBe('slow');
  });
});

describe('presenting', () => {
  test('only the presenter shows a file, and only an image or PDF of this meeting', async () => {
    const { mvm, meeting, upload } = await scene();
    const [host, guest] = [await mvm.enterAsHost(meeting), await mvm.enter(meeting)];
    const shared = async (seat, type) => ({ fileId: (await upload(seat, { type })).body.id, page: 2 });
    const file = await shared(guest, 'application/pdf');
    const refusalOf = async (seat, file) => (await seat.send('presenter.show', { file })).code;

    expect(await refusalOf(guest, file)).toBe('forbidden');
    expect(await refusalOf(host, await shared(host, 'image/svg+xml'))).toBe('invalid_request');
    expect(await refusalOf(host, await shared(await mvm.join(await mvm.meeting()), 'image/png'))).toBe(
      'file_not_found',
    );

    await host.send('presenter.show', { file });
    expect((await mvm.enter(meeting)).snapshot.meeting.presentedFile).toEqual(file);
    expect(await refusalOf(guest, null)).toBe('forbidden');
    await host.send('presenter.show', { file: null });
    expect((await guest.heard('meeting.update')).map(({ presentedFile }) => presentedFile)).toEqual([file, null]);
  });

  test('the PDF viewer comes compressed, with the parts of pdf.js that it needs and no others', async () => {
    const { url } = await start();
    const get = (path) => fetch(url + PDF_VIEWER_PATH + path);
    expect((await get('')).headers.get('content-security-policy')).toContain("frame-ancestors 'self'");
    expect((await get('legacy/build/pdf.worker.min.mjs')).headers.get('content-encoding')).toBe('gzip');
    expect((await get('cmaps/UniJIS-UCS2-H.bcmap')).status).toBe(200);
    expect((await get('package.json')).status).toBe(404);
  });
});
