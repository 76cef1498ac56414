import { UNDETERMINED } from './languages.ts';
import type { CaptionLine } from './records.ts';

type Place = Pick<CaptionLine, 'id' | 'meetingId' | 'speakerParticipantId' | 'offsetMs'>;

/** The mark of missing captions. A client that knows no `gap` shows it as a "?" line that reads `[…]`. */
export const gapLine = <Where extends Partial<Place>>(
  place: Where,
  gap: NonNullable<CaptionLine['gap']>,
): Where & Omit<CaptionLine, keyof Place> => ({
  ...place,
  sourceLanguage: UNDETERMINED,
  sourceText: '[…]',
  translations: {},
  isFinal: true,
  uncertain: true,
  gap,
});
