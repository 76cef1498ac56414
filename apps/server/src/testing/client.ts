import { randomUUID } from 'node:crypto';
import { ERRORS, ROUTES } from '@mvm/protocol';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';

export const PASSWORD = 'correct horse battery';

/** What `call` resolves to when it is refused with `code`. */
export const refused = (code) => ({ status: ERRORS[code].status, body: { code, message: expect.any(String) } });

/** The body of `uploadFile`. */
export function fileForm({ name = 'notes.txt', type = 'text/plain', content = 'Hello' } = {}) {
  const form = new FormData();
  form.append('file', new Blob([content], { type }), name);
  return form;
}

/** A step that types at the start of the note. */
export const typing = (text) => ({ stepType: 'replace', from: 1, to: 1, slice: { content: [{ type: 'text', text }] } });

/** Speaks to a server as the app does: over real HTTP and WebSocket connections. */
export class Client {
  constructor(readonly url: string) {}

  async call(name, { token, id, fileId, body, query = '' } = {}) {
    const { method, path } = ROUTES[name];
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(this.url + path.replace(':id', id).replace(':fileId', fileId) + query, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    if (name === 'openFile' && response.ok) return { status, headers, body: Buffer.from(await response.arrayBuffer()) };
    return { status, body: status === 204 ? undefined : await response.json() };
  }

  async ok(name, options) {
    const { status, body } = await this.call(name, options);
    if (status >= 300) throw new Error(`${name} was refused: ${JSON.stringify(body)}`);
    return body;
  }

  signUp(username = randomUUID().slice(0, 18)) {
    return this.ok('signUp', { body: { username, password: PASSWORD } });
  }

  /** A meeting with a new host. `asHost` calls a route on it. */
  async meeting({ start = true, ...settings } = {}) {
    const { token } = await this.signUp();
    const body = { title: 'Weekly sync', languages: ['en', 'ja'], autoAdmit: true, ...settings };
    const created = await this.ok('createMeeting', { token, body });
    const asHost = (name, body?) => this.ok(name, { token, id: created.id, body });
    return { ...(start ? await asHost('startMeeting') : created), hostToken: token, asHost };
  }

  tryJoin({ code }, { token, ...form } = {}) {
    return this.call('joinMeeting', { token, body: { code, displayName: 'Aiko', captionLanguage: 'en', ...form } });
  }

  /** A seat, which is also the `token` and `id` of a seat's routes. */
  async join(meeting, form?) {
    const { status, body } = await this.tryJoin(meeting, form);
    if (status !== 200) throw new Error(`Joining was refused: ${JSON.stringify(body)}`);
    return { ...body, id: meeting.id };
  }

  /** Joins and connects. */
  async enter(meeting, form?) {
    const seat = await this.join(meeting, form);
    return { ...seat, ...(await this.connect(seat)) };
  }

  enterAsHost(meeting) {
    return this.enter(meeting, { token: meeting.hostToken, displayName: 'Host' });
  }

  /** Resolves with the first snapshot, or rejects with the server's `{code, message}`. */
  async connect({ token }) {
    const socket = io(this.url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
    onTestFinished(() => void socket.close());
    const events = [];
    socket.onAny((name, ...details) => events.push({ name, details }));
    const closed = new Promise((resolve) => socket.once('disconnect', resolve));
    const snapshot = await new Promise((resolve, reject) => {
      socket.once('meeting.snapshot', resolve).once('connect_error', (error) => reject(error.data ?? error));
    });
    const send = (name, payload = {}) => socket.timeout(50_000).emitWithAck(name, payload);
    const received = (name) => events.filter((event) => event.name === name).map(({ details }) => details[0]);
    const readHistory = () => this.call('captionHistory', { token, id: snapshot.meeting.id });
    /** The events of one name, after a round trip has flushed all that the server sent before it. */
    async function heard(name) {
      // Captions are delivered outside the meeting's turn, so no event's answer waits for them. Their history does.
      if (socket.connected && name.startsWith('caption.')) await readHistory();
      if (socket.connected) await Promise.race([send('participant.update').catch(() => {}), closed]);
      return received(name);
    }
    return { socket, snapshot, events, closed, send, heard };
  }
}
