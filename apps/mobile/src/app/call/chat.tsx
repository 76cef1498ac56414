import type { Seat } from '@/features/call/state/call-state';

export function ChatPane(_: { seat: Seat; onClose: () => void }) {
  return null;
}
