import { formatCode } from '@mvm/protocol';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { showToast } from '@/components/ui';
import { i18n } from '@/config/i18n';
import { isBuiltInBrowser } from '@/features/joining/other-apps';
import { USER_AGENT } from '@/utils/browser';
import { invitationText, type InvitedMeeting } from './invitation-text';
import { openCalendar } from './open-calendar';

async function copy(text: string, confirmation: string) {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(copied ? confirmation : i18n.t('invitation.copyFailed'));
}

export const copyLink = (link: string): void => void copy(link, i18n.t('invitation.linkCopied'));

/** The ways of passing a meeting on. Each tells the person how it went. */
export function useInvite(meeting: InvitedMeeting) {
  const { t } = useTranslation();

  async function share() {
    const message = invitationText(meeting);
    try {
      // The link is in the message, since Android ignores `url`.
      await Share.share({ title: meeting.title, message }, { subject: meeting.title });
    } catch (error) {
      const cancelled = error instanceof Error && error.name === 'AbortError';
      if (!cancelled) await copy(message, t('invitation.copied'));
    }
  }

  async function addToCalendar() {
    try {
      const url = await openCalendar(meeting);
      // No page can tell whether a messenger's browser took the file.
      if (isBuiltInBrowser(USER_AGENT)) await copy(url, t('invitation.calendarCopied'));
    } catch {
      showToast(t('invitation.calendarFailed'));
    }
  }

  return {
    /** Opens the share sheet, or copies the invitation where there is none. */
    invite: () => void share(),
    copyLink: () => copyLink(meeting.link),
    copyCode: () => void copy(formatCode(meeting.code), t('invitation.codeCopied')),
    /** Absent for a meeting with no start time. */
    addToCalendar: meeting.startAt ? () => void addToCalendar() : undefined,
  };
}
