import { expect, it } from 'vitest';
import { meetingLayout } from './meeting-layout';

const STRIP = 168;

it.each([
  ['a phone', 344, 624, undefined, { stage: true, strip: 'below', toolbar: 'twoRows' }],
  ['a phone', 344, 624, 'chat', { stage: false, strip: 'underPane', toolbar: 'twoRows' }],
  ['a phone', 344, 624, 'subtitles', { stage: false, strip: 'none', toolbar: 'twoRows' }],
  ['a small phone', 304, 552, 'note', { stage: false, strip: 'none', toolbar: 'twoRows' }],
  ['a phone with its keyboard open', 344, 330, 'chat', { stage: false, strip: 'none', toolbar: 'none' }],
  ['a phone on its side', 724, 344, undefined, { stage: true, strip: 'beside', toolbar: 'oneRow' }],
  ['a phone on its side', 724, 344, 'subtitles', { stage: false, strip: 'none', toolbar: 'oneRow' }],
  ['the smallest phone on its side', 552, 304, undefined, { stage: true, strip: 'beside', toolbar: 'oneRow' }],
  ['a window too narrow for 44-point tabs', 530, 304, undefined, { stage: true, strip: 'beside', toolbar: 'twoRows' }],
  ['a laptop', 1264, 784, 'files', { stage: true, strip: 'below', toolbar: 'oneRow' }],
])('%s of %i by %i with the pane %s', (_, width, height, pane, layout) => {
  expect(meetingLayout({ width, height }, pane, STRIP)).toEqual(layout);
});
