import { folded } from '@mvm/protocol/fold';

/** Case, width and Latin accents make no difference. Japanese voicing marks and Thai tones do, since they make other words. */
export const fold = (text: string): string =>
  folded(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replaceAll('đ', 'd')
    .replaceAll('ł', 'l');
