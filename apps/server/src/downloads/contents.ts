import type { CaptionLine, ChatMessage, Participant, SharedFile } from '@mvm/protocol';
import type { MeetingRecord } from '@mvm/protocol/transcript';
import type { Member } from '../platform/callers.ts';
import { giveWay } from '../platform/give-way.ts';
import type { AddRoute } from '../platform/http/route.ts';
import type { Download } from '../platform/http/download.ts';

/** All that one member may read of a meeting. It comes from their own routes, so a saved file can hold nothing more. */
export class Contents {
  private readonly call;

  constructor(
    private readonly route: AddRoute,
    caller: Member,
  ) {
    this.call = { caller, params: { id: caller.meetingId }, query: undefined };
  }

  meeting(): Promise<MeetingRecord> {
    return this.route.read('getRecord', this.call);
  }

  people(): Promise<Participant[]> {
    return this.route.read('listParticipants', this.call);
  }

  files(): Promise<SharedFile[]> {
    return this.route.read('listFiles', this.call);
  }

  file(fileId: string): Promise<Download> {
    return this.route.read('openFile', { ...this.call, params: { ...this.call.params, fileId } });
  }

  async note(): Promise<string> {
    return (await this.route.read('getNote', { ...this.call, query: {} })).contentJson;
  }

  async isTranscribing(): Promise<boolean> {
    return (await this.captionsAfter(Number.MAX_SAFE_INTEGER)).transcribing ?? false;
  }

  async captions(): Promise<{ lines: CaptionLine[]; transcribing: boolean }> {
    const pages = await allPages((after) => this.captionsAfter(after));
    return {
      lines: latestOfEach(
        pages.flatMap(({ lines }) => lines),
        ({ id }) => id,
      ),
      transcribing: pages.at(-1)?.transcribing ?? false,
    };
  }

  async chat(): Promise<ChatMessage[]> {
    const pages = await allPages((after) => this.route.read('chatHistory', { ...this.call, query: { after } }));
    const messages = latestOfEach(
      pages.flatMap(({ messages }) => messages),
      ({ position }) => position,
    );
    return messages.sort((a, b) => a.position - b.position);
  }

  private captionsAfter(after: number) {
    return this.route.read('captionHistory', { ...this.call, query: { after } });
  }
}

async function allPages<Page extends { cursor: number; more: boolean }>(pageAfter: (cursor: number) => Promise<Page>) {
  const pages = [await pageAfter(0)];
  for (let last = pages[0]; last?.more; last = pages.at(-1)) {
    await giveWay();
    pages.push(await pageAfter(last.cursor));
  }
  return pages;
}

/** Whatever changes between two pages comes twice. */
const latestOfEach = <Item>(items: Item[], keyOf: (item: Item) => unknown): Item[] => [
  ...new Map(items.map((item) => [keyOf(item), item])).values(),
];
