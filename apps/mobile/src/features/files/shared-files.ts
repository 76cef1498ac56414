import type { StreamHost } from '@/features/call/state/ports';

export class SharedFiles {
  constructor(
    readonly call: StreamHost,
    readonly server: string,
  ) {}
}
