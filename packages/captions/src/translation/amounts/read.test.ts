import { LANGUAGE_CODES } from '@mvm/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isAmount, quantitiesIn } from './read.ts';
import { writtenIn } from './write.ts';

const amountsIn = (text, language) =>
  quantitiesIn(text, language)
    .filter(isAmount)
    .map(({ value, currency }) => `${value}${currency?.codes.join('/') ?? ''}`)
    .join(' ');

// All phrases here are model-written.
test.each([
  ['en', 'two and a half million dollars', '2500000USD'],
  ['en', 'a million and a half, or half a million', '1500000 500000'],
  ['en', 'two point two five billion yen, 3 point 5 million', '2250000000JPY 3500000'],
  ['en', 'three hundred and fifty thousand', '350000'],
  ['en', 'one million, two hundred thousand', '1200000'],
  ['en', 'twenty million two years ago', '20000000'],
  ['en', 'a five-million-dollar deal', '5000000USD'],
  ['en', '$5M, 50k, 2.5bn and 20M users', '5000000USD 50000 2500000000 20000000'],
  ['en', '$3-5 million', '3000000USD 5000000'],
  ['en', 'between two hundred and three hundred thousand', '200000 300000'],
  ['en', 'from 500 to 2 million', '2000000'],
  ['en', 'HK$20,000, ¥300 and 10.000,50 €', '20000HKD 300JPY/CNY 10000.5EUR'],
  ['en', '1,00,000 units', '100000'],
  ['zh', '三百万，两千五，一万五，一万零五百元', '3000000 2500 15000 10500CNY'],
  ['zh', '一点五亿，两个亿，3万亿，三万客户', '150000000 200000000 3000000000000 30000'],
  ['zh', '5万一台，300万三年，30多万元', '50000 3000000 300000CNY'],
  ['zh', '两万五一吨，一千二一个，二十万三天，3点5万，十二点五元', '25000 1200 200000 35000 12.5CNY'],
  ['en', 'five hundred thousand five-star reviews', '500000'],
  ['en', 'zero point five million, twenty-one point five million', '500000 21500000'],
  ['en', 'five million, twenty-five million or ten thousand, forty-five days', '5000000 25000000 10000'],
  ['de', 'drei Komma fünf Millionen Euro, null Komma fünf Millionen', '3500000EUR 500000'],
  ['fr', 'trois virgule zéro cinq millions', '3050000'],
  ['es', 'tres coma cinco millones', '3500000'],
  ['ko', '2만 원대', '20000KRW'],
  ['zh', '三到五万元', '30000CNY 50000CNY'],
  ['zh', '３００萬美元，港币300万元，¥3,000', '3000000USD 3000000HKD 3000CNY'],
  ['ja', '1億2000万円、百万円、１，５００円、1,500千円', '120000000JPY 1000000JPY 1500JPY 1500000JPY'],
  ['ja', '3〜5千万円', '30000000JPY 50000000JPY'],
  ['ja', '1兆ウォン', '1000000000000KRW'],
  ['ko', '1억 2000만 원, 삼백만 원, 만 원, 7만 6천 명', '120000000KRW 3000000KRW 10000KRW 76000'],
  ['de', '1,5 Mrd. Euro, zwei Billionen, 1.500 Stück', '1500000000EUR 2000000000000 1500'],
  ['de', 'zweihundertfünfundzwanzigtausend oder zweieinhalb Millionen', '225000 2500000'],
  ['fr', "1,5 milliard d'euros, quatre-vingt-dix mille, 3 M€", '1500000000EUR 90000 3000000EUR'],
  ['es', '3 mil millones de dólares, mil euros, un millón y medio', '3000000000USD 1000EUR 1500000'],
  ['pt', 'dois milhões e quinhentos mil dólares, 2 milhões e 500 mil, 3 bilhões', '2500000USD 2500000 3000000000'],
  ['pt', 'entre 3 e 5 milhões de euros', '3000000EUR 5000000EUR'],
  ['en', 'between $3 and $5 million, or one million, two billion', '3000000USD 5000000USD 1000000 2000000000'],
  ['pt', 'R$ 1.500,50 ou um milhão e meio de euros', '1500.5BRL 1500000EUR'],
  ['it', 'duecentomila euro, un milione e mezzo di dollari, 30 mila', '200000EUR 1500000USD 30000'],
  [
    'nl',
    'tweehonderdvijfentwintigduizend euro, anderhalf miljoen, tweeëneenhalf miljard',
    '225000EUR 1500000 2500000000',
  ],
  ['sv', 'två och en halv miljon kronor, tjugofemtusen, 3 miljarder', '2500000SEK 25000 3000000000'],
  ['id', 'dua ratus lima puluh ribu rupiah, dua belas juta, Rp5.000.000', '250000IDR 12000000 5000000IDR'],
  [
    'ru',
    'с 3 миллионами рублей, 1 миллион 200 тысяч, от 3 до 5 млрд евро',
    '3000000RUB 1200000 3000000000EUR 5000000000EUR',
  ],
  ['pl', '40 tysięcy złotych, 2 i pół miliona, 1,5 mld euro', '40000PLN 2500000 1500000000EUR'],
  ['vi', '3 nghìn tỷ đồng, 2 triệu rưỡi, 5 trăm ngàn', '3000000000000VND 2500000 500000'],
  ['th', 'ราคา 2 ล้าน 5 แสนบาท และ๓หมื่นล้าน กับ 1 ล้านครึ่ง', '2500000THB 30000000000 1500000'],
  ['tr', '3 milyon dolara, 250 bin TL, 2 buçuk milyara', '3000000USD 250000TRY 2500000000'],
  ['ar', '٣ ملايين و٥٠٠ ألف دولار، 15 مليونًا', '3500000USD 15000000'],
  ['tr', '2 bin 500 dolar, 1 milyon 250 bin 300', '2500USD 1250300'],
  ['sv', 'ettusen femhundra euro, tjugoettusen, en kvarts miljon', '1500EUR 21000 250000'],
  ['it', 'duecentottantamila euro', '280000EUR'],
  ['en', '5 lakh rupees or 2.5 crore', '500000INR 25000000'],
  ['hi', '₹२ लाख ५० हज़ार, 3 करोड़ डॉलर, 2 लाख करोड़', '250000INR 30000000USD 2000000000000'],
])('in %s, %s is %s', (language, text, amounts) => {
  expect(amountsIn(text, language)).toBe(amounts);
});

test.each([
  ['en', 'In two thousand and nineteen, at 10:30 on 3/4/2027, it rose 12.5%.'],
  ['en', 'Call +1 415 555 0100 about order 1234567, a 4K screen from 3M and 5m of cable.'],
  ['en', 'Thanks a million for a few hundred thousand, or a quarter of a million.'],
  ['zh', '万一下雨，周一千万不要迟到，十分钟后一起走，十万火急。'],
  ['zh', '三四万，几十万，上百万，5千克，100兆宽带，百分之三十，二〇二四年'],
  ['ja', '五十嵐さんは千葉の百貨店と八百屋、四万十川、2025万博へ。数百万円。二千二十四年。03-1234-5678'],
  ['ko', '이만 가볼게요. 천만에요. 구조 원인은 제3조, 100만큼.'],
  ['en', 'Call 555 100 200 about Model 3 100 units, version 1.200.300, part AB-1,200 and a 5 mil film.'],
  ['en', 'It is two fifty dollars, 1/2 million or three point twenty-five million.'],
  ['en', 'At this point one million is too much.'],
  ['ja', '一万田さんと四万温泉へ。1万数千人。'],
  ['ko', '3 천안역, 7 억지로, 삼 점 오억 원'],
  ['de', 'Version 2.100, Raum 1.101'],
  ['de', 'Millionen Euro am 12.03.2024'],
  ['fr', "Des millions d'euros, trente pour cent, au 06 12 34 56 78"],
  ['es', 'Cientos de euros, al 612 345 678'],
  ['ru', 'Двадцать пять тысяч долларов, два миллиона 500 тысяч, 5 европейских стран'],
  ['ru', '2 миллиона пятьсот тысяч'],
  ['vi', 'Có 3 triệu chứng, 30 phần trăm, giá 2 triệu 5'],
  ['th', 'ปี 2567 ร้อยละ 5 มี 3 พันธุ์'],
  ['hi', 'साढ़े 3 लाख, दो लाख पच्चीस हज़ार'],
  ['tr', '5 yeni ürün, 3 bina, iki yüz elli bin'],
  ['id', 'Selamat sore semua, beberapa juta orang, ribuan dolar'],
  ['vi', 'Năm 2023 tệ hơn, có 5 yên xe'],
  ['ru', 'Дом 5 вон там'],
  ['hi', '5 अरब देशों में'],
  ['pt', 'Temos 2 bi-campeões'],
  ['pt', 'Trinta por cento, milhões de euros'],
])('in %s, there is no amount in %s', (language, text) => {
  expect(amountsIn(text, language)).toBe('');
});

test.each([
  ['en', 3e8, '300 million'],
  ['en', 3e5, '300,000'],
  ['en', 1_234_567, '1,234,567'],
  ['ja', 2e7, '2000万'],
  ['zh', 1.2e8, '1.2亿'],
  ['de', 3e6, '3 Millionen'],
  ['es', 1.5e9, '1500 millones'],
])('in %s, %d is written %s', (language, value, text) => {
  expect(writtenIn(language, value)).toBe(text);
});

test('what is written reads back the same, in any language and width', () => {
  const values = fc.tuple(fc.integer({ min: 1, max: 99_999 }), fc.integer({ min: 0, max: 9 }));
  const property = fc.property(fc.constantFrom(...LANGUAGE_CODES), values, (language, [digits, zeros]) => {
    const value = digits * 10 ** zeros;
    const text = writtenIn(language, value);
    const wide = text.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
    for (const form of [text, wide]) expect(quantitiesIn(form, language).map((it) => it.value)).toEqual([value]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
