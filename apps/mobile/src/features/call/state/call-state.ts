import type { CaptionStatus, LanguageCode, Meeting, Participant } from '@mvm/protocol';
import type { LinkStatus } from './link';

export interface Seat {
  token: string;
  meeting: Meeting;
  self: Participant;
}

export type Outcome = 'ended' | 'left' | 'removed' | 'replaced' | 'refused';

export type Phase =
  | { name: 'prejoin'; failure?: unknown }
  | { name: 'joining' }
  | { name: 'waiting'; seat: Seat; awaiting: 'start' | 'admission' }
  | { name: 'meeting'; seat: Seat }
  /** `attended` is there for someone who was in the meeting and may still read its transcript. */
  | { name: 'over'; outcome: Outcome; attended?: { seat: Seat; durationMs: number } };

export type LinkName = 'events' | 'media' | 'history';

export interface CallState {
  phase: Phase;
  /** Everyone the server has named, those who left included, in order of arrival. */
  participants: readonly Participant[];
  captionStatus: CaptionStatus;
  captionLanguage: LanguageCode;
  /** This person chose captions alone, so no media connection is made. */
  readsOnly: boolean;
  links: Record<LinkName, LinkStatus>;
}

export const initialCallState = (captionLanguage: LanguageCode): CallState => ({
  phase: { name: 'prejoin' },
  participants: [],
  captionStatus: 'starting',
  captionLanguage,
  readsOnly: false,
  links: { events: 'idle', media: 'idle', history: 'idle' },
});

export const seatOf = (phase: Phase): Seat | undefined => ('seat' in phase ? phase.seat : undefined);

/** Where a seat puts its holder. */
export function phaseOfSeat(seat: Seat): Extract<Phase, { seat: Seat }> {
  if (seat.meeting.state === 'scheduled') return { name: 'waiting', seat, awaiting: 'start' };
  if (seat.self.status === 'waiting') return { name: 'waiting', seat, awaiting: 'admission' };
  return { name: 'meeting', seat };
}

const FINAL_CODES: Partial<Record<string, Outcome>> = {
  meeting_ended: 'ended',
  removed: 'removed',
  replaced: 'replaced',
  unauthorized: 'refused',
  meeting_not_found: 'refused',
};

/** The end that a failure stands for, if no retry could mend it. */
export const outcomeOfCode = (code: string): Outcome | undefined => FINAL_CODES[code];

export type Connection = 'connecting' | 'live' | 'reconnecting' | 'lost' | 'captions_only' | 'reading';

/** All links as the one state that the chip and the banner show. */
export function connectionOf({ links: { events, media, history }, readsOnly }: CallState): Connection {
  if (events === 'lost' || history === 'lost') return 'lost';
  if (events === 'failing' || events === 'retrying' || history === 'failing' || media === 'retrying') {
    return 'reconnecting';
  }
  if (media === 'failing' || media === 'lost') return 'captions_only';
  if (events === 'connecting' || media === 'connecting') return 'connecting';
  return readsOnly ? 'reading' : 'live';
}
