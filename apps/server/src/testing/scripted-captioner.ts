import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

/** A captioner that hears nothing, and says what a test tells it to. */
export class ScriptedCaptioner extends EventEmitter {
  status = 'ready';
  readonly jobs = new Map();
  readonly retranslating = [];
  /** Runs while a meeting is being released. */
  lastWords = async () => {};

  /** Answers for typed text. */
  translate = async () => undefined;

  statusOf() {
    return this.status;
  }

  follow(job) {
    this.jobs.set(job.meetingId, job);
  }

  retranslate(line) {
    this.retranslating.push(line);
  }

  async release(meetingId) {
    await this.lastWords();
    this.jobs.delete(meetingId);
  }

  say(speaker, sourceText, fields = {}) {
    const line = {
      id: randomUUID(),
      meetingId: speaker.meetingId,
      speakerParticipantId: speaker.id,
      sourceLanguage: 'en',
      sourceText,
      translations: {},
      isFinal: true,
      offsetMs: 0,
      uncertain: false,
      ...fields,
    };
    this.emit('line', line);
    return line;
  }
}
