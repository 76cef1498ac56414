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
  expect(await fromLeftToRight(row, ['Aiko', ...words])).toEqual([...order, 'Aiko']);

  await button(page, 'Chat').click();
  await composer(page).fill(text);
  await expect(composer(page)).toHaveCSS('direction', 'rtl');
  await send(page, text);
  expect(await fromLeftToRight(page.getByTestId('chat-text'), words)).toEqual(order);

  await button(page, 'Subtitles').click();
  expect(await fromLeftToRight(page.getByTestId('transcript-line'), words)).toEqual(order);
});
