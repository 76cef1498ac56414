import { noteSchema } from '@mvm/protocol/note';
import { EditorState } from 'prosemirror-state';
import { Decoration, DecorationSet, EditorView, type EditorProps } from 'prosemirror-view';
import type { FromEditor, Look, ToEditor } from '../messages';
import { ACTIONS } from './commands';
import { Editor } from './editor';
import { withoutTablesAndLinks } from './paste';

export interface MountedEditor {
  deliver(message: ToEditor): void;
  unmount(): void;
}

const propsOf = ({ editable, label, placeholder, language }: Look): EditorProps => ({
  editable: () => editable,
  attributes: {
    role: 'textbox',
    tabindex: '0',
    lang: language,
    'aria-label': label,
    'aria-multiline': 'true',
    'aria-readonly': String(!editable),
  },
  decorations: ({ doc }) =>
    doc.content.size > 2
      ? null
      : DecorationSet.create(doc, [Decoration.node(0, 2, { 'data-placeholder': placeholder })]),
});

/** Puts the editor into an element of a page. */
export function mountEditor(element: HTMLElement, post: (message: FromEditor) => void): MountedEditor {
  const style = element.appendChild(document.createElement('style'));
  const view: EditorView = new EditorView(element, {
    state: EditorState.create({ schema: noteSchema }),
    editable: () => false,
    transformPastedHTML: withoutTablesAndLinks,
    dispatchTransaction: (change) => editor.dispatch(change),
  });
  const editor = new Editor(view, post);

  return {
    deliver(message) {
      switch (message.type) {
        case 'load':
          editor.load(message.load, message.draft);
          break;
        case 'saved':
          editor.receive(message.steps);
          break;
        case 'command':
          ACTIONS[message.command](view.state, view.dispatch, view);
          view.focus();
          break;
        case 'look':
          style.textContent = message.look.css;
          view.setProps(propsOf(message.look));
          break;
      }
    },
    unmount() {
      editor.close();
      view.destroy();
      style.remove();
    },
  };
}
