import { noteSchema } from '@mvm/protocol/note';
import {
  baseKeymap,
  chainCommands,
  deleteSelection,
  joinTextblockBackward,
  joinTextblockForward,
  setBlockType,
  toggleMark,
} from 'prosemirror-commands';
import { redo, undo } from 'prosemirror-history';
import { keymap } from 'prosemirror-keymap';
import type { MarkType, NodeType } from 'prosemirror-model';
import { liftListItem, sinkListItem, splitListItem, wrapInList } from 'prosemirror-schema-list';
import type { Command as Action, EditorState } from 'prosemirror-state';
import type { Command, Format, ToolbarState } from '../messages';

const { bold, italic } = noteSchema.marks;
const { paragraph, heading, bulletList, orderedList, listItem, lineBreak } = noteSchema.nodes;

function hasMark({ selection: { $from, from, to, empty }, storedMarks, doc }: EditorState, mark: MarkType): boolean {
  return empty ? mark.isInSet(storedMarks ?? $from.marks()) !== undefined : doc.rangeHasMark(from, to, mark);
}

/** The innermost list that holds the whole selection. */
const listAround = ({ selection: { $from, $to } }: EditorState) =>
  $from.blockRange($to, ({ type }) => type === bulletList || type === orderedList);

const IS_ACTIVE: Record<Format, (state: EditorState) => boolean> = {
  bold: (state) => hasMark(state, bold),
  italic: (state) => hasMark(state, italic),
  heading: ({ selection }) => selection.$from.parent.type === heading,
  bulletList: (state) => listAround(state)?.parent.type === bulletList,
  orderedList: (state) => listAround(state)?.parent.type === orderedList,
};

const toggleHeading: Action = (state, dispatch) =>
  setBlockType(IS_ACTIVE.heading(state) ? paragraph : heading)(state, dispatch);

const toggleList =
  (type: NodeType): Action =>
  (state, dispatch) => {
    const list = listAround(state);
    if (!list) return wrapInList(type)(state, dispatch);
    if (list.parent.type === type) return liftListItem(listItem)(state, dispatch);
    dispatch?.(state.tr.setNodeMarkup(list.$from.before(list.depth), type));
    return true;
  };

const insertLineBreak: Action = (state, dispatch) => {
  dispatch?.(state.tr.replaceSelectionWith(lineBreak.create()).scrollIntoView());
  return true;
};

const removeBullet: Action = (state, dispatch) => {
  const { $from, empty } = state.selection;
  const startsItem = empty && $from.parentOffset === 0 && $from.depth > 1 && $from.index(-1) === 0;
  return startsItem && liftListItem(listItem)(state, dispatch);
};

export const ACTIONS: Record<Command, Action> = {
  bold: toggleMark(bold),
  italic: toggleMark(italic),
  heading: toggleHeading,
  bulletList: toggleList(bulletList),
  orderedList: toggleList(orderedList),
  undo,
};

/** Tab is left to move the focus. Deleting at a line's edge joins two lines, which spares what others type in them. */
export const KEYS = {
  'Mod-b': ACTIONS.bold,
  'Mod-i': ACTIONS.italic,
  'Mod-z': undo,
  'Shift-Mod-z': redo,
  'Mod-y': redo,
  'Mod-]': sinkListItem(listItem),
  'Mod-[': liftListItem(listItem),
  Enter: splitListItem(listItem),
  'Shift-Enter': insertLineBreak,
  Backspace: chainCommands(deleteSelection, removeBullet, joinTextblockBackward),
  Delete: chainCommands(deleteSelection, joinTextblockForward),
};

export const keymaps = () => [keymap(KEYS), keymap(baseKeymap)];

export const toolbarOf = (state: EditorState): ToolbarState => ({
  active: (Object.keys(IS_ACTIVE) as Format[]).filter((format) => IS_ACTIVE[format](state)),
  canUndo: undo(state),
});
