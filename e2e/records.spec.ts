import { readFile } from 'node:fs/promises';
import { RETENTION_MS } from '@mvm/protocol';
import { io } from 'socket.io-client';
import { joinToRead } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible, newHost, shown } from './support/hosting.ts';
import { storeLines } from './support/scripted-captions.ts';

/** More than the server sends in one page. */
const LINES = 600;

/** Stores what a long meeting would have left, with the line spoken first stored last. */
function storeTranscript(dataDir, { id: speakerParticipantId, meetingId }) {
  const lines = Array.from({ length: LINES }, (_, index) => {
    const number = LINES - index;
    const said = { sourceLanguage: 'ja', sourceText: `文${number}`, translations: { en: `Line ${number}` } };
    const line = { id: `${number}`, meetingId, speakerParticipantId, offsetMs: number * 1000, ...said };
    return { ...line, isFinal: true, uncertain: false };
  });
  return storeLines(dataDir, lines);
}

async function saved(page, press) {
  const [download] = await Promise.all([page.waitForEvent('download'), press.click()]);
  return {
    url: download.url(),
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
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

  const deletion = new Date(Date.parse(endedAt) + RETENTION_MS);
  const day = deletion.toLocaleDateString('en', { dateStyle: 'medium', timeZone: 'UTC' });
  await expect(shown(page, 'The transcript, chat, note and files will be deleted on')).toContainText(day);

  await test.step('the transcript, in either language', async () => {
    await button(page, 'Transcript').click();
    const first = page.getByTestId('kept-line').first();
    await expect(first).toHaveText('田中0:01Line 1文1');
    await button(page, 'Save transcript').click();
    const { name, text } = await saved(page, page.getByRole('dialog').getByRole('button', { name: 'Save as text' }));
    expect(name).toMatch(/^Weekly sync [\d-]{10}\.en\.txt$/);
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(text).toContain('[0:01] 田中\n文1\nLine 1\n');
    expect(text.match(/^Line \d+$/gm)).toHaveLength(LINES);
    await page.getByRole('radio', { name: '日本語' }).click();
    await expect(first).toHaveText('田中0:01文1');
    await button(page, 'Back').click();
  });

  await test.step('the note and the files', async () => {
    await button(page, 'Note and files').click();
    await expect(shown(page, 'Ship on Friday')).toBeVisible();
    expect((await saved(page, button(page, 'Save note'))).text).toContain('Ship on Friday');
    expect((await saved(page, page.getByRole('button', { name: /^Open 見積書\.csv.*田中/ }))).text).toBe('item,price');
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

test('a guest who closed a messenger’s page finds the record, and saves it from a real address', async ({
  openPerson,
  request,
  server,
}) => {
  const host = await newHost(request);
  const { id, code } = await host.create();
  await host.send('POST', `/meetings/${id}/start`);
  const page = await openPerson({ userAgent: 'Mozilla/5.0 (Linux; Android 14; wv) Chrome/120.0 Mobile Line/14.0' });
  await joinToRead(page, code, 'Sam');
  await page.waitForFunction(() => localStorage.getItem('mvm.attended')?.includes('Weekly sync'));
  const form = { code, displayName: '<b>田中</b>', captionLanguage: 'ja' };
  const other = await (await request.post('/meetings/join', { data: form })).json();
  await storeTranscript(server.dataDir, other.participant);
  await writeNote(server.url, other.token, '<a href="https://a.test">¥3,000</a>');
  await host.send('POST', `/meetings/${id}/end`);
  await expect(shown(page, 'Meeting ended')).toBeVisible();
  const row = page.getByRole('button', { name: /Weekly sync.*Read or save the record/ });

  await page.goto(`/j/${code}`);
  await expect(shown(page, 'Meeting has ended')).toBeVisible();
  await row.click();
  const { url, name, text } = await saved(page, button(page, 'Save everything'));
  expect(name).toMatch(/\.en\+ja\.html$/);
  await expect(page.getByRole('link', { name: 'Open in browser' })).toHaveAttribute(
    'href',
    `${url}&openExternalBrowser=1`,
  );
  expect(await (await request.get(url.replace(server.url, ''))).text()).toBe(text);
  await expectAccessible(page);

  await test.step('people’s words are text in the saved page', async () => {
    const file = await page.context().newPage();
    await file.setContent(text);
    await expect(file.locator('body')).toContainText(
      /<b>田中<\/b>.*Line 600.*文600.*<a href="https:\/\/a.test">¥3,000/s,
    );
    await expect(file.locator('a, b')).toHaveCount(0);
    await file.close();
  });

  await test.step('Home lists it until the host deletes it', async () => {
    await page.goto('/');
    await expect(row).toBeVisible();
    await host.send('DELETE', `/meetings/${id}`);
    await page.reload();
    await page.waitForFunction(() => !localStorage.getItem('mvm.attended')?.includes('Weekly sync'));
    await expect(row).toHaveCount(0);
  });
});
