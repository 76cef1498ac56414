import { expect, jest, test } from '@jest/globals';
import { Refusal, RETENTION_MS } from '@mvm/protocol';
import { screen } from '@testing-library/react-native';
import { signOut } from '@/features/accounts';
import { aLine } from '@/features/call/testing/records';
import { useSessionStore } from '@/state/session';
import { joinAsGuest, openLink, settle, sharedFile, tap } from './app';
import { phone } from './phone/phone';
import { HOST, LINK, ORIGIN, records, server, socket, TOKENS } from './stand-ins';

const GREETING = aLine({ id: 'greeting', translations: { ja: 'おはようございます' } });
const ROW = /Read or save the record/;

const end = (changes = {}) =>
  settle(() =>
    socket.emit(
      'meeting.update',
      records.changeMeeting({ state: 'ended', endedAt: new Date().toISOString(), ...changes }),
    ),
  );

async function attend() {
  records.lines.push(GREETING);
  await joinAsGuest();
  await end();
  await tap('Back to Home');
}

function expectForgotten() {
  expect(screen.queryByText(ROW)).toBeNull();
  expect([...phone.keychain.keys()].filter((key) => key.startsWith('mvm.attended'))).toEqual([]);
}

test('a guest comes back from Home to read the transcript, and saves everything through the share sheet', async () => {
  await attend();
  await tap(ROW);
  await tap('Save everything');
  const { uri, mimeType, text } = await sharedFile();
  expect([mimeType, text]).toEqual(['text/html', `mock:${ORIGIN}/downloads/meeting?ticket=one`]);
  expect(decodeURIComponent(uri)).toMatch(/\.(ja\+en|en\+ja)\.html$/);
  expect(server.requests.at(-1)).toMatchObject({ token: TOKENS.guest, body: { kind: 'html' } });

  await tap('Transcript');
  expect(screen.getByTestId('kept-line')).toHaveTextContent(/Good morning/);
  await tap('Back');
  expect(screen.getByText('Save everything')).toBeOnTheScreen();
});

test('the link leads to the record, until its 24 hours have passed', async () => {
  await attend();
  // Until the preview from joining is stale.
  await settle(() => jest.advanceTimersByTime(60_000));
  await openLink(LINK);
  expect(screen.getByText('Meeting has ended')).toBeOnTheScreen();
  expect(screen.getByText(ROW)).toBeOnTheScreen();
  await settle(() => jest.advanceTimersByTime(RETENTION_MS));
  expectForgotten();
});

test('the device lets go of a record when asked', async () => {
  await attend();
  await tap(ROW);
  await tap('Remove from this device');
  await tap('Remove');
  expectForgotten();
});

test('signing out leaves no record to the next person', async () => {
  await attend();
  await settle(() => useSessionStore.setState({ session: { server: ORIGIN, token: TOKENS.account, user: HOST } }));
  expect(screen.getByText(ROW)).toBeOnTheScreen();
  await settle(signOut);
  expectForgotten();
});

test('a record that the host deletes after the end is said to be gone', async () => {
  await joinAsGuest();
  await end();
  jest.spyOn(server, 'answer').mockImplementation(() => {
    throw new Refusal('unauthorized');
  });
  await tap('Save transcript');
  expect(screen.getByText(/Its record is no longer available/)).toBeOnTheScreen();
  expect(screen.queryByText('Save transcript')).toBeNull();
  await tap('Back to Home');
  expectForgotten();
});

test.each([
  ['deleted', 'The meeting was deleted'],
  ['rehearsal', 'The rehearsal is over'],
])('a meeting that ends as %s offers no record', async (endedAs, title) => {
  await joinAsGuest();
  await end({ endedAs });
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByText(/Save|24 hours/)).toBeNull();
  await tap('Back to Home');
  expectForgotten();
});

test('someone who was never let in has no record', async () => {
  records.changeMeeting({ autoAdmit: false });
  await joinAsGuest();
  await end();
  await tap('Back to Home');
  expectForgotten();
});

test('without the server, the lines that have come are saved, with a warning', async () => {
  records.lines.push(GREETING);
  await joinAsGuest();
  await tap('Subtitles');
  await tap('Save transcript');
  phone.online = false;
  await tap('Save as text');
  expect(await sharedFile()).toMatchObject({
    mimeType: 'text/plain',
    text: expect.stringMatching(/Good morning\nおはようございます/),
  });
  expect(screen.getByText(/some lines may be missing/)).toBeOnTheScreen();
});
