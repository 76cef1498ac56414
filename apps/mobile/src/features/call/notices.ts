import { MUTE_NEWCOMERS_ABOVE } from '@mvm/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Devices } from './media/devices';
import type { Call } from './state/call';
import { isKeptMuted, seatOf } from './state/call-state';
import { withStatus } from './state/roster';

export type Notices = StoreApi<{
  /** What was done to this person, which they have yet to be told. */
  notice?:
    'mutedByHost' | 'joinedMuted' | 'presenter' | 'keptMuted' | 'maySpeak' | 'languageAdded' | 'languageDeclined';
  /** It has been settled whether they join muted. Nothing is sent before that. */
  arrived?: boolean;
}>;

/** Follows what the host and the size of the meeting decide for this person. */
export function followNotices(call: Call, devices: Pick<Devices, 'mute'>): Notices {
  const notices: Notices = createStore(() => ({}));
  call.store.subscribe(({ phase, readsOnly }, before) => {
    if (phase.name === 'over') notices.setState({ arrived: false });
    if (isKeptMuted(phase) === isKeptMuted(before.phase)) return;
    // A hall of readers is not interrupted by a rule that changes nothing for them.
    if (isKeptMuted(phase) && (devices.mute() || !readsOnly)) notices.setState({ notice: 'keptMuted' });
    if (seatOf(phase)?.self.allowedToSpeak) notices.setState({ notice: 'maySpeak' });
  });

  call.listen({
    'meeting.snapshot': ({ self, participants }) => {
      // Coming back from a dropped connection is no arrival.
      if (notices.getState().arrived || self.status !== 'joined') return;
      const crowded = withStatus(participants, 'joined').length > MUTE_NEWCOMERS_ABOVE;
      if (crowded && self.role === 'attendee' && devices.mute()) notices.setState({ notice: 'joinedMuted' });
      notices.setState({ arrived: true });
    },
    'participant.muted': () => {
      devices.mute();
      notices.setState({ notice: isKeptMuted(call.store.getState().phase) ? 'keptMuted' : 'mutedByHost' });
    },
    'presenter.set': (id) => {
      if (id === call.seat?.self.id) notices.setState({ notice: 'presenter' });
    },
  });
  return notices;
}
