export interface Size {
  width: number;
  height: number;
}

export const TILE_GAP = 8;
/** The least in which a face and a name can be made out. More people than fit at this size scroll. */
export const MIN_TILE = { width: 100, height: 88 };
/** Tiles fill the room between these shapes, and the picture is cropped to fit. */
const ASPECT = { tallest: 2 / 3, best: 4 / 3, widest: 16 / 9 };

/** A tile too low for a label in a pill, as in the stage's bar and under a large tile on a phone. */
export const isSmall = ({ height }: Size): boolean => height < MIN_TILE.height;
export const tileRadius = (size: Size): number => (isSmall(size) ? 16 : 22);

const shaped = ({ width, height }: Size): Size => ({
  width: Math.floor(Math.min(width, height * ASPECT.widest)),
  height: Math.floor(Math.min(height, width / ASPECT.tallest)),
});

/** The largest tile with which `count` people fit the room. */
export function tileSize(count: number, room: Size): Size {
  const share = (length: number, parts: number) => (length - TILE_GAP * (parts - 1)) / parts;
  const most = Math.max(1, Math.min(count, Math.floor((room.width + TILE_GAP) / (MIN_TILE.width + TILE_GAP))));
  const score = (cell: Size) => {
    const { width, height } = shaped(cell);
    return width * height;
  };

  const { width, height } = Array.from({ length: most }, (_, index) => ({
    width: share(room.width, index + 1),
    height: share(room.height, Math.max(1, Math.ceil(count / (index + 1)))),
  })).reduce((best, cell) => (score(cell) >= score(best) ? cell : best));

  return shaped({ width, height: Math.max(height, MIN_TILE.height) });
}

/** Where to scroll so that a tile is wholly in view, by the shortest way. Undefined if it already is. */
export function offsetToShow(index: number, tile: Size, room: Size, offset: number): number | undefined {
  const columns = Math.max(1, Math.floor((room.width + TILE_GAP) / (tile.width + TILE_GAP)));
  const top = Math.floor(index / columns) * (tile.height + TILE_GAP);
  if (top < offset) return top;
  return top + tile.height > offset + room.height ? top + tile.height - room.height : undefined;
}

/** The least that a thumb can hit. */
const TAPPABLE = 44;

interface SpotlightLayout {
  beside: boolean;
  /** False where the line has room only for the count and one's own tile. */
  holdsFaces: boolean;
  large: Size;
  small: Size;
  count: Size;
}

/** A large tile, and a line of small ones on the side where they take least from it. */
export function spotlightLayout(room: Size): SpotlightLayout {
  const beside = room.width > room.height * ASPECT.widest && room.height >= 2 * TAPPABLE + TILE_GAP;
  const holdsFaces = !beside || room.height >= 3 * (TAPPABLE + TILE_GAP);
  // On a phone this cuts a tile in half at the end of a line that scrolls, which shows that it does.
  const height = Math.round(Math.max(TAPPABLE, Math.min(104, room.width / 6.2, room.height / (beside ? 3.6 : 4.5))));
  const small = { width: Math.round(height * ASPECT.best), height };
  const rest = beside
    ? { ...room, width: room.width - small.width - TILE_GAP }
    : { ...room, height: room.height - small.height - TILE_GAP };
  return { beside, holdsFaces, large: shaped(rest), small, count: beside ? small : { width: height, height } };
}
