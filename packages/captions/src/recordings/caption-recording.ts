import { randomUUID } from 'node:crypto';
import { gapLine, type LanguageCode, type Term } from '@mvm/protocol';
import type { Engine } from '../engine.ts';
import type { Caption } from '../pipeline/conversation.ts';
import { messageOf, Problem } from '../problem.ts';
import { millisecondsOf } from '../voice/audio.ts';
import { readRecording } from './read-recording.ts';

interface RecordingOptions {
  terms?: readonly Term[];
  /** `share` is how much of the file has been read, from 0 to 1. */
  onProgress?: (heardMs: number, share: number) => void;
  /** Told of a recording that was read to its end and gave no line. That is no failure. */
  onNoSpeech?: (heardMs: number) => void;
}

/** Sends a recording through the live pipeline as fast as it will go, and yields each line, final and translated. */
export async function* captionRecording(
  engine: Engine,
  path: string,
  languages: LanguageCode[],
  { terms = [], onProgress, onNoSpeech }: RecordingOptions = {},
): AsyncGenerator<Caption> {
  await engine.expect(languages);
  const finals = new Map<string, Caption>();
  const errors: unknown[] = [];
  const speaker = engine.speaker(
    {
      id: path,
      languages: () => languages,
      readLanguages: () => [],
      terms: () => terms,
      onCaption: (caption) => caption.isFinal && finals.set(caption.id, caption),
      onGap: ({ offsetMs, durationMs }) => {
        const id = randomUUID();
        finals.set(id, gapLine({ id, offsetMs }, { durationMs }));
      },
      onDrop: () => undefined,
      onError: (error) => errors.push(error),
    },
    'recorded',
  );
  let lines = 0;
  /** The newest line may yet be extended, so it waits for the next or for the end. */
  function* takeFinals(waiting: number) {
    for (const caption of [...finals.values()].slice(0, finals.size - waiting)) {
      finals.delete(caption.id);
      lines++;
      yield caption;
    }
  }
  function throwIfFailed() {
    if (errors.length > 0) throw new Problem(`A model failed on ${path}: ${messageOf(errors[0])}. Run mvm doctor.`);
  }

  let samples = 0;
  try {
    for await (const pcm of readRecording(path, (share) => onProgress?.(millisecondsOf(samples), share))) {
      await speaker.hear(pcm, millisecondsOf(samples));
      samples += pcm.length;
      yield* takeFinals(1);
      throwIfFailed();
    }
    await speaker.flush();
    throwIfFailed();
  } finally {
    yield* takeFinals(0);
  }
  if (lines === 0) onNoSpeech?.(millisecondsOf(samples));
}
