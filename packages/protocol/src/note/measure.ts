import type { Node } from 'prosemirror-model';

interface Measure {
  json: string;
  /** Of `json`. */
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
    const json = JSON.stringify(node);
    return { json, bytes: encoder.encode(json).length, depth: 0 };
  }
  if (!node.type.validContent(node.content)) throw new RangeError(`Invalid content in ${node.type.name}`);
  const children = node.children.map(measure);
  const wrap = (content: string) => `{"type":"${node.type.name}","content":[${content}]}`;
  return {
    json: wrap(children.map(({ json }) => json).join()),
    bytes: children.reduce((sum, { bytes }) => sum + bytes, wrap('').length + children.length - 1),
    depth: children.reduce((deepest, { depth }) => Math.max(deepest, depth + 1), 0),
  };
}

/** Writes a node out, and throws if it breaks the schema. */
export function measure(node: Node): Measure {
  const result = measured.get(node) ?? measureAnew(node);
  measured.set(node, result);
  return result;
}
