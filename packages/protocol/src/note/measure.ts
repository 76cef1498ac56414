import type { Node } from 'prosemirror-model';

interface Measure {
  /** Of the node as JSON. */
  bytes: number;
  /** How many blocks stand inside each other in it. */
  depth: number;
}

const encoder = new TextEncoder();

export const jsonBytes = (value: unknown): number => encoder.encode(JSON.stringify(value)).length;

/** Nodes never change, and an edit keeps most of them, so a keystroke costs little in a large note. */
const measured = new WeakMap<Node, Measure>();

function measureAnew(node: Node): Measure {
  if (node.isTextblock) {
    node.check();
    return { bytes: jsonBytes(node), depth: 0 };
  }
  if (!node.type.validContent(node.content)) throw new RangeError(`Invalid content in ${node.type.name}`);
  const total = { bytes: jsonBytes({ type: node.type.name, content: [] }) + node.childCount - 1, depth: 0 };
  node.forEach((child) => {
    const { bytes, depth } = measure(child);
    total.bytes += bytes;
    total.depth = Math.max(total.depth, depth + 1);
  });
  return total;
}

/** Throws if the node breaks the schema. */
export function measure(node: Node): Measure {
  const result = measured.get(node) ?? measureAnew(node);
  measured.set(node, result);
  return result;
}
