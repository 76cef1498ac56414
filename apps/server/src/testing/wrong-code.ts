import { CODE_ALPHABET } from '@mvm/protocol';

/** A well-formed code of no meeting, and another one for each number below 1,024. */
export const wrongCode = (number) => `ABCDEFG${CODE_ALPHABET[number >> 5]}${CODE_ALPHABET[number % 32]}`;
