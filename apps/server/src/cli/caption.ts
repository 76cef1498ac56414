import { type Caption, captionRecording, Engine, type ModelSettings, Problem, readRecording } from '@mvm/captions';
import {
  type CaptionLine,
  LANGUAGE_CODES,
  type LanguageCode,
  languageOfTag,
  LANGUAGES,
  MAX_MEETING_LANGUAGES,
} from '@mvm/protocol';

interface CaptionOptions {
  languages: string;
  json?: boolean;
  models: ModelSettings;
}

/** A recording has no meeting and one unnamed speaker, but its lines have the shape of any other. */
const RECORDING = { meetingId: 'recording', speakerParticipantId: 'speaker' };

function languageNamed(name: string): LanguageCode {
  const isNamed = (code: LanguageCode) =>
    [LANGUAGES[code].englishName, LANGUAGES[code].nativeName].some(
      (known) => known.toLowerCase() === name.toLowerCase(),
    );
  const language = languageOfTag(name) ?? LANGUAGE_CODES.find(isNamed);
  if (!language) throw new Problem(`"${name}" is not a caption language. Choose from ${LANGUAGE_CODES.join(', ')}.`);
  return language;
}

export function parseLanguages(list: string): LanguageCode[] {
  const names = list.normalize('NFKC').match(/[^\s,;、+/]+/g) ?? [];
  const languages = [...new Set(names.map(languageNamed))];
  if (languages.length < 1 || languages.length > MAX_MEETING_LANGUAGES) {
    throw new Problem(`Name 1 to ${MAX_MEETING_LANGUAGES} languages, as in --languages en,ja,zh.`);
  }
  return languages;
}

function asText({ offsetMs, uncertain, sourceLanguage, sourceText, translations, untranslated = [] }: Caption): string {
  const time = new Date(offsetMs).toISOString().slice(11, 19);
  const rows = [
    ...Object.entries(translations),
    ...untranslated.map((language) => [language, '(not translated)'] as const),
  ].map(([language, text]) => `${' '.repeat(time.length)}  ${language}  ${text}`);
  return [`${time}  ${uncertain ? '? ' : sourceLanguage}  ${sourceText}`, ...rows].join('\n');
}

function asJson(caption: Caption, file: string): string {
  const line: CaptionLine = { ...RECORDING, ...caption };
  return JSON.stringify({ ...line, file });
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
export async function caption(files: string[], options: CaptionOptions): Promise<void> {
  const languages = parseLanguages(options.languages);
  // A mistyped name should not cost the wait for the models.
  const readable = await forEachFile(files, async (file) => {
    const audio = readRecording(file);
    await audio.next();
    await audio.return(undefined);
  });
  if (readable.length === 0) return;

  const engine = await Engine.start(options.models);
  if (engine.translatorProblem) console.error(engine.translatorProblem);
  try {
    await forEachFile(readable, async (file) => {
      if (!options.json && files.length > 1) console.log(file);
      for await (const line of captionRecording(engine, file, languages)) {
        console.log(options.json ? asJson(line, file) : asText(line));
      }
    });
  } finally {
    await engine.close();
  }
}
