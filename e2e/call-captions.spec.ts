import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { joinCall, joinToRead } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible, newHost } from './support/hosting.ts';
import { scriptedMeeting } from './support/scripted-captions.ts';
import { saying } from './support/speech.ts';

const WHOLE_SENTENCE = /The price is a little too high/i;
/** The clip and its pause. */
const ONE_ROUND_MS = 6000;
/** How far a line's start may be from the tap that muted or unmuted its speaker. */
const SLACK_MS = 1000;

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const lineOf = (page: Page, text: string) => page.getByTestId('transcript').getByText(text, { exact: true });

async function withSettings(page: Page, change: () => Promise<unknown>) {
  await button(page, 'Caption settings').click();
  await change();
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function saved(page: Page, name: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await file.path(), 'utf8');
}

test('the strip keeps large type for the reader’s language, names each speaker and remembers choices', async ({
  request,
  openPerson,
}) => {
  const page = await openPerson({ viewport: { width: 360, height: 740 } });
  const { join, say, emit } = await scriptedMeeting(request, page);
  await join();
  const strip = page.getByTestId('caption-strip');
  const [main, original] = [page.getByTestId('caption-main'), page.getByTestId('caption-original')];
  const announced = page.getByTestId('announcer').locator('> *');

  await test.step('words stay small until they are translated', async () => {
    say(0, 'おはよう', { isFinal: false });
    await expect(original.getByText('おはよう')).toHaveCSS('font-size', '14px');
    await expect(main).toHaveCount(0);
  });

  await test.step('only the translated final line is announced, once, and each text has its language', async () => {
    say(0, 'おはようございます');
    await expect(original).toHaveText('おはようございます');
    await expect(announced).toHaveCount(0);
    say(0, 'おはようございます', { translations: { en: '<b>Morning</b>' } });
    say(0, 'おはようございます', { translations: { en: '<b>Morning</b>', zh: '早上好' } });
    await expect(main).toHaveText('<b>Morning</b>');
    await expect(main).toHaveAttribute('lang', 'en');
    await expect(original.locator('[lang=ja]')).toHaveText('おはようございます');
    await expect(announced).toHaveText(['Aiko: <b>Morning</b>']);
    await expect(announced.locator('[lang=en]')).toHaveText('<b>Morning</b>');
  });

  await test.step('a doubtful line has a "?", which Subtitles explains', async () => {
    say(1, 'Hej', { sourceLanguage: 'und', uncertain: true, speakerParticipantId: 'Wei' });
    await expect(page.getByTestId('caption-note')).toHaveText('(?)');
    await expect(page.getByTestId('caption-foreign')).toHaveCSS('font-size', '14px');
    await button(page, 'Subtitles').click();
    await page.getByText('?', { exact: true }).click();
    await expect(page.getByText('didn’t sound like any of the meeting’s languages')).toBeVisible();
  });

  await test.step('lateness is a status that moves nothing, in Subtitles or in the strip', async () => {
    async function expectStill(words) {
      const before = await words.boundingBox();
      emit('caption.status', 'behind');
      await expect(page.getByText('Captions are running behind')).toBeVisible();
      expect(await words.boundingBox()).toEqual(before);
      emit('caption.status', 'ready');
      await expect(page.getByText('Captions are running behind')).toBeHidden();
    }
    await expectStill(lineOf(page, 'Hej'));
    await button(page, 'Close subtitles').click();
    await expectStill(main);
  });

  await test.step('two speakers have a name and a colour each, at every size', async () => {
    const names = strip.getByTestId('speaker');
    for (const size of ['Small', 'Medium', 'Large', 'Extra large']) {
      await withSettings(page, () => radio(page, size).click());
      await expect(names).toHaveText(['Aiko', 'Wei']);
      for (const name of await names.all()) await expect(name).toBeInViewport({ ratio: 1 });
      await expect(button(page, 'Leave')).toBeInViewport({ ratio: 1 });
    }
    expect(new Set(await names.evaluateAll((all) => all.map((name) => getComputedStyle(name).color))).size).toBe(2);
  });

  await test.step('the size and the hidden original are remembered', async () => {
    await withSettings(page, async () => {
      await page.getByRole('switch', { name: 'Show the original' }).click();
    });
    page.on('dialog', (dialog) => void dialog.accept());
    await join();
    say(4, 'はい', { translations: { en: 'Yes' } });
    await expect(main).toHaveText('Yes');
    await expect(main).toHaveCSS('font-size', '31px');
    await expect(original).toHaveCount(0);
  });
});

test('Subtitles gives a late joiner 5,000 lines to follow, search, copy and save', async ({
  request,
  openPerson,
  server,
}) => {
  const page = await openPerson();
  const { join, say, sayNumber, cut, end, store } = await scriptedMeeting(request, page);
  for (let number = 1; number <= 5000; number++) sayNumber(number);
  await join();
  const line = (text: string) => lineOf(page, text);
  const topOf = async (text: string) => (await line(text).boundingBox()).y;

  await test.step('it opens at the newest line, and draws only those near it', async () => {
    await button(page, 'Subtitles').click();
    await expect(line('Line 5000')).toBeInViewport();
    sayNumber(5001);
    await expect(line('Line 5001')).toBeInViewport();
    expect(await page.getByTestId('transcript-line').count()).toBeLessThan(60);
    await expectAccessible(page);
  });

  await test.step('scrolled back, it holds its place through new and late lines', async () => {
    await page.getByTestId('transcript').hover();
    await page.mouse.wheel(0, -600);
    await expect(button(page, 'Back to live')).toBeVisible();
    await expect(line('Line 4992')).toBeInViewport();
    const top = await topOf('Line 4992');
    sayNumber(5002);
    sayNumber(4980.5);
    await expect(page.getByTestId('announcer')).toContainText('Line 4980.5');
    await expect.poll(() => topOf('Line 4992')).toBeCloseTo(top, 0);
    await button(page, 'Back to live').click();
    await expect(line('Line 5002')).toBeInViewport();
  });

  await test.step('what was said during an outage arrives afterwards', async () => {
    await cut();
    sayNumber(5003);
    await expect(line('Line 5003')).toBeInViewport();
    say(5004, 'ガイドの件', { translations: { en: 'About the Café guide' } });
  });

  await test.step('search ignores case and width, and a line can be copied', async () => {
    await button(page, 'Search subtitles').click();
    const search = page.getByRole('searchbox');
    await search.fill('ＬＩＮＥ 4980');
    await expect(page.getByText('Lines found: 2')).toBeVisible();
    expect(await topOf('文4980')).toBeLessThan(await topOf('文4980.5'));
    await search.fill('ｶﾞｲﾄﾞ');
    await expect(page.getByTestId('match')).toHaveText(['ガイド']);
    await button(page, 'Copy line').click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe('ガイドの件\nAbout the Café guide');
    await search.fill('never said');
    await expect(page.getByText('No line matches')).toBeVisible();
    await button(page, 'Close search').click();
  });

  await test.step('a result opens in its place, among the lines around it', async () => {
    await button(page, 'Search subtitles').click();
    await page.getByRole('searchbox').fill('line 1234');
    await page.getByTestId('match').click();
    await expect(page.getByTestId('chosen-line')).toContainText('Line 1234');
    for (const number of [1234, 1235]) await expect(line(`Line ${number}`)).toBeInViewport({ ratio: 1 });
    await button(page, 'Back to live').click();
    await expect(line('Line 5003')).toBeInViewport();
  });

  await test.step('the saved file has every line once and in order, in both languages', async () => {
    await store(server);
    await button(page, 'Save transcript').click();
    const text = await saved(page, 'Save as text');
    const numbers = [...text.matchAll(/^文(\S+)\nLine \1$/gm)].map(([, number]) => Number(number));
    expect(numbers).toEqual([...Array.from({ length: 5003 }, (_, index) => index + 1), 4980.5].sort((a, b) => a - b));
  });

  await test.step('the switcher changes the history, and WebVTT is saved after the end', async () => {
    await expect(page.getByRole('dialog')).toBeHidden();
    await radio(page, '日本語').click();
    await expect(line('Line 5003')).toBeHidden();
    await expect(line('文5003')).toBeInViewport();
    await end();
    await expect(page.getByTestId('duration')).toBeVisible();
    await radio(page, 'English').click();
    expect(await saved(page, 'Save as WebVTT subtitles')).toMatch(/^WEBVTT.*01:23:23\.000 --> .*文5003.*Line 5003/s);
  });
});

test('a viewer in Taiwan reads all Chinese in one script, and Japanese as it is', async ({
  request,
  openPerson,
  server,
}) => {
  const page = await openPerson({ locale: 'zh-TW' });
  await page.addInitScript(() =>
    localStorage.setItem('mvm.preferences', JSON.stringify({ state: { interfaceLanguage: 'en' }, version: 0 })),
  );
  const { join, say, store } = await scriptedMeeting(request, page);
  await join();
  await withSettings(page, async () => {
    await radio(page, '中文').click();
    await expect(radio(page, '繁體中文')).toBeChecked();
  });
  say(0, '国際会議の写真', { translations: { zh: '国际会议的照片' } });
  await expect(page.getByTestId('caption-original')).toHaveText('国際会議の写真');
  say(1, '头发和发展', { speakerParticipantId: 'Wei', sourceLanguage: 'zh', translations: { en: 'Hair and growth' } });
  await expect(page.getByTestId('caption-main').and(page.locator('[lang=zh-Hant]'))).toHaveText([
    '國際會議的照片',
    '頭髮和發展',
  ]);

  await store(server);
  await button(page, 'Subtitles').click();
  await button(page, 'Save transcript').click();
  expect(await saved(page, 'Save as text')).toMatch(/国際会議の写真\n國際會議的照片\n.*頭髮和發展\n/s);
  await expect(page.getByRole('dialog')).toBeHidden();
  await radio(page, 'English').click();
  await expect(lineOf(page, '頭髮和發展')).toHaveAttribute('lang', 'zh-Hant');
  await withSettings(page, () => radio(page, '简体中文').click());
  await expect(lineOf(page, '头发和发展')).toHaveAttribute('lang', 'zh-Hans');
});

test('a speaker corrects and withdraws a real line, and is not captioned while muted @models', async ({
  request,
  openPerson,
}) => {
  const account = await newHost(request);
  const { id, code } = await account.create();
  const { startedAt } = await account.send('POST', `/meetings/${id}/start`);
  const elapsed = () => Date.now() - Date.parse(startedAt);
  // By when they were spoken, since a line that was begun before muting may arrive long after it.
  async function spokenBetween(fromMs: number, toMs = Infinity): Promise<string[]> {
    const { lines } = await account.send('GET', `/meetings/${id}/captions`);
    return lines.filter(({ offsetMs }) => offsetMs > fromMs && offsetMs < toMs).map(({ sourceText }) => sourceText);
  }
  const [speaker, reader] = await Promise.all([openPerson(await saying('en.wav', 3)), openPerson()]);
  await joinToRead(reader, code, 'Ken');
  await button(reader, 'Subtitles').click();
  await radio(reader, '日本語').click();
  await joinCall(speaker, code, 'Ann');
  const lines = reader.getByTestId('transcript-line');
  // Only a final line can be copied.
  const sentences = lines.filter({ has: button(reader, 'Copy line'), hasText: WHOLE_SENTENCE });

  await test.step('the speaker sees their own words, and mutes', async () => {
    await Promise.all([
      expect(speaker.getByTestId('caption-strip')).toContainText(WHOLE_SENTENCE, { timeout: 60_000 }),
      expect(sentences.first()).toBeVisible({ timeout: 60_000 }),
    ]);
    await button(speaker, 'Turn off microphone').click();
  });
  const silentFrom = elapsed() + SLACK_MS;

  await test.step('a correction is marked and translated again', async () => {
    await button(speaker, 'Correct my line').click();
    await speaker.getByLabel('What you said').fill('The meeting is tomorrow.');
    await button(speaker, 'Save correction').click();
    const corrected = lines.filter({ hasText: 'The meeting is tomorrow.' });
    await expect(corrected).toContainText('Corrected');
    await expect(corrected.locator('[lang=ja]')).toContainText(/明日|会議/);
    await expect(button(reader, 'Correct my line')).toHaveCount(0);
  });

  await test.step('a line withdrawn from Subtitles is gone for the other', async () => {
    await button(speaker, 'Subtitles').click();
    const own = speaker.getByTestId('transcript-line').filter({ hasText: 'tomorrow' });
    await own.getByRole('button', { name: 'Correct my line' }).click();
    await button(speaker, 'Withdraw this line').click();
    await button(speaker, 'Withdraw').click();
    await expect(lines.filter({ hasText: 'Line withdrawn' })).toHaveCount(1);
    await expect(reader.getByText('tomorrow')).toHaveCount(0);
  });

  await test.step('a whole sentence passes unheard, and the first words after unmuting appear', async () => {
    await reader.waitForTimeout(Math.max(0, silentFrom + ONE_ROUND_MS + SLACK_MS - elapsed()));
    const silentUntil = elapsed() - SLACK_MS;
    await button(speaker, 'Turn on microphone').click();
    await expect
      .poll(() => spokenBetween(silentUntil), { timeout: 60_000 })
      .toContainEqual(expect.stringMatching(WHOLE_SENTENCE));
    expect(await spokenBetween(silentFrom, silentUntil)).toEqual([]);
  });
});

test('gaps are on screen and in saved files, and the end says when lines are still to come', async ({
  server,
  request,
  openPerson,
}) => {
  const page = await openPerson();
  const meeting = await scriptedMeeting(request, page);
  await meeting.join();
  meeting.sayNumber(1);
  meeting.gap(2, { durationMs: 12_000 });
  meeting.gap(20, { durationMs: 65_000, everyone: true });
  await expect(page.getByTestId('caption-strip')).toContainText('Captions missing for 1:05');
  await button(page, 'Subtitles').click();
  await expect(page.getByTestId('transcript').getByTestId('caption-gap')).toHaveText([
    /Aiko0:02.*Captions missing for 0:12/,
    /^0:20.*Captions missing for 1:05/,
  ]);
  await expectAccessible(page);

  meeting.setTranscribing(true);
  await meeting.end();
  const notice = page.getByText('Still transcribing. The last lines are on their way.');
  await expect(notice).toBeVisible();
  await meeting.store(server);
  expect(await saved(page, 'Save transcript')).toContain('[0:02] Someone (Captions missing for 0:12)');

  meeting.sayNumber(90);
  meeting.setTranscribing(false);
  await expect(notice).toBeHidden();
  await meeting.store(server);
  const subtitles = await saved(page, 'Save as WebVTT subtitles');
  expect(subtitles).toMatch(/00:00:20.000 --> 00:01:25.000\n\(Captions missing for 1:05\)[^]*Line 90/);
});
