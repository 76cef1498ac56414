import type { Meeting } from '@mvm/protocol';
import type { Meetings } from '../meetings/meetings.ts';
import type { Api } from '../platform/api.ts';
import type { Platform } from '../platform/platform.ts';
import { AUDIENCE, type Sockets } from '../platform/realtime/sockets.ts';
import type { Captioner } from './captioner/captioner.ts';
import { catchUpHistory } from './catch-up.ts';
import { Delivery } from './delivery.ts';
import { captionEvents } from './events.ts';
import { Gaps } from './gaps/gaps.ts';
import { Outages } from './gaps/outages.ts';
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
  const transcript = new Transcript(platform);
  const delivery = new Delivery(platform, transcript, captioner, viewersOf);
  const gaps = new Gaps(platform, delivery);
  const jobs = new CaptionJobs(platform, captioner, gaps, meetings.store);
  const outages = new Outages(platform, gaps, captioner, meetings.store);
  const catchUp = ({ id, languages }: Meeting) => catchUpHistory(id, languages, { transcript, captioner, delivery });

  captioner.on('line', (line, addition) => jobs.has(line.meetingId) && delivery.send(line, addition));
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

  captionRoutes(platform, api, { meetings, captioner, transcript, delivery, outages, terms });
  captionEvents(api, { meetings, delivery });

  if (captioner.isShared) return;
  bus.on('server.started', async () => {
    for (const meeting of await meetings.store.live()) await catchUp(meeting);
  });
  bus.on('server.stopping', () => jobs.finishAll());
}
