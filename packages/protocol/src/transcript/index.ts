export { transcriptFileName } from './file-name.ts';
export { clockTime, transcriptText } from './text.ts';
export type { Transcript } from './entries.ts';
export { transcriptVtt } from './vtt.ts';
