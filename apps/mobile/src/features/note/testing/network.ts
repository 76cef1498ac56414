import { applySave, EMPTY_NOTE_JSON, parseNote } from '@mvm/protocol/note';
import { ApiError } from '@/services/api/errors';

const asJson = (value) => JSON.parse(JSON.stringify(value));

/** Carries things one way, in order, when told to. */
export class Wire {
  private readonly waiting = [];

  get isBusy() {
    return this.waiting.length > 0;
  }

  send(message, receive) {
    const copy = asJson(message);
    this.waiting.push(() => receive(copy));
  }

  deliver(count = Infinity) {
    for (let left = count; left > 0 && this.isBusy; left--) this.waiting.shift()();
  }
}

/** The server's own rules for a save, over a note in memory. Its pages of steps are short, so that there are many. */
export class NoteServer {
  note = { meetingId: 'meeting', contentJson: EMPTY_NOTE_JSON, version: 0, updatedBy: null, updatedAt: null };
  steps = [];
  saves = [];
  /** If set, the answer to every save. */
  refusal;
  readonly lines = [];

  /** The steps before this version have been dropped. */
  oldest = 0;

  stepsAfter = (version) => (version < this.oldest ? [] : this.steps.slice(version, version + 5));

  read(after) {
    return after === undefined ? this.note : { ...this.note, steps: this.stepsAfter(after) };
  }

  save(from, request) {
    this.saves.push(request);
    if (this.refusal) return this.refusal;
    try {
      const doc = parseNote(this.note.contentJson);
      const { contentJson, version, steps } = applySave({ doc, version: this.note.version }, request);
      const edit = { updatedBy: from.name, updatedAt: new Date().toISOString() };
      this.note = { ...this.note, contentJson, version, ...edit };
      this.steps.push(...steps);
      for (const line of this.lines) line.emit('note.update', { version: request.version, steps, ...edit });
      return 'ok';
    } catch ({ code }) {
      const { version } = request;
      if (code === 'note_outdated')
        from.emit('note.conflict', { ...this.note, version, steps: this.stepsAfter(version) });
      return code;
    }
  }
}

/** One person's call, as the note sees it. What was sent before a drop may still arrive, but is never answered. */
export class Line {
  readonly up = new Wire();
  readonly down = new Wire();
  /** Answers to requests, which keep no order with the socket's events. */
  readonly http = new Wire();
  private stream;
  private socket;

  constructor(
    readonly name,
    private readonly server,
  ) {
    server.lines.push(this);
  }

  follow(stream) {
    this.stream = stream;
  }

  connect() {
    if (this.socket) return;
    this.socket = { unanswered: [] };
    void this.stream.catchUp({ meetingId: 'meeting', token: this.name });
  }

  drop() {
    for (const reject of this.socket?.unanswered ?? []) reject(new ApiError('timeout'));
    this.socket = undefined;
    this.stream.interrupt();
  }

  emit(name, payload) {
    const { socket } = this;
    if (socket) this.down.send(payload, (copy) => socket === this.socket && this.stream.handlers[name](copy));
  }

  ask(_name, payload) {
    const { socket } = this;
    if (!socket) return Promise.reject(new ApiError('unreachable'));
    return new Promise((resolve, reject) => {
      socket.unanswered.push(reject);
      this.up.send(payload, (request) =>
        this.down.send(this.server.save(this, request), (code) =>
          code === 'ok' ? resolve() : reject(new ApiError(code)),
        ),
      );
    });
  }

  getNote({ after }) {
    return new Promise((resolve) => this.http.send(this.server.read(after), resolve));
  }
}
