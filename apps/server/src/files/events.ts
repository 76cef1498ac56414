import { isPresenter, presentationOf, Refusal } from '@mvm/protocol';
import type { Meetings } from '../meetings/meetings.ts';
import { requireLive } from '../meetings/rules.ts';
import type { Api } from '../platform/api.ts';
import type { FileRecords } from './store.ts';

export function fileEvents({ event }: Api, meetings: Meetings, records: FileRecords): void {
  event('presenter.show', 'joined', async (sender, { file: shown }) => {
    const meeting = await meetings.get(sender.meetingId);
    requireLive(meeting);
    if (!isPresenter(meeting, sender)) throw new Refusal('forbidden');
    if (shown) {
      const file = await records.find(meeting.id, shown.fileId, null);
      if (!file) throw new Refusal('file_not_found');
      if (!presentationOf(file)) throw new Refusal('invalid_request', 'Only an image or a PDF can be presented');
    }
    await meetings.present(meeting, shown);
  });
}
