import { expect, test } from 'vitest';
import { checkModels, judgeDelay } from './check-models.ts';

test('the models are loaded and timed, however fast this machine is', async () => {
  const findings = [];
  for await (const finding of checkModels({ translator: process.env.MVM_TRANSLATOR })) findings.push(finding);
  expect(findings).toMatchObject([
    { name: 'Recogniser', ok: true },
    { name: 'Translator', ok: true },
    { name: 'Caption delay', detail: expect.stringMatching(/^[1-9]\d* ms from the end of speech to its translated/) },
  ]);
});

test.each([
  [900, true, /^900 ms/],
  [4000, false, /too slow.*MVM_RECOGNIZER/],
  [Infinity, false, /no caption.*MVM_RECOGNIZER/],
])('a delay of %d ms passes: %s', (ms, ok, detail) => {
  expect(judgeDelay(ms, true)).toMatchObject({ ok, detail: expect.stringMatching(detail) });
});
