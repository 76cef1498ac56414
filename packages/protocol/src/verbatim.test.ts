import { expect, test } from 'vitest';
import { linesOf, verbatimIn } from './verbatim.ts';

const found = (text) => verbatimIn(text).map(({ start, end }) => text.slice(start, end));

// All sentences here are model-written.
test.each([
  ['Send budget_final.xlsx.', ['budget_final.xlsx']],
  ['See example.org/price/list, then example.com.', ['example.org/price/list', 'example.com']],
  ['(https://a.example/x_(y)?a=1&b=2).', ['https://a.example/x_(y)?a=1&b=2']],
  ['请看https://a.example/p，谢谢', ['https://a.example/p']],
  ['Mail a.b+c@example.co.jp.', ['a.b+c@example.co.jp']],
  ['Run `npm ci` and ```a\nb``` now', ['`npm ci`', '```a\nb```']],
  ['Try 192.0.2.1:8080/a or localhost:3000.', ['192.0.2.1:8080/a', 'localhost:3000']],
  ['C:\\docs\\a.txt, /etc/hosts, src/main.c', ['C:\\docs\\a.txt', '/etc/hosts', 'src/main.c']],
  ['a.tar.gz IMG_1.JPG Übersicht (1).pdf', ['a.tar.gz', 'IMG_1.JPG', 'Übersicht (1).pdf']],
  ['この在庫表_最終.xlsxを見て', ['在庫表_最終.xlsx']],
  ['请看一下预算表.xlsx', ['预算表.xlsx']],
  ['我把报价单v2.pdf发给你', ['报价单v2.pdf']],
  ['明天讨论budget.xlsx', ['budget.xlsx']],
  ['Part.STEP, firma.de, a.m4a, 図面.dwg, plan_b.abc', ['Part.STEP', 'firma.de', 'a.m4a', '図面.dwg', 'plan_b.abc']],
  ['See shop.co.in today, or example.it.', ['shop.co.in', 'example.it']],
  ['예산안.hwp를 보세요', ['예산안.hwp']],
])('%s holds %j', (text, parts) => {
  expect(found(text)).toEqual(parts);
});

test.each([
  'e.g. at 9 a.m. in the U.S., z.B., p.ej. Mr.Smith, Ph.D.',
  '3.5kg and/or 20 km/h on 3/4/2027 for 1.200.100.000',
  'OK.Thanks, yes.we do. So...yes 1.first',
  'sounds good.will do, done.next item, thank you.bye, Mr.li of ABC Co.ltd, PRICE IS OK.SEND NOW, price.FOB',
  "danke.bis morgen, inkl.mwst, d'accord.on y va, hola.que tal, 可以.no problem, 了解.okです",
])('%s is prose', (text) => {
  expect(found(text)).toEqual([]);
});

test('lines end at any line break, except in a block of code', () => {
  expect(linesOf('Run:\r\n```\na\nb\n```\n\n`c\nd`')).toEqual(['Run:', '```\na\nb\n```', '', '`c', 'd`']);
});
