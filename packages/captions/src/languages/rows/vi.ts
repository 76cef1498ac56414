import { afterUnit, anyOf, beforeWords, lastWord, wholeWords } from '../patterns.ts';
import type { Row } from '../row.ts';

export const vi: Row = {
  seed: 'Vâng, đúng vậy. Bây giờ, chúng ta tiếp tục nhé.',
  goesOn: lastWord('và nhưng hoặc vì nếu của thì là những các'),
  clauseStart: beforeWords('nhưng bởi_vì cho_nên nếu'),
  abbreviations: 'T[Pp]|TS|ThS|GS',
  hesitations: 'ừm+|ờm+',
  negation: wholeWords('không chưa chẳng đừng'),
  greetings: anyOf('xin_chào chào c[ảá]m_ơn'),
  numerals: {
    numbers: { 0.5: 'rưỡi' },
    units: { 100: 'trăm', 1e3: 'nghìn|ngàn', 1e4: 'vạn', 1e6: 'triệu|tr', 1e9: 'tỷ|tỉ' },
    unread: `chục|${afterUnit('mốt hai ba bốn tư năm sáu bảy tám chín')}`,
    to: anyOf('đến tới hoặc'),
    between: ['giữa', 'và'],
    notUnits: 'triệu (?:chứng|phú|tập)|t[ỷỉ] (?:lệ|giá|trọng|phú|số|suất)',
    metric: 'mét|lít|héc',
  },
  currencies: {
    USD: 'đô(?:[ -]?la)?(?: Mỹ)?(?! thị)',
    GBP: 'bảng Anh',
    CNY: 'nhân dân tệ',
    VND: 'đồng|đ|VN[DĐ]',
  },
  doubtfulCurrencies: { GBP: 'bảng', JPY: 'yên', CNY: 'tệ' },
  plainCurrencies: { USD: 'đô la', JPY: 'yên', CNY: 'nhân dân tệ' },
  examples: [
    'Mọi người có nghe thấy tôi không?',
    'Văn phòng mới mở cửa vào ngày 15.',
    'Vâng, đúng vậy.',
    'Tôi đã đọc báo cáo, nhưng tôi không đồng ý.',
  ],
  known: [
    { text: 'Tôi uống nước mỗi ngày.', holds: /nước/i },
    { text: 'Tôi thích mèo.', holds: /mèo/i },
    { text: 'Bạn tôi là bác sĩ.', holds: /bác s[ĩỹ]/i },
  ],
};
