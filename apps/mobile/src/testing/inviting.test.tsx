import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Path } from 'react-native-svg';
import { joinAsGuest, launch, tap, type } from './app';
import { phone } from './phone/phone';
import { LINK, records } from './stand-ins';

const openMeeting = () => launch({ link: 'mvm://app/meetings/meeting', signedIn: true });

test('Invite gives the share sheet the link, with a line in each of the meeting’s languages', async () => {
  await openMeeting();
  await tap('Invite');
  expect(phone.sharedMessages).toEqual([{ subject: 'Weekly sync', message: expect.any(String) }]);
  const lines = phone.sharedMessages[0]?.message.split('\n');
  expect(lines).toEqual(expect.arrayContaining(['Code: ABC-DEF-GHJ', 'コード：ABC-DEF-GHJ']));
  expect(lines?.at(-1)).toBe(LINK);
});

test('a guest invites from the call, and the whole message leads the next person in', async () => {
  await joinAsGuest();
  await tap('Invite');
  await tap('Leave');
  await tap('Leave');
  await tap('Back to Home');
  await tap('Join meeting');
  await type('Link or code', phone.sharedMessages[0]?.message ?? '');
  expect(screen.getByRole('radio', { name: '日本語' })).toBeOnTheScreen();
});

test('when the share sheet fails, the invitation is copied', async () => {
  phone.canShare = false;
  await openMeeting();
  await tap('Invite');
  expect(phone.clipboard).toContain(LINK);
  expect(screen.getByText(/^Invitation copied/)).toBeOnTheScreen();
});

test('the link and the code go to the clipboard', async () => {
  await openMeeting();
  await tap('Copy link');
  expect(phone.clipboard).toBe(LINK);
  await tap('Copy code');
  expect(phone.clipboard).toBe('ABC-DEF-GHJ');
});

test('the QR code is drawn', async () => {
  await openMeeting();
  await tap('QR code');
  expect(screen.UNSAFE_getByType(Path).props.d).toMatch(/^M\d/);
});

test('the calendar entry is opened at the server’s address', async () => {
  records.changeMeeting({ state: 'scheduled', startAt: '2030-05-06T07:00:00.000Z' });
  await openMeeting();
  await tap('Add to calendar');
  expect(Linking.openURL).toHaveBeenLastCalledWith(`${LINK.replace('/j/', '/calendar/')}.ics`);
});
