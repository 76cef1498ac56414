import { anyOf, beforeWords, declined, lastWord } from '../patterns.ts';
import type { Row } from '../row.ts';

const AFTER_O = 'a u un da dan la luk dur du';
const SUFFIX = '[a-zçğıöşü]{0,6}';

export const tr: Row = {
  seed: 'Evet, bu doğru. Peki, devam edelim.',
  goesOn: lastWord('ve ama veya çünkü eğer ile fakat'),
  clauseStart: beforeWords('ama fakat çünkü ancak'),
  abbreviations: 'Doç|Sn|Av',
  hesitations: 'ı{2,}|e{3,}',
  negation: /değil|yok|m[ıiuü]yor|m[ae](?:d[ıi]|z|y[ae]c|m[ıi]ş)/giu,
  verbLast: true,
  greetings: anyOf('merhaba selam teşekkürler'),
  numerals: {
    numbers: { 0.5: 'buçuk' },
    units: {
      100: 'yüz',
      1e3: declined('bin', 'e i in de den le lik dir di'),
      1e6: declined('milyon', AFTER_O),
      1e9: declined('milyar', 'a ı ın da dan la lık dır dı'),
      1e12: declined('trilyon', AFTER_O),
    },
    unread: '(?:mily(?:on|ar)|trilyon)\\p{L}+',
    to: 'ila|veya',
  },
  currencies: {
    USD: `(?:ABD )?dolar${SUFFIX}`,
    EUR: `(?:avro|euro)${SUFFIX}`,
    GBP: `sterlin${SUFFIX}`,
    JPY: 'yen(?:lik|dir|den|di|e)',
    CNY: `yuan${SUFFIX}`,
    TRY: `TL|lira${SUFFIX}`,
  },
  plainCurrencies: { USD: 'dolar', JPY: 'yen', CNY: 'yuan' },
  examples: [
    'Herkes beni duyabiliyor mu?',
    "Yeni ofis ayın 15'inde açılıyor.",
    'Evet, bu doğru.',
    'Raporu okudum ama katılmıyorum.',
  ],
  known: [
    { text: 'Her gün su içerim.', holds: /\bsu/i },
    { text: 'Kedileri severim.', holds: /kedi/i },
    { text: 'Arkadaşım doktor.', holds: /doktor|hekim/i },
  ],
};
