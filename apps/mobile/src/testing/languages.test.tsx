import { expect, jest, test } from '@jest/globals';
import { LANGUAGE_CODES, LANGUAGES } from '@mvm/protocol';
import { screen, within } from '@testing-library/react-native';
import { i18n } from '@/config/i18n';
import { aLine } from '@/features/call/testing/records';
import { remember, usePreferences } from '@/state/preferences';
import { launch, settle, tap, type } from './app';
import { phone } from './phone/phone';
import { LINK, records, server, socket } from './stand-ins';

const choice = (name: string) => screen.queryByRole('checkbox', { name });

test('the host finds a language by searching, with recent ones first and only those that are translated', async () => {
  const usual = server.answer.bind(server);
  jest
    .spyOn(server, 'answer')
    .mockImplementation((origin, route, request) =>
      route === 'listLanguages'
        ? { languages: LANGUAGE_CODES.filter((code) => code !== 'sv') }
        : usual(origin, route, request),
    );
  remember({ recentLanguages: ['pl'] });
  await launch({ link: 'mvm://app/new', signedIn: true });
  expect(screen.getAllByRole('checkbox')[1]).toHaveTextContent(/Polski.*Polish/);
  expect(choice('Türkçe')).toBeNull();

  await type('Search languages', 'turkce');
  await tap('Türkçe', 'checkbox');
  expect(screen.getByRole('checkbox')).toBeChecked();
  expect(usePreferences.getState().recentLanguages).toEqual(['tr', 'pl']);

  await type('Search languages', 'Swedish');
  expect(screen.getByRole('button', { name: 'Request a language' })).toBeOnTheScreen();
  await tap(/^Show all/);
  expect(screen.getAllByRole('checkbox')).toHaveLength(LANGUAGE_CODES.length - 1);
  const poor = LANGUAGE_CODES.filter((code) => code !== 'sv' && LANGUAGES[code].heardPoorly);
  expect(screen.queryAllByText('Speech is heard poorly')).toHaveLength(poor.length);
});

test('a phone in Thai has the English interface, with its own dates and captions', async () => {
  phone.languages = ['th-TH'];
  records.changeMeeting({ languages: ['en', 'th'], state: 'scheduled', startAt: '2099-05-15T12:00:00.000Z' });
  await launch({ link: LINK });
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect(screen.getByText(/พ\.ค\./)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'ไทย' })).toBeChecked();
});

test('Arabic that opens with a Latin word runs right to left, in rows that are high enough', async () => {
  phone.languages = ['ar-EG'];
  records.changeMeeting({ languages: ['en', 'ar'] });
  await launch({ link: LINK });
  await type('Your name', 'Laila');
  await tap('Continue');
  await tap('Join now');
  await settle(() => socket.say(aLine({ translations: { ar: 'Zoom لا يعمل.' } })));
  const row = within(screen.getByTestId('caption-strip')).getByTestId('caption-row');
  expect(row).toHaveStyle({ textAlign: 'right', writingDirection: 'rtl', fontSize: 20, lineHeight: 33 });
  expect(row).toHaveTextContent(/^\u200f+\u2066Ann\u2069\s+\u2067Zoom لا يعمل\.\u2069/);

  await tap('Subtitles');
  expect(screen.getByText(/^\u200f+Zoom لا يعمل\.$/)).toHaveStyle({ textAlign: 'right', lineHeight: 33 });
  expect(i18n.t('call:people.oneWaits', { name: 'علي 2' })).toBe('\u200e\u2067علي 2\u2069 is waiting to join');
});
