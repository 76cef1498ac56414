import { previewMeeting } from '@/features/joining/preview';
import { request } from '@/services/api';
import { postErrorReport } from '@/services/error-report';
import type { CallEntry } from '@/state/call-entry';
import type { CallApi } from '../state/ports';
import { seatTokenOf } from './seat-tokens';

/** `currentName` is asked at each join, since the name can still change on Pre-join. */
export function callApiFor(entry: CallEntry, currentName: () => string): CallApi {
  const { server, accountToken, purpose } = entry;
  const { code } = entry.preview;
  const seatToken = seatTokenOf(server, code, purpose);
  const asHost = { server, token: accountToken };
  return {
    async join(captionLanguage) {
      const body = { code, displayName: currentName(), captionLanguage, seatToken: await seatToken.read() };
      const joined = await request('joinMeeting', { ...asHost, body });
      await seatToken.write(joined.token);
      return joined;
    },
    start: (id) => request('startMeeting', { ...asHost, params: { id } }),
    end: (id) => request('endMeeting', { ...asHost, params: { id } }),
    edit: (id, body) => request('editMeeting', { ...asHost, params: { id }, body }),
    languages: async () => (await previewMeeting(server, code)).languages,
    participants: ({ meetingId: id, token }) => request('listParticipants', { server, token, params: { id } }),
    mediaToken: async ({ meetingId: id, token }) =>
      (await request('mediaToken', { server, token, params: { id } })).token,
    captionsAfter: ({ meetingId: id, token }, after) =>
      request('captionHistory', { server, token, params: { id }, query: { after } }),
    report: (report) => postErrorReport(report, server),
  };
}
