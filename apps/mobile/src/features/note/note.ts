import type { StreamHost } from '@/features/call/state/ports';

export class Note {
  constructor(
    readonly call: StreamHost,
    readonly server: string,
  ) {}
}
