import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ConnectionBanner } from '@/components/call/connection-banner';
import { DeviceBanner } from '@/components/call/device-banner';
import { LanguagePrompt } from '@/components/call/language-prompt';
import { Stage } from '@/components/call/stage';
import { Toolbar } from '@/components/call/toolbar';
import { WaitingPrompt } from '@/components/call/waiting-prompt';
import { CaptionStrip, FoldedStrip } from '@/components/captions/caption-strip';
import { BarText, SafeFrame } from '@/components/ui';
import { useCaptions } from '@/features/call/hooks/use-call';
import { useLeaveGuard } from '@/features/call/hooks/use-leave-guard';
import { useSize } from '@/features/call/hooks/use-size';
import { useStageWish } from '@/features/call/hooks/use-stage-wish';
import { meetingLayout, type PaneName } from '@/features/call/meeting-layout';
import type { Seat } from '@/features/call/state/call-state';
import { useMissedOffer } from '@/features/captions/hooks/use-missed-offer';
import { useFullStage, useSetFullStage } from '@/features/files/hooks/use-full-stage';
import { usePresentationNotice } from '@/features/files/hooks/use-presentation';
import { useInvite } from '@/features/invitations';
import { OpenPane } from './open-pane';

interface Props {
  seat: Seat;
  pane: PaneName | undefined;
  onPane: (pane: PaneName | undefined) => void;
  onOptions: () => void;
  onCorrect: (lineId: string) => void;
  onProjector: () => void;
  onLeave: () => void;
}

/** The stage, the captions, a pane and the toolbar, each where there is room for it. */
export function MeetingRoom({ seat, pane, onPane, onProjector, onLeave, ...captionActions }: Props) {
  const { invite } = useInvite(seat.meeting);
  const window = useWindowDimensions();
  const [room = window, measureRoom] = useSize();
  const [area = window, measureArea] = useSize();
  const [openAt, setOpenAt] = useState<string>();
  const hasCaptions = useCaptions(({ live }) => live.length > 0);
  const wish = useStageWish();
  const isFullStage = useFullStage();
  const setFullStage = useSetFullStage();
  const layout = meetingLayout(room, { pane, stage: isFullStage ? 'fullStage' : wish, hasCaptions });
  const { strip, toolbar } = layout;
  const hidesStage = layout.pane === 'forStage';
  // Files says it itself.
  usePresentationNotice(hidesStage && pane !== 'files');

  const open = (name: PaneName | undefined, lineId?: string) => {
    setFullStage(false);
    setOpenAt(lineId);
    onPane(name);
  };
  const openParticipants = () => open('participants');
  const onMissed = useMissedOffer((lineId) => open('subtitles', lineId));
  useLeaveGuard(() => (hidesStage || isFullStage ? open(undefined) : onLeave()));

  const openPane = pane && (
    <OpenPane pane={pane} seat={seat} openAt={openAt} onMissed={onMissed} onPane={open} {...captionActions} />
  );
  return (
    <SafeFrame margin={8} style={{ gap: 8 }} onLayout={measureRoom}>
      <BarText>
        <ConnectionBanner />
        <DeviceBanner />
        <WaitingPrompt onView={openParticipants} />
        <LanguagePrompt seat={seat} />
      </BarText>
      <View className="flex-1 flex-row gap-2">
        <View
          onLayout={measureArea}
          className={`flex-1 gap-2 ${typeof strip === 'object' && strip.beside ? 'flex-row' : ''}`}
        >
          {hidesStage ? (
            openPane
          ) : (
            <BarText>
              <Stage seat={seat} onParticipants={openParticipants} />
            </BarText>
          )}
          {strip === 'folded' && <FoldedStrip onOptions={captionActions.onOptions} />}
          {typeof strip === 'object' && (
            <CaptionStrip area={area} place={strip} onMissed={onMissed} {...captionActions} />
          )}
        </View>
        {layout.pane === 'aside' && <View className="w-[400px]">{openPane}</View>}
      </View>
      {toolbar !== 'none' && (
        <Toolbar
          oneRow={toolbar === 'oneRow'}
          pane={pane}
          onPane={open}
          onShare={() => hidesStage && open(undefined)}
          onInvite={invite}
          onProjector={onProjector}
          onLeave={onLeave}
        />
      )}
    </SafeFrame>
  );
}
