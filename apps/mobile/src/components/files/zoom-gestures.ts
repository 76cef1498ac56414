export interface Point {
  x: number;
  y: number;
}

/** Multiplies the zoom, and brings what lay at `from` to `to`. */
export type ZoomBy = (factor: number, from?: Point, to?: Point) => void;

/** A notch of a mouse's wheel says 100 or more, and a trackpad's pinch a few at a time. */
const MOST_PER_NOTCH = 25;
const WHEEL_PER_E_FOLD = 100;

function gripOf({ touches }: TouchEvent) {
  const [a, b] = [touches.item(0), touches.item(1)];
  if (!a || !b) return undefined;
  const spread = Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
  return { x: (a.clientX + b.clientX) / 2, y: (a.clientY + b.clientY) / 2, spread: Math.max(1, spread) };
}

/**
 * Adds a pinch, Ctrl with the wheel and a mouse's drag to a scrolling element, and returns what removes them. React's
 * own listeners are passive, and so couldn't keep the browser from zooming the whole page.
 */
export function followZoomGestures(scroller: HTMLElement, zoomBy: ZoomBy): () => void {
  const listening = new AbortController();
  const options = { passive: false, signal: listening.signal };
  let grip: ReturnType<typeof gripOf>;

  function onTouch(event: TouchEvent) {
    const before = grip;
    grip = gripOf(event);
    if (!grip) return;
    if (event.cancelable) event.preventDefault();
    if (before && event.type === 'touchmove') zoomBy(grip.spread / before.spread, before, grip);
  }

  function onWheel(event: WheelEvent) {
    if (!event.ctrlKey && !event.metaKey) return;
    event.preventDefault();
    const turn = Math.min(MOST_PER_NOTCH, Math.max(-MOST_PER_NOTCH, event.deltaY));
    zoomBy(Math.exp(-turn / WHEEL_PER_E_FOLD), { x: event.clientX, y: event.clientY });
  }

  function onPointerMove({ pointerType, pointerId, buttons, movementX, movementY, target }: PointerEvent) {
    // The scroller itself is the target when its scroll bar is dragged.
    if (pointerType !== 'mouse' || buttons !== 1 || target === scroller) return;
    (target as Element).setPointerCapture(pointerId);
    scroller.scrollBy(-movementX, -movementY);
  }

  for (const name of ['touchstart', 'touchmove', 'touchend'] as const)
    scroller.addEventListener(name, onTouch, options);
  scroller.addEventListener('wheel', onWheel, options);
  scroller.addEventListener('pointermove', onPointerMove, options);
  return () => listening.abort();
}
