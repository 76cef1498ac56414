// Holds with whatever fonts the machine has: it asks where letters are, not how they look.
import type { Locator } from '@playwright/test';
import { composer, say as send } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';
import { button } from './support/hosting.ts';
import { scriptedMeeting } from './support/scripted-captions.ts';

/** The words in the order in which they stand on the screen. */
const fromLeftToRight = (text: Locator, words: string[]) =>
  text.evaluate((element, sought) => {
    function leftOf(word: string) {
      const nodes = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
      while (nodes.nextNode()) {
        const at = nodes.currentNode.textContent?.indexOf(word) ?? -1;
        if (at < 0) continue;
        const range = new Range();
        range.setStart(nodes.currentNode, at);
        range.setEnd(nodes.currentNode, at + word.length);
        return range.getBoundingClientRect().left;
      }
      throw new Error(`${word} is not in ${element.textContent}`);
    }
    return sought.sort((a, b) => leftOf(a) - leftOf(b));
  }, words);

test('Arabic runs right to left around names, numbers and Latin words', async ({ request, openPerson }) => {
  const page = await openPerson();
  const meeting = await scriptedMeeting(request, page, ['en', 'ja', 'ar']);
  await meeting.join({ reads: 'ar' });
  const text = 'Zoom Pro لك 20 يوم';
  const order = ['يوم', '20', 'لك', 'Zoom', 'Pro'];
  const words = text.split(' ');

  meeting.say(1, 'ズーム', { translations: { ar: text } });
  const row = page.getByTestId('caption-row');
  await expect(row).toContainText('Aiko');
  await expect(row).toContainText(text);
  await expect.poll(() => fromLeftToRight(row, ['Aiko', ...words])).toEqual([...order, 'Aiko']);

  await button(page, 'Chat').click();
  await composer(page).fill(text);
  await expect(composer(page)).toHaveCSS('direction', 'rtl');
  await send(page, text);
  await expect.poll(() => fromLeftToRight(page.getByTestId('chat-text'), words)).toEqual(order);

  meeting.say(2, 'Ask عمر 25 times', { sourceLanguage: 'en', translations: { ar: 'على +81 90 1234 الآن' } });
  await button(page, 'Subtitles').click();
  const call = page.getByTestId('transcript-line').filter({ hasText: '1234' });
  await expect.poll(() => fromLeftToRight(call, ['على', '1234', '90', '81'])).toEqual(['81', '90', '1234', 'على']);
  await expect.poll(() => fromLeftToRight(call, ['25', 'عمر'])).toEqual(['عمر', '25']);
  await expect
    .poll(() => fromLeftToRight(page.getByTestId('transcript-line').filter({ hasText: 'Zoom' }), words))
    .toEqual(order);
});
