import type { CaptionLine, CaptionStatus } from '@mvm/protocol';
import type { Platform } from '../platform/platform.ts';
import { AUDIENCE, type Sockets } from '../platform/realtime/sockets.ts';
import { catchUpHistory } from './added-languages.ts';
import type { Captioner } from './captioner/captioner.ts';
import type { CaptionJobs } from './jobs.ts';
import { Revisions } from './revisions.ts';
import type { Transcript } from './transcript.ts';

interface Parts {
  captioner: Captioner;
  jobs: CaptionJobs;
  transcript: Transcript;
}

/** Puts a speaker's own version in a line's place. Viewers get it at once, and the promise says that it is stored. */
export type Revise = (line: CaptionLine) => Promise<unknown>;

/** Passes what the captioner reports to those who have joined. Nothing on this path waits. */
export function deliverCaptions(platform: Platform, io: Sockets, { captioner, jobs, transcript }: Parts): Revise {
  const { bus } = platform;
  const revisions = new Revisions(platform);
  const viewers = (meetingId: string) => io.to(AUDIENCE.joined(meetingId));

  function onLine(line: CaptionLine) {
    if (!jobs.has(line.meetingId) || revisions.outdates(line)) return;
    if (line.isFinal) viewers(line.meetingId).emit('caption.final', line, transcript.add(line));
    else viewers(line.meetingId).emit('caption.partial', line);
  }
  function onDrop(meetingId: string, lineId: string) {
    viewers(meetingId).emit('caption.drop', lineId);
  }
  function onStatus(meetingId: string, status: CaptionStatus) {
    viewers(meetingId).emit('caption.status', status);
  }

  captioner.on('line', onLine).on('drop', onDrop).on('status', onStatus);

  // A host who connected before the start has missed the changes since.
  bus.on('meeting.changed', (meeting, before) => {
    if (before.state === 'scheduled' && meeting.state === 'live')
      viewers(meeting.id).emit('caption.status', captioner.statusOf(meeting.id));
  });
  bus.on('meeting.changed', async ({ id, languages }, before) => {
    const added = languages.filter((language) => !before.languages.includes(language));
    if (added.length > 0 && jobs.has(id)) await catchUpHistory(id, added, { transcript, captioner, send: onLine });
  });
  bus.on('server.stopping', async () => {
    await jobs.finishAll();
    captioner.off('line', onLine).off('drop', onDrop).off('status', onStatus);
  });

  return (line) => {
    revisions.note(line);
    const { cursor, stored } = transcript.overwrite(line);
    viewers(line.meetingId).emit('caption.final', line, cursor);
    return stored;
  };
}
