import { anyOf, beforeWords, counted, lastWord, tens, wholeWords } from '../patterns.ts';
import type { Row } from '../row.ts';

export const sv: Row = {
  seed: 'Ja, det stämmer. Bra, då fortsätter vi.',
  goesOn: lastWord('och men eller att eftersom som öh'),
  clauseStart: beforeWords('men eftersom medan'),
  abbreviations: 'kl|nr',
  hesitations: 'öh+m*|eh+m*',
  negation: wholeWords('inte ej aldrig ingen inget inga ingenting utan'),
  greetings: anyOf('hej tack hejsan'),
  // On the long scale, where a "biljon" is a million millions.
  numerals: {
    numbers: {
      0.25: 'en kvarts',
      0.5: 'en halv|ett halvt',
      ...counted('en|ett två tre fyra fem sex sju åtta nio tio elva tolv tretton fjorton femton sexton sjutton'),
      ...counted('arton nitton', 1, 18),
      ...tens('tjugo trettio fyrtio femtio sextio sjuttio åttio nittio'),
    },
    units: {
      100: 'hundra',
      // "Ettusen" shares a t.
      1e3: 'tusen|usen',
      1e6: 'miljon|miljoner|milj.|mn',
      1e9: 'miljard|miljarder|mdr|md',
      1e12: 'biljon|biljoner',
    },
    spelling: { point: 'komma', zero: 'noll', joins: true },
    and: 'och',
    to: 'till|eller',
    between: ['mellan', 'och'],
    // A "mil" is ten kilometres, and "halv 3" is 2:30.
    unread: String.raw`(?:m[dn]?|t|k)(?:kr|sek)|mil|(?<=halv \d\d?)`,
    vague: anyOf('några flera par'),
  },
  currencies: { SEK: 'kr(?:on(?:a|or))?' },
  doubtfulCurrencies: { GBP: 'pund' },
  plainCurrencies: { USD: 'dollar', JPY: 'yen', CNY: 'yuan' },
  examples: [
    'Kan alla höra mig?',
    'Det nya kontoret öppnar den 15:e.',
    'Ja, det stämmer.',
    'Jag har läst rapporten, men jag håller inte med.',
  ],
  known: [
    { text: 'Jag dricker vatten varje dag.', holds: /vatten/i },
    { text: 'Jag gillar katter.', holds: /katt/i },
    { text: 'Min vän är läkare.', holds: /läkare|doktor/i },
  ],
};
