import { gapLine, type LanguageCode, LANGUAGES } from '@mvm/protocol';
import type { APIRequestContext, Page, WebSocketRoute } from '@playwright/test';
import { openDatabase } from '../../apps/server/src/platform/database/database.ts';
import { openLink } from './call.ts';
import { button, newHost } from './hosting.ts';

const PAGE_SIZE = 500;
const NAMES = ['Aiko', 'Wei'];

interface Joining {
  reads?: LanguageCode;
  stage?: 'full' | 'folded';
  /** Their ids. */
  speakers?: string[];
}

/** Puts final lines where the server keeps them, in this order. */
export async function storeLines(dataDir: string, lines: { id: string; meetingId: string }[]) {
  const db = await openDatabase({ dataDir });
  const firstSentAt = new Date(0).toISOString();
  const rows = lines.map((line, index) => {
    return { meetingId: line.meetingId, id: line.id, cursor: index + 1, firstSentAt, line: JSON.stringify(line) };
  });
  while (rows.length > 0) {
    const insertion = db.insertInto('captionLines').values(rows.splice(0, PAGE_SIZE));
    await insertion.onConflict((conflict) => conflict.doNothing()).execute();
  }
  await db.destroy();
}

/**
 * A real meeting whose captions are slipped into the page's socket and history, so that the screens meet lines that
 * speech can't give on demand. `say` before `join`, or after `cut`, reaches the history only.
 */
export async function scriptedMeeting(request: APIRequestContext, page: Page, languages = ['en', 'ja', 'zh']) {
  const account = await newHost(request);
  const { id, code } = await account.create({ languages });
  await account.send('POST', `/meetings/${id}/start`);

  let socket: WebSocketRoute | undefined;
  let transcribing: true | undefined;
  const changes: { id: string; meetingId: string }[] = [];
  const emit = (...event: unknown[]) => socket?.send(`42${JSON.stringify(event)}`);
  await page.routeWebSocket(/socket\.io/, (route) => {
    route.connectToServer();
    socket = route;
  });
  await page.route(/\/meetings\/[^/]+\/captions/, (route) => {
    const after = Number(new URL(route.request().url()).searchParams.get('after'));
    const lines = changes.slice(after, after + PAGE_SIZE);
    const cursor = after + lines.length;
    return route.fulfill({ json: { lines, cursor, more: cursor < changes.length, transcribing } });
  });

  function say(number: number, sourceText: string, fields = {}) {
    const line = {
      id: `line-${number}`,
      meetingId: id,
      speakerParticipantId: 'Aiko',
      sourceLanguage: 'ja',
      sourceText,
      translations: {},
      isFinal: true,
      offsetMs: number * 1000,
      uncertain: false,
      ...fields,
    };
    if (line.isFinal) emit('caption.final', line, changes.push(line));
    else emit('caption.partial', line);
  }

  return {
    emit,
    say,
    sayNumber: (number: number) => say(number, `文${number}`, { translations: { en: `Line ${number}` } }),
    gap: (number: number, gap: Parameters<typeof gapLine>[1]) =>
      say(
        number,
        '',
        gapLine({ id: `line-${number}`, meetingId: id, speakerParticipantId: 'Aiko', offsetMs: number * 1000 }, gap),
      ),
    /** Saved files are written by the server, which has yet to hear of these lines. */
    store: ({ dataDir }: { dataDir: string }) => storeLines(dataDir, changes),
    setTranscribing: (isSo: boolean) => (transcribing = isSo || undefined),
    /** With a `full` stage the reader is alone and sees the invitation. With a `folded` one, only the speakers' names. */
    async join({ reads = 'en', stage = 'full', speakers = NAMES }: Joining = {}) {
      await openLink(page, code, 'Sam');
      await page.getByRole('radio', { name: LANGUAGES[reads].nativeName }).filter({ visible: true }).click();
      await button(page, 'Just listen and read').click();
      await page.getByTestId('alone-invitation').waitFor();
      speakers.forEach((speakerId, index) => {
        const [displayName, joinedAt] = [NAMES[index % NAMES.length], new Date(Date.now() + index).toISOString()];
        const status = stage === 'full' ? 'left' : 'joined';
        emit('participant.update', {
          id: speakerId,
          displayName,
          role: 'attendee',
          captionLanguage: reads,
          status,
          joinedAt,
        });
      });
    },
    async cut() {
      const closing = socket?.close();
      socket = undefined;
      await closing;
    },
    end: () => account.send('POST', `/meetings/${id}/end`),
  };
}
