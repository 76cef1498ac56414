import { deviceStorage } from '@/services/storage';
import type { DraftJson } from './messages';

export const DRAFTS_KEY = 'mvm.note-drafts';

/** Typing that the server has not confirmed. Each open call has its own, since two tabs share the storage. */
export interface KeptDraft {
  owner: string;
  meetingId: string;
  untilMs: number;
  draft: DraftJson;
}

let lastChange: Promise<unknown> = Promise.resolve();

async function read(): Promise<KeptDraft[]> {
  try {
    const drafts = JSON.parse((await deviceStorage.getItem(DRAFTS_KEY)) ?? '[]') as KeptDraft[];
    return drafts.filter(({ untilMs }) => untilMs > Date.now());
  } catch {
    return [];
  }
}

/** Every change also drops what has expired. If the storage fails, the typing is still in memory. */
function change(edit: (drafts: KeptDraft[]) => KeptDraft[]): Promise<unknown> {
  lastChange = lastChange
    .then(async () => {
      const drafts = edit(await read());
      await (drafts.length > 0
        ? deviceStorage.setItem(DRAFTS_KEY, JSON.stringify(drafts))
        : deviceStorage.removeItem(DRAFTS_KEY));
    })
    .catch(() => undefined);
  return lastChange;
}

export const dropExpiredDrafts = (): void => void change((drafts) => drafts);
export const dropAllDrafts = (): void => void change(() => []);

/** Keeps one call's unsaved typing on the device, through a reload or the app's end. */
export class DraftKeeper {
  private readonly owner = Math.random().toString(36).slice(2);
  private isKeeping = false;
  private isWaiting = false;

  /** `current` gives nothing once all is saved. */
  constructor(private readonly current: () => Omit<KeptDraft, 'owner'> | undefined) {}

  /** Takes over what an earlier visit to the meeting left unsaved. */
  async adopt(meetingId: string): Promise<DraftJson | undefined> {
    let left: KeptDraft | undefined;
    await change((drafts) => {
      left = drafts.find((kept) => kept.meetingId === meetingId);
      return drafts.map((kept) => (kept === left ? { ...kept, owner: this.owner } : kept));
    });
    this.isKeeping = left !== undefined;
    return left?.draft;
  }

  /** Keys that come faster than the storage writes go together. */
  update(isSaved: boolean): void {
    if (this.isWaiting || (isSaved && !this.isKeeping)) return;
    this.isWaiting = true;
    void change((drafts) => {
      this.isWaiting = false;
      const own = this.current();
      this.isKeeping = own !== undefined;
      const others = drafts.filter(({ owner }) => owner !== this.owner);
      return own ? [...others, { ...own, owner: this.owner }] : others;
    });
  }
}
