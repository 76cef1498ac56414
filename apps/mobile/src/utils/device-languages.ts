import { languageOfTag, type LanguageCode } from '@mvm/protocol';
import { deviceTags } from './device-tags';

/** The supported languages that the device is set to, the most wanted first. */
export const deviceLanguages = (): LanguageCode[] => deviceTags().flatMap((tag) => languageOfTag(tag) ?? []);
