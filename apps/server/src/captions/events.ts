import { type CaptionLine, type Meeting, type Participant, Refusal } from '@mvm/protocol';
import type { Meetings } from '../meetings/meetings.ts';
import { requireLive } from '../meetings/rules.ts';
import type { Api } from '../platform/api.ts';
import type { Delivery } from './delivery.ts';
import { unseenAdditions } from './extensions.ts';
import { corrected, languageOfCorrection, withdrawn } from './revisions.ts';

interface Parts {
  meetings: Meetings;
  delivery: Delivery;
}

/** Speakers correct and withdraw their own lines. Nobody else can, not even the host. */
export function captionEvents({ event }: Api, { meetings, delivery }: Parts): void {
  async function reviseOwn(
    speaker: Participant,
    lineId: string,
    change: (line: CaptionLine, meeting: Meeting) => CaptionLine[] | Promise<CaptionLine[]>,
  ) {
    const meeting = await meetings.get(speaker.meetingId);
    requireLive(meeting);
    return delivery.revise(meeting.id, lineId, (line) => {
      if (!line || line.gap) throw new Refusal('line_not_found');
      if (line.speakerParticipantId !== speaker.id) throw new Refusal('forbidden');
      return change(line, meeting);
    });
  }

  event('caption.correct', 'joined', (speaker, { lineId, text, additionsSeen }) =>
    reviseOwn(speaker, lineId, async (line, { languages }) => {
      if (line.withdrawn) throw new Refusal('line_not_found');
      const language = await languageOfCorrection(line, text, languages, speaker.captionLanguage);
      const correction = corrected(line, text, language);
      if (correction.sourceText === line.sourceText && correction.uncertain === line.uncertain) return [];
      return [...unseenAdditions(line, correction.sourceText, additionsSeen), correction];
    }),
  );

  event('caption.withdraw', 'joined', (speaker, { lineId }) =>
    reviseOwn(speaker, lineId, (line) => (line.withdrawn ? [] : [withdrawn(line)])),
  );
}
