import { readFile } from 'node:fs/promises';
import { RETENTION_MS } from '@mvm/protocol';
import { io } from 'socket.io-client';
import { openDatabase } from '../apps/server/src/platform/database/database.ts';
import { expect, test } from './support/fixtures.ts';
import { button, newHost, shown } from './support/hosting.ts';

/** More than the server sends in one page. */
const LINES = 600;

/** Stores what a long meeting would have left, with the line spoken first stored last. */
async function storeTranscript(dataDir, { id: speakerParticipantId, meetingId }) {
  const rows = Array.from({ length: LINES }, (_, index) => {
    const number = LINES - index;
    const said = { sourceLanguage: 'ja', sourceText: `文${number}`, translations: { en: `Line ${number}` } };
    const line = { id: `${number}`, meetingId, speakerParticipantId, offsetMs: number * 1000, ...said };
    const stored = JSON.stringify({ ...line, isFinal: true, uncertain: false });
    return { meetingId, id: line.id, cursor: index + 1, firstSentAt: new Date().toISOString(), line: stored };
  });
  const db = await openDatabase({ dataDir });
  await db.insertInto('captionLines').values(rows).execute();
  await db.destroy();
}

async function writeNote(url, token, text) {
  const socket = io(url, { auth: { token }, transports: ['websocket'] });
  const steps = [{ stepType: 'replace', from: 1, to: 1, slice: { content: [{ type: 'text', text }] } }];
  await socket.emitWithAck('note.save', { version: 0, clientId: 'a', steps });
  socket.close();
}

test('for 24 hours after the end, Meeting detail opens and saves its records', async ({
  openPerson,
  request,
  server,
}) => {
  const host = await newHost(request);
  const { id, code } = await host.create();
  await host.send('POST', `/meetings/${id}/start`);
  const form = { code, displayName: '田中', captionLanguage: 'ja' };
  const guest = await (await request.post('/meetings/join', { data: form })).json();
  await storeTranscript(server.dataDir, guest.participant);
  await writeNote(server.url, guest.token, 'Ship on Friday');
  await request.post(`/meetings/${id}/files`, {
    headers: { authorization: `Bearer ${guest.token}` },
    multipart: { file: { name: '見積書.csv', mimeType: 'text/csv', buffer: Buffer.from('item,price') } },
  });
  const { endedAt } = await host.send('POST', `/meetings/${id}/end`);

  const page = await openPerson({ timezoneId: 'UTC' });
  await page.clock.install();
  await host.open(page, `/app/meetings/${id}`);
  async function saved(press) {
    const [download] = await Promise.all([page.waitForEvent('download'), press.click()]);
    return readFile(await download.path(), 'utf8');
  }

  const deletion = new Date(Date.parse(endedAt) + RETENTION_MS);
  const day = deletion.toLocaleDateString('en', { dateStyle: 'medium', timeZone: 'UTC' });
  await expect(shown(page, 'The transcript, note and files will be deleted on')).toContainText(day);

  await test.step('the transcript, in either language', async () => {
    await button(page, 'Transcript').click();
    const first = page.getByTestId('kept-line').first();
    await expect(first).toHaveText('田中0:01Line 1文1');
    const text = await saved(button(page, 'Save transcript'));
    expect(text).toContain('[0:01] 田中\n文1\nLine 1\n');
    expect(text.match(/^Line \d+$/gm)).toHaveLength(LINES);
    await page.getByRole('radio', { name: '日本語' }).click();
    await expect(first).toHaveText('田中0:01文1');
    await button(page, 'Back').click();
  });

  await test.step('the note and the files', async () => {
    await button(page, 'Note and files').click();
    await expect(shown(page, 'Ship on Friday')).toBeVisible();
    expect(await saved(button(page, 'Save note'))).toContain('Ship on Friday');
    expect(await saved(page.getByRole('button', { name: /^Open 見積書\.csv.*田中/ }))).toBe('item,price');
    await button(page, 'Back').click();
  });

  await test.step('none of it is stored on the device, and after 24 hours it is no longer offered', async () => {
    expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toMatch(
      /田中|Line 1|Friday|見積書/,
    );
    await page.clock.fastForward(RETENTION_MS);
    await expect(shown(page, 'were deleted 24 hours after the end')).toBeVisible();
    await expect(button(page, 'Transcript')).toHaveCount(0);
  });
});
