import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { testServers } from '../testing/test-server.ts';
import { CATCH_UP_EVERY_MS } from './catch-up.ts';
import { MAX_BACKLOG } from './lanes.ts';
import { PAGE_MESSAGES } from './store.ts';

const start = testServers();

async function scene(settings?) {
  const mvm = await start();
  const meeting = await mvm.meeting(settings);
  const host = await mvm.enterAsHost(meeting);
  const guest = await mvm.enter(meeting, { captionLanguage: meeting.languages.at(-1) });
  const history = async (server = mvm) => (await server.ok('chatHistory', host)).messages;
  const inOrder = async (server?) => (await history(server)).sort((a, b) => a.position - b.position);
  const translations = async (server?) => (await inOrder(server)).map((message) => message.translations);
  return { mvm, meeting, host, guest, history, translations };
}

const say = (person, text) => person.send('chat.send', { id: randomUUID(), text });
const echo = async ({ text, to }) => `${to}(${text})`;
const askedOf = ({ captioner }) => captioner.translate.mock.calls.map(([{ text, to }]) => `${to}(${text})`);
const catchingUp = ({ clock }, read) => expect.poll(() => clock.advance(CATCH_UP_EVERY_MS).then(read));

/** Gives the translator's calls, each of which waits for its `answer`. */
function holdAnswers({ captioner }) {
  const held = [];
  captioner.translate = vi.fn(
    (request) => new Promise((resolve) => held.push({ ...request, answer: () => resolve(echo(request)) })),
  );
  return held;
}

test('translations follow side by side, first what is being read, with the terms and each line as typed', async () => {
  const { mvm, meeting, host, guest } = await scene({ languages: ['en', 'zh', 'ja'] });
  const terms = [{ text: 'Kestrel', translations: {} }];
  await meeting.asHost('setTerms', { terms });
  mvm.captioner.translate = vi.fn(echo);
  await say(host, '👍 https://example.com');
  const first = 'See https://example.com/a?b=1.';
  await say(host, `${first}\n\n12:30\nThanks`);

  await expect.poll(() => guest.heard('chat.message')).toHaveLength(4);
  const [, plain, read, all] = await guest.heard('chat.message');
  const [ja, zh] = ['ja', 'zh'].map((to) => `${to}(${first})\n\n12:30\n${to}(Thanks)`);
  expect([plain.translations, read.translations]).toEqual([{}, { ja }]);
  expect(all).toEqual({ ...plain, translations: { ja, zh } });
  expect(askedOf(mvm)).toEqual([`ja(${first})`, `zh(${first})`, 'ja(Thanks)', 'zh(Thanks)']);
  expect(mvm.captioner.translate).toHaveBeenLastCalledWith({ text: 'Thanks', from: 'en', to: 'zh', terms }, meeting.id);
  // Someone who dropped after the message itself still learns of its translations.
  expect((await mvm.ok('chatHistory', { ...guest, query: `?after=${plain.position}` })).messages).toEqual([all]);
});

test('a flood holds one place at the translator, another’s question passes it, and only its own oldest go without', async () => {
  const { mvm, host, guest, history } = await scene({ languages: ['ja', 'en'] });
  const held = holdAnswers(mvm);
  await say(guest, 'Why?');
  await say(guest, 'How much?');
  for (let i = 0; i < MAX_BACKLOG + 3; i++) await say(host, `Item ${i}`);
  await mvm.clock.advance(CATCH_UP_EVERY_MS);
  await expect.poll(() => askedOf(mvm).sort()).toEqual(['ja(Item 0)', 'ja(Why?)']);

  mvm.captioner.translate = vi.fn(echo);
  const textsWhere = async (isSo) => (await history()).filter(({ translations }) => isSo(translations.ja));
  held.find(({ text }) => text === 'Why?').answer();
  await expect.poll(() => textsWhere(Boolean)).toMatchObject([{ text: 'Why?' }, { text: 'How much?' }]);

  held.find(({ text }) => text === 'Item 0').answer();
  await catchingUp(mvm, () => textsWhere((ja) => !ja)).toMatchObject([{ text: 'Item 1' }, { text: 'Item 2' }]);
  expect(askedOf(mvm)[1]).toBe(`ja(Item ${MAX_BACKLOG + 2})`);
  expect(askedOf(mvm)).toHaveLength(1 + MAX_BACKLOG);
});

test('a message with a refused line has no translation, and a language added later gets the recent ones', async () => {
  const { mvm, meeting, host, translations } = await scene();
  mvm.captioner.translate = async (request) => (request.text === 'Hard' ? undefined : echo(request));
  await say(host, 'Easy\nHard');
  await say(host, 'Easy');
  await expect.poll(translations).toEqual([{}, { ja: 'ja(Easy)' }]);
  await meeting.asHost('editMeeting', { languages: ['en', 'ja', 'ko'] });
  await catchingUp(mvm, () => translations()).toEqual([{}, { ja: 'ja(Easy)', ko: 'ko(Easy)' }]);
});

test('after a restart, what was pending is translated, and what was done or refused is not asked for again', async () => {
  const { mvm, host, history, translations } = await scene({ languages: ['en', 'ja', 'zh'] });
  mvm.captioner.translate = async (request) => (request.to === 'ja' ? undefined : echo(request));
  await say(host, 'Hard');
  await expect.poll(translations).toEqual([{ zh: 'zh(Hard)' }]);
  expect([...(await history()), ...(await host.heard('chat.message'))].flatMap(Object.keys)).not.toContain('refused');
  holdAnswers(mvm);
  await say(host, 'In hand');
  await say(host, 'Waiting');

  const restarted = await mvm.restart();
  restarted.captioner.status = 'starting';
  restarted.captioner.translate = vi.fn(echo);
  await restarted.clock.advance(CATCH_UP_EVERY_MS);
  restarted.captioner.status = 'ready';
  await catchingUp(restarted, () => translations(restarted)).toEqual([
    { zh: 'zh(Hard)' },
    { ja: 'ja(In hand)', zh: 'zh(In hand)' },
    { ja: 'ja(Waiting)', zh: 'zh(Waiting)' },
  ]);
  expect(askedOf(restarted)).toHaveLength(4);
});

test('a question is found again under more than a page of another’s messages', async () => {
  const { mvm, host, guest } = await scene({ languages: ['ja', 'en'] });
  await say(guest, 'Why?');
  await Promise.all(Array.from({ length: PAGE_MESSAGES }, (_, i) => say(host, `${i}`)));
  await say(host, 'Because');
  const restarted = await mvm.restart();
  restarted.captioner.translate = vi.fn(echo);
  await catchingUp(restarted, () => askedOf(restarted).sort()).toEqual(['ja(Because)', 'ja(Why?)']);
});

test('a direction that arrives late is translated then, and not asked for meanwhile', async () => {
  const { mvm, host, translations } = await scene({ languages: ['en', 'ja', 'ko'] });
  const { captioner, clock } = mvm;
  captioner.lacks = [{ from: 'en', to: 'ko' }];
  captioner.translate = vi.fn((request) => (request.to === 'ko' ? Promise.reject(new Error()) : echo(request)));
  await say(host, 'Hello');
  await expect.poll(translations).toEqual([{ ja: 'ja(Hello)' }]);
  for (let i = 0; i < 5; i++) await clock.advance(CATCH_UP_EVERY_MS).then(() => translations());
  expect(askedOf(mvm).sort()).toEqual(['ja(Hello)', 'ko(Hello)']);

  captioner.lacks = [];
  captioner.translate = echo;
  await catchingUp(mvm, () => translations()).toEqual([{ ja: 'ja(Hello)', ko: 'ko(Hello)' }]);
});

test('a text that gets no answer is asked for ever more seldom, until it gets one', async () => {
  const { mvm, host, translations } = await scene();
  mvm.captioner.translate = vi.fn(() => Promise.reject(new Error('the process stopped')));
  await say(host, 'Hello');
  for (let i = 0; i < 30; i++) await mvm.clock.advance(CATCH_UP_EVERY_MS).then(() => translations());
  // When it was sent, and then after 1, 2, 4, 8 and 16 rounds.
  expect(askedOf(mvm).length).toBeGreaterThan(2);
  expect(askedOf(mvm).length).toBeLessThanOrEqual(6);
  mvm.captioner.translate = echo;
  await catchingUp(mvm, () => translations()).toEqual([{ ja: 'ja(Hello)' }]);
});
