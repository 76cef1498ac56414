import type { Row } from '../row.ts';
import { en } from './en.ts';

const tidy = (text: string) =>
  text.replace(
    /(?<=^|[、,\s])((えー+っ?と?|ええと|えっと|[あそ]のー+|あー+|うー+ん|んー+)[、,…\s]*|(あの|まあ)[、,]\s*)+/gu,
    '',
  );

export const ja: Row = {
  seed: 'はい、そうですね。では、続けましょう。',
  goesOn: /(?:[がをにへとものでて]|(?<!にち|ばん)は|から|けど|けれど|たら|れば|なら|より|えー|あのー)$/u,
  fullStop: '。',
  particlesEndClauses: true,
  clauseStart: /(?<=けど|ので(?![すしはも])|[でま]すが)/gu,
  hesitations: 'えー+と?|あのー+',
  tidy,
  negation: /ません|な(い|かっ|く)|ずに?[、。]/g,
  verbLast: true,
  charactersPerWord: 2,
  grammar: /\p{sc=Hiragana}/u,
  // English number words are borrowed.
  numerals: { ...en.numerals, myriads: true },
  plainCurrencies: { USD: 'ドル', CNY: '元' },
  yenSign: 'JPY',
  examples: [
    '皆さん、聞こえますか？',
    '新しい事務所は15日に開きます。',
    'はい、その通りです。',
    '報告書を読みましたが、私は賛成できません。',
  ],
  known: [
    { text: '私は毎日水を飲みます。', holds: /(水|みず).*(飲|の[みむん]|摂|と[りるっ])/ },
    { text: '私は猫が好きです。', holds: /(猫|ねこ|ネコ).*[\u3040-\u309f]/ },
    { text: '私の友達は医者です。', holds: /(医[者師]|ドクター)[\u3040-\u309f]/ },
  ],
};
