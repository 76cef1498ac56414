import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testServers } from '../testing/test-server.ts';

const start = testServers();

async function call() {
  const mvm = await start();
  const meeting = await mvm.meeting();
  const [speaker, viewer] = [await mvm.enter(meeting), await mvm.enter(meeting)];
  const say = (text, fields?) => mvm.captioner.say(speaker.participant, text, fields);
  const history = async () => (await mvm.ok('captionHistory', viewer)).lines.sort((a, b) => a.offsetMs - b.offsetMs);
  const texts = async () => (await history()).map(({ sourceText }) => sourceText);
  return { mvm, captioner: mvm.captioner, speaker, viewer, say, history, texts };
}

test('an extended line comes again whole, its addition’s partial goes, and no shorter version undoes it', async () => {
  const { captioner, viewer, say, history } = await call();
  const line = say('We profile the');
  const [longer, first] = captioner.extend(line, 'health');
  const [whole, second] = captioner.extend(longer, 'status.');
  captioner.emit('line', { ...whole, translations: { ja: '全部' } }, second);
  captioner.emit('line', { ...longer, translations: { ja: '途中' } }, first);
  captioner.emit('line', { ...line, untranslated: ['ja'] });

  expect(await history()).toEqual([{ ...whole, translations: { ja: '全部' }, additions: [first, second] }]);
  await viewer.heard('caption.final');
  expect(viewer.events.slice(1).map(({ name, details: [about] }) => [name, about.sourceText ?? about])).toEqual([
    ['caption.final', 'We profile the'],
    ['caption.partial', 'health'],
    ['caption.final', 'We profile the health'],
    ['caption.drop', first.id],
    ['caption.partial', 'status.'],
    ['caption.final', 'We profile the health status.'],
    ['caption.drop', second.id],
    ['caption.final', 'We profile the health status.'],
  ]);

  // As when the captioner dies, and its translations are given up.
  captioner.emit('line', { ...whole, untranslated: ['ja'] });
  expect(await history()).toEqual([{ ...whole, untranslated: ['ja'], additions: [first, second] }]);
});

test.each([
  ['caption.correct', 'Right'],
  ['caption.withdraw', ''],
])('words added after %s are a line of their own, translated once', async (event, text) => {
  const { mvm, captioner, speaker, viewer, say, history, texts } = await call();
  const line = say('secret-words', { durationMs: 1000 });
  await speaker.send(event, { lineId: line.id, text: 'Right' });
  const [longer, addition] = captioner.extend(line, 'and more', { durationMs: 3500 });
  captioner.emit('line', { ...longer, translations: { ja: 'secret-translation' } }, addition);

  expect(await texts()).toEqual([text, 'and more']);
  const [, own] = await history();
  expect(own).toEqual({ ...line, ...addition, durationMs: 1500 });
  expect(captioner.retranslating.filter(({ id }) => id === addition.id)).toEqual([own]);
  expect(await viewer.heard('caption.drop')).toEqual([]);
  expect(await mvm.readStored()).not.toMatch('secret-');
});

test('withdrawing an extended line takes its additions with it, for good', async () => {
  const { mvm, captioner, speaker, say, texts } = await call();
  const [longer, addition] = captioner.extend(say('secret-start'), 'secret-end');
  await speaker.send('caption.withdraw', { lineId: longer.id });
  captioner.emit('line', { ...longer, translations: { ja: 'secret-translation' } }, addition);
  expect(await texts()).toEqual(['']);
  expect(await mvm.readStored()).not.toMatch('secret-');
});

test.each([
  [{ text: 'We profile a', additionsSeen: 0 }, ['We profile a', 'health status']],
  [{ text: 'We profile a', additionsSeen: 1 }, ['We profile a']],
  [{ text: 'We profile a' }, ['We profile a', 'health status']],
  [{ text: 'We profile a health state' }, ['We profile a health state']],
])('the correction %j of an extended line leaves %j, all to be translated', async (correction, expected) => {
  const { captioner, speaker, say, history, texts } = await call();
  const [longer, addition] = captioner.extend(say('We profile the'), 'health status');
  await speaker.send('caption.correct', { lineId: longer.id, ...correction });
  captioner.emit('line', { ...longer, translations: { ja: '遅い' } }, addition);
  expect(await texts()).toEqual(expected);
  expect(captioner.retranslating.toReversed()).toEqual(await history());
});

test('in any order of additions, corrections and late versions, each word is stored exactly once', async () => {
  const { captioner, speaker, say, texts } = await call();
  let count = 0;
  const steps = fc.array(fc.tuple(fc.constantFrom('extend', 'correct', 'late'), fc.nat()), { maxLength: 8 });
  const property = fc.asyncProperty(steps, async (chosen) => {
    const versions = [[say(`w${count++}`)]];
    const id = versions[0][0].id;
    const typed = [];
    for (const [step, number] of chosen) {
      if (step === 'extend') versions.push(captioner.extend(versions.at(-1)[0], `w${count++}`));
      else if (step === 'late') captioner.emit('line', ...versions[number % versions.length]);
      else {
        // The first correction may be of any version that was on screen, and later ones are of its words.
        const additionsSeen = number % versions.length;
        typed.push(`${typed.at(-1) ?? versions[additionsSeen][0].sourceText} !`);
        await speaker.send('caption.correct', { lineId: id, text: typed.at(-1), additionsSeen });
      }
    }
    const words = (await texts()).join(' ').match(/w\d+/g);
    expect(words.sort()).toEqual(Array.from({ length: count }, (_, number) => `w${number}`).sort());
  });
  await fc.assert(property, { seed: 12, numRuns: 25, endOnFailure: true });
});
