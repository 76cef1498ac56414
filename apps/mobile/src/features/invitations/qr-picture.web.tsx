import type { QrPictureProps } from './qr-path';

// Plain SVG keeps react-native-svg out of the first page.
export function QrPicture({ size, path, width, ink }: QrPictureProps) {
  return (
    <svg aria-hidden width={width} height={width} viewBox={`0 0 ${size} ${size}`} shapeRendering="crispEdges">
      <path d={path} fill={ink} />
    </svg>
  );
}
