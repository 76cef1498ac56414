import type { z } from 'zod';
import type * as schemas from './schemas/records.ts';

export type User = z.infer<typeof schemas.user>;
export type Meeting = z.infer<typeof schemas.meeting>;
export type Repeats = z.infer<typeof schemas.repeats>;
export type MeetingPreview = z.infer<typeof schemas.meetingPreview>;
export type Participant = z.infer<typeof schemas.participant>;
export type Term = z.infer<typeof schemas.term>;
export type CaptionLine = z.infer<typeof schemas.captionLine>;
export type CaptionStatus = z.infer<typeof schemas.captionStatus>;
export type CaptionPage = z.infer<typeof schemas.captionPage>;
export type ErrorReport = z.infer<typeof schemas.errorReport>;
export type LanguageRequest = z.infer<typeof schemas.languageRequest>;
