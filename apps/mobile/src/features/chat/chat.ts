import type { StreamHost } from '@/features/call/state/ports';

export class Chat {
  constructor(
    readonly call: StreamHost,
    readonly server: string,
  ) {}
}
