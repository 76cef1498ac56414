import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { joinAsGuest, openLink, reachPrejoin, settle, tap, type } from './app';
import { phone } from './phone/phone';
import { HOST, LINK, PASSWORD, records, server, socket, TOKENS } from './stand-ins';

const DAY_MS = 24 * 60 * 60_000;

const captures = () => [...phone.captures.values()].sort();
const sent = (event: string) => socket.received.filter(({ name }) => name === event).map(({ payload }) => payload);
const requests = (name: string) => server.requests.filter(({ route }) => route === name);
const put: typeof records.putParticipant = (id, changes) => {
  const participant = records.putParticipant(id, changes);
  socket.emit('participant.update', participant);
  return participant;
};
const joinAsHost = () => joinAsGuest({ signedIn: true });

async function leave() {
  await tap('Leave');
  await tap('Leave');
}

test('the host’s mute and one’s own camera-off hold over Join again, and over the link opened anew', async () => {
  await joinAsGuest();
  await settle(() => socket.emit('participant.muted'));
  await leave();
  await tap('Join again');
  await tap('Join now');
  expect(captures()).toEqual(['video']);

  await tap('Turn off camera');
  await leave();
  await tap('Back to Home');
  await openLink(LINK);
  await tap('Continue');
  await tap('Join now');
  expect(captures()).toEqual([]);

  await tap('Turn on microphone');
  await leave();
  await tap('Join again');
  await tap('Join now');
  expect(captures()).toEqual(['audio']);
});

test('Join again leads into the link’s next meeting, with the devices as they were left', async () => {
  await joinAsGuest();
  await tap('Turn off camera');
  await leave();
  records.changeMeeting({ id: 'next-week' });
  await tap('Join again');
  await tap('Join now');
  expect(screen.getByTestId('caption-strip')).toBeOnTheScreen();
  expect(captures()).toEqual(['audio']);
});

test('someone who was removed is told when they are allowed back, and no device opens before they tap', async () => {
  await joinAsGuest();
  await settle(() => put('me', { status: 'removed' }), 4000);
  expect(screen.getByText('The host removed you from this meeting')).toBeOnTheScreen();
  await settle(() => put('me', { status: 'left' }), 4000);
  expect(screen.getByText('The host has allowed you in')).toBeOnTheScreen();
  expect(captures()).toEqual([]);
  await tap('Join again');
  await tap('Join now');
  expect(screen.getByTestId('caption-strip')).toBeOnTheScreen();
});

test('the host hands over on leaving', async () => {
  records.putParticipant('ben', { displayName: 'Ben' });
  await joinAsHost();
  await tap('Leave');
  await tap('Ben', 'radio');
  expect(screen.getByRole('button', { name: 'End for all' })).toBeDisabled();
  await tap('Hand over and leave');
  expect(socket.received.slice(-2)).toEqual([
    { name: 'presenter.set', payload: { participantId: 'ben' } },
    { name: 'participant.leave', payload: {} },
  ]);
});

test.each([
  ['End and keep the link', { keepLink: true }],
  ['This was the meeting', {}],
])('End for all before the start time asks first: %s', async (answer, body) => {
  records.changeMeeting({ startAt: new Date(Date.now() + DAY_MS).toISOString() });
  await joinAsHost();
  await tap('Leave');
  await tap('End for all');
  expect(requests('endMeeting')).toEqual([]);
  await tap(answer);
  expect(requests('endMeeting').map((request) => request.body)).toEqual([body]);
  expect(screen.getByRole('button', { name: 'Back to Home' })).toBeOnTheScreen();
});

test('an early guest is told of the next meeting, and a host who signs in there can start it', async () => {
  const startAt = new Date(Date.now() + DAY_MS).toISOString();
  records.changeMeeting({ state: 'scheduled', startedAt: null, startAt, repeats: { every: 'week', timeZone: 'UTC' } });
  await joinAsGuest();
  expect(screen.getByText(/^Next meeting: /)).toBeOnTheScreen();

  await tap('Sign in');
  await type('Username', HOST.providerSubject);
  await type('Password', PASSWORD);
  await tap('Sign in');
  expect(sent('participant.leave')).toHaveLength(1);
  expect(requests('joinMeeting').at(-1)?.token).toBe(TOKENS.account);
  await tap('Start');
  expect(requests('startMeeting')).toMatchObject([{ token: TOKENS.account }]);
});

test('a guest asks for their language on Pre-join, and reads it once the host has added it', async () => {
  phone.languages = ['th-TH'];
  await reachPrejoin();
  expect(screen.getByText(/^This meeting has no captions in .*ไทย/)).toBeOnTheScreen();
  await tap('Ask the host');
  await tap('Join now');
  expect(sent('language.ask')).toEqual([{ language: 'th' }]);
  await settle(() => socket.emit('meeting.update', records.changeMeeting({ languages: ['en', 'ja', 'th'] })));
  expect(sent('participant.update').at(-1)).toMatchObject({ captionLanguage: 'th' });
});

test('a guest is told when there is no room for their language, and can’t ask', async () => {
  phone.languages = ['th-TH'];
  records.changeMeeting({ languages: ['en', 'ja', 'zh'] });
  await joinAsGuest();
  expect(screen.getByText(/no room for another language/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ask the host' })).toBeNull();
  await tap('Dismiss');
  expect(screen.queryByText(/no room for another language/)).toBeNull();
});
