import type { PresentedFile } from '@mvm/protocol';
import { createStore } from 'zustand/vanilla';
import { oneAtATime } from '@/services/native/in-turn';

/** The presenter's page runs ahead of the server's, so that a tap counts from the last tap and not the last answer. */
export class PageTurner {
  readonly store;
  /** The server might otherwise finish two requests in the wrong order. */
  private readonly inTurn = oneAtATime();
  private unanswered = 0;

  constructor(
    private shown: PresentedFile,
    private readonly ask: (file: PresentedFile | null) => Promise<void>,
  ) {
    this.store = createStore(() => shown.page);
  }

  /** Takes the server's word, unless it is about to be overtaken. */
  follow(shown: PresentedFile): void {
    this.shown = shown;
    if (this.unanswered === 0) this.store.setState(shown.page);
  }

  async turn(by: number, pages: number): Promise<void> {
    const page = Math.max(1, Math.min(pages, Math.min(pages, this.store.getState()) + by));
    this.store.setState(page);
    this.unanswered++;
    try {
      await this.inTurn(() => this.ask({ fileId: this.shown.fileId, page }));
    } catch (error) {
      if (this.unanswered === 1) this.store.setState(this.shown.page);
      throw error;
    } finally {
      this.unanswered--;
    }
  }

  stop(): Promise<void> {
    return this.inTurn(() => this.ask(null));
  }
}
