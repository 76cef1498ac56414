import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { CallSession } from '@/features/call/call-session';
import { CallContext } from '@/features/call/hooks/use-call';
import { useRetryWhenOnline } from '@/features/call/hooks/use-retry-when-online';
import { followPhone } from '@/features/call/phone/follow-phone';
import { isKeptOut } from '@/features/call/state/call-state';
import type { CallEntry } from '@/state/call-entry';
import './catalogues';
import { EndedScreen } from './ended';
import { KeptOutScreen } from './kept-out';
import { MeetingScreen } from './meeting';
import { PrejoinScreen } from './prejoin';
import { WaitingScreen } from './waiting';

export { RecordsScreen } from './records';
export { TermsScreen } from './terms';

interface Props {
  entry: CallEntry;
  /** Goes to Home. */
  onExit: () => void;
  /** Goes back from Pre-join. */
  onBack: () => void;
}

/** The app's one lazy import: everything from Pre-join to Meeting ended. */
export default function CallScreens({ entry, onExit, onBack }: Props) {
  const [session, setSession] = useState(() => new CallSession(entry));
  const phase = useStore(session.call.store, (state) => state.phase);
  useRetryWhenOnline(session.call);
  useEffect(() => followPhone(session.call, session.devices), [session]);
  useEffect(() => session.followSignIn(), [session]);
  useEffect(() => session.followLink(setSession), [session]);
  useEffect(() => {
    session.enterUnaided();
    return () => session.close();
  }, [session]);

  return (
    <CallContext value={session}>
      {(phase.name === 'prejoin' || phase.name === 'joining') && <PrejoinScreen phase={phase} onBack={onBack} />}
      {phase.name === 'waiting' && <WaitingScreen seat={phase.seat} awaiting={phase.awaiting} />}
      {phase.name === 'meeting' && <MeetingScreen seat={phase.seat} />}
      {phase.name === 'over' && isKeptOut(phase) && <KeptOutScreen phase={phase} onExit={onExit} />}
      {phase.name === 'over' && !isKeptOut(phase) && <EndedScreen phase={phase} onExit={onExit} />}
    </CallContext>
  );
}
