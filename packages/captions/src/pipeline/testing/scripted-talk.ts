// The pipeline on scripted models: each sample of a step holds the number of a word, which is "heard" as that word.
import { setImmediate as turn } from 'node:timers/promises';
import { Room } from '../../room/room.ts';
import { Scheduler } from '../scheduler.ts';
import { Speaker } from '../speaker.ts';

const STEP = 512;
/** 256 ms. */
const WORD_STEPS = 8;

/** `hear` may change what a reading gives. Like Whisper, a reading ends with a full stop unless its last word has "~". */
export function converse({
  pace = 'live',
  slowness = 1,
  translate = async ({ text, to }) => `${to}:${text}`,
  hear = (recognition) => recognition,
  ownLanguage = undefined,
  load = 'heavy',
  translator = {},
  threads = undefined,
} = {}) {
  const [events, additions, errors, delays, gaps, requests] = [[], [], [], [], [], []];
  const script = [undefined];

  async function recognize(request, signal) {
    requests.push(request);
    for (let i = 0; i < slowness; i++) await turn();
    signal.throwIfAborted();
    const spans = new Map();
    request.clip.pcm.forEach((number, i) => {
      if (i % STEP === 0 && number >= 1) spans.set(number, [spans.get(number)?.[0] ?? i / 16, i / 16 + 32]);
    });
    // A sliver of a word at the window's start goes unheard, as do the words that it was told are there.
    const audible = [...spans].filter(([, [startMs, endMs]]) => startMs > 0 || endMs > 128);
    const spoken = audible.map(([number]) => script[number].language);
    const language = request.language ?? spoken[spoken.length >> 1];
    const overlap = language && request.preceding?.language === language ? request.preceding.overlap : '';
    const heard = audible.slice(overlap.match(/\S+/g)?.length ?? 0);
    if (heard.length === 0) return undefined;
    const words = heard.map(([number, [startMs, endMs]], i) => {
      const { text } = script[number];
      const stop = i === heard.length - 1 && /\w$/.test(text) ? '.' : '';
      return { text: ` ${text.replace('~', '')}${stop}`, startMs, endMs };
    });
    return hear({ language, words, confidence: 0.9, closure: 0.9, draft: {} });
  }

  const models = {
    scheduler: new Scheduler(threads),
    recognizer: { recognize, languages: ['en', 'ja', 'zh'] },
    translator: { loadOf: () => load, lacks: () => false, translate, ...translator },
    newVoiceDetector: () =>
      async function* (pcm) {
        yield { pcm, voice: pcm[0] ? 1 : 0, isSpeech: pcm[0] > 0 };
      },
  };
  const conversation = {
    languages: () => ['en', 'ja', 'zh'],
    readLanguages: () => ['zh'],
    ownLanguage: () => ownLanguage,
    terms: () => [],
    onCaption(caption, addition) {
      events.push(caption);
      if (!addition) return;
      additions.push(addition);
      events.push({ id: addition.id, dropped: true });
    },
    onDrop: (id) => events.push({ id, dropped: true }),
    onGap: (gap) => gaps.push(gap),
    onError: (error) => errors.push(error),
    onDelay: (stage, ms) => delays.push({ stage, ms }),
  };
  const speaker = new Speaker(models, new Room(), conversation, pace);

  let steps = 0;
  async function play(ms, sample) {
    for (let i = 0; i < ms / 32; i++) {
      await speaker.hear(new Float32Array(STEP).fill(sample), 32 * steps++);
      await turn();
    }
  }
  const lines = () =>
    [...new Map(events.map((event) => [event.id, event])).values()]
      .filter((line) => !line.dropped)
      .sort((a, b) => a.offsetMs - b.offsetMs);
  return {
    ...{ events, additions, errors, delays, gaps, requests, speaker, lines },
    texts: () => lines().map((line) => line.sourceText),
    async say(words, language = 'en') {
      for (const text of words.split(' ')) await play(32 * WORD_STEPS, script.push({ text, language }) - 1);
    },
    pause: (ms) => play(ms, 0),
    /** Too faint to hear, but the detector still calls it speech. */
    hush: (ms) => play(ms, 0.001),
  };
}

/** "w1 w2 w3", with no punctuation. */
export const babble = (count, first = 1) => Array.from({ length: count }, (_, i) => `w${first + i}`).join(' ');
