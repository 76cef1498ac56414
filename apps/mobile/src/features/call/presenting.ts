import { isPresenter } from '@mvm/protocol';
import type { ScreenShare } from './media/screen-share';
import type { Call } from './state/call';
import { seatOf } from './state/call-state';

/** Only the presenter shares, and the stage holds one thing: their screen or a file, whichever they chose last. */
export function governScreenShare(call: Call, screen: Pick<ScreenShare, 'store' | 'stop'>): void {
  call.store.subscribe(({ phase }, before) => {
    if (phase === before.phase) return;
    const seat = seatOf(phase);
    const fileWentUp = seat?.meeting.presentedFile && !seatOf(before.phase)?.meeting.presentedFile;
    if (!seat || !isPresenter(seat.meeting, seat.self) || fileWentUp) screen.stop();
  });

  screen.store.subscribe((share) => {
    if (share.status === 'failed' && share.problem !== 'unsupported') call.report('media', 'screen', share.problem);
    if (share.status !== 'on') return;
    call.turnOnMedia();
    if (!call.seat?.meeting.presentedFile) return;
    call.ask('presenter.show', { file: null }).catch(() => screen.stop('publish_failed'));
  });
}
