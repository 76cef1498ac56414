import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { followLanguageWish, requestedLanguages } from './language-wish';
import { followNotices } from './notices';
import { aParticipant } from './testing/records';
import { ScriptedServer } from './testing/scripted-server';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const pass = (ms = 1000) => vi.advanceTimersByTimeAsync(ms);
const host = (changes?) => aParticipant({ id: 'host', role: 'host', ...changes });

async function joinWanting(language, prepare?) {
  const server = new ScriptedServer();
  server.others = [host()];
  prepare?.(server);
  const notices = followNotices(server.call, { mute: () => false });
  const wish = followLanguageWish(server.call, notices, language);
  void server.call.join();
  await pass();
  const asked = () => server.sent.filter(([name]) => name === 'language.ask').map(([, { language }]) => language);
  return { server, notices, wish, asked, reading: () => server.call.store.getState().captionLanguage };
}

it('is carried to the host once its maker is let in, and moves their captions when it is granted', async () => {
  const { server, notices, asked, reading } = await joinWanting('vi', (s) => (s.self.status = 'waiting'));
  expect(asked()).toEqual([]);
  server.self = aParticipant();
  server.emit('meeting.snapshot', server.snapshot());
  await pass();
  server.change({ languages: ['en', 'ja', 'vi'] });
  await pass();
  expect([asked(), reading(), notices.getState().notice]).toEqual([['vi'], 'vi', 'languageAdded']);
});

it('is granted to someone whose connection was down at the time', async () => {
  const { server, reading } = await joinWanting('vi');
  server.cut();
  server.change({ languages: ['en', 'ja', 'vi'] });
  server.online = true;
  await pass(5000);
  expect(reading()).toBe('vi');
  expect(server.sent.at(-1)).toMatchObject(['participant.update', { captionLanguage: 'vi' }]);
});

it('is not repeated once the host has declined it', async () => {
  const { server, notices, wish, asked } = await joinWanting('vi');
  server.emit('participant.update', host({ declinedLanguages: ['vi'] }));
  expect(notices.getState().notice).toBe('languageDeclined');
  wish.setState({ language: 'vi' });
  await pass();
  expect([asked(), wish.getState().language]).toEqual([['vi'], undefined]);
});

it('waits for room, and can be taken back', async () => {
  const { server, wish, asked } = await joinWanting('vi', (s) => (s.meeting.languages = ['en', 'ja', 'zh']));
  expect(asked()).toEqual([]);
  server.change({ languages: ['en', 'ja'] });
  wish.setState({ language: undefined });
  await pass();
  expect(asked()).toEqual(['vi', null]);
});

it('reaches the host as one request for each language that can be added, the most wanted first', () => {
  const guests = ['th', 'vi', 'ko', 'vi', undefined].map((asksFor, id) => aParticipant({ id, asksFor }));
  const roster = [host({ declinedLanguages: ['ko'] }), ...guests];
  const counted = requestedLanguages(roster, ['en']).map(({ language, by }) => [language, by.length]);
  expect(counted).toEqual([
    ['vi', 2],
    ['th', 1],
  ]);
  expect(requestedLanguages(roster, ['en', 'ja', 'zh'])).toEqual([]);
});
