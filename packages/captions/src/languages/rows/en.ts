import { anyOf, beforeWords, counted, lastWord, tens } from '../patterns.ts';
import type { Row } from '../row.ts';

const NUMBER_WORD =
  /\d|\b(oh|zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(twen|thir|for|fif|six|seven|eigh|nine)ty)\b/i;
/** A word said twice on purpose: grammar, a spelled letter, or a name such as Bora Bora. */
const MEANT_TWICE = /^(had|that|is|do|so|[^aI]|(?!I\b)\p{Lu}.*)$/u;

const tidy = (text: string) =>
  text
    .replace(/(?<![\p{L}\p{N}'’-])([Uu]h+m*|[Uu]m+|[Ee]rm?|[Hh]m+)(?![\p{L}\p{N}'’-])(,|\.{3}|…)?\s*/gu, '')
    .replace(/(?<=^|, )((you know|I mean|like), )+/gi, '')
    .replace(
      /(?<![\p{L}\p{N}'’-])([\p{L}'’]+(?: [\p{L}'’]+){0,3}?)(?: (\1)(?![\p{L}\p{N}'’-]))+/giu,
      (all, first: string, again: string) => (NUMBER_WORD.test(again) || MEANT_TWICE.test(again) ? all : first),
    );

export const en: Row = {
  seed: 'Well, that is right. So, shall we go on?',
  goesOn: lastWord('and but or because if the a an of to with my your our their um uh er'),
  clauseStart: beforeWords('and but so because which where when whether while if although'),
  abbreviations: 'Mrs?|Ms|Dr|Prof|St|Jr|Gov|Sen|Rep|Gen|Mt|vs',
  // Not "uh-uh" or "Hmm?", which are answers.
  hesitations: 'u+h+m*|u+m+|erm?|h+m+',
  tidy,
  negation: /\b(no|not|cannot|never|nothing|nobody|none|neither|without)\b|n['’]t\b/gi,
  greetings: anyOf('thanks hi hello hey dear sorry welcome bye'),
  numerals: {
    numbers: {
      0.5: 'half a|half an|and a half',
      ...counted('one|a two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen'),
      ...counted('seventeen eighteen nineteen', 1, 17),
      ...tens('twenty thirty forty fifty sixty seventy eighty ninety'),
    },
    units: {
      100: 'hundred',
      1e3: 'thousand',
      1e5: 'lakh|lakhs',
      1e6: 'million|mil|mn|mln',
      1e7: 'crore|crores',
      1e9: 'billion|bn|bln',
      1e12: 'trillion|tn',
    },
    and: 'and',
    spelling: { point: 'point', zero: 'zero|oh' },
    to: 'to|or',
    between: ['between', 'and'],
    vague: anyOf('thanks of few several couple'),
  },
  plainCurrencies: { USD: 'dollars', JPY: 'yen', CNY: 'yuan' },
  examples: [
    'Can everyone hear me?',
    'The new office opens on the 15th.',
    'Yes, that is right.',
    "I read the report, but I don't agree with it.",
  ],
  known: [
    { text: 'I drink water every day.', holds: /\bwater\b/i },
    { text: 'I like cats.', holds: /\b(cats?|felines?)\b/i },
    { text: 'My friend is a doctor.', holds: /\b(doctor|physician|medic)/i },
  ],
};
