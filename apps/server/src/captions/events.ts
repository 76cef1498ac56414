import { type CaptionLine, type Participant, Refusal } from '@mvm/protocol';
import type { Meetings } from '../meetings/meetings.ts';
import { requireLive } from '../meetings/rules.ts';
import type { Api } from '../platform/api.ts';
import type { Captioner } from './captioner/captioner.ts';
import type { Revise } from './delivery.ts';
import { corrected, withdrawn } from './revisions.ts';
import type { Transcript } from './transcript.ts';

interface Parts {
  meetings: Meetings;
  transcript: Transcript;
  captioner: Captioner;
  revise: Revise;
}

/** Speakers correct and withdraw their own lines. Nobody else can, not even the host. */
export function captionEvents({ event }: Api, { meetings, transcript, captioner, revise }: Parts): void {
  async function ownLine({ id, meetingId }: Participant, lineId: string): Promise<CaptionLine> {
    requireLive(await meetings.get(meetingId));
    const line = await transcript.find(meetingId, lineId);
    if (!line) throw new Refusal('line_not_found');
    if (line.speakerParticipantId !== id) throw new Refusal('forbidden');
    return line;
  }

  event('caption.correct', 'joined', async (speaker, { lineId, text }) => {
    const { languages } = await meetings.get(speaker.meetingId);
    const line = await ownLine(speaker, lineId);
    if (line.withdrawn) throw new Refusal('line_not_found');
    const correction = corrected(line, text, languages);
    if (correction.sourceText === line.sourceText) return;
    const stored = revise(correction);
    captioner.retranslate(correction);
    await stored;
  });

  event('caption.withdraw', 'joined', async (speaker, { lineId }) => {
    const line = await ownLine(speaker, lineId);
    if (!line.withdrawn) await revise(withdrawn(line));
  });
}
