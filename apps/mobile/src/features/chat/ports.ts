import type { ChatPage } from '@mvm/protocol';
import { randomUUID } from 'expo-crypto';
import { showToast } from '@/components/ui';
import { i18n } from '@/config/i18n';
import type { SeatKey } from '@/features/call/state/ports';
import { request } from '@/services/api';
import { keptChat } from '@/state/call-entry';
import type { Unsent } from './outbox';

/** What only this device knows of a seat's chat. */
export interface Kept {
  participantId: string;
  unsent: readonly Unsent[];
  draft: string;
  readPosition: number;
}

export interface ChatPorts {
  historyAfter(seat: SeatKey, cursor: number): Promise<ChatPage>;
  newId(): string;
  recall(): Kept | undefined;
  keep(kept: Kept | undefined): void;
  warnOfUnsent(count: number): void;
}

export const chatPortsFor = (server: string): ChatPorts => ({
  historyAfter: ({ meetingId: id, token }, after) =>
    request('chatHistory', { server, token, params: { id }, query: { after } }),
  newId: randomUUID,
  recall() {
    try {
      return JSON.parse(keptChat.read() ?? '') as Kept;
    } catch {
      return undefined;
    }
  },
  keep: (kept) => keptChat.write(kept && JSON.stringify(kept)),
  // The catalogue has not been fetched yet if the chat was never opened.
  warnOfUnsent: (count) =>
    void i18n.loadNamespaces('chat').then(() => showToast(i18n.t('chat:leaving.unsent', { count }))),
});
