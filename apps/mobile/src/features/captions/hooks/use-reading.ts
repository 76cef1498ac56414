import type { CaptionLine } from '@mvm/protocol';
import { useCaptions, useName } from '@/features/call/hooks/use-call';
import { readingOf, type Reading } from '../reading';
import { useSelfId, useViewer } from './use-viewer';

export interface NamedReading extends Reading {
  line: CaptionLine;
  speaker: string;
  own: boolean;
}

/** Whether this viewer may correct or withdraw the line. */
export const isCorrectable = (line: CaptionLine | undefined, selfId: string | undefined): boolean =>
  line !== undefined && line.isFinal && !line.withdrawn && !line.gap && line.speakerParticipantId === selfId;

/** One caption line as this viewer reads it. Only a change to that line redraws the caller. */
export function useReading(lineId: string): NamedReading | undefined {
  const entry = useCaptions(({ entries }) => entries.get(lineId));
  const viewer = useViewer();
  const selfId = useSelfId();
  const speakerId = entry?.line.speakerParticipantId;
  const speaker = useName(speakerId);
  return entry && { ...readingOf(entry, viewer), line: entry.line, speaker, own: speakerId === selfId };
}
