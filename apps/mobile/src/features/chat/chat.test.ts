import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { readingOfMessage } from './reading';
import { ChatServer } from './testing/chat-server';

// It loads React Native. The scripted server gives ports of its own.
vi.mock('./ports', () => ({}));

let server: ChatServer;
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const state = () => server.tab.chat.store.getState();
const shown = () => state().messages.map(({ text, status }) => `${text} ${status}`);

function say(text) {
  server.tab.chat.setDraft(text);
  server.tab.chat.send();
}

async function join() {
  void server.tab.call.join({ readsOnly: true });
  await pass(1000);
}

beforeEach(async () => {
  vi.useFakeTimers({ now: 0 });
  server = new ChatServer();
  await join();
});
afterEach(() => vi.useRealTimers());

it('shows a message as pending at once, then as sent, and keeps a draft that can’t be sent', async () => {
  say(' Hello\n');
  expect([shown(), state().draft]).toEqual([['Hello pending'], '']);
  for (const draft of [' \n', 'a'.repeat(2001), `か${'\u3099'.repeat(15)}`.repeat(2000)]) {
    say(draft);
    expect(state().draft).toBe(draft);
  }
  await pass(1000);
  expect(shown()).toEqual(['Hello sent']);
});

it('queues while offline, shows as failed once the connection is lost, and a tap brings it back', async () => {
  server.cut();
  say('One');
  say('Two');
  await pass(10_000);
  expect(shown()).toEqual(['One pending', 'Two pending']);
  await pass(30_000);
  expect(shown()).toEqual(['One failed', 'Two failed']);

  server.online = true;
  server.tab.chat.retry(state().messages[1].id);
  await pass(1000);
  expect(shown()).toEqual(['One sent', 'Two sent']);
});

it('marks a refused message as failed and reports it, sends the next, and retries only on a tap', async () => {
  server.chatRefusal = 'rate_limited';
  say('One');
  await pass(1000);
  server.chatRefusal = undefined;
  say('Two');
  await pass(1000);
  expect(shown()).toEqual(['Two sent', 'One failed']);
  expect(server.reports).toMatchObject([{ kind: 'network', code: 'chat.rate_limited' }]);

  server.tab.chat.retry('id-1');
  await pass(1000);
  expect(shown()).toEqual(['Two sent', 'One sent']);
});

it('does not take another’s message with the same id for its own', async () => {
  server.chatRefusal = 'internal';
  say('Mine');
  server.post('ann', 'id-1', 'Hers');
  await pass(1000);
  expect(shown()).toEqual(['Hers sent', 'Mine failed']);
});

it('counts others’ messages as unread until they are in view, and a reload keeps that and the draft', async () => {
  server.post('ann', 'a', 'One');
  server.translate(0, 'ja');
  say('Mine');
  await pass(1000);
  expect(state().unread).toBe(1);
  server.tab.chat.setReading(true);
  server.post('ann', 'b', 'Two');
  await pass(1000);
  expect(state().unread).toBe(0);

  server.tab.chat.setReading(false);
  server.tab.chat.setDraft('Half a thou');
  server.post('ann', 'c', 'Three');
  server.reload();
  await pass(1000);
  expect(state()).toMatchObject({ unread: 1, draft: 'Half a thou' });
});

it('warns of unsent messages on leaving, offers them again on return, and keeps nothing after the end', async () => {
  server.cut();
  say('Bye');
  server.tab.call.leave();
  expect(server.warnings).toEqual([1]);

  server.reload();
  await pass(1000);
  expect(shown()).toEqual(['Bye failed']);
  server.change({ state: 'ended' });
  expect([server.warnings, server.kept]).toEqual([[1, 1], undefined]);
});

it('gives a newcomer in the same tab nothing of another seat’s', async () => {
  server.cut();
  say('Private');
  server.self = { ...server.self, id: 'newcomer' };
  server.reload();
  await pass(1000);
  expect([shown(), server.rows]).toEqual([[], []]);
});

it('delivers every message once and in order, and shows the server’s chat, through any drops and reloads', async () => {
  const step = fc.record({
    action: fc.constantFrom('say', 'say', 'hear', 'translate', 'cut', 'mend', 'mend', 'reload'),
    waitMs: fc.constantFrom(0, 20, 60, 120, 1100, 40_000),
    target: fc.nat(),
  });
  let repeats = 0;
  const property = fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
    vi.clearAllTimers();
    server = new ChatServer();
    await join();
    const said = [];
    const actions = {
      say: () => say(`${said.push(`${said.length + 1}`)}`),
      hear: () => server.post('ann', `id-${server.rows.length}`, 'Hers'),
      translate: (target) => server.translate(target, target % 2 ? 'ja' : 'zh'),
      cut: () => server.cut(),
      mend() {
        server.online = true;
        server.tab.call.retry();
      },
      async reload() {
        server.reload();
        await pass(100);
      },
    };
    for (const { action, waitMs, target } of steps) {
      await actions[action](target);
      await pass(waitMs);
      const own = state().messages.filter(({ senderParticipantId }) => senderParticipantId === 'me');
      expect(new Set(own.map(({ id }) => id)).size).toBe(own.length);
    }
    actions.mend();
    await pass(60_000);

    const stored = server.rows.map(({ message }) => message);
    expect(state().messages).toEqual(stored);
    expect(stored.map(({ text }) => text).filter((text) => text !== 'Hers')).toEqual(said);
    repeats += server.repeats;
  });
  await fc.assert(property, { seed: 8, numRuns: 300 });
  expect(repeats).toBeGreaterThan(0);
});

it('shows a message as typed to everyone, and only its translation in the reader’s script', () => {
  const message = { text: '開會', simplified: '开会', language: 'zh', translations: { en: 'Meeting' } };
  const traditional = { language: 'zh', convert: () => '開會' };
  expect(readingOfMessage(message, traditional, false)).toEqual({ original: { text: '開會', language: 'zh-Hant' } });
  expect(readingOfMessage(message, { language: 'en' }, false)).toEqual({
    original: { text: '開會', language: 'zh-Hant' },
    translation: { text: 'Meeting', language: 'en' },
  });
  expect(readingOfMessage(message, { language: 'en' }, true)).toMatchObject({ original: { text: '開會' } });
  expect(readingOfMessage({ text: '开会', language: 'zh', translations: {} }, traditional, false)).toEqual({
    original: { text: '开会', language: 'zh-Hans' },
  });
  const japanese = { text: '会議', language: 'ja', translations: { zh: '开会' } };
  expect(readingOfMessage(japanese, traditional, false)).toEqual({
    original: { text: '会議', language: 'ja' },
    translation: { text: '開會', language: 'zh-Hant' },
  });
});
