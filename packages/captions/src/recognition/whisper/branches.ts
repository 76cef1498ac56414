// A pass of the decoder is bound by reading its weights, so several texts for one clip cost little more than one.
// They share one cache, in which a mask lets each token see only its own text.

const HIDDEN = -1e9;

/** One text's tokens so far, as their places in the cache. Shortening it takes tokens back. */
export type Branch = number[];

export interface Feed {
  branch: Branch;
  tokens: number[];
  /** For how many of the last tokens a prediction is wanted. */
  wanted: number;
}

/** The inputs of one pass. Each branch grows by its tokens, and whatever follows the branches in the cache is given up. */
export function layOut(feeds: Feed[]) {
  const kept = 1 + Math.max(-1, ...feeds.map(({ branch }) => branch.at(-1) ?? -1));
  const tokens = feeds.flatMap((feed) => feed.tokens);
  const total = kept + tokens.length;
  const mask = new Float32Array(tokens.length * total).fill(HIDDEN);
  const positions: number[] = [];
  const wanted: number[] = [];
  for (const feed of feeds) {
    for (let left = feed.tokens.length; left > 0; left--) {
      const row = positions.length;
      if (left <= feed.wanted) wanted.push(row);
      positions.push(feed.branch.length);
      feed.branch.push(kept + row);
      for (const place of feed.branch) mask[row * total + place] = 0;
    }
  }
  return { kept, tokens, positions, wanted, mask };
}
