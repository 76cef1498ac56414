import Constants from 'expo-constants';
import { request } from '@/services/api';
import type { CallEntry } from '@/state/call-entry';
import type { CallApi } from '../state/ports';
import { seatTokenOf } from './seat-tokens';

export function callApiFor({ server, preview: { code }, displayName, accountToken }: CallEntry): CallApi {
  const seatToken = seatTokenOf(server, code);
  const asHost = { server, token: accountToken };
  const appVersion = Constants.expoConfig?.version ?? 'unknown';
  return {
    async join(captionLanguage) {
      const body = { code, displayName, captionLanguage, seatToken: await seatToken.read() };
      const joined = await request('joinMeeting', { ...asHost, body });
      await seatToken.write(joined.token);
      return joined;
    },
    start: (id) => request('startMeeting', { ...asHost, params: { id } }),
    end: (id) => request('endMeeting', { ...asHost, params: { id } }),
    mediaToken: async ({ meetingId: id, token }) =>
      (await request('mediaToken', { server, token, params: { id } })).token,
    captionsAfter: ({ meetingId: id, token }, after) =>
      request('captionHistory', { server, token, params: { id }, query: { after } }),
    report: (report) => request('reportError', { server, body: { ...report, appVersion } }),
  };
}
