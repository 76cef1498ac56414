import type { Participant } from '@mvm/protocol';

const muted = new WeakSet<Participant>();

/** The record that a host's mute publishes as `participant.changed`. */
export function mutedByHost(participant: Participant): Participant {
  const record = { ...participant, micOn: false };
  muted.add(record);
  return record;
}

/** Tells that change from one that the person made themselves. */
export const isHostMute = (changed: Participant): boolean => muted.has(changed);
