import { expect, jest, test } from '@jest/globals';
import { type CaptionLine, gapLine } from '@mvm/protocol';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Profiler, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CaptionRoll } from '@/components/captions/caption-roll';
import { OriginalRows } from '@/components/captions/original-rows';
import { TranscriptLine } from '@/components/captions/transcript-line';
import { aLine, aParticipant } from '@/features/call/testing/records';
import { rememberForCaptions } from '@/features/captions/preferences';
import { joinAsGuest, settle, tap, type } from './app';
import { phone } from './phone/phone';
import { records, socket } from './stand-ins';

const GREETING = aLine({ id: 'greeting', translations: { ja: 'おはようございます' } });
const AGENDA = aLine({
  id: 'agenda',
  offsetMs: 4000,
  sourceText: 'Let us begin',
  translations: { ja: '始めましょう' },
});

const soFar = (line: CaptionLine, sourceText: string, ja: string): CaptionLine => ({
  ...line,
  isFinal: false,
  sourceText,
  translations: { ja },
});
const strip = () => within(screen.getByTestId('caption-strip'));

test('words appear as they are spoken, translated, and a screen reader hears only the final line', async () => {
  await joinAsGuest();
  await settle(() => socket.emit('caption.partial', soFar(GREETING, 'Good', 'おは')));
  expect(strip().getByTestId('caption-main')).toHaveTextContent('おは');
  expect(phone.announcements).toEqual([]);

  await settle(() => socket.say(GREETING));
  expect(strip().getByTestId('caption-main')).toHaveTextContent('おはようございます');
  expect(strip().getByTestId('caption-main')).toHaveProp('accessibilityLanguage', 'ja');
  expect(strip().getByTestId('caption-original')).toHaveTextContent('Good morning');
  expect(strip().getByText('Ann')).toBeOnTheScreen();
  expect(phone.announcements).toEqual(['Ann: おはようございます']);
});

test('Chinese read as Japanese has each language’s glyph shapes, on a phone that is set to neither', async () => {
  await joinAsGuest();
  await settle(() =>
    socket.say(aLine({ sourceLanguage: 'zh', sourceText: '直接说', translations: { ja: '直接話す' } })),
  );
  expect(strip().getByText('直接話す')).toHaveStyle({ fontFamily: 'Noto Sans JP' });
  expect(strip().getByText('直接说')).toHaveStyle({ fontFamily: 'Noto Sans SC' });
  expect(strip().getByTestId('speaker')).toHaveStyle({ fontFamily: 'Inter' });

  await tap('Subtitles');
  await tap('Search subtitles');
  await type('Search subtitles', '直');
  expect(screen.getByDisplayValue('直')).toHaveStyle({ fontFamily: 'Noto Sans JP' });
  const [translated, said] = screen.getAllByTestId('match');
  expect(translated).toHaveStyle({ fontFamily: 'Noto Sans JP' });
  expect(said).toHaveStyle({ fontFamily: 'Noto Sans SC' });
});

test('words that await translation stay in view when someone answers in the reader’s language', async () => {
  await joinAsGuest();
  await settle(() => socket.emit('caption.partial', { ...GREETING, isFinal: false, translations: {} }));
  await settle(() => socket.say(aLine({ speakerParticipantId: 'me', sourceLanguage: 'ja', sourceText: 'はい' })));
  expect(strip().getByTestId('caption-main')).toHaveTextContent('はい');
  expect(strip().getByTestId('caption-original')).toHaveTextContent('Good morning');
});

test('a change of caption language applies to what was already said', async () => {
  await joinAsGuest();
  await settle(() => socket.say(GREETING));
  await tap('Caption settings');
  await tap('English', 'radio');
  await tap('Close');
  expect(strip().getByTestId('caption-main')).toHaveTextContent('Good morning');
  expect(socket.received.at(-1)?.payload).toMatchObject({ captionLanguage: 'en' });
});

test('what was said while the socket was down arrives once it is back', async () => {
  await joinAsGuest();
  await tap('Subtitles');
  await settle(() => socket.say(GREETING));
  await settle(() => socket.drop());
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();

  await settle(() => socket.say(AGENDA), 2000);
  expect(screen.queryByText('Reconnecting…')).toBeNull();
  const [first, second, ...rest] = screen.getAllByTestId('transcript-line');
  expect(first).toHaveTextContent(/おはようございます/);
  expect(second).toHaveTextContent(/始めましょう/);
  expect(rest).toEqual([]);
});

test('a line is found and copied', async () => {
  records.lines.push(GREETING, AGENDA);
  await joinAsGuest();
  await tap('Subtitles');
  await tap('Search subtitles');
  await type('Search subtitles', 'BEGIN');
  await tap('Copy line');
  expect(phone.clipboard).toBe('Let us begin\n始めましょう');
});

test('a search result opens among the lines around it', async () => {
  records.lines.push(GREETING, AGENDA);
  await joinAsGuest();
  await tap('Subtitles');
  await tap('Search subtitles');
  await type('Search subtitles', 'morning');
  await tap('Show in its place');
  expect(screen.getByTestId('chosen-line')).toHaveTextContent(/おはようございます/);
  expect(screen.getAllByTestId('transcript-line')).toHaveLength(2);
});

test('a screen reader can make the strip taller', async () => {
  await joinAsGuest();
  await settle(() => socket.say(GREETING));
  const handle = () => screen.getByRole('slider', { name: 'Caption height' });
  const rows = handle().props['aria-valuenow'];
  await settle(() => fireEvent(handle(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }));
  expect(handle()).toHaveAccessibilityValue({ now: rows + 1 });
  await settle(() => fireEvent(handle(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }));
  expect(handle()).toHaveAccessibilityValue({ now: rows });
});

test('the strip takes more of the room with each camera that goes off', async () => {
  rememberForCaptions({ stripRows: undefined });
  await joinAsGuest();
  const layout = { width: 700, height: 1200 };
  await settle(() => socket.say(GREETING));
  await settle(() => fireEvent(screen.getByTestId('caption-strip'), 'layout', { nativeEvent: { layout } }));
  const ann = (camOn: boolean) => socket.emit('participant.update', aParticipant({ id: 'ann', camOn }));
  const height = () => Number(StyleSheet.flatten(screen.getByTestId('caption-strip').props.style).height);
  await settle(() => ann(true));
  const withBoth = height();
  await settle(() => ann(false));
  const withOne = height();
  await tap('Turn off camera');
  expect(withOne).toBeGreaterThan(withBoth);
  expect(height()).toBeGreaterThan(withOne);
});

test('a speaker corrects their own line', async () => {
  await joinAsGuest();
  await settle(() => socket.say(aLine({ speakerParticipantId: 'me', sourceLanguage: 'ja', sourceText: '農期' })));
  await tap('Correct my line');
  await type('What you said', '納期');
  await tap('Save correction');
  expect(socket.received.at(-1)).toEqual({
    name: 'caption.correct',
    payload: { lineId: 'line', text: '納期', additionsSeen: 0 },
  });
});

test('a correction by someone who is kept muted changes the transcript, and stays off the strip', async () => {
  await joinAsGuest();
  await settle(() => socket.emit('participant.update', aParticipant({ id: 'ben', displayName: 'Ben' })));
  const correct = (sourceText: string) =>
    socket.say(aLine({ speakerParticipantId: 'ben', sourceLanguage: 'ja', sourceText, corrected: true }));
  await settle(() => correct('納期は'));
  expect(strip().getByText('納期は')).toBeOnTheScreen();

  await settle(() => socket.emit('meeting.update', records.changeMeeting({ listenersMuted: true })));
  await settle(() => correct('宣伝です'));
  expect(strip().queryByText('宣伝です')).toBeNull();
  expect(phone.announcements.join()).not.toContain('宣伝です');
  await tap('Subtitles');
  expect(screen.getByTestId('transcript-line')).toHaveTextContent(/宣伝です/);
});

test('a correction says which words it replaces, though the line grew while it was typed', async () => {
  await joinAsGuest();
  const own = aLine({ speakerParticipantId: 'me', sourceLanguage: 'ja', sourceText: '農期は' });
  await settle(() => socket.say(own));
  await tap('Correct my line');
  await type('What you said', '納期は');
  await settle(() =>
    socket.say({ ...own, sourceText: '農期は明日', additions: [{ id: 'b', offsetMs: 1, sourceText: '明日' }] }),
  );
  await tap('Save correction');
  expect(socket.received.at(-1)?.payload).toEqual({ lineId: 'line', text: '納期は', additionsSeen: 0 });
});

test('an extended line keeps its translation in view, and no word is shown or read aloud twice', async () => {
  await joinAsGuest();
  await settle(() => socket.say({ ...GREETING, translations: { ja: 'おはよう。' } }));
  await settle(() => socket.emit('caption.partial', soFar(AGENDA, 'everyone', '皆さん')));
  const additions = [{ id: AGENDA.id, offsetMs: AGENDA.offsetMs, sourceText: 'everyone' }];
  const longer = { ...GREETING, sourceText: 'Good morning everyone', translations: {}, additions };
  await settle(() => socket.say(longer));
  expect(strip().getByTestId('caption-main')).toHaveTextContent('おはよう。皆さん');

  await settle(() => socket.say({ ...longer, translations: { ja: 'おはよう、みなさん。' } }));
  expect(strip().getByTestId('caption-main')).toHaveTextContent('おはよう、みなさん。');
  expect(phone.announcements).toEqual(['Ann: おはよう。', 'Ann: みなさん。']);
});

test('a gap is shown and announced once, and can’t be corrected', async () => {
  await joinAsGuest();
  const place = { id: 'gap', meetingId: GREETING.meetingId, speakerParticipantId: 'me', offsetMs: 0 };
  for (const durationMs of [10_000, 19_000])
    await settle(() => socket.say(gapLine(place, { durationMs, everyone: true })));
  expect(strip().getByTestId('caption-paragraph')).toHaveTextContent('(Captions missing for 0:19)');
  expect(screen.queryByRole('button', { name: 'Correct my line' })).toBeNull();
  expect(phone.announcements.map((text) => text.trim())).toEqual(['Captions missing for 0:10']);
});

test.each([
  ['the strip', false],
  ['Subtitles', true],
])('a partial caption in %s redraws the captions and nothing else', async (_, inSubtitles) => {
  const onCommit = jest.fn();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Profiler id="app" onRender={onCommit}>
      {children}
    </Profiler>
  );
  await joinAsGuest({ wrapper });
  if (inSubtitles) await tap('Subtitles');
  await settle(() => socket.say(GREETING));
  await settle(() => socket.emit('caption.partial', soFar(AGENDA, 'Let', '始')));

  // A component that renders again gives new props to whatever it returns.
  const before = new Map(screen.UNSAFE_root.findAll(() => true).map((node) => [node, node.props]));
  onCommit.mockClear();
  await act(async () => socket.emit('caption.partial', soFar(AGENDA, 'Let us', '始め')));
  const redrawn = screen.UNSAFE_root.findAll((node) => node.props !== before.get(node));

  const lines = screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      type === CaptionRoll || type === OriginalRows || (props.id === AGENDA.id && type === TranscriptLine.type),
  );
  const own = new Set(lines.flatMap((line) => line.findAll(() => true)));
  expect(redrawn.filter((node) => !own.has(node)).map(({ type }) => type)).toEqual([]);
  expect(redrawn.flatMap(({ props }) => props.children)).toContain('始め');
  expect(onCommit).toHaveBeenCalledTimes(1);
});
