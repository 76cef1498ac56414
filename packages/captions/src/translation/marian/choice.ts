import type { Token } from 'node-llama-cpp';
import type { Job } from '../engine.ts';
import { Draft } from '../local/draft.ts';
import type { Candidate } from './network.ts';
import { END, UNKNOWN, type Vocabulary } from './vocabulary.ts';

/** Taken from a logit when the answer must vary: once to leave the likeliest answer, and for each earlier repeat. */
const VARYING_PENALTY = 1.5;

/** Chooses an answer's tokens, one call for each. */
export type Choose = (candidates: Candidate[]) => number;

function best(candidates: Candidate[], bonus: (token: number) => number): number {
  const score = ({ token, logit }: Candidate) => (token === UNKNOWN ? -Infinity : logit + bonus(token));
  return candidates.reduce((leader, candidate) => (score(candidate) > score(leader) ? candidate : leader)).token;
}

/** The likeliest token, or the one that readers already see if that is nearly as likely. */
function steadily({ draft = '', shown = '', favoursDraft = false }: Job, vocabulary: Vocabulary): Choose {
  const earlier = new Draft(vocabulary.encode(draft.startsWith(shown) ? draft : shown) as Token[], {
    shown: vocabulary.encode(shown).length,
    favoursDraft,
    isClosing: (token) => /\p{Sentence_Terminal}|…/u.test(vocabulary.decode([token])),
  });
  return (candidates) => {
    const [guess] = earlier.ahead.guesses;
    const chosen = best(candidates, (token) => (token === guess?.token ? guess.favour : 0));
    earlier.follow(chosen as Token);
    return chosen;
  };
}

/** Takes the runner-up at the first close call, unless that ends the answer, and shuns pairs of tokens that it has used. */
function differently(): Choose {
  const written: number[] = [];
  let hasLeft = false;
  return (candidates) => {
    const likeliest = best(candidates, () => 0);
    const repeats = (token: number) => written.filter((old, i) => old === token && written[i - 1] === written.at(-1));
    const isLeaving = (token: number) => !hasLeft && (token === likeliest || token === END);
    const chosen = best(candidates, (token) => -VARYING_PENALTY * (repeats(token).length + Number(isLeaving(token))));
    hasLeft ||= chosen !== likeliest;
    written.push(chosen);
    return chosen;
  };
}

export const chooserFor = (job: Job, vocabulary: Vocabulary): Choose =>
  job.vary ? differently() : steadily(job, vocabulary);
