import { AndroidAudioTypePresets, AudioSession } from '@livekit/react-native';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { oneAtATime, pause } from './in-turn';

/** `automatic` is a headset for as long as there is one, and otherwise the speaker. */
export type SoundOutput = 'automatic' | 'speaker' | 'earpiece';

const STOP_POLL_MS = 25;
const STOP_POLLS = 40;

export const soundOutput = createStore<SoundOutput>(() => 'automatic');

const inTurn = oneAtATime();
/** iOS counts activations, so each start must have exactly one stop. */
let started = false;

async function start(): Promise<void> {
  if (started) return;
  await AudioSession.configureAudio({
    android: {
      preferredOutputList: ['bluetooth', 'headset', 'speaker', 'earpiece'],
      audioTypeOptions: AndroidAudioTypePresets.communication,
    },
    ios: { defaultOutput: 'speaker' },
  });
  await AudioSession.startAudioSession();
  started = true;
}

async function stop(): Promise<void> {
  if (!started) return;
  started = false;
  soundOutput.setState('automatic', true);
  await AudioSession.stopAudioSession();
  if (Platform.OS !== 'android') return;
  // Android stops on another thread, and ignores a start until it has. A stopped session lists no outputs.
  for (let polls = 0; polls < STOP_POLLS && (await AudioSession.getAudioOutputs()).length > 0; polls++) {
    await pause(STOP_POLL_MS);
  }
}

/** Takes or gives back the phone's sound. During a telephone call iOS refuses, so ask again afterwards. */
export const holdSound = (held: boolean): Promise<void> => inTurn(held ? start : stop);

/** A tablet has no earpiece, and iOS lets an app choose only the speaker. */
export async function soundOutputs(): Promise<SoundOutput[]> {
  const hasEarpiece = (await AudioSession.getAudioOutputs()).includes('earpiece');
  return hasEarpiece ? ['automatic', 'speaker', 'earpiece'] : ['automatic', 'speaker'];
}

export const chooseSoundOutput = (output: SoundOutput): Promise<void> =>
  inTurn(async () => {
    if (!started) return;
    if (Platform.OS === 'ios') {
      await AudioSession.selectAudioOutput(output === 'speaker' ? 'force_speaker' : 'default');
    } else if (output !== 'automatic') {
      await AudioSession.selectAudioOutput(output);
    } else if (soundOutput.getState() !== 'automatic') {
      // Nothing takes a choice back on Android but a new session.
      await stop();
      await start();
    }
    soundOutput.setState(output, true);
  });
