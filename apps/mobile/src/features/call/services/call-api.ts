import { previewMeeting } from '@/features/joining/preview';
import { request } from '@/services/api';
import { postErrorReport } from '@/services/error-report';
import type { CallEntry } from '@/state/call-entry';
import type { CallApi } from '../state/ports';
import { seatTokenOf, seatTokensOf } from './seat-tokens';

/** `person` is read at each request, since the name can still change on Pre-join, and a host may sign in while waiting. */
export function callApiFor(entry: CallEntry, person: Pick<CallEntry, 'displayName' | 'accountToken'>): CallApi {
  const { server, purpose } = entry;
  const { code } = entry.preview;
  const seatToken = seatTokenOf(server, code, purpose);
  const asHost = () => ({ server, token: person.accountToken });
  return {
    async join(captionLanguage) {
      const own = await seatToken.read();
      const others = (await seatTokensOf(server, code)).filter((token) => token !== own);
      const body = {
        code,
        displayName: person.displayName,
        captionLanguage,
        seatToken: own,
        ...(others.length > 0 && { otherSeatTokens: others }),
      };
      const joined = await request('joinMeeting', { ...asHost(), body });
      await seatToken.write(joined.token);
      return joined;
    },
    start: (id) => request('startMeeting', { ...asHost(), params: { id } }),
    end: (id, body) => request('endMeeting', { ...asHost(), params: { id }, body }),
    edit: (id, body) => request('editMeeting', { ...asHost(), params: { id }, body }),
    languages: async () => (await previewMeeting(server, code)).languages,
    participants: ({ meetingId: id, token }) => request('listParticipants', { server, token, params: { id } }),
    mediaToken: async ({ meetingId: id, token }) =>
      (await request('mediaToken', { server, token, params: { id } })).token,
    captionsAfter: ({ meetingId: id, token }, after) =>
      request('captionHistory', { server, token, params: { id }, query: { after } }),
    report: (report) => postErrorReport(report, server),
  };
}
