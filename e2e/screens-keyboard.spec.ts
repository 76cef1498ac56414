import type { Locator, Page } from '@playwright/test';
import { hostMeeting, joinToRead } from './support/call.ts';
import { composer, say } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';
import { button, shown } from './support/hosting.ts';

const DESKTOP = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false, deviceScaleFactor: 1 };
const MOST_TABS = 20;

async function tabTo(page: Page, target: Locator) {
  await expect(target).toBeVisible();
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await expect(target).toHaveCSS('outline-style', 'solid');
}

test('a guest joins, chats and leaves by keyboard, and hears of what happens out of sight', async ({
  request,
  openPerson,
}) => {
  const { code } = await hostMeeting(request);
  const [page, other] = await Promise.all([openPerson(DESKTOP), openPerson({ reducedMotion: 'reduce' })]);
  const { keyboard } = page;
  const press = async (name: string) => {
    await tabTo(page, button(page, name));
    await keyboard.press('Enter');
  };
  await Promise.all([page.goto('/'), joinToRead(other, code, 'Aiko')]);

  await test.step('the focus follows from screen to screen, and back', async () => {
    await press('Join meeting');
    await press('Back');
    await expect(button(page, 'Join meeting')).toBeFocused();
    await keyboard.press('Enter');
    await expect(page.getByRole('textbox').first()).toBeFocused();
    await keyboard.type(`${code}\nSam`);
    await expect(shown(page, 'Weekly sync')).toBeVisible();
    await keyboard.press('Enter');
    await press('Just listen and read');
    await expect(page.getByTestId('tile')).toContainText('Aiko');
    await expect(page.getByRole('main')).toBeFocused();
  });

  await test.step('a pane takes the focus, and Escape gives it back', async () => {
    await press('Chat');
    await expect(page.getByRole('region', { name: 'Chat' })).toBeFocused();
    await tabTo(page, composer(page));
    await keyboard.type('Hello\n');
    await keyboard.press('Escape');
    await expect(composer(page)).toBeHidden();
    await expect(button(page, 'Chat')).toBeFocused();
  });

  await test.step('a message is announced with the chat closed, but never one’s own', async () => {
    await other.getByRole('button', { name: /^Chat/ }).click();
    await say(other, 'Good morning');
    await expect(page.getByTestId('chat-announcer')).toHaveText('Message from Aiko: Good morning');
  });

  await test.step('an upload that fails with Files closed says so', async () => {
    const upload = new Promise((resolve) => void other.route('**/files?uploadId=*', resolve, { times: 1 }));
    await button(other, 'Files').click();
    const [chooser] = await Promise.all([other.waitForEvent('filechooser'), button(other, 'Upload file').click()]);
    await chooser.setFiles({ name: 'plan.txt', mimeType: 'text/plain', buffer: Buffer.from('Plan') });
    await button(other, 'Close files').click();
    await (await upload).abort();
    await expect(shown(other, 'plan.txt wasn’t uploaded')).toBeVisible();
  });

  await test.step('nothing moves for someone who asks for less motion', async () => {
    await other.evaluate(() => addEventListener('animationstart', () => (document.title = 'moved')));
    await button(other, 'More').click();
    await expect(button(other, 'Close')).toBeFocused();
    await expect(other).not.toHaveTitle('moved');
  });

  await test.step('sheets and dialogs take the focus, and Escape closes only the topmost', async () => {
    await press('Subtitles');
    await press('Save transcript');
    await expect(button(page, 'Close')).toBeFocused();
    await keyboard.press('Escape');
    await expect(page.getByRole('region').getByRole('button', { name: 'Save transcript' })).toBeFocused();
    await press('Leave');
    await expect(button(page, 'Cancel')).toBeFocused();
    await keyboard.press('Tab');
    await keyboard.press('Enter');
    await expect(shown(page, 'You left the meeting')).toBeVisible();
    await expect(page.getByRole('main')).toBeFocused();
  });
});
