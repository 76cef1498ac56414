import { calendarLink } from '@mvm/protocol';
import { Linking } from 'react-native';
import type { InvitedMeeting } from './invitation-text';

/** The phone's browser hands the file to its calendar, which iOS's share sheet does not offer. Gives the address. */
export async function openCalendar({ link, code }: InvitedMeeting): Promise<string> {
  const url = calendarLink(new URL(link).origin, code);
  await Linking.openURL(url);
  return url;
}
