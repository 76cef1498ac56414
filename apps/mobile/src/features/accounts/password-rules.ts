import { LENGTHS } from '@mvm/protocol';
import type { TFunction } from 'i18next';
import { textRule } from '@/components/form';

const asHashed = (typed: string) => typed.normalize('NFKC');

export const newPasswordRule = (t: TFunction) => textRule(t, LENGTHS.password, asHashed);

/** No lower limit here: what is too short is simply wrong. */
export const knownPasswordRule = (t: TFunction) => textRule(t, { ...LENGTHS.password, min: 1 }, asHashed);
