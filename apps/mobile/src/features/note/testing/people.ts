import { TextSelection } from 'prosemirror-state';
import { vi } from 'vitest';
import { request } from '@/services/api';
import { deviceStorage } from '@/services/storage';
import { Editor } from '../editor/editor';
import { DRAFTS_KEY } from '../kept-drafts';
import { Note, SAVE_RETRY_MS } from '../note';
import '../prosemirror';
import { Line, NoteServer, Wire } from './network';

/** Someone with the real note and the real editor, less its view, and a phone's bridge between the two. */
export class Person {
  readonly line;
  note;
  readonly surface = { composing: false, updateState() {} };
  readonly refusals = [];
  toEditor = new Wire();
  fromEditor = new Wire();
  editor;
  private detach;
  private reading = '';

  constructor(name, server) {
    this.line = new Line(name, server);
    this.note = new Note(this.line, 'https://meet.example');
  }

  get state() {
    return this.note.store.getState();
  }

  get wires() {
    return [this.line.up, this.line.down, this.line.http, this.toEditor, this.fromEditor];
  }

  get text() {
    const { doc } = this.editor.state;
    return doc.textBetween(0, doc.content.size, '\n');
  }

  open() {
    if (this.editor || !this.state.isLoaded) return;
    const editor = new Editor(this.surface, (message) =>
      this.fromEditor.send(message, (copy) => {
        if (copy.type === 'edit') this.note.edit(copy);
        if (copy.type === 'refused') this.refusals.push(copy.problem);
      }),
    );
    this.editor = editor;
    this.detach = this.note.attach((message) =>
      this.toEditor.send(message, (copy) =>
        copy.type === 'load' ? editor.load(copy.load, copy.draft) : editor.receive(copy.steps),
      ),
    );
    this.toEditor.deliver();
  }

  close() {
    if (!this.editor) return;
    this.fromEditor.deliver();
    this.editor.close();
    this.detach();
    this.editor = undefined;
    this.toEditor = new Wire();
    this.surface.composing = false;
  }

  /** Selects as near as there is text. By default, at the end. */
  select(from = Infinity, to = from) {
    const { doc, tr } = this.editor.state;
    const at = (position) => doc.resolve(Math.min(position, doc.content.size));
    this.editor.dispatch(tr.setSelection(TextSelection.between(at(from), at(to))));
  }

  type(text) {
    this.editor.dispatch(this.editor.state.tr.insertText(text));
    this.fromEditor.deliver();
  }

  /** Shows an input method's next reading or candidate. Like the view, it reports only the part that differs. */
  compose(text) {
    const { reading } = this;
    let same = 0;
    while (same < reading.length && reading[same] === text[same]) same++;
    const { tr, selection } = this.editor.state;
    tr.insertText(text.slice(same), selection.head - reading.length + same, selection.head);
    this.surface.composing = true;
    this.reading = text;
    this.editor.dispatch(tr.setMeta('composition', 1));
  }

  commit() {
    this.surface.composing = false;
    this.reading = '';
  }

  /** As after a reload: nothing is left but what the device has stored. */
  reload() {
    this.line.drop();
    this.editor?.close();
    this.editor = undefined;
    this.toEditor = new Wire();
    this.note = new Note(this.line, 'https://meet.example');
  }

  run(command) {
    return command(this.editor.state, (change) => this.editor.dispatch(change));
  }
}

/** People in one meeting, connected and with their editors open. It needs fake timers, and `request` and the storage mocked. */
export async function meet(...names) {
  await deviceStorage.removeItem(DRAFTS_KEY);
  const server = new NoteServer();
  const people = names.map((name) => new Person(name, server));
  vi.mocked(request).mockImplementation((_route, { token, query }) =>
    server.lines.find(({ name }) => name === token).getNote(query),
  );

  /** Delivers everything, and lets time pass, until nothing more is sent. */
  async function settle() {
    await vi.dynamicImportSettled();
    for (let round = 0, quiet = 0; quiet < 3; round++) {
      if (round > 2000) throw new Error('The traffic never stops');
      quiet = people.some(({ wires }) => wires.some(({ isBusy }) => isBusy)) ? 0 : quiet + 1;
      for (const { wires } of people) for (const wire of wires) wire.deliver();
      await vi.advanceTimersByTimeAsync(SAVE_RETRY_MS);
    }
  }

  for (const { line } of people) line.connect();
  await settle();
  for (const person of people) person.open();
  return { server, people, settle };
}
