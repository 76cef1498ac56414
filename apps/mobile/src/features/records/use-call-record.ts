import { describeExport, transcriptParts, type TranscriptExport } from '@mvm/protocol/transcript';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCall, useCallSession } from '@/features/call/hooks/use-call';
import type { Seat } from '@/features/call/state/call-state';
import { namesOf } from '@/features/call/state/roster';
import { loadTraditional } from '@/features/captions/traditional';
import type { MemberAccess } from '@/features/meetings/member-access';
import { saveOwnText } from './save-own-text';

/** How someone who is in a call, or has just come out of it, saves its record. */
export function useCallRecord({ meeting, token }: Seat) {
  const { t } = useTranslation('records');
  const { call, entry } = useCallSession();
  const language = useCall(({ captionLanguage }) => captionLanguage);
  const { server } = entry;
  const access: MemberAccess = useMemo(() => ({ server, meetingId: meeting.id, token }), [server, meeting.id, token]);

  /** Without the server, the lines that have reached this device are worth saving. An empty file is not. */
  async function instead(request: TranscriptExport): Promise<boolean> {
    const lines = call.captions.finalLines();
    if (request.kind === 'html' || lines.length === 0) return false;
    const isTraditional = request.traditionalChinese && meeting.languages.includes('zh');
    const parts = transcriptParts(meeting, request, {
      lines,
      names: namesOf(call.store.getState().participants),
      transcribing: false,
      convertChinese: isTraditional ? await loadTraditional().catch(() => undefined) : undefined,
    });
    await saveOwnText({ ...describeExport(meeting, request), text: [...parts].join('') }, t('save.incomplete'));
    return true;
  }

  return { access, language, instead };
}
