import { expectToSeeAndHear } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button, signUp } from './support/hosting.ts';
import { saying } from './support/speech.ts';

/** The strip has only the newest line's original, so the two need not be there at the same moment. */
const caption = (page, { language, translation, original }) => [
  page
    .getByTestId('caption-paragraph')
    .filter({ has: page.locator(`[lang|=${language}]`), hasText: translation })
    .first(),
  page.getByTestId('caption-original').filter({ hasText: original }),
];

test('Check 4: a host and a guest with no account see, hear and read each other, translated @models', async ({
  openPerson,
}) => {
  test.slow();
  const host = await openPerson(await saying('en.wav'));
  const guest = await openPerson({ ...(await saying('ja.wav', 6)), locale: 'ja-JP' });

  const link = await test.step('the host signs up, creates a meeting, copies its link and starts it', async () => {
    await signUp(host);
    await host.getByRole('textbox', { name: 'Title' }).fill('Autumn prices');
    for (const name of ['English', '日本語']) await host.getByRole('checkbox', { name }).check();
    await button(host, 'Create').click();
    await button(host, 'Copy link').click();
    const copied = await host.evaluate(() => navigator.clipboard.readText());
    await button(host, 'Start').click();
    await button(host, 'Join now').click();
    return copied;
  });

  await test.step('the guest joins by the link, in Japanese', async () => {
    await guest.goto(link);
    await guest.getByRole('textbox').fill('ゲスト');
    await guest.keyboard.press('Enter');
    await button(guest, '今すぐ参加').click();
  });

  await test.step('each gets moving video and sound', async () => {
    await Promise.all([expectToSeeAndHear(host), expectToSeeAndHear(guest)]);
  });

  await test.step('English reaches the guest as Japanese, and Japanese reaches the host as English', async () => {
    const inJapanese = caption(guest, {
      language: 'ja',
      translation: /高[いかすく]/,
      original: /price is a little too high/i,
    });
    const inEnglish = caption(host, { language: 'en', translation: /weather|nice|good/i, original: /天気/ });
    await Promise.all([...inJapanese, ...inEnglish].map((text) => expect(text).toBeVisible({ timeout: 60_000 })));
  });

  await test.step('the lines become final, and stand in the transcript under their speaker’s name', async () => {
    await button(host, 'Subtitles').click();
    await expect(host.getByTestId('transcript')).toContainText(/ゲスト.*天気/s);
  });
});
