import { readFile, writeFile } from 'node:fs/promises';
import { clipPath, readAll } from '@mvm/captions/testing';
import { expect, type Page, test } from '@playwright/test';

const HEADER_BYTES = 44;
const BYTES_PER_SECOND = 2 * 16_000;

export const [english, japanese] = [await readAll(clipPath('en.wav')), await readAll(clipPath('ja.wav'))];
/** The line that `english` gives. */
export const PRICE = { sourceLanguage: 'en', sourceText: expect.stringMatching(/^The price is a little too high/) };

/** A person who says one test clip again and again, with a pause between. */
export async function saying(clip: string, pauseSeconds = 5) {
  const wav = Buffer.concat([await readFile(clipPath(clip)), Buffer.alloc(pauseSeconds * BYTES_PER_SECOND)]);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(wav.length - HEADER_BYTES, HEADER_BYTES - 4);
  const speech = test.info().outputPath(clip);
  await writeFile(speech, wav);
  return { speech, repeatSpeech: true };
}

/** Chromium's own fake microphone can't be told when to speak. The function given plays samples into the page's. */
export async function giveVoice(page: Page) {
  await page.addInitScript(() => {
    const context = new AudioContext();
    const microphone = new MediaStreamAudioDestinationNode(context);
    const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async ({ audio, video }) =>
      new MediaStream([
        ...(audio ? microphone.stream.clone().getTracks() : []),
        ...(video ? (await capture({ video })).getTracks() : []),
      ]);
    globalThis.say = async (samples) => {
      const buffer = new AudioBuffer({ length: samples.length, sampleRate: 16_000 });
      buffer.copyToChannel(Float32Array.from(samples), 0);
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(microphone);
      await context.resume();
      source.start();
      await new Promise((resolve) => (source.onended = resolve));
    };
  });
  return (pcm: Float32Array) => page.evaluate((samples) => globalThis.say(samples), [...pcm]);
}
