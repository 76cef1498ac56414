import { expect, test } from 'vitest';
import { testServers } from '../testing/test-server.ts';

const start = testServers();

async function call() {
  const mvm = await start();
  const meeting = await mvm.meeting({ languages: ['en', 'ja', 'zh'] });
  const [speaker, viewer] = [await mvm.enter(meeting), await mvm.enter(meeting)];
  const say = (text, fields?) => mvm.captioner.say(speaker.participant, text, fields);
  const history = async (query?) => (await mvm.ok('captionHistory', { ...viewer, query })).lines;
  return { mvm, meeting, speaker, viewer, say, history };
}

test('a correction is marked, sent and translated again, and no late version of older words undoes it', async () => {
  const { mvm, speaker, viewer, say, history } = await call();
  const line = say('misheard-words', { translations: { ja: 'misheard-translation' }, untranslated: ['zh'] });
  await speaker.send('caption.correct', { lineId: line.id, text: 'first-try' });
  expect(await speaker.send('caption.correct', { lineId: line.id, text: ' <b>Right</b>\n' })).toEqual({ ok: true });

  const [first, second] = mvm.captioner.retranslating;
  expect(second).toEqual({
    ...line,
    sourceText: '<b>Right</b>',
    translations: {},
    untranslated: undefined,
    corrected: true,
  });
  const translated = { ...second, translations: { ja: '正' } };
  for (const version of [translated, line, { ...first, translations: { ja: '初' } }])
    mvm.captioner.emit('line', version);

  expect(await viewer.heard('caption.final')).toEqual([line, first, second, translated]);
  expect(await history()).toEqual([translated]);
  expect(await mvm.readStored()).not.toMatch(/misheard|first-try/);
});

test('a withdrawn line is gone for good, and someone who was away learns of it', async () => {
  const { mvm, speaker, viewer, say, history } = await call();
  const line = say('secret-words '.repeat(500), { translations: { ja: 'secret-translation' } });
  const { cursor } = await mvm.ok('captionHistory', viewer);
  for (let i = 0; i < 2; i++) expect(await speaker.send('caption.withdraw', { lineId: line.id })).toEqual({ ok: true });
  mvm.captioner.emit('line', line);

  const tombstone = { ...line, sourceText: '', translations: {}, withdrawn: true };
  expect(await viewer.heard('caption.final')).toEqual([line, tombstone]);
  expect(await history(`?after=${cursor}`)).toEqual([tombstone]);
  expect(await mvm.readStored()).not.toMatch('secret-');
  expect(await speaker.send('caption.correct', { lineId: line.id, text: 'Back' })).toMatchObject({
    code: 'line_not_found',
  });
});

test('a partial line and an empty correction are refused, and the same words change nothing', async () => {
  const { speaker, say, history } = await call();
  const [partial, line] = [say('So', { isFinal: false }), say('Hello')];
  expect(await speaker.send('caption.withdraw', { lineId: partial.id })).toMatchObject({ code: 'line_not_found' });
  expect(await speaker.send('caption.correct', { lineId: line.id, text: ' ' })).toMatchObject({
    code: 'invalid_request',
  });
  expect(await speaker.send('caption.correct', { lineId: line.id, text: 'Hello' })).toEqual({ ok: true });
  expect(await history()).toEqual([line]);
});

test.each([
  ['en', 'はい', { sourceLanguage: 'ja', sourceText: 'はい' }],
  ['ja', '會議', { sourceLanguage: 'ja', sourceText: '會議' }],
  ['zh', '會議', { sourceLanguage: 'zh', sourceText: '会议' }],
])('a line in %s corrected to %s becomes %j', async (sourceLanguage, text, expected) => {
  const { speaker, say, history } = await call();
  await speaker.send('caption.correct', { lineId: say('Hi', { sourceLanguage }).id, text });
  expect(await history()).toMatchObject([expected]);
});

test.each([
  ['いいえ', 'ja'],
  ['Yeah.', 'en'],
  ['Then we will evaluate the product', 'en'],
  ['會議', 'ja'],
  ['这个价格太贵了', 'und'],
  ['Obrigado', 'und'],
  ['Puis on va évaluer les produits', 'und'],
  ['Спасибо', 'und'],
  ['감사합니다', 'und'],
  ['42', 'und'],
])('in English and Japanese, a "?" line that read "Yeah." and is retyped as %s is in %s', async (text, language) => {
  const { mvm, meeting, speaker, say, history } = await call();
  await meeting.asHost('editMeeting', { languages: ['en', 'ja'] });
  const { id } = say('Yeah.', { sourceLanguage: 'und', uncertain: true });
  await speaker.send('caption.correct', { lineId: id, text });
  const expected = [{ sourceText: text, sourceLanguage: language, uncertain: language === 'und', corrected: true }];
  expect(await history()).toMatchObject(expected);
  expect(mvm.captioner.retranslating).toMatchObject(expected);
});
