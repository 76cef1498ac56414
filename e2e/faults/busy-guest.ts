import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { apiAt } from '../../bench/api.ts';

const FILE_BYTES = 1024 * 1024;

class Refused extends Error {}

/**
 * A guest who writes far faster than a person, so that a crash comes in the middle of a write. Like the app, it repeats
 * what got no answer, under the same id. It remembers all that the server has confirmed or shown to it.
 */
export async function busyGuest(url: string, { id, code }: { id: string; code: string }) {
  const { socket, token } = await apiAt(url).enter(code, 'Busy', 'ja');
  socket.io.reconnectionDelay(200).reconnectionDelayMax(200);
  const confirmed = { messages: [], files: [], lines: new Map(), noteVersions: [] };
  socket.on('caption.final', (line) => !line.gap && confirmed.lines.set(line.id, line));
  socket.on('note.update', ({ version }) => confirmed.noteVersions.push(version));

  async function request(path: string, init = {}) {
    const headers = { authorization: `Bearer ${token}` };
    const response = await fetch(`${url}/meetings/${id}/${path}`, { ...init, headers });
    if (!response.ok) throw new Refused(`${path}: ${await response.text()}`);
    return response;
  }

  async function untilAnswered(send) {
    while (socket.active) {
      const answer = await send().catch((error) => (error instanceof Refused ? Promise.reject(error) : sleep(200)));
      if (answer) return answer;
    }
  }

  return {
    confirmed,
    read: async (path: string) => (await request(path)).json(),
    download: async (fileId: string) => Buffer.from(await (await request(`files/${fileId}`)).arrayBuffer()),
    async history(path: 'chat' | 'captions') {
      const items = [];
      for (let page = { cursor: 0, more: true }; page.more;) {
        page = await (await request(`${path}?after=${page.cursor}`)).json();
        items.push(...(page.messages ?? page.lines));
      }
      return items;
    },
    async chat() {
      const message = { id: randomUUID(), text: `${confirmed.messages.length}` };
      const answer = await untilAnswered(() => socket.timeout(5000).emitWithAck('chat.send', message));
      if (answer?.ok) confirmed.messages.push(message.text);
    },
    async upload() {
      const [bytes, body, uploadId] = [randomBytes(FILE_BYTES), new FormData(), randomUUID()];
      body.append('file', new Blob([bytes]), 'data.bin');
      const send = async () => (await request(`files?uploadId=${uploadId}`, { method: 'POST', body })).json();
      confirmed.files.push({ ...(await untilAnswered(send)), bytes });
    },
    close: () => void socket.close(),
  };
}
