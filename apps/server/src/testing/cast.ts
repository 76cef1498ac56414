import { randomUUID } from 'node:crypto';
import { RETENTION_MS } from '@mvm/protocol';
import { SEAT_TOKEN_MS } from '../participants/seat-tokens.ts';
import { fileForm, PASSWORD } from './client.ts';

/** `limited` is live, with uploads and the note kept to the host and the presenter. `expired` is 24 hours after the end. */
export const STATES = ['scheduled', 'live', 'limited', 'ended', 'expired'];

/** Those who can only exist once a meeting has started. */
async function admittedGuests(mvm, meeting, host, withMedia) {
  const [attendee, presenter, removed, left] = await Promise.all(
    [mvm.join(meeting), mvm.join(meeting), mvm.join(meeting), mvm.enter(meeting)].map(withMedia),
  );
  await host.send('participant.remove', { participantId: removed.participant.id });
  await host.send('presenter.set', { participantId: presenter.participant.id });
  await left.send('participant.leave');
  return { attendee, presenter: await withMedia(presenter), removed, left };
}

/** A meeting in one of `STATES`, with every kind of caller. Those who ever could get a media token have kept one. */
export async function castIn(mvm, state) {
  const [meeting, other] = await Promise.all([mvm.meeting({ start: false }), mvm.meeting({ start: false })]);
  const { displayName: username } = await meeting.asHost('me');
  const file = await meeting.asHost('uploadFile', fileForm({ type: 'image/png' }));
  const spareFile = await meeting.asHost('uploadFile', fileForm());
  const expiredSeat = await mvm.join(meeting);
  await mvm.clock.advance(SEAT_TOKEN_MS);
  const started = state !== 'scheduled';
  if (started) await meeting.asHost('startMeeting');

  async function withMedia(joining) {
    const seat = await joining;
    return { ...seat, mediaToken: (await mvm.call('mediaToken', seat)).body.token };
  }

  const signedOut = await mvm.ok('signIn', { body: { username, password: PASSWORD } });
  const signedOutSeat = await withMedia(mvm.join(meeting, signedOut));
  await mvm.ok('signOut', signedOut);

  const host = await mvm.enterAsHost(meeting);
  const admitted = started ? await admittedGuests(mvm, meeting, host, withMedia) : {};
  await meeting.asHost('editMeeting', { autoAdmit: false, everyoneContributes: state !== 'limited' });
  const [waiting, declined, gaveUp] = await Promise.all([mvm.join(meeting), mvm.join(meeting), mvm.enter(meeting)]);
  await host.send('participant.remove', { participantId: declined.participant.id });
  await gaveUp.send('participant.leave');
  const hostInCall = await withMedia(host);
  const line = started && mvm.captioner.say(admitted.attendee.participant, 'Hello');

  if (state === 'ended' || state === 'expired') await meeting.asHost('endMeeting');
  if (state === 'expired') await mvm.clock.advance(RETENTION_MS);

  await other.asHost('startMeeting');
  const callers = {
    nobody: {},
    madeUp: { token: randomUUID() },
    expiredSeat,
    signedOut,
    signedOutSeat,
    otherAccount: { token: other.hostToken },
    otherHost: await withMedia(mvm.join(other, { token: other.hostToken })),
    otherGuest: await withMedia(mvm.join(other)),
    waiting,
    declined,
    gaveUp,
    ...admitted,
    host: hostInCall,
    hostAccount: { token: meeting.hostToken },
  };
  return { meeting, username, file, spareFile, line, callers };
}
