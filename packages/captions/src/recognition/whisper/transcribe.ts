import { millisecondsOf } from '../../voice/audio.ts';
import { type Recognition, type RecognitionRequest, textOf, type Word } from '../recognizer.ts';
import type { ClipDecoder } from './clip-decoder.ts';
import { type Drafts, holdContest } from './contest.ts';
import { doubtsSpeech, fitsClip, trustedText } from './guards.ts';
import type { Hypothesis } from './hypothesis.ts';
import { candidatesFor, guessLanguage, isEnglishInstead, isShort } from './language-choice.ts';
import { promptFor, repeatsPrompt, tokensIn } from './prompt.ts';
import type { Vocabulary } from './vocabulary.ts';
import { inSimplified, wordsOf } from './words.ts';

/** A language that has won on this much sound needn't win again as the sentence goes on. */
const DECISIVE_MS = 2500;
/** No word lasts this long, even with a pause before it, so one that seems to has speech in it that was left out. */
const LONGEST_WORD_MS = 1600;

interface Draft {
  spoken: string;
  /** With the sentence's language decided, there are none. */
  contest?: Drafts;
}

interface Choice {
  spoken: string;
  isInDoubt?: boolean;
  isGuess?: boolean;
  contest?: Drafts;
}

const longestWordMs = (words: Word[]) => Math.max(0, ...words.map(({ startMs, endMs }) => endMs - startMs));

/** Chooses the language, writes the words with the speaker's last ones as a prompt, and guards them. */
export async function transcribe(
  request: RecognitionRequest,
  decoder: ClipDecoder,
  vocabulary: Vocabulary,
): Promise<Recognition | undefined> {
  const { clip, languages, preceding } = request;
  const draft = request.draft as Draft | undefined;
  const audioMs = millisecondsOf(clip.pcm.length);
  const begin = (language: string, guess: number[], isPrompted = true) =>
    decoder.begin({ language, draft: guess, ...promptFor(language, preceding, isPrompted, vocabulary) });
  const timed = (hypothesis: Hypothesis) => wordsOf(hypothesis.tokens, hypothesis.startsMs(audioMs), vocabulary);

  // When this guess is right and its draft holds, one pass does everything.
  const habitual = languages.toSorted((a, b) => (request.habits?.[b] ?? 0) - (request.habits?.[a] ?? 0))[0];
  const guessed = request.language ?? draft?.spoken ?? preceding?.language ?? habitual ?? 'en';
  let hypothesis = begin(guessed, tokensIn(guessed, request.expected, vocabulary));
  const { noSpeechProbability, languages: heard } = await decoder.listen();

  async function choose(): Promise<Choice> {
    if (request.language) return { spoken: request.language };
    const candidates = candidatesFor(heard, request, audioMs);
    if (draft && !draft.contest && candidates.some(({ spoken }) => spoken === draft.spoken)) return draft;
    const drafts = draft?.contest ?? {};
    if (candidates.length === 1) return { spoken: candidates[0]?.spoken ?? guessed, contest: drafts };
    if (request.partial && isShort(audioMs)) return { ...guessLanguage(candidates), isGuess: true };
    const start = { [guessed]: hypothesis.brief.draft, ...drafts };
    const outcome = await holdContest(candidates, { decoder, vocabulary, audioMs, drafts: start });
    return { spoken: outcome.best.spoken, isInDoubt: outcome.isInDoubt, contest: outcome.drafts };
  }
  const choice = await choose();
  let { spoken } = choice;
  if (spoken !== guessed) {
    decoder.abandon(hypothesis);
    hypothesis = begin(spoken, choice.contest?.[spoken] ?? []);
  }
  await decoder.finish(hypothesis);
  if (!request.language && isEnglishInstead(spoken, vocabulary.text(hypothesis.tokens)))
    hypothesis = await decoder.finish(begin((spoken = 'en'), hypothesis.tokens));

  // A prompt brings punctuation, but it also tempts Whisper to repeat it, to loop, and to pass over a sentence.
  let words = timed(hypothesis);
  const isMisled =
    (hypothesis.ranAway && !request.partial) ||
    doubtsSpeech(noSpeechProbability, clip) ||
    repeatsPrompt(textOf(words), spoken, preceding);
  if (isMisled || longestWordMs(words) > LONGEST_WORD_MS) {
    const plain = await decoder.finish(begin(spoken, hypothesis.tokens, false));
    const plainWords = timed(plain);
    const isFuller = !plain.ranAway && longestWordMs(plainWords) < longestWordMs(words) - LONGEST_WORD_MS / 2;
    if (isMisled || isFuller) [hypothesis, words] = [plain, plainWords];
  }

  const match = choice.isInDoubt ? undefined : languages.find((code) => code === spoken);
  const { meanLogProbability, ranAway, closure } = hypothesis;
  const written = { text: textOf(words), match, noSpeechProbability, meanLogProbability, ranAway };
  const trusted = fitsClip(written, clip) ? trustedText(written) : undefined;
  if (trusted === undefined) return undefined;
  const kept = words.filter((_, i) => textOf(words.slice(0, i)).length < trusted.length);
  return {
    language: match,
    isGuess: choice.isGuess,
    words: spoken === 'zh' ? inSimplified(kept) : kept,
    confidence: Math.exp(meanLogProbability),
    closure,
    draft: { spoken, contest: audioMs < DECISIVE_MS ? (choice.contest ?? {}) : undefined } satisfies Draft,
  };
}
