import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { IN_BARS, TextScaleLimit } from '@/components/ui/bar-text';
import { useCaptionTrouble } from '@/features/captions/hooks/use-caption-trouble';
import { useLiveRegion, useTheme } from '@/hooks';

/** Any larger, and a small phone's row would lose the end of the message. */
const IN_ONE_ROW = 1.15;

interface Props {
  rows?: number;
  /** Over other content, on a ground of its own. */
  floats?: boolean;
}

function Status({ message, rows, floats }: Props & { message: string }) {
  const { colors } = useTheme();
  return (
    <View
      role="status"
      {...useLiveRegion(message)}
      className={`max-w-full shrink flex-row items-center gap-1 ${floats ? 'rounded-2xl border px-3 py-1' : ''}`}
      style={floats && { backgroundColor: colors.raised, borderColor: colors.warning }}
    >
      <TextScaleLimit value={rows === 1 ? IN_ONE_ROW : IN_BARS}>
        <Icon name="warning-outline" size={14} color="warning" />
        <Text variant="note" color="warning" numberOfLines={rows} className="shrink">
          {message}
        </Text>
      </TextScaleLimit>
    </View>
  );
}

/** Why captions are late or missing. It floats, or goes where room is kept for it, so that its coming moves nothing. */
export function CaptionStatus(props: Props) {
  const { t } = useTranslation('captions');
  const trouble = useCaptionTrouble();
  return trouble && <Status {...props} message={t(`captionStatus.${trouble}`)} />;
}
