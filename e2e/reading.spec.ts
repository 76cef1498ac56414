// The strip's rules, on a short model-written talk. How long words stay is for `npm run bench:reading` to measure.
import type { Page } from '@playwright/test';
import { composer } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible } from './support/hosting.ts';
import { replay, setTextScale, setVisibility, type StreamEvent } from './support/reading.ts';
import { scriptedMeeting } from './support/scripted-captions.ts';

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };
const OFFER = 'We can ship the first two hundred units by sea next week, if the payment arrives.';

/** Time, line, original, translation, and whether it is final. Wei breaks into Aiko's second sentence. */
const TALK: [number, string, string, string?, true?][] = [
  [0, 'Aiko 1', 'おはよう'],
  [400, 'Aiko 1', 'おはようございます。', 'Good morning.', true],
  [800, 'Aiko 2', '最初の二百台は'],
  [900, 'Aiko 2', '最初の二百台は', 'The first two hundred'],
  [1600, 'Aiko 2', '最初の二百台は船便で', 'We can ship the first two hundred units'],
  [1900, 'Wei 1', '好的', 'All'],
  [2300, 'Wei 1', '好的。', 'All right.', true],
  [2800, 'Aiko 2', '最初の二百台は船便で来週', 'We can ship the first two hundred units by sea'],
  [3600, 'Aiko 2', '最初の二百台は、入金があれば船便で来週出せます。', undefined, true],
  [3700, 'Aiko 2', '最初の二百台は、入金があれば船便で来週出せます。', OFFER, true],
  [4400, 'Wei 2', '明天付款。', 'We will pay tomorrow.', true],
];

const STREAM = [
  ...TALK.map(([at, id, sourceText, en, isFinal = false]) => {
    const [speakerParticipantId] = id.split(' ');
    const sourceLanguage = speakerParticipantId === 'Wei' ? 'zh' : 'ja';
    const translations = en ? { en } : {};
    return { at, line: { id, speakerParticipantId, sourceLanguage, sourceText, translations, isFinal, offsetMs: at } };
  }),
  { at: 3000, status: 'behind' },
  { at: 4000, status: 'ready' },
].sort((a, b) => a.at - b.at) as StreamEvent[];

const rowsInView = (page: Page) =>
  page.getByTestId('caption-rows').evaluate((view) => {
    const { top, bottom } = view.getBoundingClientRect();
    return [...view.querySelectorAll('[data-testid=caption-row]')]
      .map((row) => row.getBoundingClientRect())
      .filter((row) => row.top > top - 1 && row.bottom < Math.min(bottom, innerHeight) + 1).length;
  });

for (const scale of [1, 2]) {
  test(`at ${scale * 100}% text every word is shown in whole rows, and none jumps`, async ({ request, openPerson }) => {
    const page = await openPerson(SMALL_PHONE);
    await setTextScale(page, scale);
    const { join, emit } = await scriptedMeeting(request, page);
    await join();
    const { words, ...faults } = await replay(page, emit, STREAM, 'en');
    expect(words).toHaveLength(24);
    expect(faults).toMatchObject({ neverShown: [], framesWithCutRows: 0, moved: [] });
    await expect(page.getByTestId('caption-main').last()).toHaveCSS('font-size', `${20 * scale}px`);
    await expect(page.getByTestId('caption-main').and(page.locator(':not([lang=en])'))).toHaveCount(0);
    await expectAccessible(page);

    await test.step('two rows stay in view with each pane, the keyboard, and on its side', async () => {
      const expectTwoRows = () => expect.poll(() => rowsInView(page)).toBeGreaterThanOrEqual(2);
      for (const pane of ['Participants', 'Files', 'Chat']) {
        await button(page, pane).click();
        await expect(page.getByRole('region', { name: pane })).toBeVisible();
        await expectTwoRows();
      }
      for (const [width, height] of [
        [360, 340],
        [640, 360],
        [640, 190],
      ]) {
        await page.setViewportSize({ width, height });
        await expect(composer(page)).toBeInViewport({ ratio: 1 });
        await expectTwoRows();
      }
    });
  });
}

test('the strip is folded while empty, can be dragged, and takes the room of cameras that are off', async ({
  request,
  openPerson,
}) => {
  const page = await openPerson();
  const { join, sayNumber, emit } = await scriptedMeeting(request, page);
  await join();
  const height = async () => (await page.getByTestId('caption-strip').boundingBox()).height;
  expect(await height()).toBeLessThan(60);

  sayNumber(1);
  const handle = page.getByRole('slider', { name: 'Caption height' });
  await expect(handle).toHaveAttribute('aria-valuenow', '6');
  const [usual, { x, y }] = [await height(), await handle.boundingBox()];
  await page.mouse.move(x + 20, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 10 - 4 * 28, { steps: 5 });
  await page.mouse.up();
  await expect.poll(height).toBe(usual + 4 * 28);
  await handle.press('ArrowDown');
  await expect(handle).toHaveAttribute('aria-valuenow', '9');

  const joinedAt = new Date().toISOString();
  emit('participant.update', { id: 'Aiko', displayName: 'Aiko', role: 'attendee', status: 'joined', joinedAt });
  await expect.poll(height).toBeGreaterThan(600);
});

test('on return from another app, the first missed line is marked and can be opened', async ({
  request,
  openPerson,
}) => {
  const page = await openPerson();
  const { join, sayNumber } = await scriptedMeeting(request, page);
  await join();
  for (let number = 1; number <= 30; number++) sayNumber(number);
  await expect(page.getByTestId('announcer')).toContainText('Line 30');
  await setVisibility(page, 'hidden');
  for (let number = 31; number <= 70; number++) sayNumber(number);
  await expect(page.getByTestId('announcer')).toContainText('Line 70');
  await setVisibility(page, 'visible');

  await button(page, 'Read what you missed').click();
  await expect(page.getByTestId('chosen-line')).toContainText(/^Missed from here.*Line 31/);
  await expect(page.getByTestId('chosen-line')).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Back to live').click();
  await expect(page.getByTestId('transcript').getByText('Line 70')).toBeInViewport();
});
