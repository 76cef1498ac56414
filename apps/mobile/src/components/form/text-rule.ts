import { characterCount, fitsLength, singleLine, type LengthLimit } from '@mvm/protocol';
import type { TFunction } from 'i18next';
import { string } from 'yup';

/** One of the protocol's length limits, counted as the server counts it. */
export const textRule = (t: TFunction, limit: LengthLimit, tidy: (typed: string) => string = singleLine) =>
  string().test('length', (typed, { createError }) => {
    const text = tidy(typed ?? '');
    if (fitsLength(text, limit)) return true;
    if (text === '') return createError({ message: t('form.required') });
    return createError({
      message:
        characterCount(text) < limit.min
          ? t('form.tooShort', { count: limit.min })
          : t('form.tooLong', { count: limit.max }),
    });
  });
