import { anyOf, beforeWords, counted, lastWord, tens } from '../patterns.ts';
import type { Row } from '../row.ts';

export const de: Row = {
  seed: 'Ja, das stimmt. Gut, machen wir weiter.',
  goesOn: lastWord('und aber oder weil wenn dass der die den dem eine einen von äh ähm'),
  clauseStart: beforeWords('weil obwohl sondern'),
  abbreviations: 'Nr|bzw|ca|Tsd|Mio|Mrd',
  // Not "um" and "er", which are words.
  hesitations: 'ähm?',
  negation: /\b(nicht|nichts|nie|niemand|kein\w*|ohne)\b/gi,
  greetings: anyOf('danke hallo'),
  // On the long scale, where a "Billion" is a million millions.
  numerals: {
    numbers: {
      0.5: 'eine halbe|einer halben|einhalb',
      1.5: 'anderthalb',
      ...counted('eins|ein|eine|einer zwei drei vier fünf sechs sieben acht neun zehn elf zwölf dreizehn vierzehn'),
      ...counted('fünfzehn sechzehn siebzehn achtzehn neunzehn', 1, 15),
      ...tens('zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig neunzig'),
    },
    units: {
      100: 'hundert',
      1e3: 'tausend|tsd.|tsd',
      1e6: 'million|millionen|mio.|mio',
      1e9: 'milliarde|milliarden|mrd.|mrd',
      1e12: 'billion|billionen|bio.',
    },
    and: 'und',
    spelling: { point: 'komma', zero: 'null', joins: true, onesFirst: true },
    to: 'bis|oder',
    between: ['zwischen', 'und'],
    vague: anyOf('paar mehrere einige'),
  },
  plainCurrencies: { USD: 'Dollar', JPY: 'Yen', CNY: 'Yuan' },
  examples: [
    'Können mich alle hören?',
    'Das neue Büro öffnet am 15. des Monats.',
    'Ja, das stimmt.',
    'Ich habe den Bericht gelesen, aber ich stimme nicht zu.',
  ],
  known: [
    { text: 'Ich trinke jeden Tag Wasser.', holds: /wasser/i },
    { text: 'Ich mag Katzen.', holds: /katze/i },
    { text: 'Mein Freund ist Arzt.', holds: /[aä]rzt|doktor|mediziner/i },
  ],
};
