import { encode } from 'uqr';

/** The standard's quiet zone, in modules. */
const QUIET_ZONE = 4;

/** A QR code as an SVG path on a square of `size` units. Loaded on demand. */
export function qrPath(text: string): { size: number; path: string } {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  return { size, path: squares.join('') };
}

export interface QrPictureProps extends ReturnType<typeof qrPath> {
  width: number;
  ink: string;
}
