import { formatCode } from '@mvm/protocol';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { showToast } from '@/components/ui';
import { i18n } from '@/config/i18n';
import { saveFile } from '@/utils/save-file';
import { invitationText, type InvitedMeeting } from './invitation-text';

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

  async function addToCalendar(startAt: string) {
    try {
      const { calendarFile } = await import('./calendar-file');
      const text = calendarFile({ ...meeting, startAt, description: invitationText(meeting) });
      await saveFile({ name: `meeting-${meeting.code}.ics`, mimeType: 'text/calendar', text });
    } catch {
      showToast(t('invitation.calendarFailed'));
    }
  }

  const { startAt } = meeting;
  return {
    /** Opens the share sheet, or copies the invitation where there is none. */
    invite: () => void share(),
    copyLink: () => copyLink(meeting.link),
    copyCode: () => void copy(formatCode(meeting.code), t('invitation.codeCopied')),
    /** Absent for a meeting with no start time. */
    addToCalendar: startAt ? () => void addToCalendar(startAt) : undefined,
  };
}
