import type { Seat } from '@/features/call/state/call-state';

export function FilesPane(_: { seat: Seat; onOpenNote: () => void; onClose: () => void }) {
  return null;
}
