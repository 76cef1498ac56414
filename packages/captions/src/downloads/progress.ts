const BAR_CELLS = 24;
/** A log gets a line for each quarter, and a terminal a redraw for each hundredth. */
const STEPS = { log: 4, terminal: 100 };
/** On a slow line, a quarter would be a long silence. */
const LONGEST_SILENCE_MS = 15_000;
/** Smaller files arrive before anyone could read a bar. */
const SHOWN_FROM_BYTES = 5e6;

const megabytes = (bytes: number) => Math.round(bytes / 1e6);

/** A download's progress, on standard error. */
export class Progress {
  /** Downloads run side by side, and only one at a time can redraw the terminal's last line. */
  static #drawing?: Progress;
  #step = -1;
  #shownAt = 0;

  constructor(private readonly name: string) {}

  show(bytes: number, totalBytes: number): void {
    if (totalBytes < SHOWN_FROM_BYTES) return;
    const share = Math.min(1, bytes / totalBytes);
    const step = Math.floor(share * (process.stderr.isTTY ? STEPS.terminal : STEPS.log));
    if (step === this.#step && Date.now() < this.#shownAt + LONGEST_SILENCE_MS) return;
    this.#step = step;
    this.#shownAt = Date.now();
    const amount = `${megabytes(bytes)} of ${megabytes(totalBytes)} MB`;
    if (!process.stderr.isTTY) {
      console.error(`Downloading ${this.name}: ${amount}`);
      return;
    }
    if ((Progress.#drawing ??= this) !== this) return;
    const bar = '█'.repeat(Math.floor(share * BAR_CELLS)).padEnd(BAR_CELLS, '░');
    // A line that wraps can't be redrawn.
    process.stderr.write(`\r${`${bar} ${amount}  ${this.name}`.slice(0, (process.stderr.columns || 80) - 1)}\x1b[K`);
  }

  end(): void {
    if (Progress.#drawing !== this) return;
    Progress.#drawing = undefined;
    process.stderr.write('\n');
  }
}
