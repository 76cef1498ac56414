import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
import { useCallSession, useCaptions } from '@/features/call/hooks/use-call';
import { useLeaveGuard } from '@/features/call/hooks/use-leave-guard';
import type { Seat } from '@/features/call/state/call-state';
import { usePrepareScript } from '@/features/captions/hooks/use-viewer';
import { useInvite } from '@/features/invitations';
import { useTheme } from '@/hooks';
import { ParticipantsSheet } from './participants';
import { SubtitlesPane } from './subtitles';

/** From this width there is room for the subtitles beside the video. */
const WIDE = 900;
/** Below this height, as on a phone on its side, the captions stand beside the video. */
const LOW = 480;

export function MeetingScreen({ seat }: { seat: Seat }) {
  const { colors } = useTheme();
  const { devices } = useCallSession();
  const { invite } = useInvite(seat.meeting);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [subtitles, setSubtitles] = useState(false);
  const [overlay, setOverlay] = useState<'participants' | 'captions' | 'leave'>();
  const [correcting, setCorrecting] = useState<string>();
  const hasCaptions = useCaptions(({ strip }) => strip.ids.length > 0);
  const close = () => setOverlay(undefined);
  const captionActions = { onOptions: () => setOverlay('captions'), onCorrect: setCorrecting };
  const subtitlesOnly = subtitles && width < WIDE;
  const sideways = height < LOW && width > height;

  usePrepareScript();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => devices.enterCall(), [devices]);
  useLeaveGuard(() => (subtitlesOnly ? setSubtitles(false) : setOverlay('leave')));

  return (
    <View
      role="main"
      className="flex-1 gap-2"
      style={{
        backgroundColor: colors.background,
        paddingTop: insets.top + 8,
        paddingBottom: insets.bottom + 12,
        paddingLeft: insets.left + 8,
        paddingRight: insets.right + 8,
      }}
    >
      <ConnectionBanner />
      <DeviceBanner />
      <WaitingPrompt onView={() => setOverlay('participants')} />
      <View className="flex-1 flex-row gap-2">
        {!subtitlesOnly && (
          <View className={`flex-1 gap-2 ${sideways ? 'flex-row' : ''}`}>
            <Stage seat={seat} />
            <View className={`gap-2 ${sideways ? 'flex-1' : ''}`}>
              {/* An empty strip says it itself. */}
              {hasCaptions && <CaptionStatusBanner />}
              <CaptionStrip beside={sideways} {...captionActions} />
            </View>
          </View>
        )}
        {subtitles && (
          <View className={subtitlesOnly ? 'flex-1' : 'w-[400px]'}>
            <SubtitlesPane meeting={seat.meeting} {...captionActions} onClose={() => setSubtitles(false)} />
          </View>
        )}
      </View>
      <Toolbar
        subtitlesOpen={subtitles}
        onSubtitles={() => setSubtitles(!subtitles)}
        onParticipants={() => setOverlay('participants')}
        onInvite={invite}
        onLeave={() => setOverlay('leave')}
      />
      <CaptionAnnouncer />
      <CaptionOptions visible={overlay === 'captions'} seat={seat} onClose={close} />
      {correcting !== undefined && <CorrectionSheet lineId={correcting} onClose={() => setCorrecting(undefined)} />}
      <ParticipantsSheet visible={overlay === 'participants'} seat={seat} onClose={close} />
      <LeaveDialog visible={overlay === 'leave'} isHost={seat.self.role === 'host'} onClose={close} />
    </View>
  );
}
