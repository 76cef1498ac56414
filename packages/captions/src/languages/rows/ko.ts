import type { Row } from '../row.ts';
import { en } from './en.ts';

export const ko: Row = {
  seed: '네, 맞습니다. 그럼, 계속할까요?',
  goesOn: /(?:[은는을를이가와과에의고며면서]|지만|는데)$/u,
  particlesEndClauses: true,
  negation: /[않없못]|아니|안 /g,
  verbLast: true,
  grammar: /[요다까죠]$/u,
  // English number words are borrowed.
  numerals: { ...en.numerals, myriads: true },
  plainCurrencies: { USD: '달러', JPY: '엔', CNY: '위안', KRW: '원' },
  examples: [
    '모두 제 말 들리세요?',
    '새 사무실은 15일에 문을 엽니다.',
    '네, 맞습니다.',
    '보고서를 읽었지만 저는 동의하지 않습니다.',
  ],
  known: [
    { text: '저는 매일 물을 마십니다.', holds: /물/ },
    { text: '저는 고양이를 좋아합니다.', holds: /고양이/ },
    { text: '제 친구는 의사입니다.', holds: /의사/ },
  ],
};
