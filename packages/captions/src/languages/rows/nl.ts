import { anyOf, beforeWords, counted, lastWord, tens, wholeWords } from '../patterns.ts';
import type { Row } from '../row.ts';

export const nl: Row = {
  seed: 'Ja, dat klopt. Goed, laten we verdergaan.',
  goesOn: lastWord('en of omdat want als de een eh uh'),
  clauseStart: beforeWords('omdat want hoewel terwijl'),
  abbreviations: '[Dd]hr|[Mm]evr|dr|bijv|mln|mld',
  hesitations: 'ehm+|uhm*|eh',
  negation: wholeWords('niet geen nooit niets niemand zonder'),
  greetings: anyOf('hoi hallo bedankt dank_je'),
  // On the long scale, where a "biljoen" is a million millions.
  numerals: {
    numbers: {
      0.5: 'een half|half|eneenhalf|ëneenhalf',
      0.25: 'een kwart',
      0.75: 'driekwart',
      1.5: 'anderhalf|anderhalve',
      ...counted('een|één twee drie vier vijf zes zeven acht negen tien elf twaalf dertien veertien vijftien zestien'),
      ...counted('zeventien achttien negentien', 1, 17),
      ...tens('twintig dertig veertig vijftig zestig zeventig tachtig negentig'),
    },
    units: { 100: 'honderd', 1e3: 'duizend', 1e6: 'miljoen|mln.|mln', 1e9: 'miljard|mld.|mld', 1e12: 'biljoen' },
    spelling: { point: 'komma', zero: 'nul', joins: true, onesFirst: true },
    and: '[eë]n',
    to: 'tot|of|à',
    between: ['tussen(?: de)?', 'en'],
    // A "ton" is also 100,000 euros, and "half 3" is 2:30.
    unread: String.raw`(?<=(?<![\d.])\d(?:,\d)? )ton|mille|(?<=half \d\d?)`,
    vague: anyOf('paar enkele'),
  },
  doubtfulCurrencies: { GBP: 'pond' },
  plainCurrencies: { USD: 'dollar', JPY: 'yen', CNY: 'yuan' },
  examples: [
    'Kan iedereen mij horen?',
    'Het nieuwe kantoor gaat op de 15e open.',
    'Ja, dat klopt.',
    'Ik heb het rapport gelezen, maar ik ben het er niet mee eens.',
  ],
  known: [
    { text: 'Ik drink elke dag water.', holds: /water/i },
    { text: 'Ik hou van katten.', holds: /kat|poe[sz]/i },
    { text: 'Mijn vriend is arts.', holds: /arts|dokter/i },
  ],
};
