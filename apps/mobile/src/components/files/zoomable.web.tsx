import { useEffect, useEffectEvent, useRef, useState, type CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useSize } from '@/features/call/hooks/use-size';
import { afterDoubleTap, within, zoomsFor } from '@/features/files/zoom';
import { followZoomGestures, type ZoomBy } from './zoom-gestures';
import type { ZoomableProps } from './zoomable.types';

const STEP = 1.5;
const KEYS: Partial<Record<string, number>> = { '+': STEP, '=': STEP, '-': 1 / STEP };
/** On a narrower stage the buttons would hide too much, and there are fingers to pinch with. */
const ROOM_FOR_BUTTONS = 600;

const SCROLLER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  overflow: 'auto',
  overflowAnchor: 'none',
  overscrollBehavior: 'contain',
  scrollbarWidth: 'thin',
  touchAction: 'pan-x pan-y',
  userSelect: 'none',
  outlineOffset: -2,
};
const PICTURE: CSSProperties = { position: 'relative', flex: 'none', margin: 'auto', cursor: 'grab' };
const CONTENT: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', pointerEvents: 'none' };

/** The picture really is as large as it looks, so the browser pans it, and a PDF or a video is sent at that size. */
export function Zoomable({ label, aspect, page, children }: ZoomableProps) {
  const { t } = useTranslation('controls');
  const scroller = useRef<HTMLDivElement>(null);
  const picture = useRef<HTMLDivElement>(null);
  const [room = { width: 1, height: 1 }, onLayout] = useSize();
  const [chosen, setChosen] = useState<number>();
  const zooms = zoomsFor(room, aspect);
  const zoom = within(zooms, chosen ?? zooms.first);

  const zoomBy: ZoomBy = (factor, from, to = from) => {
    if (!scroller.current || !picture.current) return;
    const view = scroller.current.getBoundingClientRect();
    // What is at the top stays there, as reading goes on downwards.
    const top = { x: view.x + view.width / 2, y: view.y };
    const before = picture.current.getBoundingClientRect();
    // Set here and not by React, since a pinch's next event may come before the next render.
    const next = within(zooms, (parseFloat(picture.current.style.width) / 100) * factor);
    picture.current.style.width = `${next * 100}%`;
    const after = picture.current.getBoundingClientRect();
    const slip = (axis: 'x' | 'y') =>
      after[axis] + (((from ?? top)[axis] - before[axis]) * after.width) / before.width - (to ?? top)[axis];
    scroller.current.scrollBy(slip('x'), slip('y'));
    setChosen(next);
  };

  const onGesture = useEffectEvent(zoomBy);
  useEffect(() => (scroller.current ? followZoomGestures(scroller.current, onGesture) : undefined), []);
  useEffect(() => {
    scroller.current?.scrollTo({ top: 0 });
  }, [page]);

  return (
    <View className="flex-1" onLayout={onLayout}>
      <div
        ref={scroller}
        role="group"
        aria-label={label}
        tabIndex={0}
        data-testid="zoomable"
        style={SCROLLER}
        onKeyDown={({ key, ctrlKey, metaKey }) => KEYS[key] && !ctrlKey && !metaKey && zoomBy(KEYS[key])}
        onDoubleClick={({ clientX: x, clientY: y }) => {
          const next = afterDoubleTap(zooms, zoom);
          zoomBy(next / zoom, { x, y });
          if (next === zooms.first) setChosen(undefined);
        }}
      >
        <div
          ref={picture}
          style={{ ...PICTURE, width: `${zoom * 100}%`, aspectRatio: aspect ?? room.width / room.height }}
        >
          <div style={CONTENT}>{children}</div>
        </div>
      </div>
      {room.width >= ROOM_FOR_BUTTONS && (
        <View className="absolute bottom-3 right-5 flex-row gap-2">
          <IconButton icon="remove" label={t('zoom.out')} onPress={() => zoomBy(1 / STEP)} />
          <IconButton icon="add" label={t('zoom.in')} onPress={() => zoomBy(STEP)} />
        </View>
      )}
    </View>
  );
}
