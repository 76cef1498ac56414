import { expect, jest, test } from '@jest/globals';
import { Refusal, type RouteReply } from '@mvm/protocol';
import { screen } from '@testing-library/react-native';
import { launch, settle, tap, type } from './app';
import { records, server } from './stand-ins';

const NOTICE = /^For now, this server can’t translate/;
const directions = () => (screen.queryByText(NOTICE)?.props.children as string | undefined)?.split('\n').slice(1, -1);

function answerAboutLanguages(answer: () => RouteReply<'checkLanguages'>['untranslated']) {
  const usual = server.answer.bind(server);
  jest.spyOn(server, 'answer').mockImplementation((origin, route, request) => {
    const reply = usual(origin, route, request);
    return route === 'checkLanguages' ? { untranslated: answer() } : reply;
  });
}

test('Create names what goes untranslated among the chosen languages, and still creates', async () => {
  answerAboutLanguages(() => [
    { from: 'en', to: 'ja' },
    { from: 'ko', to: 'ja' },
    { from: 'ko', to: 'en' },
  ]);
  await launch({ link: 'mvm://app/new', signedIn: true });
  expect(directions()).toBeUndefined();
  await tap('日本語', 'checkbox');
  expect(directions()).toEqual(['• from English into 日本語']);
  await tap('한국어', 'checkbox');
  expect(directions()).toEqual(['• from 한국어 into English', '• into 日本語']);
  expect(server.requests.at(-1)).toMatchObject({ route: 'checkLanguages', body: { languages: ['en', 'ja', 'ko'] } });

  await type('Title', 'Budget');
  await tap('Create');
  expect(screen.getByText('Meeting code')).toBeOnTheScreen();
});

test('Edit’s notice goes once the translator has come', async () => {
  let hasCome = false;
  answerAboutLanguages(() => (hasCome ? [] : [{ from: 'en', to: 'ja' }]));
  records.changeMeeting({ languages: ['en', 'ja'] });
  await launch({ link: 'mvm://app/meetings/meeting/edit', signedIn: true });
  expect(directions()).toEqual(['• from English into 日本語']);
  await settle(() => (hasCome = true), 6000);
  expect(directions()).toBeUndefined();
});

test('a server that can’t answer about languages leaves the form as it is', async () => {
  answerAboutLanguages(() => {
    throw new Refusal('not_found');
  });
  await launch({ link: 'mvm://app/new', signedIn: true });
  await tap('日本語', 'checkbox');
  expect(server.requests.at(-1)?.route).toBe('checkLanguages');
  expect(directions()).toBeUndefined();
  expect(screen.queryByRole('alert')).toBeNull();
});
