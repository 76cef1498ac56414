import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Platform } from 'react-native';
import { i18n } from '@/config/i18n';
import { usePreferences } from '@/state/preferences';
import { joinAsGuest, launch, openLink, reachPrejoin, settle, tap, type } from './app';
import { phone } from './phone/phone';
import { CODE, LINK, ORIGIN, records, server, socket, TOKENS } from './stand-ins';

const joins = () => server.requests.filter(({ route }) => route === 'joinMeeting');
const captures = () => [...phone.captures.values()].sort();
const inMeeting = () => screen.queryByTestId('caption-strip') !== null;
const isReading = () => screen.queryByRole('heading', { name: 'Subtitles' }) !== null;

test('a link takes a guest into the meeting with no account, and leaving gives everything back', async () => {
  await reachPrejoin();
  expect(phone.permissions).toEqual({});
  await tap('Join now');

  expect(inMeeting()).toBe(true);
  const body = { code: CODE, displayName: 'Yuki', captionLanguage: 'ja' };
  expect(joins()).toEqual([{ origin: ORIGIN, route: 'joinMeeting', token: undefined, body }]);
  expect(phone).toMatchObject({ mediaServer: 'wss://meet.example', holdsSound: true });
  expect(captures()).toEqual(['audio', 'video']);
  expect(phone.keptAwakeBy.size).toBe(1);
  expect(phone.runsForegroundService).toBe(Platform.OS === 'android');
  expect(socket.received.at(-1)).toMatchObject({ name: 'participant.update', payload: { micOn: true, camOn: true } });

  await tap('Leave');
  await tap('Leave');
  expect(screen.getByText('You left the meeting')).toBeOnTheScreen();
  expect(captures()).toEqual([]);
  expect(phone.keptAwakeBy.size).toBe(0);
  expect(phone.runsForegroundService).toBe(false);
  expect(phone.holdsSound).toBe(false);
  expect(socket.isOpen).toBe(false);
});

test('the seat is kept in the secure store, and taken again on return', async () => {
  await joinAsGuest();
  expect(phone.keychain.get('mvm.seats')).toContain(TOKENS.guest);
  await tap('Leave');
  await tap('Leave');
  await tap('Join again');
  await tap('Join now');
  expect(joins().at(-1)?.body).toMatchObject({ seatToken: TOKENS.guest });
});

test('the preview holds the camera alone, and then the call does', async () => {
  phone.permissions = { camera: true, microphone: true };
  await reachPrejoin();
  expect(screen.UNSAFE_getByType(CameraView).props.facing).toBe('front');
  expect(captures()).toEqual(['audio']);

  await tap('Join now');
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
  expect(captures()).toEqual(['audio', 'video']);
});

test('someone who refuses both permissions still joins, and is shown the way to Settings', async () => {
  phone.allowsWhenAsked = false;
  await joinAsGuest();
  expect(inMeeting()).toBe(true);
  expect(captures()).toEqual([]);
  expect(screen.getByText('Camera and microphone access is off.')).toBeOnTheScreen();
  await tap('Settings');
  expect(phone.showsSettings).toBe(true);
});

test('someone who only reads is asked for nothing', async () => {
  await reachPrejoin();
  await tap('Just read');
  expect(isReading()).toBe(true);
  expect(phone.permissions).toEqual({});
  expect(phone.mediaServer).toBeUndefined();
  expect(phone.holdsSound).toBe(false);
});

test.each([LINK, `${LINK}?for=reading`])(
  '%s leads to Subtitles in one tap, under a name that is not kept',
  async (link) => {
    phone.permissions = { camera: true, microphone: true };
    await launch({ link });
    await tap('Just read');
    expect(isReading()).toBe(true);
    expect(joins()).toMatchObject([{ body: { displayName: expect.stringMatching(/^Reader \d{3}$/) } }]);
    expect(usePreferences.getState().displayName).toBeUndefined();
    expect([captures(), phone.mediaServer, phone.holdsSound]).toEqual([[], undefined, false]);
  },
);

test('a reader who passed Pre-join by is told of the transcript before they first speak', async () => {
  const notice = () => screen.queryByText(/^What is said here is captioned/);
  await launch({ link: LINK });
  await tap('Just read');
  await tap('Turn on microphone');
  expect(notice()).toBeOnTheScreen();
  await tap('Cancel');
  expect([captures(), phone.permissions]).toEqual([[], {}]);

  await tap('Turn on microphone');
  await settle(() => fireEvent.press(screen.getByText('Turn on microphone')));
  expect(captures()).toEqual(['audio']);
  await tap('Turn off microphone');
  await tap('Turn on microphone');
  expect(notice()).toBeNull();
});

test('a projector’s link takes neither the host’s seat nor their name', async () => {
  await launch({ link: `${LINK}?for=projector`, signedIn: true });
  await tap('Show the projector page');
  expect(joins()).toMatchObject([{ token: undefined, body: { displayName: 'Projector' } }]);
  expect(screen.getByRole('button', { name: 'Close projector view' })).toBeOnTheScreen();
});

test('a guest waits until the host lets them in', async () => {
  records.changeMeeting({ autoAdmit: false });
  await joinAsGuest();
  expect(screen.getByText('Waiting for the host to let you in')).toBeOnTheScreen();
  expect(phone.keptAwakeBy.size).toBe(1);
  expect(phone.mediaServer).toBeUndefined();

  records.putParticipant('me', { status: 'joined' });
  await settle(() => socket.sendSnapshot());
  expect(inMeeting()).toBe(true);
});

test('a typed code is forgiven its case and dashes, and a wrong one is named', async () => {
  await launch();
  await tap('Join meeting');
  await type('Link or code', 'jhg-fed-cba');
  expect(screen.getByText('Meeting not found')).toBeOnTheScreen();
  // Android reads the live region by itself.
  expect(phone.announcements.includes('Meeting not found')).toBe(Platform.OS === 'ios');
  await type('Link or code', 'abc-def-ghj');
  expect(screen.getByText('Weekly sync')).toBeOnTheScreen();
});

test('Paste finds the meeting in a whole invitation, and says when the clipboard gave nothing', async () => {
  await launch();
  await tap('Join meeting');
  await tap('Paste');
  expect(screen.getByText(/^Nothing was pasted/)).toBeOnTheScreen();
  phone.clipboard = `Join us\n${LINK}\nSee you there`;
  await tap('Paste');
  expect(screen.getByText('Weekly sync')).toBeOnTheScreen();
});

test.each([LINK, `mvm://j/${CODE}`])('%s opens Join in an app that is running', async (link) => {
  await launch();
  await openLink(link);
  expect(screen.getByText('Weekly sync')).toBeOnTheScreen();
});

test('a link opened during a call leaves the call alone', async () => {
  await joinAsGuest();
  await openLink(`${ORIGIN}/j/JHGFEDCBA`);
  expect(screen.getByText('Leave this meeting before opening another link')).toBeOnTheScreen();
  expect(inMeeting()).toBe(true);
});

test('another server hears nothing until the person agrees, and never sees the account', async () => {
  const other = 'https://other.example';
  const heard = () => server.requests.filter(({ origin }) => origin === other);
  await launch({ link: `${other}/j/${CODE}`, signedIn: true });
  expect(heard()).toEqual([]);

  await tap('Use that server');
  await type('Your name', 'Yuki');
  await tap('Continue');
  await tap('Just read');
  expect(isReading()).toBe(true);
  expect(heard().map(({ token }) => token)).not.toContain(TOKENS.account);
});

test('without a network, Join says so and keeps the form', async () => {
  phone.online = false;
  await launch({ link: LINK });
  await type('Your name', 'Yuki');
  expect(screen.getByText(/^Can’t reach the server/)).toBeOnTheScreen();

  phone.online = true;
  await tap('Retry');
  expect(screen.getByText('Weekly sync')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Yuki');
});

test.each([
  ['de-DE', 'Weiter', 'Inter'],
  ['ja-JP', '次へ', 'Noto Sans JP'],
  ['zh-Hant-TW', '繼續', 'Noto Sans TC'],
])('a phone in %s is greeted in its language and its font', async (tag, name, fontFamily) => {
  phone.languages = [tag];
  await launch({ link: LINK });
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  expect(screen.getByText(name)).toHaveStyle({ fontFamily });
});

// Without its polyfill, i18next counts as English does, and falls back to English for the form that Japanese lacks.
test('plurals follow the phone’s language', async () => {
  phone.languages = ['ja-JP'];
  await launch();
  expect(i18n.t('form.tooShort', { count: 1 })).toContain('文字');
});
