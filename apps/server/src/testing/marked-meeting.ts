import { fileForm, typing } from './client.ts';

export const KINDS = ['chat', 'file', 'filename', 'name', 'note', 'speech', 'term'];

/** A live meeting that holds one of each kind of content, marked `mark-kind-`. */
export async function markedMeeting(mvm, mark, settings?) {
  const text = (kind) => `${mark}-${kind}-`;
  const meeting = await mvm.meeting(settings);
  await meeting.asHost('setTerms', { terms: [{ text: text('term'), translations: {} }] });
  const guest = await mvm.enter(meeting, { displayName: text('name') });
  mvm.captioner.say(guest.participant, text('speech'));
  await guest.send('chat.send', { id: 'a', text: text('chat') });
  await guest.send('note.save', { version: 0, clientId: 'a', steps: [typing(text('note'))] });
  const file = await mvm.ok('uploadFile', {
    ...guest,
    body: fileForm({ name: text('filename'), content: text('file') }),
  });
  return { meeting, guest, file };
}

/** The kinds of content whose marks are in `bytes`. */
export const marksIn = (bytes, mark) => KINDS.filter((kind) => bytes.includes(`${mark}-${kind}-`));
