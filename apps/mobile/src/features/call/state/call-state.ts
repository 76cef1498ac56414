import { mayUnmute, type CaptionStatus, type LanguageCode, type Meeting, type Participant } from '@mvm/protocol';
import type { LinkStatus } from './link';
import type { SeatKey } from './ports';

export interface Seat {
  token: string;
  meeting: Meeting;
  self: Participant;
  /** They came for the captions alone, whatever they have turned on since. */
  justReads?: boolean;
  /** This screen came to show the projector page. */
  projects?: boolean;
}

/**
 * `declined` is being turned away while waiting, and `barred` is trying again after that or after a removal. The last
 * three leave no record: the meeting was `deleted`, or `cancelled` before it began, or was a `rehearsal` and is still to come.
 */
export type Outcome =
  'ended' | 'left' | 'removed' | 'declined' | 'barred' | 'replaced' | 'refused' | 'deleted' | 'cancelled' | 'rehearsal';

export const isKeptOut = ({ outcome }: Over): boolean => ['removed', 'declined', 'barred'].includes(outcome);

export interface Over {
  name: 'over';
  outcome: Outcome;
  /** There for someone who was in the meeting and may still read its transcript. */
  attended?: { seat: Seat; durationMs: number };
}

export type Phase =
  | { name: 'prejoin'; failure?: unknown }
  | { name: 'joining' }
  | { name: 'waiting'; seat: Seat; awaiting: 'start' | 'admission' }
  | { name: 'meeting'; seat: Seat }
  | Over;

export type LinkName = 'events' | 'media' | 'history';

export interface CallState {
  phase: Phase;
  /** Everyone the server has named, those who left included, in order of arrival. */
  participants: readonly Participant[];
  captionStatus: CaptionStatus;
  captionLanguage: LanguageCode;
  /** Further languages that this screen shows at the same time. */
  alsoReads?: LanguageCode[];
  /** The meeting's languages, once there is later word of them than the preview's. */
  languages?: readonly LanguageCode[];
  /** This person chose captions alone, so no media connection is made. */
  readsOnly: boolean;
  links: Record<LinkName, LinkStatus>;
  /** Join again found that the link has passed to this meeting. It needs a new call, as this one holds the last one's words. */
  successor?: Meeting;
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

/** Whether the host keeps this person, or else oneself, from using a microphone. */
export function isKeptMuted(phase: Phase, participant?: Participant): boolean {
  const seat = seatOf(phase);
  return seat !== undefined && !mayUnmute(seat.meeting, participant ?? seat.self);
}

export const keyOf = ({ meeting, token }: Seat): SeatKey => ({ meetingId: meeting.id, token });

/** A reader whose language is gone moves to the first. */
export const withLanguages = ({ captionLanguage }: CallState, languages: readonly LanguageCode[]) => ({
  languages,
  captionLanguage: languages.includes(captionLanguage) ? captionLanguage : (languages[0] ?? captionLanguage),
});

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
  if ([events, history, media].includes('lost')) return 'lost';
  if (events === 'failing' || events === 'retrying' || history === 'failing' || media === 'retrying') {
    return 'reconnecting';
  }
  if (media === 'failing' || media === 'blocked') return 'captions_only';
  if (events === 'connecting' || media === 'connecting') return 'connecting';
  return readsOnly ? 'reading' : 'live';
}
