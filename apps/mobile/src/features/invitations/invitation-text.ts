import { findCode, formatCode, type LanguageCode, type Meeting } from '@mvm/protocol';
import { formatStart } from '@/utils/format-time';

export type InvitedMeeting = Pick<Meeting, 'title' | 'startAt' | 'languages' | 'code' | 'link'>;

/**
 * Not in the catalogues, which load on demand: an invitation needs up to three languages at once, and a browser opens
 * its share sheet only straight from the tap.
 */
const WORDING: Record<LanguageCode, { join: string; code: string }> = {
  en: { join: 'Join the video meeting with the link below. No account needed.', code: 'Code: ' },
  ja: { join: '下のリンクからビデオ会議にご参加ください。アカウントは不要です。', code: 'コード：' },
  zh: { join: '请通过下方链接加入视频会议，无需注册账号。', code: '会议码：' },
  ko: { join: '아래 링크로 화상 회의에 참여하세요. 계정은 필요 없습니다.', code: '코드: ' },
  es: { join: 'Únete a la videollamada con el enlace de abajo. No necesitas cuenta.', code: 'Código: ' },
  fr: { join: 'Rejoignez la visioconférence avec le lien ci-dessous. Aucun compte requis.', code: 'Code : ' },
  de: { join: 'Nehmen Sie über den Link unten am Videomeeting teil. Kein Konto nötig.', code: 'Code: ' },
};

/** A meeting link in the title would be tapped, previewed or found in a paste in place of the real one. */
function withoutMeetingLinks(title: string, link: string): string {
  const misleads = JSON.stringify(findCode(`${title}\n${link}`)) !== JSON.stringify(findCode(link));
  return misleads ? title.normalize('NFKC').replace(/[/%_]+/g, ' ') : title;
}

/** The link stands alone on the last line, so that no messenger takes a neighbouring character for part of it. */
export function invitationText({ title, startAt, languages, code, link }: InvitedMeeting, timeZone?: string): string {
  const paragraphs = languages.map((language) =>
    [
      WORDING[language].join,
      ...(startAt ? [formatStart(startAt, language, timeZone)] : []),
      WORDING[language].code + formatCode(code),
    ].join('\n'),
  );
  return [withoutMeetingLinks(title, link), ...paragraphs, link].join('\n\n');
}
