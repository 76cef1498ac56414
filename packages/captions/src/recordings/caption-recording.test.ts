import { expect, test } from 'vitest';
import { clipPath } from '../testing/clips.ts';
import { captionRecording } from './caption-recording.ts';

const line = (sourceText) => ({ id: 'line', sourceText, isFinal: true });

/** `atStart` and `atEnd` report to the conversation as the first sound is heard, and after the last. */
async function caption(atStart, atEnd) {
  const engine = {
    expect() {},
    speaker(conversation) {
      const first = [atStart];
      return { hear: async () => first.pop()?.(conversation), flush: async () => atEnd(conversation) };
    },
  };
  const [lines, silentSeconds] = [[], []];
  const onNoSpeech = (heardMs) => silentSeconds.push(Math.round(heardMs / 1000));
  try {
    for await (const each of captionRecording(engine, clipPath('en.wav'), ['en'], { onNoSpeech })) lines.push(each);
    return { lines, silentSeconds };
  } catch (error) {
    return { lines, error };
  }
}

test('a line that is extended comes once, whole, and a gap is a line of its own', async () => {
  const { lines, silentSeconds } = await caption(
    ({ onCaption }) => onCaption(line('We agree.')),
    ({ onCaption, onGap }) => {
      onCaption(line('We agree on this.'));
      onGap({ offsetMs: 900, durationMs: 2500 });
    },
  );
  expect(lines).toMatchObject([{ sourceText: 'We agree on this.' }, { offsetMs: 900, gap: { durationMs: 2500 } }]);
  expect(silentSeconds).toEqual([]);
});

test('the lines before a model’s failure are still given', async () => {
  const { lines, error } = await caption(({ onCaption, onError }) => {
    onCaption(line('We agree.'));
    onError(new Error('down'));
  }, expect.unreachable);
  expect(lines).toMatchObject([{ sourceText: 'We agree.' }]);
  expect(error.message).toContain('down');
});

test('a recording that gives no line says so, and is no failure', async () => {
  const nothing = () => {};
  expect(await caption(nothing, nothing)).toEqual({ lines: [], silentSeconds: [2] });
});
