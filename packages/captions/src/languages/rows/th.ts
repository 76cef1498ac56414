import { afterUnit } from '../patterns.ts';
import type { Row } from '../row.ts';

export const th: Row = {
  seed: 'ใช่ครับ ถูกต้อง เรามาต่อกันเลย',
  tokenFactor: 2,
  fullStop: '',
  closingWord: /(?:ครับ|ค่ะ|คะ)$/u,
  closesWith: 'end',
  goesOn: /(?:และ|แต่|หรือว่า|เพราะ|ถ้า|ซึ่ง|คือ|เอ่อ)$/u,
  runsOn: true,
  clauseStart: /(?<=\p{sc=Thai} )(?=\p{sc=Thai})/gu,
  // Only abbreviations have a dot.
  abbreviations: String.raw`\S*[ก-ฮ]\p{M}*`,
  hesitations: 'เอ่อ+|อืม+',
  negation: /ไม่|อย่า(?!ง)|ห้าม/g,
  charactersPerWord: 4,
  grammar: /ครับ|ค่ะ|คะ|ไม่|ได้|ให้|ที่|แล้ว|ไหม|กรุณา|ช่วย|ขอ|เป็น|จะ|ผม|ฉัน|เรา|นี้|ด้วย/u,
  numerals: {
    numbers: { 0.5: 'ครึ่ง' },
    units: { 100: 'ร้อย', 1e3: 'พัน', 1e4: 'หมื่น', 1e5: 'แสน', 1e6: 'ล้าน', 1e12: 'ล้านล้าน' },
    // The evening's hours count from six.
    unread: `ทุ่ม|${afterUnit('หนึ่ง เอ็ด สอง ยี่สิบ สาม สี่ ห้า หก เจ็ด แปด เก้า สิบ')}`,
    to: 'ถึง|หรือ',
    notUnits: 'ร้อยละ|พันธ|ล้านนา',
    metric: 'กิโล|เมตร|เซนติ|ลิตร|ก[มก]|ซม',
  },
  currencies: {
    USD: '(?:ดอลลาร์|ดอลล่าร์|เหรียญ(?=สหรัฐ))(?:สหรัฐฯ?)?',
    EUR: 'ยูโร',
    JPY: 'เยน',
    CNY: 'หยวน',
    KRW: 'วอน',
    THB: 'บาท',
  },
  doubtfulCurrencies: { USD: 'เหรียญ', GBP: 'ปอนด์' },
  plainCurrencies: { USD: 'ดอลลาร์', JPY: 'เยน', CNY: 'หยวน' },
  examples: ['ทุกคนได้ยินฉันไหม', 'สำนักงานใหม่จะเปิดวันที่ 15', 'ใช่ ถูกต้อง', 'ฉันอ่านรายงานแล้ว แต่ฉันไม่เห็นด้วย'],
  known: [
    { text: 'ฉันดื่มน้ำทุกวัน', holds: /น้ำ|น้ํา/ },
    { text: 'ฉันชอบแมว', holds: /แมว/ },
    { text: 'เพื่อนของฉันเป็นหมอ', holds: /หมอ|แพทย์/ },
  ],
};
