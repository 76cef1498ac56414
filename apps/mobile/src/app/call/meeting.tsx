import { useEffect, useState } from 'react';
import { CaptionAnnouncer } from '@/components/captions/caption-announcer';
import { HostLeaveDialog } from '@/components/call/host-leave-dialog';
import { LeaveDialog } from '@/components/call/leave-dialog';
import { CaptionOptions } from '@/components/captions/caption-options';
import { CorrectionSheet } from '@/components/captions/correction-sheet';
import { ChatAnnouncer } from '@/components/chat/chat-announcer';
import { FloatingCaptions } from '@/components/float/floating-captions';
import { Projector } from '@/components/projector/projector';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useLeaveGuard } from '@/features/call/hooks/use-leave-guard';
import { useNotices } from '@/features/call/hooks/use-notices';
import type { PaneName } from '@/features/call/meeting-layout';
import type { Seat } from '@/features/call/state/call-state';
import { useAbsence } from '@/features/captions/hooks/use-absence';
import { usePrepareScript } from '@/features/captions/hooks/use-viewer';
import { useUploadFailures } from '@/features/files/hooks/use-upload-failures';
import { useScreenOn } from '@/hooks/use-screen-on';
import { MeetingRoom } from './meeting-room';

function ProjectorPage({ seat, onClose }: { seat: Seat; onClose: () => void }) {
  useLeaveGuard(onClose);
  return <Projector seat={seat} onClose={onClose} />;
}

export function MeetingScreen({ seat }: { seat: Seat }) {
  const { devices } = useCallSession();
  const [pane, setPane] = useState<PaneName | undefined>(seat.justReads && !seat.projects ? 'subtitles' : undefined);
  const [projecting, setProjecting] = useState(seat.projects ?? false);
  const [overlay, setOverlay] = useState<'captions' | 'leave'>();
  const [correcting, setCorrecting] = useState<string>();
  const close = () => setOverlay(undefined);

  usePrepareScript();
  useNotices();
  useAbsence(seat.self.id);
  useUploadFailures(pane === 'files');
  useScreenOn();
  useEffect(() => devices.enterCall(), [devices]);

  return (
    <>
      {projecting ? (
        <ProjectorPage seat={seat} onClose={() => setProjecting(false)} />
      ) : (
        <MeetingRoom
          seat={seat}
          pane={pane}
          onPane={setPane}
          onOptions={() => setOverlay('captions')}
          onCorrect={setCorrecting}
          onProjector={() => setProjecting(true)}
          onLeave={() => setOverlay('leave')}
        />
      )}
      <CaptionAnnouncer />
      <ChatAnnouncer selfId={seat.self.id} />
      <FloatingCaptions />
      <CaptionOptions visible={overlay === 'captions'} seat={seat} onClose={close} />
      {correcting !== undefined && <CorrectionSheet lineId={correcting} onClose={() => setCorrecting(undefined)} />}
      {seat.self.role === 'host' ? (
        <HostLeaveDialog seat={seat} visible={overlay === 'leave'} onClose={close} />
      ) : (
        <LeaveDialog visible={overlay === 'leave'} onClose={close} />
      )}
    </>
  );
}
