import type { ChatMessage } from '@mvm/protocol';
import type { Platform } from '../platform/platform.ts';

/** For each sender. An older message that still waits stays untranslated: it has long scrolled out of sight. */
export const MAX_BACKLOG = 50;

const channelOf = (senderId: string) => `chat-lane:${senderId}`;

/**
 * Each sender has one message in hand at a time, and their newest goes next. The translator takes a sentence of each
 * text that it holds in turn, so nobody waits for the whole of another's paste.
 */
export class Lanes {
  /** A sender is here for as long as their messages are being worked through. */
  private readonly backlogs = new Map<string, ChatMessage[]>();
  private stopped = false;

  constructor(
    private readonly platform: Platform,
    private readonly translate: (message: ChatMessage) => Promise<void>,
  ) {
    platform.bus.on('server.stopping', () => (this.stopped = true));
  }

  add(message: ChatMessage): void {
    if (!message.language) return;
    const backlog = this.backlogs.get(message.senderParticipantId);
    if (!backlog) void this.workThrough(message.senderParticipantId, [message]);
    else if (backlog.push(message) > MAX_BACKLOG) backlog.shift();
  }

  /** On any server. One that works through a lane listens on its channel, which ends by itself if the server dies. */
  async isBusy(senderId: string): Promise<boolean> {
    return this.backlogs.has(senderId) || (await this.platform.cluster.tell(channelOf(senderId), null)) > 0;
  }

  /** Not a chore, since stopping the server must not wait for a translator. */
  private async workThrough(senderId: string, backlog: ChatMessage[]): Promise<void> {
    const { cluster, log } = this.platform;
    const report = (err: unknown) => {
      if (!this.stopped) log.error({ err }, 'A chat message could not be translated');
    };
    this.backlogs.set(senderId, backlog);
    const stopListening = await cluster.listen(channelOf(senderId), () => undefined).catch(report);
    for (let message = backlog.pop(); message && !this.stopped; message = backlog.pop())
      await this.translate(message).catch(report);
    stopListening?.();
    this.backlogs.delete(senderId);
  }
}
