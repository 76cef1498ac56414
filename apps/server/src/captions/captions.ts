import type { Meeting } from '@mvm/protocol';
import type { Meetings } from '../meetings/meetings.ts';
import type { Api } from '../platform/api.ts';
import type { Platform } from '../platform/platform.ts';
import { AUDIENCE, type Sockets } from '../platform/realtime/sockets.ts';
import type { Captioner } from './captioner/captioner.ts';
import { catchUpHistory } from './catch-up.ts';
import { Delivery } from './delivery.ts';
import { captionEvents } from './events.ts';
import { CaptionJobs } from './jobs.ts';
import { captionRoutes } from './routes.ts';
import type { Terms } from './terms.ts';
import { Transcript } from './transcript.ts';

interface Parts {
  io: Sockets;
  meetings: Meetings;
  captioner: Captioner;
  terms: Terms;
}

/** Sends the captioner to live meetings, and what it reports to those who have joined. */
export function addCaptions(platform: Platform, api: Api, { io, meetings, captioner, terms }: Parts): void {
  const { bus } = platform;
  const viewersOf = (meetingId: string) => io.to(AUDIENCE.joined(meetingId));
  const jobs = new CaptionJobs(platform, captioner, meetings.store);
  const transcript = new Transcript(platform);
  const delivery = new Delivery(platform, transcript, viewersOf);
  const catchUp = ({ id, languages }: Meeting) => catchUpHistory(id, languages, { transcript, captioner, delivery });

  captioner.on('line', (line) => jobs.has(line.meetingId) && delivery.send(line));
  captioner.on('drop', (meetingId, lineId) => delivery.drop(meetingId, lineId));
  captioner.on('status', (meetingId, status) => {
    // Each server learns of it for itself.
    void delivery.flush(meetingId).then(() => viewersOf(meetingId).local.emit('caption.status', status));
  });

  // A host who connected before the start has missed the changes since.
  bus.onEveryServer('meeting.changed', ({ id, state }, before) => {
    if (before.state === 'scheduled' && state === 'live')
      viewersOf(id).local.emit('caption.status', captioner.statusOf(id));
  });
  bus.on('meeting.changed', async (meeting, before) => {
    const gainsLanguage = meeting.languages.some((language) => !before.languages.includes(language));
    if (meeting.state === 'live' && gainsLanguage) await catchUp(meeting);
  });
  bus.on('meeting.ending', ({ id }) => delivery.flush(id));

  captionRoutes(platform, api, { meetings, transcript, delivery, terms });
  captionEvents(api, { meetings, delivery, captioner });

  if (captioner.isShared) return;
  bus.on('server.started', async () => {
    for (const meeting of await meetings.store.live()) await catchUp(meeting);
  });
  bus.on('server.stopping', () => jobs.finishAll());
}
