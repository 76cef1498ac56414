import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { LANGUAGE_CODES } from '@mvm/protocol';
import { pairsWithin } from '../captions/captioner/pairs.ts';

/** A captioner that hears nothing, and says what a test tells it to. */
export class ScriptedCaptioner extends EventEmitter {
  status = 'ready';
  readonly jobs = new Map();
  readonly retranslating = [];
  readonly expected = [];
  declared = LANGUAGE_CODES;
  /** The directions that it can't translate. */
  lacks = [];
  /** Runs while a meeting is being released. */
  lastWords = async () => {};

  /** Answers for typed text. */
  translate = () => Promise.reject(new Error('No translator'));

  languages() {
    return this.declared;
  }

  untranslated(languages) {
    return pairsWithin(languages, this.lacks);
  }

  expect(languages) {
    this.expected.push(languages);
  }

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

  /** The speaker goes on with a line. Gives the longer line and its addition, to be sent again with translations. */
  extend(line, words, fields = {}) {
    const addition = { id: randomUUID(), offsetMs: line.offsetMs + 2000, sourceText: words };
    const longer = { ...line, sourceText: `${line.sourceText} ${words}`, translations: {}, ...fields };
    this.emit('line', { ...line, ...addition, translations: {}, isFinal: false });
    this.emit('line', longer, addition);
    return [longer, addition];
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
