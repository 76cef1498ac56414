import { directionOf } from '@mvm/protocol';
import type { NoteNode } from '@mvm/protocol/note';
import { markup, type Content } from './markup.ts';

const BLOCKS: Record<Exclude<NoteNode['type'], 'text'>, (inner: Content, dir: string) => Content> = {
  doc: (inner) => inner,
  paragraph: (inner, dir) => markup`<p dir="${dir}">${inner}</p>`,
  heading: (inner, dir) => markup`<h3 dir="${dir}">${inner}</h3>`,
  bulletList: (inner) => markup`<ul>${inner}</ul>`,
  orderedList: (inner) => markup`<ol>${inner}</ol>`,
  listItem: (inner, dir) => markup`<li dir="${dir}">${inner}</li>`,
  lineBreak: () => markup`<br>`,
};

const MARKS = {
  bold: (inner: Content) => markup`<strong>${inner}</strong>`,
  italic: (inner: Content) => markup`<em>${inner}</em>`,
};

const textOf = ({ text, content = [] }: NoteNode): string => text ?? content.map(textOf).join(' ');

/** A note has no language, so each block takes the direction of its own words. */
export function noteMarkup(node: NoteNode): Content {
  const { type, content = [], text, marks = [] } = node;
  if (type === 'text') return marks.reduce<Content>((inner, mark) => MARKS[mark.type](inner), text);
  return BLOCKS[type](content.map(noteMarkup), directionOf(textOf(node)));
}
