import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { BadSetting } from '../../platform/setting-readers.ts';
import { temporaryFolder } from '../../testing/test-server.ts';
import { parseReader } from './languages.ts';
import { progressOf } from './progress.ts';
import { readTermsFile } from './terms-file.ts';
import { VIEWS } from './views.ts';

const LINE = {
  sourceLanguage: 'ja',
  sourceText: '会議',
  translations: { en: 'Meeting', zh: '会议' },
  isFinal: true,
  offsetMs: 61_000,
};
async function* spoken() {
  yield LINE;
}
const printed = (view, list, read?) => text(VIEWS[view](spoken(), 'talks/a.wav', parseReader(list, read)));

test('the default view and JSON give every translation, and a transcript the chosen one', async () => {
  expect(await printed('all', 'en,ja,zh')).toBe('00:01:01  ja  会議\n          en  Meeting\n          zh  会议\n');
  expect(JSON.parse(await printed('json', 'en,ja,zh'))).toEqual({ ...LINE, file: 'talks/a.wav' });
  expect(await printed('text', 'English, 日本語')).toBe('a.wav\n\n[1:01]\n会議\nMeeting\n');
  expect(await printed('vtt', 'en,ja,zh', 'zh')).toMatch(/^WEBVTT\n.*00:01:01.000 --> .*会议/s);
});

test.each(['zh-TW', 'zh_hk', 'zh-Hant', '繁體中文'])(
  '%s gives Traditional Chinese, and leaves Japanese alone',
  async (name) => {
    expect(await printed('text', `ja,${name}`, 'zh')).toMatch('会議\n會議');
    expect(await printed('text', 'ja,zh', name)).toMatch('会議\n會議');
    expect(await printed('all', `ja,${name}`)).toMatch(/ja {2}会議.*zh {2}會議/s);
    expect(await printed('text', `ja,${name}`, 'zh-CN')).toMatch('会議\n会议');
  },
);

test.each([['en,ja,zh,ko'], [','], ['en,xx'], ['en', 'ja']])('the languages %s are a usage error', (...flags) => {
  expect(() => parseReader(...flags)).toThrow(BadSetting);
});

test("a terms file may be Excel's Unicode text, and a fault in it is named", async () => {
  const path = join(temporaryFolder(), 'terms.txt');
  const read = (bytes) => (writeFileSync(path, bytes), readTermsFile(path, ['en', 'ja', 'zh']));
  expect(await read(Buffer.from('\ufeffAcme\tアクメ\r\n', 'utf16le'))).toEqual([
    { text: 'Acme', translations: { ja: 'アクメ' } },
  ]);
  await expect(read('Acme\nTanaka = 田中')).rejects.toThrow('line 2: "田中" could be in more than one language');
  await expect(read('en,ja,Owner\nAcme,アクメ,Ann')).rejects.toThrow('line 2: "Ann" is under the heading "Owner"');
  await expect(read(Buffer.from('Café', 'latin1'))).rejects.toThrow('saved as UTF-8');
});

test('what stands above a terms file’s header changes nothing, and is named', async () => {
  const shown = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => shown.mockRestore());
  const path = join(temporaryFolder(), 'terms.csv');
  writeFileSync(path, 'Glossary\n\nKept by Ann\nen,ja\nAcme,アクメ');
  expect(await readTermsFile(path, ['en', 'ja'])).toEqual([{ text: 'Acme', translations: { ja: 'アクメ' } }]);
  expect(shown.mock.calls.join()).toMatch(/line 1: "Glossary" stands above.*line 3: "Kept by Ann"/);
});

test('progress is shown only for a file that takes a while, and then seldom', () => {
  const shown = vi.spyOn(console, 'error').mockImplementation(() => {});
  vi.useFakeTimers();
  onTestFinished(() => void (vi.useRealTimers(), shown.mockRestore()));
  const report = progressOf('a.wav');
  report(1000, 0.01);
  vi.advanceTimersByTime(10_000);
  report(90_000, 0.5);
  report(91_000, 0.51);
  expect(shown.mock.calls).toEqual([['a.wav: 50%, at 1:30']]);
});
