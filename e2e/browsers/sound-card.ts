import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import type { Desk } from './desk.ts';

const run = promisify(execFile);
const MODULES = [
  'module-native-protocol-unix',
  'module-null-sink sink_name=speaker norewinds=1',
  'module-null-sink sink_name=mouth norewinds=1',
  'module-remap-source source_name=microphone master=mouth.monitor source_properties=device.description=Microphone',
];
export const MICROPHONE = 'Microphone';

/** A PulseAudio server whose microphone plays recordings, and whose speaker can be listened to. */
export async function startSoundCard({ start, env }: Desk) {
  start('pulseaudio', ['-n', '--exit-idle-time=-1', ...MODULES.map((module) => `--load=${module}`)]);
  await expect(() => run('pactl', ['set-default-source', 'microphone'], { env })).toPass({ timeout: 60_000 });
  await run('pactl', ['set-default-sink', 'speaker'], { env });

  let peak = 0;
  const recorder = start('parec', ['--device=speaker.monitor', '--format=u8', '--channels=1', '--latency-msec=100']);
  recorder.stdout.on('data', (samples: Buffer) => {
    for (const sample of samples) peak = Math.max(peak, Math.abs(sample - 128) / 128);
  });
  return {
    /** The loudest that the speaker has been so far, from 0 to 1. */
    peak: () => peak,
    say: (recording: string) => run('paplay', ['--device=mouth', recording], { env }),
  };
}
