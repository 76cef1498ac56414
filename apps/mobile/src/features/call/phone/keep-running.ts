import { AppState } from 'react-native';
import { i18n } from '@/config/i18n';
import { holdBackgroundTime } from '@/services/native/background-time';
import { startForegroundService, stopForegroundService } from '@/services/native/foreground-service';
import { holdSound } from '@/services/native/sound';
import type { Devices } from '../media/devices';
import type { Call } from '../state/call';
import { watch } from './watch';

type Service = 'none' | 'listening' | 'speaking';

const setService = (service: Service): Promise<void> =>
  service === 'none'
    ? stopForegroundService()
    : startForegroundService({
        title: i18n.t('call:ongoing.title'),
        body: i18n.t('call:ongoing.return'),
        microphone: service === 'speaking',
      });

/** Holds what the system needs to see if it is to leave a call running: the sound, and Android's service. */
export function keepRunning(call: Call, devices: Devices): () => void {
  /** Passes on each new value. What the system refuses is asked for again when the app next comes to the front. */
  function setting<Value>(name: string, initial: Value, apply: (value: Value) => Promise<void>) {
    let current = initial;
    let refused = false;
    return (value: Value, again = false) => {
      if (value === current && !(again && refused)) return;
      current = value;
      refused = false;
      apply(value).catch(() => {
        refused = true;
        call.report('media', name, 'refused');
      });
    };
  }
  const service = setting<Service>('service', 'none', setService);
  const sound = setting<boolean>('sound', false, holdSound);
  const time = setting<boolean>('background', false, holdBackgroundTime);
  let wasInFront = true;
  let hasSpoken = false;

  const stopWatching = watch(call, devices, () => {
    const { phase, links } = call.store.getState();
    const inCall = phase.name !== 'prejoin' && phase.name !== 'over';
    const inFront = AppState.currentState === 'active';
    const returned = inFront && !wasInFront;
    wasInFront = inFront;
    // Muting doesn't give the microphone up, since the service could not claim it again from the background.
    hasSpoken = inCall && (hasSpoken || devices.store.getState().microphone.status === 'on');

    if (!inCall) service('none');
    else if (inFront) service(hasSpoken ? 'speaking' : 'listening', returned);
    // Through every retry too, which keeps the chosen output and the right to record in the background.
    sound(links.media !== 'idle', returned);
    time(links.media === 'retrying');
  });

  return () => {
    stopWatching();
    service('none');
    sound(false);
    time(false);
  };
}
