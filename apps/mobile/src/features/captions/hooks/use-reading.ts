import { readingOf, type Reading } from '@/features/captions/reading';
import { useCall, useCaptions, useName } from '@/features/call/hooks/use-call';

/** One caption line as this viewer reads it. Only a change to that line redraws the caller. */
export function useReading(lineId: string | undefined): (Reading & { speaker: string; offsetMs: number }) | undefined {
  const entry = useCaptions(({ entries }) => entries.get(lineId ?? ''));
  const language = useCall(({ captionLanguage }) => captionLanguage);
  const speaker = useName(entry?.line.speakerParticipantId);
  return entry && { ...readingOf(entry, language), speaker, offsetMs: entry.line.offsetMs };
}
