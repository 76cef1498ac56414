import { Path, Svg } from 'react-native-svg';
import type { QrPictureProps } from './qr-path';

export function QrPicture({ size, path, width, ink }: QrPictureProps) {
  return (
    <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
      <Path d={path} fill={ink} />
    </Svg>
  );
}
