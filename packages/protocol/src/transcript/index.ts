export { clockTime, gapLength } from './clock-time.ts';
export { asSpoken, type Transcript } from './entries.ts';
export { transcriptFileName } from './file-name.ts';
export * from './note-lines.ts';
export * from './saved-file.ts';
export { transcriptText } from './text.ts';
export { transcriptVtt } from './vtt.ts';
export { ENGLISH_WORDS, marksOf, WORD_NAMES, type Words } from './words.ts';
