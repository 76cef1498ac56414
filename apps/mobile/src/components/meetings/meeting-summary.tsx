import { LANGUAGES, type Meeting, type MeetingPreview } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Icon, Text, type IconName } from '@/components/ui';
import { useLargeText } from '@/hooks';
import { dateLocale } from '@/utils/date-locale';
import { formatStart } from '@/utils/format-time';

const STATUS = { scheduled: 'idle', live: 'live', ended: undefined } as const;

interface Props {
  meeting: MeetingPreview & Partial<Pick<Meeting, 'startedAt'>>;
  /** In a list, the title is smaller and cut short. */
  inList?: boolean;
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon inText name={icon} size={16} color="muted" />
      <Text variant="original" color="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** A meeting's title, state, time and languages. */
export function MeetingSummary({ meeting: { title, state, startAt, startedAt, repeats, languages }, inList }: Props) {
  const { t, i18n } = useTranslation();
  const stacked = useLargeText();
  // Ended meetings may share a title and a code, and were not always held when planned.
  const when = state === 'ended' ? (startedAt ?? startAt) : startAt;
  const time = when && formatStart(when, dateLocale(i18n.language));
  return (
    <View className="gap-2">
      <View className={`items-start ${stacked ? 'gap-1' : 'flex-row gap-3'}`}>
        <View className={stacked ? 'w-full' : 'flex-1'}>
          {inList ? (
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
          ) : (
            <Text role="heading" aria-level={2} variant="subtitle">
              {title}
            </Text>
          )}
        </View>
        <Chip status={STATUS[state]} label={t(`meeting.state.${state}`)} />
      </View>
      {time && (
        <Fact icon="time-outline" text={repeats && state === 'scheduled' ? t('meeting.next', { time }) : time} />
      )}
      {repeats && state !== 'ended' && <Fact icon="repeat" text={t(`meeting.repeats.${repeats.every}`)} />}
      <View className="flex-row items-center gap-2">
        <Icon inText name="language-outline" size={16} color="muted" />
        <View className="flex-1 flex-row flex-wrap gap-x-2">
          {languages.map((code, index) => (
            <View key={code} className="flex-row items-baseline gap-2">
              <Text variant="original" color="muted" lang={code}>
                {LANGUAGES[code].nativeName}
              </Text>
              {/* Inside a right-to-left name, it would come out on the wrong side. */}
              {index < languages.length - 1 && (
                <Text variant="original" color="muted">
                  ·
                </Text>
              )}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
