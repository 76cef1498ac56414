import { createStore } from 'zustand/vanilla';
import { failureCode } from '@/services/api/errors';

export interface Unsent {
  id: string;
  text: string;
  status: 'pending' | 'failed';
}

/** This person's messages that the server has not confirmed. They go one at a time, so that they keep their order. */
export class Outbox {
  readonly store = createStore<{ unsent: readonly Unsent[] }>(() => ({ unsent: [] }));
  /** There while the call is connected. What is heard of an earlier connection's send no longer counts. */
  private connection: { busy: boolean } | undefined;

  constructor(
    private readonly deliver: (message: Pick<Unsent, 'id' | 'text'>) => Promise<void>,
    private readonly onFailure: (code: string) => void,
  ) {}

  get unsent(): readonly Unsent[] {
    return this.store.getState().unsent;
  }

  add(messages: readonly Unsent[]): void {
    this.store.setState({ unsent: [...this.unsent, ...messages] });
    void this.flush();
  }

  retry(id: string): void {
    this.mark('pending', (message) => message.id === id);
    void this.flush();
  }

  remove(isGone: (message: Unsent) => boolean): void {
    if (this.unsent.some(isGone)) this.store.setState({ unsent: this.unsent.filter((message) => !isGone(message)) });
  }

  /** From now on, these go only if they are tapped. */
  failAll(): void {
    this.mark('failed', () => true);
  }

  connect(): void {
    this.connection ??= { busy: false };
    void this.flush();
  }

  disconnect(): void {
    this.connection = undefined;
  }

  private async flush(): Promise<void> {
    const { connection } = this;
    const next = this.unsent.find(({ status }) => status === 'pending');
    if (!connection || connection.busy || !next) return;
    const isNext = ({ id }: Unsent) => id === next.id;
    connection.busy = true;
    try {
      await this.deliver({ id: next.id, text: next.text });
      if (connection === this.connection) this.remove(isNext);
    } catch (error) {
      if (connection !== this.connection) return;
      this.mark('failed', isNext);
      this.onFailure(failureCode(error));
    }
    connection.busy = false;
    void this.flush();
  }

  private mark(status: Unsent['status'], matches: (message: Unsent) => boolean): void {
    this.store.setState({
      unsent: this.unsent.map((message) => (matches(message) ? { ...message, status } : message)),
    });
  }
}
