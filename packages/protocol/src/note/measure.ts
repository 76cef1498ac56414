import type { Node } from 'prosemirror-model';

interface Measure {
  json: string;
  /** Of `json`. */
  bytes: number;
  /** How many blocks stand inside each other in it. */
  depth: number;
}

/** Adds up work, of which a unit is about a microsecond. It is counted, not timed, so that every machine agrees. */
export interface Meter {
  work: number;
}

const WORK = { newNode: 5, keptNode: 0.2, byte: 0.004 };

/** Of writing out, reading or storing so much JSON. */
export const workOfBytes = (bytes: number): number => bytes * WORK.byte;

const encoder = new TextEncoder();

export const jsonBytes = (value: unknown): number => encoder.encode(JSON.stringify(value)).length;

/** Nodes never change, and an edit keeps most of them, so a keystroke costs little in a large note. */
const measured = new WeakMap<Node, Measure>();

function measureAnew(node: Node, meter: Meter): Measure {
  if (node.isTextblock) {
    node.check();
    const json = JSON.stringify(node);
    return { json, bytes: encoder.encode(json).length, depth: 0 };
  }
  if (!node.type.validContent(node.content)) throw new RangeError(`Invalid content in ${node.type.name}`);
  const children = node.children.map((child) => measure(child, meter));
  const wrap = (content: string) => `{"type":"${node.type.name}","content":[${content}]}`;
  return {
    json: wrap(children.map(({ json }) => json).join()),
    bytes: children.reduce((sum, { bytes }) => sum + bytes, wrap('').length + children.length - 1),
    depth: children.reduce((deepest, { depth }) => Math.max(deepest, depth + 1), 0),
  };
}

/** Writes a node out, and throws if it breaks the schema. `meter` counts the parts that were not measured before. */
export function measure(node: Node, meter: Meter = { work: 0 }): Measure {
  const known = measured.get(node);
  if (known) return known;
  const result = measureAnew(node, meter);
  const childWork = node.isTextblock ? WORK.newNode : WORK.keptNode;
  meter.work += WORK.newNode + node.childCount * childWork + workOfBytes(result.bytes);
  measured.set(node, result);
  return result;
}
