import { expect, test } from 'vitest';
import { testServers } from '../testing/test-server.ts';

const start = testServers();

test('a host learns which directions between their languages go untranslated, and the models are asked for', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting({ start: false });
  const check = (languages) => mvm.call('checkLanguages', { token: meeting.hostToken, body: { languages } });
  const [intoKorean, fromKorean] = [
    { from: 'en', to: 'ko' },
    { from: 'ko', to: 'ja' },
  ];
  mvm.captioner.lacks = [intoKorean, fromKorean];

  expect((await check(['EN', 'ko-KR'])).body).toEqual({ untranslated: [intoKorean] });
  expect((await check(['en', 'ja', 'ko'])).body).toEqual({ untranslated: [fromKorean, intoKorean] });
  expect((await check(['ko'])).body).toEqual({ untranslated: [] });
  expect((await check(['en', 'ja', 'ko', 'zh'])).body.code).toBe('too_many_languages');
  expect((await check(['en', 'xx'])).status).toBe(400);
  expect(mvm.captioner.expected).toEqual([
    ['en', 'ko'],
    ['en', 'ja', 'ko'],
  ]);
});

test('anyone may ask which languages the translators declare', async () => {
  const mvm = await start();
  mvm.captioner.declared = ['en', 'vi'];
  expect(await mvm.ok('listLanguages', {})).toEqual({ languages: ['en', 'vi'] });
});
