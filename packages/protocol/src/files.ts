import type { z } from 'zod';
import type * as schemas from './schemas/files.ts';

export type SharedFile = z.infer<typeof schemas.sharedFile>;
export type PresentedFile = z.infer<typeof schemas.presentedFile>;

export interface FileEvents {
  'file.added': (file: SharedFile) => void;
  'file.removed': (fileId: string) => void;
}

/** What one meeting may hold, so that no meeting can fill the server's disk. */
export const MEETING_STORAGE = { files: 200, bytes: 500 * 1024 * 1024 } as const;

export const OPAQUE_TYPE = 'application/octet-stream';

/** What every browser and phone can draw. SVG is left out, because it can hold scripts. */
const IMAGE_TYPES = ['image/png', 'image/jpeg', 'image/gif', 'image/webp'];

/** How a file is drawn on the stage, if it can be. */
export function presentationOf({ mimeType }: Pick<SharedFile, 'mimeType'>): 'image' | 'pdf' | undefined {
  if (mimeType === 'application/pdf') return 'pdf';
  return IMAGE_TYPES.includes(mimeType) ? 'image' : undefined;
}

/** The type under which a file's bytes reach a browser. It is never one that would run as a page of our site. */
export const harmlessTypeOf = (file: Pick<SharedFile, 'mimeType'>): string =>
  presentationOf(file) ? file.mimeType : OPAQUE_TYPE;

const BLANKS = String.raw`\s\p{Default_Ignorable_Code_Point}\p{Cf}\u2800\ufffc\u{1d159}`;
const VISIBLE = new RegExp(String.raw`[^${BLANKS}\p{M}]`, 'u');
/** The tags that spell a flag such as Scotland's are no gap. */
const LONG_GAP = new RegExp(String.raw`(\u{1f3f4}[\u{e0020}-\u{e007f}]{1,7})|[${BLANKS}]{4,}|[\u2028\u2029]`, 'gu');

export const showsAnything = (name: string): boolean => VISIBLE.test(name);

/** With U+202E, `report…fdp.exe` would read as `report…exe.pdf`. */
export const withoutReordering = (name: string): string => name.replace(/\p{Bidi_Control}/gu, '');

/** A name as it is shown and saved: in its own order, and without the long gaps that push its ending out of sight. */
export const honestFileName = (name: string): string =>
  showsAnything(name) ? withoutReordering(name).replace(LONG_GAP, (_, flag?: string) => flag ?? ' ') : '_';

/** The server's page that draws a PDF. Browsers frame it, phones show it in a web view, and both talk to it in JSON. */
export const PDF_VIEWER_PATH = '/pdf-viewer/';

export interface PdfViewerOrder {
  /** Only the first order's counts. A browser's copy of the file, or else its route, which needs the token. */
  url: string;
  token?: string;
  page: number;
}

export type PdfViewerReport =
  | { status: 'ready' }
  | { status: 'drawn'; pages: number }
  /**
   * No retry would mend `unreadable`, a damaged or locked file, nor `unsupported`, a browser too old for pdf.js. If only
   * one page fails, `pages` is known.
   */
  | { status: 'failed'; reason: 'unreachable' | 'unreadable' | 'unsupported'; pages?: number };
