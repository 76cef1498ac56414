import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CaptionAnnouncer } from '@/components/captions/caption-announcer';
import { CaptionStatusBanner } from '@/components/captions/caption-status-banner';
import { CaptionStrip } from '@/components/captions/caption-strip';
import { ConnectionBanner } from '@/components/call/connection-banner';
import { DeviceBanner } from '@/components/call/device-banner';
import { LeaveDialog } from '@/components/call/leave-dialog';
import { Stage } from '@/components/call/stage';
import { Toolbar } from '@/components/call/toolbar';
import { WaitingPrompt } from '@/components/call/waiting-prompt';
import { CaptionOptions } from '@/components/captions/caption-options';
import { CorrectionSheet } from '@/components/captions/correction-sheet';
import { ChatAnnouncer } from '@/components/chat/chat-announcer';
import { BarText, SafeFrame } from '@/components/ui';
import { useCallSession, useCaptions } from '@/features/call/hooks/use-call';
import { useLeaveGuard } from '@/features/call/hooks/use-leave-guard';
import { useNotices } from '@/features/call/hooks/use-notices';
import { meetingLayout, type PaneName } from '@/features/call/meeting-layout';
import type { Seat } from '@/features/call/state/call-state';
import type { Size } from '@/features/call/tile-layout';
import { useStripLayout } from '@/features/captions/hooks/use-strip-layout';
import { usePrepareScript } from '@/features/captions/hooks/use-viewer';
import { STRIP_PADDING } from '@/features/captions/strip-layout';
import { useUploadFailures } from '@/features/files/hooks/use-upload-failures';
import { useInvite } from '@/features/invitations';
import { OpenPane } from './open-pane';
import { ParticipantsSheet } from './participants';

export function MeetingScreen({ seat }: { seat: Seat }) {
  const { devices } = useCallSession();
  const { invite } = useInvite(seat.meeting);
  const window = useWindowDimensions();
  const [room, setRoom] = useState<Size>();
  const [pane, setPane] = useState<PaneName>();
  const [overlay, setOverlay] = useState<'participants' | 'captions' | 'leave'>();
  const [correcting, setCorrecting] = useState<string>();
  const hasCaptions = useCaptions(({ strip }) => strip.ids.length > 0);
  const close = () => setOverlay(undefined);
  const captionActions = { onOptions: () => setOverlay('captions'), onCorrect: setCorrecting };
  const stripHeight = useStripLayout('underPane').height + 2 * STRIP_PADDING;
  // With larger text a pane needs more height too, before it can spare any for the strip.
  const { stage, strip, toolbar } = meetingLayout(room ?? window, pane, stripHeight * Math.max(1, window.fontScale));

  usePrepareScript();
  useNotices();
  useUploadFailures(pane === 'files');
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => devices.enterCall(), [devices]);
  useLeaveGuard(() => (stage ? setOverlay('leave') : setPane(undefined)));

  return (
    <>
      <SafeFrame
        margin={8}
        style={{ gap: 8 }}
        onLayout={({ nativeEvent: { layout } }) => setRoom({ width: layout.width, height: layout.height })}
      >
        <BarText>
          <ConnectionBanner />
          <DeviceBanner />
          <WaitingPrompt onView={() => setOverlay('participants')} />
        </BarText>
        <View className="flex-1 flex-row gap-2">
          {stage && (
            <View className={`flex-1 gap-2 ${strip === 'beside' ? 'flex-row' : ''}`}>
              <BarText>
                <Stage seat={seat} />
              </BarText>
              <View className={`gap-2 ${strip === 'beside' ? 'flex-1' : ''}`}>
                {/* An empty strip says it itself. */}
                <BarText>{hasCaptions && <CaptionStatusBanner />}</BarText>
                <CaptionStrip place={strip === 'beside' ? strip : 'below'} {...captionActions} />
              </View>
            </View>
          )}
          {pane && (
            <View className={stage ? 'w-[400px]' : 'flex-1'}>
              <OpenPane pane={pane} seat={seat} onPane={setPane} {...captionActions} />
            </View>
          )}
        </View>
        {strip === 'underPane' && <CaptionStrip place={strip} {...captionActions} />}
        {toolbar !== 'none' && (
          <Toolbar
            oneRow={toolbar === 'oneRow'}
            pane={pane}
            onPane={setPane}
            onParticipants={() => setOverlay('participants')}
            onInvite={invite}
            onLeave={() => setOverlay('leave')}
          />
        )}
      </SafeFrame>
      <CaptionAnnouncer />
      <ChatAnnouncer selfId={seat.self.id} />
      <CaptionOptions visible={overlay === 'captions'} seat={seat} onClose={close} />
      {correcting !== undefined && <CorrectionSheet lineId={correcting} onClose={() => setCorrecting(undefined)} />}
      <ParticipantsSheet visible={overlay === 'participants'} seat={seat} onClose={close} />
      <LeaveDialog visible={overlay === 'leave'} isHost={seat.self.role === 'host'} onClose={close} />
    </>
  );
}
