import type { Meeting } from '@mvm/protocol';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Card, LinkRow, Notice, type IconName } from '@/components/ui';
import { RECORD_KINDS, type RecordKind } from '@/features/records/kinds';
import { useKeptUntil } from '@/features/records/use-kept-until';
import { useOnline } from '@/hooks';
import { formatStart } from '@/utils/format-time';

const ICONS: Record<RecordKind, IconName> = {
  transcript: 'logo-closed-captioning',
  shared: 'folder-open-outline',
};

export function RecordsGone() {
  const { t } = useTranslation();
  return <Notice icon="flag-outline" title={t('error.meeting_ended')} message={t('records.gone')} />;
}

/** What is left of an ended meeting, and for how long. */
export function RecordsCard({ meeting }: { meeting: Meeting }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const keptUntil = useKeptUntil(meeting);
  if (!keptUntil) return <RecordsGone />;

  return (
    <>
      <Banner icon="time-outline" message={t('records.keptUntil', { time: formatStart(keptUntil, i18n.language) })} />
      <Card className="pb-1 pt-1">
        {RECORD_KINDS.map((kind) => (
          <LinkRow
            key={kind}
            icon={ICONS[kind]}
            label={t(`records.kind.${kind}`)}
            disabled={!online}
            onPress={() => navigation.navigate('Records', { id: meeting.id, kind })}
          />
        ))}
      </Card>
    </>
  );
}
