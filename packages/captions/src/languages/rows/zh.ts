import type { Row } from '../row.ts';
import { en } from './en.ts';

const tidy = (text: string) =>
  text
    // The recogniser often parts clauses with a space or a narrow comma, and models copy such text untranslated.
    .replace(/(?<=\p{sc=Han})[ ,]+(?=\p{sc=Han})/gu, '，')
    .replace(/(?<=^|[，,、\s])([啊呃嗯唔]+[，,、…\s]*)+|呃[，,]?/gu, '')
    // Saying a word twice is grammar, as in 研究研究, except for these.
    .replace(/(这个|那个|就是|然后)([，,]?\1)+/gu, '$1')
    .replace(/([我你他她这那就])\1{2,}/gu, '$1');

export const zh: Row = {
  seed: '会议开始了,这是今天的内容。',
  goesOn: /(?:和|跟|因为|所以|但是|可是|如果|而且|然后|或者|就是|那个|的话|的时候|把|呃)$/u,
  fullStop: '。',
  closesWith: 'comma',
  runsOn: true,
  clauseStart: /(?=但是|所以|因为|然后|而且)/gu,
  hesitations: '呃',
  tidy,
  negation: /[不没]|无法|未能/g,
  charactersPerWord: 2,
  grammar: /[的了我你您他她们們这這那是不没沒在有吗嗎呢吧把请請要先再很个個还還]/u,
  // English number words are borrowed.
  numerals: { ...en.numerals, myriads: true },
  plainCurrencies: { CNY: '元' },
  yenSign: 'CNY',
  examples: ['大家能听到我说话吗？', '新办公室将在15号开业。', '是的，没错。', '我读了报告，但是我不同意。'],
  known: [
    { text: '我每天喝水。', holds: /[喝饮].*水/ },
    { text: '我喜欢猫。', holds: /猫/ },
    { text: '我的朋友是医生。', holds: /医|大夫/ },
  ],
};
