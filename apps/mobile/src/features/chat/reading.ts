import { passageOf, type Passage, type Viewer } from '@/features/captions/reading';
import type { ShownMessage } from './chat';

interface MessageReading {
  /** A message of emoji, links or numbers alone has no language. */
  original: Pick<Passage, 'text'> & Partial<Passage>;
  translation?: Passage;
}

/** A message as one viewer reads it. What was typed stays as it is: only a translation takes their script. */
export function readingOfMessage(message: ShownMessage, viewer: Viewer, isOwn: boolean): MessageReading {
  const { text, simplified, language, translations } = message;
  if (!language) return { original: { text } };
  // The tag only chooses a typeface.
  const original: Passage = simplified ? { text, language: 'zh-Hant' } : passageOf(text, language);
  if (isOwn) return { original };
  const translated = translations[viewer.language];
  // A name or an "OK" may come back unchanged.
  if (!translated || translated === text) return { original };
  return { original, translation: passageOf(translated, viewer.language, viewer.convert) };
}
