import { calendarLink } from '@mvm/protocol';
import type { InvitedMeeting } from './invitation-text';

/** Gives the address. Without `download`, which holds only on the page's own origin, the page would leave the call. */
export function openCalendar({ code }: InvitedMeeting): Promise<string> {
  const href = calendarLink(window.location.origin, code);
  Object.assign(document.createElement('a'), { href, download: '' }).click();
  return Promise.resolve(href);
}
