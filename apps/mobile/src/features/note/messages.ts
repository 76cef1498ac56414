import type { SavedStep } from '@mvm/protocol';
import type { NoteProblem } from '@mvm/protocol/note';
import type { Ref } from 'react';

export type Format = 'bold' | 'italic' | 'heading' | 'bulletList' | 'orderedList';
export type Command = Format | 'undo';

export interface ToolbarState {
  active: Format[];
  canUndo: boolean;
}

export interface OwnStep {
  step: unknown;
  /** Whether it is a `Continuation`, which only this device needs to know. */
  continues: boolean;
}

/** A saved note, and the steps taken since that the server has not confirmed. */
export interface DraftJson {
  contentJson: string;
  version: number;
  clientId: string;
  steps: OwnStep[];
}

export interface Look {
  editable: boolean;
  label: string;
  placeholder: string;
  language: string;
  css: string;
}

/** What the editor did: it took in the saved steps up to `version`, and then made `steps` of its own. */
export interface Edit {
  type: 'edit';
  /** Which `load` it follows. */
  load: number;
  version: number;
  steps: OwnStep[];
}

// On phones the editor runs in a web view, so it and the app exchange only JSON, in order but not at once.

export type ToEditor =
  | { type: 'load'; load: number; draft: DraftJson }
  | { type: 'saved'; steps: SavedStep[] }
  | { type: 'command'; command: Command }
  | { type: 'look'; look: Look };

export type FromEditor =
  { type: 'ready' } | Edit | { type: 'toolbar'; toolbar: ToolbarState } | { type: 'refused'; problem: NoteProblem };

export interface EditorHandle {
  deliver: (message: ToEditor) => void;
}

export interface EditorProps {
  ref: Ref<EditorHandle>;
  onMessage: (message: FromEditor) => void;
}
