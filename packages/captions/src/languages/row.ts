/** The words for each value, with | between them. */
export type NumberWords = Record<number, string>;

/** How a language says numbers. Strings are the sources of regular expressions, except in `NumberWords`. */
export interface Numerals {
  /** These multiply what stands before them. */
  units: NumberWords;
  /** Without `spelling`, only the halves that may follow a figure. */
  numbers?: NumberWords;
  /** Present where `numbers` is complete. Elsewhere a spelled number is left to the model, as half of one would mislead. */
  spelling?: {
    /** The decimal mark, as it is said. */
    point: string;
    zero: string;
    /** Its words run together, as in "zweihundert". */
    joins?: true;
    /** As in "fünfundzwanzig". */
    onesFirst?: true;
    /** As in "soixante-douze". */
    teensAfterTens?: true;
  };
  /** May stand between two parts of one number. */
  and?: string;
  /** It does so between figures too, as in "2 milhões e 500 mil". */
  andJoinsFigures?: true;
  /** Stands between the ends of a range. */
  to?: string;
  /** Stand before each end of one, as in "between 3 and 5". */
  between?: [string, string];
  /** Makes the number after it rough, or a fraction. */
  vague?: string;
  /** After a number, these make it another in a way that isn't read: a spelled part, slang, or a unit with two meanings. */
  unread?: string;
  /** The last unit is often left out, so that "un milione e due" is 1,200,000. Taken as so wherever there is no `spelling`. */
  dropsLastUnit?: true;
  /** Words that only start like a unit, or after a figure mean something else. */
  notUnits?: string;
  /** Large numbers are grouped by ten thousands. */
  myriads?: true;
  /** Stands between a million and what it counts. */
  of?: { word: string; counted: RegExp; elided?: RegExp };
  /** Metric measures, beyond their Latin symbols. */
  metric?: string;
}

interface Known {
  text: string;
  /** Any fair translation into this language matches it. */
  holds: RegExp;
}

/** All that the server must know of one language, beyond protocol's row and what `Intl` tells. Its text is model-written. */
export interface Row {
  /** Whisper's prompt. It punctuates as this does, and without one leaves most Chinese and Japanese bare. */
  seed: string;
  /** Models spell some scripts in pieces of letters. Limits on tokens are this many times as high for them. */
  tokenFactor?: number;
  /** Languages that Whisper or the chat's detector takes this one for, and whose speakers understand it. */
  kin?: string[];

  /** "." unless given. */
  fullStop?: string;
  /** Ends a sentence that has no mark. */
  closingWord?: RegExp;
  /** Beside a full stop, what shows that Whisper takes a sentence for whole: a comma, or ending its text. */
  closesWith?: 'comma' | 'end';
  /** Fillers, and last words or particles that call for more. Whisper often puts a full stop after them all the same. */
  goesOn: RegExp;
  /** The very particles that call for more are what ends a clause. */
  particlesEndClauses?: true;
  /** Whole sentences run together with commas or spaces, so a line ends at one sooner. */
  runsOn?: true;
  /** Where a clause starts in talk that was written down without commas. */
  clauseStart?: RegExp;
  /** A full stop after one ends nothing. */
  abbreviations?: string;
  hesitations?: string;
  /** Takes out fillers and stutters. */
  tidy?: (text: string) => string;
  /** Rough on purpose: a false find only means that a sentence is translated afresh. */
  negation: RegExp;
  /** A translation from or into it ends in a guess until the sentence is over. */
  verbLast?: true;
  /** In a script without spaces, about one word. */
  charactersPerWord?: number;

  /** Case endings, which a term is found with in place of its own. */
  endings?: string;
  /** What is written in front of a word without a space. */
  prefixes?: string;
  /** In Latin letters, the words that stand alone with a name. */
  greetings?: string;
  /** In other scripts, the particles and pronouns that no name or borrowed noun has. */
  grammar?: RegExp;

  numerals: Numerals;
  /** Everyday words for currencies, by ISO code. `Intl` adds the formal names. */
  currencies?: Record<string, string>;
  /** Those that also mean something else, such as a weight. */
  doubtfulCurrencies?: Record<string, string>;
  /** What to write where `Intl`'s "US dollars" would say more than the speaker did. */
  plainCurrencies?: Record<string, string>;
  /** The currency that ¥ means. */
  yenSign?: 'JPY' | 'CNY';

  /** The English row's sentences, which show a base model what is wanted. */
  examples: [string, string, string, string];
  /** The English row's sentences, for a translator's self-check. */
  known: [Known, Known, Known];
}
