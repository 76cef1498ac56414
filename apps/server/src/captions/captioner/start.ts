import { EventEmitter } from 'node:events';
import { type Addition, Child, type Pair, type TranslationRequest } from '@mvm/captions';
import { type CaptionLine, type CaptionStatus, LANGUAGE_CODES, type LanguageCode } from '@mvm/protocol';
import type { CaptionerApi, CaptionerNotice, CaptionerSetup, CaptionMeasure } from './captioner-process.ts';
import type { Captioner, CaptionerEvents, CaptionJob } from './captioner.ts';
import { pairsWithin } from './pairs.ts';
import { UnfinishedLines } from './unfinished-lines.ts';

/** Releasing a meeting waits for its whole backlog. The models, which are what may hang, have limits of their own. */
const CALL_LIMIT_MS = 10 * 60_000;

interface CaptionerOptions extends CaptionerSetup {
  /** One line for the operator. The call goes on regardless. */
  onProblem: (message: string) => void;
  onMeasure?: (measure: CaptionMeasure) => void;
}

/** The server's end of the captioner's process. */
class ChildCaptioner extends EventEmitter<CaptionerEvents> implements Captioner {
  /** Resolves once captions work, or are known not to for now. */
  readonly settled: Promise<void>;
  readonly #child: Child<CaptionerApi, CaptionerNotice>;
  readonly #jobs = new Map<string, CaptionJob>();
  readonly #unfinished = new UnfinishedLines();
  readonly #onProblem: CaptionerOptions['onProblem'];
  readonly #onMeasure: CaptionerOptions['onMeasure'];
  #general: CaptionStatus = 'starting';
  #statuses = new Map<string, CaptionStatus>();
  #translates: { languages: readonly LanguageCode[]; untranslated: Pair[] } = {
    languages: LANGUAGE_CODES,
    untranslated: [],
  };
  #isUp = false;
  #closed = false;

  constructor({ onProblem, onMeasure, ...setup }: CaptionerOptions) {
    super();
    this.#onProblem = onProblem;
    this.#onMeasure = onMeasure;
    this.#child = new Child(new URL('captioner-process.ts', import.meta.url), {
      setup,
      callLimitMs: CALL_LIMIT_MS,
      // Otherwise LiveKit's SDK logs at debug level, with addresses and tokens.
      env: { NODE_ENV: 'production' },
    });
    this.#child.on('notice', (notice) => this.#receive(notice));
    this.#child.on('down', () => this.#wentDown());
    this.#child.on('up', () => this.#cameUp());
    this.#child.on('stuck', (message) => this.#failed(message));
    this.settled = new Promise((resolve) => this.#child.once('up', resolve).once('stuck', () => resolve()));
    this.#child.keepStarting();
  }

  statusOf(meetingId: string): CaptionStatus {
    return this.#statuses.get(meetingId) ?? this.#general;
  }

  follow(job: CaptionJob): void {
    this.#jobs.set(job.meetingId, job);
    // A call fails only with the process, whose successor is given every job.
    if (this.#isUp) this.#child.call('follow', job).catch(() => undefined);
  }

  retranslate(line: CaptionLine): void {
    const job = this.#jobs.get(line.meetingId);
    if (!job) return;
    this.#unfinished.note(line, false);
    if (this.#isUp) this.#child.call('retranslate', { line, job }).catch(() => undefined);
    else if (this.#general === 'unavailable') this.#giveUp(({ id }) => id === line.id);
  }

  translate(request: TranslationRequest, meetingId: string): Promise<string | undefined> {
    return this.#child.call('translate', { request, meetingId });
  }

  languages(): readonly LanguageCode[] {
    return this.#translates.languages;
  }

  untranslated(languages: readonly LanguageCode[]): Pair[] {
    return pairsWithin(languages, this.#translates.untranslated);
  }

  expect(languages: readonly LanguageCode[]): void {
    if (this.#isUp) this.#child.call('expect', languages).catch(() => undefined);
  }

  async release(meetingId: string): Promise<void> {
    if (this.#isUp) await this.#child.call('release', meetingId).catch(() => undefined);
    this.#giveUp((line) => line.meetingId === meetingId);
    this.#jobs.delete(meetingId);
  }

  /** Whoever followed a meeting has released it by now, and marked what it didn't wait for. */
  async close(): Promise<void> {
    this.#closed = true;
    this.removeAllListeners();
    await this.#child.close();
  }

  #cameUp(): void {
    this.#isUp = true;
    for (const job of this.#jobs.values()) this.follow(job);
    for (const line of this.#unfinished.all) this.retranslate(line);
  }

  #wentDown(): void {
    this.#isUp = false;
    this.#onProblem('The captioner stopped, and is being started again.');
    if (this.#general !== 'unavailable') this.#setStatus('starting');
    // Final lines wait for the successor to translate them.
    this.#giveUp(({ isFinal }) => !isFinal);
  }

  #failed(message: string): void {
    if (!this.#closed && this.#general !== 'unavailable') this.#onProblem(message);
    this.#setStatus('unavailable');
    this.#giveUp(() => true);
  }

  #receive(notice: CaptionerNotice): void {
    if (notice.type === 'line') this.#report(notice.line, notice.addition);
    else if (notice.type === 'hearing') this.emit('hearing', notice.meetingId, notice.hearing);
    else if (notice.type === 'drop') this.#drop(notice.meetingId, notice.lineId);
    else if (notice.type === 'status') this.#setStatus(notice.general, notice.meetings);
    else if (notice.type === 'translates') this.#translates = notice;
    else if (notice.type === 'measure') this.#onMeasure?.(notice.measure);
    else this.#onProblem(notice.message);
  }

  #report(line: CaptionLine, addition?: Addition): void {
    const isFinished = line.isFinal && this.#missing(line).length === (line.untranslated?.length ?? 0);
    this.#unfinished.note(line, isFinished, addition);
    this.emit('line', line, addition);
  }

  #drop(meetingId: string, lineId: string): void {
    this.#unfinished.drop(lineId);
    this.emit('drop', meetingId, lineId);
  }

  #missing(line: CaptionLine): LanguageCode[] {
    const languages = line.uncertain ? [] : (this.#jobs.get(line.meetingId)?.languages ?? []);
    return languages.filter((language) => language !== line.sourceLanguage && !(language in line.translations));
  }

  /** Tells viewers that no more will come of these lines, so that none says "Translating…" for ever. */
  #giveUp(isLost: (line: CaptionLine) => boolean): void {
    for (const line of this.#unfinished.all.filter(isLost)) {
      if (line.isFinal) this.#report({ ...line, untranslated: this.#missing(line) });
      else this.#drop(line.meetingId, line.id);
    }
  }

  #setStatus(general: CaptionStatus, statuses = new Map<string, CaptionStatus>()): void {
    const before = [...this.#jobs.keys()].map((meetingId) => ({ meetingId, status: this.statusOf(meetingId) }));
    this.#general = general;
    this.#statuses = statuses;
    this.#onMeasure?.({ type: 'meetings', statuses: before.map(({ meetingId }) => this.statusOf(meetingId)) });
    for (const { meetingId, status } of before) {
      if (this.statusOf(meetingId) !== status) this.emit('status', meetingId, this.statusOf(meetingId));
    }
  }
}

/** Never throws: if captions can't start, the status says so, `onProblem` says why, and it keeps trying. */
export const startCaptioner = (options: CaptionerOptions) => new ChildCaptioner(options);
