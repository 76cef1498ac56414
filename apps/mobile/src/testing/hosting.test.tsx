import { expect, jest, test } from '@jest/globals';
import { Refusal, type RouteName } from '@mvm/protocol';
import { fireEvent, screen } from '@testing-library/react-native';
import { usePreferences } from '@/state/preferences';
import { launch, openLink, settle, tap, type } from './app';
import { LINK, PASSWORD, records, server } from './stand-ins';

const EDIT = 'mvm://app/meetings/meeting/edit';
const bodiesOf = (name: RouteName) => server.requests.filter(({ route }) => route === name).map(({ body }) => body);

/** The server does what it is next asked on this route, but its answer is a refusal. */
function spoilAnswer(name: RouteName, code: 'internal' | 'unauthorized' | 'start_in_past') {
  const usual = server.answer.bind(server);
  const spy = jest.spyOn(server, 'answer').mockImplementation((origin, route, request) => {
    const reply = usual(origin, route, request);
    if (route !== name) return reply;
    spy.mockRestore();
    throw new Refusal(code);
  });
}

async function signIn() {
  await tap('Sign in');
  await type('Username', 'ann');
  await type('Password', PASSWORD);
  await tap('Sign in');
}

test('Edit follows changes made elsewhere, keeps what was typed, and sends only that', async () => {
  await launch({ link: EDIT, signedIn: true });
  await type('Title', 'Budget');
  await settle(() => records.changeMeeting({ title: 'Plans', autoAdmit: false }), 31_000);
  expect(screen.getByRole('switch', { name: 'Let guests in directly' })).not.toBeChecked();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Budget');

  records.changeMeeting({ everyoneContributes: false });
  await tap('Save');
  expect(bodiesOf('editMeeting')).toEqual([{ title: 'Budget' }]);
});

test('a change that is taken back after a failed save is taken back on the server too', async () => {
  await launch({ link: EDIT, signedIn: true });
  spoilAnswer('editMeeting', 'internal');
  for (const autoAdmit of [false, true]) {
    await tap('Let guests in directly', 'switch');
    await tap('Save');
    expect(records.meeting.autoAdmit).toBe(autoAdmit);
  }
});

test('a meeting that is late keeps its time through an edit, and can be made to repeat', async () => {
  records.changeMeeting({ state: 'scheduled', startAt: new Date(Date.now() - 3_600_000).toISOString() });
  await launch({ link: EDIT, signedIn: true });
  await tap('Weekly', 'radio');
  await tap('Save');
  expect(bodiesOf('editMeeting')).toEqual([{ repeats: { every: 'week', timeZone: expect.any(String) } }]);
  expect(screen.getByText('Repeats weekly')).toBeOnTheScreen();
  expect(screen.getByText(/^Next: /)).toBeOnTheScreen();
});

test('Create says beside the start time what is wrong with it', async () => {
  await launch({ link: 'mvm://app/new', signedIn: true });
  await type('Title', 'Budget');
  await tap('Daily', 'radio');
  await tap('Create');
  expect(screen.getByText('A meeting that repeats needs a start time')).toBeOnTheScreen();

  await tap('Never', 'radio');
  spoilAnswer('createMeeting', 'start_in_past');
  await tap('Create');
  expect(screen.getByText('That start time has passed')).toBeOnTheScreen();
});

test('an expired session on Start offers Sign in, which leads back to the meeting', async () => {
  records.changeMeeting({ state: 'scheduled' });
  await launch({ link: 'mvm://app/meetings/meeting', signedIn: true });
  spoilAnswer('startMeeting', 'unauthorized');
  await tap('Start');
  await signIn();
  expect(screen.getByText('Meeting code')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an account’s name is offered to that account only, also one kept by the first release', async () => {
  async function nameOffered() {
    await openLink(LINK);
    const name: unknown = screen.getByLabelText('Your name').props.value;
    await tap('Back');
    return name;
  }
  usePreferences.setState({ displayName: 'Ann Lee' });
  await launch({ signedIn: true });
  expect(await nameOffered()).toBe('Ann Lee');

  await tap('Settings');
  await tap('Sign out');
  expect(await nameOffered()).toBe('');

  await tap('Settings');
  await signIn();
  expect(await nameOffered()).toBe('Ann Lee');
});

test('when the screen changes, the place of the last tap is deaf for a moment, and no other', async () => {
  const touch = (pageX: number) => ({ nativeEvent: { pageX, pageY: 700 } });
  const watcher = () => screen.getByTestId('tap-watcher');
  const isCaught = (x: number): unknown => watcher().props.onStartShouldSetResponderCapture(touch(x));
  await launch();
  expect(isCaught(100)).toBe(false);
  fireEvent(watcher(), 'touchEnd', touch(100));
  await settle(() => fireEvent.press(screen.getByRole('button', { name: 'Settings' })), 400);
  expect([isCaught(120), isCaught(200)]).toEqual([true, false]);
  await settle(undefined, 200);
  expect(isCaught(100)).toBe(false);
});

test('an ended meeting shows when it was held, not when it was planned', async () => {
  records.changeMeeting({ state: 'ended', startAt: '2099-06-15T12:00:00Z', startedAt: '2001-06-15T12:00:00Z' });
  await launch({ signedIn: true });
  expect(screen.getByText(/2001/)).toBeOnTheScreen();
  expect(screen.queryByText(/2099/)).toBeNull();
});
