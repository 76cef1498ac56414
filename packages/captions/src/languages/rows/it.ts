import { anyOf, beforeWords, counted, lastWord, tens, wholeWords } from '../patterns.ts';
import type { Row } from '../row.ts';

export const it: Row = {
  seed: 'Bene, è proprio così. Allora, andiamo avanti.',
  goesOn: lastWord('e ma o perché se che il lo la i gli le un una di a con in per'),
  clauseStart: beforeWords('ma perché quindi quando'),
  abbreviations: '[Ss]ig|[Dd]ott|[Ii]ng|[Aa]vv',
  hesitations: 'eh+m+',
  negation: wholeWords('non no mai niente nulla nessun[oa]? senza'),
  greetings: anyOf('ciao grazie buongiorno salve'),
  numerals: {
    numbers: {
      0.5: 'mezzo|e mezzo',
      ...counted(
        'un|uno|una due tre|tré quattro cinque sei sette otto|tto nove dieci undici dodici tredici quattordici',
      ),
      ...counted('quindici sedici diciassette diciotto diciannove', 1, 15),
      ...tens('venti|vent trenta|trent quaranta|quarant cinquanta|cinquant sessanta|sessant settanta|settant'),
      // "Centotto" and "centottanta" share an o.
      ...counted('ottanta|ottant|ttanta|ttant novanta|novant', 10, 80),
    },
    units: { 100: 'cento', 1e3: 'mille|mila', 1e6: 'milione|milioni|mln', 1e9: 'miliardo|miliardi|mld' },
    spelling: { point: 'virgola', zero: 'zero', joins: true },
    dropsLastUnit: true,
    and: 'e',
    andJoinsFigures: true,
    to: 'a|o',
    between: ['tra|fra', 'e'],
    vague: anyOf('qualche alcun[ie] divers[ie] per'),
    // Italian plurals have no ending of their own, so these are the usual things to count.
    of: {
      word: 'di',
      counted: /^(euro|dollari|sterline|yen|yuan|won|persone|utenti|clienti|pezzi|unità|tonnellate)(?!\p{L})/u,
    },
  },
  currencies: { USD: 'dollar[oi]', GBP: 'sterlin[ae]' },
  plainCurrencies: { USD: 'dollari', JPY: 'yen', CNY: 'yuan' },
  examples: [
    'Mi sentite tutti?',
    'Il nuovo ufficio apre il 15.',
    'Sì, è giusto.',
    "Ho letto la relazione, ma non sono d'accordo.",
  ],
  known: [
    { text: 'Bevo acqua ogni giorno.', holds: /acqua/i },
    { text: 'Mi piacciono i gatti.', holds: /gatt/i },
    { text: 'Il mio amico è un medico.', holds: /medico|dottor/i },
  ],
};
