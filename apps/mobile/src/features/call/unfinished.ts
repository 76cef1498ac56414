import type { ChatState } from '@/features/chat/chat';
import type { FilesState } from '@/features/files/shared-files';
import type { NoteState } from '@/features/note/note';

export type Unfinished = 'unsavedNote' | 'unsentChat' | 'unsentFile';

/** What has not reached the others, and would not if this person left now. */
export function unfinishedOf(note: NoteState, chat: ChatState, files: FilesState): Unfinished[] {
  const kinds: Unfinished[] = [];
  if (!note.isSaved) kinds.push('unsavedNote');
  if (chat.draft.trim() || chat.messages.some(({ status }) => status !== 'sent')) kinds.push('unsentChat');
  if (files.uploads.some(({ status }) => status.name === 'sending' || status.canRetry)) kinds.push('unsentFile');
  return kinds;
}
