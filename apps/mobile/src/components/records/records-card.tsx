import type { Meeting } from '@mvm/protocol';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Card, LanguagePicker, LinkRow, Notice } from '@/components/ui';
import type { MemberAccess } from '@/features/meetings/member-access';
import { useKeptUntil } from '@/features/records/use-kept-until';
import { useKeptViewer } from '@/features/records/use-kept-viewer';
import { useOnline } from '@/hooks';
import { useSession } from '@/state/session';
import { dateLocale } from '@/utils/date-locale';
import { formatStart } from '@/utils/format-time';
import { SaveChoices } from './save-choices';

const ICONS = { transcript: 'logo-closed-captioning', shared: 'folder-open-outline' } as const;

export function RecordLink({ id, kind }: { id: string; kind: keyof typeof ICONS }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  return (
    <LinkRow
      icon={ICONS[kind]}
      label={t(`kind.${kind}`)}
      disabled={!useOnline()}
      // `navigate` would take the place of the record's front page, which is the same route.
      onPress={() => navigation.dispatch(StackActions.push('Records', { id, kind }))}
    />
  );
}

interface Props {
  access: MemberAccess;
  meeting: Pick<Meeting, 'languages'>;
  /** Absent while the meeting goes on. */
  keptUntil: string | undefined;
}

/** What is left of a meeting, for how long, and the ways to save it. */
export function RecordParts({ access, meeting, keptUntil }: Props) {
  const { t, i18n } = useTranslation(['records', 'captions']);
  const [{ language }, setLanguage] = useKeptViewer(meeting);
  const { languages } = meeting;
  const time = keptUntil && formatStart(keptUntil, dateLocale(i18n.language));
  return (
    <>
      {time && <Banner icon="time-outline" message={t('record.keptUntil', { time })} />}
      <Card className="pb-1 pt-1">
        <RecordLink id={access.meetingId} kind="transcript" />
        <RecordLink id={access.meetingId} kind="shared" />
      </Card>
      <Card className="gap-4 pb-2">
        {languages.length > 1 && (
          <LanguagePicker
            label={t('captions:save.language')}
            languages={languages}
            value={language}
            onPick={setLanguage}
          />
        )}
        <SaveChoices access={access} language={language} />
      </Card>
    </>
  );
}

/** The record on an ended meeting's detail. */
export function RecordsCard({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation(['records', 'app']);
  const session = useSession();
  const keptUntil = useKeptUntil(meeting);
  if (!keptUntil)
    return <Notice icon="flag-outline" title={t('app:error.meeting_ended')} message={t('gone.expired')} />;
  if (!session) return null;
  const access = { meetingId: meeting.id, server: session.server, token: session.token };
  return <RecordParts access={access} meeting={meeting} keptUntil={keptUntil} />;
}
