import { anyOf, beforeWords, counted, lastWord, tens } from '../patterns.ts';
import type { Row } from '../row.ts';

export const fr: Row = {
  seed: "Oui, c'est ça. Alors, on continue.",
  goesOn: lastWord('et mais ou que le la les un une des de du à avec dans euh'),
  clauseStart: beforeWords('mais parce_que donc quand'),
  abbreviations: 'Mme',
  hesitations: 'euh',
  negation: /\b(pas|jamais|rien|aucune?|sans)\b/gi,
  greetings: anyOf('merci bonjour salut'),
  // On the long scale, where a "billion" is a million millions.
  numerals: {
    numbers: {
      0.5: 'un demi|et demi',
      ...counted('un|une deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize'),
      ...counted('dix-sept dix-huit dix-neuf', 1, 17),
      ...tens('vingt trente quarante cinquante soixante septante quatre-vingt|quatre-vingts nonante'),
    },
    units: {
      100: 'cent|cents',
      1e3: 'mille',
      1e6: 'million|millions',
      1e9: 'milliard|milliards|md|mds|mrd',
      1e12: 'billion|billions',
    },
    and: 'et',
    spelling: { point: 'virgule', zero: 'zéro', teensAfterTens: true },
    to: 'à|ou',
    between: ['entre', 'et'],
    vague: anyOf('quelques plusieurs pour'),
    // After a figure, "cents" are money.
    notUnits: String.raw`(?<=\d[ -]?)cent`,
    of: {
      word: 'de',
      counted:
        /^(?!([ldmtsc]es|[nv]os|leurs|dans|sous|vers|sans|mais|plus|moins|après|depuis|puis|aux|suis)(?!\p{L}))(\p{L}+[sx]|[A-Z]{3})(?!\p{L})/u,
      elided: /^([aeiouéè]|h[aeo][bcmu])/i,
    },
  },
  plainCurrencies: { USD: 'dollars', JPY: 'yens', CNY: 'yuans' },
  examples: [
    "Est-ce que tout le monde m'entend ?",
    'Le nouveau bureau ouvre le 15.',
    "Oui, c'est exact.",
    "J'ai lu le rapport, mais je ne suis pas d'accord.",
  ],
  known: [
    { text: "Je bois de l'eau tous les jours.", holds: /\beau\b/i },
    { text: "J'aime les chats.", holds: /\bchat/i },
    { text: 'Mon ami est médecin.', holds: /médecin|docteur/i },
  ],
};
