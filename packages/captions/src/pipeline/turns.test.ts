import { expect, test } from 'vitest';
import { babble, converse } from './testing/scripted-talk.ts';

const translationsOf = (talk) => talk.lines().map(({ translations, untranslated }) => ({ translations, untranslated }));

test('while a pair’s model is being fetched, originals go on, and their translations follow when it comes', async () => {
  let load = undefined;
  let arrive;
  const arrived = new Promise((resolve) => (arrive = resolve));
  const talk = converse({ translator: { loadOf: () => load, prepare: () => arrived } });
  await talk.say('One two three four.');
  await talk.pause(1500);
  await talk.say('Five six seven eight.');
  await talk.pause(1500);
  expect(translationsOf(talk)).toEqual([{ translations: {} }, { translations: {} }]);

  load = 'light';
  arrive();
  await talk.speaker.flush();
  expect(talk.lines().map((line) => line.translations.zh)).toEqual(talk.texts().map((text) => `zh:${text}`));
});

test('a pair that has no model is marked, and the line’s other language is translated', async () => {
  const lacks = ({ to }) => to === 'ja';
  const talk = converse({ translator: { lacks, loadOf: (pair) => (lacks(pair) ? undefined : 'light') } });
  await talk.say('One two three');
  await talk.speaker.flush();
  expect(translationsOf(talk)).toEqual([{ translations: { zh: 'zh:One two three.' }, untranslated: ['ja'] }]);
});

test('with a spare thread, speech goes on being read while a light model translates', async () => {
  const readings = async (spare) => {
    const talk = converse({
      load: 'light',
      threads: { heavy: 3, spare },
      translate: () => new Promise(() => undefined),
    });
    await talk.say(babble(24));
    return talk.requests.length;
  };
  expect(await readings(1)).toBeGreaterThan(2 * (await readings(0)));
});
