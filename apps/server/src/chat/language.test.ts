import { expect, test, vi } from 'vitest';
import { languageOfMessage } from './language.ts';

test.each([
  ['Can you hear me?', 'en ja zh', 'ja', 'en'],
  ['資料を送ります', 'en ja zh', 'zh', 'ja'],
  ['네', 'en ko', 'en', 'ko'],
  ['Google Cloud Platformの件', 'en ja', 'en', 'ja'],
  ['Please ask 田中 about the price', 'en ja', 'ja', 'en'],
  ['https://example.com/the/new/price/list を見て', 'en ja', 'en', 'ja'],
  ['Please send the contract to Иван tomorrow', 'en ru', 'ru', 'en'],
  ['Please send it to محمد عبد الله', 'en ar', 'ar', 'en'],
  ['Thanks สมชาย', 'en th', 'en', 'en'],
  ['Отправьте invoice в Google Drive', 'en ru', 'en', 'ru'],
  ['मुझे purchase order भेज दो', 'en hi', 'en', 'hi'],
  ['ช่วยส่งpurchase orderให้หน่อย', 'en th', 'en', 'th'],
  ['请发给Александр', 'zh ru', 'ru', 'zh'],
  ['Cảm ơn', 'en vi', 'en', 'vi'],
  ['Please send it to Nguyễn Văn Hưng tomorrow', 'en vi', 'vi', 'en'],
  ['Thanks Trần Thị Phương', 'en vi', 'en', 'en'],
  ['Hi Çağrı', 'en tr', 'en', 'en'],
  ['Viele Grüße', 'en de', 'en', 'de'],
  ['Hi Đức', 'en vi', 'en', 'en'],
  ['Você pode enviar o contrato amanhã?', 'en es pt', 'es', 'pt'],
  ['Kun je het contract morgen sturen?', 'en de nl', 'de', 'nl'],
  ['Good morning 田中さん', 'en ja', 'en', 'en'],
  ['Please ask 田中さん', 'en ja zh', 'ja', 'en'],
  ['Thanks 田中', 'en ja', 'en', 'en'],
  ['さくらさん, your turn', 'en ja', 'en', 'en'],
  ['Thank you 민수님', 'en ko', 'en', 'en'],
  ['Muchas gracias 田中さん', 'en es ja', 'en', 'es'],
  ['Zoom 了解', 'en ja', 'ja', 'ja'],
  ['deploy 완료', 'en ko', 'ko', 'ko'],
  ['Pull requestを見て', 'en ja', 'en', 'ja'],
  ['Thanks 助かりました', 'en ja', 'ja', 'ja'],
  ['資料確認済', 'en ja zh', 'ja', 'ja'],
  ['明天下午三点', 'en ja zh', 'en', 'zh'],
  ['我们明天下午三点开会', 'en ja zh', 'ja', 'zh'],
  ['我們明天下午三點開會', 'en ja zh', 'en', 'zh'],
  ['田中さん，请把资料发给我。', 'en ja zh', 'ja', 'zh'],
  ['这个bug我明天fix', 'en ja zh', 'en', 'zh'],
  ['这个 bug 我明天 fix', 'en ja zh', 'en', 'zh'],
  ['这个ｂｕｇ我明天ｆｉｘ', 'en zh', 'zh', 'zh'],
  ['這個feature還沒merge', 'en ja zh', 'ja', 'zh'],
  ['这个キャンペーン下周开始', 'en ja zh', 'ja', 'zh'],
  ['谢谢さくらさん', 'en ja zh', 'ja', 'zh'],
  ['「お疲れ様」是什么意思？', 'en ja zh', 'ja', 'zh'],
  ['東京都千代田区霞関三丁目 営業本部長 渡辺', 'en ja zh', 'zh', 'ja'],
  ['张伟さんに確認します', 'en ja zh', 'zh', 'ja'],
  ['What does 「お疲れ様でした」 mean?', 'en ja zh', 'ja', 'en'],
  ['pull request 확인 부탁드립니다', 'en ko', 'en', 'ko'],
  ['El precio es muy alto', 'en es fr', 'en', 'es'],
  ['Je suis d’accord', 'en es fr', 'es', 'fr'],
  ['Hört ihr mich?', 'en de ja', 'ja', 'de'],
  ['See you tomorrow', 'de fr en', 'de', 'en'],
])('“%s”, among %s, from a reader of %s, is in %s', async (text, languages, reads, expected) => {
  expect(await languageOfMessage(text, languages.split(' '), reads)).toBe(expected);
});

test.each([
  ['No', 'en es'],
  ['Hello', 'en es'],
  ['Budget 2027 final version', 'en fr'],
  ['了解', 'ja zh'],
])('“%s” is too short or unclear, so it is in whichever of %s its sender reads', async (text, pair) => {
  const languages = pair.split(' ');
  expect(await Promise.all(languages.map((reads) => languageOfMessage(text, languages, reads)))).toEqual(languages);
});

test.each([
  '👍🎉',
  '14:30',
  '$5k',
  ':D',
  'https://example.com/a?b=c',
  'www.example.com 👀',
  'aiko@example.com',
  'Привет',
])('“%s” is in none of the languages', async (text) =>
  expect(await languageOfMessage(text, ['en', 'ja'], 'en')).toBeUndefined(),
);

test('the detector is loaded only when the letters leave it open', async () => {
  const load = vi.fn((original) => original());
  vi.doMock('eld/extrasmall', load);
  vi.resetModules();
  const { languageOfMessage } = await import('./language.ts');
  for (const text of ['See you tomorrow', '我们明天下午三点开会'])
    await languageOfMessage(text, ['en', 'ja', 'zh'], 'en');
  await languageOfMessage('Hello', ['en', 'es'], 'en');
  expect(load).not.toHaveBeenCalled();
  expect(await languageOfMessage('El precio es muy alto', ['en', 'es'], 'en')).toBe('es');
  expect(load).toHaveBeenCalledOnce();
});
