import { languagesByScript } from '@mvm/protocol/writing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { faultOf, isHopeless } from './fault.ts';

const languageOf = (text) => languagesByScript(text, ['en', 'zh', 'ja', 'ru', 'th'])[0];

// All sentences here are model-written.
test.each([
  ['Thank you.', 'ja', 'ありがとうございます。'],
  ['OK.', 'zh', 'OK。'],
  ['Open it in Google Chrome.', 'ja', 'Google Chromeで開いて。'],
  ['这个叫做 teach to learn。', 'ja', 'これは teach to learn です。'],
  ['No.', 'es', 'No.'],
  ['No, no, no, no, no, no.', 'zh', '不不不不不不。'],
  ['It costs 1.5 million yen.', 'ja', '150万円かかります。'],
  ['We have 120 million users.', 'ja', 'ユーザーは1億2000万人です。'],
  ['We sold 12,345 units.', 'de', 'Wir haben 12.345 Stück verkauft.'],
  ['We sold 350 units.', 'zh', '我们卖了三百五十台。'],
  ['Meet at 3 pm.', 'fr', 'Rendez-vous à 15 h.'],
  ['３月５日です。', 'en', 'It is March 5.'],
  ['50人来ました。', 'en', 'Fifty people came.'],
  ['It is 200 miles away.', 'es', 'Está a 320 km.'],
  ['It is 200 miles away.', 'ru', 'Это в 320 км отсюда.'],
  ['Very good.', 'vi', 'Rất tốt.'],
  ['It opened in 2024.', 'th', 'เปิดเมื่อปี 2567'],
  ['It is five hundred dollars.', 'pl', 'To pięćset dolarów.'],
  ['It is five hundred dollars.', 'pt', 'São quinhentos dólares.'],
  ['Это два миллиона 500 тысяч.', 'en', 'It is 2.5 million.'],
  ['ราคา 500 บาท', 'ja', '500バーツです。'],
])('%s passes in %s as %s', (text, to, answer) => {
  expect(faultOf({ text, from: languageOf(text), to }, answer)).toBeUndefined();
});

test.each([
  ['script', 'Thank you very much.', 'ja', 'Thank you very much.'],
  ['script', 'I am going to school tomorrow.', 'zh', '私は明日学校に行きます。'],
  ['script', 'We will discuss the new plan tomorrow morning.', 'ja', '我们明天早上将讨论这个新的计划。'],
  ['script', '私は猫が好きです。', 'en', '私は猫が好きです。'],
  ['script', 'Yes.', 'ko', '...'],
  ['echo', 'We should start the meeting now.', 'fr', 'We should start the meeting now.'],
  ['length', 'I read the report last night, and I have several questions about the budget.', 'ja', 'はい。'],
  ['length', 'はい。', 'en', 'Sure, here is the translation of the text that you gave me: yes.'],
  ['loop', 'I think that we should go there soon.', 'ja', '行くべきだと思う思う思う思う思う思う'],
  ['loop', 'We have, we have some of the best schools in the world.', 'zh', '我们有，'.repeat(8)],
  ['loop', 'We have to make a profit of fifty million.', 'zh', '利润是50000000000000000'],
  ['script', '这个叫做 teach to learn。', 'ja', 'This is called teach to learn です。'],
  ['script', 'We call it teach to learn.', 'ja', 'これは teach to learn です。'],
  ['numbers', 'ราคา 500 บาท', 'en', 'It is 500 dollars.'],
  ['numbers', 'It is 500 dollars.', 'ru', 'Это 500 рублей.'],
  ['numbers', 'We need 3 rooms.', 'ja', '5部屋必要です。'],
  ['numbers', 'It costs 50 dollars.', 'ja', '500ドルです。'],
  ['numbers', 'We sold 12,345 units.', 'zh', '我们卖了很多台。'],
])('%s: %s in %s is not %s', (fault, text, to, answer) => {
  expect(faultOf({ text, from: languageOf(text), to }, answer)).toBe(fault);
});

test.each([
  ['zh', 'en', '预算是3亿元。', 'The budget is 300 million yuan.', 'The budget is 3 billion yuan.'],
  ['ja', 'en', '予算は300万円です。', 'The budget is 3 million yen.', 'The budget is 300,000 yen.'],
  ['en', 'ja', 'We sold twenty million units.', '2000万台売りました。', '20万台売りました。'],
  ['en', 'de', 'We need 2 billion.', 'Wir brauchen 2 Milliarden.', 'Wir brauchen 2 Billionen.'],
  ['ja', 'zh', '300円です。', '是300日元。', '是300元。'],
  ['en', 'ja', 'It is $2.50.', '2ドル50セントです。', '250ドルです。'],
  ['zh', 'en', '打8折。', 'It is 20% off.', 'It is 30% off.'],
])('from %s to %s, %s may be %s and not %s', (from, to, text, right, wrong) => {
  expect(faultOf({ from, to, text }, right)).toBeUndefined();
  expect(faultOf({ from, to, text }, wrong)).toBe('numbers');
});

test('a name in a third script may be copied', () => {
  expect(faultOf({ text: 'Hello, Иван.', from: 'en', to: 'es' }, 'Hola, Иван.')).toBeUndefined();
  expect(faultOf({ text: 'Привет, Иван.', from: 'ru', to: 'es' }, 'Hola, Иван.')).toBe('script');
});

test('a number passes in any grouping, and fails with another first digit', () => {
  const property = fc.property(fc.integer({ min: 25, max: 799_999_999 }), (number) => {
    const job = { text: `We counted ${number.toLocaleString('en')} boxes.`, from: 'en', to: 'de' };
    const answer = `Wir zählten ${number.toLocaleString('de')} Kisten.`;
    expect(faultOf(job, answer)).toBeUndefined();
    expect(
      faultOf(
        job,
        answer.replace(/\d/, (digit) => (digit === '9' ? '8' : '9')),
      ),
    ).toBe('numbers');
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [true, 'it copies the source', '老师的角色现在也开始变化了，大家都知道。', '老师的角色现在也开始变化了'],
  [true, 'it is too long already', '是的。', 'はい、その通りだと私も思いますし、皆さんも同じ意見です'],
  [false, 'it starts with the same name', '北京大学的老师都来了。', '北京大学'],
  [false, 'it is only short so far', '老师的角色现在也开始变化了，大家都知道。', '教師の'],
])('giving up on an answer is %s when %s', (hopeless, _, text, start) => {
  expect(isHopeless({ text, from: 'zh', to: 'ja' }, start)).toBe(hopeless);
});
