/** What it takes to read a meeting's transcript, note and files, during the call or after it. */
export interface MemberAccess {
  server: string;
  meetingId: string;
  /** A seat's token, or the host's account token. */
  token: string;
}
