import type { Transcript } from './entries.ts';

/** Every word in a saved file that nobody in the meeting said or typed. A reader's app sends its own language's. */
export const ENGLISH_WORDS = {
  transcript: 'Transcript',
  chat: 'Chat',
  note: 'Shared note',
  files: 'Files',
  people: 'People',
  someone: 'Someone',
  nothing: 'None',
  uncertain: '?',
  corrected: 'corrected',
  untranslated: 'not translated',
  gap: 'captions missing for {length}',
  unfinished: 'Still transcribing when this was saved. Later lines are missing.',
  machineMade: 'Captions and translations are automatic, and may hold mistakes. A bar marks the original.',
  untilLeaving: 'This holds what came before you left, without the note.',
  filesApart: 'The files themselves are saved one by one.',
};

export type Words = typeof ENGLISH_WORDS;

export const WORD_NAMES = Object.keys(ENGLISH_WORDS) as [keyof Words, ...(keyof Words)[]];

export const marksOf = ({ uncertain, corrected, untranslated, gap }: Words): Transcript['marks'] => ({
  uncertain,
  corrected,
  untranslated,
  gap: (length) => gap.replace('{length}', length),
});
