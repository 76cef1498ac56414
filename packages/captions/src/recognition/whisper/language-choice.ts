// Whisper takes an accent for a language, and then translates into it. So where its guess leaves room for doubt, the
// speech is written in each likely language, and the words decide. Scores are log probabilities.
import { type LanguageCode, LANGUAGES, languageOfTag } from '@mvm/protocol';
import { RULES } from '../../languages/rules.ts';
import { lettersOf, type RecognitionRequest } from '../recognizer.ts';

const MEETING_BONUS = 1;
/** For a language that the speaker always uses. */
const HABIT_BONUS = 2;
/** Accented English is given as little as 3.5%, while speech in other languages seldom gives English 2%. */
const LEAST_ENGLISH = Math.log(0.025);
/** A language that starts further behind than this is not worth writing in. */
const LONGEST_ODDS = { sentence: 2.5, word: 4 };
/** Below this much sound, a word or two, Whisper's guess is weak and the words may fit two languages. */
const SHORT_MS = 1500;
const SURE_LEAD = 1;

export const isShort = (audioMs: number): boolean => audioMs < SHORT_MS;

type Context = Pick<RecognitionRequest, 'languages' | 'habits'>;

export interface Candidate {
  spoken: string;
  /** Before any word is weighed. */
  prior: number;
  /** The part of that which is the speaker's habit. */
  habit: number;
  /** Absent for a language outside the meeting, which is written as it was spoken: forcing one gives nonsense. */
  match?: LanguageCode;
}

export interface Entry extends Candidate {
  text: string;
  /** The prior, plus the log probability of the words. */
  score: number;
}

/** Whisper often names Urdu for Hindi. In a meeting with Hindi, both guesses are for that. */
function withKinPooled(logProbabilities: ReadonlyMap<string, number>, languages: readonly LanguageCode[]) {
  const pooled = new Map(logProbabilities);
  const shareOf = (spoken: string) => Math.exp(pooled.get(spoken) ?? -Infinity);
  for (const language of languages) {
    for (const kin of RULES[language].kin ?? [])
      pooled.set(language, Math.log(shareOf(language) + shareOf(kin))).delete(kin);
  }
  return pooled;
}

/** The languages worth writing in, the likeliest first. */
export function candidatesFor(logProbabilities: ReadonlyMap<string, number>, context: Context, audioMs: number) {
  const all = [...withKinPooled(logProbabilities, context.languages)].map(([spoken, heard]) => {
    const match = context.languages.find((code) => code === spoken);
    const habit = HABIT_BONUS * ((match && context.habits?.[match]) ?? 0);
    return { spoken, match, heard, habit, prior: heard + habit + (match ? MEETING_BONUS : 0) };
  });
  const likeliest = Math.max(...all.map(({ heard }) => heard));
  const least = Math.max(...all.map(({ prior }) => prior)) - LONGEST_ODDS[isShort(audioMs) ? 'word' : 'sentence'];
  const isWorthTrying = ({ spoken, match, heard, habit, prior }: (typeof all)[number]) => {
    // What a speaker reads is half a habit, and is no reason to stretch this far.
    if (spoken === 'en' && heard >= LEAST_ENGLISH - 2 * Math.max(0, habit - HABIT_BONUS / 2)) return true;
    return prior >= least && (heard === likeliest || (match !== undefined && spoken !== 'en'));
  };
  return all.filter(isWorthTrying).sort((a, b) => b.prior - a.prior);
}

/** For the first words of a sentence, which are too few to decide by. */
export function guessLanguage([best, ...others]: Candidate[]): { spoken: string; isInDoubt: boolean } {
  const least = (best?.prior ?? 0) - LONGEST_ODDS.sentence;
  return { spoken: best?.spoken ?? 'en', isInDoubt: others.some(({ match, prior }) => match && prior > least) };
}

/** How far behind a finished entry another may fall and still matter. */
export const slackFor = (audioMs: number): number => (isShort(audioMs) ? SURE_LEAD + HABIT_BONUS : 0);

/** Asked for a language with another script, Whisper sometimes writes down the English that it heard. */
export function isEnglishInstead(spoken: string, text: string): boolean {
  const language = languageOfTag(spoken);
  return language !== undefined && !LANGUAGES[language].script.test(text) && /[a-z]\W+[a-z]+\W+[a-z]/i.test(text);
}

/** A word or two are in doubt if another language of the meeting has other words nearly as good, or better but for habit. */
export function chooseLanguage<Each extends Entry>(entries: readonly Each[], audioMs: number) {
  const [best, ...others] = entries.toSorted((a, b) => b.score - a.score) as [Each, ...Each[]];
  const isRival = (other: Entry) =>
    other.match !== undefined &&
    lettersOf(other.text) !== lettersOf(best.text) &&
    (other.score > best.score - SURE_LEAD || other.score - other.habit > best.score - best.habit);
  return { best, isInDoubt: isShort(audioMs) && others.some(isRival) };
}
