import type { LanguageCode } from '@mvm/protocol';
import type { Size } from '@/features/call/tile-layout';
import { leadingOfLanguage } from '@/utils/leading';

/** A band is at least this many ems high, for three rows and a name, and wide, for 32 Latin letters. */
const EMS = { down: 5.3, across: 17 };
/** The same height for a language whose rows need this many ems. */
const emsDown = (leading: number) => Math.max(EMS.down, 1.1 + 3 * leading);
const LEAST_FONT_SIZE = 18;
/** Of the longer side. A QR code is scanned from about ten times its width away. */
const CORNER_SHARE = 0.17;
const LEAST_CORNER = 140;

export interface ProjectorLayout {
  /** The QR code's column stands beside the captions, or else under them. */
  isWide: boolean;
  margin: number;
  corner: number;
  fontSize: number;
}

/** Everything follows the screen's size, since a projector's picture fills the same wall at any resolution. */
export function projectorLayout({ width, height }: Size, languages: readonly LanguageCode[]): ProjectorLayout {
  const isWide = width > height;
  const margin = Math.round(Math.max(8, Math.min(width, height) / 30));
  const corner = Math.round(Math.max(LEAST_CORNER, Math.max(width, height) * CORNER_SHARE));
  const taken = corner + margin;
  const across = width - 2 * margin - (isWide ? taken : 0);
  const down = (height - 2 * margin - (isWide ? 0 : taken)) / languages.length;
  const tallest = Math.max(...languages.map(leadingOfLanguage));
  const fontSize = Math.round(Math.max(LEAST_FONT_SIZE, Math.min(across / EMS.across, down / emsDown(tallest))));
  return { isWide, margin, corner, fontSize };
}
