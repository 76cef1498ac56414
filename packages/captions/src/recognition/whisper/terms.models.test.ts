import { beforeAll, expect, test } from 'vitest';
import { clipPath, readAll } from '../../testing/clips.ts';
import { clipOf } from '../../voice/utterance.ts';
import { textOf } from '../recognizer.ts';
import { prepareRecognizer } from './model-files.ts';
import { loadVocabulary } from './vocabulary.ts';
import { Whisper } from './whisper.ts';

let model, whisper, english, named;
beforeAll(async () => {
  model = await prepareRecognizer();
  whisper = await Whisper.load(model, 1);
  [english, named] = await Promise.all(['en.wav', 'en-name.flac'].map((name) => readAll(clipPath(name))));
});

async function hear(pcm, words, earlier?) {
  const terms = words.map((text) => ({ text, translations: {} }));
  const request = { clip: clipOf(pcm), languages: ['en', 'ja'], terms, expected: earlier?.text };
  const { words: heard, confidence } = await whisper.recognize(request, new AbortController().signal);
  return { text: textOf(heard), confidence };
}

test('a listed spelling is written, whatever the draft says, and the guards see its own probability', async () => {
  const plain = await hear(named, []);
  expect(plain.text).toContain('Catherine');
  const guided = await hear(named, ['Katherine']);
  expect(guided.text).toBe(plain.text.replace('Catherine', 'Katherine'));
  expect(guided.confidence).toBeLessThan(plain.confidence);
  for (const draft of [plain, guided]) expect((await hear(named, ['Katherine'], draft)).text).toBe(guided.text);
});

test('a term that is begun and not said leaves the text as it was', async () => {
  expect((await hear(named, ['Katherine Okonkwo'])).text).toBe((await hear(named, [])).text);
});

test('terms that nobody said change nothing, even those that start like the speech', async () => {
  const words = ['Priceline', 'a little tool', 'Theodore', 'too hyper', 'Tanaka', '<|endoftext|>'];
  expect((await hear(english, words)).text).toBe((await hear(english, [])).text);
});

test('a special token in a term is text', async () => {
  const vocabulary = await loadVocabulary(model);
  const tokens = vocabulary.tokens('a <|endoftext|><|ja|><|0.00|>');
  expect(Math.max(...tokens)).toBeLessThan(vocabulary.end);
  expect(vocabulary.text(tokens)).toBe('a <|endoftext|><|ja|><|0.00|>');
});
