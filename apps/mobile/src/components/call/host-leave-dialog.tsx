import { isBeforeStart, isPresenter } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, useTapGuard } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCall, useCallSession } from '@/features/call/hooks/use-call';
import type { Seat } from '@/features/call/state/call-state';
import { withStatus } from '@/features/call/state/roster';
import { dateLocale } from '@/utils/date-locale';
import { formatStart } from '@/utils/format-time';
import { HandoverChoice } from './handover-choice';
import { UnfinishedWarning } from './unfinished-warning';

interface Props {
  seat: Seat;
  visible: boolean;
  onClose: () => void;
}

/** Both questions share one dialog, since iOS can't open one while another closes. */
export function HostLeaveDialog({ seat: { meeting, self }, visible, onClose }: Props) {
  const { t, i18n } = useTranslation('call');
  const { call } = useCallSession();
  const [chosenId, choose] = useState<string>();
  const [isEarly, setEarly] = useState(false);
  const roster = useCall(({ participants }) => participants);
  const guests = withStatus(roster, 'joined').filter(({ id }) => id !== self.id);
  const offersHandover = isPresenter(meeting, self) && guests.length > 0;
  const successor = offersHandover ? guests.find(({ id }) => id === chosenId) : undefined;
  const handOver = useAction(async () => {
    if (successor) await call.ask('presenter.set', { participantId: successor.id });
    call.leave();
  });
  const end = useAction(() => call.endForAll());
  const keep = useAction(() => call.endForAll({ keepLink: true }));
  useTapGuard(isEarly);

  const close = () => {
    onClose();
    setEarly(false);
    choose(undefined);
  };
  const cancel = <Button compact variant="plain" label={t('action.cancel')} onPress={close} />;

  if (isEarly && meeting.startAt) {
    const time = formatStart(meeting.startAt, dateLocale(i18n.language));
    return (
      <Dialog
        visible={visible}
        icon="link-outline"
        title={t('early.title')}
        message={t(meeting.repeats ? 'early.whyRepeating' : 'early.why', { time })}
        onClose={close}
        actionCount={4}
        actions={
          <>
            {cancel}
            <Button compact variant="outline" label={t('early.end')} busy={end.busy} onPress={end.run} />
            <Button compact label={t('early.keep')} busy={keep.busy} onPress={keep.run} />
          </>
        }
      />
    );
  }
  return (
    <Dialog
      visible={visible}
      icon="exit-outline"
      title={t('leave.title')}
      message={t('leave.hostWhy')}
      onClose={close}
      actionCount={3}
      actions={
        <>
          {cancel}
          <Button
            compact
            variant={successor ? 'solid' : 'outline'}
            label={t(successor ? 'leave.handOverAndLeave' : 'leave.leave')}
            busy={handOver.busy}
            onPress={handOver.run}
          />
          <Button
            compact
            variant="destructive"
            label={t('leave.endForAll')}
            // It stands right under the names, where it would pass for the way to confirm one.
            disabled={Boolean(successor)}
            busy={end.busy}
            onPress={() => (isBeforeStart(meeting, Date.now()) ? setEarly(true) : end.run())}
          />
        </>
      }
    >
      {offersHandover && <HandoverChoice guests={guests} chosenId={successor?.id} onChoose={choose} />}
      <UnfinishedWarning />
    </Dialog>
  );
}
