import type { APIRequestContext, Page } from '@playwright/test';
import { closeSubtitles, joinToRead } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { newHost } from './support/hosting.ts';
import { editor, inputMethod, lines, openNote, paste } from './support/note.ts';

const MS_PER_KEY = 120;

/** Longer than between two keys, so that edits cross. */
const LAG_MS = 150;

const lagSaves = (page: Page) =>
  page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((message) => setTimeout(() => server.send(message), message.includes('note.save') ? LAG_MS : 0));
  });

async function meet(request: APIRequestContext, people: Page[]) {
  const host = await newHost(request);
  const { id, code } = await host.create();
  await host.send('POST', `/meetings/${id}/start`);
  await Promise.all(people.map((page, index) => joinToRead(page, code, `Typist ${index}`).then(() => openNote(page))));
}

test('each person’s text reaches the note whole and in order', async ({ request, openPerson }) => {
  const [aiko, ben] = await Promise.all([openPerson(), openPerson()]);
  await lagSaves(aiko);
  await meet(request, [aiko, ben]);
  const [aikos, bens] = await Promise.all([inputMethod(aiko, MS_PER_KEY), inputMethod(ben, MS_PER_KEY)]);
  const type = (page: Page, text: string) => page.keyboard.type(text, { delay: MS_PER_KEY });
  const textOf = async (page: Page) => (await lines(page).allTextContents()).join('\n');
  async function expectBoth(...allowed: string[]) {
    const shared = async () => [...new Set(await Promise.all([aiko, ben].map(textOf)))].join(' ≠ ');
    await expect.poll(shared).toMatch(new RegExp(`^(${allowed.join('|')})$`));
  }
  async function startWith(text: string) {
    await editor(aiko).press('ControlOrMeta+A');
    await aiko.keyboard.press('Backspace');
    await aiko.keyboard.insertText(text);
    await expectBoth(text);
    await editor(ben).click();
  }

  await test.step('two compose in an empty note', async () => {
    await startWith('');
    await Promise.all([
      aikos.convert('のうきはしがつじゅうごにちです', '納期は四月十五日です'),
      bens.convert('よさんはひゃくまんえん', '予算は百万円'),
    ]);
    await expectBoth('納期は四月十五日です予算は百万円', '予算は百万円納期は四月十五日です');
  });

  await test.step('one types where the other composes', async () => {
    await startWith('Agenda');
    await aikos.show('か');
    await expectBoth('Agendaか');
    await editor(ben).click();
    await aikos.show('かいぎ');
    await expectBoth('Agendaかいぎ');
    await type(ben, ' more');
    await Promise.all([type(ben, ' words'), aikos.show('会議').then(() => aikos.commit('会議'))]);
    await expectBoth('Agenda会議 more words');
  });

  await test.step('one starts a line below the other’s typing', async () => {
    await startWith('');
    await type(aiko, 'alpha ');
    await expectBoth('alpha ');
    await editor(ben).click();
    await type(aiko, 'be');
    await expectBoth('alpha be');
    await Promise.all([type(aiko, 'ta gamma delta'), type(ben, '\nONE TWO')]);
    await expectBoth('alpha beta gamma delta\nONE TWO');
  });

  await test.step('pasted cells stay apart, and links keep their address', async () => {
    await startWith('');
    await paste(
      ben,
      `<table><tr><td>Bolt</td><td>12</td><td>50</td></tr><tr><td>Nut</td><td>3</td><td>400</td></tr></table>
       <p>See <a href="https://example.com/parts">the list</a></p>`,
    );
    await expectBoth('Bolt\t12\t50\nNut\t3\t400\nSee the list \\(https://example.com/parts\\)');
  });

  await test.step('typing offline survives a reload', async () => {
    await startWith('Online');
    await ben.context().setOffline(true);
    await ben.keyboard.type(' and offline');
    await aiko.keyboard.press('Home');
    await aiko.keyboard.type('1. ');
    await ben.reload().catch(() => undefined);
    await ben.context().setOffline(false);
    await ben.reload();
    await closeSubtitles(ben);
    await openNote(ben);
    await expectBoth('1. Online and offline');
    await expect.poll(() => ben.evaluate(() => JSON.stringify(localStorage))).not.toContain('offline');
  });
});
