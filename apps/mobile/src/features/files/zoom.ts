export interface Room {
  width: number;
  height: number;
}

/** From this width in points, a slide or a screen can be read. */
const LEGIBLE = 720;
/** A laptop's screen, at half as large again as its owner sees it. */
const LARGEST = 2880;
const MOST_ON_LARGE_STAGES = 2;

/** How large something may be shown, as shares of the room's width. */
export interface Zooms {
  /** All of it is in view. */
  whole: number;
  first: number;
  most: number;
}

/** It starts as wide as the room. A slide or a screen that can be read whole starts whole, so that its foot is seen. */
export function zoomsFor({ width, height }: Room, aspect = width / height): Zooms {
  const whole = Math.min(1, (height * aspect) / width);
  const first = aspect > 1 && whole * width >= LEGIBLE ? whole : 1;
  return { whole, first, most: Math.max(MOST_ON_LARGE_STAGES, LARGEST / width) };
}

export function within({ whole, most }: Zooms, zoom: number): number {
  'worklet';
  return Math.min(most, Math.max(whole, zoom));
}

const CLOSER = 2.5;

/** A double tap goes closer, and from there back. */
export function afterDoubleTap(zooms: Zooms, zoom: number): number {
  'worklet';
  return zoom === zooms.first ? within(zooms, zoom * CLOSER) : zooms.first;
}

/** Where an edge may lie: what is smaller than the room is centred, and what is larger leaves no gap. */
export function edgeWithin(room: number, size: number, edge: number): number {
  'worklet';
  return size <= room ? (room - size) / 2 : Math.min(0, Math.max(room - size, edge));
}
