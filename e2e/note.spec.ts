import { readFile } from 'node:fs/promises';
import type { Page, WebSocketRoute } from '@playwright/test';
import { joinToRead } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible, newHost, shown } from './support/hosting.ts';
import { editor, inputMethod, lines, openNote, paste } from './support/note.ts';

/** Lets the test hold a page's saves on their way, so that two edits are sure to cross. */
async function slowSaves(page: Page) {
  let held: [WebSocketRoute, string | Buffer][] | undefined;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((message) => {
      if (held && message.includes('note.save')) held.push([server, message]);
      else server.send(message);
    });
  });
  return {
    hold: () => (held = []),
    release() {
      for (const [server, message] of held ?? []) server.send(message);
      held = undefined;
    },
  };
}

test('Check 10: two people edit the shared note at once, end with the same content, and one sees the notice', async ({
  request,
  openPerson,
}) => {
  const host = await newHost(request);
  const { id, code } = await host.create();
  await host.send('POST', `/meetings/${id}/start`);
  const [aiko, ben] = await Promise.all([openPerson(), openPerson({ colorScheme: 'dark' })]);
  const bensSaves = await slowSaves(ben);
  await Promise.all([joinToRead(aiko, code, 'Aiko'), joinToRead(ben, code, 'Ben')]);
  await Promise.all([openNote(aiko), openNote(ben)]);
  async function expectBoth(texts: string[]) {
    for (const page of [aiko, ben]) await expect(lines(page)).toHaveText(texts);
    expect(await editor(aiko).innerHTML()).toBe(await editor(ben).innerHTML());
  }

  await test.step('their edits cross', async () => {
    bensSaves.hold();
    await editor(ben).pressSequentially('for Monday');
    await editor(aiko).pressSequentially('Agenda ');
    await expect(shown(ben, 'Note updated by someone else')).toBeVisible();
    await expect(shown(ben, 'Edited by Aiko just now')).toBeVisible();
    await expect(lines(ben)).toHaveText(['Agenda for Monday']);
    bensSaves.release();
    await expectBoth(['Agenda for Monday']);
    await expect(shown(aiko, 'Edited by Ben just now')).toBeVisible();
    await expect(shown(aiko, 'Note updated by someone else')).toBeHidden();
  });

  await test.step('a conversion survives edits to its own line and to another', async () => {
    await aiko.keyboard.press('End');
    await aiko.keyboard.press('Enter');
    await aiko.keyboard.type('1 ');
    const ime = await inputMethod(aiko);
    await ime.show('よ');
    await expect(lines(ben)).toHaveText(['Agenda for Monday', '1 よ']);

    await lines(ben).first().click();
    await ben.keyboard.press('End');
    await ben.keyboard.type('!');
    await expect(lines(aiko).first()).toHaveText('Agenda for Monday!');
    await ime.show('よさ');
    await expect(lines(ben).last()).toHaveText('1 よさ');
    for (const key of ['ArrowRight', 'ArrowRight', '.']) await ben.keyboard.press(key);
    await expect(shown(aiko, 'Edited by Ben just now')).toBeVisible();
    await ime.show('よさん');
    await expect(lines(ben).last()).toHaveText('1. よさん');
    await ime.commit('予算');
    await expectBoth(['Agenda for Monday!', '1. 予算']);
  });

  await test.step('formats reach the other, and can be undone', async () => {
    await button(aiko, 'Heading').click();
    await aiko.keyboard.press('Enter');
    await button(aiko, 'Bulleted list').click();
    await button(aiko, 'Bold').click();
    await expect(button(aiko, 'Bold')).toHaveAttribute('aria-pressed', 'true');
    await aiko.keyboard.type('Q1');
    await expect(editor(ben).locator('h3')).toHaveText('1. 予算');
    await expect(editor(ben).locator('ul strong')).toHaveText('Q1');
    await button(aiko, 'Numbered list').click();
    await expect(editor(ben).locator('ol')).toHaveText('Q1');
    await Promise.all([expectAccessible(aiko), expectAccessible(ben)]);
    await button(aiko, 'Undo').click();
    await expect(editor(ben).locator('ol')).toHaveCount(0);
  });

  await test.step('a paste keeps only its words and formats, and a large one arrives or is refused', async () => {
    await ben.keyboard.press('ControlOrMeta+A');
    await paste(
      ben,
      `<p onclick="alert(1)" style="position:fixed"><a href="javascript:alert(1)"><i>link</i></a> &lt;b&gt;
       <img src="/pasted.png" onerror="alert(1)"><script>alert(1)</script></p>`,
    );
    await expect.poll(() => editor(aiko).innerHTML()).toMatch(/^<p><em>link<\/em> &lt;b&gt; ?<\/p>$/);

    const pages = `<p>${'word '.repeat(100)}</p>`.repeat(250);
    await paste(ben, pages);
    await expect(lines(aiko)).toHaveCount(250);
    await paste(ben, pages);
    await expect(shown(ben, 'The note is full')).toBeVisible();
    await ben.keyboard.press('ControlOrMeta+A');
    await ben.keyboard.type('Done');
    await expectBoth(['Done']);
  });

  await test.step('unsent typing survives closing the note', async () => {
    bensSaves.hold();
    await ben.keyboard.type(' for today');
    await button(ben, 'Close shared note').click();
    bensSaves.release();
    await expect(lines(aiko)).toHaveText(['Done for today']);
  });

  await test.step('those who may not edit can only read', async () => {
    await host.send('PATCH', `/meetings/${id}`, { everyoneContributes: false });
    await expect(shown(aiko, 'Only the host and the presenter can edit this note.')).toBeVisible();
    await expect(editor(aiko)).not.toBeEditable();
    await expect(button(aiko, 'Bold')).toBeHidden();
  });

  await test.step('after the end, it can be read and saved', async () => {
    await host.send('POST', `/meetings/${id}/end`);
    await expect(aiko.getByRole('heading', { name: 'Shared note' })).toBeVisible();
    const [download] = await Promise.all([aiko.waitForEvent('download'), button(aiko, 'Save note').click()]);
    await expect(shown(aiko, 'Done for today')).toBeVisible();
    expect(download.suggestedFilename()).toMatch(/^Shared note - Weekly sync [\d-]{10}\.txt$/);
    expect(await readFile(await download.path(), 'utf8')).toBe('Done for today\n');
  });
});
