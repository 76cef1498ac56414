import { afterUnit, anyOf, beforeWords, declined, lastWord, wholeWords } from '../patterns.ts';
import type { Row } from '../row.ts';

const CASES = 'a y ów owi em ie om ami ach';

export const pl: Row = {
  seed: 'Tak, to prawda. Dobrze, idźmy dalej.',
  goesOn: lastWord('i ale lub albo bo jeśli że żeby w na z do dla'),
  clauseStart: beforeWords('ale ponieważ bo więc'),
  abbreviations: 'prof|dr|ul|np|tys|inż|mgr',
  hesitations: 'y{2,}|e{3,}',
  negation: wholeWords('nie nigdy nic nikt bez żad(?:en|n\\p{L}+)'),
  endings: anyOf('owie ami ach owi iem ego emu ymi ych ich om em ie ej ym im a e i o u y ą ę'),
  greetings: anyOf('cześć dzięki dziękuję witaj'),
  // On the long scale, where a "bilion" is a million millions.
  numerals: {
    numbers: { 0.5: 'i pół' },
    units: {
      1e3: `${declined('tysiąc', 'a e u em om ami ach')}|tysięcy|tys.|tys`,
      1e6: `${declined('milion', CASES)}|mln`,
      1e9: `${declined('miliard', `${CASES} zie`)}|mld`,
      1e12: `${declined('bilion', CASES)}|bln`,
    },
    unread: afterUnit('sto dwieście trzysta czterysta \\p{L}+set'),
    to: anyOf('do lub albo'),
    between: ['między', 'a|i'],
  },
  currencies: {
    USD: 'dolar[a-zó]{0,3}',
    GBP: 'funt[a-zó]{0,3} szterling[a-zó]{0,3}',
    JPY: 'jen(?:y|a|ów|ach|ami)?',
    CNY: 'juan[a-zó]{0,3}',
    KRW: 'won(?:y|ów)',
    PLN: 'zł(?:ot[a-z]{1,3})?',
  },
  doubtfulCurrencies: { GBP: 'funt[a-zó]{0,3}' },
  examples: [
    'Czy wszyscy mnie słyszą?',
    'Nowe biuro zostanie otwarte 15 dnia miesiąca.',
    'Tak, to prawda.',
    'Przeczytałem raport, ale się z nim nie zgadzam.',
  ],
  known: [
    { text: 'Codziennie piję wodę.', holds: /wod[ęay]/i },
    { text: 'Lubię koty.', holds: /kot/i },
    { text: 'Mój przyjaciel jest lekarzem.', holds: /lekar|doktor/i },
  ],
};
