import { readFile } from 'node:fs/promises';
import { Tokenizer } from '@huggingface/tokenizers';
import type { WhisperModel } from './model-files.ts';

export type Task = 'transcribe' | 'translate';

/** Whisper's tokens, by what they mean. */
export interface Vocabulary {
  /** Above it are only special tokens and timestamps. */
  end: number;
  noSpeech: number;
  /** The token of each of Whisper's languages, by its code. */
  languages: Map<string, number>;
  /** Tokens that are never written, as the first token or a later one. */
  suppressed(isFirst: boolean): number[];
  /** The marks that end a sentence. */
  stops: number[];
  /** Those, and the marks that end a clause. */
  marks: number[];
  /** The token after which Whisper names the language. */
  start: number;
  /** `earlier` is text from before the audio, whose words and style Whisper goes on from. */
  prompt(language: string, task: Task, earlier?: number[]): number[];
  /** A character that is not yet complete comes out as U+FFFD. */
  text(tokens: number[]): string;
  /** Ordinary tokens only, even for text that spells a special one. */
  tokens(text: string): number[];
}

export async function loadVocabulary({ paths, generation }: WhisperModel): Promise<Vocabulary> {
  const tokenizer = new Tokenizer(JSON.parse(await readFile(paths.tokenizer, 'utf8')) as object, {});
  const special = (name: string): number => {
    const id = tokenizer.token_to_id(`<|${name}|>`);
    if (id === undefined) throw new Error(`it has no token for "${name}"`);
    return id;
  };
  const neverFirst = [...generation.suppress_tokens, ...generation.begin_suppress_tokens];
  const tokens = (text: string) =>
    text.split(/(?<=<)(?=\|)/).flatMap((part) => tokenizer.encode(part, { add_special_tokens: false }).ids);

  return {
    end: special('endoftext'),
    // Its name differs between sizes, but not its place.
    noSpeech: special('notimestamps') - 1,
    languages: new Map(Object.entries(generation.lang_to_id).map(([token, id]) => [token.slice(2, -2), id])),
    suppressed: (isFirst) => (isFirst ? neverFirst : generation.suppress_tokens),
    stops: ['.', '?', '!', '。', '؟'].flatMap(tokens),
    marks: ['.', '?', '!', '。', ',', '、'].flatMap(tokens),
    start: special('startoftranscript'),
    prompt: (language, task, earlier = []) => [
      ...(earlier.length > 0 ? [special('startofprev'), ...earlier] : []),
      ...['startoftranscript', language, task, 'notimestamps'].map(special),
    ],
    text: (tokens) => (tokens.length === 0 ? '' : tokenizer.decode(tokens, { clean_up_tokenization_spaces: false })),
    tokens,
  };
}
