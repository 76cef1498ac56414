import { UNDETERMINED } from './languages.ts';
import type { CaptionLine } from './records.ts';

type Place = Pick<CaptionLine, 'id' | 'meetingId' | 'speakerParticipantId' | 'offsetMs'>;

/** The mark of missing captions. A client that knows no `gap` shows it as a "?" line that reads `[…]`. */
export const gapLine = (place: Place, gap: NonNullable<CaptionLine['gap']>): CaptionLine => ({
  ...place,
  sourceLanguage: UNDETERMINED,
  sourceText: '[…]',
  translations: {},
  isFinal: true,
  uncertain: true,
  gap,
});
