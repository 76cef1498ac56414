import { formatCode } from '@mvm/protocol';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BarText, Banner, Sheet, Spinner, Text } from '@/components/ui';
import { useTheme } from '@/hooks';
import type { InvitedMeeting } from './invitation-text';
import { QrPicture } from './qr-picture';

/** What the sheet's title and the lines under the code need of its height. */
const SURROUND = 190;

interface Props {
  meeting: InvitedMeeting;
  visible: boolean;
  onClose: () => void;
}

export function QrSheet({ meeting: { link, code }, visible, onClose }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const width = Math.floor(Math.max(200, Math.min(window.width - 42, window.height * 0.84 - SURROUND, 518)));
  const qr = useQuery({
    queryKey: ['qr', link],
    queryFn: async () => (await import('./qr-path')).qrPath(link),
    enabled: visible,
    staleTime: Infinity,
  });

  return (
    <Sheet visible={visible} title={t('invitation.qr')} onClose={onClose}>
      {qr.isError && (
        <Banner
          status="error"
          message={t('error.unreachable')}
          action={{ label: t('common.retry'), onPress: () => void qr.refetch() }}
        />
      )}
      <View className="items-center gap-1">
        {qr.isLoading && (
          <View style={{ height: width }}>
            <Spinner />
          </View>
        )}
        {qr.data && (
          <View
            accessible
            role="img"
            aria-label={t('invitation.qr')}
            className="overflow-hidden rounded-2xl"
            style={{ backgroundColor: colors.qrPaper }}
          >
            <QrPicture {...qr.data} width={width} ink={colors.qrInk} />
          </View>
        )}
        <BarText>
          <Text variant="title" className="pt-2 tracking-widest">
            {formatCode(code)}
          </Text>
        </BarText>
        <Text variant="original" color="muted" className="text-center">
          {t('invitation.qrHint')}
        </Text>
      </View>
    </Sheet>
  );
}
