import {
  DIRECTION_MARKS,
  directionOf,
  directionOfLanguage,
  findCode,
  formatCode,
  type Direction,
  type Meeting,
} from '@mvm/protocol';
import { WORDING } from '@mvm/protocol/invitation-wording';
import { formatStart } from '@/utils/format-time';

export type InvitedMeeting = Pick<Meeting, 'title' | 'startAt' | 'languages' | 'code' | 'link'>;

/** A meeting link in the title would be tapped, previewed or found in a paste in place of the real one. */
function withoutMeetingLinks(title: string, link: string): string {
  const misleads = JSON.stringify(findCode(`${title}\n${link}`)) !== JSON.stringify(findCode(link));
  return misleads ? title.normalize('NFKC').replace(/[/%_]+/g, ' ') : title;
}

/** The link stands alone on the last line, so that no messenger takes a neighbouring character for part of it. */
export function invitationText({ title, startAt, languages, code, link }: InvitedMeeting, timeZone?: string): string {
  // Some messengers give a whole message one direction. Marks then keep each line's ends, and the code's groups, in order.
  const isMixed = [directionOf(title), ...languages.map(directionOfLanguage)].includes('rtl');
  const fenced = (text: string, direction: Direction) =>
    isMixed ? DIRECTION_MARKS[direction] + text + DIRECTION_MARKS[direction] : text;

  const paragraphs = languages.map((language) => {
    const [join, codeLabel] = WORDING[language];
    const start = startAt ? [formatStart(startAt, language, timeZone)] : [];
    return [join, ...start, codeLabel + fenced(formatCode(code), 'ltr')]
      .map((line) => fenced(line, directionOfLanguage(language)))
      .join('\n');
  });
  return [withoutMeetingLinks(title, link), ...paragraphs, link].join('\n\n');
}
