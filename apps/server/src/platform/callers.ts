import type { Participant, User } from '@mvm/protocol';

export interface Session {
  user: User;
  tokenHash: string;
}

export interface Seat {
  participant: Participant;
  tokenHash: string;
  /** The sign-in by which a host took the seat. Null for a guest. */
  sessionHash: string | null;
}

/** Someone who may read what a meeting holds. */
export interface Member {
  meetingId: string;
  /** Absent for a host who calls by their account and has never joined. */
  participant: Participant | undefined;
  /** A guest who has left may read only what came before this time. */
  until: string | null;
}

/** Each turns a token into its holder, or throws a `Refusal`. */
export interface Identify {
  account(token: string): Promise<Session>;
  seat(token: string): Promise<Seat>;
  member(token: string, meetingId: string): Promise<Member>;
}
