import type { Seat } from '@/features/call/state/call-state';

export function NotePane(_: { seat: Seat; onClose: () => void }) {
  return null;
}
