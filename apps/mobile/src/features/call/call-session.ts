import type { CallEntry } from '@/state/call-entry';
// Before the devices, so that a phone's globals are in place when livekit-client loads.
import { MediaRoom } from './media/media-room';
import { DEVICE_KINDS, Devices } from './media/devices';
import { callApiFor } from './services/call-api';
import { eventChannelTo } from './services/event-channel';
import { Call } from './state/call';
import type { Clock } from './state/ports';

const clock: Clock = {
  now: Date.now,
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

/** A call, joined to the real network, devices and clock. */
export class CallSession {
  readonly devices = new Devices();
  readonly media: MediaRoom;
  readonly call: Call;

  constructor(readonly entry: CallEntry) {
    this.media = new MediaRoom(entry.server, this.devices);
    const ports = { api: callApiFor(entry), openChannel: eventChannelTo(entry.server), media: this.media, clock };
    this.call = new Call(ports, entry.captionLanguage);

    this.devices.store.subscribe((state, before) => {
      this.call.setDevices({ micOn: state.microphone.status === 'on', camOn: state.camera.status === 'on' });
      for (const kind of DEVICE_KINDS) {
        const device = state[kind];
        // A refusal or a missing camera is no fault.
        if (device !== before[kind] && device.status === 'failed' && device.problem === 'busy') {
          this.call.report('media', kind, device.problem);
        }
      }
    });
    this.call.store.subscribe(({ phase }, before) => {
      if (phase.name === 'over' && before.phase.name !== 'over') this.devices.release('unasked');
    });
  }

  /** Call this from inside a tap. */
  join(how: 'with_devices' | 'listening'): void {
    this.media.startSound();
    if (how === 'listening') this.devices.release('off');
    else this.devices.ask();
    void this.call.join();
  }

  /** Lets go of the seat and the devices, when the call's screens are taken away. */
  close(): void {
    if (this.call.store.getState().phase.name === 'prejoin') this.devices.release('unasked');
    else this.call.leave();
  }
}
