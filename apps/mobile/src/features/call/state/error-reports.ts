import type { ErrorReport } from '@mvm/protocol';
import { stamped, type Report } from '@/utils/error-reports';
import { codeOf, type CallApi, type Clock } from './ports';

/** Enough for several outages, and a bound on what a very long one can pile up. */
const MAX_QUEUED = 50;
/** After the call is over, nothing else would notice that the network is back. This goes on for an hour. */
const RETRY = { everyMs: 30_000, times: 120 };

/** Holds reports while the network is away. A report is built from codes alone, so nothing personal can enter it. */
export class ErrorReports {
  private readonly queue: Report[] = [];
  private sending = false;
  private failures = 0;
  private cancelRetry: (() => void) | undefined;

  constructor(
    private readonly api: Pick<CallApi, 'report'>,
    private readonly clock: Clock,
  ) {}

  add(kind: ErrorReport['kind'], source: string, code: string): void {
    if (this.queue.length >= MAX_QUEUED) return;
    const message = `The call's ${source} failed: ${code}`;
    this.queue.push(stamped({ kind, code: `${source}.${code}`, message }, this.clock.now()));
  }

  async flush(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    this.cancelRetry?.();
    for (let report = this.queue[0]; report; report = this.queue[0]) {
      try {
        await this.api.report(report);
      } catch (error) {
        // A report that the server will never take must not hold up the rest.
        if (codeOf(error) !== 'invalid_request') break;
      }
      this.queue.shift();
    }
    this.sending = false;
    if (this.queue.length === 0) this.failures = 0;
    else if (this.failures++ < RETRY.times) this.cancelRetry = this.clock.after(RETRY.everyMs, () => void this.flush());
  }
}
