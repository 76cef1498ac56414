import { expect, it } from 'vitest';
import { meetingLayout } from './meeting-layout';

const below = (neighbour) => ({ neighbour, beside: false });
const beside = (neighbour) => ({ neighbour, beside: true });

it.each([
  ['a phone', 344, 624, {}, ['none', below('video'), 'twoRows']],
  ['a phone', 344, 624, { hasCaptions: false }, ['none', 'folded', 'twoRows']],
  ['a phone', 344, 624, { stage: 'foldedStage' }, ['none', below('foldedStage'), 'twoRows']],
  ['a phone', 344, 624, { stage: 'presentation' }, ['none', below('presentation'), 'twoRows']],
  ['a phone', 344, 624, { stage: 'fullStage', pane: 'files' }, ['none', below('fullStage'), 'none']],
  ['a phone', 344, 624, { pane: 'participants' }, ['forStage', below('pane'), 'twoRows']],
  ['a phone', 344, 624, { pane: 'chat', hasCaptions: false }, ['forStage', 'none', 'twoRows']],
  ['a phone', 344, 624, { pane: 'subtitles' }, ['forStage', 'none', 'twoRows']],
  ['a small phone', 304, 552, { pane: 'note' }, ['forStage', below('pane'), 'twoRows']],
  ['a phone with its keyboard open', 344, 330, { pane: 'chat' }, ['forStage', below('pane'), 'none']],
  ['a phone on its side', 724, 344, {}, ['none', beside('video'), 'oneRow']],
  ['a large phone on its side', 916, 414, { pane: 'chat' }, ['forStage', beside('pane'), 'oneRow']],
  ['the smallest phone on its side', 552, 304, {}, ['none', beside('video'), 'oneRow']],
  ['a window too narrow for 44-point tabs', 530, 304, {}, ['none', beside('video'), 'twoRows']],
  ['a laptop', 1264, 784, { pane: 'files' }, ['aside', below('video'), 'oneRow']],
  ['a laptop', 1264, 784, { pane: 'subtitles' }, ['forStage', 'none', 'oneRow']],
])('%s of %i by %i, showing %j', (_, width, height, showing, [pane, strip, toolbar]) => {
  const layout = meetingLayout({ width, height }, { pane: undefined, stage: 'video', hasCaptions: true, ...showing });
  expect(layout).toEqual({ pane, strip, toolbar });
});
