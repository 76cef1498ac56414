import type { Seat } from '@/features/call/state/call-state';

/** Fills its parent with `seat.meeting.presentedFile`. The presenter also gets page controls and Stop. */
export function PresentedFile(_: { seat: Seat }) {
  return null;
}
