import { describe, expect, jest, test } from '@jest/globals';
import { RTCView } from '@livekit/react-native-webrtc';
import type { ChatMessage, SharedFile } from '@mvm/protocol';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, Dimensions, Image, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import notifee, { type NotificationSettings } from 'react-native-notify-kit';
import { getAnimatedStyle } from 'react-native-reanimated';
import { WebView } from 'react-native-webview';
import type { ReactTestInstance } from 'react-test-renderer';
import { navigationRef } from '@/app/navigation/navigation-ref';
import type { Routes } from '@/app/navigation/routes';
import { NoteEditor } from '@/components/note/note-editor';
import { aLine } from '@/features/call/testing/records';
import { DRAFTS_KEY } from '@/features/note/kept-drafts';
import { joinAsGuest, launch, openLink, settle, sharedFile, tap, type } from './app';
import { SCREEN } from './phone/native-modules';
import { phone } from './phone/phone';
import { CODE, ORIGIN, PASSWORD, records, server, socket, TOKENS } from './stand-ins';

const shows = (text: string | RegExp) => expect(screen.getAllByText(text)).not.toEqual([]);

/** A path to each screen, and a text that it shows once loaded. The type makes a new route come here too. */
const SCREENS: Record<Exclude<keyof Routes, 'Call'>, [path: string, text: string | RegExp]> = {
  Home: ['', 'Weekly sync'],
  SignIn: ['app/sign-in', /^Only hosts need an account/],
  ChangePassword: ['app/account/password', 'Current password'],
  DeleteAccount: ['app/account/delete', 'Delete my account'],
  CreateMeeting: ['app/new', 'Spoken languages'],
  EditMeeting: ['app/meetings/meeting/edit', 'Spoken languages'],
  MeetAgain: ['app/meetings/meeting/again', 'Schedule'],
  MeetingDetail: ['app/meetings/meeting', 'ABC-DEF-GHJ'],
  Terms: ['app/meetings/meeting/terms', 'Type or paste from a spreadsheet'],
  Records: ['app/meetings/meeting/transcript', 'Nothing was captioned in this meeting'],
  RequestLanguage: ['app/request-language', 'Note (optional)'],
  Join: ['app/join', 'Link or code'],
  JoinLink: [`j/${CODE}`, 'My caption language'],
};

const A_MESSAGE: ChatMessage = {
  id: 'message',
  meetingId: 'meeting',
  senderParticipantId: 'ann',
  text: 'Welcome',
  language: 'en',
  sentAt: new Date(0).toISOString(),
  status: 'sent',
  position: 1,
  translations: { ja: 'ようこそ' },
};

const A_PDF: SharedFile = {
  id: 'file',
  meetingId: 'meeting',
  uploaderParticipantId: 'ann',
  name: 'Plan.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 2048,
  url: '/meetings/meeting/files/file',
  uploadedAt: new Date(0).toISOString(),
};

describe('outside the call', () => {
  test.each(Object.entries(SCREENS))('%s', async (name, [path, text]) => {
    await launch({ link: `mvm://${path}`, signedIn: true });
    expect(navigationRef.getCurrentRoute()?.name).toBe(name);
    shows(text);
  });

  test('Home without a network', async () => {
    phone.online = false;
    await launch();
    shows(/^You’re offline/);
  });

  test('Settings, in the dark', async () => {
    await launch({ signedIn: true });
    await tap('Settings');
    await tap('Dark', 'radio');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    shows('Server address');
  });

  test('signing out takes unsaved typing in a note off the device', async () => {
    await AsyncStorage.setItem(DRAFTS_KEY, JSON.stringify([{ untilMs: Date.now() + 60_000 }]));
    await launch({ signedIn: true });
    await tap('Settings');
    expect(await AsyncStorage.getItem(DRAFTS_KEY)).not.toBeNull();
    await tap('Sign out');
    expect(await AsyncStorage.getItem(DRAFTS_KEY)).toBeNull();
  });

  test('a sheet closes when dragged far down or flicked, and not when nudged', async () => {
    const drag = (translationY: number, velocityY: number) =>
      settle(() => fireGestureHandler(getByGestureTestId('sheet'), [{ translationY, velocityY }]));
    await launch();
    await tap('Settings');
    await drag(40, 0);
    shows('Server address');
    await drag(200, 0);
    expect(screen.queryByText('Server address')).toBeNull();
    await tap('Settings');
    await drag(40, 1500);
    expect(screen.queryByText('Server address')).toBeNull();
  });

  test('Sign in, which checks its fields and keeps the token in the secure store', async () => {
    await launch();
    await tap('New meeting');
    await type('Username', 'a'.repeat(500));
    await tap('Sign in');
    shows(/^Use at most \d+ characters$/);

    await type('Username', 'ann');
    await type('Password', PASSWORD);
    await tap('Sign in');
    shows('Spoken languages');
    expect(phone.keychain.get('mvm.session')).toContain(TOKENS.account);
  });

  test('Create meeting, with the system’s date picker', async () => {
    const startAt = '2030-05-06T07:30:00.000Z';
    phone.pickedTime = Date.parse(startAt);
    await launch({ link: 'mvm://app/new', signedIn: true });
    await type('Title', 'Budget');
    await tap('Start time (optional)');
    if (Platform.OS === 'ios') {
      const picker = screen.getByLabelText('Start time (optional)');
      await settle(() => fireEvent(picker, 'change', { nativeEvent: { timestamp: phone.pickedTime } }));
    }
    await tap('Create');
    expect(server.requests.find(({ route }) => route === 'createMeeting')?.body).toMatchObject({ startAt });
    shows('Meeting code');
  });

  test('Names and terms, where a paste adds to rows that can be edited', async () => {
    records.terms.push({ text: 'Kintone', translations: {} }, { text: 'Acme', translations: {} });
    await launch({ link: 'mvm://app/meetings/meeting/terms', signedIn: true });
    await type('Type or paste from a spreadsheet', '英語\t日本語\nbudget\t予算');
    await tap('Add to the list');
    await tap('Remove Acme');
    await tap('Edit Kintone');
    await type('日本語', 'キントーン');
    await tap('Add a row');
    await type('Name or term', 'budget');
    await tap('Save');
    shows('This is in the list twice');
    await type('Name or term', 'estimate');
    await tap('Save');
    expect(server.requests.find(({ route }) => route === 'setTerms')?.body).toEqual({
      terms: [
        { text: 'estimate', translations: {} },
        { text: 'budget', translations: { ja: '予算' } },
        { text: 'Kintone', translations: { ja: 'キントーン' } },
      ],
    });
  });

  test('the records of an ended meeting', async () => {
    records.changeMeeting({ state: 'ended', endedAt: new Date().toISOString() });
    records.lines.push(aLine());
    records.files.push(A_PDF);
    await launch({ link: 'mvm://app/meetings/meeting/transcript', signedIn: true });
    shows('Good morning');
    await openLink('mvm://app/meetings/meeting/shared');
    shows('Plan.pdf');
  });
});

// Pre-join, Waiting and Subtitles are in the tests of joining and of captions.
describe('in the call', () => {
  test('the host’s Meeting, Participants and Leave', async () => {
    records.putParticipant('ken', { displayName: 'Ken', status: 'waiting' });
    await launch({ link: 'mvm://app/meetings/meeting', signedIn: true });
    await tap('Rejoin');
    await tap('Join now');
    shows('Ken is waiting to join');

    await tap('Participants');
    await tap('Admit Ken');
    expect(socket.received.at(-1)).toEqual({ name: 'participant.admit', payload: { participantId: 'ken' } });
    await tap('Close');
    await tap('Leave');
    shows('End for all');
  });

  test('coming back to the app reconnects before any retry is due', async () => {
    const listen = jest.mocked(AppState.addEventListener);
    listen.mockClear();
    await joinAsGuest();
    await settle(() => socket.drop(), 300);
    expect(socket.isOpen).toBe(false);
    await settle(() => listen.mock.calls.forEach(([, listener]) => listener('active')), 300);
    expect(socket.isOpen).toBe(true);
  });

  test('Sound output', async () => {
    await joinAsGuest();
    await tap('More');
    await tap('Sound output');
    await tap('Speaker', 'radio');
    expect(phone.soundOutput).toBe(Platform.OS === 'ios' ? 'force_speaker' : 'speaker');
  });

  test('Chat', async () => {
    records.messages.push(A_MESSAGE);
    await joinAsGuest();
    await tap(/^Chat/);
    shows('ようこそ');
    await type('Message', 'こんにちは');
    await tap('Send');
    expect(socket.received.at(-1)).toMatchObject({ name: 'chat.send', payload: { text: 'こんにちは' } });
  });

  test('Files and Shared note', async () => {
    records.files.push(A_PDF);
    await joinAsGuest();
    await tap('Files');
    shows('Plan.pdf');
    await tap(/^Open Plan/);
    // Expo's file system in memory writes the address in place of the bytes.
    expect(await sharedFile()).toMatchObject({
      mimeType: A_PDF.mimeType,
      text: `mock:${ORIGIN}/downloads/meeting?ticket=one`,
    });

    await tap(/^Shared note/);
    expect(screen.UNSAFE_getByType(WebView).props.source.uri).toContain('editor-page');
  });

  test('the note follows the phone’s text size, once', async () => {
    await joinAsGuest();
    await tap('Files');
    await tap(/^Shared note/);
    const { props } = screen.UNSAFE_getByType(NoteEditor);
    const deliver = jest.fn();
    props.ref.current = { deliver };
    await settle(() => props.onMessage({ type: 'ready' }));
    await settle(() => Dimensions.set({ window: { ...SCREEN, fontScale: 2 } }));
    expect(deliver.mock.lastCall).toMatchObject([{ look: { css: expect.stringContaining('32px/48px') } }]);
    expect(screen.UNSAFE_getByType(WebView).props.textZoom).toBe(100);
  });

  test('a presented PDF', async () => {
    records.files.push(A_PDF);
    records.changeMeeting({ presentedFile: { fileId: A_PDF.id, page: 1 } });
    await joinAsGuest();
    expect(screen.UNSAFE_getByType(WebView).props.source.uri).toBe('https://meet.example/pdf-viewer/');
  });

  test('someone in Chat is told when a presentation begins', async () => {
    records.files.push(A_PDF);
    await joinAsGuest();
    await tap(/^Chat/);
    const presentedFile = { fileId: A_PDF.id, page: 1 };
    await settle(() =>
      socket.emit('meeting.update', records.changeMeeting({ presentedFile, presenterParticipantId: 'ann' })),
    );
    shows('Ann is presenting');
  });

  test('a presented image is zoomed by a double tap, and has the window until it is taken down', async () => {
    jest.spyOn(Image, 'getSize').mockImplementation(async (_, done) => done(210, 297));
    records.files.push({ ...A_PDF, name: 'Prices.png', mimeType: 'image/png' });
    records.changeMeeting({ presentedFile: { fileId: A_PDF.id, page: 1 } });
    await joinAsGuest();
    const room = screen.getByTestId('zoomable');
    await settle(() => fireEvent(room, 'layout', { nativeEvent: { layout: { width: 360, height: 300 } } }));
    const shownWidth = () => {
      const { width, transform } = getAnimatedStyle(screen.getByTestId('zoomed'));
      return Number(width) * (transform?.[2] as { scale: number }).scale;
    };
    expect(shownWidth()).toBe(360);
    await settle(() => fireGestureHandler(getByGestureTestId('zoom'), [{ x: 180, y: 100 }]));
    expect(shownWidth()).toBe(900);

    await tap('Full screen');
    expect(screen.queryByRole('button', { name: 'Leave' })).toBeNull();
    await settle(() => socket.emit('meeting.update', records.changeMeeting({ presentedFile: null })));
    expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen();
  });

  test('captions over other apps: in picture-in-picture on iOS, and in a notification on Android', async () => {
    jest.spyOn(notifee, 'requestPermission').mockResolvedValue({ authorizationStatus: 1 } as NotificationSettings);
    const notify = jest.spyOn(notifee, 'displayNotification');
    const cancel = jest.spyOn(notifee, 'cancelNotification');
    await joinAsGuest();
    await tap('More');
    await tap(/^(Float captions|Captions in a notification)/);
    await settle(() => socket.say(aLine({ translations: { ja: '1<2です' } })), 1500);
    const floating = () => screen.UNSAFE_queryAllByType(RTCView).filter(({ props }) => props.iosPIP);
    if (Platform.OS === 'ios') {
      const [source] = floating() as [ReactTestInstance];
      await settle(() => fireEvent(source, 'layout', {}));
      expect(within(source).getByText('1<2です', { includeHiddenElements: true })).toBeTruthy();
    } else expect(notify.mock.lastCall).toMatchObject([{ title: 'Ann', body: '1&lt;2です' }]);

    await settle(() => socket.say(aLine({ id: 'next', sourceText: 'As said', untranslated: ['ja'] })), 1500);
    if (Platform.OS === 'android') expect(notify.mock.lastCall).toMatchObject([{ body: '1&lt;2ですAs said' }]);

    await tap('More');
    await tap(/^Stop .*captions/);
    expect(floating()).toEqual([]);
    expect(cancel).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  });

  test('Meeting ended', async () => {
    await joinAsGuest();
    const meeting = records.changeMeeting({ state: 'ended', endedAt: new Date().toISOString() });
    await settle(() => socket.emit('meeting.update', meeting));
    shows('Meeting ended');
    shows('Save transcript');
  });
});
