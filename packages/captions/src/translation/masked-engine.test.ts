import { LANGUAGE_CODES } from '@mvm/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { quantitiesIn } from './amounts/read.ts';
import { writtenIn } from './amounts/write.ts';
import { GuardedTranslator } from './guarded-translator.ts';

/** Like Mozilla's models, it takes no prompt, and only pairs that hold English. */
function translatorOf(model) {
  const jobs = [];
  const modelFor = ({ from, to }) => ([from, to].includes('en') ? { load: 'light', isPrompted: false } : undefined);
  const answer = async (job) => {
    jobs.push(job);
    return typeof model === 'function' ? model(job) : model[job.text];
  };
  const translator = new GuardedTranslator({ modelFor, answer });
  return { jobs, translate: (from, to, text, more) => translator.translate({ from, to, text, ...more }) };
}

// All sentences here are model-written.
test.each([
  ['zh', 'en', '预算是3亿元。', '预算是273元。', 'The budget is 273 yuan.', 'The budget is 300 million yuan.'],
  ['en', 'zh', 'We sold twenty million units.', 'We sold 273 units.', '我们卖了273台。', '我们卖了2000万台。'],
  ['ja', 'en', '3〜5万円です。', '273〜386円です。', 'It is 273 to 386 yen.', 'It is 30,000 to 50,000 yen.'],
  ['en', 'ja', 'Sell 2 million for $3M.', 'Sell 273 for $386.', '386ドルで273個売る。', '300万ドルで200万個売る。'],
  ['en', 'fr', 'It is 3 million euros.', 'It is 273 euros.', 'C’est 273 euros.', 'C’est 3 millions d’euros.'],
  ['es', 'en', 'Son 3 millones de yenes.', 'Son 273 yenes.', 'It is 273 yen.', 'It is 3 million yen.'],
  ['en', 'de', 'Room 273 has 1,500.', 'Room 273 has 386.', 'Raum 273 hat 386.', 'Raum 273 hat 1.500.'],
  ['zh', 'en', '有1万,2万。', '有273, 386。', 'There are 273, 386.', 'There are 10,000, 20,000.'],
  ['en', 'ja', 'Open budget_final.xlsx.', 'Open QXA.', 'ＱＸＡを開いて。', 'budget_final.xlsxを開いて。'],
  ['en', 'ja', 'Is QXB at `a. B`?', 'Is QXA at QXB?', 'QXAはQXBですか？', 'QXBは`a. B`ですか？'],
  ['ja', 'en', 'a.example/x?Q=1を見て。', 'QXAを見て。', 'See Qxa.', 'See a.example/x?Q=1.'],
  ['en', 'zh', 'Open 会議.xlsx now.', 'Open QXA now.', '現在打開QXA。', '现在打开会議.xlsx。'],
])('from %s to %s, %s is asked as %s', async (from, to, text, asked, answer, shown) => {
  const { translate, jobs } = translatorOf({ [asked]: answer });
  expect(await translate(from, to, text)).toBe(shown);
  expect(jobs).toHaveLength(1);
});

test.each([
  ['zh', 'en', '预算是3亿元。', 'The budget is 3 billion yuan.', 'The budget is 300 million yuan.'],
  ['zh', 'en', '预算是3亿元。', 'The budget is $273 million.', 'The budget is 300 million yuan.'],
  ['zh', 'en', '预算是3亿。', 'The budget is $273.', 'The budget is 300 million.'],
  ['ja', 'en', '予算は300万円です。', 'The budget is 300,000 yen.', 'The budget is 3 million yen.'],
  ['ja', 'en', '予算は300万円です。', 'The budget is ¥27.', 'The budget is 3 million yen.'],
  ['ja', 'en', '50ドルです。', 'It is 500 yen.', 'It is 50 dollars.'],
  ['en', 'ja', 'We sold 20 million units.', '20万台を販売しました。', '2000万台を販売しました。'],
  ['en', 'zh', 'It costs 300 yen.', '价格是300元。', '价格是300日元。'],
  ['en', 'ja', 'It is $0.05.', '0.5ドルです。', '0.05ドルです。'],
  ['en', 'ja', 'It is $2.50.', '50ドルです。', '2.5ドルです。'],
  ['en', 'ja', 'It is $2.50.', '2ドル50セントです。', '2ドル50セントです。'],
  ['en', 'ja', 'It is $2.50.', '50ドル2セントです。', undefined],
  ['en', 'zh', 'It is 50 cents.', '是0.5美元。', '是0.5美元。'],
  ['en', 'zh', 'It is two fifty dollars.', '是250美元。', '是250美元。'],
  ['en', 'zh', 'We need 3,000 components.', '我们需要273元器件。', '我们需要3,000元器件。'],
  ['zh', 'en', '单价3块5毛。', 'The unit price is 3.50 yuan.', 'The unit price is 3.50 yuan.'],
  ['zh', 'en', '单价3元5角2分。', 'The unit price is 3.52 yuan.', 'The unit price is 3.52 yuan.'],
  ['zh', 'en', '单价3元5角。', 'The unit price is 35 yuan.', undefined],
  ['zh', 'en', '大概三四万元。', 'About 30,000 to 40,000 yuan.', 'About 30,000 to 40,000 yuan.'],
  ['zh', 'en', '大概三四万元。', 'About 3 to 4 million yuan.', undefined],
  ['zh', 'en', '大概两三百万。', 'About two or three million.', 'About two or three million.'],
  ['en', 'ja', 'It is $50 a day.', '1日500ドルです。', '1日50ドルです。'],
  ['es', 'en', 'Son $5,000 pesos.', 'It is 273 pesos.', 'It is 5,000 pesos.'],
  ['en', 'ja', 'In March it cost $2 million.', '3月は高かったです。', undefined],
  ['ja', 'en', '予算は300万円です。', 'The budget is 273.', undefined],
  ['ja', 'en', '予算は300万円です。', 'It is 273 yen, or 2 million.', undefined],
  ['en', 'ja', 'Pay 50 yen or 70 dollars.', '70円か50ドルを払う。', undefined],
])('from %s to %s, %s answered with %s is shown as %s', async (from, to, text, answer, shown) => {
  expect(await translatorOf(() => answer).translate(from, to, text)).toBe(shown);
});

test('a model that loses the figure is given the amount as it was said', async () => {
  const { translate } = translatorOf({ '273人です。': 'Many people.', '3万人です。': 'It is 3,000 people.' });
  expect(await translate('ja', 'en', '3万人です。')).toBe('It is 30,000 people.');
});

test.each([
  'これを開いて。',
  'QXAとQXAを開いて。',
  'QXBを開いて。',
  'QAを開いて。',
  'QXAとQXCを開いて。',
  'ＱＡＸＡとQXAを開いて。',
])('a file name is never shown as %s', async (answer) => {
  const { translate } = translatorOf(() => answer);
  for (const more of [{}, { partial: true }, { spoken: true }]) {
    expect(await translate('en', 'ja', 'Open a.pdf.', more)).toBeUndefined();
  }
});

test('a model that loses a stand-in is given it in quotation marks', async () => {
  const { translate } = translatorOf({ 'Open QXA.': 'これを開いて。', 'Open "QXA".': '「QXA」を開いて。' });
  expect(await translate('en', 'ja', 'Open a.pdf.')).toBe('a.pdfを開いて。');
});

test('any number of names and amounts come through, and a block of code needs no model', async () => {
  const { translate, jobs } = translatorOf(({ text }) => text.replace('Send', 'Sende'));
  const files = Array.from({ length: 30 }, (_, index) => `f${index}.pdf`).join(' ');
  expect(await translate('en', 'de', `Send ${files}`)).toBe(`Sende ${files}`);
  const list = (word) => Array.from({ length: 10 }, (_, index) => `${index + 2} ${word}`).join('; ');
  expect(await translate('en', 'de', `Send ${list('million')}`)).toBe(`Sende ${list('Millionen')}`);
  expect(await translate('en', 'ja', '```\nStop. Go on.\n```')).toBe('```\nStop. Go on.\n```');
  expect(jobs).toHaveLength(2);
});

const TERMS = [
  { text: 'budget', translations: { ja: '予算案', zh: '预算案' } },
  { text: 'fair', translations: { ja: '見本市' } },
];

test('terms hold without a prompt, and all readers share one step into English', async () => {
  const { translate, jobs } = translatorOf({
    QXAのQXBは273円です: 'The QXB of the QXA is 273 yen',
    'The QXA of the fair is 273 yen': '展会的QXA是273日元',
  });
  const [text, more] = ['見本市の予算案は300万円です', { terms: TERMS, partial: true }];
  expect(await translate('ja', 'en', text, more)).toBe('The budget of the fair is 3 million yen');
  expect(await translate('ja', 'zh', text, more)).toBe('展会的预算案是300万日元');
  expect(jobs.map(({ to, wordings }) => [to, wordings])).toEqual([
    ['en', undefined],
    ['zh', undefined],
  ]);
});

test("a final whose term is lost comes in the model's own words, and a partial doesn't come", async () => {
  const { translate } = translatorOf({ 'The QXA.': 'それです。', 'The budget.': 'お金です。' });
  expect(await translate('en', 'ja', 'The budget.', { terms: TERMS, partial: true })).toBeUndefined();
  expect(await translate('en', 'ja', 'The budget.', { terms: TERMS })).toBe('お金です。');
});

test('a draft is masked like its text, so a final that only closes it needs no model', async () => {
  const { translate, jobs } = translatorOf({ 'The QXA is 273': 'QXAは273です', 'The QXA is 273?': 'QXAは273ですか？' });
  const draft = await translate('en', 'ja', 'The budget is 3 million', { terms: TERMS, partial: true });
  const more = { terms: TERMS, draft, shown: '予算案は' };
  expect(await translate('en', 'ja', 'The budget is 3 million.', more)).toBe('予算案は300万です。');
  await translate('en', 'ja', 'The budget is 3 million?', more);
  expect(jobs.slice(1)).toMatchObject([{ draft: 'QXAは273です', shown: 'QXAは' }]);
});

const SENTENCES = {
  en: (a, b, file) => `We pay ${a} for ${b} parts in ${file} today.`,
  ja: (a, b, file) => `今日は ${file} の部品${b}個に${a}を払います。`,
  zh: (a, b, file) => `今天为 ${file} 里的${b}个零件支付${a}。`,
  ko: (a, b, file) => `오늘 ${file} 의 부품 ${b}개에 ${a}을 냅니다.`,
  es: (a, b, file) => `Hoy pagamos ${a} por ${b} piezas en ${file} aquí.`,
  fr: (a, b, file) => `Nous payons ${a} pour ${b} pièces dans ${file} ici.`,
  de: (a, b, file) => `Wir zahlen heute ${a} für ${b} Teile in ${file} hier.`,
  pt: (a, b, file) => `Hoje pagamos ${a} por ${b} peças em ${file} aqui.`,
  it: (a, b, file) => `Oggi paghiamo ${a} per ${b} pezzi in ${file} qui.`,
  ru: (a, b, file) => `Сегодня мы платим ${a} за ${b} деталей из ${file} здесь.`,
  id: (a, b, file) => `Kami membayar ${a} untuk ${b} komponen di ${file} ini.`,
  vi: (a, b, file) => `Chúng tôi trả ${a} cho ${b} linh kiện trong ${file} này.`,
  th: (a, b, file) => `วันนี้เราจ่าย ${a} สำหรับอะไหล่ ${b} ชิ้นใน ${file} นี้`,
  tr: (a, b, file) => `Bugün ${file} içindeki ${b} parça için ${a} ödüyoruz.`,
  ar: (a, b, file) => `ندفع اليوم ${a} مقابل ${b} قطعة في ${file} هنا.`,
  hi: (a, b, file) => `आज हम ${file} के ${b} पुर्ज़ों के लिए ${a} देंगे।`,
  nl: (a, b, file) => `We betalen vandaag ${a} voor ${b} stuks in ${file} hier.`,
  pl: (a, b, file) => `Dziś płacimy ${a} za ${b} części z ${file} tutaj.`,
  sv: (a, b, file) => `Vi betalar ${a} för ${b} delar i ${file} idag.`,
};
const NUMBER_FAULTS = [
  (value) => value * 10,
  (value) => value * 10_000,
  (value) => Math.floor(value / 10),
  (value) => value + 1,
  () => undefined,
];
const sometimes = (sound, ...faults) =>
  fc.oneof({ arbitrary: fc.constant(sound), weight: 3 }, { arbitrary: fc.constantFrom(...faults), weight: 1 });
const same = (value) => value;
const garbling = fc.record({
  price: sometimes(same, ...NUMBER_FAULTS),
  count: sometimes(same, ...NUMBER_FAULTS),
  currency: sometimes(' EUR', ' USD', '円', ''),
  file: sometimes('QXA', '', 'QXA QXA', 'QXB', 'QA'),
});

test('however a model garbles, what is shown has the amounts, the currency and the file that were said', async () => {
  const amount = fc
    .tuple(fc.integer({ min: 1, max: 999 }), fc.integer({ min: 4, max: 9 }))
    .map(([a, b]) => a * 10 ** b);
  const amounts = fc.uniqueArray(amount, { minLength: 2, maxLength: 2 });
  const pair = fc.shuffledSubarray(LANGUAGE_CODES, { minLength: 2, maxLength: 2 });
  const outcomes = { mended: 0, withheld: 0 };
  const property = fc.asyncProperty(pair, amounts, fc.infiniteStream(garbling), async ([from, to], [a, b], faults) => {
    let isSound = true;
    const { translate } = translatorOf((job) => {
      const { price, count, currency, file } = faults.next().value;
      isSound &&= price === same && count === same && currency === ' EUR' && file === 'QXA';
      const numbers = quantitiesIn(job.text, job.from);
      const write = (fault, { value }) => (fault(value) ? writtenIn(job.to, fault(value)) : '');
      const [money, parts] = [numbers.find((it) => it.currency), numbers.find((it) => !it.currency)];
      return money && parts && SENTENCES[job.to](write(price, money) + currency, write(count, parts), file);
    });
    const shown = await translate(
      from,
      to,
      SENTENCES[from](`${writtenIn(from, a)} EUR`, writtenIn(from, b), 'a_1.pdf'),
    );
    if (!isSound) outcomes[shown ? 'mended' : 'withheld']++;
    if (!isSound && shown === undefined) return;
    const read = quantitiesIn(shown.replace('a_1.pdf', ''), to).map((it) => [it.value, it.currency?.codes[0]]);
    expect(new Map(read)).toEqual(new Map([[a, 'EUR']]).set(b, undefined));
    expect(shown.match(/a_1\.pdf|QX?[AB]/g)).toEqual(['a_1.pdf']);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
  expect(outcomes.mended).toBeGreaterThan(outcomes.withheld);
});
