import type { ClipDecoder } from './clip-decoder.ts';
import { type Candidate, chooseLanguage, isEnglishInstead, slackFor } from './language-choice.ts';
import type { Vocabulary } from './vocabulary.ts';
import { wordsOf } from './words.ts';

/** Fewer words would be likelier just for being fewer, so sound after the last costs about what words do. */
const COST_PER_UNWRITTEN_MS = 0.004;
/** A clip goes on this long after its last word seems to end. */
const CLOSING_MS = 500;

/** Each language's tokens in an earlier contest over the same speech. */
export type Drafts = Partial<Record<string, number[]>>;

/**
 * Writes the clip in each candidate language, side by side, until those that are unfinished can no longer matter.
 * None has a prompt: in the wrong language Whisper would repeat it, and with confidence.
 */
export async function holdContest(
  candidates: Candidate[],
  {
    decoder,
    vocabulary,
    audioMs,
    drafts,
  }: { decoder: ClipDecoder; vocabulary: Vocabulary; audioMs: number; drafts: Drafts },
) {
  const runners = candidates.map((candidate) => {
    const { spoken: language } = candidate;
    const prompt = vocabulary.prompt(language, 'transcribe');
    return { ...candidate, hypothesis: decoder.begin({ language, prompt, overlap: 0, draft: drafts[language] ?? [] }) };
  });
  const entryOf = (runner: (typeof runners)[number]) => {
    const { hypothesis, prior, spoken } = runner;
    const text = vocabulary.text(hypothesis.tokens);
    const isVoid = hypothesis.ranAway || (hypothesis.isFinished && isEnglishInstead(spoken, text));
    const words = hypothesis.isFinished ? wordsOf(hypothesis.tokens, hypothesis.startsMs(audioMs), vocabulary) : [];
    const unwrittenMs = Math.max(0, audioMs - (words.at(-1)?.endMs ?? audioMs) - CLOSING_MS);
    const score = prior + hypothesis.logProbability - unwrittenMs * COST_PER_UNWRITTEN_MS;
    return { ...runner, text, score: isVoid ? -Number.MAX_VALUE : score };
  };

  for (;;) {
    await decoder.step();
    const entries = runners.map(entryOf);
    const finished = entries.filter(({ hypothesis }) => hypothesis.isFinished);
    const bar = Math.max(...finished.map(({ score }) => score)) - slackFor(audioMs);
    const unfinished = entries.filter((entry) => !finished.includes(entry));
    for (const { hypothesis, score } of unfinished) if (score < bar) decoder.abandon(hypothesis);
    if (unfinished.some(({ score }) => score >= bar)) continue;
    const nextDrafts: Drafts = Object.fromEntries(entries.map(({ spoken, hypothesis }) => [spoken, hypothesis.tokens]));
    return { ...chooseLanguage(finished, audioMs), drafts: nextDrafts };
  }
}
