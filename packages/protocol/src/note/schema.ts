import { type Node, Schema } from 'prosemirror-model';

/**
 * All that a note can hold. Nothing in it has an attribute, so no address, style or handler of pasted HTML survives,
 * and every block may stand wherever another can, so that two people's changes of format always combine.
 */
export const noteSchema = new Schema({
  nodes: {
    doc: { content: 'block+' },
    paragraph: { group: 'block', content: 'inline*', parseDOM: [{ tag: 'p' }], toDOM: () => ['p', 0] },
    heading: {
      group: 'block',
      content: 'inline*',
      defining: true,
      parseDOM: [{ tag: 'h1, h2, h3, h4, h5, h6' }],
      toDOM: () => ['h3', 0],
    },
    bulletList: { group: 'block', content: 'listItem+', parseDOM: [{ tag: 'ul' }], toDOM: () => ['ul', 0] },
    orderedList: { group: 'block', content: 'listItem+', parseDOM: [{ tag: 'ol' }], toDOM: () => ['ol', 0] },
    listItem: { content: 'block+', defining: true, parseDOM: [{ tag: 'li' }], toDOM: () => ['li', 0] },
    text: { group: 'inline' },
    lineBreak: {
      group: 'inline',
      inline: true,
      selectable: false,
      linebreakReplacement: true,
      leafText: () => '\n',
      parseDOM: [{ tag: 'br' }],
      toDOM: () => ['br'],
    },
  },
  marks: {
    bold: {
      parseDOM: [
        { tag: 'strong' },
        // Google Docs wraps all that is copied in a <b> that is not bold.
        { tag: 'b:not([style*="font-weight:normal"]):not([style*="font-weight: normal"])' },
        { style: 'font-weight', getAttrs: (weight: string) => /^(bold(er)?|[6-9]00)$/.test(weight) && null },
      ],
      toDOM: () => ['strong', 0],
    },
    italic: { parseDOM: [{ tag: 'em, i' }, { style: 'font-style=italic' }], toDOM: () => ['em', 0] },
  },
});

/** A node of `contentJson`, for those who read a note without ProseMirror. */
export interface NoteNode {
  type: typeof noteSchema extends Schema<infer Name> ? Name : never;
  content?: NoteNode[];
  text?: string;
  marks?: { type: typeof noteSchema extends Schema<string, infer Name> ? Name : never }[];
}

export const EMPTY_NOTE_JSON = JSON.stringify({ type: 'doc', content: [{ type: 'paragraph' }] } satisfies NoteNode);

export const parseNote = (contentJson: string): Node => noteSchema.nodeFromJSON(JSON.parse(contentJson));
