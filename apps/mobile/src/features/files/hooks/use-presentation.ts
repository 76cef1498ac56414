import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { useCall, useMedia, useName } from '@/features/call/hooks/use-call';
import { seatOf } from '@/features/call/state/call-state';

const useMeeting = () => useCall(({ phase }) => seatOf(phase)?.meeting);

/** Tells apart the files and screens that this person is shown. One's own screen is not among them. */
export function usePresentationId(): string | undefined {
  const meeting = useMeeting();
  const screen = useMedia(({ screens }) => screens[meeting?.presenterParticipantId ?? '']);
  return meeting?.presentedFile?.fileId ?? screen?.sid;
}

/** Says who is presenting, while someone else is. */
export function useOthersPresentation(): string | undefined {
  const { t } = useTranslation('controls');
  const presenterId = useMeeting()?.presenterParticipantId ?? undefined;
  const name = useName(presenterId);
  const isOwn = useCall(({ phase }) => seatOf(phase)?.self.id === presenterId);
  return usePresentationId() === undefined || isOwn ? undefined : t('presenting.now', { name });
}

/** Tells of a presentation that begins while something else has the stage's place. */
export function usePresentationNotice(mayMissIt: boolean): void {
  const words = useOthersPresentation();
  const id = usePresentationId();
  const tell = useEffectEvent(() => mayMissIt && words !== undefined && showToast(words));
  useEffect(() => {
    if (id !== undefined) tell();
  }, [id]);
}
