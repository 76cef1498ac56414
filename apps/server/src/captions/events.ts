import { type CaptionLine, type Meeting, type Participant, Refusal } from '@mvm/protocol';
import type { Meetings } from '../meetings/meetings.ts';
import { requireLive } from '../meetings/rules.ts';
import type { Api } from '../platform/api.ts';
import type { Captioner } from './captioner/captioner.ts';
import type { Delivery } from './delivery.ts';
import { corrected, withdrawn } from './revisions.ts';

interface Parts {
  meetings: Meetings;
  captioner: Captioner;
  delivery: Delivery;
}

/** Speakers correct and withdraw their own lines. Nobody else can, not even the host. */
export function captionEvents({ event }: Api, { meetings, captioner, delivery }: Parts): void {
  async function reviseOwn(
    speaker: Participant,
    lineId: string,
    change: (line: CaptionLine, meeting: Meeting) => CaptionLine | undefined,
  ) {
    const meeting = await meetings.get(speaker.meetingId);
    requireLive(meeting);
    return delivery.revise(meeting.id, lineId, (line) => {
      if (!line) throw new Refusal('line_not_found');
      if (line.speakerParticipantId !== speaker.id) throw new Refusal('forbidden');
      return change(line, meeting);
    });
  }

  event('caption.correct', 'joined', async (speaker, { lineId, text }) => {
    const revised = await reviseOwn(speaker, lineId, (line, { languages }) => {
      if (line.withdrawn) throw new Refusal('line_not_found');
      const correction = corrected(line, text, languages);
      return correction.sourceText === line.sourceText ? undefined : correction;
    });
    if (revised) captioner.retranslate(revised);
  });

  event('caption.withdraw', 'joined', (speaker, { lineId }) =>
    reviseOwn(speaker, lineId, (line) => (line.withdrawn ? undefined : withdrawn(line))),
  );
}
