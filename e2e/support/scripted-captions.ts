import { gapLine } from '@mvm/protocol';
import type { APIRequestContext, Page, WebSocketRoute } from '@playwright/test';
import { joinToRead } from './call.ts';
import { expect } from './fixtures.ts';
import { newHost } from './hosting.ts';

const PAGE_SIZE = 500;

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
  const changes: object[] = [];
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
    setTranscribing: (isSo: boolean) => (transcribing = isSo || undefined),
    async join() {
      await joinToRead(page, code, 'Sam');
      await expect(page.getByTestId('alone-invitation')).toBeVisible();
      for (const name of ['Aiko', 'Wei']) {
        const joinedAt = new Date().toISOString();
        emit('participant.update', { id: name, displayName: name, role: 'attendee', status: 'left', joinedAt });
      }
    },
    async cut() {
      const closing = socket?.close();
      socket = undefined;
      await closing;
    },
    end: () => account.send('POST', `/meetings/${id}/end`),
  };
}
