import { formatCode, type LanguageCode, type Meeting } from '@mvm/protocol';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QrPicture } from '@/features/invitations/qr-picture';
import { readingLink } from '@/features/joining/reading-link';
import { WALL_WORDS } from '@/features/projector/wall-words';
import { useTheme } from '@/hooks';
import { WallText } from './wall-text';

/** The sizes of type, as shares of the QR code's width. Eleven wide letters of the code fit on a row. */
const CODE_SHARE = 1 / 8.6;
const NOTE_SHARE = 1 / 14;

/** The QR code that leads to Subtitles, and under it the code and address for someone who sits too far to scan. */
export function ReadingCode({
  meeting,
  width,
  languages,
}: {
  meeting: Meeting;
  width: number;
  languages: LanguageCode[];
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const link = readingLink(meeting);
  const { data: qr } = useQuery({
    queryKey: ['qr', link],
    queryFn: async () => (await import('@/features/invitations/qr-path')).qrPath(link),
    staleTime: Infinity,
    // Nobody stands by a projector to tap Retry.
    retry: true,
  });

  return (
    <View style={{ width, gap: width / 40 }}>
      <View>
        {languages.map((language) => (
          <WallText key={language} lang={language} size={width * NOTE_SHARE} style={{ textAlign: 'center' }}>
            {WALL_WORDS[language].scan}
          </WallText>
        ))}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('invitation.qr')}
        className="overflow-hidden rounded-2xl"
        style={{ height: width, backgroundColor: colors.qrPaper }}
      >
        {qr && <QrPicture {...qr} width={width} ink={colors.qrInk} />}
      </View>
      <View>
        <WallText size={width * CODE_SHARE} className="text-center">
          {formatCode(meeting.code)}
        </WallText>
        <WallText size={width * NOTE_SHARE} color="muted" className="text-center">
          {new URL(link).host}
        </WallText>
      </View>
    </View>
  );
}
