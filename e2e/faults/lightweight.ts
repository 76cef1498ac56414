import { writeFileSync } from 'node:fs';
import { test } from '@playwright/test';

const [WIDTH, HEIGHT, FRAMES] = [160, 90, 23];

/** A person whose screen and moving picture cost next to nothing, which leaves the cores to the server. */
export function lightweight() {
  const frames = Array.from({ length: FRAMES }, (_, number) => [
    Buffer.from('FRAME\n'),
    Buffer.alloc(WIDTH * HEIGHT * 1.5, 10 * number),
  ]);
  const picture = test.info().outputPath('camera.y4m');
  writeFileSync(
    picture,
    Buffer.concat([Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F3:1 Ip C420\n`), ...frames.flat()]),
  );
  return { picture, deviceScaleFactor: 0.5, reducedMotion: 'reduce' };
}
