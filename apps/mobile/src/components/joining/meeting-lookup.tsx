import { useTranslation } from 'react-i18next';
import { MeetingSummary } from '@/components/meetings/meeting-summary';
import { Banner, Card, Spinner } from '@/components/ui';
import { isDeadEnd } from '@/features/joining/dead-end';
import type { useJoin } from '@/features/joining/use-join';
import { failureCode } from '@/services/api';
import { DeadEndNotice } from './dead-end-notice';

type Props = Pick<ReturnType<typeof useJoin>, 'destination' | 'preview' | 'agreeToServer'>;

/** What the code leads to: the meeting, a question about its server, or the reason that it can't be joined. */
export function MeetingLookup({ destination, preview, agreeToServer }: Props) {
  const { t } = useTranslation();

  if (destination.kind === 'ask') {
    return (
      <Banner
        status="muted"
        message={t('join.otherServer', { host: new URL(destination.server).host })}
        action={{ label: t('join.useOtherServer'), onPress: agreeToServer }}
      />
    );
  }
  if (preview.error) {
    const code = failureCode(preview.error);
    if (isDeadEnd(code)) return <DeadEndNotice inForm reason={code} destination={destination} />;
    const retry = { label: t('common.retry'), onPress: () => void preview.refetch() };
    return <Banner status="error" message={t(`error.${code}`)} action={retry} />;
  }
  if (preview.data) {
    return (
      <Card>
        <MeetingSummary meeting={preview.data} />
      </Card>
    );
  }
  return preview.isFetching ? (
    <Card className="py-0">
      <Spinner />
    </Card>
  ) : null;
}
