import { toTraditional } from '@mvm/captions';
import { describeExport, noteLines, noteText, transcriptParts } from '@mvm/protocol/transcript';
import type { Export, MeetingRecord } from '@mvm/protocol/transcript';
import { giveWay } from '../platform/give-way.ts';
import type { Contents } from './contents.ts';
import { pageParts } from './page/page.ts';

export interface Written {
  name: string;
  mimeType: string;
  bytes: Buffer;
}

/** Made when first needed, since its dictionaries take a while to load. */
let traditional: ((text: string) => string) | undefined;

async function partsOf(contents: Contents, meeting: MeetingRecord, request: Export): Promise<Iterable<string>> {
  if (request.kind === 'note') return [noteText(noteLines(await contents.note()))];
  const spoken = {
    ...(await contents.captions()),
    names: new Map((await contents.people()).map(({ id, displayName }) => [id, displayName])),
    convertChinese: request.traditionalChinese ? (traditional ??= toTraditional('tw')) : undefined,
  };
  if (request.kind !== 'html') return transcriptParts(meeting, request, spoken);
  return pageParts(meeting, request, {
    ...spoken,
    chat: await contents.chat(),
    noteJson: meeting.until ? undefined : await contents.note(),
    files: await contents.files(),
  });
}

/** Writes a file from what the meeting holds now. */
export async function writeExport(contents: Contents, request: Export): Promise<Written> {
  const meeting = await contents.meeting();
  let text = '';
  for (const part of await partsOf(contents, meeting, request)) {
    text += part;
    await giveWay();
  }
  return { ...describeExport(meeting, request), bytes: Buffer.from(text) };
}
