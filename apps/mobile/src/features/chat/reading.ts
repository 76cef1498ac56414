import { passageOf, type Passage, type Viewer } from '@/features/captions/reading';
import type { ShownMessage } from './chat';

interface MessageReading {
  /** A message of emoji, links or numbers alone has no language. */
  original: Pick<Passage, 'text'> & Partial<Passage>;
  translation?: Passage;
}

/** A message as one viewer reads it. Their own stays as they typed it. */
export function readingOfMessage(message: ShownMessage, viewer: Viewer, isOwn: boolean): MessageReading {
  const { text, simplified = text, language, translations } = message;
  if (!language) return { original: { text } };
  const original = passageOf(simplified, language, viewer.convert);
  if (isOwn) return { original: { ...original, text } };
  const translated = translations[viewer.language];
  // A name or an "OK" may come back unchanged.
  if (!translated || translated === text) return { original };
  return { original, translation: passageOf(translated, viewer.language, viewer.convert) };
}
