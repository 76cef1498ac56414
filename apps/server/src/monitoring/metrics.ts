import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { CaptionMeasure } from '../captions/captioner/captioner-process.ts';

/** Finest around the promised second. A line counts as late at 3 s. */
const DELAY_BUCKETS_SECONDS = [0.1, 0.2, 0.3, 0.4, 0.5, 0.75, 1, 1.5, 2, 3, 5, 10, 30];

export interface ServerCounts {
  liveMeetings(): Promise<number>;
  sockets(): number;
}

/** One process's figures. No label names a meeting or a person. */
export class Metrics {
  readonly registry = new Registry();

  readonly #delay = new Histogram({
    name: 'mvm_caption_delay_seconds',
    help: 'From the end of speech to each stage of its final line.',
    labelNames: ['stage'],
    buckets: DELAY_BUCKETS_SECONDS,
    registers: [this.registry],
  });
  readonly #queue = new Gauge({
    name: 'mvm_caption_queue_depth',
    help: 'Calls that wait for the models.',
    labelNames: ['urgency'],
    registers: [this.registry],
  });
  readonly #captioned = new Gauge({
    name: 'mvm_captioned_meetings',
    help: 'Meetings that this process captions, by the status that their people see.',
    labelNames: ['status'],
    registers: [this.registry],
  });

  constructor() {
    collectDefaultMetrics({ register: this.registry });
  }

  readonly noteCaptions = (measure: CaptionMeasure): void => {
    if (measure.type === 'delay') {
      this.#delay.observe({ stage: measure.stage }, measure.ms / 1000);
    } else if (measure.type === 'queue') {
      for (const [urgency, depth] of Object.entries(measure.depths)) this.#queue.set({ urgency }, depth);
    } else {
      this.#captioned.reset();
      for (const status of measure.statuses) this.#captioned.inc({ status });
    }
  };

  watchServer(counts: ServerCounts): void {
    this.#count('mvm_live_meetings', 'Live meetings, on all servers together.', () => counts.liveMeetings());
    this.#count('mvm_sockets', "People's connections to this server.", () => counts.sockets());
  }

  #count(name: string, help: string, read: () => number | Promise<number>): void {
    new Gauge({
      name,
      help,
      registers: [this.registry],
      // The other figures matter most just when the database is down.
      async collect() {
        this.set(await Promise.resolve(read()).catch(() => NaN));
      },
    });
  }
}
