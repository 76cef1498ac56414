export { clockTime, gapLength } from './clock-time.ts';
export { transcriptFileName } from './file-name.ts';
export { transcriptText } from './text.ts';
export type { Transcript } from './entries.ts';
export { transcriptVtt } from './vtt.ts';
