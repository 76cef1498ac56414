import { describe, expect, test } from 'vitest';
import { babble, converse } from './testing/scripted-talk.ts';

const finals = (talk) => talk.lines().filter((line) => line.isFinal);

describe('someone who does not pause', () => {
  test('gets a final line for each sentence while they go on', async () => {
    const talk = converse();
    await talk.say('We sent it to Dr. Sato on Friday. Did it come? It was a big box with blue tape');
    expect(finals(talk).map((line) => line.sourceText)).toEqual(['We sent it to Dr. Sato on Friday.', 'Did it come?']);
    expect(talk.lines().map((line) => line.offsetMs)).toEqual([0, 8 * 256, 11 * 256]);
    expect(finals(talk).map((line) => line.durationMs)).toEqual([8 * 256, 3 * 256]);
  });

  test('is not cut at a full stop that only one reading had', async () => {
    let isFooled = true;
    const hear = (recognition) => {
      if (isFooled && recognition.words.length > 6) {
        recognition.words[1].text += '.';
        isFooled = false;
      }
      return recognition;
    };
    const talk = converse({ hear });
    await talk.say(babble(14));
    await talk.speaker.flush();
    expect([isFooled, talk.texts()]).toEqual([false, [`${babble(14)}.`]]);
  });

  test('is cut at a comma only once the line is long', async () => {
    const talk = converse();
    await talk.say(`${babble(4)}, ${babble(26, 5)}, ${babble(8, 31)}`);
    await talk.speaker.flush();
    expect(talk.texts()).toEqual([`${babble(4)}, ${babble(26, 5)},`, `${babble(8, 31)}.`]);
  });

  test('has only the last few seconds read again, however long the sentence', async () => {
    const talk = converse();
    await talk.say(babble(200));
    expect(Math.max(...talk.requests.map(({ clip }) => clip.pcm.length / 16))).toBeLessThan(8500);
  });

  test('loses nothing when the recogniser stops at the first sentence, and may change language there', async () => {
    const hear = ({ words, ...rest }) => ({
      ...rest,
      words: words.slice(0, 1 + words.findIndex(({ text }) => text.endsWith('.'))),
    });
    const talk = converse({ hear, pace: 'recorded' });
    await talk.say('The price is too high.');
    await talk.say('sou desu ne takai.', 'ja');
    await talk.speaker.flush();
    expect(talk.lines()).toMatchObject([
      { sourceLanguage: 'en', sourceText: 'The price is too high.' },
      { sourceLanguage: 'ja', sourceText: 'Sou desu ne takai.' },
    ]);
  });
});

describe.each(['live', 'recorded'])('someone who hesitates, %s', (pace) => {
  async function talkWithPause(before, pauseMs, after, language?) {
    const talk = converse({ pace });
    await talk.say(before);
    await talk.pause(pauseMs);
    const early = finals(talk);
    await talk.say(after, language);
    await talk.speaker.flush();
    return { ...talk, early };
  }

  test('has the line sent without waiting, then extended and translated whole', async () => {
    const talk = await talkWithPause('We profile the so-called health', 1500, 'status');
    expect(talk.early).toMatchObject([{ sourceText: 'We profile the so-called health.' }]);
    const sourceText = 'We profile the so-called health status.';
    expect(talk.lines()).toMatchObject([
      { id: talk.early[0].id, offsetMs: 0, sourceText, translations: { zh: `zh:${sourceText}` } },
    ]);
    expect(talk.additions.at(-1)).toMatchObject({ sourceText: 'status.', offsetMs: 5 * 256 + 1504 });
  });

  test.each([
    ['a new sentence', 'It is late.', 1000, 'We should go.', 'en'],
    ['a pause of over 2.5 s', 'We profile the health.', 2800, 'status.', 'en'],
    ['another language', 'We profile the health', 1000, 'hai.', 'ja'],
  ])('starts a new line after %s', async (_, before, pauseMs, after, language) => {
    const talk = await talkWithPause(before, pauseMs, after, language);
    expect([talk.lines().length, talk.additions]).toEqual([2, []]);
  });

  test('gets no line of "uh", which does not part a sentence either', async () => {
    const talk = converse({ pace });
    for (const words of ['We need the', 'uh', 'invoice']) {
      await talk.say(words);
      await talk.pause(900);
    }
    await talk.speaker.flush();
    expect(talk.texts()).toEqual(['We need the invoice.']);
  });
});

test.each([1, 40])(
  'a short pause after half a sentence ends no line, when a reading takes %i steps',
  async (slowness) => {
    const talk = converse({ slowness });
    await talk.say('We sent it to the');
    await talk.pause(384);
    await talk.say('office');
    await talk.speaker.flush();
    expect([talk.texts(), talk.additions]).toEqual([['We sent it to the office.'], []]);
  },
);

test('a translation of the shorter line that is still under way never follows the extension', async () => {
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  const translate = async ({ text, to }) => (to === 'ja' && text === 'I did.' ? slow : `${to}:${text}`);
  const talk = converse({ translate, load: 'none' });
  await talk.say('I did');
  await talk.pause(1000);
  await talk.say('not read');
  await talk.pause(1000);
  answer('late');
  await talk.speaker.flush();
  expect(talk.lines()).toMatchObject([{ sourceText: 'I did not read.', translations: { ja: 'ja:I did not read.' } }]);
});

test('the end of one sentence is not written again when the next is in another language', async () => {
  const talk = converse();
  await talk.say('The price is far too high.');
  await talk.say('sou desu ne totemo takai to omoi masu.', 'ja');
  await talk.speaker.flush();
  expect(talk.lines()).toMatchObject([
    { sourceLanguage: 'en', sourceText: 'The price is far too high.' },
    { sourceLanguage: 'ja', sourceText: 'Sou desu ne totemo takai to omoi masu.' },
  ]);
});

test('no line ends on a reading whose language was only guessed', async () => {
  const talk = converse({ hear: (recognition) => ({ ...recognition, isGuess: true }) });
  await talk.say('Okay. So we go on with it');
  expect(finals(talk)).toEqual([]);
});

test('a last reading that breaks off early loses no word', async () => {
  let breaksOff = false;
  const hear = (recognition) => {
    if (!breaksOff) return recognition;
    breaksOff = false;
    return { ...recognition, words: recognition.words.slice(0, 1) };
  };
  const talk = converse({ hear });
  await talk.say('We all agree that the plan is not good');
  breaksOff = true;
  await talk.speaker.flush();
  expect(talk.texts()).toEqual(['We all agree that the plan is not good.']);
});

test('long, plain speech that gets no words is marked as a gap, and a short sound is not', async () => {
  const talk = converse({ hear: () => undefined });
  await talk.say('cough');
  await talk.pause(3200);
  await talk.say(babble(10));
  await talk.speaker.flush();
  expect(talk.gaps).toEqual([{ offsetMs: 3456, durationMs: 2560 }]);
});

test.each([
  [
    'leaves out words of the first',
    (joined) => ({ ...joined, words: joined.words.filter(({ text }) => !/not|ever/.test(text)) }),
  ],
  ['fails', () => Promise.reject(new Error('down'))],
])('two lines stay as they are when their joined reading %s', async (_, spoil) => {
  const isJoined = ({ words }) => /ship.*Japan/.test(words.map(({ text }) => text).join(''));
  const talk = converse({ hear: (recognition) => (isJoined(recognition) ? spoil(recognition) : recognition) });
  await talk.say('We will not ever ship it to');
  await talk.pause(1000);
  await talk.say('Japan');
  await talk.speaker.flush();
  expect([talk.texts(), talk.gaps]).toEqual([['We will not ever ship it to.', 'Japan.'], []]);
});

test('the partial of added words never shows the earlier line’s, which may have been withdrawn', async () => {
  const talk = converse({
    translate: async ({ text, to }) => (text === 'My secret is.' ? undefined : `${to}:${text}`),
  });
  await talk.say('My secret is');
  await talk.pause(1000);
  const { length } = talk.events;
  await talk.say(babble(16));
  expect(talk.events.length).toBeGreaterThan(length);
  expect(JSON.stringify(talk.events.slice(length))).not.toContain('secret');
});

test('sentences still end while a translator elsewhere is slow to answer', async () => {
  const talk = converse({ load: 'none', translate: () => new Promise(() => undefined) });
  await talk.say('We sent it to the office on Friday. Did it come to you');
  expect(finals(talk)).toMatchObject([{ sourceText: 'We sent it to the office on Friday.' }]);
});

test('a final line’s second try at a translation gives way to the next sentence, and still arrives', async () => {
  const translate = ({ text, to, partial, hurried }, signal) => {
    if (text !== 'Hard.') return Promise.resolve(`${to}:${text}`);
    if (partial || hurried) return Promise.resolve(undefined);
    if (finals(talk).length > 1) return Promise.resolve('at last');
    return new Promise((_, reject) => signal.addEventListener('abort', reject));
  };
  const talk = converse({ translate });
  await talk.say('Hard.');
  await talk.pause(3000);
  await talk.say('Easy.');
  await talk.speaker.flush();
  expect(talk.lines().map((line) => line.translations.zh)).toEqual(['at last', 'zh:Easy.']);
});
