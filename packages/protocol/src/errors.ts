/** Every refusal, with its HTTP status and its usual message. The app shows its own translation of the code. */
export const ERRORS = {
  invalid_request: { status: 400, message: 'The request is not valid' },
  invalid_note: { status: 400, message: 'That change to the note is not valid' },
  too_many_languages: { status: 400, message: 'Up to 3 languages — request more' },
  language_not_in_meeting: { status: 400, message: 'That language is not one of this meeting’s' },
  several_codes: { status: 400, message: 'That text holds more than one meeting code' },
  start_in_past: { status: 400, message: 'That start time has passed' },
  unauthorized: { status: 401, message: 'Sign in or join the meeting first' },
  wrong_credentials: { status: 401, message: 'Wrong username or password' },
  forbidden: { status: 403, message: 'You are not allowed to do that' },
  wrong_password: { status: 403, message: 'That is not your current password' },
  presenters_only: { status: 403, message: 'Only the host and the presenter can do that in this meeting' },
  removed: { status: 403, message: 'The host removed you from this meeting' },
  signup_closed: { status: 403, message: 'This server is not taking new accounts' },
  account_disabled: { status: 403, message: 'The server’s operator has disabled this account' },
  not_found: { status: 404, message: 'Not found' },
  meeting_not_found: { status: 404, message: 'Meeting not found' },
  participant_not_found: { status: 404, message: 'Participant not found' },
  line_not_found: { status: 404, message: 'Caption line not found' },
  file_not_found: { status: 404, message: 'File not found' },
  username_taken: { status: 409, message: 'That username is taken' },
  meeting_not_started: { status: 409, message: 'Meeting has not started' },
  meeting_is_live: { status: 409, message: 'End the meeting before deleting it' },
  meeting_not_ended: { status: 409, message: 'Meeting has not ended' },
  meeting_full: { status: 409, message: 'This meeting is full' },
  too_many_meetings: { status: 409, message: 'You have too many meetings. Delete some old ones first' },
  note_outdated: { status: 409, message: 'Note updated by someone else' },
  meeting_ended: { status: 410, message: 'Meeting has ended' },
  too_large: { status: 413, message: 'The request is too large' },
  file_too_large: { status: 413, message: 'File too large (max 25 MB)' },
  note_too_large: { status: 413, message: 'The note is full' },
  unsupported_media_type: { status: 415, message: 'Send the request as JSON' },
  rate_limited: { status: 429, message: 'Too many requests. Wait a minute and try again' },
  internal: { status: 500, message: 'Something went wrong on the server' },
  storage_full: { status: 507, message: 'There is no room to store that' },
  server_busy: { status: 503, message: 'The server can’t hold more meetings right now. Try again later' },
  media_unavailable: { status: 503, message: 'Audio and video are not available right now' },
} as const satisfies Record<string, { status: number; message: string }>;

export type ErrorCode = keyof typeof ERRORS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
}

/** A request that was understood and turned down. */
export class Refusal extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = ERRORS[code].message) {
    super(message);
    this.code = code;
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message };
  }
}
