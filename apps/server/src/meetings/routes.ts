import type { Meeting } from '@mvm/protocol';
import type { Api } from '../platform/api.ts';
import type { Session } from '../platform/callers.ts';
import type { Platform } from '../platform/platform.ts';
import type { LookUpCode } from './code-lookup.ts';
import type { Meetings } from './meetings.ts';
import { Planner } from './planner.ts';
import { requireNotEnded, upcomingFirst } from './rules.ts';

interface MeetingCall {
  caller: Session;
  params: { id: string };
}

export function meetingRoutes(platform: Platform, { route }: Api, meetings: Meetings, lookUpCode: LookUpCode): void {
  const { clock, inTurn } = platform;
  const planner = new Planner(platform, meetings);
  const own = ({ caller, params }: MeetingCall) => meetings.getOwn(params.id, caller.user.id);

  const change = <Result>(call: MeetingCall, action: (meeting: Meeting) => Promise<Result>) =>
    inTurn(call.params.id, async () => action(await own(call)));

  route('listMeetings', async ({ caller }) =>
    upcomingFirst(await meetings.store.hostedBy(caller.user.id), clock.now()),
  );
  route('createMeeting', ({ caller, body }) => planner.create(caller.user.id, body));
  route('getMeeting', own);
  route('editMeeting', (call) => change(call, (meeting) => meetings.edit(meeting, call.body)));
  route('deleteMeeting', (call) => change(call, (meeting) => meetings.delete(meeting)));
  route('startMeeting', (call) => change(call, (meeting) => meetings.start(meeting)));
  route('endMeeting', (call) =>
    change(call, (meeting) => (call.body?.keepLink ? meetings.endKeepingLink(meeting) : meetings.end(meeting))),
  );
  route('meetAgain', async (call) => planner.meetAgain(await own(call), call.body?.startAt));

  route('previewMeeting', async ({ body, request }) => {
    const meeting = await lookUpCode(body.code, request);
    requireNotEnded(meeting);
    // The reply's schema keeps only the preview's fields.
    return meeting;
  });
}
