import { z } from 'zod';
import { LANGUAGE_CODES, languageOfTag } from '../languages.ts';
import type { LengthLimit } from '../limits.ts';
import { fitsLength, singleLine } from '../text.ts';

export const id = z.string().min(1).max(64);
export const instant = z.iso.datetime({ offset: true });
export const languageCode = z.enum(LANGUAGE_CODES);

/** A language as a client names it: `JA` and `ja-JP` both mean `ja`. */
export const languageTag = z
  .string()
  .max(35)
  .overwrite((tag) => languageOfTag(tag) ?? tag)
  .meta({ pattern: `^(${LANGUAGE_CODES.join('|')})(-[A-Za-z0-9-]+)?$` })
  .pipe(languageCode);

/** An IANA name, in any case, which the server looks up. An offset is none, since it knows no clock changes. */
export const timeZone = z.string().regex(/^[A-Za-z][\w+/-]{0,63}$/);

export const text = (limit: LengthLimit, tidy: (typed: string) => string = singleLine) =>
  z
    .string()
    .overwrite(tidy)
    .refine((value) => fitsLength(value, limit), `Must be ${limit.min} to ${limit.max} characters`)
    // For the OpenAPI document, which has no word for characters as people count them.
    .meta({ minLength: limit.min, maxLength: limit.max });
