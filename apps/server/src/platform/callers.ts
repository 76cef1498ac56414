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

/** Each turns a token into its holder, or throws a `Refusal`. */
export interface Identify {
  account(token: string): Promise<Session>;
  seat(token: string): Promise<Seat>;
}
