import { MUTE_NEWCOMERS_ABOVE } from '@mvm/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Devices } from './media/devices';
import type { Call } from './state/call';
import { withStatus } from './state/roster';

/** What was done to this person, which they have yet to be told. */
export type Notices = StoreApi<{ notice?: 'mutedByHost' | 'joinedMuted' | 'presenter' }>;

/** Follows what the host and the size of the meeting decide for this person. */
export function followNotices(call: Call, devices: Pick<Devices, 'mute'>): Notices {
  const notices: Notices = createStore(() => ({}));
  let arrived = false;
  call.store.subscribe(({ phase }) => {
    if (phase.name !== 'meeting') arrived = false;
  });

  call.listen({
    'meeting.snapshot': ({ self, participants }) => {
      // Coming back from a dropped connection is no arrival.
      if (arrived || self.status !== 'joined') return;
      arrived = true;
      const crowded = withStatus(participants, 'joined').length > MUTE_NEWCOMERS_ABOVE;
      if (crowded && self.role === 'attendee' && devices.mute()) notices.setState({ notice: 'joinedMuted' });
    },
    'participant.muted': () => {
      devices.mute();
      notices.setState({ notice: 'mutedByHost' });
    },
    'presenter.set': (id) => {
      if (id === call.seat?.self.id) notices.setState({ notice: 'presenter' });
    },
  });
  return notices;
}
