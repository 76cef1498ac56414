import { type Caption, captionRecording, Engine, type ModelSettings, Problem, readRecording } from '@mvm/captions';
import type { CaptionLine } from '@mvm/protocol';
import { clockTime } from '@mvm/protocol/transcript';
import { BadSetting } from '../../platform/setting-readers.ts';
import { parseReader } from './languages.ts';
import { progressOf } from './progress.ts';
import { readTermsFile } from './terms-file.ts';
import { VIEWS } from './views.ts';

export interface CaptionFlags {
  languages: string;
  json?: boolean;
  format?: 'text' | 'vtt';
  read?: string;
  terms?: string;
}

/** A recording has no meeting and one unnamed speaker, but its lines have the shape of any other. */
async function* asLines(captions: AsyncIterable<Caption>): AsyncGenerator<CaptionLine> {
  for await (const caption of captions) yield { meetingId: 'recording', speakerParticipantId: 'speaker', ...caption };
}

/** Does the work for each file, naming those that fail and going on with the rest. Gives the files that it worked for. */
async function forEachFile(files: string[], work: (file: string) => Promise<void>): Promise<string[]> {
  const done = [];
  for (const file of files) {
    try {
      await work(file);
      done.push(file);
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      console.error(error.message);
      process.exitCode = 1;
    }
  }
  return done;
}

/** `mvm caption`. */
export async function caption(files: string[], flags: CaptionFlags, models: ModelSettings): Promise<void> {
  const reader = parseReader(flags.languages, flags.read);
  const view = flags.json ? 'json' : (flags.format ?? (flags.read ? 'text' : 'all'));
  if (view === 'vtt' && files.length > 1) throw new BadSetting('A WebVTT file is for one recording. Name only one.');

  // A mistyped name should not cost the wait for the models.
  const terms = flags.terms === undefined ? [] : await readTermsFile(flags.terms, reader.languages);
  const readable = await forEachFile(files, async (file) => {
    const audio = readRecording(file);
    await audio.next();
    await audio.return(undefined);
  });
  if (readable.length === 0) return;

  const engine = await Engine.start(models);
  if (engine.translatorProblem) console.error(engine.translatorProblem);
  try {
    await forEachFile(readable, async (file) => {
      if (view === 'all' && files.length > 1) console.log(file);
      if (view === 'text' && file !== readable[0]) console.log();
      const captions = captionRecording(engine, file, reader.languages, {
        terms,
        onProgress: progressOf(file),
        onNoSpeech: (ms) => console.error(`No speech was found in ${file}, which plays for ${clockTime(ms)}.`),
      });
      for await (const text of VIEWS[view](asLines(captions), file, reader)) process.stdout.write(text);
    });
  } finally {
    await engine.close();
  }
}
