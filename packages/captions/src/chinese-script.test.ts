import { expect, test } from 'vitest';
import { toSimplified, toTraditional } from './chinese-script.ts';

const toTaiwan = toTraditional('tw');

// All phrases here are model-written.
test.each([
  ['范先生和余小姐', '范先生和余小姐'],
  ['今天于先生来，请于经理说', '今天于先生來，請于經理說'],
  ['游老师、郁总、涂女士、岳主任、朴社长', '游老師、郁總、涂女士、岳主任、朴社長'],
  ['我姓余，老于来了，小范和老姜也来了', '我姓余，老于來了，小范和老姜也來了'],
  ['我叫于文华，这是范伟和余秋雨', '我叫于文華，這是范偉和余秋雨'],
  ['涂副总和余警官，范总是老板', '涂副總和余警官，范總是老闆'],
  ['余先生的余额', '余先生的餘額'],
  ['小钟的闹钟', '小鍾的鬧鐘'],
  ['叶先生、万小姐和党女士', '葉先生、萬小姐和党女士'],
  ['请看预算表.xlsx这个文件', '請看预算表.xlsx這個文件'],
])('%s keeps its names as %s', (simplified, traditional) => {
  expect(toTaiwan(simplified)).toBe(traditional);
  expect(toSimplified(traditional)).toBe(simplified);
});

test.each([
  ['范围，小范围，规范文件，模范教师', '範圍，小範圍，規範文件，模範教師'],
  ['其余同学，业余教练，剩余总额，三十余家', '其餘同學，業餘教練，剩餘總額，三十餘家'],
  ['由于老师，对于经理，归功于先生，将于明天，小于5', '由於老師，對於經理，歸功於先生，將於明天，小於5'],
  ['位于海宁，我们于国庆发货，小于总和', '位於海寧，我們於國慶發貨，小於總和'],
  ['旅游，导游小姐，小游戏', '旅遊，導遊小姐，小遊戲'],
  ['忧郁，糊涂，朴素，会后老师说，党主席', '憂鬱，糊塗，樸素，會後老師說，黨主席'],
])('%s holds no name', (simplified, traditional) => {
  expect(toTaiwan(simplified)).toBe(traditional);
});

test('Simplified keeps the surnames that it would merge with others', () => {
  expect(toSimplified('乾先生和於女士乾杯，由於太太')).toBe('乾先生和於女士干杯，由于太太');
});
